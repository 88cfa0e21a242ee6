import { hasKnownRoots } from './factorization/factorization';
import type { FrequencyResponse } from './frequencyResponse';
import type { ResponsePoint } from './responsePoint';
import { type SplitTest, subdivideIntervals } from './subdivision';
import type { Task } from '../scheduling/task';

interface RefinementOptions {
  /** The spacing of the base grid in ln ω. */
  readonly logStep: number;
  /** Locating one zero or pole on the axis takes about 30 evaluations. */
  readonly maxEvaluationCount: number;
}

/** How far a neighbor may miss the line through an interval; the chord's error is an eighth. */
const BEND_TOLERANCE_DB = 1;
const BEND_TOLERANCE_DEG = 5;

/** The same as a share of the change over the interval, for a trace that is steep but smooth. */
const RELATIVE_BEND_TOLERANCE = 0.25;

/** In base grid steps. A narrower interval is far below a pixel, and only splits at a phase jump. */
const SUBPIXEL_WIDTH = 1 / 6;
const MIN_PHASE_JUMP_DEG = 20;

/** Radians of a ripple. Every wider interval bends by aliasing, so none is split. */
export const MAX_RIPPLE_ANGLE = Math.PI / 2;

/** Returns a test of whether the magnitude bends against ln ω, or the phase against ω. */
function createBendTest({ rippleDelay }: FrequencyResponse, logStep: number): SplitTest {
  const { abs, log } = Math;
  const maxWidth = MAX_RIPPLE_ANGLE / rippleDelay;
  const subpixelRatio = 1 + SUBPIXEL_WIDTH * logStep;
  return (left, right, neighbor) => {
    const width = right.omega - left.omega;
    if (width > maxWidth) return false;

    const changeDeg = right.phaseDeg - left.phaseDeg;
    const lineDeg = left.phaseDeg + (changeDeg * (neighbor.omega - left.omega)) / width;
    const bendDeg = abs(lineDeg - neighbor.phaseDeg) - RELATIVE_BEND_TOLERANCE * abs(changeDeg);
    const ratio = right.omega / left.omega;
    if (ratio < subpixelRatio) return Math.min(bendDeg, abs(changeDeg)) > MIN_PHASE_JUMP_DEG;

    const changeDb = right.magnitudeDb - left.magnitudeDb;
    const lineDb = left.magnitudeDb + (changeDb * log(neighbor.omega / left.omega)) / log(ratio);
    const bendDb = abs(lineDb - neighbor.magnitudeDb) - RELATIVE_BEND_TOLERANCE * abs(changeDb);
    return bendDb > BEND_TOLERANCE_DB || bendDeg > BEND_TOLERANCE_DEG;
  };
}

/** Adds points wherever H bends between those of `grid`, unless its roots reveal its shape. */
export function* refineBends(
  response: FrequencyResponse,
  grid: ResponsePoint[],
  { logStep, maxEvaluationCount }: RefinementOptions,
): Task<ResponsePoint[]> {
  if (hasKnownRoots(response.factorization)) return grid;
  const isBent = createBendTest(response, logStep);
  return (yield* subdivideIntervals(response, grid, maxEvaluationCount, isBent)).points;
}
