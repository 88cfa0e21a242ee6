import range from 'lodash/range';

import type { FrequencyResponse } from './frequencyResponse';
import { createBreak, type ResponsePoint } from './responsePoint';
import { UNKNOWN_PROGRESS } from '../scheduling/progress';
import { runToCompletion, type Task } from '../scheduling/task';

/**
 * An integral that oscillates too fast uses up its whole budget before it fails. After this many
 * failures in a row, only one frequency in this many is tried.
 */
const FAILURE_STRIDE = 6;

/** How far a straight curve lies from a chord: relative to its height in dB, and in degrees. */
const MAX_RELATIVE_CHORD_ERROR = 5e-4;
const MAX_CHORD_ERROR_DEG = 0.2;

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

/** Runs a `search` of a few dozen evaluations as one step, unless each of them is slow. */
export function* runSearch<Result>(
  { batchSize }: FrequencyResponse,
  search: Task<Result>,
): Task<Result> {
  yield UNKNOWN_PROGRESS;
  return batchSize === 1 ? yield* search : runToCompletion(search);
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

/** Tests each point against the chord of its neighbors: the magnitude over ln ω, the phase over ω. */
function markStraightPoints(points: readonly ResponsePoint[]): boolean[] {
  const { abs, log } = Math;
  const magnitudesDb = points.map(({ magnitudeDb }) => magnitudeDb).filter(Number.isFinite);
  const maxErrorDb =
    MAX_RELATIVE_CHORD_ERROR * (Math.max(...magnitudesDb) - Math.min(...magnitudesDb));
  return points.map(({ omega, magnitudeDb, phaseDeg }, index) => {
    if (index === 0 || index === points.length - 1) return false;
    const left = points[index - 1];
    const right = points[index + 1];
    const fraction = (omega - left.omega) / (right.omega - left.omega);
    const logFraction = log(omega / left.omega) / log(right.omega / left.omega);
    const chordDb = left.magnitudeDb + logFraction * (right.magnitudeDb - left.magnitudeDb);
    const chordDeg = left.phaseDeg + fraction * (right.phaseDeg - left.phaseDeg);
    return (
      abs(chordDb - magnitudeDb) < maxErrorDb && abs(chordDeg - phaseDeg) < MAX_CHORD_ERROR_DEG
    );
  });
}

/** As `evaluateGrid`, but keeps only one of `omegas` in `stride` where both traces are straight. */
export function* evaluateGridSparsely(
  response: FrequencyResponse,
  omegas: readonly number[],
  stride: number,
): Task<ResponsePoint[]> {
  if (stride === 1) return yield* evaluateGrid(response, omegas);
  const indices = [...range(0, omegas.length - 1, stride), omegas.length - 1];
  const coarsePoints = yield* evaluateGrid(
    response,
    indices.map((index) => omegas[index]),
  );
  const isStraight = markStraightPoints(coarsePoints);
  const points = [coarsePoints[0]];
  for (let position = 1; position < indices.length; position++) {
    if (!isStraight[position - 1] || !isStraight[position]) {
      for (let index = indices[position - 1] + 1; index < indices[position]; index++) {
        points.push(response.evaluatePoint(omegas[index]));
      }
    }
    points.push(coarsePoints[position]);
    if (indices[position] % response.batchSize < stride) yield UNKNOWN_PROGRESS;
  }
  return points;
}
