import { type CursorPath, isStructure, type Row } from '@/src/services/editor/nodes';

/** Lists every cursor position, in the order in which the right arrow visits them. */
export function listCursorPaths(root: Row): CursorPath[] {
  const paths: CursorPath[] = [];
  function visitRow(row: Row, rowPath: readonly number[]): void {
    row.forEach((node, index) => {
      paths.push([...rowPath, index]);
      if (isStructure(node)) {
        node.slots.forEach((slot, slotIndex) => visitRow(slot, [...rowPath, index, slotIndex]));
      }
    });
    paths.push([...rowPath, row.length]);
  }
  visitRow(root, []);
  return paths;
}
