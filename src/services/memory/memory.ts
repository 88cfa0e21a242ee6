import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { recoverItems } from '../storage/recovery';
import type { StorageDefinition } from '../storage/storageDefinition';

export const MEMORY_NAMES: readonly string[] = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const storedValueSchema = z.object({
  name: z.enum(MEMORY_NAMES),
  re: z.number(),
  im: z.number(),
  createdAt: z.iso.datetime(),
});

export type StoredValue = Readonly<z.infer<typeof storedValueSchema>>;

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

export const MEMORY_STORAGE: StorageDefinition<Memory> = {
  key: 'memory',
  schema: z.array(storedValueSchema).refine(hasUniqueNames),
  defaultValue: [],
  recoverValue: (data) => uniqBy(recoverItems(storedValueSchema, data), 'name'),
};
