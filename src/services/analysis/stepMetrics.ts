import type { TimeSample } from './modes';
import { searchMonotonicIntervals, solveSample } from './monotonicIntervals';
import type { StepResponse } from './stepResponse';
import { createTimeCurve, type TimeCurve } from './timeCurve';
import type { ValueBounds } from './valueBounds';
import type { Task } from '../scheduling/task';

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
const VALUE_TOLERANCE = 1e-10;

function getMaxRatio({ min, max }: ValueBounds, level: number): number {
  return Math.max(min / level, max / level);
}

/** Returns the first time with y/level ≥ 1, or null if the search was cut short. */
function* findFirstCrossing(curve: TimeCurve, level: number): Task<number | null> {
  let time = Infinity;
  const isComplete = yield* searchMonotonicIntervals(curve, {
    isCandidate: (interval) => time === Infinity && getMaxRatio(interval, level) >= 1,
    getPriority: ({ start }) => -start.time,
    visit: (interval) => {
      const getError = ({ value }: TimeSample): number => value / level - 1;
      const { start } = interval;
      time = (getError(start) >= 0 ? start : solveSample(curve, interval, getError)).time;
    },
  });
  return isComplete ? time : null;
}

/** Returns the last time with |y − finalValue| = `band`, 0 if y stays inside, or null if cut short. */
export function* findSettlingTime(
  curve: TimeCurve,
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
      time = solveSample(curve, interval, ({ value }) => value - level).time;
    },
  });
  return isComplete ? time : null;
}

/** Returns the sample with the largest y/finalValue, or null if the search was cut short. */
function* findPeak(curve: TimeCurve, finalValue: number): Task<TimeSample | null> {
  let peak = curve.takeSample(curve.decayTime);
  const isComplete = yield* searchMonotonicIntervals(curve, {
    isCandidate: (interval) =>
      getMaxRatio(interval, finalValue) > Math.max(peak.value / finalValue, 1 + VALUE_TOLERANCE),
    getPriority: (interval) => getMaxRatio(interval, finalValue),
    visit: ({ start, end }) => {
      const highest = end.value / finalValue > start.value / finalValue ? end : start;
      if (highest.value / finalValue > peak.value / finalValue) peak = highest;
    },
  });
  return isComplete ? peak : null;
}

/** Returns null unless `step` is 'settling', and if it rings in too many ways for too long to search. */
export function* computeStepMetrics(step: StepResponse): Task<StepMetrics | null> {
  const { finalValue } = step;
  if (finalValue === null || finalValue === 0) return null;
  const curve = createTimeCurve(step, Math.abs(finalValue), VALUE_TOLERANCE);

  const peak = yield* findPeak(curve, finalValue);
  if (!peak) return null;
  const settlingTime = yield* findSettlingTime(
    curve,
    finalValue,
    SETTLING_BAND * Math.abs(finalValue),
  );
  const riseStartTime = yield* findFirstCrossing(curve, RISE_START * finalValue);
  const riseEndTime = yield* findFirstCrossing(curve, RISE_END * finalValue);
  if (settlingTime === null || riseStartTime === null || riseEndTime === null) return null;

  const overshoot = peak.value / finalValue - 1;
  const hasOvershoot = overshoot > VALUE_TOLERANCE && peak.time < curve.decayTime;
  return {
    overshootPercent: hasOvershoot ? 100 * overshoot : 0,
    peak: hasOvershoot ? { time: peak.time, value: peak.value } : null,
    riseStartTime,
    riseEndTime,
    riseTime: riseEndTime - riseStartTime,
    settlingTime,
  };
}
