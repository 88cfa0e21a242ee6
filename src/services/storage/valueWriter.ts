import { encodeValue } from './envelope';
import type { LoadResult } from './loadValue';
import type { StorageDefinition, KeyValueStore } from './storageDefinition';

/**
 * Returns a function that writes one key. Text that `loadResult` could not load is first copied to
 * `<key>:backup`, and is not overwritten until that copy has succeeded.
 */
export function createValueWriter<Value>(
  storage: KeyValueStore,
  definition: StorageDefinition<Value>,
  loadResult: LoadResult<Value>,
): (value: Value) => Promise<void> {
  let needsBackup = loadResult.status !== 'loaded';

  async function writeBackup(): Promise<void> {
    const storedText =
      loadResult.status === 'invalid'
        ? loadResult.storedText
        : await storage.getItem(definition.key).catch(() => null);
    if (storedText !== null) await storage.setItem(`${definition.key}:backup`, storedText);
    needsBackup = false;
  }

  return async (value) => {
    if (needsBackup) await writeBackup();
    await storage.setItem(definition.key, encodeValue(definition, value));
  };
}
