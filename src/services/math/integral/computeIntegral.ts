import sumBy from 'lodash/sumBy';

import {
  addComplex,
  type Complex,
  type ComplexFunction,
  negateComplex,
  UNDEFINED,
  ZERO,
} from '../complex';
import { addEstimates, type Estimate, snapToShortDecimal } from '../estimate';
import { refineSegment } from './refinement';
import { createSegments, listSplitPoints, type Segment } from './segments';

export interface IntegrandFeatures {
  /** Points at which f may have a step, a corner, a pole or a narrow peak. */
  readonly breakpoints: readonly number[];
  /** Points, too many to split at, where the samples must not miss a peak of f. */
  readonly probePoints: readonly number[];
}

interface IntegralOptions extends IntegrandFeatures {
  /** Relative to ∫|f|. */
  readonly tolerance: number;
  /** The number of Simpson panels before any refinement. */
  readonly panelCount: number;
}

/** An integral that needs more evaluations of f than this does not converge. */
const MAX_EVALUATION_COUNT = 1e5;

/** The smallest absolute tolerance. Subnormal samples have too few digits for a relative one. */
const MIN_ABSOLUTE_TOLERANCE = 1e-310;

/** The error of a tail compares two fits and overstates that of the better one by about this factor. */
const TAIL_ERROR_FACTOR = 10;

/** The rounding error of a sum of panels, relative to ∫|f|. */
const SUMMATION_ERROR = 16 * Number.EPSILON;

/** `totalMagnitude` estimates ∫|f| over the whole range, of which `segment` may be a tiny part. */
function integrateSegment(
  segment: Segment,
  options: IntegralOptions,
  totalMagnitude: number,
): Estimate | null {
  const { tolerance, probePoints } = options;
  const { f, lower, upper, tails, panels } = segment;
  // One ulp of x as a fraction of the segment. It limits the accuracy on a very narrow segment,
  // and it is the error that a rounded limit such as 100π causes.
  const resolution = Number.EPSILON * (Math.max(-lower, upper) / (upper - lower));
  const minError = Math.max(tolerance * totalMagnitude, MIN_ABSOLUTE_TOLERANCE);
  const getMaxError = (magnitude: number): number =>
    Math.max(tolerance * magnitude, resolution * magnitude, minError);

  const interior = refineSegment(segment, getMaxError);
  switch (interior.status) {
    case 'overflow':
      return null;
    case 'singular': {
      if (interior.point <= lower || interior.point >= upper) return null;
      const sides = createSegments(f, [lower, interior.point, upper], panels.length, probePoints);
      return sides && integrateSegments(sides, options, totalMagnitude);
    }
    case 'converged': {
      if (tails.error > TAIL_ERROR_FACTOR * getMaxError(interior.magnitude)) return null;
      const roundingError =
        (SUMMATION_ERROR + Math.min(resolution, tolerance)) * interior.magnitude;
      return {
        value: addComplex(interior.value, tails.value),
        error: interior.error + tails.error + roundingError,
      };
    }
  }
}

function integrateSegments(
  segments: readonly Segment[],
  options: IntegralOptions,
  minMagnitude = 0,
): Estimate | null {
  const totalMagnitude = Math.max(sumBy(segments, 'magnitude'), minMagnitude);
  let total: Estimate = { value: ZERO, error: 0 };
  for (const segment of segments) {
    const part = integrateSegment(segment, options, totalMagnitude);
    if (!part) return null;
    total = addEstimates(total, part);
  }
  return total;
}

/**
 * Returns the integral of `f` between two limits, which may be infinite. Returns null if it
 * diverges, a principal value included, or needs more than 10⁵ evaluations.
 */
export function computeIntegral(
  f: ComplexFunction,
  lower: number,
  upper: number,
  options: IntegralOptions,
): Complex | null {
  if (lower === upper) return ZERO;
  let evaluationCount = 0;
  const evaluateWithinLimit: ComplexFunction = (x) =>
    ++evaluationCount > MAX_EVALUATION_COUNT ? UNDEFINED : f(x);

  const points = listSplitPoints(
    Math.min(lower, upper),
    Math.max(lower, upper),
    options.breakpoints,
  );
  const segments = createSegments(
    evaluateWithinLimit,
    points,
    options.panelCount,
    options.probePoints,
  );
  const estimate = segments && integrateSegments(segments, options);
  if (!estimate) return null;
  const value = snapToShortDecimal(estimate);
  return lower < upper ? value : negateComplex(value);
}
