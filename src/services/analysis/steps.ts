import { runToCompletion, type Task } from '../scheduling/task';

/** A computation of unknown length that pauses at every evaluation of H that may be slow. */
export type Steps<Result> = Generator<void, Result, void>;

/** Reports a progress that keeps rising towards 1, and is 0.86 after `expectedStepCount` steps. */
export function* estimateProgress<Result>(
  steps: Steps<Result>,
  expectedStepCount: number,
): Task<Result> {
  let step = steps.next();
  for (let stepCount = 1; !step.done; stepCount++) {
    yield 1 - Math.exp((-2 * stepCount) / expectedStepCount);
    step = steps.next();
  }
  return step.value;
}

export function runSteps<Result>(steps: Steps<Result>): Result {
  return runToCompletion(estimateProgress(steps, 1));
}
