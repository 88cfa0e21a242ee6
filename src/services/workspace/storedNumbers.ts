/** A letter that enters an expression has its most recent number, from the workspace or Memory. */
import union from 'lodash/union';

import { listShownVariables } from './shownVariables';
import { assignVariables } from './snapshotEdits';
import type { Workspace, WorkspaceSnapshot } from './workspace';
import {
  assignNumber,
  findVariable,
  getVariable,
  type NumberVariable,
  type StoredNumber,
} from '../variables/variable';

function supersedeInSnapshot(snapshot: WorkspaceSnapshot, symbolId: string): WorkspaceSnapshot {
  return findVariable(snapshot.variables, symbolId)?.kind === 'number'
    ? { ...snapshot, supersededIds: union(snapshot.supersededIds, [symbolId]) }
    : snapshot;
}

/** Records a Store under `symbolId`. It is more recent than every state that undo can restore. */
export function supersedeNumber(workspace: Workspace, symbolId: string): Workspace {
  return {
    ...workspace,
    ...supersedeInSnapshot(workspace, symbolId),
    undoStack: workspace.undoStack.map((snapshot) => supersedeInSnapshot(snapshot, symbolId)),
    redoStack: workspace.redoStack.map((snapshot) => supersedeInSnapshot(snapshot, symbolId)),
  };
}

/** Tells whether typing `symbolId` now would bring it into an expression that lacks it. */
export function isEnteringLetter(workspace: Workspace, symbolId: string): boolean {
  return workspace.isFinal || !findVariable(listShownVariables(workspace), symbolId);
}

/** Lists, as variables, the stored numbers that their letters would take on entering. */
export function listStoredVariables(
  { variables, supersededIds }: Pick<WorkspaceSnapshot, 'variables' | 'supersededIds'>,
  storedNumbers: readonly StoredNumber[],
): NumberVariable[] {
  return storedNumbers
    .filter(({ name }) => supersededIds.includes(name) || !findVariable(variables, name))
    .map(({ name, value }) => assignNumber(getVariable(variables, name), value));
}

/** Assigns the stored numbers of the letters that `snapshot` shows and `previous` does not. */
export function adoptStoredNumbers(
  snapshot: WorkspaceSnapshot,
  previous: WorkspaceSnapshot,
  storedNumbers: readonly StoredNumber[],
): WorkspaceSnapshot {
  const enteringNumbers = storedNumbers.filter(
    ({ name }) =>
      findVariable(listShownVariables(snapshot), name)?.kind === 'number' &&
      !findVariable(listShownVariables(previous), name),
  );
  if (enteringNumbers.length === 0) return snapshot;
  return assignVariables(snapshot, listStoredVariables(snapshot, enteringNumbers));
}
