import type { Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';

export interface TimeSample {
  readonly time: number;
  readonly value: number;
  readonly slope: number;
}

export interface TimeInterval {
  readonly start: TimeSample;
  readonly end: TimeSample;
}

/**
 * A function of time t ≥ 0, in seconds. The metrics and the drawing need nothing else of a response.
 * A `tolerance` is the difference of value that the caller ignores.
 */
export interface TimeCurve {
  /** Bounds the absolute error of a value. It is 0 for a closed form. */
  readonly maxError: number;
  /** Computes the curve up to `time` in slices, so that `takeSample` does not block there. */
  readonly solveUntil?: (time: number) => Task<void>;
  readonly takeSample: (time: number, tolerance: number) => TimeSample;
  /** Returns null if `interval` is resolved: so short that it holds one extremum at most. */
  readonly findSplitTime: (interval: TimeInterval, tolerance: number) => number | null;
  /** Encloses the values over an interval of any length. */
  readonly boundValues: (interval: TimeInterval) => Interval;
  /**
   * Returns the range that the cycles fill at the end of `interval`, or null unless that envelope is
   * linear over the interval to within `tolerance`.
   */
  readonly findEnvelope?: (interval: TimeInterval, tolerance: number) => Interval | null;
  /** Returns a time after which the transient stays below `tolerance`, or null if none is found. */
  readonly findDecayTime: (tolerance: number) => Task<number | null>;
  /** Returns a time that shows the dominant behaviour, or 0 if the curve has no time scale. */
  readonly estimateDuration: () => Task<number>;
}

/** Relative to its time. A jump lies between two samples this far before and after it. */
export const JUMP_HALF_WIDTH = 4 * Number.EPSILON;

/** Returns the time of one of the two samples of a jump, or null if neither is inside `interval`. */
export function findTimeBesideJump({ start, end }: TimeInterval, jumpTime: number): number | null {
  const times = [jumpTime * (1 + JUMP_HALF_WIDTH), jumpTime * (1 - JUMP_HALF_WIDTH)];
  return times.find((time) => time > start.time && time < end.time) ?? null;
}

/** The third half-width allows for the rounding of the two times. */
export function isJump({ start, end }: TimeInterval): boolean {
  return end.time - start.time <= 3 * JUMP_HALF_WIDTH * end.time;
}

export function hasExtremum({ start, end }: TimeInterval): boolean {
  return (start.slope > 0 && end.slope < 0) || (start.slope < 0 && end.slope > 0);
}

/** Returns null if no double lies between the ends of `interval`. */
export function findMidpointTime({ start, end }: TimeInterval): number | null {
  const time = (start.time + end.time) / 2;
  return time > start.time && time < end.time ? time : null;
}
