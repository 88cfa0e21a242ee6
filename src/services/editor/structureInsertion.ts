import takeWhile from 'lodash/takeWhile';

import { wrapInBrackets } from './brackets';
import {
  enterSlot,
  getNextNode,
  insertAtCursor,
  joinAtCursor,
  offsetCursor,
  splitAtCursor,
} from './cursor';
import { leaveAngle } from './implicitMoves';
import {
  type EditorNode,
  type EditorState,
  type Row,
  SLOT_NAMES,
  type StructureType,
} from './nodes';
import { findAngleSignIndex, findFactorStart, findOperandStart, isNumberPart } from './operands';
import { createSymbol, isDegreeSign } from './tokens';

const DEFAULT_BOUND_VARIABLE = createSymbol('x');

/** An exponent drawn straight after one of these would seem to apply to only a part of it. */
const AMBIGUOUS_BASE_TYPES: readonly (EditorNode['type'] | undefined)[] = [
  'power',
  'fraction',
  'integral',
  'derivative',
];

/** Inserts an empty structure, with the cursor in its first empty slot. */
export function insertTemplate(state: EditorState, type: StructureType): EditorState {
  const slots = SLOT_NAMES[type].map((name) =>
    name === 'variable' ? [DEFAULT_BOUND_VARIABLE] : [],
  );
  const slotIndex = slots.findIndex((slot) => slot.length === 0);
  return enterSlot(insertAtCursor(state, [], [{ type, slots }]), slotIndex);
}

/** Makes the preceding operand a numerator. Inside a number, its remainder is the denominator. */
export function insertFraction(state: EditorState): EditorState {
  const { before, after } = splitAtCursor(leaveAngle(state));
  const startIndex = findOperandStart(before, before.length);
  const numerator = before.slice(startIndex);
  const isInsideNumber = before.at(-1)?.type === 'digit' && after.at(0)?.type === 'digit';
  const denominator = isInsideNumber
    ? takeWhile(after, (_node, index) => isNumberPart(after, index))
    : [];
  const nextState = joinAtCursor(state, before.slice(0, startIndex), [
    { type: 'fraction', slots: [numerator, denominator] },
    ...after.slice(denominator.length),
  ]);
  return enterSlot(nextState, numerator.length === 0 ? 0 : 1);
}

/** Returns where the base at the end of `row` starts, or null if it needs no brackets. */
function findAmbiguousBaseStart(row: Row): number | null {
  const lastNode = row.at(-1);
  if (isDegreeSign(lastNode) && findAngleSignIndex(row, row.length) !== null) {
    return findOperandStart(row, row.length);
  }
  return AMBIGUOUS_BASE_TYPES.includes(lastNode?.type) ? findFactorStart(row, row.length) : null;
}

/** Brackets the base where needed, so that squaring 3² gives (3²)² and not 3²². */
function prepareBase(state: EditorState): EditorState {
  if (getNextNode(state)?.type === 'power') {
    return prepareBase(offsetCursor(state, 1));
  }
  const { before, after } = splitAtCursor(state);
  const startIndex = findAmbiguousBaseStart(before);
  if (startIndex === null) {
    return state;
  }
  const base = wrapInBrackets(before.slice(startIndex));
  return joinAtCursor(state, [...before.slice(0, startIndex), ...base], after);
}

/** Enters the exponent that follows the cursor, or else a new one. */
export function enterExponent(state: EditorState): EditorState {
  return getNextNode(state)?.type === 'power'
    ? enterSlot(state, 0)
    : insertTemplate(prepareBase(state), 'power');
}

export function insertPower(state: EditorState, exponent: Row): EditorState {
  return insertAtCursor(prepareBase(state), [{ type: 'power', slots: [exponent] }]);
}
