import type { CalculationInput } from './calculationInput';
import { createEvaluationTask } from '../expression/evaluateRow';
import type { Evaluation } from '../expression/evaluation';
import { runTimeSlice } from '../scheduling/task';

/** An evaluation that runs in time slices, between which touches are handled. */
export interface EvaluationJob {
  readonly input: CalculationInput;
  /** Returns the progress, from 0 to 1, until there is an evaluation. */
  readonly getStep: () => IteratorResult<number, Evaluation>;
  readonly cancel: () => void;
}

interface JobOptions {
  readonly profile: 'live' | 'final';
  /** The duration of the slice that runs before `startEvaluationJob` returns. It may be 0. */
  readonly firstSliceMs: number;
  /** Called after each later slice. */
  readonly onSlice: () => void;
}

/** The pause after the first slice, in which the screen draws the key's own effect. */
const FRAME_DURATION_MS = 17;

const LATER_SLICE_MS = 25;

export function startEvaluationJob(
  input: CalculationInput,
  { profile, firstSliceMs, onSlice }: JobOptions,
): EvaluationJob {
  const task = createEvaluationTask(input, profile);
  let step: IteratorResult<number, Evaluation> =
    firstSliceMs > 0 ? runTimeSlice(task, firstSliceMs) : { done: false, value: 0 };
  let timeoutId = step.done ? undefined : setTimeout(runLaterSlice, FRAME_DURATION_MS);

  function runLaterSlice(): void {
    step = runTimeSlice(task, LATER_SLICE_MS);
    if (!step.done) timeoutId = setTimeout(runLaterSlice);
    onSlice();
  }

  return { input, getStep: () => step, cancel: () => clearTimeout(timeoutId) };
}

export function createFinishedJob(input: CalculationInput, evaluation: Evaluation): EvaluationJob {
  return { input, getStep: () => ({ done: true, value: evaluation }), cancel: () => {} };
}
