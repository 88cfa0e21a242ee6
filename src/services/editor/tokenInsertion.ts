import { insertAngleSign, leaveAngle } from './angles';
import { getPreviousNode, insertAtCursor, joinAtCursor, replacePreviousNode } from './cursor';
import { isInVariableSlot, leaveName, leaveTerm } from './implicitMoves';
import type { Letter } from './keys';
import type { Digit, EditorState, Operator } from './nodes';
import { isOperandEnd } from './operands';
import { extendSubscript, hasOpenSubscript } from './subscripts';
import { CONSTANT_LETTERS, isParameterSymbol } from './symbols';
import { createDigit, createOperator, createSymbol, isSign } from './tokens';

export function insertDigit(state: EditorState, digit: Digit): EditorState {
  const previous = getPreviousNode(state);
  if (previous?.type === 'symbol' && isParameterSymbol(previous) && digit !== '.') {
    return replacePreviousNode(state, [extendSubscript(previous, digit)]);
  }
  return insertAtCursor(leaveName(state), [createDigit(digit)]);
}

export function insertLetter(state: EditorState, letter: Letter): EditorState {
  const previous = getPreviousNode(state);
  if (previous?.type === 'symbol' && hasOpenSubscript(previous)) {
    return replacePreviousNode(state, [extendSubscript(previous, letter)]);
  }
  if (isInVariableSlot(state) && !CONSTANT_LETTERS.includes(letter)) {
    return joinAtCursor(state, [createSymbol(letter)], []);
  }
  const isAfterNumber = previous?.type === 'digit' || previous?.type === 'prefix';
  const symbol = createSymbol(letter === 'i' && isAfterNumber ? 'j' : letter);
  return insertAtCursor(leaveName(state), [symbol]);
}

export function insertOperator(state: EditorState, operator: Operator): EditorState {
  if (operator === '∠') {
    return insertAngleSign(state);
  }
  const token = createOperator(operator);
  return insertAtCursor(isSign(token) ? leaveTerm(state) : leaveAngle(state), [token]);
}

/** Inserts digits that a key implies, after a × where they would join the preceding operand. */
export function insertImpliedNumber(state: EditorState, digits: readonly Digit[]): EditorState {
  const separator = isOperandEnd(getPreviousNode(state)) ? [createOperator('×')] : [];
  return insertAtCursor(leaveAngle(state), [...separator, ...digits.map(createDigit)]);
}

export function insertExponentMarker(state: EditorState): EditorState {
  const previousType = getPreviousNode(state)?.type;
  if (previousType === 'exponentMarker') {
    return state;
  }
  const mantissaState = previousType === 'digit' ? state : insertImpliedNumber(state, ['1']);
  return insertAtCursor(mantissaState, [{ type: 'exponentMarker' }]);
}
