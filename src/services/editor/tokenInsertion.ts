import {
  getNextNode,
  getPreviousNode,
  insertAtCursor,
  joinAtCursor,
  offsetCursor,
  replacePreviousNode,
} from './cursor';
import { isInVariableSlot, leaveAngle, leaveName, leaveTerm } from './implicitMoves';
import type { Letter } from './keys';
import type { Digit, EditorState, Operator } from './nodes';
import { isOperandEnd } from './operands';
import { extendSubscript, findPreviousSymbol, hasOpenSubscript } from './subscripts';
import { isParameterSymbol } from './symbols';
import {
  createDigit,
  createOperator,
  createSymbol,
  DEGREE_SIGN,
  isDegreeSign,
  isSign,
} from './tokens';

export function insertDigit(state: EditorState, digit: Digit): EditorState {
  const symbol = findPreviousSymbol(state);
  if (symbol && isParameterSymbol(symbol) && digit !== '.') {
    return replacePreviousNode(state, [extendSubscript(symbol, digit)]);
  }
  return insertAtCursor(leaveName(state), [createDigit(digit)]);
}

export function insertLetter(state: EditorState, letter: Letter): EditorState {
  const previous = getPreviousNode(state);
  if (previous?.type === 'symbol' && hasOpenSubscript(previous)) {
    return replacePreviousNode(state, [extendSubscript(previous, letter)]);
  }
  if (isInVariableSlot(state)) {
    return joinAtCursor(state, [createSymbol(letter)], []);
  }
  const isAfterNumber = previous?.type === 'digit' || previous?.type === 'prefix';
  return insertAtCursor(state, [createSymbol(letter === 'i' && isAfterNumber ? 'j' : letter)]);
}

export function insertOperator(state: EditorState, operator: Operator): EditorState {
  const token = createOperator(operator);
  const targetState = isSign(token) ? leaveTerm(state) : leaveAngle(state);
  return insertAtCursor(targetState, [token], operator === '∠' ? [DEGREE_SIGN] : []);
}

/** Types over the ° that the ∠ key supplied, because a second one would scale the angle again. */
export function insertDegreeSign(state: EditorState): EditorState {
  if (isDegreeSign(getNextNode(state))) {
    return offsetCursor(state, 1);
  }
  return isDegreeSign(getPreviousNode(state)) ? state : insertAtCursor(state, [DEGREE_SIGN]);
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
