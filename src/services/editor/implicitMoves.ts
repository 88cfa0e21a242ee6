import { hasUnclosedBracket } from './brackets';
import {
  findEnclosingSlot,
  getCursorIndex,
  getNextNode,
  getPreviousNode,
  moveAfterStructure,
  offsetCursor,
} from './cursor';
import { leaveSlot } from './movement';
import type { EditorState } from './nodes';
import { findAngleSignIndex, isOperandEnd } from './operands';
import { getRowAtPath } from './paths';
import { closeSubscript } from './subscripts';
import { isDegreeSign } from './tokens';

export function isInVariableSlot(state: EditorState): boolean {
  return findEnclosingSlot(state)?.slotName === 'variable';
}

/** Ends the entry of a name, since a subscript or a variable slot can hold nothing else. */
export function leaveName(state: EditorState): EditorState {
  const closedState = closeSubscript(state);
  return isInVariableSlot(closedState) ? leaveSlot(closedState, 'right') : closedState;
}

/** Tells whether the cursor is just before the ° of a phasor. */
export function isAtAngleEnd(state: EditorState): boolean {
  return (
    isDegreeSign(getNextNode(state)) &&
    findAngleSignIndex(getRowAtPath(state.row, state.cursor), getCursorIndex(state)) !== null
  );
}

/** Steps past the ° that follows a phasor's complete angle. */
export function leaveAngle(state: EditorState): EditorState {
  return isAtAngleEnd(state) && isOperandEnd(getPreviousNode(state))
    ? offsetCursor(state, 1)
    : state;
}

function isAtCompleteExponentEnd(state: EditorState): boolean {
  return (
    findEnclosingSlot(state)?.slotName === 'exponent' &&
    getNextNode(state) === undefined &&
    isOperandEnd(getPreviousNode(state)) &&
    !hasUnclosedBracket(getRowAtPath(state.row, state.cursor))
  );
}

/** Leaves every complete angle and exponent that ends at the cursor. */
export function leaveTerm(state: EditorState): EditorState {
  const nextState = leaveAngle(state);
  return isAtCompleteExponentEnd(nextState) ? leaveTerm(moveAfterStructure(nextState)) : nextState;
}
