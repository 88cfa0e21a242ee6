import { DEFAULT_PLOT_STATE, type PlotState } from './plotState';
import { type EditorState, EMPTY_EDITOR_STATE } from '../editor/nodes';
import type { AngleUnit } from '../expression/evaluation';
import type { DecimalValue } from '../math/decimal/decimalValue';
import type { NumberVariable, Variable } from '../variables/variable';

/** Snapshots in an undo stack. Past it, the oldest one is dropped. */
export const MAX_UNDO_DEPTH = 100;

/** The formula that the editor shows instead of the expression. Each edit updates its variable. */
interface OpenFormula extends EditorState {
  readonly symbolId: string;
  /** The number that the letter stood for on opening, and stands for whenever `row` is empty. */
  readonly previousNumber: NumberVariable | null;
}

/** The state that undo and redo restore. `row` and `cursor` always belong to the expression. */
export interface WorkspaceSnapshot extends EditorState {
  /** Every number and formula that the user gave, the most recent first. */
  readonly variables: readonly Variable[];
  /** The letters that Store has taken since the workspace last set them. */
  readonly supersededIds: readonly string[];
  readonly openFormula: OpenFormula | null;
}

export interface Workspace extends WorkspaceSnapshot {
  /** The top of each stack is at index 0. */
  readonly undoStack: readonly WorkspaceSnapshot[];
  readonly redoStack: readonly WorkspaceSnapshot[];
  /** The last finite result of "=". */
  readonly ans: DecimalValue | null;
  /** The angle unit under which `ans` is the value of the present expression, if it is. */
  readonly ansAngleUnit: AngleUnit | null;
  /** True from "=" or Name until the next edit, cursor move or change to a variable. */
  readonly isFinal: boolean;
  readonly plot: PlotState;
}

export const EMPTY_WORKSPACE: Workspace = {
  ...EMPTY_EDITOR_STATE,
  variables: [],
  supersededIds: [],
  openFormula: null,
  undoStack: [],
  redoStack: [],
  ans: null,
  ansAngleUnit: null,
  isFinal: false,
  plot: DEFAULT_PLOT_STATE,
};

/** Returns the row and cursor that the editor shows and the keys change. */
export function getEditorState(snapshot: WorkspaceSnapshot): EditorState {
  return snapshot.openFormula ?? snapshot;
}
