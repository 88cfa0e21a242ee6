import { leaveAngle } from './angles';
import { wrapInBrackets } from './brackets';
import {
  enterSlot,
  getNextNode,
  insertAtCursor,
  joinAtCursor,
  offsetCursor,
  splitAtCursor,
} from './cursor';
import type { EditorNode, EditorState, Row } from './nodes';
import { findAngleSignIndex, findFactorStart, findOperandStart } from './operands';
import { insertStructure } from './structureInsertion';
import { TEMPLATE_NAMES } from './templates';
import { createPower, isDegreeSign } from './tokens';

/** An exponent drawn straight after one of these would seem to apply to only a part of it. */
const AMBIGUOUS_BASE_TYPES: readonly (EditorNode['type'] | undefined)[] = [
  'power',
  'fraction',
  ...TEMPLATE_NAMES,
];

/** Returns where the base at the end of `row` starts, or null if it needs no brackets. */
function findAmbiguousBaseStart(row: Row): number | null {
  const lastNode = row.at(-1);
  if (isDegreeSign(lastNode) && findAngleSignIndex(row, row.length) !== null) {
    return findOperandStart(row, row.length);
  }
  const startIndex = findFactorStart(row, row.length);
  const isScientificNumber =
    lastNode?.type === 'digit' &&
    row.slice(startIndex).some(({ type }) => type === 'exponentMarker');
  return isScientificNumber || AMBIGUOUS_BASE_TYPES.includes(lastNode?.type) ? startIndex : null;
}

/** Brackets the base where needed, so that squaring 3² gives (3²)² and not 3²². */
function prepareBase(state: EditorState): EditorState {
  const targetState = leaveAngle(state);
  if (getNextNode(targetState)?.type === 'power') {
    return prepareBase(offsetCursor(targetState, 1));
  }
  const { before, after } = splitAtCursor(targetState);
  const startIndex = findAmbiguousBaseStart(before);
  if (startIndex === null) {
    return targetState;
  }
  const base = wrapInBrackets(before.slice(startIndex));
  return joinAtCursor(targetState, [...before.slice(0, startIndex), ...base], after);
}

/** Enters the exponent that follows the cursor, or else a new one. */
export function enterExponent(state: EditorState): EditorState {
  return getNextNode(state)?.type === 'power'
    ? enterSlot(state, 0)
    : insertStructure(prepareBase(state), 'power');
}

export function insertPower(state: EditorState, exponent: Row): EditorState {
  return insertAtCursor(prepareBase(state), [createPower(exponent)]);
}
