import isEqual from 'lodash/isEqual';
import takeWhile from 'lodash/takeWhile';
import * as v from 'valibot';

import { isSameRow } from '../editor/isSameRow';
import type { Row } from '../editor/nodes';
import { rowSchema } from '../editor/rowSchema';
import type { AngleUnit, PlotMode } from '../expression/evaluation';
import { mapItems, recoverItems } from '../storage/recovery';
import { takeWithinBytes } from '../storage/sizeLimit';
import type { StorageDefinition } from '../storage/storageDefinition';
import { migrateExpression } from '../variables/migrateVersion1';
import { type Variable, variableSchema } from '../variables/variable';
import { workspaceIdSchema, type WorkspaceId } from '../workspace/workspaceId';

const MAX_ENTRY_COUNT = 500;

/** Android cannot read a value over about 2 MB. This is 1.5 MB less a margin for the envelope. */
const MAX_STORED_BYTES = 1_499_000;

export interface Calculation {
  readonly workspaceId: WorkspaceId;
  readonly row: Row;
  /** Those that `row` uses. */
  readonly variables: readonly Variable[];
  /** The result line, or "Bode plot" or "Time plot". */
  readonly resultText: string;
  /** Null for a numeric result. */
  readonly plotMode: PlotMode | null;
}

export interface HistoryEntry extends Calculation {
  readonly id: string;
  /** Null when the result does not depend on the angle unit. */
  readonly angleUnit: AngleUnit | null;
  /** An ISO 8601 timestamp in UTC. */
  readonly createdAt: string;
}

/** Newest first. */
export type History = readonly HistoryEntry[];

const entrySchema = v.object({
  id: v.string(),
  workspaceId: workspaceIdSchema,
  row: rowSchema,
  variables: v.array(variableSchema),
  resultText: v.string(),
  plotMode: v.nullable(v.picklist(['time', 'frequency'])),
  angleUnit: v.nullable(v.picklist(['rad', 'deg'])),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

function listDefinitions({ variables }: HistoryEntry): unknown[] {
  return variables.map((variable) => (variable.kind === 'number' ? variable.value : variable.row));
}

function isSameCalculation(first: HistoryEntry, second: HistoryEntry): boolean {
  return (
    first.workspaceId === second.workspaceId &&
    first.resultText === second.resultText &&
    first.angleUnit === second.angleUnit &&
    isSameRow(first.row, second.row) &&
    isEqual(listDefinitions(first), listDefinitions(second))
  );
}

/** Returns `history` itself when `entry` repeats the newest calculation. */
export function addHistoryEntry(history: History, entry: HistoryEntry): History {
  if (history.length > 0 && isSameCalculation(history[0], entry)) {
    return history;
  }
  return [entry, ...history].slice(0, MAX_ENTRY_COUNT);
}

export function removeHistoryEntry(history: History, entryId: string): History {
  return history.filter((entry) => entry.id !== entryId);
}

/** Reinserts a removed `entry` by its timestamp, since entries may have been added meanwhile. */
export function restoreHistoryEntry(history: History, entry: HistoryEntry): History {
  const newerEntries = takeWhile(history, ({ createdAt }) => createdAt > entry.createdAt);
  const olderEntries = history.slice(newerEntries.length);
  return [...newerEntries, entry, ...olderEntries].slice(0, MAX_ENTRY_COUNT);
}

export const HISTORY_STORAGE: StorageDefinition<History> = {
  key: 'history',
  schema: v.array(entrySchema),
  defaultValue: [],
  migrateVersion1: (data) => mapItems(data, migrateExpression),
  recoverValue: (data) => recoverItems(entrySchema, data),
  limitSize: (history) => takeWithinBytes(history, MAX_STORED_BYTES),
};
