import isEqual from 'lodash/isEqual';

import type { Script } from './buildScript';
import type { Row } from '../../editor/nodes';

/** The expression of a script, or one of its assignments. */
export interface Excerpt {
  readonly symbolId?: string;
  readonly row: Row;
}

/** Returns, for each of the `readings` of one text, the first part in which they differ. */
export function listExcerpts(readings: readonly Script[]): Excerpt[] {
  const partLists = readings.map(({ row, assignments }): Excerpt[] => [{ row }, ...assignments]);
  const partIndex = partLists[0].findIndex((part, index) =>
    partLists.some((parts) => !isEqual(parts[index], part)),
  );
  return partLists.map((parts) => parts[partIndex] ?? parts[0]);
}
