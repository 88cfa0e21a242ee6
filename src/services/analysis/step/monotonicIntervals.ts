import { boundHarmonicValues } from './harmonicBounds';
import type { TimeSample } from './modes';
import { hasExtremum, solveExtremum } from './solveSample';
import type { TimeCurve, TimeInterval } from './timeCurve';
import { boundValues, type ValueBounds } from './valueBounds';
import type { Task } from '../../scheduling/task';

interface BoundedInterval extends TimeInterval, ValueBounds {
  /** Whether no mode can turn twice within the interval. */
  readonly isResolved: boolean;
  /** Set by the first search that splits the interval, and null if it is monotonic. */
  halves?: Halves | null;
}

interface Halves {
  readonly earlier: BoundedInterval;
  readonly later: BoundedInterval;
}

/** A stable curve with the bisections made so far, which its searches share. */
export interface SearchableCurve extends TimeCurve {
  readonly root: BoundedInterval;
}

interface IntervalSearch {
  /** Returns false for an interval that cannot improve on the result so far. */
  readonly isCandidate: (interval: BoundedInterval) => boolean;
  /** Of two halves, the one with the higher priority is searched first. */
  readonly getPriority: (interval: BoundedInterval) => number;
  /** Receives each candidate over which the curve is monotonic. */
  readonly visit: (interval: TimeInterval) => void;
}

/** One pole pair takes about 50, at any damping. Only several barely damped pairs come near. */
const MAX_INTERVAL_COUNT = 200_000;
/** About a millisecond of work without a JIT. */
const INTERVALS_PER_YIELD = 128;

/**
 * The two end slopes of an interval, summed, over its mean slope. A line has 2, and a cubic needs 3
 * to have a stationary point.
 */
const MAX_MONOTONIC_SLOPE_RATIO = 2.5;

/** Returns how far the curve may leave the range of the ends of a resolved interval. */
function boundExcursion({ start, end }: TimeInterval): number {
  const duration = end.time - start.time;
  const slopeRatio = ((start.slope + end.slope) * duration) / (end.value - start.value);
  const isMonotonic =
    !hasExtremum(start, end) && slopeRatio > 0 && slopeRatio <= MAX_MONOTONIC_SLOPE_RATIO;
  return isMonotonic ? 0 : (duration * (Math.abs(start.slope) + Math.abs(end.slope))) / 2;
}

function boundResolvedValues(curve: TimeCurve, { start, end }: TimeInterval): ValueBounds {
  const excursion = boundExcursion({ start, end });
  const margin = excursion > curve.tolerance ? excursion : 0;
  return {
    min: Math.min(start.value, end.value) - margin,
    max: Math.max(start.value, end.value) + margin,
  };
}

function createInterval(curve: TimeCurve, start: TimeSample, end: TimeSample): BoundedInterval {
  const isResolved = end.time - start.time <= curve.getStage(start.time).maxStep;
  const { min, max } = isResolved
    ? boundResolvedValues(curve, { start, end })
    : boundValues({ start, end });
  return { start, end, isResolved, min, max };
}

/** Returns the extremum or the middle of `interval`, or null if the curve is monotonic over it. */
function findSplitSample(curve: TimeCurve, interval: BoundedInterval): TimeSample | null {
  const { start, end, isResolved } = interval;
  if (isResolved && hasExtremum(start, end)) return solveExtremum(curve, interval);
  if (isResolved && !(boundExcursion(interval) > curve.tolerance)) return null;
  const time = (start.time + end.time) / 2;
  return time > start.time && time < end.time ? curve.takeSample(time) : null;
}

function splitInterval(curve: TimeCurve, interval: BoundedInterval): Halves | null {
  const middle = findSplitSample(curve, interval);
  if (!middle) return null;
  return {
    earlier: createInterval(curve, interval.start, middle),
    later: createInterval(curve, middle, interval.end),
  };
}

export function createSearchableCurve(curve: TimeCurve): SearchableCurve {
  const root = createInterval(curve, curve.takeSample(0), curve.takeSample(curve.decayTime));
  return { ...curve, root };
}

/**
 * Searches `curve` by branch and bound, so that the cost does not grow with the number of
 * its cycles. Returns false if the search was cut short.
 */
export function* searchMonotonicIntervals(
  curve: SearchableCurve,
  search: IntervalSearch,
): Task<boolean> {
  const stack = [curve.root];
  for (let count = 1; count <= MAX_INTERVAL_COUNT; count++) {
    if (count % INTERVALS_PER_YIELD === 0) yield count / MAX_INTERVAL_COUNT;
    const interval = stack.pop();
    if (!interval) return true;
    if (!search.isCandidate(interval)) continue;
    const harmonicBounds = boundHarmonicValues(curve, interval);
    if (harmonicBounds && !search.isCandidate({ ...interval, ...harmonicBounds })) continue;

    interval.halves ??= splitInterval(curve, interval);
    if (!interval.halves) {
      search.visit(interval);
      continue;
    }
    const { earlier, later } = interval.halves;
    if (search.getPriority(later) > search.getPriority(earlier)) stack.push(earlier, later);
    else stack.push(later, earlier);
  }
  return false;
}
