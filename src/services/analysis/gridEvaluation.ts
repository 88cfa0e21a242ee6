import type { FrequencyResponse } from './frequencyResponse';
import { createBreak, type ResponsePoint } from './responsePoint';
import { UNKNOWN_PROGRESS } from '../scheduling/progress';
import type { Task } from '../scheduling/task';

/**
 * An integral that oscillates too fast uses up its whole budget before it fails. After this many
 * failures in a row, only one frequency in this many is tried.
 */
const FAILURE_STRIDE = 6;

/** Evaluates a frequency up to which `response` is prepared. */
export function* probeResponse(response: FrequencyResponse, omega: number): Task<ResponsePoint> {
  if (response.kind !== 'closedForm') yield UNKNOWN_PROGRESS;
  return response.evaluatePoint(omega);
}

/** Prepares `response` and evaluates it at the ascending `omegas`. */
export function* evaluateGrid(
  response: FrequencyResponse,
  omegas: readonly number[],
): Task<ResponsePoint[]> {
  if (response.kind === 'closedForm') return omegas.map(response.evaluatePoint);

  yield* response.prepare(omegas[omegas.length - 1]);
  const points: ResponsePoint[] = [];
  let failureCount = 0;
  for (const omega of omegas) {
    const isSkipped = failureCount > FAILURE_STRIDE && failureCount % FAILURE_STRIDE !== 0;
    const point: ResponsePoint = isSkipped
      ? createBreak(omega)
      : yield* probeResponse(response, omega);
    const hasFailed = response.kind === 'calculus' && Number.isNaN(point.magnitudeDb);
    failureCount = hasFailed ? failureCount + 1 : 0;
    points.push(point);
  }
  return points;
}
