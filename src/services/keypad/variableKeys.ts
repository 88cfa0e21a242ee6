import { sortSymbolIds } from '../variables/usedVariables';

/** The symbol id on each variable key of the Var page, or null for an empty position. */
type VariableSlots = readonly (string | null)[];

export const VARIABLE_KEYS_PER_ROW = 4;

export const EMPTY_SLOTS: VariableSlots = Array(2 * VARIABLE_KEYS_PER_ROW).fill(null);

/** Keys that Memory's values keep however many variables the workspace has. */
const RESERVED_STORED_COUNT = 2;

/**
 * Puts the most recent letters on the keys, those of the workspace by name. A letter that is among
 * `slots` keeps its position. Both lists of ids have the most recent first.
 */
export function assignSlots(
  slots: VariableSlots,
  workspaceIds: readonly string[],
  storedIds: readonly string[],
): VariableSlots {
  const workspaceCount = slots.length - Math.min(storedIds.length, RESERVED_STORED_COUNT);
  const sortedIds = sortSymbolIds(workspaceIds.slice(0, workspaceCount).sort());
  const recentIds = [...sortedIds, ...storedIds].slice(0, slots.length);
  const newIds = recentIds.filter((symbolId) => !slots.includes(symbolId));
  return slots.map((symbolId) =>
    symbolId !== null && recentIds.includes(symbolId) ? symbolId : (newIds.shift() ?? null),
  );
}
