import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import union from 'lodash/union';

import type { FrequencyResponse } from './frequencyResponse';
import type { ResponsePoint } from './responsePoint';
import { SEARCH_LIMITS } from './searchLimits';
import { RADIANS_PER_TURN } from '../math/angles';
import { findMaximum, type HeightSample } from '../math/extremum';
import { UNKNOWN_PROGRESS } from '../scheduling/progress';
import { runToCompletion, type Task } from '../scheduling/task';

export type Quantity = 'magnitudeDb' | 'phaseDeg';

/** Both lists hold finite points. */
export interface Extrema {
  readonly maxima: ResponsePoint[];
  readonly minima: ResponsePoint[];
}

/** Relative to the first bracket. The value is then exact but for roundoff, which a tangency needs. */
const BRACKET_TOLERANCE = 1e-6;

/** dB or degrees. A smaller second difference is roundoff on a flat trace. */
const MIN_PROMINENCE = 1e-10;

/** dB or degrees. With a smaller second difference, the sample is within an eighth of it. */
const MIN_RIPPLE_PROMINENCE = 0.01;

/** Returns the indices of the points at which `quantity` changes direction. */
function listTurningIndices(points: readonly ResponsePoint[], quantity: Quantity): number[] {
  const indices: number[] = [];
  let previous = NaN;
  let previousChange = NaN;
  for (let index = 0; index < points.length; index++) {
    const value = quantity === 'phaseDeg' ? points[index].phaseDeg : points[index].magnitudeDb;
    const change = value - previous;
    if (previousChange > 0 ? change <= 0 : previousChange < 0 && change >= 0) {
      const prominence = Math.abs(change - previousChange);
      if (prominence > MIN_PROMINENCE && prominence < Infinity) indices.push(index - 1);
    }
    previous = value;
    previousChange = change;
  }
  return indices;
}

/** The brackets of a ripple that is aliased, or too shallow to matter, are not worth a search. */
function isResolved(
  points: readonly ResponsePoint[],
  index: number,
  quantity: Quantity,
  rippleDelay: number,
): boolean {
  const [left, middle, right] = [points[index - 1], points[index], points[index + 1]];
  const prominence = Math.abs(2 * middle[quantity] - left[quantity] - right[quantity]);
  return (
    (right.omega - left.omega) * rippleDelay < RADIANS_PER_TURN &&
    prominence > MIN_RIPPLE_PROMINENCE
  );
}

/** Selects the first resolved extrema, the highest and the lowest. */
function selectIndices(
  { kind, rippleDelay }: FrequencyResponse,
  points: readonly ResponsePoint[],
  quantity: Quantity,
): number[] {
  const indices = listTurningIndices(points, quantity);
  const resolvedIndices = indices
    .filter((index) => rippleDelay === 0 || isResolved(points, index, quantity, rippleDelay))
    .slice(0, SEARCH_LIMITS[kind].maxExtremumCount);
  if (resolvedIndices.length === indices.length) return indices;
  const getValue = (index: number): number => points[index][quantity];
  return union(resolvedIndices, compact([maxBy(indices, getValue), minBy(indices, getValue)]));
}

/** Locates the local extrema of `quantity` that `points` bracket. */
export function* findExtrema(
  response: FrequencyResponse,
  points: readonly ResponsePoint[],
  quantity: Quantity,
): Task<Extrema> {
  const extrema: Extrema = { maxima: [], minima: [] };
  for (const index of selectIndices(response, points, quantity)) {
    const sign = Math.sign(points[index][quantity] - points[index - 1][quantity]);
    const [left, best, right] = points
      .slice(index - 1, index + 2)
      .map((point): HeightSample => ({ x: point.omega, height: sign * point[quantity] }));
    const search = findMaximum(
      (omega) => sign * response.evaluatePoint(omega)[quantity],
      [left, best, right],
      BRACKET_TOLERANCE * (right.x - left.x),
    );
    const [, extremum] = response.batchSize === 1 ? yield* search : runToCompletion(search);
    extrema[sign > 0 ? 'maxima' : 'minima'].push(response.evaluatePoint(extremum.x));
    yield UNKNOWN_PROGRESS;
  }
  return extrema;
}
