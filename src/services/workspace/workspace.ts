import { DEFAULT_PLOT_STATE, type PlotState } from './plotState';
import { type EditorState, EMPTY_EDITOR_STATE } from '../editor/nodes';
import type { DecimalValue } from '../math/decimal/decimalValue';
import type { Variable } from '../variables/variable';

/** Snapshots in an undo stack. Past it, the oldest one is dropped. */
export const MAX_UNDO_DEPTH = 100;

/** The state that undo and redo restore. */
export interface WorkspaceSnapshot extends EditorState {
  /** Every number and formula that the user gave, the most recent first. */
  readonly variables: readonly Variable[];
}

export interface Workspace extends WorkspaceSnapshot {
  /** The top of each stack is at index 0. */
  readonly undoStack: readonly WorkspaceSnapshot[];
  readonly redoStack: readonly WorkspaceSnapshot[];
  /** The last finite result of "=". */
  readonly ans: DecimalValue | null;
  /** True from an "=" that gave a value until the next edit, cursor move or slider change. */
  readonly isFinal: boolean;
  readonly plot: PlotState;
}

export const EMPTY_WORKSPACE: Workspace = {
  ...EMPTY_EDITOR_STATE,
  variables: [],
  undoStack: [],
  redoStack: [],
  ans: null,
  isFinal: false,
  plot: DEFAULT_PLOT_STATE,
};
