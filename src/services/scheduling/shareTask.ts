import type { Task } from './task';

/** Returns a function whose tasks all advance one run of `createTask` and return its result. */
export function shareTask<Result>(createTask: () => Task<Result>): () => Task<Result> {
  let task: Task<Result> | undefined;
  let step: IteratorResult<number, Result> | undefined;
  return function* () {
    task ??= createTask();
    while (!step?.done) {
      step = task.next();
      if (!step.done) yield step.value;
    }
    return step.value;
  };
}

/** Shares one run of `createTask` for each `key`, for as long as the key is referenced. */
export function memoizeTask<Key extends object, Result>(
  createTask: (key: Key) => Task<Result>,
): (key: Key) => Task<Result> {
  const sharedTasks = new WeakMap<Key, () => Task<Result>>();
  return (key) => {
    const joinTask = sharedTasks.get(key) ?? shareTask(() => createTask(key));
    sharedTasks.set(key, joinTask);
    return joinTask();
  };
}
