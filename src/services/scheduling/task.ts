/** An interruptible computation that yields its progress, from 0 to 1, and returns a `Result`. */
export type Task<Result> = Generator<number, Result, void>;

export function runToCompletion<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
