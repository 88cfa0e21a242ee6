import type { FrequencyResponse } from './frequencyResponse';
import { createBreak, type ResponsePoint } from './responsePoint';
import { UNKNOWN_PROGRESS } from '../scheduling/progress';
import type { Task } from '../scheduling/task';

/**
 * An integral that oscillates too fast uses up its whole budget before it fails. After this many
 * failures in a row, only one frequency in this many is tried.
 */
const FAILURE_STRIDE = 6;

function* evaluateSkippingFailures(
  response: FrequencyResponse,
  omegas: readonly number[],
): Task<ResponsePoint[]> {
  const points: ResponsePoint[] = [];
  let failureCount = 0;
  for (const omega of omegas) {
    const isSkipped = failureCount > FAILURE_STRIDE && failureCount % FAILURE_STRIDE !== 0;
    yield UNKNOWN_PROGRESS;
    const point: ResponsePoint = isSkipped ? createBreak(omega) : response.evaluatePoint(omega);
    failureCount = Number.isNaN(point.magnitudeDb) ? failureCount + 1 : 0;
    points.push(point);
  }
  return points;
}

/** Unwraps the phase of `response` and evaluates it at the ascending `omegas`. */
export function* evaluateGrid(
  response: FrequencyResponse,
  omegas: readonly number[],
): Task<ResponsePoint[]> {
  const { kind, batchSize, evaluatePoint } = response;
  yield* response.unwrapPhase(omegas[omegas.length - 1]);
  if (kind === 'calculus') return yield* evaluateSkippingFailures(response, omegas);

  const points: ResponsePoint[] = [];
  while (points.length < omegas.length) {
    points.push(...omegas.slice(points.length, points.length + batchSize).map(evaluatePoint));
    yield UNKNOWN_PROGRESS;
  }
  return points;
}
