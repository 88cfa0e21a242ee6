import { z } from 'zod';

import type { StorageDefinition } from './storageDefinition';

const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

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
  { schema, recoverValue, defaultValue }: StorageDefinition<Value>,
  text: string,
): DecodedValue<Value> {
  try {
    const { data } = envelopeSchema.parse(JSON.parse(text));
    const result = schema.safeParse(data);
    if (result.success) return { value: result.data, isComplete: true };
    return { value: recoverValue?.(data) ?? defaultValue, isComplete: false };
  } catch {
    return { value: defaultValue, isComplete: false };
  }
}
