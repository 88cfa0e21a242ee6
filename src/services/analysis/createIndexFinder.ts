import sortedLastIndex from 'lodash/sortedLastIndex';

/**
 * Returns a search for the index of the last of `boundaries` at or below a value, or else 0. They
 * ascend, and more may be appended. Successive values in one interval need no bisection.
 */
export function createIndexFinder(boundaries: readonly number[]): (value: number) => number {
  let index = 0;
  return (value) => {
    if (!(value >= boundaries[index]) || value >= boundaries[index + 1]) {
      index = Math.max(0, sortedLastIndex(boundaries, value) - 1);
    }
    return index;
  };
}
