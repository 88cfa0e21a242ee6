import type { KeyValueStore } from '@/src/services/storage/storageDefinition';

export interface MemoryStore extends KeyValueStore {
  /** The current contents. Passing them to a new store simulates a restart. */
  readonly items: Record<string, string>;
}

export function createMemoryStore(initialItems: Record<string, string> = {}): MemoryStore {
  const items = { ...initialItems };
  return {
    items,
    async getItem(key) {
      return items[key] ?? null;
    },
    async setItem(key, value) {
      items[key] = value;
    },
    async removeItem(key) {
      delete items[key];
    },
  };
}
