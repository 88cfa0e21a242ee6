import { findTransient, searchCurve, type Transient } from './searchCurve';
import type { StepResponse } from './stepResponse';
import { isJump, type TimeInterval, type TimeSample } from './timeCurve';
import type { Interval } from '../../math/interval';
import { createBracket, findSignChange } from '../../math/rootBracket';
import { runToCompletion, type Task } from '../../scheduling/task';

/** In terms of r = y/finalValue, so they hold for a negative gain too. Times are in seconds. */
export interface StepMetrics {
  readonly overshootPercent: number;
  /** The maximum of r, with its value of y. Null without overshoot. */
  readonly peak: { readonly time: number; readonly value: number } | null;
  /** From the first r ≥ 0.1 to the first r ≥ 0.9. */
  readonly riseTime: number;
  /** The time after which |r − 1| stays within `SETTLING_BAND`. */
  readonly settlingTime: number;
}

/** Fractions of the final value. */
export const SETTLING_BAND = 0.02;
const RISE_START = 0.1;
const RISE_END = 0.9;

/** A fraction of the final value. A smaller overshoot could be roundoff, and counts as none. */
const VALUE_TOLERANCE = 1e-8;

/** A fraction of the final value. A jump to a level reaches it, although roundoff may leave it short. */
const LEVEL_TOLERANCE = 1e-12;

function getMaxRatio({ min, max }: Interval, level: number): number {
  return Math.max(min / level, max / level);
}

/** Returns the time at which y passes `level`. */
function solveLevel(
  { curve, tolerance }: Transient,
  interval: TimeInterval,
  level: number,
): number {
  const { start, end } = interval;
  if (isJump(interval)) return end.time;
  const search = findSignChange(
    (time) => curve.takeSample(time, tolerance).value - level,
    createBracket(start.time, start.value - level, end.time, end.value - level),
  );
  return runToCompletion(search).latest;
}

/** Returns the first time with y/level ≥ 1, or null if the search is incomplete. */
function* findFirstCrossing(transient: Transient, level: number): Task<number | null> {
  let time = Infinity;
  const isComplete = yield* searchCurve(transient, {
    isCandidate: (interval) => time === Infinity && getMaxRatio(interval, level) >= 1,
    getPriority: ({ start }) => -start.time,
    visitInterval: (interval) => {
      const { start } = interval;
      time = start.value / level >= 1 ? start.time : solveLevel(transient, interval, level);
    },
  });
  return isComplete ? time : null;
}

/** Returns the last time with |y − finalValue| = `band`, 0 if there is none, or null if incomplete. */
export function* findSettlingTime(
  transient: Transient,
  finalValue: number,
  band: number,
): Task<number | null> {
  let time = 0;
  const isComplete = yield* searchCurve(transient, {
    isCandidate: ({ min, max }) =>
      time === 0 && Math.max(max - finalValue, finalValue - min) > band,
    getPriority: ({ start }) => start.time,
    visitInterval: (interval) => {
      const level = finalValue + Math.sign(interval.start.value - finalValue) * band;
      time = solveLevel(transient, interval, level);
    },
  });
  return isComplete ? time : null;
}

/** Finds the maximum of y/finalValue, if it is above 1 + `minOvershoot`. Returns null if incomplete. */
export function* findPeak(
  transient: Transient,
  finalValue: number,
  minOvershoot = transient.tolerance / Math.abs(finalValue),
): Task<{ sample: TimeSample | null } | null> {
  let sample: TimeSample | null = null;
  let maxRatio = 1 + minOvershoot;
  const isComplete = yield* searchCurve(transient, {
    isCandidate: (interval) => getMaxRatio(interval, finalValue) > maxRatio,
    getPriority: (interval) => getMaxRatio(interval, finalValue),
    visitInterval: ({ start, end }) => {
      sample = end.value / finalValue > start.value / finalValue ? end : start;
      maxRatio = sample.value / finalValue;
    },
  });
  return isComplete ? { sample } : null;
}

/** Returns null unless `step` has a final value other than 0 and every search completes. */
export function* computeStepMetrics(step: StepResponse): Task<StepMetrics | null> {
  const { curve, delay, finalValue } = step;
  if (!finalValue) return null;
  const transient = yield* findTransient(curve, VALUE_TOLERANCE * Math.abs(finalValue));
  const peak = transient && (yield* findPeak(transient, finalValue));
  if (!peak) return null;
  const band = (SETTLING_BAND + LEVEL_TOLERANCE) * Math.abs(finalValue);
  const settlingTime = yield* findSettlingTime(transient, finalValue, band);
  const riseStartTime = yield* findFirstCrossing(
    transient,
    (RISE_START - LEVEL_TOLERANCE) * finalValue,
  );
  const riseEndTime = yield* findFirstCrossing(
    transient,
    (RISE_END - LEVEL_TOLERANCE) * finalValue,
  );
  if (settlingTime === null || riseStartTime === null || riseEndTime === null) return null;

  const { sample } = peak;
  return {
    overshootPercent: sample ? 100 * (sample.value / finalValue - 1) : 0,
    peak: sample && { time: delay + sample.time, value: sample.value },
    riseTime: riseEndTime - riseStartTime,
    settlingTime: delay + settlingTime,
  };
}
