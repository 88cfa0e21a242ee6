import { describeRow } from './describeRow';
import { findEnclosingSlot, getPreviousNode } from '../editor/cursor';
import type { EditorState, SlotName } from '../editor/nodes';

const SPOKEN_SLOT_NAMES: Record<SlotName, string> = {
  numerator: 'numerator',
  denominator: 'denominator',
  exponent: 'exponent',
  radicand: 'root',
  degree: 'degree of the root',
  y: 'y value',
  x: 'x value',
  base: 'base',
  argument: 'logarithm',
  lower: 'lower limit',
  upper: 'upper limit',
  body: 'function',
  variable: 'variable',
  point: 'point',
};

/** Returns what a screen reader says for the cursor, such as "After 2, in the denominator". */
export function describeCursor(state: EditorState): string {
  const slot = findEnclosingSlot(state);
  const rowName = slot ? SPOKEN_SLOT_NAMES[slot.slotName] : 'expression';
  const previous = getPreviousNode(state);
  if (!previous) return `Start of the ${rowName}`;
  const position = `After ${describeRow([previous])}`;
  return slot ? `${position}, in the ${rowName}` : position;
}
