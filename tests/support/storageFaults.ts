import type { KeyValueStore } from '@/src/services/storage/storageDefinition';

/** Makes the reads of `failingKey`, or of every key, fail. Returns a function that ends the fault. */
export function failReads(storage: KeyValueStore, failingKey?: string) {
  const { getItem } = storage;
  storage.getItem = (key) =>
    key === (failingKey ?? key) ? Promise.reject(new Error('I/O error')) : getItem(key);
  return () => Object.assign(storage, { getItem });
}

/** Makes the writes of `failingKey`, or of every key, fail. Returns a function that ends the fault. */
export function failWrites(storage: KeyValueStore, failingKey?: string) {
  const { setItem } = storage;
  storage.setItem = (key, text) =>
    key === (failingKey ?? key) ? Promise.reject(new Error('disk full')) : setItem(key, text);
  return () => Object.assign(storage, { setItem });
}
