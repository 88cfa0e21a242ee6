import uniq from 'lodash/uniq';

import { findDenseRinging, listRecurringExtremeTimes } from './denseRinging';
import type { TimeSample } from './modes';
import { hasExtremum } from './solveSample';
import type { StepResponse } from './stepResponse';
import { createTimeCurve, type TimeCurve } from './timeCurve';
import { getEnvelope } from './valueBounds';
import { createComplex } from '../../math/complex';
import { createBracket, getSecantPoint } from '../../math/rootBracket';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import { sampleTimeFunction } from '../timeSampling/sampleTimeFunction';

interface StepSamplingOptions {
  readonly tMin: number;
  readonly tMax: number;
  /** The size of the linear base grid, up to one a column. The modes add all finer detail. */
  readonly sampleCount: number;
  /** The width of the plot, in columns of one point. */
  readonly columnCount: number;
}

/** Parallel arrays in ascending time. */
interface StepSamples {
  readonly times: number[];
  readonly values: number[];
}

/** A fraction of the height of the curve, far below a pixel. */
const DRAWING_TOLERANCE = 1e-4;

/** Irregular fractions of the time range, so that they do not all meet one phase of a cycle. */
const PROBE_FRACTIONS = [0, 0.13, 0.29, 0.62, 1];

/** Samples in a column at which searching each column for its envelope becomes cheaper. */
const MAX_SAMPLES_PER_COLUMN = 64;
/** A few milliseconds of work without a JIT. */
const SAMPLES_PER_YIELD = 2048;

/** Radians of the fastest mode. A secant over this step finds a crest to 1e-3 of its height. */
const STEP_ANGLE = 1.5;

function estimateHeight(step: StepResponse, { tMin, tMax }: StepSamplingOptions): number {
  const values = PROBE_FRACTIONS.map((fraction) => step.evaluate(tMin + fraction * (tMax - tMin)));
  const finiteValues = values.filter(Number.isFinite);
  return Math.max(0, Math.max(...finiteValues) - Math.min(...finiteValues));
}

/** Appends the sample at `time`, after the extremum before it if there is one. */
function appendStep(samples: TimeSample[], curve: TimeCurve, time: number): void {
  const start = samples[samples.length - 1];
  const end = curve.takeSample(time);
  if (hasExtremum(start, end)) {
    const slopeBracket = createBracket(start.time, start.slope, end.time, end.slope);
    samples.push(curve.takeSample(getSecantPoint(slopeBracket)));
  }
  samples.push(end);
}

/**
 * Follows the cycles, or only their envelope where they share a column. Stops short of `tMax` if
 * they are too dense to follow and `findDenseRinging` knows no envelope for them.
 */
function* traceCurve(curve: TimeCurve, options: StepSamplingOptions): Task<StepSamples> {
  const { tMin, tMax, sampleCount, columnCount } = options;
  const columnWidth = (tMax - tMin) / columnCount;
  const baseStep = Math.max(columnWidth, (tMax - tMin) / (sampleCount - 1));
  const maxSampleCount = MAX_SAMPLES_PER_COLUMN * columnCount;

  const samples = [curve.takeSample(tMin)];
  let time = tMin;
  let periodStartTime = tMin;
  let stage = curve.getStage(tMin);
  let ringing = findDenseRinging(stage.modes, columnWidth);
  for (let stepCount = 1; time < tMax && samples.length < maxSampleCount; stepCount++) {
    if (stepCount % SAMPLES_PER_YIELD === 0) yield UNKNOWN_PROGRESS;
    if (time >= stage.endTime) {
      stage = curve.getStage(time);
      ringing = findDenseRinging(stage.modes, columnWidth);
      periodStartTime = time;
    }
    if (ringing.type === 'envelope' && time >= ringing.startTime) {
      const sample = curve.takeSample(Math.min(time + ringing.maxStep, tMax));
      const { min, max } = getEnvelope(sample, ringing.bands);
      samples.push({ ...sample, value: min }, { ...sample, value: max });
    } else if (ringing.type === 'periodic' && time - ringing.period > periodStartTime) {
      const times = listRecurringExtremeTimes(samples, ringing.period, columnWidth);
      samples.push(...times.filter((extremeTime) => extremeTime < tMax).map(curve.takeSample));
      periodStartTime = samples[samples.length - 1].time;
    } else {
      appendStep(
        samples,
        curve,
        Math.min(time + baseStep, time + STEP_ANGLE * stage.maxStep, tMax),
      );
    }
    time = samples[samples.length - 1].time;
  }
  return { times: samples.map((sample) => sample.time), values: samples.map(({ value }) => value) };
}

/** Searches each column after `startTime` for the lowest and highest value. */
function* searchColumns(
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
  const remainder = yield* searchColumns(curve, causalOptions, trace.times[trace.times.length - 1]);
  // A plot keeps only the extremes of a column, so the column before the step needs its own sample.
  const previousColumnTime = Math.max(tMin, (tMin - tMax) / causalOptions.columnCount);
  const preStepTimes = tMin > 0 ? [] : uniq([tMin, previousColumnTime, 0]);
  return {
    times: preStepTimes.concat(trace.times, remainder.times),
    values: preStepTimes.map(() => 0).concat(trace.values, remainder.values),
  };
}
