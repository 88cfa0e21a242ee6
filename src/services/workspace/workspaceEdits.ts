import isEqual from 'lodash/isEqual';

import { resetViewports } from './plotState';
import { MAX_UNDO_DEPTH, type Workspace, type WorkspaceSnapshot } from './workspace';
import { isSameRow } from '../editor/isSameRow';
import type { CursorPath, Row } from '../editor/nodes';
import { isValidCursor } from '../editor/paths';
import { type DecimalValue, isFiniteValue } from '../math/decimal/decimalValue';
import type { Slider } from '../variables/sliders/slider';
import { createSliderVariable, mergeVariables, type Variable } from '../variables/variable';

function takeSnapshot({ row, cursor, variables }: Workspace): WorkspaceSnapshot {
  return { row, cursor, variables };
}

function applySnapshot(
  { ans, plot }: Workspace,
  { row, cursor, variables }: WorkspaceSnapshot,
  undoStack: readonly WorkspaceSnapshot[],
  redoStack: readonly WorkspaceSnapshot[],
): Workspace {
  return {
    row,
    cursor,
    variables,
    undoStack,
    redoStack,
    ans,
    isFinal: false,
    plot: resetViewports(plot),
  };
}

/** Ignores an invalid `cursor`: a tap can be resolved against the layout of an earlier row. */
export function setCursor(workspace: Workspace, cursor: CursorPath): Workspace {
  const isUnchanged = !workspace.isFinal && isEqual(cursor, workspace.cursor);
  return isUnchanged || !isValidCursor(workspace.row, cursor)
    ? workspace
    : { ...workspace, cursor, isFinal: false };
}

/** Records one undo step, unless only the cursor changes. */
export function commitEdit(workspace: Workspace, edit: WorkspaceSnapshot): Workspace {
  const { row, cursor, variables } = edit;
  if (isSameRow(row, workspace.row) && isEqual(variables, workspace.variables)) {
    return setCursor(workspace, cursor);
  }
  const undoStack = workspace.undoStack.slice(0, MAX_UNDO_DEPTH - 1);
  undoStack.unshift(takeSnapshot(workspace));
  return applySnapshot(workspace, { row, cursor, variables }, undoStack, []);
}

/** Replaces the expression and its variables in one undo step. */
export function loadExpression(
  workspace: Workspace,
  row: Row,
  variables: readonly Variable[],
): Workspace {
  return commitEdit(workspace, {
    row,
    cursor: [row.length],
    variables: mergeVariables(workspace.variables, variables),
  });
}

export function undoEdit(workspace: Workspace): Workspace {
  const [snapshot, ...undoStack] = workspace.undoStack;
  if (!snapshot) {
    return workspace;
  }
  const redoStack = [takeSnapshot(workspace), ...workspace.redoStack];
  return applySnapshot(workspace, snapshot, undoStack, redoStack);
}

export function redoEdit(workspace: Workspace): Workspace {
  const [snapshot, ...redoStack] = workspace.redoStack;
  if (!snapshot) {
    return workspace;
  }
  const undoStack = [takeSnapshot(workspace), ...workspace.undoStack];
  return applySnapshot(workspace, snapshot, undoStack, redoStack);
}

/** Replaces the slider that has the same `symbolId`. It is not an undo step. */
export function setSlider(workspace: Workspace, slider: Slider): Workspace {
  const variables = mergeVariables(workspace.variables, [createSliderVariable(slider)]);
  return { ...workspace, variables, isFinal: false };
}

export function markResultFinal(workspace: Workspace, value: DecimalValue): Workspace {
  return { ...workspace, isFinal: true, ans: isFiniteValue(value) ? value : workspace.ans };
}
