import partition from 'lodash/partition';
import * as v from 'valibot';

import { type History, type HistoryEntry, isNamedEntry, trimHistory } from './history';
import { migrateEntry } from './migrateEntry';
import { rowSchema } from '../editor/rowSchema';
import { getFields, mapItems, recoverItems } from '../storage/recovery';
import {
  countJsonBytes,
  type StorageDefinition,
  takeWithinBytes,
} from '../storage/storageDefinition';
import { type Variable, variableSchema } from '../variables/variable';
import { workspaceIdSchema } from '../workspace/workspaceId';

/**
 * 1.9 MB less the envelope. Android cannot read a value over about 2 MB, and the 1.5 MB of a full
 * version 1 history grow in migration.
 */
const MAX_STORED_BYTES = 1_899_000;

/** A stored number variable omits these fields, which would more than double its size. */
const USUAL_VARIABLE_FIELDS = { kind: 'number', scale: 'linear', isRangeTyped: false };
const USUAL_VALUE_FIELDS = { im: '0', error: '0' };

function omitUsualFields(fields: object, usualFields: Record<string, unknown>): object {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== usualFields[name]),
  );
}

function abbreviateVariable(variable: Variable): object {
  if (variable.kind === 'formula') return variable;
  const value = omitUsualFields(variable.value, USUAL_VALUE_FIELDS);
  return omitUsualFields({ ...variable, value }, USUAL_VARIABLE_FIELDS);
}

function expandVariable(data: unknown): unknown {
  const fields = getFields(data);
  const value = { ...USUAL_VALUE_FIELDS, ...getFields(fields.value) };
  return { ...USUAL_VARIABLE_FIELDS, ...fields, value };
}

function abbreviateEntry(entry: HistoryEntry): object {
  return { ...entry, variables: entry.variables.map(abbreviateVariable) };
}

const entrySchema = v.object({
  id: v.string(),
  name: v.optional(v.string()),
  workspaceId: workspaceIdSchema,
  row: rowSchema,
  variables: v.array(v.pipe(v.unknown(), v.transform(expandVariable), variableSchema)),
  resultText: v.string(),
  polarText: v.optional(v.string()),
  plotMode: v.nullable(v.picklist(['time', 'frequency'])),
  angleUnit: v.nullable(v.picklist(['rad', 'deg'])),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** Leaves out the oldest unnamed entries that do not fit. */
function encodeHistory(history: History): object[] {
  const [namedEntries, unnamedEntries] = partition(history, isNamedEntry).map((entries) =>
    entries.map(abbreviateEntry),
  );
  const freeByteCount = MAX_STORED_BYTES - countJsonBytes(namedEntries);
  const entryCount = takeWithinBytes(unnamedEntries, freeByteCount).length;
  return trimHistory(history, entryCount).map(abbreviateEntry);
}

export const HISTORY_STORAGE: StorageDefinition<History> = {
  key: 'history',
  schema: v.array(entrySchema),
  defaultValue: [],
  migrateVersion1: (data) => mapItems(data, migrateEntry),
  recoverValue: (data) => recoverItems(entrySchema, data),
  encodeData: encodeHistory,
};
