import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';

import type { PersistentStore } from '@/src/services/storage/persistentStore';
import type { KeyValueStore } from '@/src/services/storage/storageDefinition';
import { updateStore } from '@/src/services/storage/updateStore';
import { createWriteQueue } from '@/src/services/storage/writeQueue';
import { loadAppStores } from '@/src/services/stores/appStores';

/** Returns the contents of a key-value store that holds the envelopes of `fixture`. */
export function createFixtureItems(fixture: Record<string, unknown>): Record<string, string> {
  return mapValues(fixture, (envelope) => JSON.stringify(envelope));
}

/** Loads the app's stores from `storage`, and addresses them by storage key. */
export async function openStores(storage: KeyValueStore) {
  const writeQueue = createWriteQueue(() => {});
  const stores = await loadAppStores(storage, writeQueue);
  const storesByKey: Record<string, PersistentStore<unknown>> = {
    settings: stores.settings,
    history: stores.history,
    memory: stores.memory,
    unlocked: stores.isUnlocked,
    activeWorkspace: stores.activeWorkspaceId,
    ...mapKeys(stores.workspaces, (_, workspaceId) => `workspace:${workspaceId}`),
  };
  return {
    stores,
    values: mapValues(storesByKey, (store) => store.getState()),
    loadStatuses: mapValues(storesByKey, (store) => store.statusStore.getState().loadStatus),
    async saveValue(key: string, value: unknown) {
      updateStore(storesByKey[key], () => value);
      await writeQueue.flushWrites();
    },
  };
}
