import { isAtCompleteAngleEnd } from './angles';
import { isOpeningBracket } from './brackets';
import {
  type EnclosingSlot,
  findEnclosingSlot,
  getNextNode,
  getPreviousNode,
  insertAtCursor,
  joinAtCursor,
  moveAfterStructure,
  offsetCursor,
  replacePreviousNode,
  splitAtCursor,
} from './cursor';
import { moveHorizontally } from './movement';
import {
  type EditorNode,
  type EditorState,
  isStructure,
  type Row,
  SLOT_NAMES,
  type Structure,
} from './nodes';
import { closeSubscript, hasOpenSubscript } from './subscripts';
import { createSymbol, isDegreeSign, isOperator } from './tokens';

type DeletionMethod =
  | { readonly type: 'moveLeft' }
  | { readonly type: 'removeNode' }
  /** Removes the nodes on both sides of the cursor. */
  | { readonly type: 'removePair' }
  | { readonly type: 'closeSubscript' }
  | { readonly type: 'shortenSubscript'; readonly name: string; readonly subscript: string }
  /** Replaces the enclosing structure by `before` and `after`, with the cursor between them. */
  | { readonly type: 'unwrapStructure'; readonly before: Row; readonly after: Row };

/** A bound variable does not count as content, since the template supplies one. */
function isEmptyStructure({ type, slots }: Structure): boolean {
  return slots.every((slot, index) => slot.length === 0 || SLOT_NAMES[type][index] === 'variable');
}

function isEmptyPair(previous: EditorNode, next: EditorNode | undefined): boolean {
  return (
    (isOperator(previous, '∠') && isDegreeSign(next)) ||
    (isOpeningBracket(previous) && next?.type === 'closeBracket')
  );
}

function selectMethodAfterNode(node: EditorNode): DeletionMethod {
  if (node.type === 'symbol' && hasOpenSubscript(node)) {
    return { type: 'closeSubscript' };
  }
  if (node.type === 'symbol' && node.subscript) {
    return { type: 'shortenSubscript', name: node.name, subscript: node.subscript };
  }
  return isStructure(node) && !isEmptyStructure(node)
    ? { type: 'moveLeft' }
    : { type: 'removeNode' };
}

function selectMethodAtSlotStart({
  structure,
  slotIndex,
  slotName,
}: EnclosingSlot): DeletionMethod {
  const { slots } = structure;
  if (isEmptyStructure(structure)) {
    return { type: 'unwrapStructure', before: [], after: [] };
  }
  if (slotName === 'denominator' || (slotName === 'numerator' && slots[slotIndex].length === 0)) {
    const [numerator, denominator] = slots;
    return { type: 'unwrapStructure', before: numerator, after: denominator };
  }
  if (slotName === 'radicand') {
    return { type: 'unwrapStructure', before: [], after: slots[slotIndex] };
  }
  return { type: 'moveLeft' };
}

function selectDeletionMethod(state: EditorState): DeletionMethod {
  const previous = getPreviousNode(state);
  if (!previous) {
    const slot = findEnclosingSlot(state);
    return slot ? selectMethodAtSlotStart(slot) : { type: 'moveLeft' };
  }
  // A filled angle is entered like a structure. Without its °, a corrected angle would be radians.
  if (isAtCompleteAngleEnd(offsetCursor(state, -1))) {
    return { type: 'moveLeft' };
  }
  return isEmptyPair(previous, getNextNode(state))
    ? { type: 'removePair' }
    : selectMethodAfterNode(previous);
}

export function deleteBackward(state: EditorState): EditorState {
  const method = selectDeletionMethod(state);
  switch (method.type) {
    case 'moveLeft':
      return moveHorizontally(state, 'left');
    case 'removeNode':
      return replacePreviousNode(state, []);
    case 'removePair': {
      const { before, after } = splitAtCursor(state);
      return joinAtCursor(state, before.slice(0, -1), after.slice(1));
    }
    case 'closeSubscript':
      return closeSubscript(state);
    case 'shortenSubscript':
      return replacePreviousNode(state, [createSymbol(method.name, method.subscript.slice(0, -1))]);
    case 'unwrapStructure':
      return insertAtCursor(
        replacePreviousNode(moveAfterStructure(state), []),
        method.before,
        method.after,
      );
  }
}
