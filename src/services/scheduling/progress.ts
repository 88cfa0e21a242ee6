import type { Task } from './task';

/** What a search of unknown length yields. `estimateProgress` replaces it. */
export const UNKNOWN_PROGRESS = 0;

/** Runs `task` and yields the result of `getProgress` at each of its steps, counted from 1. */
export function* mapProgress<Result>(
  task: Task<Result>,
  getProgress: (progress: number, stepCount: number) => number,
): Task<Result> {
  let step = task.next();
  for (let stepCount = 1; !step.done; stepCount++) {
    yield getProgress(step.value, stepCount);
    step = task.next();
  }
  return step.value;
}

/** Reports a progress that keeps rising towards 1, and is 0.86 after `expectedStepCount` steps. */
export function estimateProgress<Result>(
  task: Task<Result>,
  expectedStepCount: number,
): Task<Result> {
  return mapProgress(task, (_, stepCount) => 1 - Math.exp((-2 * stepCount) / expectedStepCount));
}
