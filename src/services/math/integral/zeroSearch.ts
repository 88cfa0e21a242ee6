import range from 'lodash/range';

import { mapInSteps } from '../../scheduling/mapInSteps';
import type { Task } from '../../scheduling/task';
import { type Complex, type ComplexFunction, getMagnitude, isZeroComplex } from '../complex';
import { findMaximum, type HeightSample, type PeakBracket } from '../extremum';
import { createBracket, findSignChange } from '../rootBracket';
import { sortDistinct } from '../sortDistinct';

/** The argument of a periodic function, in radians. */
export type Phase = (x: number) => number;

interface Sample {
  readonly x: number;
  readonly value: Complex;
}

/** 0 and ±4ⁿ from about 10⁻¹⁸ to 10²⁴, which covers the scales of physical quantities. */
const GEOMETRIC_GRID = sortDistinct([0, ...range(-30, 41).flatMap((n) => [4 ** n, -(4 ** n)])]);

/** In radians. A sinusoid has at most one zero or extremum within this step. */
const MAX_PHASE_STEP = Math.PI / 2;

/** The zeros on a larger grid would use up the evaluations that the integral may take. */
const MAX_GRID_SIZE = 10_000;

/** A curved phase needs a second pass. One that jumps would need passes without end. */
const PHASE_PASS_COUNT = 2;

/** A sampled minimum of |g| that is not this far below a neighbour may be roundoff. */
const MAX_SAMPLED_MINIMUM_RATIO = 0.999;

/** A minimum of |g| below this fraction of a neighbouring sample is narrower than the grid. */
const MAX_NARROW_MINIMUM_RATIO = 0.5;

/** A minimum is located once |g| varies by less than this fraction across its bracket. */
const MINIMUM_TOLERANCE = 0.01;

/** Returns ascending points from `lower` to `upper`: even steps, powers of 4 and `extraPoints`. */
export function createSearchGrid(
  lower: number,
  upper: number,
  stepCount: number,
  extraPoints: readonly number[],
): number[] {
  const evenPoints = range(1, stepCount).map((n) => lower + ((upper - lower) * n) / stepCount);
  const points = [lower, ...evenPoints, upper, ...GEOMETRIC_GRID, ...extraPoints];
  return sortDistinct(points.filter((x) => x >= lower && x <= upper));
}

/** Subdivides `grid` into quarter periods of `phase`. Returns null if they are too many. */
export function* resolvePhase(
  grid: readonly number[],
  phase: Phase,
): Task<readonly number[] | null> {
  let points = grid;
  for (let pass = 0; pass < PHASE_PASS_COUNT; pass++) {
    const angles = yield* mapInSteps(points, phase);
    const finerPoints = [points[0]];
    for (let index = 1; index < points.length; index++) {
      const [start, end] = [points[index - 1], points[index]];
      const advance = Math.abs(angles[index] - angles[index - 1]);
      const stepCount = Number.isFinite(advance) ? Math.ceil(advance / MAX_PHASE_STEP) : 1;
      if (finerPoints.length + stepCount > MAX_GRID_SIZE) return null;
      for (let n = 1; n < stepCount; n++) finerPoints.push(start + ((end - start) * n) / stepCount);
      finerPoints.push(end);
    }
    if (finerPoints.length === points.length) break;
    points = finerPoints;
  }
  return points;
}

/** The complex form of a change of sign: the arguments differ by more than a quarter turn. */
function areOpposite(a: Complex, b: Complex): boolean {
  return a.re * b.re + a.im * b.im < 0;
}

/** Returns -|value|, or |value| if it has the sign opposite to that of `reference`. */
function getSignedHeight(value: Complex, reference: Complex): number {
  return areOpposite(value, reference) ? getMagnitude(value) : -getMagnitude(value);
}

function* locateSignChange(g: ComplexFunction, start: Sample, end: Sample): Task<number> {
  const getError = (x: number): number => getSignedHeight(g(x), start.value);
  const [startHeight, endHeight] = [getMagnitude(start.value), getMagnitude(end.value)];
  const bracket = createBracket(start.x, -startHeight, end.x, endHeight);
  return (yield* findSignChange(getError, bracket)).latest;
}

/** Rounding makes a double zero, such as that of 1 - sin x, an interval. Returns one of its ends. */
function* findZeroEdge(g: ComplexFunction, zero: number, outside: number): Task<number> {
  const getSide = (x: number): number => (isZeroComplex(g(x)) ? -1 : 1);
  return (yield* findSignChange(getSide, createBracket(zero, -1, outside, 1))).latest;
}

/** Returns the pair of zeros, the double zero or the narrow minimum that three samples enclose. */
function* searchDip(g: ComplexFunction, samples: readonly Sample[]): Task<number[]> {
  const [start, center, end] = samples;
  const [left, best, right] = samples.map(({ x, value }): HeightSample => ({
    x,
    height: getSignedHeight(value, center.value),
  }));
  const baseHeight = Math.min(left.height, right.height);
  const isDip = left.height < best.height && right.height <= best.height && right.height < 0;
  if (!isDip || best.height < MAX_SAMPLED_MINIMUM_RATIO * baseHeight) return [];
  if (best.height === 0) return [center.x];

  const isLocated = ([a, b, c]: PeakBracket): boolean =>
    b.height >= 0 || Math.min(a.height, c.height) > (1 + MINIMUM_TOLERANCE) * b.height;
  const getHeight = (x: number): number => getSignedHeight(g(x), center.value);
  const [, { x, height }] = yield* findMaximum(getHeight, [left, best, right], isLocated);
  if (height < 0) return height > MAX_NARROW_MINIMUM_RATIO * baseHeight ? [x] : [];
  if (height === 0) {
    return [((yield* findZeroEdge(g, x, start.x)) + (yield* findZeroEdge(g, x, end.x))) / 2];
  }
  const beyond = { x, value: g(x) };
  return [yield* locateSignChange(g, start, beyond), yield* locateSignChange(g, end, beyond)];
}

/** Returns the points at which `g` changes sign or |g| has a narrow minimum, as seen from `grid`. */
export function* findZeros(g: ComplexFunction, grid: readonly number[]): Task<number[]> {
  const samples = yield* mapInSteps(grid, (x): Sample => ({ x, value: g(x) }));
  const heights = samples.map(({ value }) => getMagnitude(value));
  const zeros: number[] = [];
  for (let index = 1; index < samples.length; index++) {
    if (areOpposite(samples[index - 1].value, samples[index].value)) {
      zeros.push(yield* locateSignChange(g, samples[index - 1], samples[index]));
    } else if (heights[index] < heights[index - 1] && heights[index] <= heights[index + 1]) {
      zeros.push(...(yield* searchDip(g, samples.slice(index - 1, index + 2))));
    }
  }
  return zeros;
}
