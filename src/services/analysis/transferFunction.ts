import { isRational } from './factorization/factorization';
import { type FrequencyResponse, isSampledSystem } from './frequencyResponse';
import { factorCharacteristicPolynomial } from './rational/characteristicPolynomial';
import {
  createFromZeros,
  createMonomial,
  hasRealCoefficients,
  isSameRoot,
  isZeroFunction,
  type LinearFactor,
  listPoles,
  multiplyRationals,
  raiseRational,
  type RationalFunction,
} from './rational/rationalFunction';
import {
  type Complex,
  conjugateComplex,
  createComplex,
  isFiniteComplex,
  ZERO,
} from '../math/complex';
import type { Root } from '../math/polynomial/polynomial';
import type { Task } from '../scheduling/task';

/** 'orderTooHigh' also covers coefficients beyond the range of a double. */
export type NonRationalReason =
  | 'deadTime'
  | 'extremeDelay'
  | 'sampled'
  | 'irrational'
  | 'complexCoefficients'
  | 'orderTooHigh'
  | 'undefined';

/** A rational function of s with real coefficients, in lowest terms. */
export interface RationalTransferFunction {
  readonly status: 'rational';
  readonly rational: RationalFunction;
  /** In a closed loop, they include those that a high gain cancels against a zero of `rational`. */
  readonly poles: readonly Root[];
  readonly isClosedLoop: boolean;
}

export type TransferFunction =
  RationalTransferFunction | { readonly status: 'unavailable'; readonly reason: NonRationalReason };

function createUnavailable(reason: NonRationalReason): TransferFunction {
  return { status: 'unavailable', reason };
}

/** Makes roots that are real or conjugate but for rounding exactly so. */
function symmetrizeFactors(factors: readonly LinearFactor[]): LinearFactor[] {
  return factors.flatMap(({ root, order }) => {
    const conjugate = conjugateComplex(root);
    const createFactor = (value: Complex): LinearFactor => ({
      root: value,
      order,
      isInverted: false,
    });
    if (isSameRoot(root, conjugate)) return [createFactor(createComplex(root.re))];
    return root.im > 0 ? [root, conjugate].map(createFactor) : [];
  });
}

function createTransferFunction(
  rational: RationalFunction,
  closedLoopPoles?: readonly Root[],
): TransferFunction {
  const isClosedLoop = closedLoopPoles !== undefined;
  const values = [rational.gain.mantissa, ...rational.factors.map(({ root }) => root)];
  if (!values.every(isFiniteComplex)) return createUnavailable('orderTooHigh');
  if (!hasRealCoefficients(rational)) {
    // The closed loop of a real H is real, unless its roots are too close to tell apart.
    return createUnavailable(isClosedLoop ? 'orderTooHigh' : 'complexCoefficients');
  }
  const symmetric = { ...rational, factors: symmetrizeFactors(rational.factors) };
  const poles = closedLoopPoles ?? listPoles(symmetric);
  return { status: 'rational', rational: symmetric, poles, isClosedLoop };
}

/** A gain of 0 leaves no poles in H, yet the system still has their modes. */
function cancelAllPoles(rational: RationalFunction): RationalFunction {
  const cancelledPoles = [...rational.cancelledPoles, ...listPoles(rational)];
  return { ...createMonomial(ZERO, 0), cancelledPoles };
}

export function getTransferFunction(response: FrequencyResponse): TransferFunction {
  const { factorization } = response;
  const { rational } = factorization;
  if (response.isUndefined) return createUnavailable('undefined');
  if (isZeroFunction(rational)) return createTransferFunction(cancelAllPoles(rational));
  if (response.hasExtremeDelay) return createUnavailable('extremeDelay');
  if (isSampledSystem(response)) return createUnavailable('sampled');
  if (response.hasDelay) return createUnavailable('deadTime');
  if (isRational(factorization)) return createTransferFunction(rational);
  return createUnavailable(response.hasUnsolvedSum ? 'orderTooHigh' : 'irrational');
}

/** Returns H/(1 + H). */
export function* solveClosedLoop(openLoop: TransferFunction): Task<TransferFunction> {
  if (openLoop.status === 'unavailable') return openLoop;
  const { rational } = openLoop;
  const characteristic = yield* factorCharacteristicPolynomial(rational);
  if (characteristic.status === 'zero') return createUnavailable('undefined');
  if (characteristic.status === 'outOfRange' || !characteristic.checkAccuracy()) {
    return createUnavailable('orderTooHigh');
  }
  const numerator = { ...rational, factors: rational.factors.filter(({ order }) => order > 0) };
  const denominator = createFromZeros(characteristic.gain, characteristic.roots);
  const closedLoop = multiplyRationals(numerator, raiseRational(denominator, -1));
  return createTransferFunction(closedLoop, characteristic.roots);
}

/** Writes H as plant · e^(−delay·s). `plant` is unavailable unless it is rational. */
export function splitDelay(response: FrequencyResponse): {
  plant: TransferFunction;
  delay: number;
} {
  const { rational, delay } = response.factorization;
  const isDelayedRational =
    response.kind === 'closedForm' && delay !== 0 && !isZeroFunction(rational);
  return isDelayedRational
    ? { plant: createTransferFunction(rational), delay }
    : { plant: getTransferFunction(response), delay: 0 };
}
