import { bisectRight } from 'd3-array';

import type { QuadratureOptions } from './adaptiveSimpson';
import { computeIntegral, type Integrand } from './computeIntegral';
import type { Task } from '../../scheduling/task';
import { addTotals, type Total, ZERO_TOTAL } from '../summation';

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

  return function* (start, end) {
    if (end <= start || !Number.isFinite(end - start)) {
      return yield* computeIntegral(integrand, start, end, options);
    }
    if (start !== limits[0]) [limits, totals] = [[start], [ZERO_TOTAL]];
    const index = bisectRight(limits, end) - 1;
    const head = totals[index];
    // The rest may be all roundoff, so it gets its share of the tolerance of the whole.
    const share = (end - limits[index]) / (end - start);
    const absoluteTolerance = share * options.tolerance * head.magnitude;
    const restOptions = { ...options, absoluteTolerance };
    const rest = yield* computeIntegral(integrand, limits[index], end, restOptions);
    if (!rest) return null;
    const total = addTotals(head, rest);
    limits.splice(index + 1, 0, end);
    totals.splice(index + 1, 0, total);
    return total;
  };
}
