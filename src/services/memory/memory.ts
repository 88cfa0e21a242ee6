import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';

import { decimalValueSchema } from '../math/decimal/decimalValue';
import { getFields, mapItems, recoverItems } from '../storage/recovery';
import type { StorageDefinition } from '../storage/storageDefinition';
import { migrateValue } from '../variables/migrateVersion1';

export const MEMORY_NAMES: readonly string[] = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const storedValueSchema = v.object({
  name: v.picklist(MEMORY_NAMES),
  /** The letter that the value had before a merge found it taken. */
  formerName: v.optional(v.picklist(MEMORY_NAMES)),
  value: decimalValueSchema,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type StoredValue = Readonly<v.InferOutput<typeof storedValueSchema>>;

/** Sorted by `name`, which is unique. */
export type Memory = readonly StoredValue[];

/** Adds `storedValue`, replacing any value of the same name. */
export function setStoredValue(memory: Memory, storedValue: StoredValue): Memory {
  return sortBy([...removeStoredValue(memory, storedValue.name), storedValue], 'name');
}

export function removeStoredValue(memory: Memory, name: string): Memory {
  return memory.filter((storedValue) => storedValue.name !== name);
}

function includesValue(memory: Memory, { name, value }: StoredValue): boolean {
  return memory.some(
    (candidate) =>
      [candidate.name, candidate.formerName].includes(name) && isEqual(candidate.value, value),
  );
}

/**
 * Adds `olderValues`, which were deleted or read late. One whose letter has since been given to
 * another number takes the first free letter, if there is one.
 */
export function mergeMemory(olderValues: Memory, memory: Memory): Memory {
  const merged = unionBy(memory, olderValues, 'name');
  const freeNames = difference(MEMORY_NAMES, map(merged, 'name'));
  const renamedValues = olderValues
    .filter((older) => !includesValue(merged, older))
    .slice(0, freeNames.length)
    .map((older, index) => ({ ...older, name: freeNames[index], formerName: older.name }));
  return sortBy([...merged, ...renamedValues], 'name');
}

function hasUniqueNames(memory: Memory): boolean {
  return uniqBy(memory, 'name').length === memory.length;
}

function migrateStoredValue(data: unknown): unknown {
  const { re, im, ...fields } = getFields(data);
  return { ...fields, value: migrateValue({ re, im }) };
}

export const MEMORY_STORAGE: StorageDefinition<Memory> = {
  key: 'memory',
  schema: v.pipe(
    v.array(storedValueSchema),
    v.check((memory) => hasUniqueNames(memory)),
  ),
  defaultValue: [],
  migrateVersion1: (data) => mapItems(data, migrateStoredValue),
  recoverValue: (data) => uniqBy(recoverItems(storedValueSchema, data), 'name'),
};
