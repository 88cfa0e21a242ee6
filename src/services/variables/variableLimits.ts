import difference from 'lodash/difference';
import sumBy from 'lodash/sumBy';

import type { Variable } from './variable';
import { findLimitError } from '../editor/limits';
import { countJsonBytes } from '../storage/storageDefinition';

export const MAX_VARIABLE_COUNT = 100;

/** Bytes of JSON, about 100 formulas of 200 symbols. A workspace's variables are always saved whole. */
const MAX_VARIABLE_BYTES = 700_000;

/** A key press changes at most one variable, so the others are measured once. */
const byteCounts = new WeakMap<Variable, number>();

function countBytes(variable: Variable): number {
  const byteCount = byteCounts.get(variable) ?? countJsonBytes(variable);
  byteCounts.set(variable, byteCount);
  return byteCount;
}

/** Returns the message for `next` if it is past a limit and larger than `previous`, or null. */
export function findVariableLimitError(
  previous: readonly Variable[],
  next: readonly Variable[],
): string | null {
  if (next === previous) return null;
  if (next.length > Math.max(MAX_VARIABLE_COUNT, previous.length)) {
    return `A workspace holds up to ${MAX_VARIABLE_COUNT} variables. Delete some under All on the Var page.`;
  }
  if (sumBy(next, countBytes) > Math.max(MAX_VARIABLE_BYTES, sumBy(previous, countBytes))) {
    return 'This workspace has no room for more formulas. Delete some under All on the Var page.';
  }
  const changedRows = difference(next, previous).flatMap((variable) =>
    variable.kind === 'formula' ? [variable.row] : [],
  );
  return changedRows.map(findLimitError).find((message) => message !== null) ?? null;
}
