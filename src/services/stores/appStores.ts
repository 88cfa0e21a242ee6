import { mergeSettings, mergeWorkspaces } from './mergeLateValues';
import { type History, mergeHistory } from '../history/history';
import { HISTORY_STORAGE } from '../history/historyStorage';
import { MEMORY_STORAGE, type Memory, mergeMemory } from '../memory/memory';
import { UNLOCKED_STORAGE } from '../purchase/unlockedStorage';
import { type Settings, SETTINGS_STORAGE } from '../settings/settings';
import {
  loadPersistentStore,
  type MergeValues,
  type PersistentStore,
  restoreBackup,
} from '../storage/persistentStore';
import type { StorageDefinition, KeyValueStore } from '../storage/storageDefinition';
import type { WriteQueue } from '../storage/writeQueue';
import { type CalculationInput, createInput } from '../workspace/calculationInput';
import type { Workspace } from '../workspace/workspace';
import { WORKSPACE_IDS, type WorkspaceId } from '../workspace/workspaceId';
import { ACTIVE_WORKSPACE_STORAGE, createWorkspaceStorage } from '../workspace/workspaceStorage';

/** One store for each storage key. */
export interface AppStores {
  readonly settings: PersistentStore<Settings>;
  readonly history: PersistentStore<History>;
  readonly memory: PersistentStore<Memory>;
  readonly isUnlocked: PersistentStore<boolean>;
  readonly activeWorkspaceId: PersistentStore<WorkspaceId>;
  readonly workspaces: Readonly<Record<WorkspaceId, PersistentStore<Workspace>>>;
}

/** Loads every store from `storage`. Each later change is saved through `writeQueue`. */
export async function loadAppStores(
  storage: KeyValueStore,
  writeQueue: WriteQueue,
): Promise<AppStores> {
  function loadStore<Value>(
    definition: StorageDefinition<Value>,
    mergeValues: MergeValues<Value> = (_olderValue, newerValue) => newerValue,
  ): Promise<PersistentStore<Value>> {
    return loadPersistentStore(storage, writeQueue, definition, mergeValues);
  }

  const [settings, history, memory, isUnlocked, activeWorkspaceId, [first, second, third, fourth]] =
    await Promise.all([
      loadStore(SETTINGS_STORAGE, mergeSettings),
      loadStore(HISTORY_STORAGE, mergeHistory),
      loadStore(MEMORY_STORAGE, mergeMemory),
      loadStore(UNLOCKED_STORAGE),
      loadStore(ACTIVE_WORKSPACE_STORAGE),
      Promise.all(
        WORKSPACE_IDS.map((id) => loadStore(createWorkspaceStorage(id), mergeWorkspaces)),
      ),
    ]);
  await Promise.all([
    restoreBackup(storage, history, HISTORY_STORAGE, mergeHistory),
    restoreBackup(storage, memory, MEMORY_STORAGE, mergeMemory),
  ]);
  const workspaces = { 1: first, 2: second, 3: third, 4: fourth };
  return { settings, history, memory, isUnlocked, activeWorkspaceId, workspaces };
}

/** Leaves out the active workspace's id, whose late read would switch tabs under the user. */
export function retryReads({ settings, history, memory, isUnlocked, workspaces }: AppStores): void {
  for (const store of [settings, history, memory, isUnlocked, ...Object.values(workspaces)]) {
    store.retryRead();
  }
}

export function getActiveInput(stores: AppStores): CalculationInput {
  const workspaceId = stores.activeWorkspaceId.getState();
  const { angleUnit } = stores.settings.getState();
  return createInput(workspaceId, stores.workspaces[workspaceId].getState(), angleUnit);
}
