import { decodeValue } from './envelope';
import type { StorageDefinition, KeyValueStore } from './storageDefinition';

export type LoadResult<Value> =
  | { readonly status: 'loaded'; readonly value: Value }
  /** `value` holds only what could be recovered from `storedText`. */
  | { readonly status: 'invalid'; readonly value: Value; readonly storedText: string }
  | { readonly status: 'readFailed'; readonly value: Value };

/** Reads one key. It never rejects: defaults stand in for whatever cannot be loaded. */
export async function loadValue<Value>(
  storage: KeyValueStore,
  definition: StorageDefinition<Value>,
): Promise<LoadResult<Value>> {
  try {
    const storedText = await storage.getItem(definition.key);
    if (storedText === null) return { status: 'loaded', value: definition.defaultValue };
    const { value, isComplete } = decodeValue(definition, storedText);
    return isComplete ? { status: 'loaded', value } : { status: 'invalid', value, storedText };
  } catch {
    return { status: 'readFailed', value: definition.defaultValue };
  }
}
