import {
  getCursorIndex,
  getNextNode,
  getPreviousNode,
  joinAtCursor,
  offsetCursor,
  splitAtCursor,
} from './cursor';
import type { EditorState } from './nodes';
import { findAngleSignIndex, isOperandEnd, takeLeadingNumber } from './operands';
import { getRowAtPath } from './paths';
import { createOperator, DEGREE_SIGN, isDegreeSign } from './tokens';

/** Tells whether the cursor is just before the ° of a phasor, which is the first ° after its ∠. */
export function isAtAngleEnd(state: EditorState): boolean {
  if (!isDegreeSign(getNextNode(state))) {
    return false;
  }
  const row = getRowAtPath(state.row, state.cursor);
  const cursorIndex = getCursorIndex(state);
  const signIndex = findAngleSignIndex(row, cursorIndex);
  return signIndex !== null && !row.slice(signIndex, cursorIndex).some(isDegreeSign);
}

export function isAtCompleteAngleEnd(state: EditorState): boolean {
  return isAtAngleEnd(state) && isOperandEnd(getPreviousNode(state));
}

/** Steps past the ° that follows a phasor's complete angle. */
export function leaveAngle(state: EditorState): EditorState {
  return isAtCompleteAngleEnd(state) ? offsetCursor(state, 1) : state;
}

/** Inserts ∠ and supplies its °. A number that follows the cursor becomes the angle. */
export function insertAngleSign(state: EditorState): EditorState {
  const { before, after } = splitAtCursor(leaveAngle(state));
  const angleLength = takeLeadingNumber(after).length;
  const nodes = isDegreeSign(after[angleLength])
    ? after
    : [...after.slice(0, angleLength), DEGREE_SIGN, ...after.slice(angleLength)];
  return joinAtCursor(state, [...before, createOperator('∠')], nodes);
}
