/**
 * Counts right-half-plane zeros by the argument principle. A quasi-polynomial is retarded, neutral or
 * advanced as its delayed terms have a lower, the same or a higher degree than its first term.
 */
import mean from 'lodash/mean';
import sumBy from 'lodash/sumBy';

import { addFactorizations } from './factorization/addFactorizations';
import type { ContinuousLogarithm } from './factorization/continuousLogarithm';
import {
  createRationalFactorization,
  type Factorization,
  type IrrationalFunction,
} from './factorization/factorization';
import { createAdditionContext } from './factorization/factorizationContext';
import { getPrincipalRoot } from './factorization/periodicRoots';
import { MAX_SAMPLE_COUNT } from './factorization/polynomialsInZ';
import { createProductLogarithm } from './factorization/productLogarithm';
import {
  findCommonPeriod,
  hasConstantCoefficient,
  type QuasiPolynomial,
} from './factorization/quasiPolynomial';
import { createSumLogarithm } from './factorization/sumLogarithm';
import { listScaleFrequencies } from './featureFrequencies';
import { countUnstableRoots } from './rational/poleStability';
import {
  conjugateRational,
  getRelativeDegree,
  hasRealCoefficients,
  listZeros,
  multiplyRationals,
  raiseRational,
} from './rational/rationalFunction';
import { RADIANS_PER_TURN } from '../math/angles';
import { getLog2Magnitude } from '../math/scaledComplex';
import type { Task } from '../scheduling/task';

/** Null where the count cannot be decided. Zeros on the imaginary axis are not counted. */
type ZeroCount = number | null;

/** Leading coefficients of the delayed terms whose magnitudes add up to this do not outweigh 1. */
const MAX_DOMINATED_WEIGHT = 1 - 1e-9;

/**
 * Ratios to the highest corner at which the contour is closed. Without a dominant term every period
 * of the ripple takes steps, so it ends sooner.
 */
const DOMINATED_END_RATIO = 1e3;
const NEUTRAL_END_RATIO = 10.1;

/** Relative to π/T. The contour in z ends just short of a possible zero at z = −1. */
const HALF_PERIOD_END_RATIO = 1 - 1e-6;

/** rad/s. Fractional powers that differ by 0.1 differ by a factor of 100 only this far from 1. */
const FRACTIONAL_END_OMEGA = 1e24;

/** In units of 180°. A phase change that misses a whole number by more has not converged. */
const MAX_HALF_TURN_ERROR = 0.1;

/** Returns the change of phase from s = +0 to s = jω in units of 180°, or NaN if it is not known. */
function* measureHalfTurns(logarithm: ContinuousLogarithm, omega: number): Task<number> {
  if (logarithm.unwrapPhase) yield* logarithm.unwrapPhase(omega);
  if ((logarithm.getUnwrappedOmega?.() ?? Infinity) < omega) return NaN;
  return (logarithm.evaluate(omega).im - (logarithm.getGainPhase?.() ?? 0)) / Math.PI;
}

function roundCount(count: number): ZeroCount {
  return count > -1 / 2 ? Math.abs(Math.round(count)) : null;
}

function getHighestCorner([first, ...others]: QuasiPolynomial): number {
  const reciprocal = raiseRational(first.rational, -1);
  const ratios = others.map(({ rational }) => multiplyRationals(rational, reciprocal));
  return Math.max(RADIANS_PER_TURN / others[0].delay, ...listScaleFrequencies(ratios));
}

/**
 * By Rouché's theorem, a real function that follows `reference` beyond `omega` has the zeros of
 * `reference`, and one more for each half turn by which its phase lags.
 */
function* compareWithReference(
  logarithm: ContinuousLogarithm,
  reference: Factorization,
  omega: number,
): Task<number> {
  const referenceHalfTurns = yield* measureHalfTurns(createProductLogarithm(reference), omega);
  const halfTurns = yield* measureHalfTurns(logarithm, omega);
  return countUnstableRoots(listZeros(reference.rational)) + referenceHalfTurns - halfTurns;
}

/** Takes a quasi-polynomial whose first term outweighs all others at high frequencies. */
function* countDominatedZeros(
  logarithm: ContinuousLogarithm,
  terms: QuasiPolynomial,
): Task<ZeroCount> {
  const omega = DOMINATED_END_RATIO * getHighestCorner(terms);
  const reference = createRationalFactorization(terms[0].rational);
  const counts = [yield* compareWithReference(logarithm, reference, omega)];
  if (!terms.every(({ rational }) => hasRealCoefficients(rational))) {
    // The conjugate coefficients give the half of the contour that has negative frequencies.
    const mirrored = terms.map(({ rational, delay }) =>
      createRationalFactorization(conjugateRational(rational), delay),
    );
    const mirroredLogarithm = createSumLogarithm(mirrored, mirrored, createAdditionContext());
    counts.push(yield* compareWithReference(mirroredLogarithm, mirrored[0], omega));
  }
  return roundCount(mean(counts));
}

