import { isNonZero, isRational } from './factorization';
import type { FrequencyResponse } from './frequencyResponse';
import {
  createMonomial,
  hasRealCoefficients,
  isZeroFunction,
  listPoles,
  multiplyRationals,
  raiseRational,
  type RationalFunction,
} from './rationalFunction';
import { addRationals } from './rationalSum';
import { isFiniteComplex, ONE, ZERO } from '../math/complex';

/** 'orderTooHigh' also covers coefficients beyond the range of a double. */
export type NonRationalReason =
  'deadTime' | 'irrational' | 'complexCoefficients' | 'orderTooHigh' | 'undefined';

/** A rational function of s with real coefficients, in lowest terms. */
export interface RationalTransferFunction {
  readonly status: 'rational';
  readonly rational: RationalFunction;
  readonly isClosedLoop: boolean;
}

export type TransferFunction =
  RationalTransferFunction | { readonly status: 'unavailable'; readonly reason: NonRationalReason };

function findNonRationalReason(response: FrequencyResponse): NonRationalReason | null {
  const { factorization } = response;
  if (response.isUndefined) return 'undefined';
  if (!isNonZero(factorization)) return null;
  if (response.hasDelay) return 'deadTime';
  if (!isRational(factorization)) return response.hasUnsolvedSum ? 'orderTooHigh' : 'irrational';
  if (!factorization.rational.factors.every(({ root }) => isFiniteComplex(root))) {
    return 'orderTooHigh';
  }
  return hasRealCoefficients(factorization.rational) ? null : 'complexCoefficients';
}

/** A gain of 0 leaves no poles in H, yet the system still has their modes. */
function cancelAllPoles(rational: RationalFunction): RationalFunction {
  const cancelledPoles = [...rational.cancelledPoles, ...listPoles(rational)];
  return { ...createMonomial(ZERO, 0), cancelledPoles };
}

export function getTransferFunction(response: FrequencyResponse): TransferFunction {
  const reason = findNonRationalReason(response);
  if (reason) return { status: 'unavailable', reason };
  const { factorization } = response;
  const rational = isNonZero(factorization)
    ? factorization.rational
    : cancelAllPoles(factorization.rational);
  return { status: 'rational', rational, isClosedLoop: false };
}

/** Returns H/(1 + H). */
export function closeLoop(openLoop: TransferFunction): TransferFunction {
  if (openLoop.status === 'unavailable') return openLoop;
  const terms = [createMonomial(ONE, 0), openLoop.rational];
  const returnDifference = addRationals(terms, { remainingCost: Infinity });
  if (!returnDifference) return { status: 'unavailable', reason: 'orderTooHigh' };
  if (isZeroFunction(returnDifference)) return { status: 'unavailable', reason: 'undefined' };
  const rational = multiplyRationals(openLoop.rational, raiseRational(returnDifference, -1));
  return { status: 'rational', rational, isClosedLoop: true };
}
