import { matchBrackets, wrapInBrackets } from '../editor/brackets';
import type { Digit, EditorNode, Row, StructureType } from '../editor/nodes';
import { createDigit } from '../editor/tokens';

export function createStructure(type: StructureType, ...slots: Row[]): EditorNode {
  return { type, slots };
}

/** `literal` consists of digits and a decimal point. */
export function createDigits(literal: string): Row {
  return Array.from(literal, (digit) => createDigit(digit as Digit));
}

/** Tells whether `row` is one bracket group or one function call. */
function isEnclosed(row: Row): boolean {
  const lastPair = matchBrackets(row).at(-1);
  return lastPair?.openIndex === 0 && lastPair.closeIndex === row.length - 1;
}

/** Removes the brackets around a whole row, which a slot makes redundant. */
export function stripBrackets(row: Row): Row {
  return row[0]?.type === 'openBracket' && isEnclosed(row) ? stripBrackets(row.slice(1, -1)) : row;
}

/** Removes the brackets around a lone fraction, whose bar already groups it. */
export function unwrapFraction(row: Row): Row {
  const content = stripBrackets(row);
  return content.length === 1 && content[0].type === 'fraction' ? content : row;
}

/** Adds brackets unless a power or postfix operator after `row` clearly applies to all of it. */
export function bracketBase(row: Row): Row {
  const isSingleToken = row.length === 1 && ['symbol', 'constant'].includes(row[0].type);
  const isPlainNumber = row.length > 0 && row.every((node) => node.type === 'digit');
  return isSingleToken || isPlainNumber || isEnclosed(row) ? row : wrapInBrackets(row);
}
