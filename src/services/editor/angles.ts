import dropRightWhile from 'lodash/dropRightWhile';
import takeWhile from 'lodash/takeWhile';

import { isOpeningBracket } from './brackets';
import {
  getCursorIndex,
  getNextNode,
  getPreviousNode,
  insertAtCursor,
  joinAtCursor,
  offsetCursor,
  splitAtCursor,
} from './cursor';
import type { EditorNode, EditorState, Row } from './nodes';
import { findAngleSignIndex, isOperandEnd, takeLeadingNumber } from './operands';
import { getRowAtPath } from './paths';
import { createOperator, DEGREE_SIGN, isDegreeSign, isOperator, isSign } from './tokens';
import type { FunctionName } from '../expression/functionTable';

const ANGLE_FUNCTIONS: readonly FunctionName[] = ['asin', 'acos', 'atan', 'arg'];

interface SplitAngle {
  /** The nodes before the cursor. */
  readonly before: Row;
  /** The brackets of the angle that close straight after the cursor. */
  readonly closingBrackets: Row;
  readonly remainder: Row;
}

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

/** Tells whether an angle that holds `node` is in the current angle unit and not in degrees. */
function hasOwnAngleUnit(node: EditorNode): boolean {
  return (
    (node.type === 'symbol' && node.name === 'π' && node.subscript === undefined) ||
    (node.type === 'function' && ANGLE_FUNCTIONS.includes(node.name)) ||
    node.type === 'atan2'
  );
}

/** Splits the row where the ° belongs, or returns null outside the first term of an angle. */
function splitAtAngleEnd(state: EditorState): SplitAngle | null {
  const { before, after } = splitAtCursor(state);
  const beforeAngle = dropRightWhile(
    dropRightWhile(before, ({ type }) => type === 'digit'),
    (node) => isSign(node) || node.type === 'openBracket',
  );
  const openBrackets = before.slice(beforeAngle.length).filter(isOpeningBracket);
  const closingBrackets = takeWhile(
    after.slice(0, openBrackets.length),
    ({ type }) => type === 'closeBracket',
  );
  return isOperator(beforeAngle.at(-1), '∠')
    ? { before, closingBrackets, remainder: after.slice(closingBrackets.length) }
    : null;
}

/** Removes the ° that ∠ supplied, if the node about to be inserted gives the angle a unit. */
export function removeSuppliedDegreeSign(state: EditorState, node: EditorNode): EditorState {
  const angle = hasOwnAngleUnit(node) || isDegreeSign(node) ? splitAtAngleEnd(state) : null;
  return angle && isDegreeSign(angle.remainder[0])
    ? joinAtCursor(state, angle.before, [...angle.closingBrackets, ...angle.remainder.slice(1)])
    : state;
}

/** Reverses `removeSuppliedDegreeSign` once `deletedNode` is gone. */
export function restoreSuppliedDegreeSign(
  state: EditorState,
  deletedNode: EditorNode,
): EditorState {
  const angle = hasOwnAngleUnit(deletedNode) ? splitAtAngleEnd(state) : null;
  const next = angle?.remainder.at(0);
  const isAngleEnd = !next || next.type === 'operator' || next.type === 'closeBracket';
  return angle && isAngleEnd
    ? joinAtCursor(state, angle.before, [...angle.closingBrackets, DEGREE_SIGN, ...angle.remainder])
    : state;
}

/** Never doubles a °, because a second one would scale the angle again. */
export function insertDegreeSign(state: EditorState): EditorState {
  if (isDegreeSign(getNextNode(state))) {
    return offsetCursor(state, 1);
  }
  return isDegreeSign(getPreviousNode(state))
    ? state
    : insertAtCursor(removeSuppliedDegreeSign(state, DEGREE_SIGN), [DEGREE_SIGN]);
}
