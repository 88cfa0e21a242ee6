import type { Entitlements } from '../purchase/entitlements';
import { UNLOCKED_STORAGE } from '../purchase/unlockedStorage';
import { loadValue } from '../storage/persistentStore';
import type { KeyValueStore } from '../storage/storageDefinition';

/** No store's billing is connected, so every request fails. See docs/releasing.md. */
export function createEntitlements(storage: KeyValueStore): Entitlements {
  return {
    isUnlocked: async () => (await loadValue(storage, UNLOCKED_STORAGE)).value,
    purchase: async () => 'failed',
    restore: async () => 'failed',
  };
}
