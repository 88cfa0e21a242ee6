import { findEnvelope } from './envelope';
import { refineGrid, sampleBaseGrid } from './grid';
import { measureScales } from './partScale';
import type { PeakSearch } from './peakSearch';
import { findPulseTimes } from './pulses';
import {
  createSampleSource,
  mergeSamples,
  type Sample,
  type SampleSource,
  type TimeSamplingOptions,
} from './sampleSource';
import type { ComplexFunction } from '../../math/complex';
import { mapProgress } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';

/** Parallel arrays in ascending time. A NaN sample breaks the line. */
export interface TimeSamples {
  readonly times: number[];
  readonly re: number[];
  readonly im: number[];
  readonly isComplex: boolean;
}

/** In columns. Samples this close to a pole carry the line off the top or bottom of the view. */
const POLE_OFFSET = 1e-4;

/** Returns a break at each pole, between a sample on either side of it. */
function* samplePoles(source: SampleSource, poleTimes: readonly number[]): Task<Sample[]> {
  const offset = POLE_OFFSET * source.columnWidth;
  const samples: Sample[] = [];
  for (const poleTime of poleTimes) {
    samples.push({ t: poleTime, re: NaN, im: NaN, isInfinite: true });
    for (const t of [poleTime - offset, poleTime + offset]) {
      if (t < source.tMin || t > source.tMax) continue;
      samples.push(source.takeSample(t));
      if (source.isYieldDue()) yield source.getProgress();
    }
  }
  return samples;
}

/**
 * Samples y(t) on a linear grid, refines the grid where the curve bends, and then searches each
 * column that is still unresolved for its true minimum and maximum, or its pole.
 */
function* sampleCurve(source: SampleSource, pulseTimes: readonly number[]): Task<Sample[]> {
  let grid: readonly Sample[] = yield* sampleBaseGrid(source, pulseTimes);
  for (const scale of measureScales(grid)) grid = yield* refineGrid(source, grid, scale);

  // Measured again, because a base grid that matches the period of a waveform sees no range.
  const searches = measureScales(grid).flatMap((scale): PeakSearch[] => [
    { source, scale, sign: 1 },
    { source, scale, sign: -1 },
  ]);
  const { peaks, poleTimes } = yield* findEnvelope(searches, grid);
  return mergeSamples(grid, [...(yield* samplePoles(source, poleTimes)), ...peaks]);
}

/** Runs preparatory work, during which the progress stays at 0. */
function suppressProgress<Result>(task: Task<Result>): Task<Result> {
  return mapProgress(task, () => 0);
}

/** Samples y(t) finely enough that a line through the samples shows every step, pole and peak. */
export function* sampleTimeFunction(
  evaluate: ComplexFunction,
  options: TimeSamplingOptions,
): Task<TimeSamples> {
  const pulseTimes: number[][] = [];
  for (const stepArgument of options.stepArguments) {
    const source = createSampleSource(stepArgument, options);
    const argumentSamples = yield* suppressProgress(sampleCurve(source, []));
    pulseTimes.push(yield* suppressProgress(findPulseTimes(source, argumentSamples)));
  }
  const samples = yield* sampleCurve(createSampleSource(evaluate, options), pulseTimes.flat());
  return {
    times: samples.map(({ t }) => t),
    re: samples.map(({ re }) => re),
    im: samples.map(({ im }) => im),
    isComplex: measureScales(samples).some(({ part }) => part === 'im'),
  };
}
