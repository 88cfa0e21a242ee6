import range from 'lodash/range';

import { findBoundary, findMaximum } from './intervalSearch';
import { type Complex, type ComplexFunction, getMagnitude, isZeroComplex } from '../complex';
import { sortDistinct } from '../sortDistinct';

/** 0 and ±4ⁿ from about 10⁻¹⁸ to 10²⁴, which covers the scales of physical quantities. */
const GEOMETRIC_GRID = sortDistinct([0, ...range(-30, 41).flatMap((n) => [4 ** n, -(4 ** n)])]);

/** A sampled minimum that is not this far below a neighbour may be rounding noise. */
const MAX_SAMPLED_MINIMUM_RATIO = 0.999;

/** A minimum of |f| below this fraction of a neighbouring sample is narrower than the grid. */
const MAX_NARROW_MINIMUM_RATIO = 0.5;

/** Returns ascending points between two limits: even steps, powers of 4 and `extraPoints`. */
export function createSearchGrid(
  firstLimit: number,
  secondLimit: number,
  stepCount: number,
  extraPoints: readonly number[],
): number[] {
  const lower = Math.min(firstLimit, secondLimit);
  const upper = Math.max(firstLimit, secondLimit);
  const evenPoints = range(1, stepCount).map((n) => lower + ((upper - lower) * n) / stepCount);
  const points = [lower, ...evenPoints, upper, ...GEOMETRIC_GRID, ...extraPoints];
  return sortDistinct(points.filter((x) => x >= lower && x <= upper));
}

/** The complex form of a change of sign: the arguments differ by more than a quarter turn. */
function areOpposite(a: Complex, b: Complex): boolean {
  return a.re * b.re + a.im * b.im < 0;
}

/** Rounding makes a double zero, such as that of 1 - sin x, an interval. Returns its centre. */
function centerZero(f: ComplexFunction, zero: number, start: number, end: number): number {
  const isZero = (x: number): boolean => isZeroComplex(f(x));
  return (findBoundary(isZero, zero, start) + findBoundary(isZero, zero, end)) / 2;
}

/** Returns the points at which `f` changes sign or |f| has a narrow minimum, as seen from `grid`. */
export function findZeros(f: ComplexFunction, grid: readonly number[]): number[] {
  const values = grid.map((x) => f(x));
  const heights = values.map(getMagnitude);

  function findNarrowMinimum(index: number): number | null {
    if (heights[index] === 0) return grid[index];
    const [start, center, end] = grid.slice(index - 1, index + 2);
    const baseHeight = Math.max(heights[index - 1], heights[index + 1]);
    if (heights[index] > MAX_SAMPLED_MINIMUM_RATIO * baseHeight) return null;
    const point = findMaximum((x) => -getMagnitude(f(x)), center, start, end);
    const height = getMagnitude(f(point));
    if (height === 0) return centerZero(f, point, start, end);
    return height < MAX_NARROW_MINIMUM_RATIO * baseHeight ? point : null;
  }

  const zeros: number[] = [];
  for (let index = 1; index < grid.length; index++) {
    const previous = values[index - 1];
    if (areOpposite(previous, values[index])) {
      zeros.push(findBoundary((x) => !areOpposite(previous, f(x)), grid[index - 1], grid[index]));
      continue;
    }
    const isMinimum = heights[index] < heights[index - 1] && heights[index] <= heights[index + 1];
    if (!isMinimum || heights[index + 1] === 0) continue;
    const minimum = areOpposite(values[index], values[index + 1]) ? null : findNarrowMinimum(index);
    if (minimum !== null) zeros.push(minimum);
  }
  return zeros;
}
