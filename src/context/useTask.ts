import { useEffect, useMemo, useState } from 'react';

import { runTimeSlice, type Task } from '@/src/services/scheduling/task';

/** Long enough for an ordinary plot on a slow phone, and short enough not to delay a touch. */
const DEFAULT_TIME_SLICE_MS = 40;

export interface TaskState<Result> {
  /** The result of the latest task that finished. */
  readonly result: Result | undefined;
  /** From 0 to 1 while a task is running, otherwise null. */
  readonly progress: number | null;
}

interface TaskSlice<Result> extends TaskState<Result> {
  readonly task: Task<Result>;
}

/** Returns a function that runs one time slice of a task and remembers the latest result. */
function createSliceRunner<Result>(timeSliceMs: number): (task: Task<Result>) => TaskSlice<Result> {
  let result: Result | undefined;
  return (task) => {
    const step = runTimeSlice(task, timeSliceMs);
    if (step.done) result = step.value;
    return { task, result, progress: step.done ? null : step.value };
  };
}

/**
 * Runs the task of the memoized `createTask`. The first time slice runs during the render, so a fast
 * task needs no second render. A slow one is cancelled when `createTask` changes, and on unmount.
 */
export function useTask<Result>(
  createTask: () => Task<Result>,
  timeSliceMs = DEFAULT_TIME_SLICE_MS,
): TaskState<Result> {
  const [runSlice] = useState(() => createSliceRunner<Result>(timeSliceMs));
  const firstSlice = useMemo(() => runSlice(createTask()), [createTask, runSlice]);
  const [laterSlice, setLaterSlice] = useState(firstSlice);
  const slice = laterSlice.task === firstSlice.task ? laterSlice : firstSlice;

  useEffect(() => {
    if (slice.progress === null) return undefined;
    const timeoutId = setTimeout(() => setLaterSlice(runSlice(slice.task)));
    return () => clearTimeout(timeoutId);
  }, [slice, runSlice]);

  return slice;
}
