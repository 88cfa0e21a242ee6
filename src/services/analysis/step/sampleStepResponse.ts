import uniq from 'lodash/uniq';

import type { StepResponse } from './stepResponse';
import { hasExtremum, type TimeCurve, type TimeInterval, type TimeSample } from './timeCurve';
import { getSpan, type Interval } from '../../math/interval';
import { createBracket, getSecantPoint } from '../../math/rootBracket';
import type { Task } from '../../scheduling/task';

/** Parallel arrays in ascending time. */
interface StepSamples {
  readonly times: number[];
  readonly values: number[];
}

/** In columns of one point. The base grid is as fine as the line is wide. */
const GRID_STEP = 2;

/** A fraction of the height of the curve, about half a point. */
const DRAWING_TOLERANCE = 1e-3;

/** Irregular fractions of the time range, so that they do not all meet one phase of a cycle. */
const PROBE_FRACTIONS = [0.03, 0.13, 0.29, 0.62, 1];

/** Samples within one step of the grid, after which any envelope is drawn, linear or not. */
const MAX_SAMPLES_PER_STEP = 256;

function estimateHeight(curve: TimeCurve, timeRange: Interval): number {
  const values = PROBE_FRACTIONS.map(
    (fraction) => curve.takeSample(timeRange.min + fraction * getSpan(timeRange), 0).value,
  ).filter(Number.isFinite);
  if (timeRange.min === 0) values.push(0);
  return Math.max(0, Math.max(...values) - Math.min(...values));
}

/** Returns the time of the extremum of a resolved interval, by a secant of the slope. */
function estimateExtremumTime({ start, end }: TimeInterval): number {
  return getSecantPoint(createBracket(start.time, start.slope, end.time, end.slope));
}

/** Appends the curve after the start of `interval`: its cycles or, where it is linear, their envelope. */
function appendInterval(
  samples: TimeSample[],
  curve: TimeCurve,
  interval: TimeInterval,
  tolerance: number,
  maxSampleCount: number,
): void {
  const { start, end } = interval;
  const splitTime = Number.isFinite(end.value) ? curve.findSplitTime(interval, tolerance) : null;
  if (splitTime === null) {
    if (hasExtremum(interval)) {
      samples.push(curve.takeSample(estimateExtremumTime(interval), tolerance));
    }
    samples.push(end);
    return;
  }
  const maxChordError = samples.length < maxSampleCount ? tolerance : Infinity;
  const envelope = curve.findEnvelope?.(interval, maxChordError);
  if (envelope) {
    if (envelope.min === envelope.max) samples.push(end);
    else samples.push({ ...end, value: envelope.min }, { ...end, value: envelope.max });
    return;
  }
  const middle = curve.takeSample(splitTime, tolerance);
  appendInterval(samples, curve, { start, end: middle }, tolerance, maxSampleCount);
  appendInterval(samples, curve, { start: middle, end }, tolerance, maxSampleCount);
}

function* sampleCurve(curve: TimeCurve, timeRange: Interval, maxStep: number): Task<TimeSample[]> {
  if (curve.solveUntil) yield* curve.solveUntil(timeRange.max);
  const tolerance = DRAWING_TOLERANCE * estimateHeight(curve, timeRange);
  const span = getSpan(timeRange);
  const stepCount = Math.ceil(span / maxStep);
  let start = curve.takeSample(timeRange.min, tolerance);
  const samples = [start];
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    const end = curve.takeSample(timeRange.max - (1 - stepIndex / stepCount) * span, tolerance);
    const sampleCount = samples.length;
    appendInterval(samples, curve, { start, end }, tolerance, sampleCount + MAX_SAMPLES_PER_STEP);
    start = end;
    if (samples.length > sampleCount + 2) yield stepIndex / stepCount;
  }
  return samples;
}

/** Samples y(t) for a plot `columnCount` points wide. A jump is two samples at the same time. */
export function* sampleStepResponse(
  { curve, delay }: StepResponse,
  { min, max }: Interval,
  columnCount: number,
): Task<StepSamples> {
  if (max <= delay) return { times: [min, max], values: [0, 0] };
  const columnWidth = (max - min) / Math.max(columnCount, 1);
  const curveRange = { min: Math.max(min - delay, 0), max: max - delay };
  const samples = yield* sampleCurve(curve, curveRange, GRID_STEP * columnWidth);
  // A plot keeps only the extremes of a column, so the column before the jump needs its own sample.
  const zeroTimes = min > delay ? [] : uniq([min, Math.max(min, delay - columnWidth), delay]);
  return {
    times: zeroTimes.concat(samples.map(({ time }) => delay + time)),
    values: zeroTimes.map(() => 0).concat(samples.map(({ value }) => value)),
  };
}
