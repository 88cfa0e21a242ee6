import { hasKnownRoots } from './factorization/factorization';
import type { FrequencyResponse } from './frequencyResponse';
import { evaluateGrid } from './gridEvaluation';
import type { ResponsePoint } from './responsePoint';
import { type SampleInterval, subdivideIntervals } from './subdivision';
import type { Task } from '../scheduling/task';

/** How far a neighbor may miss the line through an interval; the chord's error is an eighth. */
const BEND_TOLERANCE_DB = 1;
const BEND_TOLERANCE_DEG = 5;

/** The same as a share of the change over the interval, for a trace that is steep but smooth. */
const RELATIVE_BEND_TOLERANCE = 0.25;

/** From this depth an interval is far below a pixel, and only a jump of the phase is followed. */
const SUBPIXEL_DEPTH = 3;
const MIN_PHASE_JUMP_DEG = 20;

/** Takes the changes from the left end to the right end and to the neighbor at `position`. */
function getBend(change: number, neighborChange: number, position: number): number {
  return Math.abs(position * change - neighborChange) - RELATIVE_BEND_TOLERANCE * Math.abs(change);
}

/** Returns whether the magnitude bends against ln ω, or the phase against ω. */
function isTraceBent({ left, right, neighbor, depth }: SampleInterval): boolean {
  const bendDb = getBend(
    right.magnitudeDb - left.magnitudeDb,
    neighbor.magnitudeDb - left.magnitudeDb,
    Math.log(neighbor.omega / left.omega) / Math.log(right.omega / left.omega),
  );
  const phaseChangeDeg = right.phaseDeg - left.phaseDeg;
  const bendDeg = getBend(
    phaseChangeDeg,
    neighbor.phaseDeg - left.phaseDeg,
    (neighbor.omega - left.omega) / (right.omega - left.omega),
  );
  if (depth < SUBPIXEL_DEPTH) return bendDb > BEND_TOLERANCE_DB || bendDeg > BEND_TOLERANCE_DEG;
  return Math.min(bendDeg, Math.abs(phaseChangeDeg)) > MIN_PHASE_JUMP_DEG;
}

/**
 * Evaluates H at `omegas` and, where the roots do not reveal its shape, at up to `maxExtraCount`
 * frequencies where it bends. Locating one zero or pole on the axis takes about 30.
 */
export function* traceResponse(
  response: FrequencyResponse,
  omegas: readonly number[],
  maxExtraCount: number,
): Task<ResponsePoint[]> {
  const grid = yield* evaluateGrid(response, omegas);
  if (hasKnownRoots(response.factorization)) return grid;
  const { points } = yield* subdivideIntervals(response, grid, maxExtraCount, isTraceBent);
  return points;
}
