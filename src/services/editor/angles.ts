import {
  getCursorIndex,
  getNextNode,
  getPreviousNode,
  insertAtCursor,
  joinAtCursor,
  offsetCursor,
  replacePreviousNode,
  splitAtCursor,
} from './cursor';
import type { EditorState, Token } from './nodes';
import { findAngleSignIndex, isOperandEnd, takeLeadingNumber } from './operands';
import { getRowAtPath } from './paths';
import { createOperator, DEGREE_SIGN, isDegreeSign, SUPPLIED_DEGREE_SIGN } from './tokens';

const ANGLE_SIGN: Token = { type: 'operator', value: '∠', suppliesDegreeSign: true };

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

/** Tells whether only closing brackets lie between the cursor and the ° of a phasor. */
export function isInAngleTail(state: EditorState): boolean {
  return getNextNode(state)?.type === 'closeBracket'
    ? isInAngleTail(offsetCursor(state, 1))
    : isAtAngleEnd(state);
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
    : [...after.slice(0, angleLength), SUPPLIED_DEGREE_SIGN, ...after.slice(angleLength)];
  return joinAtCursor(state, [...before, ANGLE_SIGN], nodes);
}

/** Types over a ° that follows the cursor. A second one would scale the angle again. */
export function insertDegreeSign(state: EditorState): EditorState {
  const targetState = isDegreeSign(getNextNode(state)) ? offsetCursor(state, 1) : state;
  return isDegreeSign(getPreviousNode(targetState))
    ? replacePreviousNode(targetState, [DEGREE_SIGN])
    : insertAtCursor(targetState, [DEGREE_SIGN]);
}

/** Deletes the ° before the cursor. If it ended an empty angle, that ∠ supplies no other. */
export function deleteDegreeSign(state: EditorState): EditorState {
  const { before, after } = splitAtCursor(state);
  const nodes = before.slice(0, -1);
  const signIndex = findAngleSignIndex(nodes, nodes.length);
  if (signIndex !== null && !isOperandEnd(nodes.at(-1))) nodes[signIndex] = createOperator('∠');
  return joinAtCursor(state, nodes, after);
}
