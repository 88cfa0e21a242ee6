import type { TimeSample } from './modes';
import {
  createSearchableCurve,
  type SearchableCurve,
  searchMonotonicIntervals,
} from './monotonicIntervals';
import { solveSample } from './solveSample';
import type { StepResponse } from './stepResponse';
import { createTimeCurve, type TimeCurve, type TimeInterval } from './timeCurve';
import type { ValueBounds } from './valueBounds';
import type { Task } from '../../scheduling/task';

/** In terms of r = y/finalValue, so they hold for a negative gain too. Times are in seconds. */
export interface StepMetrics {
  readonly overshootPercent: number;
  /** The maximum of r, with its value of y. Null without overshoot. */
  readonly peak: { readonly time: number; readonly value: number } | null;
  /** The first times with r ≥ 0.1 and r ≥ 0.9. */
  readonly riseStartTime: number;
  readonly riseEndTime: number;
  readonly riseTime: number;
  /** The last time with |r − 1| = `SETTLING_BAND`, or 0 if r never leaves the band. */
  readonly settlingTime: number;
}

/** Fractions of the final value. */
export const SETTLING_BAND = 0.02;
const RISE_START = 0.1;
const RISE_END = 0.9;

/** A fraction of the final value. A smaller overshoot could be rounding error, and counts as none. */
const VALUE_TOLERANCE = 1e-8;

function getMaxRatio({ min, max }: ValueBounds, level: number): number {
  return Math.max(min / level, max / level);
}

/** Returns the time at which y = `level`. A feedthrough that equals it but for rounding gives 0. */
function solveLevel(curve: TimeCurve, interval: TimeInterval, level: number): number {
  const { start } = interval;
  if (start.time === 0 && Math.abs(start.value - level) <= curve.tolerance) return 0;
  return solveSample(curve, interval, ({ value }) => value - level).time;
}

/** Returns the first time with y/level ≥ 1, or null if the search was cut short. */
function* findFirstCrossing(curve: SearchableCurve, level: number): Task<number | null> {
  let time = Infinity;
  const isComplete = yield* searchMonotonicIntervals(curve, {
    isCandidate: (interval) => time === Infinity && getMaxRatio(interval, level) >= 1,
    getPriority: ({ start }) => -start.time,
    visit: (interval) => {
      const { start } = interval;
      time = start.value / level >= 1 ? start.time : solveLevel(curve, interval, level);
    },
  });
  return isComplete ? time : null;
}

/** Returns the last time with |y − finalValue| = `band`, 0 if y stays inside, or null if cut short. */
export function* findSettlingTime(
  curve: SearchableCurve,
  finalValue: number,
  band: number,
): Task<number | null> {
  let time = 0;
  const isComplete = yield* searchMonotonicIntervals(curve, {
    isCandidate: ({ min, max }) =>
      time === 0 && Math.max(max - finalValue, finalValue - min) > band,
    getPriority: ({ start }) => start.time,
    visit: (interval) => {
      const level = finalValue + Math.sign(interval.start.value - finalValue) * band;
      time = solveLevel(curve, interval, level);
    },
  });
  return isComplete ? time : null;
}

/** Finds the maximum of y/finalValue if it is above 1 + `minOvershoot`. Returns null if cut short. */
export function* findPeak(
  curve: SearchableCurve,
  finalValue: number,
  minOvershoot: number,
): Task<{ sample: TimeSample | null } | null> {
  let sample: TimeSample | null = null;
  let maxRatio = 1 + minOvershoot;
  const isComplete = yield* searchMonotonicIntervals(curve, {
    isCandidate: (interval) => getMaxRatio(interval, finalValue) > maxRatio,
    getPriority: (interval) => getMaxRatio(interval, finalValue),
    visit: ({ start, end }) => {
      for (const candidate of [start, end]) {
        if (candidate.value / finalValue <= maxRatio) continue;
        sample = candidate;
        maxRatio = candidate.value / finalValue;
      }
    },
  });
  return isComplete ? { sample } : null;
}

/** Returns null unless `step` is 'settling', and if it rings in too many ways for too long to search. */
export function* computeStepMetrics(step: StepResponse): Task<StepMetrics | null> {
  const { finalValue } = step;
  if (finalValue === null || finalValue === 0) return null;
  const curve = createSearchableCurve(createTimeCurve(step, Math.abs(finalValue), VALUE_TOLERANCE));

  const peak = yield* findPeak(curve, finalValue, VALUE_TOLERANCE);
  if (!peak) return null;
  const settlingTime = yield* findSettlingTime(
    curve,
    finalValue,
    SETTLING_BAND * Math.abs(finalValue),
  );
  const riseStartTime = yield* findFirstCrossing(curve, RISE_START * finalValue);
  const riseEndTime = yield* findFirstCrossing(curve, RISE_END * finalValue);
  if (settlingTime === null || riseStartTime === null || riseEndTime === null) return null;

  const { sample } = peak;
  return {
    overshootPercent: sample ? 100 * (sample.value / finalValue - 1) : 0,
    peak: sample && { time: sample.time, value: sample.value },
    riseStartTime,
    riseEndTime,
    riseTime: riseEndTime - riseStartTime,
    settlingTime,
  };
}
