import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/src/services/storage/storageDefinition';
import { updateStore } from '@/src/services/storage/updateStore';
import { createWriteQueue } from '@/src/services/storage/writeQueue';
import { loadAppStores } from '@/src/services/stores/appStores';

import version1 from './version1.json';

/** Every key as format version 1 stores it. A released fixture is never edited. */
export const VERSION_1_ITEMS: Record<string, string> = mapValues(version1, (envelope) =>
  JSON.stringify(envelope),
);
export const VERSION_1_DATA: Record<string, unknown> = mapValues(version1, 'data');

/** Loads the app's stores from `storage`, and addresses them by storage key. */
export async function openStores(storage: KeyValueStore) {
  const writeQueue = createWriteQueue(() => {});
  const { workspaces, ...stores } = await loadAppStores(storage, writeQueue);
  const storesByKey: Record<string, StoreApi<unknown>> = {
    settings: stores.settings,
    history: stores.history,
    memory: stores.memory,
    unlocked: stores.isUnlocked,
    activeWorkspace: stores.activeWorkspaceId,
    ...mapKeys(workspaces, (_, workspaceId) => `workspace:${workspaceId}`),
  };
  return {
    values: mapValues(storesByKey, (store) => store.getState()),
    async saveValue(key: string, value: unknown) {
      updateStore(storesByKey[key], () => value);
      await writeQueue.flushWrites();
    },
  };
}
