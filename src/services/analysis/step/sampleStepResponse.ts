import uniq from 'lodash/uniq';

import type { Mode } from './modes';
import { hasExtremum } from './solveSample';
import type { StepResponse } from './stepResponse';
import { createTimeCurve, type TimeCurve } from './timeCurve';
import { RADIANS_PER_TURN } from '../../math/angles';
import { createComplex } from '../../math/complex';
import { createBracket, getSecantPoint } from '../../math/rootBracket';
import { sampleTimeFunction } from '../../plot/timeSampling/sampleTimeFunction';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';

interface StepSamplingOptions {
  readonly tMin: number;
  readonly tMax: number;
  /** The size of the linear base grid, up to one a column. The modes add all finer detail. */
  readonly sampleCount: number;
  /** The width of the plot, in columns of one point. */
  readonly columnCount: number;
}

/** Parallel arrays in ascending time. */
export interface StepSamples {
  readonly times: number[];
  readonly values: number[];
}

/** A fraction of the height of the curve, far below a pixel. */
const DRAWING_TOLERANCE = 1e-4;

/** Irregular fractions of the time range, so that they do not all meet one phase of a cycle. */
const PROBE_FRACTIONS = [0, 0.13, 0.29, 0.62, 1];

/** Samples in a column at which searching each column for its envelope becomes cheaper. */
const MAX_SAMPLES_PER_COLUMN = 64;
const SAMPLES_PER_YIELD = 2048;

/** Radians of the fastest mode. A secant over this step finds a crest to 1e-3 of its height. */
const STEP_ANGLE = 1.5;

function estimateHeight(step: StepResponse, { tMin, tMax }: StepSamplingOptions): number {
  const values = PROBE_FRACTIONS.map((fraction) => step.evaluate(tMin + fraction * (tMax - tMin)));
  const finiteValues = values.filter(Number.isFinite);
  return Math.max(0, Math.max(...finiteValues) - Math.min(...finiteValues));
}

/** Returns the whole periods in `duration` if one mode rings and the rest are slow. */
function getRepeatingDuration(modes: readonly Mode[], duration: number): number {
  const ringingModes = modes.filter(({ pole }) => pole.im * duration > 1);
  const hasFastDecay = modes.some(({ pole }) => Math.abs(pole.re) * duration > 1);
  if (ringingModes.length !== 1 || hasFastDecay) return 0;
  const period = RADIANS_PER_TURN / ringingModes[0].pole.im;
  return period * Math.floor(duration / period);
}

/**
 * Follows the cycles and adds their extrema, leaving out cycles that repeat within a column. Stops
 * short of `tMax` if several modes ring too densely for that.
 */
function* traceCurve(curve: TimeCurve, options: StepSamplingOptions): Task<StepSamples> {
  const { tMin, tMax, sampleCount, columnCount } = options;
  const columnWidth = (tMax - tMin) / columnCount;
  const baseStep = Math.max(columnWidth, (tMax - tMin) / (sampleCount - 1));
  const maxSampleCount = MAX_SAMPLES_PER_COLUMN * columnCount;
  let start = curve.takeSample(tMin);
  let stage = curve.getStage(tMin);
  let gap = getRepeatingDuration(stage.modes, columnWidth);
  const samples = [start];
  for (let stepCount = 1; start.time < tMax && samples.length < maxSampleCount; stepCount++) {
    if (stepCount % SAMPLES_PER_YIELD === 0) yield UNKNOWN_PROGRESS;
    if (start.time >= stage.endTime) {
      stage = curve.getStage(start.time);
      gap = getRepeatingDuration(stage.modes, columnWidth);
    }

    const step = Math.min(baseStep, STEP_ANGLE * stage.maxStep);
    let end = curve.takeSample(Math.min(start.time + step, tMax));
    if (hasExtremum(start, end)) {
      const slopeBracket = createBracket(start.time, start.slope, end.time, end.slope);
      samples.push(curve.takeSample(getSecantPoint(slopeBracket)));
      if (gap > 0 && end.slope < 0) end = curve.takeSample(Math.min(end.time + gap, tMax));
    }
    samples.push(end);
    start = end;
  }
  return { times: samples.map(({ time }) => time), values: samples.map(({ value }) => value) };
}

/** Searches each column after `startTime` for the lowest and highest value. */
function* sampleEnvelope(
  curve: TimeCurve,
  { tMin, tMax, sampleCount, columnCount }: StepSamplingOptions,
  startTime: number,
): Task<StepSamples> {
  if (startTime >= tMax) return { times: [], values: [] };
  const share = (tMax - startTime) / (tMax - tMin);
  const { times } = yield* sampleTimeFunction(
    (time) => createComplex(curve.takeSample(time).value),
    {
      tMin: startTime,
      tMax,
      sampleCount: Math.ceil(share * sampleCount),
      columnCount: share * columnCount,
      isCostly: false,
      breakpoints: [],
      stepArguments: [],
    },
  );
  // The search breaks the line at a crest that is narrower than an ulp of t, as it does at a pole.
  return { times, values: times.map((time) => curve.takeSample(time).value) };
}

/** Samples y(t) for drawing. The step itself is two samples at t = 0, before and after the jump. */
export function* sampleStepResponse(
  step: StepResponse,
  options: StepSamplingOptions,
): Task<StepSamples> {
  const { tMin, tMax } = options;
  if (tMax <= 0) return { times: [tMin, tMax], values: [0, 0] };

  const causalOptions = {
    ...options,
    tMin: Math.max(tMin, 0),
    columnCount: Math.max(options.columnCount, 1),
  };
  const curve = createTimeCurve(step, estimateHeight(step, causalOptions), DRAWING_TOLERANCE);
  const trace = yield* traceCurve(curve, causalOptions);
  const envelope = yield* sampleEnvelope(curve, causalOptions, trace.times[trace.times.length - 1]);
  const preStepTimes = tMin > 0 ? [] : uniq([tMin, 0]);
  return {
    times: preStepTimes.concat(trace.times, envelope.times),
    values: preStepTimes.map(() => 0).concat(trace.values, envelope.values),
  };
}
