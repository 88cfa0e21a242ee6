import { leaveAngle } from './angles';
import { hasUnclosedBracket } from './brackets';
import { findEnclosingSlot, getNextNode, getPreviousNode, moveAfterStructure } from './cursor';
import { leaveSlot } from './movement';
import type { EditorState } from './nodes';
import { isOperandEnd } from './operands';
import { getRowAtPath } from './paths';
import { closeSubscript } from './subscripts';

export function isInVariableSlot(state: EditorState): boolean {
  return findEnclosingSlot(state)?.slotName === 'variable';
}

/** Ends the entry of a name, since a subscript or a variable slot can hold nothing else. */
export function leaveName(state: EditorState): EditorState {
  const closedState = closeSubscript(state);
  return isInVariableSlot(closedState) ? leaveSlot(closedState, 'right') : closedState;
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
