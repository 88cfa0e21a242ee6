import { leaveAngle } from './angles';
import { enterSlot, insertAtCursor, joinAtCursor, splitAtCursor } from './cursor';
import { type EditorState, type Row, SLOT_NAMES, type StructureType } from './nodes';
import { findOperandStart, findProductStart, takeLeadingNumber } from './operands';
import { isTemplateName, TEMPLATES } from './templates';
import { createSymbol, isPlainSymbol } from './tokens';

/** Inserts an empty structure, with the cursor in its first empty slot. */
export function insertStructure(state: EditorState, type: StructureType): EditorState {
  const slots = SLOT_NAMES[type].map((name) =>
    name === 'variable' && isTemplateName(type)
      ? [createSymbol(TEMPLATES[type].defaultVariable)]
      : [],
  );
  const slotIndex = slots.findIndex((slot) => slot.length === 0);
  return enterSlot(insertAtCursor(state, [], [{ type, slots }]), slotIndex);
}

/** A phasor's angle that ends in π continues as a fraction, as in 1∠π/6. */
function findNumeratorStart(row: Row): number {
  return isPlainSymbol(row.at(-1), 'π')
    ? findProductStart(row, row.length)
    : findOperandStart(row, row.length);
}

/** Makes the preceding operand a numerator. Inside a number, its remainder is the denominator. */
export function insertFraction(state: EditorState): EditorState {
  const { before, after } = splitAtCursor(leaveAngle(state));
  const startIndex = findNumeratorStart(before);
  const numerator = before.slice(startIndex);
  const isInsideNumber = before.at(-1)?.type === 'digit' && after.at(0)?.type === 'digit';
  const denominator = isInsideNumber ? takeLeadingNumber(after) : [];
  const nextState = joinAtCursor(state, before.slice(0, startIndex), [
    { type: 'fraction', slots: [numerator, denominator] },
    ...after.slice(denominator.length),
  ]);
  return enterSlot(nextState, numerator.length === 0 ? 0 : 1);
}
