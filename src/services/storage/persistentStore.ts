import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  decodeValue,
  encodeValue,
  type KeyValueStore,
  type LoadResult,
  type LoadStatus,
  type StorageDefinition,
} from './storageDefinition';
import { updateStore } from './updateStore';
import type { WriteQueue } from './writeQueue';

interface StorageStatus {
  readonly loadStatus: LoadStatus;
  /** True from a failed write until a successful one. */
  readonly isUnsaved: boolean;
}

/** A store whose every change is saved under one storage key. */
export interface PersistentStore<Value> extends StoreApi<Value> {
  readonly statusStore: StoreApi<StorageStatus>;
  /** Reads the key again if it was unreadable, and merges its value into the store. */
  readonly retryRead: () => Promise<void>;
  /** Writes without waiting for the delay, and returns whether that succeeded. */
  readonly saveValue: () => Promise<boolean>;
}

/** Combines a value that was read late with the one that the user has built up from the default. */
export type MergeValues<Value> = (olderValue: Value, newerValue: Value) => Value;

/** Reads one key. It never rejects. `text` is null if the key is missing or its read fails. */
export async function loadValue<Value>(
  storage: KeyValueStore,
  definition: StorageDefinition<Value>,
): Promise<LoadResult<Value> & { readonly text: string | null }> {
  try {
    const text = await storage.getItem(definition.key);
    if (text === null) return { status: 'loaded', value: definition.defaultValue, text };
    return { ...decodeValue(definition, text), text };
  } catch {
    return { status: 'unreadable', value: definition.defaultValue, text: null };
  }
}

function getBackupKey(key: string): string {
  return `${key}:backup`;
}

/**
 * Merges the key's backup into `store` if it loads whole, and then removes it. Version 1 moved an
 * intact value there after a failed read.
 */
export async function restoreBackup<Value>(
  storage: KeyValueStore,
  store: PersistentStore<Value>,
  definition: StorageDefinition<Value>,
  mergeValues: MergeValues<Value>,
): Promise<void> {
  if (store.statusStore.getState().loadStatus !== 'loaded') return;
  const key = getBackupKey(definition.key);
  const { status, value, text } = await loadValue(storage, { ...definition, key });
  if (status !== 'loaded' || text === null) return;
  updateStore(store, (newerValue) => mergeValues(value, newerValue));
  // A backup that stays is merged again at the next launch, which adds nothing twice.
  if (await store.saveValue()) await storage.removeItem(key).catch(noop);
}

/**
 * Text that was not loaded whole is never simply overwritten. Damaged text is first copied to
 * `<key>:backup`. While the key is unreadable, changes go to `<key>:interim` instead.
 */
export async function loadPersistentStore<Value>(
  storage: KeyValueStore,
  writeQueue: WriteQueue,
  definition: StorageDefinition<Value>,
  mergeValues: MergeValues<Value>,
): Promise<PersistentStore<Value>> {
  const { key: mainKey, defaultValue } = definition;
  const interimKey = `${mainKey}:interim`;
  const store = createStore(() => defaultValue);
  const statusStore = createStore<StorageStatus>(() => ({
    loadStatus: 'unreadable',
    isUnsaved: false,
  }));
  /** The key with the newer value comes first. */
  const unreadKeys = new Set([interimKey, mainKey]);
  let hasInterimText = false;
  let damagedText: string | null = null;

  function mergeOlderValue(olderValue: Value): void {
    if (olderValue === defaultValue) return;
    updateStore(store, (value) =>
      value === defaultValue ? olderValue : mergeValues(olderValue, value),
    );
  }

  async function readUnreadKeys(): Promise<void> {
    const keys = [...unreadKeys];
    const results = await Promise.all(
      keys.map((key) => loadValue(storage, { ...definition, key })),
    );
    results.forEach(({ status, value, text }, index) => {
      // An overlapping call may have merged the key already.
      if (status === 'unreadable' || !unreadKeys.delete(keys[index])) return;
      mergeOlderValue(value);
      if (status === 'damaged') damagedText = text;
      if (keys[index] === interimKey) hasInterimText = text !== null;
      else statusStore.setState({ loadStatus: damagedText === null ? 'loaded' : 'damaged' });
    });
  }

  async function writeText(): Promise<void> {
    await readUnreadKeys();
    const key = unreadKeys.has(mainKey) ? interimKey : mainKey;
    if (unreadKeys.has(key)) throw new Error(`Cannot write ${key}, whose text is unread`);
    if (damagedText !== null) await storage.setItem(getBackupKey(mainKey), damagedText);
    damagedText = null;
    const isInterimMerged = key === mainKey && hasInterimText;
    await storage.setItem(key, encodeValue(definition, store.getState()));
    if (key === interimKey) hasInterimText = true;
    if (isInterimMerged) {
      await storage.removeItem(interimKey);
      hasInterimText = false;
    }
  }

  async function writeValue(): Promise<boolean> {
    try {
      await writeText();
      statusStore.setState({ isUnsaved: false });
      return true;
    } catch {
      statusStore.setState({ isUnsaved: true });
      return false;
    }
  }

  async function saveValue(): Promise<boolean> {
    await writeQueue.flushWrites();
    return !statusStore.getState().isUnsaved;
  }

  await readUnreadKeys();
  // One immediate retry covers a transient I/O error.
  await readUnreadKeys();
  if (damagedText !== null || hasInterimText) writeQueue.scheduleWrite(writeValue);
  store.subscribe(() => writeQueue.scheduleWrite(writeValue));
  return { ...store, statusStore, retryRead: readUnreadKeys, saveValue };
}
