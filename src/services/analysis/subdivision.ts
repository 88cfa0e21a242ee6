import type { FrequencyResponse } from './frequencyResponse';
import { createBreak, isFinitePoint, type ResponsePoint } from './responsePoint';
import { SEARCH_LIMITS } from './searchLimits';
import { UNKNOWN_PROGRESS } from '../scheduling/progress';
import type { Task } from '../scheduling/task';

/** Takes the ends of an interval, and a nearby point outside it. */
export type SplitTest = (
  left: ResponsePoint,
  right: ResponsePoint,
  neighbor: ResponsePoint,
) => boolean;

interface Subdivision {
  readonly points: ResponsePoint[];
  /** How many of the first `points` were fully refined before the evaluations ran out. */
  readonly refinedCount: number;
}

/** Relative width of an interval at which a remaining jump is a discontinuity. */
const MIN_RELATIVE_WIDTH = 1e-8;

/** dB. At that width a simple root on the axis has changed the magnitude by about 100 dB. */
const MIN_ROOT_CHANGE_DB = 40;

/** Returns the break beside `point`: a zero, a pole, or else a jump between `start` and `end`. */
function classifyBreak(
  omega: number,
  { magnitudeDb }: ResponsePoint,
  start: ResponsePoint,
  end: ResponsePoint,
): ResponsePoint {
  const changeDb = magnitudeDb - (start.magnitudeDb + end.magnitudeDb) / 2;
  return createBreak(omega, Math.abs(changeDb) > MIN_ROOT_CHANGE_DB ? changeDb * Infinity : NaN);
}

/**
 * Bisects intervals, from low to high frequency, for as long as `shouldSplit` holds. Where it still
 * holds at the smallest width, a break marks the discontinuity.
 */
export function* subdivideIntervals(
  { evaluatePoint, batchSize, kind }: FrequencyResponse,
  grid: readonly ResponsePoint[],
  maxEvaluationCount: number,
  shouldSplit: SplitTest,
): Task<Subdivision> {
  const points = grid.slice(0, 1);
  const maxCount = SEARCH_LIMITS[kind].refinementShare * maxEvaluationCount;
  const stack: Record<'left' | 'right' | 'neighbor', ResponsePoint>[] = [];
  let evaluationCount = 0;
  let refinedCount = points.length;

  for (let index = 1; index < grid.length; index++) {
    const neighbor = grid[index + 1] ?? grid[Math.max(0, index - 2)];
    stack.push({ left: grid[index - 1], right: grid[index], neighbor });
    for (let interval = stack.pop(); interval; interval = stack.pop()) {
      const { left, right } = interval;
      if (evaluationCount >= maxCount || !shouldSplit(left, right, interval.neighbor)) {
        points.push(right);
        continue;
      }
      const omega = (left.omega + right.omega) / 2;
      if (right.omega - left.omega < MIN_RELATIVE_WIDTH * omega) {
        const hasBreak = !isFinitePoint(left) || !isFinitePoint(right);
        if (!hasBreak) points.push(classifyBreak(omega, left, grid[index - 1], grid[index]));
        points.push(right);
        continue;
      }
      if (++evaluationCount % batchSize === 0) yield UNKNOWN_PROGRESS;
      const middle = evaluatePoint(omega);
      stack.push({ left: middle, right, neighbor: left }, { left, right: middle, neighbor: right });
    }
    if (evaluationCount < maxCount) refinedCount = points.length;
  }
  return { points, refinedCount };
}
