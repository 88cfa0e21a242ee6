import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import union from 'lodash/union';

import type { FrequencyResponse } from './frequencyResponse';
import type { ResponsePoint } from './responsePoint';
import { SEARCH_LIMITS } from './searchLimits';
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

/** Of more than `maxCount` extrema, returns the first ones, the highest and the lowest. */
function limitIndices(
  indices: readonly number[],
  maxCount: number,
  getValue: (index: number) => number,
): readonly number[] {
  if (indices.length <= maxCount) return indices;
  const extremeIndices = [maxBy, minBy].flatMap((select) => select(indices, getValue) ?? []);
  return union(indices.slice(0, maxCount), extremeIndices);
}

/** Locates the local extrema of `quantity` that `points` bracket. */
export function* findExtrema(
  response: FrequencyResponse,
  points: readonly ResponsePoint[],
  quantity: Quantity,
): Task<Extrema> {
  const indices = limitIndices(
    listTurningIndices(points, quantity),
    SEARCH_LIMITS[response.kind].maxExtremumCount,
    (index) => points[index][quantity],
  );
  const extrema: Extrema = { maxima: [], minima: [] };
  for (const index of indices) {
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
