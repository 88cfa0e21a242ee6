import type { FrequencyResponse } from './frequencyResponse';
import { probeResponse } from './gridEvaluation';
import { createBreak, type ResponsePoint } from './responsePoint';
import type { Task } from '../scheduling/task';

export interface SampleInterval {
  readonly left: ResponsePoint;
  readonly right: ResponsePoint;
  /** A nearby point outside the interval. */
  readonly neighbor: ResponsePoint;
  /** The number of bisections that led to the interval. */
  readonly depth: number;
}

interface Subdivision {
  readonly points: ResponsePoint[];
  /** How many of the first `points` were fully refined before the evaluations ran out. */
  readonly refinedCount: number;
}

/** Relative width of an interval at which a remaining jump is a discontinuity. */
const MIN_RELATIVE_WIDTH = 1e-8;

/** The share of the evaluations that a response with an integral or a derivative gets. */
const CALCULUS_EVALUATION_SHARE = 1 / 8;

/**
 * Bisects intervals, from low to high frequency, for as long as `shouldSplit` holds. Where it still
 * holds at the smallest width, a break marks the discontinuity.
 */
export function* subdivideIntervals(
  response: FrequencyResponse,
  grid: readonly ResponsePoint[],
  maxEvaluationCount: number,
  shouldSplit: (interval: SampleInterval) => boolean,
): Task<Subdivision> {
  const points = grid.slice(0, 1);
  const share = response.kind === 'calculus' ? CALCULUS_EVALUATION_SHARE : 1;
  let remainingCount = share * maxEvaluationCount;
  let refinedCount = points.length;

  for (let index = 1; index < grid.length; index++) {
    const neighbor = grid[index + 1] ?? grid[Math.max(0, index - 2)];
    const stack = [{ left: grid[index - 1], right: grid[index], neighbor, depth: 0 }];
    for (let interval = stack.pop(); interval; interval = stack.pop()) {
      const { left, right, depth } = interval;
      const omega = (left.omega + right.omega) / 2;
      if (remainingCount <= 0 || !shouldSplit(interval)) {
        points.push(right);
      } else if (right.omega - left.omega < MIN_RELATIVE_WIDTH * omega) {
        points.push(createBreak(omega), right);
      } else {
        remainingCount--;
        const middle = yield* probeResponse(response, omega);
        stack.push(
          { left: middle, right, neighbor: left, depth: depth + 1 },
          { left, right: middle, neighbor: right, depth: depth + 1 },
        );
      }
    }
    if (remainingCount > 0) refinedCount = points.length;
  }
  return { points, refinedCount };
}
