import {
  type CursorPath,
  type EditorNode,
  type EditorState,
  type Row,
  SLOT_NAMES,
  type SlotName,
  type Structure,
} from './nodes';
import { getRowAtPath, replaceRowAtPath } from './paths';

/** The nodes of the cursor's row on each side of the cursor. */
export interface SplitRow {
  readonly before: Row;
  readonly after: Row;
}

export interface EnclosingSlot {
  readonly structure: Structure;
  readonly slotIndex: number;
  readonly slotName: SlotName;
}

export function getCursorIndex({ cursor }: EditorState): number {
  return cursor[cursor.length - 1];
}

function replaceCursorIndex(cursor: CursorPath, index: number): CursorPath {
  const nextCursor = cursor.slice();
  nextCursor[cursor.length - 1] = index;
  return nextCursor;
}

export function splitAtCursor(state: EditorState): SplitRow {
  const row = getRowAtPath(state.row, state.cursor);
  const index = getCursorIndex(state);
  return { before: row.slice(0, index), after: row.slice(index) };
}

/** Replaces the cursor's row by `before` and `after`, with the cursor between them. */
export function joinAtCursor(state: EditorState, before: Row, after: Row): EditorState {
  return {
    row: replaceRowAtPath(state.row, state.cursor, before.concat(after)),
    cursor: replaceCursorIndex(state.cursor, before.length),
  };
}

/** Inserts `leadingNodes` before the cursor and `trailingNodes` after it. */
export function insertAtCursor(
  state: EditorState,
  leadingNodes: Row,
  trailingNodes: Row = [],
): EditorState {
  const index = getCursorIndex(state);
  const nodes = getRowAtPath(state.row, state.cursor).slice();
  nodes.splice(index, 0, ...leadingNodes.concat(trailingNodes));
  return {
    row: replaceRowAtPath(state.row, state.cursor, nodes),
    cursor: replaceCursorIndex(state.cursor, index + leadingNodes.length),
  };
}

export function replacePreviousNode(state: EditorState, nodes: Row): EditorState {
  const { before, after } = splitAtCursor(state);
  return joinAtCursor(state, before.slice(0, -1).concat(nodes), after);
}

export function getPreviousNode(state: EditorState): EditorNode | undefined {
  return getRowAtPath(state.row, state.cursor)[getCursorIndex(state) - 1];
}

export function getNextNode(state: EditorState): EditorNode | undefined {
  return getRowAtPath(state.row, state.cursor)[getCursorIndex(state)];
}

/** Returns the slot that holds the cursor, or null in the root row. */
export function findEnclosingSlot({ row, cursor }: EditorState): EnclosingSlot | null {
  if (cursor.length === 1) {
    return null;
  }
  const nodeIndex = cursor[cursor.length - 3];
  const slotIndex = cursor[cursor.length - 2];
  const structure = getRowAtPath(row, cursor.slice(0, -2))[nodeIndex] as Structure;
  return { structure, slotIndex, slotName: SLOT_NAMES[structure.type][slotIndex] };
}

/** Moves the cursor over `offset` nodes of its row without entering any. */
export function offsetCursor(state: EditorState, offset: number): EditorState {
  return {
    row: state.row,
    cursor: replaceCursorIndex(state.cursor, getCursorIndex(state) + offset),
  };
}

/** Moves the cursor to `index` in a slot of the structure that follows it. */
export function enterSlot(state: EditorState, slotIndex: number, index = 0): EditorState {
  return { row: state.row, cursor: [...state.cursor, slotIndex, index] };
}

export function moveBeforeStructure({ row, cursor }: EditorState): EditorState {
  return { row, cursor: cursor.slice(0, -2) };
}

export function moveAfterStructure(state: EditorState): EditorState {
  return offsetCursor(moveBeforeStructure(state), 1);
}
