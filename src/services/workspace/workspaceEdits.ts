import map from 'lodash/map';
import partition from 'lodash/partition';

import { type PlotState, resetPlotChoices, resetViewports } from './plotState';
import {
  assignVariables,
  deriveAllMarks,
  removeVariables,
  setEditorState,
  setExpression,
} from './snapshotEdits';
import {
  getEditorState,
  MAX_UNDO_DEPTH,
  type Workspace,
  type WorkspaceSnapshot,
} from './workspace';
import { isSameRow } from '../editor/isSameRow';
import type { CursorPath, Row } from '../editor/nodes';
import { isValidCursor } from '../editor/paths';
import type { AngleUnit } from '../expression/evaluation';
import { type DecimalValue, isFiniteValue } from '../math/decimal/decimalValue';
import { hasSameFormulas, isDefaultVariable, type Variable } from '../variables/variable';

function takeSnapshot(source: WorkspaceSnapshot): WorkspaceSnapshot {
  const { row, cursor, variables, supersededIds, openFormula } = source;
  return { row, cursor, variables, supersededIds, openFormula };
}

/** A plot keeps its zoom when only numbers change, and its switches until the expression is cleared. */
function getPlotState({ row, variables, plot }: Workspace, snapshot: WorkspaceSnapshot): PlotState {
  if (isSameRow(snapshot.row, row) && hasSameFormulas(snapshot.variables, variables)) return plot;
  return snapshot.row.length === 0 ? resetPlotChoices(plot) : resetViewports(plot);
}

function applySnapshot(
  workspace: Workspace,
  snapshot: WorkspaceSnapshot,
  undoStack: readonly WorkspaceSnapshot[],
  redoStack: readonly WorkspaceSnapshot[],
): Workspace {
  return {
    undoStack,
    redoStack,
    ans: workspace.ans,
    ansAngleUnit: null,
    isFinal: false,
    plot: getPlotState(workspace, snapshot),
    ...takeSnapshot(snapshot),
  };
}

/** Records one undo step, unless `edit` changes neither the expression nor a variable. */
export function commitEdit(workspace: Workspace, edit: WorkspaceSnapshot): Workspace {
  const snapshot = deriveAllMarks(edit, workspace);
  if (snapshot.variables === workspace.variables && isSameRow(snapshot.row, workspace.row)) {
    return { ...workspace, ...snapshot, row: workspace.row, isFinal: false };
  }
  const undoStack = workspace.undoStack.slice(0, MAX_UNDO_DEPTH - 1);
  undoStack.unshift(takeSnapshot(workspace));
  return applySnapshot(workspace, snapshot, undoStack, []);
}

export function undoEdit(workspace: Workspace): Workspace {
  const [snapshot, ...undoStack] = workspace.undoStack;
  if (!snapshot) return workspace;
  const redoStack = [takeSnapshot(workspace), ...workspace.redoStack];
  return applySnapshot(workspace, snapshot, undoStack, redoStack);
}

export function redoEdit(workspace: Workspace): Workspace {
  const [snapshot, ...redoStack] = workspace.redoStack;
  if (!snapshot) return workspace;
  const undoStack = [takeSnapshot(workspace), ...workspace.undoStack];
  return applySnapshot(workspace, snapshot, undoStack, redoStack);
}

/** Ignores an invalid `cursor`: a tap can be resolved against the layout of an earlier row. */
export function setCursor(workspace: Workspace, cursor: CursorPath): Workspace {
  const { row } = getEditorState(workspace);
  if (!isValidCursor(row, cursor)) return workspace;
  return commitEdit(workspace, setEditorState(workspace, { row, cursor }));
}

/** Replaces the expression and assigns its `variables`. A default one unsets its letter. */
export function loadExpression(
  workspace: Workspace,
  row: Row,
  variables: readonly Variable[],
): Workspace {
  const [unsetVariables, changes] = partition(variables, isDefaultVariable);
  const edit = assignVariables(setExpression(workspace, row), changes);
  const loaded = commitEdit(workspace, removeVariables(edit, map(unsetVariables, 'symbolId')));
  return isSameRow(loaded.row, workspace.row)
    ? loaded
    : { ...loaded, plot: resetPlotChoices(loaded.plot) };
}

/** Records that the expression has `value` under `angleUnit`. Only a finite value becomes Ans. */
export function markResultFinal(
  workspace: Workspace,
  value: DecimalValue | null,
  angleUnit: AngleUnit,
): Workspace {
  // A slow "=" can finish after a formula has been opened.
  const isFinal = workspace.openFormula === null;
  return value && isFiniteValue(value)
    ? { ...workspace, isFinal, ans: value, ansAngleUnit: angleUnit }
    : { ...workspace, isFinal, ansAngleUnit: null };
}
