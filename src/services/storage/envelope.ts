import * as v from 'valibot';

import type { StorageDefinition } from './storageDefinition';

export const STORAGE_VERSION = 2;

const envelopeSchema = v.object({ version: v.picklist([1, STORAGE_VERSION]), data: v.unknown() });

interface DecodedValue<Value> {
  readonly value: Value;
  /** False when any part of the text was replaced by a default or left out. */
  readonly isComplete: boolean;
}

export function encodeValue<Value>(definition: StorageDefinition<Value>, value: Value): string {
  const data = definition.limitSize?.(value) ?? value;
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

export function decodeValue<Value>(
  { schema, migrateVersion1, recoverValue, defaultValue }: StorageDefinition<Value>,
  text: string,
): DecodedValue<Value> {
  try {
    const envelope = v.parse(envelopeSchema, JSON.parse(text));
    const data =
      envelope.version === 1 && migrateVersion1 ? migrateVersion1(envelope.data) : envelope.data;
    const result = v.safeParse(schema, data);
    if (result.success) return { value: result.output, isComplete: true };
    return { value: recoverValue?.(data) ?? defaultValue, isComplete: false };
  } catch {
    return { value: defaultValue, isComplete: false };
  }
}
