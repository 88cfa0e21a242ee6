import { getPrincipalRoot } from './factorization/periodicRoots';
import { listRootsInZ, MAX_DEGREE } from './factorization/polynomialsInZ';
import type { FrequencyResponse } from './frequencyResponse';
import { computeDcGain } from './polesAndZeros';
import {
  createFromZeros,
  listPoles,
  multiplyRationals,
  type RationalFunction,
} from './rational/rationalFunction';
import { type Complex, isZeroComplex, ONE, subtractComplex, ZERO } from '../math/complex';
import type { Root } from '../math/polynomial/polynomial';
import { createScaled } from '../math/scaledComplex';

/** An H that is a function of z = e^(period·s) alone, without its delay. */
export interface SampledSystem {
  /** gain · Π(1 − root/z)^order, in lowest terms. */
  readonly rational: RationalFunction;
  /** Seconds. */
  readonly period: number;
  /** In s, with one of the aliases of each pole in z. */
  readonly poles: readonly Root[];
  readonly dcGain: number;
}

/** Returns the limit at z = 1, as that at the origin of z − 1. */
function computeSampledDcGain(rational: RationalFunction, period: number): number {
  const shiftRoot = (value: Complex): Complex =>
    isZeroComplex(getPrincipalRoot({ value, period })) ? ZERO : subtractComplex(value, ONE);
  const factors = rational.factors.map((factor) => ({ ...factor, root: shiftRoot(factor.root) }));
  return computeDcGain({ ...rational, factors });
}

/** Returns null unless H is a function of z whose roots are all known. */
export function getSampledSystem(response: FrequencyResponse): SampledSystem | null {
  const { factorization, samplePeriod: period } = response;
  if (period === null) return null;
  let { rational } = factorization;
  for (const { periodicRoot, order } of factorization.irrationalFactors) {
    const values = periodicRoot && listRootsInZ(periodicRoot, period);
    if (!values || values.length * Math.abs(order) > MAX_DEGREE) return null;
    const roots = values.map((value) => ({ value, multiplicity: order }));
    rational = multiplyRationals(rational, createFromZeros(createScaled(ONE), roots));
  }
  return {
    rational,
    period,
    poles: listPoles(rational).map(({ value, multiplicity }) => ({
      value: getPrincipalRoot({ value, period }),
      multiplicity,
    })),
    dcGain: computeSampledDcGain(rational, period),
  };
}
