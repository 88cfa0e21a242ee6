import { type CursorPath, isStructure, type Row, type Structure } from './nodes';

/** Pairs of (node index, slot index) from the root row down to a nested row. */
type RowPath = readonly number[];

function findRowAtPath(root: Row, path: readonly number[]): Row | undefined {
  let row: Row | undefined = root;
  for (let offset = 0; row && offset + 1 < path.length; offset += 2) {
    const node: Row[number] | undefined = row[path[offset]];
    row = node && isStructure(node) ? node.slots[path[offset + 1]] : undefined;
  }
  return row;
}

/** Returns the row at a `RowPath`, or the row that holds a `NodePath` or a `CursorPath`. */
export function getRowAtPath(root: Row, path: readonly number[]): Row {
  const row = findRowAtPath(root, path);
  if (!row) {
    throw new RangeError(`path [${path.join(', ')}] does not address a row`);
  }
  return row;
}

/** Returns a copy of `root` with `row` at `rowPath`. Nodes off the path keep their identity. */
export function replaceRowAtPath(root: Row, rowPath: RowPath, row: Row): Row {
  function rebuildRow(currentRow: Row, offset: number): Row {
    if (offset === rowPath.length) {
      return row;
    }
    const nodeIndex = rowPath[offset];
    const slotIndex = rowPath[offset + 1];
    const structure = currentRow[nodeIndex] as Structure;
    const slots = structure.slots.slice();
    slots[slotIndex] = rebuildRow(slots[slotIndex], offset + 2);
    const nodes = currentRow.slice();
    nodes[nodeIndex] = { type: structure.type, slots };
    return nodes;
  }
  return rebuildRow(root, 0);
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
