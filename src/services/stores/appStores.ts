import { createStore, type StoreApi } from 'zustand/vanilla';

import { HISTORY_STORAGE, type History } from '../history/history';
import { MEMORY_STORAGE, type Memory } from '../memory/memory';
import { UNLOCKED_STORAGE } from '../purchase/unlockedStorage';
import { type Settings, SETTINGS_STORAGE } from '../settings/settings';
import { loadValue } from '../storage/loadValue';
import type { StorageDefinition, KeyValueStore } from '../storage/storageDefinition';
import { createValueWriter } from '../storage/valueWriter';
import type { WriteQueue } from '../storage/writeQueue';
import { listUsedVariables } from '../variables/usedVariables';
import type { CalculationInput } from '../workspace/calculationInput';
import type { Workspace } from '../workspace/workspace';
import { WORKSPACE_IDS, type WorkspaceId } from '../workspace/workspaceId';
import { ACTIVE_WORKSPACE_STORAGE, createWorkspaceStorage } from '../workspace/workspaceStorage';

/** One store for each storage key. */
export interface AppStores {
  readonly settings: StoreApi<Settings>;
  readonly history: StoreApi<History>;
  readonly memory: StoreApi<Memory>;
  readonly isUnlocked: StoreApi<boolean>;
  readonly activeWorkspaceId: StoreApi<WorkspaceId>;
  readonly workspaces: Readonly<Record<WorkspaceId, StoreApi<Workspace>>>;
}

/** Loads every store from `storage`. Each later change is saved through `writeQueue`. */
export async function loadAppStores(
  storage: KeyValueStore,
  writeQueue: WriteQueue,
): Promise<AppStores> {
  async function loadStore<Value>(definition: StorageDefinition<Value>): Promise<StoreApi<Value>> {
    const loadResult = await loadValue(storage, definition);
    const store = createStore(() => loadResult.value);
    const writeValue = createValueWriter(storage, definition, loadResult);
    const writeCurrentValue = (): Promise<void> => writeValue(store.getState());
    store.subscribe(() => writeQueue.scheduleWrite(writeCurrentValue));
    return store;
  }

  const [settings, history, memory, isUnlocked, activeWorkspaceId, [first, second, third, fourth]] =
    await Promise.all([
      loadStore(SETTINGS_STORAGE),
      loadStore(HISTORY_STORAGE),
      loadStore(MEMORY_STORAGE),
      loadStore(UNLOCKED_STORAGE),
      loadStore(ACTIVE_WORKSPACE_STORAGE),
      Promise.all(WORKSPACE_IDS.map((id) => loadStore(createWorkspaceStorage(id)))),
    ]);
  const workspaces = { 1: first, 2: second, 3: third, 4: fourth };
  return { settings, history, memory, isUnlocked, activeWorkspaceId, workspaces };
}

export function getActiveInput(stores: AppStores): CalculationInput {
  const workspaceId = stores.activeWorkspaceId.getState();
  const { row, variables } = stores.workspaces[workspaceId].getState();
  return {
    workspaceId,
    row,
    variables: listUsedVariables(row, variables),
    angleUnit: stores.settings.getState().angleUnit,
  };
}
