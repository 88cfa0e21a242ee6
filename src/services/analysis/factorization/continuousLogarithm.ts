import sumBy from 'lodash/sumBy';

import { RADIANS_PER_TURN } from '../../math/angles';
import { type Complex, type ComplexFunction, getArgument, negateComplex } from '../../math/complex';
import { getLog2Magnitude } from '../../math/scaledComplex';
import type { Task } from '../../scheduling/task';
import type { RationalFunction } from '../rational/rationalFunction';

/** Radians. Rounding must not carry the phase of a negative gain from −π to just below +π. */
const BRANCH_TOLERANCE = 1e-2;

/** ln H(jω) = ln|H| + j·phase, with the phase continuous from the asymptote K·sⁿ at ω → 0. */
export interface ContinuousLogarithm {
  readonly evaluate: ComplexFunction;
  /** Does in slices the work that `evaluate` would otherwise do at once for ω ≤ `omegaMax`. */
  readonly prepare?: (omegaMax: number) => Task<void>;
  /** Returns arg K as included in the phase. */
  readonly getGainPhase?: () => number;
}

/** Returns the multiple of 2π that brings `phase` closest to `target`. */
export function getBranchOffset(phase: number, target: number): number {
  return RADIANS_PER_TURN * Math.round((target - phase) / RADIANS_PER_TURN);
}

/** Wraps into [−π, π), so that a negative gain lags. */
export function wrapGainPhase(phase: number): number {
  return phase + getBranchOffset(phase, -BRANCH_TOLERANCE);
}

/** Returns arg K, in [−π, π), of the asymptote K·sⁿ at ω → 0. */
export function getRationalGainPhase({ gain, factors }: RationalFunction): number {
  const rootPhase = sumBy(factors, ({ root, order }) => order * getArgument(negateComplex(root)));
  return wrapGainPhase(getArgument(gain.mantissa) + rootPhase);
}

/** Returns the logarithm of rational(s)·e^(−delay·s) as a sum over the roots, free of overflow. */
export function createRationalLogarithm(
  rational: RationalFunction,
  delay: number,
): ContinuousLogarithm {
  // A root on the imaginary axis turns the phase as the limit from the left half-plane does.
  const terms = rational.factors.map(({ root, order }) => ({
    center: root.im,
    width: Math.abs(root.re),
    squaredWidth: root.re * root.re,
    magnitudeWeight: order / 2,
    phaseWeight: root.re > 0 ? -order : order,
  }));
  const gainPhase = getRationalGainPhase(rational);
  const logGain = getLog2Magnitude(rational.gain) * Math.LN2;
  const phaseOffset =
    gainPhase + sumBy(terms, (term) => term.phaseWeight * Math.atan2(term.center, term.width));

  function evaluateLogarithm(omega: number): Complex {
    let re = logGain;
    let im = phaseOffset;
    for (let index = 0; index < terms.length; index++) {
      const term = terms[index];
      const offset = omega - term.center;
      re += term.magnitudeWeight * Math.log(offset * offset + term.squaredWidth);
      im += term.phaseWeight * Math.atan2(offset, term.width);
    }
    return { re, im: im - delay * omega };
  }

  return { evaluate: evaluateLogarithm, getGainPhase: () => gainPhase };
}
