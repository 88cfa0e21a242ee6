import { isAtAngleEnd, leaveAngle } from './angles';
import { hasUnclosedBracket } from './brackets';
import {
  findEnclosingSlot,
  getCursorIndex,
  getNextNode,
  insertAtCursor,
  moveAfterStructure,
  offsetCursor,
  splitAtCursor,
} from './cursor';
import { removeSuppliedDegreeSign } from './degreeSign';
import { leaveSlot } from './movement';
import type { EditorState, SlotName, StructureType, Token } from './nodes';
import { getRowAtPath } from './paths';
import { CLOSE_BRACKET } from './tokens';

/** The slots that a structure draws inside brackets of its own. */
const BRACKETED_SLOTS: Partial<Record<StructureType, readonly SlotName[]>> = {
  atan2: ['y', 'x'],
  logBase: ['argument'],
  derivative: ['body'],
};

/** A one-line calculator opens a bracket for these slots, so `√ 9 )` and `2 xʸ 3 )` end them. */
const SLOTS_ENDED_BY_BRACKET: readonly (SlotName | undefined)[] = [
  'radicand',
  'exponent',
  'degree',
  'base',
  'body',
];

/** In a phasor's angle the partner is inserted too: an implied one would enclose the °. */
export function insertOpeningBracket(state: EditorState, token: Token): EditorState {
  const targetState = removeSuppliedDegreeSign(state, token);
  return insertAtCursor(targetState, [token], isAtAngleEnd(targetState) ? [CLOSE_BRACKET] : []);
}

/** Tells whether the next node already is the closing bracket that the key would insert. */
function isClosedByNextNode(state: EditorState): boolean {
  if (getNextNode(state)?.type !== 'closeBracket') {
    return false;
  }
  const row = getRowAtPath(state.row, state.cursor);
  return isAtAngleEnd(offsetCursor(state, 1)) || !hasUnclosedBracket(row, getCursorIndex(state));
}

function closeBracketInRow(state: EditorState): EditorState {
  return isClosedByNextNode(state)
    ? offsetCursor(state, 1)
    : insertAtCursor(state, [CLOSE_BRACKET]);
}

/** Returns null when no bracket is open in the cursor's row or in any row around it. */
function closeNearestBracket(state: EditorState): EditorState | null {
  if (hasUnclosedBracket(splitAtCursor(state).before)) {
    return closeBracketInRow(leaveAngle(state));
  }
  const slot = findEnclosingSlot(state);
  if (!slot) {
    return null;
  }
  return BRACKETED_SLOTS[slot.structure.type]?.includes(slot.slotName)
    ? leaveSlot(state, 'right')
    : closeNearestBracket(moveAfterStructure(state));
}

/** Leaves the slot in `SLOTS_ENDED_BY_BRACKET` that ends at the cursor, or returns null. */
function endSlot(state: EditorState): EditorState | null {
  if (getNextNode(state)) {
    return null;
  }
  const slotName = findEnclosingSlot(state)?.slotName;
  if (slotName === 'denominator') {
    return endSlot(moveAfterStructure(state));
  }
  return SLOTS_ENDED_BY_BRACKET.includes(slotName) ? leaveSlot(state, 'right') : null;
}

export function insertClosingBracket(state: EditorState): EditorState {
  const targetState = leaveAngle(state);
  return (
    closeNearestBracket(state) ??
    endSlot(targetState) ??
    insertAtCursor(targetState, [CLOSE_BRACKET])
  );
}