/**
 * Takes a sum of delays with real constant coefficients. Unrelated delays bring its terms into every
 * relative phase, so it has unstable zeros as soon as their `weight` exceeds 1.
 */
function* countPeriodicZeros(
  logarithm: ContinuousLogarithm,
  terms: QuasiPolynomial,
  weight: number,
): Task<ZeroCount> {
  const delays = terms.map(({ delay }) => delay);
  const period = findCommonPeriod(delays, MAX_SAMPLE_COUNT);
  if (period === null) return weight > 1 / MAX_DOMINATED_WEIGHT ? Infinity : null;
  const halfTurns = yield* measureHalfTurns(logarithm, (HALF_PERIOD_END_RATIO * Math.PI) / period);
  if (Number.isNaN(halfTurns)) return null;
  // Each root outside the unit circle lags by a half turn, and one at z = −1 by a quarter turn.
  return halfTurns < -3 / 4 ? Infinity : 0;
}

/** At high frequencies a neutral quasi-polynomial is its first term times the sum `leadingTerms`. */
function* countNeutralZeros(
  logarithm: ContinuousLogarithm,
  terms: QuasiPolynomial,
  leadingTerms: readonly Factorization[],
): Task<ZeroCount> {
  const leadingSum = yield* addFactorizations(leadingTerms, createAdditionContext());
  const leadingCount = yield* countUnstableZeros(leadingSum.irrationalFactors);
  if (leadingCount !== 0) return leadingCount;

  const reference = { ...leadingSum, rational: terms[0].rational };
  const omega = NEUTRAL_END_RATIO * getHighestCorner(terms);
  const count = roundCount(yield* compareWithReference(logarithm, reference, omega));
  // Zeros that approach the imaginary axis as ω → ∞ may cross it at any frequency.
  const staysOffAxis = leadingSum.irrationalFactors.every(
    ({ periodicRoot }) => periodicRoot && getPrincipalRoot(periodicRoot).re < 0,
  );
  return count === 0 && !staysOffAxis ? null : count;
}

function* countQuasiPolynomialZeros(
  logarithm: ContinuousLogarithm,
  terms: QuasiPolynomial,
): Task<ZeroCount> {
  const degrees = terms.map(({ rational }) => -getRelativeDegree(rational));
  if (Math.max(...degrees) > degrees[0]) return Infinity;

  const leadingTerms = terms
    .filter((_, index) => degrees[index] === degrees[0])
    .map(({ rational, delay }) => createRationalFactorization({ ...rational, factors: [] }, delay));
  const weight = sumBy(
    leadingTerms.slice(1),
    ({ rational }) => 2 ** getLog2Magnitude(rational.gain),
  );
  if (weight < MAX_DOMINATED_WEIGHT) return yield* countDominatedZeros(logarithm, terms);
  if (!terms.every(({ rational }) => hasRealCoefficients(rational))) return null;
  return terms.every(hasConstantCoefficient)
    ? yield* countPeriodicZeros(logarithm, terms, weight)
    : yield* countNeutralZeros(logarithm, terms, leadingTerms);
}

/** Takes a real function with fractional powers. Without zeros, its asymptote sⁿ leads by n·90°. */
function* countFractionalZeros(logarithm: ContinuousLogarithm): Task<ZeroCount> {
  const counts: number[] = [];
  for (const omega of [FRACTIONAL_END_OMEGA, Math.PI * FRACTIONAL_END_OMEGA]) {
    const halfTurns = yield* measureHalfTurns(logarithm, omega);
    const power = logarithm.evaluate(omega).re - logarithm.evaluate(omega / Math.E).re;
    counts.push(power / 2 - halfTurns);
  }
  const count = Math.round(counts[0]);
  const hasConverged = counts.every((value) => Math.abs(value - count) < MAX_HALF_TURN_ERROR);
  return hasConverged ? roundCount(count) : null;
}

function* countFactorZeros(factor: IrrationalFunction): Task<ZeroCount> {
  const { logarithm, isAnalytic, terms, periodicRoot } = factor;
  if (periodicRoot) return getPrincipalRoot(periodicRoot).re > 0 ? Infinity : 0;
  if (terms) return yield* countQuasiPolynomialZeros(logarithm, terms);
  return isAnalytic ? yield* countFractionalZeros(logarithm) : null;
}

/**
 * Counts the zeros of all `factors` in the open right half-plane, each factor once. Returns null if
 * none is found and a factor cannot be decided.
 */
export function* countUnstableZeros(factors: readonly IrrationalFunction[]): Task<ZeroCount> {
  const counts: ZeroCount[] = [];
  for (const factor of factors) counts.push(yield* countFactorZeros(factor));
  const total = sumBy(counts, (count) => count ?? 0);
  return total === 0 && counts.includes(null) ? null : total;
}
