import isEqual from 'lodash/isEqual';

import type { AppStores } from './appStores';
import { evaluateRow } from '../expression/evaluateRow';
import { createHistoryEntry } from '../history/createHistoryEntry';
import { type HistoryEntry, updateHistoryEntry } from '../history/history';
import { updateStore } from '../storage/updateStore';
import { createInput } from '../workspace/calculationInput';
import type { Workspace } from '../workspace/workspace';
import { WORKSPACE_IDS, type WorkspaceId } from '../workspace/workspaceId';

/**
 * Returns a function that writes to History the variables tuned since this call, or since its own
 * last call. It covers every workspace, because a plot's legend switches between them.
 */
export function trackTunedPlots({ workspaces, history, settings }: AppStores): () => void {
  const listWorkspaces = (): Workspace[] => WORKSPACE_IDS.map((id) => workspaces[id].getState());
  let openedWorkspaces = listWorkspaces();

  function createPlotEntry(workspaceId: WorkspaceId, workspace: Workspace): HistoryEntry | null {
    const { angleUnit, sigDigits } = settings.getState();
    const input = createInput(workspaceId, workspace, angleUnit);
    const evaluation = evaluateRow(input, 'live');
    return evaluation.status === 'plot' ? createHistoryEntry(input, evaluation, sigDigits) : null;
  }

  function updateEntry(workspaceId: WorkspaceId, opened: Workspace, tuned: Workspace): void {
    if (opened.variables === tuned.variables) return;
    const openedEntry = createPlotEntry(workspaceId, opened);
    const tunedEntry = createPlotEntry(workspaceId, tuned);
    if (!openedEntry || !tunedEntry || isEqual(openedEntry.variables, tunedEntry.variables)) return;
    updateStore(history, (entries) => updateHistoryEntry(entries, openedEntry, tunedEntry));
  }

  return () => {
    const tunedWorkspaces = listWorkspaces();
    WORKSPACE_IDS.forEach((workspaceId, index) =>
      updateEntry(workspaceId, openedWorkspaces[index], tunedWorkspaces[index]),
    );
    openedWorkspaces = tunedWorkspaces;
  };
}
