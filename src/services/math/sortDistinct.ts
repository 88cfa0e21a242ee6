import sortedUniq from 'lodash/sortedUniq';

/** Returns the finite `values`, ascending and without repeats. */
export function sortDistinct(values: readonly number[]): number[] {
  return sortedUniq(values.filter(Number.isFinite).sort((left, right) => left - right));
}
