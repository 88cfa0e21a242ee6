import { UNKNOWN_PROGRESS } from './progress';
import type { Task } from './task';

/** `Array.map` as a task that yields after each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(mapItem(items[index]));
    yield UNKNOWN_PROGRESS;
  }
  return results;
}
