import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';

import { decimalValueSchema } from '../math/decimal/decimalValue';
import { getFields, mapItems, recoverItems } from '../storage/recovery';
import type { StorageDefinition } from '../storage/storageDefinition';
import { migrateValue } from '../variables/migrateVersion1';

export const MEMORY_NAMES: readonly string[] = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const storedValueSchema = v.object({
  name: v.picklist(MEMORY_NAMES),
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
