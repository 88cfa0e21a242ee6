import isEqual from 'lodash/isEqual';

import { type EditorNode, isStructure, type Row } from './nodes';

function isSameNode(left: EditorNode, right: EditorNode): boolean {
  if (left === right) {
    return true;
  }
  return isStructure(left) && isStructure(right)
    ? left.type === right.type &&
        left.slots.every((slot, index) => isSameRow(slot, right.slots[index]))
    : isEqual(left, right);
}

/** Compares by value. `isEqual` on whole rows is quadratic in depth, because it tracks cycles. */
export function isSameRow(left: Row, right: Row): boolean {
  if (left.length !== right.length) return false;
  // Hermes limits nested calls through built-ins, so a second `every` per level could overflow.
  for (let index = 0; index < left.length; index++) {
    if (!isSameNode(left[index], right[index])) return false;
  }
  return true;
}
