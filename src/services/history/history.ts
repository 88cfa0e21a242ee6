import isEqual from 'lodash/isEqual';
import orderBy from 'lodash/orderBy';
import reject from 'lodash/reject';
import unionBy from 'lodash/unionBy';

import { isSameRow } from '../editor/isSameRow';
import type { Row } from '../editor/nodes';
import type { AngleUnit, PlotMode } from '../expression/evaluation';
import { countJsonBytes } from '../storage/storageDefinition';
import type { Variable } from '../variables/variable';
import type { WorkspaceId } from '../workspace/workspaceId';

/** Named entries do not count. */
const MAX_ENTRY_COUNT = 500;

/** Bytes of JSON: about half of the stored history, so that the rest remains for new calculations. */
const MAX_NAMED_BYTES = 850_000;

/** In characters: about one line on a phone. */
export const MAX_ENTRY_NAME_LENGTH = 40;

export interface HistoryEntry {
  readonly id: string;
  /** A named entry is pinned: it is never updated, trimmed or cleared. */
  readonly name?: string;
  readonly workspaceId: WorkspaceId;
  readonly row: Row;
  /** Those that `row` uses. */
  readonly variables: readonly Variable[];
  /** The result line, or "Bode plot" or "Time plot". */
  readonly resultText: string;
  /** The polar form of a complex result. */
  readonly polarText?: string;
  /** Null for a numeric result. */
  readonly plotMode: PlotMode | null;
  /** Null when the result does not depend on the angle unit. */
  readonly angleUnit: AngleUnit | null;
  /** An ISO 8601 timestamp in UTC. */
  readonly createdAt: string;
}

/** Newest first. */
export type History = readonly HistoryEntry[];

export function isNamedEntry(entry: HistoryEntry): boolean {
  return entry.name !== undefined;
}

/** Keeps every named entry, and the newest `entryCount` of the others. */
export function trimHistory(history: History, entryCount: number): History {
  const unnamedEntries = reject(history, isNamedEntry);
  const droppedEntries = new Set(unnamedEntries.slice(entryCount));
  return history.filter((entry) => !droppedEntries.has(entry));
}

function listDefinitions({ variables }: HistoryEntry): unknown[] {
  return variables.map((variable) => (variable.kind === 'number' ? variable.value : variable.row));
}

/** Ignores the sliders' ranges, which do not affect the result. */
function isSameCalculation(first: HistoryEntry, second: HistoryEntry): boolean {
  return (
    first.workspaceId === second.workspaceId &&
    first.resultText === second.resultText &&
    first.angleUnit === second.angleUnit &&
    isSameRow(first.row, second.row) &&
    isEqual(listDefinitions(first), listDefinitions(second))
  );
}

function replaceEntry(history: History, replacement: HistoryEntry): History {
  return history.map((entry) => (entry.id === replacement.id ? replacement : entry));
}

/** A repeat of the newest calculation adds nothing, but passes on any change to its ranges. */
export function addHistoryEntry(history: History, entry: HistoryEntry): History {
  const newestEntry = history.at(0);
  if (!newestEntry || !isSameCalculation(newestEntry, entry)) {
    return trimHistory([entry, ...history], MAX_ENTRY_COUNT);
  }
  if (isNamedEntry(newestEntry) || isEqual(newestEntry.variables, entry.variables)) return history;
  return replaceEntry(history, { ...newestEntry, variables: entry.variables });
}

/**
 * Gives the variables of `tunedEntry` to the newest entry for the same calculation as `openedEntry`.
 * If that is named or there is none, `tunedEntry` is added instead.
 */
export function updateHistoryEntry(
  history: History,
  openedEntry: HistoryEntry,
  tunedEntry: HistoryEntry,
): History {
  const entry = history.find((candidate) => isSameCalculation(candidate, openedEntry));
  return entry && !isNamedEntry(entry)
    ? replaceEntry(history, { ...entry, variables: tunedEntry.variables })
    : addHistoryEntry(history, tunedEntry);
}

/** A blank `name` unpins the entry. Returns null if storage has no room for another named entry. */
export function nameHistoryEntry(
  history: History,
  entry: HistoryEntry,
  name: string,
): History | null {
  if (name.trim() === '') return replaceEntry(history, { ...entry, name: undefined });
  const nextHistory = replaceEntry(history, { ...entry, name: name.trim() });
  const namedByteCount = countJsonBytes(nextHistory.filter(isNamedEntry));
  return isNamedEntry(entry) || namedByteCount <= MAX_NAMED_BYTES ? nextHistory : null;
}

export function removeHistoryEntry(history: History, entryId: string): History {
  return history.filter((entry) => entry.id !== entryId);
}

/** Inserts `entries`, which were deleted or read late, by their timestamps. */
export function mergeHistory(entries: History, history: History): History {
  const merged = orderBy(unionBy(history, entries, 'id'), 'createdAt', 'desc');
  return trimHistory(merged, MAX_ENTRY_COUNT);
}
