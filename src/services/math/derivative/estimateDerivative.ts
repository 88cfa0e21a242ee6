import minBy from 'lodash/minBy';

import {
  type Complex,
  type ComplexFunction,
  getDistance,
  getMagnitude,
  isFiniteComplex,
} from '../complex';
import { type Estimate, snapToShortDecimal } from '../estimate';
import { generateSlopeEstimates, type SlopeEstimate } from './richardson';

interface Derivative extends Estimate {
  /** An estimate of |f″|, by which an error in x moves the derivative. */
  readonly curvature: number;
}

interface DerivativeOptions {
  /** Relative to the derivative. */
  readonly tolerance: number;
  /** True if f can have steps of its own, as opposed to those of rounding. */
  readonly hasSteps: boolean;
}

/** The first step as a fraction of max(|x|, 1). It is no round number, to miss round periods. */
const INITIAL_RELATIVE_STEP = 0.2718;

/** The first step grows until f changes by this fraction of f(x), which leaves 13 digits. */
const MIN_RELATIVE_VARIATION = 1e-3;
const STEP_GROWTH_FACTOR = 100;
const MAX_STEP_GROWTH_COUNT = 12;

/** An estimate has converged when its discrepancy is below this fraction of the secant slope. */
const CONVERGED_RATIO = 1e-5;

/** A jump in slope that is known to this relative error is a corner at x, not a bend near x. */
const CORNER_RATIO = 1e-9;

/** The factor by which one error must exceed another to count as larger. */
const SIGNIFICANCE_FACTOR = 100;

/** A discrepancy within this multiple of the rounding error cannot be reduced by a smaller step. */
const ROUNDING_FACTOR = 4;

/** Below this step, relative to |x| or to 1 at x = 0, rounding alone can make f constant. */
const MIN_CONSTANT_STEP = 1e-13;

/** This many estimates back, the step is about 300 times larger and spans several rounding steps. */
const SAWTOOTH_LOOKBACK_COUNT = 7;

/** A secant across four or more teeth is at most this fraction of the slope of one tooth. */
const SAWTOOTH_SECANT_RATIO = 1 / 4;

function findInitialStep(f: ComplexFunction, x: number, centerValue: Complex): number {
  const minVariation = MIN_RELATIVE_VARIATION * getMagnitude(centerValue);
  let step = INITIAL_RELATIVE_STEP * Math.max(Math.abs(x), 1);
  for (let count = 0; count < MAX_STEP_GROWTH_COUNT; count++) {
    const variation = getDistance(f(x + step), centerValue) + getDistance(f(x - step), centerValue);
    if (!(variation < minVariation) || step * STEP_GROWTH_FACTOR === Infinity) break;
    step *= STEP_GROWTH_FACTOR;
  }
  return step;
}

/** Tends to 0 with the step exactly where the derivative exists. */
function getDiscrepancy({ error, slopeJump }: SlopeEstimate): number {
  return Math.max(error, getMagnitude(slopeJump.value));
}

function isCorner({ slopeJump, roundingError, step }: SlopeEstimate, x: number): boolean {
  // A step across the origin cannot tell a corner at 0 from one at a tiny x.
  if (x !== 0 && step > Math.abs(x)) return false;
  return Math.max(slopeJump.error, roundingError) < CORNER_RATIO * getMagnitude(slopeJump.value);
}

function isCurved(estimate: SlopeEstimate): boolean {
  return estimate.correction > SIGNIFICANCE_FACTOR * getDiscrepancy(estimate);
}

/**
 * Cancellation, as in (1 - cos x)/x² near 0, adds a tiny sawtooth to f. Within one tooth the slope
 * converges, but it is straight and far steeper than any secant across several teeth.
 */
function isRoundingSawtooth(estimate: SlopeEstimate, earlier: readonly SlopeEstimate[]): boolean {
  const spansTeeth = ({ secantSlope, relativeVariation }: SlopeEstimate): boolean =>
    secantSlope < SAWTOOTH_SECANT_RATIO * getMagnitude(estimate.value) &&
    relativeVariation < MIN_RELATIVE_VARIATION;
  return !isCurved(estimate) && earlier.slice(-SAWTOOTH_LOOKBACK_COUNT).some(spansTeeth);
}

