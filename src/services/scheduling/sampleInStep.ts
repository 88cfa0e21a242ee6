import { UNKNOWN_PROGRESS } from './progress';
import type { Task } from './task';

/** A real function. One that is slow returns a task. */
export type Sampler = (x: number) => number | Task<number>;

/** Evaluates `sampler` and yields at least once. */
export function* sampleInStep(sampler: Sampler, x: number): Task<number> {
  const sample = sampler(x);
  yield UNKNOWN_PROGRESS;
  return typeof sample === 'number' ? sample : yield* sample;
}
