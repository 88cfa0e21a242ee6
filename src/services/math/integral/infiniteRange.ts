import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import type { Segment } from './adaptiveSimpson';
import { mapInSteps } from '../../scheduling/mapInSteps';
import type { Task } from '../../scheduling/task';
import { getMagnitude } from '../complex';
import { type EstimateFunction, scaleEstimate } from '../estimate';

/** Every second decade from 10⁻³⁶ to 10³⁶, times a factor that misses round zeros. */
const TRIAL_SCALES = range(-36, 37, 2).map((exponent) => Math.SQRT2 * 10 ** exponent);

/** Relative to the origin. A shorter segment holds too few doubles. */
const MIN_RELATIVE_SCALE = 1e-9;

/** Returns the distance w from `origin` at which a decade holds the most area, w·|f|. */
function* findScale(f: EstimateFunction, origin: number, direction: number): Task<number> {
  const scales = TRIAL_SCALES.filter((scale) => scale > MIN_RELATIVE_SCALE * Math.abs(origin));
  const trials = yield* mapInSteps(scales, (scale) => {
    const { value, error } = f(origin + direction * scale);
    return { scale, area: scale * (getMagnitude(value) - error) };
  });
  const usableTrials = trials.filter(({ area }) => area > 0 && area < Infinity);
  return maxBy(usableTrials, ({ area }) => area)?.scale ?? (Math.abs(origin) || 1);
}

/**
 * Returns two finite segments for the range from `origin` to ∞ in `direction`, ±1: one as long as
 * the scale of f, and the rest under the substitution x = origin ± scale/v.
 */
export function* splitInfiniteRange(
  f: EstimateFunction,
  origin: number,
  direction: number,
): Task<Segment[]> {
  const scale = yield* findScale(f, origin, direction);
  const ends = [origin, origin + direction * scale];
  const evaluateInverted: EstimateFunction = (v) =>
    scaleEstimate(f(origin + (direction * scale) / v), scale / v / v);
  return [
    { f, lower: Math.min(...ends), upper: Math.max(...ends) },
    { f: evaluateInverted, lower: 0, upper: 1 },
  ];
}
