/** Numerical continuation of the closed-loop poles, with steps bisected until each looks straight. */
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { listMovedIndices, matchPoles, sortPoles } from './matchPoles';
import type { PoleFamily, Prediction, Region } from './poleFamily';
import { type Complex, isFiniteComplex, UNDEFINED } from '../../math/complex';
import type { Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';

/** `poles[i]` lies on branch i in every sample. Poles that are NaN break the branches. */
export interface LocusSample {
  readonly value: number;
  readonly poles: readonly Complex[];
}

/** In points: how far the middle of two steps may lie beside their chord, and along it from its value. */
const MAX_LATERAL_ERROR = 1.5;
const MAX_LONGITUDINAL_ERROR = 20;

/** Outside the region, one point counts as this fraction of the distance from the region. */
const OUTER_RESOLUTION_FRACTION = 0.03;

/** The initial steps span two decades of the parameter, or more where there would be too many. */
const DECADES_PER_STEP = 2;
const MAX_INITIAL_STEP_COUNT = 40;

/** In points. Moves estimates off an axis of symmetry, and apart, which the iteration cannot do. */
const ESTIMATE_OFFSET = 0.5;

/** Of a step, on a logarithmic scale. At ½ a symmetric locus has a pole at infinity or a double pole. */
const SPLIT_FRACTION = 0.53;

/** Relative to the value. A pole that still jumps over such a step passes through infinity. */
const MIN_RELATIVE_STEP = 1e-12;

/** Ends the bisection where roundoff scatters the poles. A locus of order 12 has about 100. */
const MAX_SAMPLE_COUNT = 2000;

/** Displaces each of `estimates` at `indices`, for the corrector to find its pole. */
function createPrediction(
  estimates: readonly Complex[],
  indices: readonly number[],
  resolution: number,
): Prediction {
  const offset = ESTIMATE_OFFSET * resolution;
  const poles = estimates.slice();
  for (const index of indices) {
    const { re, im } = poles[index];
    poles[index] = { re: re + offset * Math.cos(index + 1), im: im + offset * Math.sin(index + 1) };
  }
  return { poles, indices, tolerance: resolution };
}

/** Tests whether the line from `start` to `end` passes `middle` at `fraction` of its length. */
function isStraight(
  region: Region,
  start: Complex,
  middle: Complex,
  end: Complex,
  fraction: number,
): boolean {
  const { abs, hypot, max, min } = Math;
  const { center, radius, resolution } = region;
  const length = hypot(end.re - start.re, end.im - start.im);
  const cosine = length === 0 ? 1 : (end.re - start.re) / length;
  const sine = length === 0 ? 0 : (end.im - start.im) / length;
  const convertPoint = ({ re, im }: Complex): { along: number; across: number } => ({
    along: (re - start.re) * cosine + (im - start.im) * sine,
    across: (im - start.im) * cosine - (re - start.re) * sine,
  });
  const origin = convertPoint(center);
  const distance = hypot(origin.across, max(-origin.along, origin.along - length, 0));
  const point = max(resolution, OUTER_RESOLUTION_FRACTION * (distance - radius));
  // A branch turns by a right angle where it leaves the real axis, so that step must be short or vertical.
  const cutsCorner = (from: Complex, to: Complex): boolean =>
    min(abs(from.im), abs(to.im)) < point / 2 &&
    min(abs(to.im - from.im), abs(to.re - from.re)) > point;
  const { along, across } = convertPoint(middle);
  // A parabola's distance from its chord at `fraction`, relative to its largest.
  const weight = 4 * fraction * (1 - fraction);
  return (
    abs(across) <= MAX_LATERAL_ERROR * weight * point &&
    abs(along - fraction * length) <= MAX_LONGITUDINAL_ERROR * weight * point &&
    !cutsCorner(start, middle) &&
    !cutsCorner(middle, end)
  );
}

/** Returns the poles at `value` by linear interpolation. */
export function interpolatePoles(start: LocusSample, end: LocusSample, value: number): Complex[] {
  const fraction = (value - start.value) / (end.value - start.value) || 0;
  return start.poles.map(({ re, im }, index) => ({
    re: re + fraction * (end.poles[index].re - re),
    im: im + fraction * (end.poles[index].im - im),
  }));
}

function listInitialValues({ min, max }: Interval, signs: readonly number[]): number[] {
  const decadeCount = Math.log10(max) - Math.log10(min);
  if (!Number.isFinite(decadeCount)) return [];
  const stepCount = clamp(Math.ceil(decadeCount / DECADES_PER_STEP), 1, MAX_INITIAL_STEP_COUNT);
  const magnitudes = range(stepCount + 1).map(
    (index) => min * 10 ** ((index * decadeCount) / stepCount),
  );
  return sortBy(signs.flatMap((sign) => magnitudes.map((magnitude) => sign * magnitude)));
}

/** Returns the locus in `region`, in ascending value, for the values that have one of `signs`. */
export function* traceLocus(
  family: PoleFamily,
  region: Region,
  signs: readonly number[],
): Task<LocusSample[]> {
  const { resolution } = region;
  const samples: LocusSample[] = [];

  function* solveSample(value: number, prediction?: Prediction): Task<LocusSample | null> {
    const poles = yield* family.solvePoles(value, prediction);
    const isComplete =
      poles?.every(isFiniteComplex) && (!prediction || prediction.poles.length === poles.length);
    return poles && isComplete ? { value, poles } : null;
  }

  function* appendStep(target: LocusSample): Task<void> {
    const pending = [target];
    for (let end = pending.pop(); end; end = pending.pop()) {
      const start = samples[samples.length - 1];
      const step = end.value - start.value;
      const value = start.value * (end.value / start.value) ** SPLIT_FRACTION;
      const canBisect =
        step > MIN_RELATIVE_STEP * Math.abs(value) && samples.length < MAX_SAMPLE_COUNT;
      const indices = listMovedIndices(start.poles, end.poles, resolution);
      const prediction = createPrediction(interpolatePoles(start, end, value), indices, resolution);
      const middle = canBisect ? yield* solveSample(value, prediction) : null;
      if (!middle) {
        samples.push({ ...start, poles: start.poles.map(() => UNDEFINED) });
        samples.push({ ...end, poles: matchPoles(start.poles, end.poles, resolution) });
        continue;
      }
      const middlePoles = matchPoles(start.poles, middle.poles, resolution);
      const endPoles = matchPoles(middlePoles, end.poles, resolution);
      const fraction = (value - start.value) / step;
      const isAccepted = indices.every((index) =>
        isStraight(region, start.poles[index], middlePoles[index], endPoles[index], fraction),
      );
      if (isAccepted) samples.push({ value, poles: middlePoles }, { ...end, poles: endPoles });
      else pending.push(end, middle);
    }
  }

  for (const value of listInitialValues(family.findMagnitudeRange(region), signs)) {
    const estimates = samples.at(-1)?.poles;
    const prediction =
      estimates && createPrediction(estimates, range(estimates.length), resolution);
    const sample = yield* solveSample(value, prediction);
    if (!sample) continue;
    if (samples.length > 0) yield* appendStep(sample);
    else samples.push({ value, poles: sortPoles(sample.poles) });
  }
  return samples.length > 1 ? samples : [];
}
