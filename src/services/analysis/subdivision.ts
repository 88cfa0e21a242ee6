import { evaluateGrid, probeResponse } from './frequencyGrid';
import type { FrequencyResponse } from './frequencyResponse';
import type { ResponsePoint } from './responsePoint';
import type { Task } from '../scheduling/task';

/** Decides on the interval from `left` to `right`. `neighbour` is a nearby point outside it. */
type SplitCriterion = (
  left: ResponsePoint,
  right: ResponsePoint,
  neighbour: ResponsePoint,
) => boolean;

interface Subdivision {
  readonly points: ResponsePoint[];
  /** How many of the first `points` were fully refined before the evaluations ran out. */
  readonly refinedCount: number;
}

/** Relative width of an interval at which a remaining jump is a discontinuity. */
const MIN_RELATIVE_WIDTH = 1e-8;

/** Evaluations per subdivision. One zero or pole on the axis takes about 80. */
const MAX_EVALUATION_COUNTS = { closedForm: 3000, irrational: 3000, calculus: 400 };

/** How far a neighbour may miss the line through an interval. The chord's own error is an eighth. */
const BEND_TOLERANCE_DB = 1;
const BEND_TOLERANCE_DEG = 5;

/** The same as a share of the change over the interval, for a trace that is steep but smooth. */
const RELATIVE_BEND_TOLERANCE = 0.25;

function isBent(
  [left, right, neighbour]: readonly number[],
  position: number,
  tolerance: number,
): boolean {
  const deviation = Math.abs(left + position * (right - left) - neighbour);
  return deviation > tolerance + RELATIVE_BEND_TOLERANCE * Math.abs(right - left);
}

/** Returns whether the magnitude bends against ln ω, or the phase against ω. */
function isBodeTraceBent(
  left: ResponsePoint,
  right: ResponsePoint,
  neighbour: ResponsePoint,
): boolean {
  const logPosition = Math.log(neighbour.omega / left.omega) / Math.log(right.omega / left.omega);
  const position = (neighbour.omega - left.omega) / (right.omega - left.omega);
  const magnitudesDb = [left.magnitudeDb, right.magnitudeDb, neighbour.magnitudeDb];
  return (
    isBent(magnitudesDb, logPosition, BEND_TOLERANCE_DB) ||
    isBent([left.phaseDeg, right.phaseDeg, neighbour.phaseDeg], position, BEND_TOLERANCE_DEG)
  );
}

/**
 * Bisects intervals, from low to high frequency, for as long as `shouldSplit` holds. Where it still
 * holds at the smallest width, a NaN point marks the discontinuity.
 */
export function* subdivideIntervals(
  response: FrequencyResponse,
  grid: readonly ResponsePoint[],
  shouldSplit: SplitCriterion,
): Task<Subdivision> {
  const points = grid.slice(0, 1);
  let remainingCount = MAX_EVALUATION_COUNTS[response.kind];
  let refinedCount = points.length;

  function* insertBetween(left: ResponsePoint, right: ResponsePoint): Task<void> {
    const omega = (left.omega + right.omega) / 2;
    if (right.omega - left.omega < MIN_RELATIVE_WIDTH * omega) {
      points.push({ omega, magnitudeDb: NaN, phaseDeg: NaN });
    } else if (remainingCount > 0) {
      remainingCount--;
      const middle = yield* probeResponse(response, omega);
      if (shouldSplit(left, middle, right)) yield* insertBetween(left, middle);
      points.push(middle);
      if (shouldSplit(middle, right, left)) yield* insertBetween(middle, right);
    }
  }

  for (let index = 1; index < grid.length; index++) {
    const left = grid[index - 1];
    const right = grid[index];
    const neighbour = grid[index + 1] ?? grid[Math.max(0, index - 2)];
    if (remainingCount > 0 && shouldSplit(left, right, neighbour))
      yield* insertBetween(left, right);
    points.push(right);
    if (remainingCount > 0) refinedCount = points.length;
  }
  return { points, refinedCount };
}

/** Evaluates H at `omegas` and, where the roots do not reveal its shape, wherever it bends. */
export function* traceResponse(
  response: FrequencyResponse,
  omegas: readonly number[],
): Task<ResponsePoint[]> {
  const grid = yield* evaluateGrid(response, omegas);
  if (response.kind === 'closedForm') return grid;
  const { points } = yield* subdivideIntervals(response, grid, isBodeTraceBent);
  return points;
}
