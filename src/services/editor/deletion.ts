import { deleteDegreeSign, isAtAngleEnd, isAtCompleteAngleEnd } from './angles';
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

/** Without the ° of a filled angle, or the bracket before it, a corrected angle would be radians. */
function isAngleTerminator(state: EditorState, previous: EditorNode): boolean {
  return previous.type === 'closeBracket'
    ? isAtAngleEnd(state)
    : isAtCompleteAngleEnd(offsetCursor(state, -1)) && !isDegreeSign(getNextNode(state));
}

/** Replaces the enclosing structure by `before` and `after`, with the cursor between them. */
function unwrapStructure(state: EditorState, before: Row, after: Row): EditorState {
  return insertAtCursor(replacePreviousNode(moveAfterStructure(state), []), before, after);
}

function deleteAfterNode(state: EditorState, previous: EditorNode): EditorState {
  const isFilledStructure = isStructure(previous) && !isEmptyStructure(previous);
  if (isFilledStructure || isAngleTerminator(state, previous)) {
    return moveHorizontally(state, 'left');
  }
  if (isEmptyPair(previous, getNextNode(state))) {
    const { before, after } = splitAtCursor(state);
    return joinAtCursor(state, before.slice(0, -1), after.slice(1));
  }
  if (previous.type === 'symbol' && hasOpenSubscript(previous)) {
    return closeSubscript(state);
  }
  if (previous.type === 'symbol' && previous.subscript) {
    return replacePreviousNode(state, [
      createSymbol(previous.name, previous.subscript.slice(0, -1)),
    ]);
  }
  return isDegreeSign(previous) ? deleteDegreeSign(state) : replacePreviousNode(state, []);
}

function deleteAtSlotStart(
  state: EditorState,
  { structure, slotIndex, slotName }: EnclosingSlot,
): EditorState {
  const { slots } = structure;
  if (isEmptyStructure(structure)) {
    return replacePreviousNode(moveAfterStructure(state), []);
  }
  if (slotName === 'denominator' || (slotName === 'numerator' && slots[slotIndex].length === 0)) {
    const [numerator, denominator] = slots;
    return unwrapStructure(state, numerator, denominator);
  }
  if (slotName === 'radicand') {
    return unwrapStructure(state, [], slots[slotIndex]);
  }
  return moveHorizontally(state, 'left');
}

export function deleteBackward(state: EditorState): EditorState {
  const previous = getPreviousNode(state);
  if (previous) {
    return deleteAfterNode(state, previous);
  }
  const slot = findEnclosingSlot(state);
  return slot ? deleteAtSlotStart(state, slot) : state;
}
