/** Branch and bound over a curve, whose cost does not grow with the number of its cycles. */
import {
  findMidpointTime,
  hasExtremum,
  type TimeCurve,
  type TimeInterval,
  type TimeSample,
} from './timeCurve';
import { findMaximum } from '../../math/extremum';
import type { Interval } from '../../math/interval';
import { runToCompletion, type Task } from '../../scheduling/task';

/** A stable curve over the interval in which its transient exceeds `tolerance`. */
export interface Transient {
  readonly curve: TimeCurve;
  readonly tolerance: number;
  readonly interval: BoundedInterval;
}

/** `min` and `max` enclose the values. */
interface BoundedInterval extends TimeInterval, Interval {
  /** Null if the interval is resolved. */
  readonly splitTime: number | null;
  /** Set by the first search that splits the interval, for the others. Empty if it is monotonic. */
  halves?: readonly BoundedInterval[];
}

interface CurveSearch {
  /** Returns false for an interval that cannot improve on the result so far. */
  readonly isCandidate: (interval: BoundedInterval) => boolean;
  /** Of two halves, the one with the higher priority is searched first. */
  readonly getPriority: (interval: BoundedInterval) => number;
  /** Receives each candidate over which the curve is monotonic. */
  readonly visitInterval: (interval: TimeInterval) => void;
}

/** One pole pair takes about 50, at any damping. Only several barely damped pairs reach it. */
const MAX_INTERVAL_COUNT = 200_000;
/** About a millisecond of work without a JIT. */
const INTERVALS_PER_YIELD = 64;

/** Relative to a resolved interval. The error of the extreme value is about its square. */
const EXTREMUM_TIME_TOLERANCE = 1e-6;

/**
 * The two end slopes of an interval, summed, over its mean slope. A line has 2, and a cubic is
 * monotonic up to 3 (Fritsch and Carlson).
 */
const MAX_MONOTONIC_SLOPE_RATIO = 2.5;

/** Returns null if no end of the transient is found. */
export function* findTransient(curve: TimeCurve, minTolerance: number): Task<Transient | null> {
  const tolerance = Math.max(minTolerance, curve.maxError);
  const decayTime = yield* curve.findDecayTime(tolerance);
  if (decayTime === null) return null;
  const [start, end] = [0, decayTime].map((time) => curve.takeSample(time, tolerance));
  return { curve, tolerance, interval: boundInterval(curve, { start, end }, tolerance) };
}

/** Returns how far the curve may leave the range of the ends of a resolved interval. */
function boundExcursion(interval: TimeInterval, tolerance: number): number {
  const { start, end } = interval;
  const duration = end.time - start.time;
  const slopeRatio = ((start.slope + end.slope) * duration) / (end.value - start.value);
  if (!hasExtremum(interval) && slopeRatio > 0 && slopeRatio <= MAX_MONOTONIC_SLOPE_RATIO) return 0;
  const excursion = (duration * (Math.abs(start.slope) + Math.abs(end.slope))) / 2;
  return excursion > tolerance ? excursion : 0;
}

function boundInterval(
  curve: TimeCurve,
  interval: TimeInterval,
  tolerance: number,
): BoundedInterval {
  const { start, end } = interval;
  const splitTime = curve.findSplitTime(interval, tolerance);
  if (splitTime !== null) return { start, end, splitTime, ...curve.boundValues(interval) };
  const excursion = boundExcursion(interval, tolerance);
  const min = Math.min(start.value, end.value) - excursion;
  return { start, end, splitTime, min, max: Math.max(start.value, end.value) + excursion };
}

/** The slope of the result is exactly 0, so that neither side of it has the extremum again. */
function findExtremum({ curve, tolerance }: Transient, { start, end }: TimeInterval): TimeSample {
  const sign = Math.sign(start.slope);
  const [left, right] = [start, end].map(({ time, value }) => ({ x: time, height: sign * value }));
  const search = findMaximum(
    (time) => sign * curve.takeSample(time, tolerance).value,
    [left, left.height > right.height ? left : right, right],
    EXTREMUM_TIME_TOLERANCE * (end.time - start.time),
  );
  const [, { x, height }] = runToCompletion(search);
  return { time: x, value: sign * height, slope: 0 };
}

/** Returns null if the curve is monotonic over `interval`. */
function findSplitSample(transient: Transient, interval: BoundedInterval): TimeSample | null {
  const { curve, tolerance } = transient;
  if (interval.splitTime !== null) return curve.takeSample(interval.splitTime, tolerance);
  if (hasExtremum(interval)) return findExtremum(transient, interval);
  const time = boundExcursion(interval, tolerance) > 0 ? findMidpointTime(interval) : null;
  return time === null ? null : curve.takeSample(time, tolerance);
}

function splitInterval(transient: Transient, interval: BoundedInterval): BoundedInterval[] {
  const middle = findSplitSample(transient, interval);
  if (!middle) return [];
  const halves = [
    { start: interval.start, end: middle },
    { start: middle, end: interval.end },
  ];
  return halves.map((half) => boundInterval(transient.curve, half, transient.tolerance));
}

/** Returns false if the search stopped at `MAX_INTERVAL_COUNT`. */
export function* searchCurve(transient: Transient, search: CurveSearch): Task<boolean> {
  const stack = [transient.interval];
  for (let count = 1; count <= MAX_INTERVAL_COUNT; count++) {
    if (count % INTERVALS_PER_YIELD === 0) yield count / MAX_INTERVAL_COUNT;
    const interval = stack.pop();
    if (!interval) return true;
    if (!search.isCandidate(interval)) continue;
    interval.halves ??= splitInterval(transient, interval);
    if (interval.halves.length === 0) {
      search.visitInterval(interval);
      continue;
    }
    const [earlier, later] = interval.halves;
    if (search.getPriority(later) > search.getPriority(earlier)) stack.push(earlier, later);
    else stack.push(later, earlier);
  }
  return false;
}
