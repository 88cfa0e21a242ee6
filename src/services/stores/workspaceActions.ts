import type { StoreApi } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import type { CursorPath, Row } from '../editor/nodes';
import type { DecimalValue } from '../math/decimal/decimalValue';
import { updateStore } from '../storage/updateStore';
import type { Slider } from '../variables/sliders/slider';
import type { Variable } from '../variables/variable';
import type { PlotState } from '../workspace/plotState';
import type { Workspace } from '../workspace/workspace';
import {
  loadExpression,
  markResultFinal,
  redoEdit,
  setCursor,
  setSlider,
  undoEdit,
} from '../workspace/workspaceEdits';
import type { WorkspaceId } from '../workspace/workspaceId';
import {
  type InputResult,
  insertNodes,
  pressKey,
  type WorkspaceKeyId,
} from '../workspace/workspaceInput';

/** Each action applies to the workspace that is active when it is called. */
export interface WorkspaceActions {
  readonly selectWorkspace: (workspaceId: WorkspaceId) => void;
  readonly pressKey: (keyId: WorkspaceKeyId) => void;
  readonly setCursor: (cursor: CursorPath) => void;
  /** Returns false when the insertion is refused. */
  readonly insertNodes: (row: Row) => boolean;
  readonly loadExpression: (row: Row, variables: readonly Variable[]) => void;
  readonly undoEdit: () => void;
  readonly redoEdit: () => void;
  readonly setSlider: (slider: Slider) => void;
  readonly updatePlotState: (getNextState: (plotState: PlotState) => PlotState) => void;
  readonly markResultFinal: (value: DecimalValue) => void;
}

/** `onRefuse` receives the user's message for an edit that exceeds a size limit. */
export function createWorkspaceActions(
  stores: Pick<AppStores, 'activeWorkspaceId' | 'workspaces'>,
  onRefuse: (message: string) => void,
): WorkspaceActions {
  function getActiveStore(): StoreApi<Workspace> {
    return stores.workspaces[stores.activeWorkspaceId.getState()];
  }

  function updateWorkspace(transition: (workspace: Workspace) => Workspace): void {
    updateStore(getActiveStore(), transition);
  }

  function applyInput(transition: (workspace: Workspace) => InputResult): boolean {
    const result = transition(getActiveStore().getState());
    if (result.status === 'refused') {
      onRefuse(result.message);
      return false;
    }
    updateWorkspace(() => result.workspace);
    return true;
  }

  return {
    selectWorkspace: (workspaceId) => updateStore(stores.activeWorkspaceId, () => workspaceId),
    pressKey: (keyId) => applyInput((workspace) => pressKey(workspace, keyId)),
    setCursor: (cursor) => updateWorkspace((workspace) => setCursor(workspace, cursor)),
    insertNodes: (row) => applyInput((workspace) => insertNodes(workspace, row)),
    loadExpression: (row, variables) =>
      updateWorkspace((workspace) => loadExpression(workspace, row, variables)),
    undoEdit: () => updateWorkspace(undoEdit),
    redoEdit: () => updateWorkspace(redoEdit),
    setSlider: (slider) => updateWorkspace((workspace) => setSlider(workspace, slider)),
    updatePlotState: (getNextState) =>
      updateWorkspace((workspace) => ({ ...workspace, plot: getNextState(workspace.plot) })),
    markResultFinal: (value) => updateWorkspace((workspace) => markResultFinal(workspace, value)),
  };
}
