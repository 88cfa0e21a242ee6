import {
  type CursorPath,
  type EditorState,
  isStructure,
  type NodePath,
  type Row,
  type Structure,
} from './nodes';

function findRowAtPath(root: Row, path: readonly number[]): Row | undefined {
  let row: Row | undefined = root;
  for (let offset = 0; row && offset + 1 < path.length; offset += 2) {
    const node: Row[number] | undefined = row[path[offset]];
    row = node && isStructure(node) ? node.slots[path[offset + 1]] : undefined;
  }
  return row;
}

/** Returns the row that holds a `NodePath` or a `CursorPath`. */
export function getRowAtPath(root: Row, path: readonly number[]): Row {
  const row = findRowAtPath(root, path);
  if (!row) {
    throw new RangeError(`path [${path.join(', ')}] does not address a row`);
  }
  return row;
}

/**
 * Returns a copy of `root` with `row` in place of the row that holds `cursor`, which is read from
 * `offset` on. Nodes off the path keep their identity.
 */
export function replaceRowAtPath(root: Row, cursor: CursorPath, row: Row, offset = 0): Row {
  if (offset === cursor.length - 1) {
    return row;
  }
  const nodeIndex = cursor[offset];
  const slotIndex = cursor[offset + 1];
  const structure = root[nodeIndex] as Structure;
  const slots = structure.slots.slice();
  slots[slotIndex] = replaceRowAtPath(slots[slotIndex], cursor, row, offset + 2);
  const nodes = root.slice();
  nodes[nodeIndex] = { type: structure.type, slots };
  return nodes;
}

export function isValidCursor(root: Row, cursor: CursorPath): boolean {
  const row = findRowAtPath(root, cursor);
  const index = cursor[cursor.length - 1];
  return (
    cursor.length % 2 === 1 &&
    row !== undefined &&
    Number.isInteger(index) &&
    index >= 0 &&
    index <= row.length
  );
}

/** Replaces `removeCount` nodes, from `path` on, by `nodes`. */
export interface Splice {
  readonly path: NodePath;
  readonly removeCount: number;
  readonly nodes: Row;
}

/** The cursor stays with its neighbours, and before any nodes inserted at its position. */
export function applySplice(
  { row, cursor }: EditorState,
  { path, removeCount, nodes }: Splice,
): EditorState {
  const level = path.length - 1;
  const splicedRow = getRowAtPath(row, path).slice();
  splicedRow.splice(path[level], removeCount, ...nodes);

  const isInRow = path.slice(0, level).every((index, offset) => index === cursor[offset]);
  const isInStructure = cursor.length > path.length;
  const isAfterSplice =
    cursor[level] > path[level] || (cursor[level] === path[level] && isInStructure);
  const nextCursor = cursor.slice();
  if (isInRow && isAfterSplice) nextCursor[level] += nodes.length - removeCount;
  return { row: replaceRowAtPath(row, path, splicedRow), cursor: nextCursor };
}
