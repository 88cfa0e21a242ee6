import type { StoreApi } from 'zustand/vanilla';

import type { AppStores } from './appStores';
import type { CursorPath, Row } from '../editor/nodes';
import type { AngleUnit } from '../expression/evaluation';
import type { DecimalValue } from '../math/decimal/decimalValue';
import { updateStore } from '../storage/updateStore';
import type { Variable } from '../variables/variable';
import { nameExpression } from '../workspace/naming';
import { supersedeNumber } from '../workspace/storedNumbers';
import {
  closeFormula,
  deleteVariable,
  editFormula,
  loadExample,
  setNumber,
  setVariables,
} from '../workspace/variableEdits';
import type { Workspace } from '../workspace/workspace';
import { loadExpression, redoEdit, setCursor, undoEdit } from '../workspace/workspaceEdits';
import type { WorkspaceId } from '../workspace/workspaceId';
import {
  checkLimits,
  type InputResult,
  insertNodes,
  pressKey,
  refreshAns,
  type WorkspaceKeyId,
} from '../workspace/workspaceInput';

/**
 * Each action applies to the workspace that is active when it is called, and is at most one undo
 * step. Those that return a boolean return false when they are refused.
 */
export interface WorkspaceActions {
  readonly selectWorkspace: (workspaceId: WorkspaceId) => void;
  readonly pressKey: (keyId: WorkspaceKeyId) => void;
  readonly setCursor: (cursor: CursorPath) => void;
  readonly insertNodes: (row: Row, variables?: readonly Variable[]) => boolean;
  readonly loadExpression: (row: Row, variables: readonly Variable[]) => boolean;
  readonly loadExample: (row: Row, defaults: readonly Variable[]) => void;
  readonly undoEdit: () => void;
  readonly redoEdit: () => void;
  readonly setVariables: (variables: readonly Variable[]) => boolean;
  readonly setNumber: (symbolId: string, value: DecimalValue) => boolean;
  readonly deleteVariable: (symbolId: string) => void;
  readonly nameExpression: (symbolId: string) => boolean;
  readonly editFormula: (symbolId: string) => void;
  readonly closeFormula: () => void;
  /** Tells every workspace that Memory has just stored a number under `symbolId`. */
  readonly supersedeNumbers: (symbolId: string) => void;
}

/** `onRefuse` receives the user's message for a refused edit. */
export function createWorkspaceActions(
  stores: Pick<AppStores, 'activeWorkspaceId' | 'workspaces' | 'memory' | 'settings'>,
  onRefuse: (message: string) => void,
): WorkspaceActions {
  const getMemory = stores.memory.getState;

  function getAngleUnit(): AngleUnit {
    return stores.settings.getState().angleUnit;
  }

  function getActiveStore(): StoreApi<Workspace> {
    return stores.workspaces[stores.activeWorkspaceId.getState()];
  }

  function updateWorkspace(transition: (workspace: Workspace) => Workspace): void {
    updateStore(getActiveStore(), (workspace) => transition(refreshAns(workspace, getAngleUnit())));
  }

  function applyInput(transition: (workspace: Workspace) => InputResult): boolean {
    const result = transition(refreshAns(getActiveStore().getState(), getAngleUnit()));
    if (result.status === 'refused') onRefuse(result.message);
    else updateStore(getActiveStore(), () => result.workspace);
    return result.status === 'applied';
  }

  function applyWithinLimits(transition: (workspace: Workspace) => Workspace): boolean {
    return applyInput((workspace) => checkLimits(workspace, transition(workspace)));
  }

  function supersedeNumbers(symbolId: string): void {
    for (const store of Object.values(stores.workspaces)) {
      updateStore(store, (workspace) => supersedeNumber(workspace, symbolId));
    }
  }

  return {
    selectWorkspace: (workspaceId) => updateStore(stores.activeWorkspaceId, () => workspaceId),
    pressKey: (keyId) => applyInput((workspace) => pressKey(workspace, keyId, getMemory())),
    setCursor: (cursor) => updateWorkspace((workspace) => setCursor(workspace, cursor)),
    insertNodes: (row, variables) =>
      applyInput((workspace) => insertNodes(workspace, row, variables, getMemory())),
    loadExpression: (row, variables) =>
      applyWithinLimits((workspace) => loadExpression(closeFormula(workspace), row, variables)),
    loadExample: (row, defaults) =>
      applyWithinLimits((workspace) => loadExample(workspace, row, defaults, getMemory())),
    undoEdit: () => updateWorkspace(undoEdit),
    redoEdit: () => updateWorkspace(redoEdit),
    setVariables: (variables) =>
      applyWithinLimits((workspace) => setVariables(workspace, variables)),
    setNumber: (symbolId, value) =>
      applyWithinLimits((workspace) => setNumber(workspace, symbolId, value)),
    deleteVariable: (symbolId) =>
      updateWorkspace((workspace) => deleteVariable(workspace, symbolId)),
    nameExpression: (symbolId) =>
      applyInput((workspace) => nameExpression(workspace, symbolId, getAngleUnit())),
    editFormula: (symbolId) =>
      applyWithinLimits((workspace) => editFormula(workspace, symbolId, getMemory())),
    closeFormula: () => updateWorkspace(closeFormula),
    supersedeNumbers,
  };
}
