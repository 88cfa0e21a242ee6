/** The closed-loop poles for any dependence on the parameter, by solving the loop at each value. */
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { PoleFamily } from './poleFamily';
import type { Complex } from '../../math/complex';
import { findMaximum, type HeightSample } from '../../math/extremum';
import { createBracket, findSignChange } from '../../math/rootBracket';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';

/** Decades that the sweep extends to each side of the scale of the parameter. */
const DECADE_COUNT = 6;
const SAMPLES_PER_DECADE = 4;

/** Decades. Keeps the samples off round values, at which a zero often cancels a pole. */
const SAMPLE_OFFSET = 0.0123;

/** Relative to the value. The error of the abscissa at an extremum is about its square. */
const EXTREMUM_TOLERANCE = 3e-4;

/** Relative. A smaller difference between two abscissas may be roundoff. */
const MIN_PROMINENCE = 1e-6;

type AbscissaSolver = (value: number) => Task<number>;

/** Returns the extrema at which the abscissa approaches 0, since it may cross 0 between samples. */
function* findExtrema(findAbscissa: AbscissaSolver, samples: HeightSample[]): Task<HeightSample[]> {
  const extrema: HeightSample[] = [];
  for (let index = 1; index < samples.length - 1; index++) {
    const sign = -Math.sign(samples[index].height);
    const [left, middle, right] = samples
      .slice(index - 1, index + 2)
      .map(({ x, height }) => ({ x, height: sign * height }));
    const prominence = middle.height - Math.max(left.height, right.height);
    if (left.x * right.x < 0 || prominence <= -MIN_PROMINENCE * middle.height) continue;
    const [, { x, height }] = yield* findMaximum(
      function* (value) {
        return sign * (yield* findAbscissa(value));
      },
      [left, middle, right],
      EXTREMUM_TOLERANCE * Math.abs(middle.x),
    );
    extrema.push({ x, height: sign * height });
  }
  return extrema;
}

/** Returns the values at which the spectral abscissa, the largest real part of a pole, changes sign. */
function* findCriticalValues(findAbscissa: AbscissaSolver, scale: number): Task<number[]> {
  const magnitudes = range(-DECADE_COUNT, DECADE_COUNT, 1 / SAMPLES_PER_DECADE).map(
    (exponent) => scale * 10 ** (exponent + SAMPLE_OFFSET),
  );
  const grid: HeightSample[] = [];
  for (const x of sortBy(magnitudes.flatMap((magnitude) => [-magnitude, magnitude]))) {
    const height = yield* findAbscissa(x);
    // An extreme value leaves no solution, or a real part that is lost in roundoff.
    if (Number.isFinite(height) && height !== 0) grid.push({ x, height });
  }
  const samples = sortBy([...grid, ...(yield* findExtrema(findAbscissa, grid))], 'x');
  const values: number[] = [];
  for (let index = 1; index < samples.length; index++) {
    const [start, end] = [samples[index - 1], samples[index]];
    if (start.x / end.x > 0 && start.height / end.height < 0) {
      const bracket = createBracket(start.x, start.height, end.x, end.height);
      values.push((yield* findSignChange(findAbscissa, bracket)).latest);
    }
  }
  return values;
}

/**
 * `scale` is a typical magnitude of the parameter. A value with fewer than `poleCount` poles, through
 * underflow or a cancellation, counts as unsolved.
 */
export function createSweptFamily(
  findPoles: (value: number) => Task<Complex[] | null>,
  scale: number,
  poleCount = 0,
): PoleFamily {
  function* solvePoles(value: number): Task<Complex[] | null> {
    yield UNKNOWN_PROGRESS;
    const poles = yield* findPoles(value);
    return poles && poles.length >= poleCount ? poles : null;
  }
  function* findAbscissa(value: number): Task<number> {
    return Math.max(...((yield* solvePoles(value)) ?? []).map(({ re }) => re));
  }
  return {
    solvePoles,
    findMagnitudeRange: () => ({
      min: scale / 10 ** DECADE_COUNT,
      max: scale * 10 ** DECADE_COUNT,
    }),
    findCriticalValues: () => findCriticalValues(findAbscissa, scale),
    mayBeStable: () => true,
  };
}
