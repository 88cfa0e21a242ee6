/** An interruptible computation that yields its progress, from 0 to 1, and returns a `Result`. */
export type Task<Result> = Generator<number, Result, void>;

export function runToCompletion<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Advances `task` until it finishes or `durationMs` has elapsed, and returns its last step. */
export function runTimeSlice<Result>(
  task: Task<Result>,
  durationMs: number,
): IteratorResult<number, Result> {
  const deadline = performance.now() + durationMs;
  let step = task.next();
  while (!step.done && performance.now() < deadline) step = task.next();
  return step;
}
