import once from 'lodash/once';
import sumBy from 'lodash/sumBy';

import {
  type ContinuousLogarithm,
  createRationalLogarithm,
  wrapGainPhase,
} from './continuousLogarithm';
import { type Complex, INFINITY, ONE, ZERO } from '../../math/complex';
import type { Task } from '../../scheduling/task';
import {
  createMonomial,
  isZeroFunction,
  multiplyRationals,
  raiseRational,
  type RationalFunction,
} from '../rational/rationalFunction';

interface IrrationalFactor {
  readonly logarithm: ContinuousLogarithm;
  readonly order: number;
}

/** H(s) = rational(s) · e^(−delay·s) · Π irrationalFactor(s)^order. */
export interface Factorization {
  readonly rational: RationalFunction;
  /** Seconds; negative for an advance. */
  readonly delay: number;
  readonly irrationalFactors: readonly IrrationalFactor[];
}

export function createRationalFactorization(rational: RationalFunction, delay = 0): Factorization {
  return { rational, delay, irrationalFactors: [] };
}

export function createIrrationalFactorization(logarithm: ContinuousLogarithm): Factorization {
  return {
    rational: createMonomial(ONE, 0),
    delay: 0,
    irrationalFactors: [{ logarithm, order: 1 }],
  };
}

const INFINITE_LOGARITHM: ContinuousLogarithm = { evaluate: () => INFINITY };

/** x/0, such as the impedance 1/(sC) with the slider C at 0. */
export const INFINITE_FACTORIZATION = createIrrationalFactorization(INFINITE_LOGARITHM);

export function isNonZero({ rational }: Factorization): boolean {
  return !isZeroFunction(rational);
}

export function isInfinite(factorization: Factorization): boolean {
  const hasInfiniteFactor = factorization.irrationalFactors.some(
    ({ logarithm }) => logarithm === INFINITE_LOGARITHM,
  );
  return hasInfiniteFactor && isNonZero(factorization);
}

/** Returns whether the roots and the delay describe H completely. */
export function hasClosedForm({ irrationalFactors }: Factorization): boolean {
  return irrationalFactors.length === 0;
}

export function isRational(factorization: Factorization): boolean {
  return hasClosedForm(factorization) && factorization.delay === 0;
}

export function multiplyFactorizations(left: Factorization, right: Factorization): Factorization {
  return {
    rational: multiplyRationals(left.rational, right.rational),
    delay: left.delay + right.delay,
    irrationalFactors: left.irrationalFactors.concat(right.irrationalFactors),
  };
}

/** `power` is a non-zero integer. */
export function raiseFactorization(base: Factorization, power: number): Factorization {
  if (power < 0 && !isNonZero(base)) return INFINITE_FACTORIZATION;
  if (power < 0 && isInfinite(base)) return createRationalFactorization(createMonomial(ZERO, 0));
  return {
    rational: raiseRational(base.rational, power),
    delay: base.delay * power,
    irrationalFactors: base.irrationalFactors.map(({ logarithm, order }) => ({
      logarithm,
      order: order * power,
    })),
  };
}

export function createProductLogarithm(factorization: Factorization): ContinuousLogarithm {
  const rationalLogarithm = createRationalLogarithm(factorization.rational, factorization.delay);
  if (hasClosedForm(factorization)) return rationalLogarithm;

  const factors = [...factorization.irrationalFactors, { logarithm: rationalLogarithm, order: 1 }];
  const sumGainPhases = once(() =>
    sumBy(factors, ({ logarithm, order }) => order * (logarithm.getGainPhase?.() ?? 0)),
  );
  const getGainPhase = once(() => wrapGainPhase(sumGainPhases()));

  function evaluateLogarithm(omega: number): Complex {
    let re = 0;
    let im = getGainPhase() - sumGainPhases();
    for (const { logarithm, order } of factors) {
      const value = logarithm.evaluate(omega);
      re += order * value.re;
      im += order * value.im;
    }
    return { re, im };
  }

  function* prepare(omegaMax: number): Task<void> {
    for (const { logarithm } of factors) {
      if (logarithm.prepare) yield* logarithm.prepare(omegaMax);
    }
  }

  return { evaluate: evaluateLogarithm, prepare, getGainPhase };
}