function isImprovement(
  estimate: SlopeEstimate,
  best: SlopeEstimate | null,
  hasSteps: boolean,
): boolean {
  const discrepancy = getDiscrepancy(estimate);
  if (discrepancy > CONVERGED_RATIO * estimate.secantSlope) return false;
  if (!best) return true;
  const maxDistance = SIGNIFICANCE_FACTOR * (getDiscrepancy(best) + discrepancy);
  if (getDistance(estimate.value, best.value) <= maxDistance) {
    return estimate.secantSlope > 0 && discrepancy < getDiscrepancy(best);
  }
  // A conflicting estimate has either resolved a fine ripple, which is curved, or fallen between
  // two rounding steps of f, where it is straight.
  return hasSteps || isCurved(estimate);
}

/** Tells whether rounding error dominates `estimate` and grows at smaller steps. */
function isRoundingLimited(
  estimate: SlopeEstimate,
  previous: SlopeEstimate | undefined,
  x: number,
): boolean {
  if (getDiscrepancy(estimate) >= ROUNDING_FACTOR * estimate.roundingError) return false;
  if (x === 0 || estimate.step < Math.abs(x)) return true;
  return previous !== undefined && estimate.roundingError >= previous.roundingError;
}

/**
 * Returns the last of `estimates` unless their discrepancy failed to shrink. This accepts a slope
 * that is too small to converge in relative terms, such as that of x·|x| at 0 or tanh x at 18.
 */
function findVanishingSlope(estimates: readonly SlopeEstimate[]): SlopeEstimate | null {
  const last = estimates.at(-1);
  if (!last) return null;
  const significant = estimates.filter(
    (estimate) => getDiscrepancy(estimate) > SIGNIFICANCE_FACTOR ** 2 * estimate.roundingError,
  );
  const hasShrunk = significant.some(
    (estimate) => getDiscrepancy(estimate) > SIGNIFICANCE_FACTOR * getDiscrepancy(last),
  );
  return significant.length === 0 || hasShrunk ? last : null;
}

function findBestEstimate(
  estimates: Iterable<SlopeEstimate>,
  x: number,
  { tolerance, hasSteps }: DerivativeOptions,
): SlopeEstimate | null {
  const visited: SlopeEstimate[] = [];
  let best: SlopeEstimate | null = null;
  for (const estimate of estimates) {
    if (isCorner(estimate, x)) return null;
    if (estimate.secantSlope === 0 && estimate.step < MIN_CONSTANT_STEP * (Math.abs(x) || 1)) {
      continue;
    }
    const isBetter = isImprovement(estimate, best, hasSteps);
    const isLast = isRoundingLimited(estimate, visited.at(-1), x);
    if ((isBetter || isLast) && !best && !hasSteps && isRoundingSawtooth(estimate, visited)) {
      return minBy(visited, getDiscrepancy) ?? null;
    }
    visited.push(estimate);
    if (isBetter) best = estimate;
    else if (best && getDiscrepancy(best) < tolerance * getMagnitude(best.value)) break;
    if (isLast) break;
  }
  return best ?? findVanishingSlope(visited);
}

/**
 * Returns f′(x), or null where it does not exist. The scale of f is unknown, so the step shrinks
 * from a large one until the extrapolation converges.
 */
export function estimateDerivative(
  f: ComplexFunction,
  x: number,
  options: DerivativeOptions,
): Derivative | null {
  const centerValue = f(x);
  if (!Number.isFinite(x) || !isFiniteComplex(centerValue)) return null;

  const estimates = generateSlopeEstimates(f, x, centerValue, findInitialStep(f, x, centerValue));
  const best = findBestEstimate(estimates, x, options);
  if (!best) return null;
  const { value, error, curvature } = best;
  return { value: snapToShortDecimal({ value, error: ROUNDING_FACTOR * error }), error, curvature };
}
