import sortBy from 'lodash/sortBy';

import { type Complex, getDistance } from '../../math/complex';

/**
 * Poles are compared along a direction this far off the real axis. At a breakaway point, where
 * both matches are equally near, the right pole thus always continues as the upper one.
 */
const ORDER_SLOPE = 0.5;

/** In points. A pole that moves less in a step is interpolated, and keeps its branch. */
const MIN_MOVEMENT = 0.2;

export function listMovedIndices(
  start: readonly Complex[],
  end: readonly Complex[],
  resolution: number,
): number[] {
  const indices: number[] = [];
  for (let index = 0; index < start.length; index++) {
    if (getDistance(start[index], end[index]) > MIN_MOVEMENT * resolution) indices.push(index);
  }
  return indices;
}

function getMatchingCost(start: Complex, end: Complex): number {
  const im = end.im - start.im;
  const re = end.re - start.re + ORDER_SLOPE * im;
  return re * re + im * im;
}

/** Returns `poles` in the order of the nearest of `previous`: greedily, then by pairwise exchanges. */
export function matchPoles(
  previous: readonly Complex[],
  poles: readonly Complex[],
  resolution: number,
): Complex[] {
  const indices = listMovedIndices(previous, poles, resolution);
  const candidates = indices.map((poleIndex) => ({
    pole: poles[poleIndex],
    costs: indices.map((index) => getMatchingCost(previous[index], poles[poleIndex])),
  }));
  for (const isGreedy of [true, false]) {
    for (let first = 0; first < indices.length; first++) {
      for (let second = first + 1; second < indices.length; second++) {
        const current = candidates[first];
        const other = candidates[second];
        const addedCost = isGreedy ? 0 : current.costs[second] - other.costs[second];
        if (other.costs[first] + addedCost < current.costs[first]) {
          candidates[first] = other;
          candidates[second] = current;
        }
      }
    }
  }
  const matched = poles.slice();
  candidates.forEach(({ pole }, position) => (matched[indices[position]] = pole));
  return matched;
}

/** Returns `poles` in the order of the branches that start from them. */
export function sortPoles(poles: readonly Complex[]): Complex[] {
  return sortBy(poles, ({ re, im }) => -re - ORDER_SLOPE * im);
}
