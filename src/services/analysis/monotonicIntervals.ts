import type { TimeSample } from './modes';
import type { TimeCurve, TimeInterval } from './timeCurve';
import { boundValues, type ValueBounds } from './valueBounds';
import { createBracket, getSecantPoint, narrowBracket } from '../math/rootBracket';
import type { Task } from '../scheduling/task';

interface BoundedInterval extends TimeInterval, ValueBounds {
  /** Whether no mode can turn twice within the interval. */
  readonly isResolved: boolean;
}

interface IntervalSearch {
  /** Returns false for an interval that cannot improve on the result so far. */
  readonly isCandidate: (interval: BoundedInterval) => boolean;
  /** Of two halves, the one with the higher priority is searched first. */
  readonly getPriority: (interval: BoundedInterval) => number;
  /** Receives each candidate over which the curve is monotonic. */
  readonly visit: (interval: TimeInterval) => void;
}

/** One pole pair takes about 50, at any damping. Only many pairs or exact harmonics come near. */
const MAX_INTERVAL_COUNT = 200_000;
const INTERVALS_PER_YIELD = 128;

/** Relative error of a solved time, far below the digits shown. */
const TIME_TOLERANCE = 1e-10;

/** The solver takes about 7 steps at a simple root, and more at a tangency. */
const MAX_SOLVER_STEP_COUNT = 60;

/**
 * The two end slopes of an interval, summed, over its mean slope. A line has 2, and a cubic needs 3
 * to have a stationary point.
 */
const MAX_MONOTONIC_SLOPE_RATIO = 2.5;

/** Returns the sample in `interval` at which `getError` is 0. Its sign must differ at the ends. */
export function solveSample(
  curve: TimeCurve,
  { start, end }: TimeInterval,
  getError: (sample: TimeSample) => number,
): TimeSample {
  let latest = end;
  let bracket = createBracket(start.time, getError(start), end.time, getError(end));
  for (let stepIndex = 0; stepIndex < MAX_SOLVER_STEP_COUNT; stepIndex++) {
    const time = getSecantPoint(bracket);
    if (!(Math.abs(time - latest.time) > TIME_TOLERANCE * time)) break;
    latest = curve.takeSample(time);
    bracket = narrowBracket(bracket, time, getError(latest));
  }
  return latest;
}

/** Returns how far the curve may leave the range of the ends of a resolved interval. */
function boundExcursion({ start, end }: TimeInterval): number {
  const duration = end.time - start.time;
  const slopeRatio = ((start.slope + end.slope) * duration) / (end.value - start.value);
  const isMonotonic =
    !hasExtremum({ start, end }) && slopeRatio > 0 && slopeRatio <= MAX_MONOTONIC_SLOPE_RATIO;
  return isMonotonic ? 0 : (duration * (Math.abs(start.slope) + Math.abs(end.slope))) / 2;
}

export function hasExtremum({ start, end }: TimeInterval): boolean {
  return Math.sign(start.slope) * end.slope < 0;
}

function createInterval(curve: TimeCurve, start: TimeSample, end: TimeSample): BoundedInterval {
  const isResolved = end.time - start.time <= curve.getMaxStep(start.time);
  if (!isResolved) return { start, end, isResolved, ...boundValues({ start, end }) };
  const excursion = boundExcursion({ start, end });
  const margin = excursion > curve.tolerance ? excursion : 0;
  const min = Math.min(start.value, end.value) - margin;
  const max = Math.max(start.value, end.value) + margin;
  return { start, end, isResolved, min, max };
}

/** Returns the extremum or the middle of `interval`, or null if the curve is monotonic over it. */
function findSplitSample(curve: TimeCurve, interval: BoundedInterval): TimeSample | null {
  const { start, end, isResolved } = interval;
  if (isResolved && hasExtremum(interval)) {
    return { ...solveSample(curve, interval, ({ slope }) => slope), slope: 0 };
  }
  if (isResolved && !(boundExcursion(interval) > curve.tolerance)) return null;
  const time = (start.time + end.time) / 2;
  return time > start.time && time < end.time ? curve.takeSample(time) : null;
}

/**
 * Searches a stable `curve` by branch and bound, so that the cost does not grow with the number of
 * its cycles. Returns false if the search was cut short.
 */
export function* searchMonotonicIntervals(curve: TimeCurve, search: IntervalSearch): Task<boolean> {
  const stack = [createInterval(curve, curve.takeSample(0), curve.takeSample(curve.decayTime))];
  for (let count = 1; count <= MAX_INTERVAL_COUNT; count++) {
    if (count % INTERVALS_PER_YIELD === 0) yield count / MAX_INTERVAL_COUNT;
    const interval = stack.pop();
    if (!interval) return true;
    if (!search.isCandidate(interval)) continue;

    const middle = findSplitSample(curve, interval);
    if (!middle) {
      search.visit(interval);
      continue;
    }
    const earlier = createInterval(curve, interval.start, middle);
    const later = createInterval(curve, middle, interval.end);
    if (search.getPriority(later) > search.getPriority(earlier)) stack.push(earlier, later);
    else stack.push(later, earlier);
  }
  return false;
}
