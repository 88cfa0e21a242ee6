import dropRightWhile from 'lodash/dropRightWhile';
import takeWhile from 'lodash/takeWhile';

import { isOpeningBracket } from './brackets';
import {
  findEnclosingSlot,
  getNextNode,
  getPreviousNode,
  insertAtCursor,
  moveAfterStructure,
  moveBeforeStructure,
  offsetCursor,
  replacePreviousNode,
  splitAtCursor,
} from './cursor';
import { ANGLE_FUNCTIONS } from './functionNames';
import type { EditorNode, EditorState, Row } from './nodes';
import { DEGREE_SIGN, isDegreeSign, isOperator, isPlainSymbol, isSign } from './tokens';

/** Tells whether an angle that holds `node` is in the current angle unit and not in degrees. */
function hasOwnAngleUnit(node: EditorNode): boolean {
  return (
    isPlainSymbol(node, 'π') ||
    (node.type === 'function' && ANGLE_FUNCTIONS.includes(node.name)) ||
    node.type === 'atan2'
  );
}

/** Returns the nodes before the cursor, without a final coefficient such as 2 or 2×. */
function getNodesBeforeCoefficient(state: EditorState): Row {
  const { before } = splitAtCursor(state);
  return dropRightWhile(before, (node) => node.type === 'digit' || isOperator(node, '×'));
}

/** Returns `termEnd` moved past the angle's closing brackets, or null if the term starts no angle. */
function findEndOfAngleTerm(beforeTerm: Row, termEnd: EditorState): EditorState | null {
  const beforeAngle = dropRightWhile(
    beforeTerm,
    (node) => isSign(node) || node.type === 'openBracket',
  );
  if (!isOperator(beforeAngle.at(-1), '∠')) {
    return null;
  }
  const openBrackets = beforeTerm.slice(beforeAngle.length).filter(isOpeningBracket);
  const closingBrackets = takeWhile(
    splitAtCursor(termEnd).after.slice(0, openBrackets.length),
    ({ type }) => type === 'closeBracket',
  );
  return offsetCursor(termEnd, closingBrackets.length);
}

/** Moves the cursor to where the ° belongs, or returns null outside the first term of an angle. */
function findAngleEnd(state: EditorState): EditorState | null {
  const beforeTerm = getNodesBeforeCoefficient(state);
  const startsNumerator =
    findEnclosingSlot(state)?.slotName === 'numerator' && beforeTerm.every(isSign);
  return startsNumerator
    ? findEndOfAngleTerm(
        splitAtCursor(moveBeforeStructure(state)).before,
        moveAfterStructure(state),
      )
    : findEndOfAngleTerm(beforeTerm, state);
}

/** Removes the ° that ∠ supplied, if the node about to be inserted gives the angle a unit. */
export function removeSuppliedDegreeSign(state: EditorState, node: EditorNode): EditorState {
  const angleEnd = hasOwnAngleUnit(node) || isDegreeSign(node) ? findAngleEnd(state) : null;
  return angleEnd && isDegreeSign(getNextNode(angleEnd))
    ? { row: replacePreviousNode(offsetCursor(angleEnd, 1), []).row, cursor: state.cursor }
    : state;
}

/** Reverses `removeSuppliedDegreeSign` once `deletedNode` is gone. */
export function restoreSuppliedDegreeSign(
  state: EditorState,
  deletedNode: EditorNode,
): EditorState {
  const angleEnd = hasOwnAngleUnit(deletedNode) ? findAngleEnd(state) : null;
  // Outside brackets, a × multiplies the phasor and not its angle.
  if (!angleEnd || isOperator(getPreviousNode(angleEnd), '×')) {
    return state;
  }
  const next = getNextNode(angleEnd);
  return !next || next.type === 'operator' || next.type === 'closeBracket'
    ? { row: insertAtCursor(angleEnd, [DEGREE_SIGN]).row, cursor: state.cursor }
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
