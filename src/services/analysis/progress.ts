import type { Task } from '../scheduling/task';

/** What a search of unknown length yields. `estimateProgress` replaces it. */
export const UNKNOWN_PROGRESS = 0;

/** Reports a progress that keeps rising towards 1, and is 0.86 after `expectedStepCount` steps. */
export function* estimateProgress<Result>(
  task: Task<Result>,
  expectedStepCount: number,
): Task<Result> {
  let step = task.next();
  for (let stepCount = 1; !step.done; stepCount++) {
    yield 1 - Math.exp((-2 * stepCount) / expectedStepCount);
    step = task.next();
  }
  return step.value;
}
