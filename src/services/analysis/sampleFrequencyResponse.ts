import { findExtrema } from './extrema';
import {
  createFrequencyGrid,
  getBaseSampleCount,
  getLogStep,
  type GridOptions,
} from './frequencyGrid';
import type { FrequencyResponse } from './frequencyResponse';
import {
  collectSamples,
  type FrequencySamples,
  insertPoints,
  isFinitePoint,
  type ResponsePoint,
} from './responsePoint';
import { traceResponse } from './traceResponse';
import { estimateProgress } from '../scheduling/progress';
import type { Task } from '../scheduling/task';

export type { FrequencySamples };

/** Relative to the distance from a root. A chord of a resonance then errs by under 0.1 dB and 1°. */
const ROOT_STEP = 0.25;

/**
 * Base grid steps left empty on each side of a break: far below a pixel, and it keeps the height at
 * a pole from depending on how close a sample happens to fall.
 */
const BREAK_CLEARANCE = 1 / 32;

/** Enough for 50 poles on the axis; more than that share pixels. */
const MAX_REFINEMENT_COUNT = 1600;

function removeNearBreaks(points: ResponsePoint[], relativeDistance: number): ResponsePoint[] {
  const breaks = points.filter((point) => !isFinitePoint(point));
  if (breaks.length === 0) return points;

  let breakIndex = 0;
  return points.filter((point) => {
    const distance = relativeDistance * point.omega;
    while (breakIndex < breaks.length - 1 && breaks[breakIndex].omega < point.omega - distance) {
      breakIndex++;
    }
    return Math.abs(breaks[breakIndex].omega - point.omega) > distance || !isFinitePoint(point);
  });
}

function* sampleBodeTraces(
  response: FrequencyResponse,
  options: GridOptions,
): Task<FrequencySamples> {
  const clearance = BREAK_CLEARANCE * Math.min(1, getLogStep(options));
  const resolution = { relativeStep: ROOT_STEP, axisDistance: clearance / 2 };
  const omegas = createFrequencyGrid(response, options, resolution);
  const trace = yield* traceResponse(response, omegas, MAX_REFINEMENT_COUNT);
  const peaks = yield* findExtrema(response, trace, 'magnitudeDb');
  return collectSamples(insertPoints(removeNearBreaks(trace, clearance), peaks));
}

/** Samples H for a Bode plot: the base grid, every sharp feature, and true peaks and notches. */
export function sampleFrequencyResponse(
  response: FrequencyResponse,
  options: GridOptions,
): Task<FrequencySamples> {
  const sampleCount = getBaseSampleCount(response, options.sampleCount);
  return estimateProgress(
    sampleBodeTraces(response, { ...options, sampleCount }),
    options.sampleCount,
  );
}
