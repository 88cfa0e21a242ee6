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

/** Records a Store under `symbolId`. It is more recent than every state that undo can restore. */
export function supersedeNumber(workspace: Workspace, symbolId: string): Workspace {
  function markSuperseded<State extends WorkspaceSnapshot>(state: State): State {
    return { ...state, supersededIds: union(state.supersededIds, [symbolId]) };
  }
  return {
    ...markSuperseded(workspace),
    undoStack: workspace.undoStack.map(markSuperseded),
    redoStack: workspace.redoStack.map(markSuperseded),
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
    .filter(({ name }) => {
      const variable = findVariable(variables, name);
      return !variable || (variable.kind === 'number' && supersededIds.includes(name));
    })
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
