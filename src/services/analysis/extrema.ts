import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import union from 'lodash/union';

import type { FrequencyResponse } from './frequencyResponse';
import { runSearch } from './gridEvaluation';
import { getDefinedPhaseDeg, type ResponsePoint } from './responsePoint';
import { SEARCH_LIMITS } from './searchLimits';
import { RADIANS_PER_TURN } from '../math/angles';
import { findMaximum } from '../math/extremum';
import type { Task } from '../scheduling/task';

export type Quantity = 'magnitudeDb' | 'phaseDeg';

/** Both lists hold finite points. */
interface Extrema {
  readonly maxima: ResponsePoint[];
  readonly minima: ResponsePoint[];
}

export interface ExtremumAccuracy {
  /** The width at which a search ends, relative to its first bracket. */
  readonly tolerance: number;
  /** dB or degrees. A ripple with a smaller second difference keeps its sample, an eighth of that off. */
  readonly minRippleProminence: number;
}

/** The value is then exact but for roundoff, which a tangency needs. */
const FULL_ACCURACY: ExtremumAccuracy = { tolerance: 1e-6, minRippleProminence: 0.01 };

/** dB or degrees. A smaller second difference is roundoff on a flat trace. */
const MIN_PROMINENCE = 1e-10;

/** Returns the indices of the points at which `quantity` changes direction. */
function listTurningIndices(points: readonly ResponsePoint[], quantity: Quantity): number[] {
  const indices: number[] = [];
  const isMagnitude = quantity === 'magnitudeDb';
  let previous = NaN;
  let previousChange = NaN;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const value = isMagnitude ? point.magnitudeDb : getDefinedPhaseDeg(point);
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

function* locateExtremum(
  response: FrequencyResponse,
  bracket: readonly ResponsePoint[],
  getHeight: (point: ResponsePoint) => number,
  tolerance: number,
): Task<ResponsePoint> {
  const [left, best, right] = bracket.map((point) => ({
    x: point.omega,
    height: getHeight(point),
  }));
  const search = findMaximum(
    (omega) => getHeight(response.evaluatePoint(omega)),
    [left, best, right],
    tolerance * (right.x - left.x),
  );
  const [, extremum] = yield* runSearch(response, search);
  return response.evaluatePoint(extremum.x);
}

/**
 * Locates the local extrema of `quantity` that `points` bracket: the highest and the lowest in full,
 * and the first others to `accuracy`, unless their bracket spans a whole period of a ripple.
 */
export function* findExtrema(
  response: FrequencyResponse,
  points: readonly ResponsePoint[],
  quantity: Quantity,
  accuracy = FULL_ACCURACY,
): Task<Extrema> {
  const { kind, rippleDelay } = response;
  const getValue = (index: number): number => points[index][quantity];
  const isResolved = (index: number): boolean =>
    (points[index + 1].omega - points[index - 1].omega) * rippleDelay < RADIANS_PER_TURN &&
    Math.abs(2 * getValue(index) - getValue(index - 1) - getValue(index + 1)) >
      accuracy.minRippleProminence;

  const indices = listTurningIndices(points, quantity);
  const resolvedIndices = rippleDelay === 0 ? indices : indices.filter(isResolved);
  const firstIndices = resolvedIndices.slice(0, SEARCH_LIMITS[kind].maxExtremumCount);
  const outermostIndices = compact([maxBy(indices, getValue), minBy(indices, getValue)]);
  const extrema: Extrema = { maxima: [], minima: [] };
  for (const index of union(firstIndices, outermostIndices)) {
    const sign = Math.sign(getValue(index) - getValue(index - 1));
    const { tolerance } = outermostIndices.includes(index) ? FULL_ACCURACY : accuracy;
    const bracket = points.slice(index - 1, index + 2);
    const getHeight = (point: ResponsePoint): number => sign * point[quantity];
    const extremum = yield* locateExtremum(response, bracket, getHeight, tolerance);
    extrema[sign > 0 ? 'maxima' : 'minima'].push(extremum);
  }
  return extrema;
}
