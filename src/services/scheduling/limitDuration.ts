import type { Task } from './task';

/** Runs `task` until its own steps have taken `budgetMs`. Returns null if it is unfinished then. */
export function* limitDuration<Result>(task: Task<Result>, budgetMs: number): Task<Result | null> {
  let remainingMs = budgetMs;
  while (remainingMs > 0) {
    const startMs = performance.now();
    const step = task.next();
    if (step.done) return step.value;
    remainingMs -= performance.now() - startMs;
    yield step.value;
  }
  return null;
}
