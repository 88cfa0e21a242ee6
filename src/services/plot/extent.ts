import sortedIndex from 'lodash/sortedIndex';

import type { CurveCoordinates } from './plotView';
import { clampToInterval, getSpan, type Interval } from '../math/interval';

/** Values beyond this are out of reach, so that spans and their multiples stay finite. */
const PLOTTABLE_VALUES: Interval = { min: -1e300, max: 1e300 };

/** A fraction of the x range. An extreme this close to a break is taken to be the side of a pole. */
const POLE_DISTANCE = 0.015;

/** The fraction of the x range, at each end of the sorted values, that is not typical of a curve. */
const OUTLIER_FRACTION = 0.05;

/** Evenly spaced values that estimate the typical extent. Prime, so that no period aliases. */
const QUANTILE_SAMPLE_COUNT = 499;

/** A fraction of the typical span, shown beyond it so that the curve is seen to diverge. */
const POLE_HEADROOM = 0.25;

export function limitExtent({ min, max }: Interval): Interval {
  return {
    min: clampToInterval(min, PLOTTABLE_VALUES),
    max: clampToInterval(max, PLOTTABLE_VALUES),
  };
}

/** Returns the interval of the finite `values`, or null when there is none. */
export function findExtent(values: readonly number[]): Interval | null {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value < min && value > -Infinity) min = value;
    if (value > max && value < Infinity) max = value;
  }
  return min > max ? null : limitExtent({ min, max });
}

/** Weights values by x and not by count, because adaptive samples crowd around a pole. */
function findTypicalExtent({ xs, ys }: CurveCoordinates): Interval | null {
  const xStep = (xs[xs.length - 1] - xs[0]) / QUANTILE_SAMPLE_COUNT;
  const values = Array.from(
    { length: QUANTILE_SAMPLE_COUNT },
    (_, index) => ys[sortedIndex(xs, xs[0] + (index + 0.5) * xStep)],
  )
    .filter(Number.isFinite)
    .sort((left, right) => left - right);
  const outlierCount = Math.floor(values.length * OUTLIER_FRACTION);
  return findExtent(values.slice(outlierCount, values.length - outlierCount));
}

/**
 * Returns the y extent of a graph, cut short on each side on which it diverges at a pole. The cut
 * leaves at least `minHeadroom` beyond the typical values. A finite peak keeps its full height.
 */
export function findExtentWithoutPoles(curve: CurveCoordinates, minHeadroom = 0): Interval | null {
  const { xs, ys } = curve;
  const extent = findExtent(ys);
  const breakXs = xs.filter((_, index) => !Number.isFinite(ys[index]));
  const typicalExtent = breakXs.length > 0 ? findTypicalExtent(curve) : null;
  if (!extent || !typicalExtent) return extent;

  const poleDistance = POLE_DISTANCE * (xs[xs.length - 1] - xs[0]);
  const isNearBreak = (x: number): boolean =>
    breakXs[sortedIndex(breakXs, x - poleDistance)] <= x + poleDistance;
  const regularExtent =
    findExtent(ys.filter((_, index) => !isNearBreak(xs[index]))) ?? typicalExtent;
  const headroom = Math.max(POLE_HEADROOM * getSpan(typicalExtent), minHeadroom);
  return {
    min: clampToInterval(Math.min(typicalExtent.min - headroom, regularExtent.min), extent),
    max: clampToInterval(Math.max(typicalExtent.max + headroom, regularExtent.max), extent),
  };
}
