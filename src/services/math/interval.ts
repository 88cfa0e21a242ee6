export interface Interval {
  readonly min: number;
  readonly max: number;
}

/** A fraction of the centre's magnitude. It leaves each point of a pane several hundred doubles. */
const MIN_RELATIVE_SPAN = 1e-10;

/** Keeps the scale of a pane, in points per unit, finite. */
const MIN_ABSOLUTE_SPAN = 1e-300;

export function getSpan({ min, max }: Interval): number {
  'worklet';
  return max - min;
}

export function getCenter({ min, max }: Interval): number {
  'worklet';
  return (min + max) / 2;
}

/** Returns the narrowest span about the centre of `interval` that shows no floating-point steps. */
export function getMinResolvableSpan(interval: Interval): number {
  'worklet';
  return Math.max(MIN_RELATIVE_SPAN * Math.abs(getCenter(interval)), MIN_ABSOLUTE_SPAN);
}

export function createCenteredInterval(center: number, span: number): Interval {
  'worklet';
  return { min: center - span / 2, max: center + span / 2 };
}

export function clampToInterval(value: number, { min, max }: Interval): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the smallest interval that contains `interval` and `value`. */
export function includeValue({ min, max }: Interval, value: number): Interval {
  'worklet';
  return { min: Math.min(min, value), max: Math.max(max, value) };
}

/** Returns the smallest interval that contains all of `intervals`. Null is the empty interval. */
export function uniteIntervals(intervals: readonly (Interval | null)[]): Interval | null {
  const ends = intervals.flatMap((interval) => (interval ? [interval.min, interval.max] : []));
  return ends.length > 0 ? { min: Math.min(...ends), max: Math.max(...ends) } : null;
}

/** Extends each end by `fraction` of the span. */
export function padInterval(interval: Interval, fraction: number): Interval {
  const padding = fraction * getSpan(interval);
  return { min: interval.min - padding, max: interval.max + padding };
}

/** Widens `interval` about its centre where it is narrower than `minSpan` or cannot be resolved. */
export function widenInterval(interval: Interval, minSpan = 0): Interval {
  const span = Math.max(minSpan, getMinResolvableSpan(interval));
  return getSpan(interval) < span ? createCenteredInterval(getCenter(interval), span) : interval;
}
