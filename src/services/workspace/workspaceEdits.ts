import isEqual from 'lodash/isEqual';

import { resetViewports } from './plotState';
import { MAX_UNDO_DEPTH, type Workspace, type WorkspaceSnapshot } from './workspace';
import { isSameRow } from '../editor/isSameRow';
import type { CursorPath, Row } from '../editor/nodes';
import { isValidCursor } from '../editor/paths';
import { listParameters } from '../expression/listParameters';
import { type Complex, isFiniteComplex } from '../math/complex';
import { type Slider, syncSliders } from '../variables/sliders/slider';

function takeSnapshot({ row, cursor, sliders }: Workspace): WorkspaceSnapshot {
  return { row, cursor, sliders };
}

function applySnapshot(
  { ans, plot }: Workspace,
  { row, cursor, sliders }: WorkspaceSnapshot,
  undoStack: readonly WorkspaceSnapshot[],
  redoStack: readonly WorkspaceSnapshot[],
): Workspace {
  return {
    row,
    cursor,
    sliders,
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

/** Records one undo step, unless only the cursor changes. Sliders follow the row's parameters. */
export function commitEdit(workspace: Workspace, edit: WorkspaceSnapshot): Workspace {
  const { row, cursor } = edit;
  if (isSameRow(row, workspace.row) && isEqual(edit.sliders, workspace.sliders)) {
    return setCursor(workspace, cursor);
  }
  const sliders = syncSliders(listParameters(row), edit.sliders);
  const undoStack = workspace.undoStack.slice(0, MAX_UNDO_DEPTH - 1);
  undoStack.unshift(takeSnapshot(workspace));
  return applySnapshot(workspace, { row, cursor, sliders }, undoStack, []);
}

/** Replaces the expression and its sliders in one undo step. */
export function loadExpression(
  workspace: Workspace,
  row: Row,
  sliders: readonly Slider[],
): Workspace {
  return commitEdit(workspace, { row, cursor: [row.length], sliders });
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
  const sliders = workspace.sliders.map((current) =>
    current.symbolId === slider.symbolId ? slider : current,
  );
  return { ...workspace, sliders, isFinal: false };
}

export function markResultFinal(workspace: Workspace, value: Complex): Workspace {
  return { ...workspace, isFinal: true, ans: isFiniteComplex(value) ? value : workspace.ans };
}
