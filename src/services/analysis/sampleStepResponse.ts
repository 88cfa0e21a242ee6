import type { TimeSample } from './modes';
import { hasExtremum } from './monotonicIntervals';
import type { StepResponse } from './stepResponse';
import { createTimeCurve, type TimeCurve } from './timeCurve';
import { createComplex } from '../math/complex';
import { createBracket, getSecantPoint } from '../math/rootBracket';
import { sampleTimeFunction } from '../plot/timeSampling';
import type { Task } from '../scheduling/task';

interface StepSamplingOptions {
  readonly tMin: number;
  readonly tMax: number;
  /** The size of the linear base grid. */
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

/** Steps in a column beyond which cycles merge, and only their envelope is visible. */
const MAX_STEPS_PER_COLUMN = 16;

function estimateHeight(step: StepResponse, { tMin, tMax }: StepSamplingOptions): number {
  const values = PROBE_FRACTIONS.map((fraction) => step.evaluate(tMin + fraction * (tMax - tMin)));
  const finiteValues = values.filter(Number.isFinite);
  return Math.max(0, Math.max(...finiteValues) - Math.min(...finiteValues));
}

/** Follows every cycle and adds its extrema. Returns null if the cycles are too dense for that. */
function traceCurve(curve: TimeCurve, options: StepSamplingOptions): StepSamples | null {
  const { tMin, tMax, sampleCount, columnCount } = options;
  const baseStep = (tMax - tMin) / (sampleCount - 1);
  let start = curve.takeSample(tMin);
  const samples: TimeSample[] = [start];
  while (start.time < tMax) {
    if (samples.length > sampleCount + MAX_STEPS_PER_COLUMN * columnCount) return null;
    const step = Math.min(baseStep, curve.getMaxStep(start.time));
    const end = curve.takeSample(Math.min(start.time + step, tMax));
    if (hasExtremum({ start, end })) {
      samples.push(
        curve.takeSample(
          getSecantPoint(createBracket(start.time, start.slope, end.time, end.slope)),
        ),
      );
    }
    samples.push(end);
    start = end;
  }
  return { times: samples.map(({ time }) => time), values: samples.map(({ value }) => value) };
}

function* sampleEnvelope(curve: TimeCurve, options: StepSamplingOptions): Task<StepSamples> {
  const { times, re } = yield* sampleTimeFunction(
    (time) => createComplex(curve.takeSample(time).value),
    { ...options, isCostly: false, breakpoints: [], stepArguments: [] },
  );
  return { times, values: re };
}

/** Samples y(t) for drawing. The step itself is two samples at t = 0, before and after the jump. */
export function* sampleStepResponse(
  step: StepResponse,
  options: StepSamplingOptions,
): Task<StepSamples> {
  const { tMin, tMax } = options;
  if (tMax <= 0) return { times: [tMin, tMax], values: [0, 0] };

  const causalOptions = { ...options, tMin: Math.max(tMin, 0) };
  const curve = createTimeCurve(step, estimateHeight(step, causalOptions), DRAWING_TOLERANCE);
  const { times, values } =
    traceCurve(curve, causalOptions) ?? (yield* sampleEnvelope(curve, causalOptions));
  const restTimes = tMin > 0 ? [] : [...new Set([tMin, 0])];
  return { times: restTimes.concat(times), values: restTimes.map(() => 0).concat(values) };
}
