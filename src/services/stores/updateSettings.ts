import type { AppStores } from './appStores';
import type { Settings } from '../settings/settings';
import { updateStore } from '../storage/updateStore';
import { applyDefaultRanges } from '../workspace/plotState';

/** A changed default range also replaces any zoom that would hide it. */
export function updateSettings(stores: AppStores, changes: Partial<Settings>): void {
  const previousSettings = stores.settings.getState();
  const settings = { ...previousSettings, ...changes };
  updateStore(stores.settings, () => settings);
  for (const workspaceStore of Object.values(stores.workspaces)) {
    updateStore(workspaceStore, (workspace) => {
      const plot = applyDefaultRanges(workspace.plot, settings, previousSettings);
      return plot === workspace.plot ? workspace : { ...workspace, plot };
    });
  }
}
