import type { AppStores } from './appStores';
import type { PersistentStore } from '../storage/persistentStore';
import type { LoadStatus } from '../storage/storageDefinition';
import { WORKSPACE_IDS } from '../workspace/workspaceId';

interface NamedStore {
  /** What the user calls the store's content. */
  readonly name: string;
  readonly store: Pick<PersistentStore<unknown>, 'statusStore'>;
}

/** More names than this would not read as one short sentence. */
const MAX_NAME_COUNT = 2;

export function describeLoadStatus(status: LoadStatus, name: string): string {
  switch (status) {
    case 'unreadable':
      return `Could not load ${name}. Nothing is deleted, and Rolloff will try again.`;
    case 'damaged':
      return `Could not load all of ${name}. The saved copy was damaged.`;
    case 'loaded':
      return `Recovered ${name}.`;
  }
}

function listNamedStores({
  memory,
  history,
  settings,
  workspaces,
  isUnlocked,
}: AppStores): NamedStore[] {
  return [
    { name: 'your stored values', store: memory },
    { name: 'your history', store: history },
    { name: 'your settings', store: settings },
    { name: 'your purchase record', store: isUnlocked },
    ...WORKSPACE_IDS.map((id) => ({ name: `workspace ${id}`, store: workspaces[id] })),
  ];
}

function describeStores(status: LoadStatus, namedStores: readonly NamedStore[]): string[] {
  const names = namedStores
    .filter(({ store }) => store.statusStore.getState().loadStatus === status)
    .map(({ name }) => name);
  if (names.length === 0) return [];
  const name = names.length > MAX_NAME_COUNT ? 'your saved data' : names.join(' and ');
  return [describeLoadStatus(status, name)];
}

/** Tells the user at once what failed to load, and later of each value that a retry reads. */
export function reportLoadStatuses(stores: AppStores, showMessage: (text: string) => void): void {
  const namedStores = listNamedStores(stores);
  const messages = [
    ...describeStores('damaged', namedStores),
    ...describeStores('unreadable', namedStores),
  ];
  if (messages.length > 0) showMessage(messages.join(' '));

  for (const { name, store } of namedStores) {
    store.statusStore.subscribe(({ loadStatus }, previous) => {
      if (loadStatus !== previous.loadStatus) showMessage(describeLoadStatus(loadStatus, name));
    });
  }
}
