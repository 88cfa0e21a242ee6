import findLast from 'lodash/findLast';
import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { TimeFeatures } from '../../analysis/timeSampling/timeFeatures';
import {
  type Complex,
  type ComplexFunction,
  getDistance,
  getMagnitude,
  isFiniteComplex,
} from '../../math/complex';
import type { Interval } from '../../math/interval';
import { sortDistinct } from '../../math/sortDistinct';
import type { Task } from '../../scheduling/task';

/** Times in seconds from the start of the sweep. Fractions are of the curve's largest excursion. */
export interface Transient {
  /** Returns when the curve first departs from its initial value by `fraction`. */
  readonly findRiseTime: (fraction: number) => number;
  /** Returns when the curve stays within `fraction` of its final value; Infinity if it has none. */
  readonly findSettlingTime: (fraction: number) => number;
}

interface SweepOptions extends Pick<TimeFeatures, 'breakpoints' | 'isCostly'> {
  readonly startTime: number;
  /** The times after `startTime` that are sampled, on a logarithmic grid. */
  readonly durations: Interval;
  /** In Hz. Those of the periodic functions in the curve. */
  readonly frequencies: readonly number[];
}

interface SweepSample {
  readonly duration: number;
  readonly value: Complex;
}

const SAMPLES_PER_DECADE = 24;
const COSTLY_SAMPLES_PER_DECADE = 5;

/** A curve that still changes within this factor of an end of the sweep has no limit there. */
const END_CLEARANCE = 30;

/** The fraction of its excursion that a bounded curve makes clear of the ends of the sweep. */
const BOUNDED_FRACTION = 0.97;

/** Relative to the initial value. A smaller excursion is roundoff. */
const MIN_RELATIVE_EXCURSION = 1e-9;

/** A sweep that ends above this magnitude was stopped by an overflow. */
const OVERFLOW_MAGNITUDE = 1e100;

/** What an exponential gains during the second half of its first five time constants. */
const GROWTH_FACTOR = Math.exp(2.5);

/** Adds the breakpoints and the midpoints between them, which hit every pulse. */
function listSweepDurations(options: SweepOptions): number[] {
  const { startTime, durations, breakpoints, isCostly } = options;
  const step = 1 / (isCostly ? COSTLY_SAMPLES_PER_DECADE : SAMPLES_PER_DECADE);
  const exponents = range(Math.log10(durations.min), Math.log10(durations.max), step);
  const midpoints = breakpoints.slice(1).map((time, index) => (breakpoints[index] + time) / 2);
  return sortDistinct([
    ...exponents.map((exponent) => 10 ** exponent),
    ...[...breakpoints, ...midpoints]
      .map((time) => time - startTime)
      .filter((duration) => duration > durations.min && duration < durations.max),
  ]);
}

/** Returns the samples before the first pole, overflow or failure. */
function* sampleDurations(
  evaluate: ComplexFunction,
  durations: readonly number[],
  options: SweepOptions,
): Task<SweepSample[]> {
  const samples: SweepSample[] = [];
  for (const duration of durations) {
    const value = evaluate(options.startTime + duration);
    if (!isFiniteComplex(value)) break;
    samples.push({ duration, value });
    if (options.isCostly || samples.length % SAMPLES_PER_DECADE === 0) {
      yield samples.length / durations.length;
    }
  }
  return samples;
}

/**
 * A sparse grid hits a periodic spike only by chance, which would pass for a transient. Returns the
 * durations at which the outermost samples would recur in the first and in the last period.
 */
function listRecurrences(samples: readonly SweepSample[], { frequencies }: SweepOptions): number[] {
  const last = samples[samples.length - 1];
  const outliers = [samples[0], last].map(
    (end) => maxBy(samples, ({ value }) => getDistance(value, end.value)) ?? end,
  );
  return outliers.flatMap(({ duration }) =>
    frequencies.flatMap((frequency) => [
      duration - Math.floor(duration * frequency) / frequency,
      duration + Math.floor((last.duration - duration) * frequency) / frequency,
    ]),
  );
}

export function* sweepCurve(evaluate: ComplexFunction, options: SweepOptions): Task<SweepSample[]> {
  const samples = yield* sampleDurations(evaluate, listSweepDurations(options), options);
  if (samples.length === 0) return samples;
  const recurrences = yield* sampleDurations(evaluate, listRecurrences(samples, options), options);
  return sortBy([...samples, ...recurrences], 'duration');
}

/**
 * Returns the last time at which the curve's peak is within `GROWTH_FACTOR` of its peak at half that
 * time. Any longer range draws it as a right angle. Returns null unless it grows until it overflows.
 */
export function measureGrowthTime(samples: readonly SweepSample[]): number | null {
  let peak = 0;
  const envelope = samples.map(({ duration, value }) => {
    peak = Math.max(peak, getMagnitude(value));
    return { duration, peak };
  });
  if (peak < OVERFLOW_MAGNITUDE) return null;
  const lastReadable = findLast(envelope, (sample, index) => {
    const halfway = findLast(envelope, ({ duration }) => duration <= sample.duration / 2, index);
    return halfway !== undefined && sample.peak < GROWTH_FACTOR * halfway.peak;
  });
  return lastReadable?.duration ?? null;
}

/** Returns null for a curve that is constant, singular at the start or unbounded. */
export function measureTransient(samples: readonly SweepSample[]): Transient | null {
  if (samples.length === 0) return null;
  const first = samples[0];
  const last = samples[samples.length - 1];
  const departures = samples.map(({ value }) => getDistance(value, first.value));
  const excursion = Math.max(...departures);
  if (!(excursion > MIN_RELATIVE_EXCURSION * getMagnitude(first.value))) return null;

  function findRiseTime(fraction: number): number {
    return samples[departures.findIndex((departure) => departure >= fraction * excursion)].duration;
  }

  function findSettlingTime(fraction: number): number {
    const isOutsideBand = ({ value }: SweepSample): boolean =>
      getDistance(value, last.value) > fraction * excursion;
    const { duration } = samples[findLastIndex(samples, isOutsideBand) + 1];
    return duration < last.duration / END_CLEARANCE ? duration : Infinity;
  }

  const isBounded =
    findRiseTime(1 - BOUNDED_FRACTION) > END_CLEARANCE * first.duration &&
    findRiseTime(BOUNDED_FRACTION) < last.duration / END_CLEARANCE;
  return isBounded ? { findRiseTime, findSettlingTime } : null;
}
