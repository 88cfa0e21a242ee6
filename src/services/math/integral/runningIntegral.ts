import { bisectRight } from 'd3-array';
import range from 'lodash/range';

import type { QuadratureOptions } from './adaptiveSimpson';
import { computeIntegral, type Integrand } from './computeIntegral';
import type { Task } from '../../scheduling/task';
import { addTotals, type Total, ZERO_TOTAL } from '../summation';

/** Later calls cross a range that failed in this many parts, and so share its cost. */
const PART_COUNT = 32;

/**
 * Returns `computeIntegral` as a function of the limits. Each integral continues the longest earlier
 * one that it contains, so a plot of ∫₀ᵗ passes over its range about once.
 */
export function createRunningIntegral(
  integrand: Integrand,
  options: QuadratureOptions,
): (start: number, end: number) => Task<Total | null> {
  /** Ascending. `totals[index]` is the integral from `limits[0]` to `limits[index]`. */
  let limits: number[] = [];
  let totals: Total[] = [];
  /** The ascending limits of the remaining parts of a range that failed. */
  let checkpoints: number[] = [];

  function* integrateTo(end: number): Task<Total | null> {
    const index = bisectRight(limits, end) - 1;
    const length = end - limits[index];
    // The rest may be all roundoff, so it gets its share of the tolerance of the whole.
    const share = length / (end - limits[0]);
    const absoluteTolerance = share * options.tolerance * totals[index].magnitude;
    const restOptions = { ...options, absoluteTolerance };
    const rest = yield* computeIntegral(integrand, limits[index], end, restOptions);
    if (!rest) {
      const getCheckpoint = (n: number): number => limits[index] + (length * n) / PART_COUNT;
      if (checkpoints.length === 0) checkpoints = range(1, PART_COUNT + 1).map(getCheckpoint);
      return null;
    }
    limits.splice(index + 1, 0, end);
    totals.splice(index + 1, 0, addTotals(totals[index], rest));
    return totals[index + 1];
  }

  return function* (start, end) {
    if (end <= start || !Number.isFinite(end - start)) {
      return yield* computeIntegral(integrand, start, end, options);
    }
    if (start !== limits[0]) [limits, totals, checkpoints] = [[start], [ZERO_TOTAL], []];
    for (; checkpoints[0] < end; checkpoints.shift()) {
      if (!(yield* integrateTo(checkpoints[0]))) return null;
    }
    return yield* integrateTo(end);
  };
}
