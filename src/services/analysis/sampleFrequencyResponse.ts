import { insertExtrema } from './extrema';
import { createFrequencyGrid, getLogStep, type GridOptions } from './frequencyGrid';
import type { FrequencyResponse } from './frequencyResponse';
import {
  collectSamples,
  type FrequencySamples,
  isFinitePoint,
  type ResponsePoint,
} from './responsePoint';
import { traceResponse } from './subdivision';
import type { Task } from '../scheduling/task';

export type { FrequencySamples };

/** Relative to the distance from a root. A chord of a resonance then errs by under 0.1 dB and 1°. */
const ROOT_STEP = 0.25;

/**
 * Base grid steps left empty on each side of a break: far below a pixel, and it keeps the height at
 * a pole from depending on how close a sample happens to fall.
 */
const BREAK_CLEARANCE = 1 / 32;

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

/** Samples H for a Bode plot: the base grid, every sharp feature, and the true peaks and notches. */
export function* sampleFrequencyResponse(
  response: FrequencyResponse,
  options: GridOptions,
): Task<FrequencySamples> {
  const clearance = BREAK_CLEARANCE * Math.min(1, getLogStep(options));
  const resolution = { relativeStep: ROOT_STEP, axisDistance: clearance / 2 };
  const points = yield* traceResponse(response, createFrequencyGrid(response, options, resolution));
  const drawnPoints = removeNearBreaks(points, clearance);
  return collectSamples(yield* insertExtrema(response, drawnPoints, 'magnitudeDb'));
}
