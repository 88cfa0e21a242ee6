import { isInAngleTail, leaveAngle } from './angles';
import { hasUnclosedBracket } from './brackets';
import {
  type EnclosingSlot,
  findEnclosingSlot,
  getCursorIndex,
  getNextNode,
  insertAtCursor,
  moveAfterStructure,
  offsetCursor,
  splitAtCursor,
} from './cursor';
import { leaveSlot } from './movement';
import type { EditorState, SlotName, Token } from './nodes';
import { getRowAtPath } from './paths';
import { isTemplateName, TEMPLATES } from './templates';
import { CLOSE_BRACKET } from './tokens';

/** Tells whether the structure draws the slot inside brackets of its own. */
function isBracketedSlot({ structure: { type }, slotName }: EnclosingSlot): boolean {
  return isTemplateName(type)
    ? slotName === 'body' && TEMPLATES[type].hasBracketedBody
    : type === 'atan2' || slotName === 'argument';
}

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
  return insertAtCursor(state, [token], isInAngleTail(state) ? [CLOSE_BRACKET] : []);
}

/** Tells whether the next node already is the closing bracket that the key would insert. */
function isClosedByNextNode(state: EditorState): boolean {
  if (getNextNode(state)?.type !== 'closeBracket') {
    return false;
  }
  const row = getRowAtPath(state.row, state.cursor);
  return isInAngleTail(state) || !hasUnclosedBracket(row, getCursorIndex(state));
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
  return isBracketedSlot(slot)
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
