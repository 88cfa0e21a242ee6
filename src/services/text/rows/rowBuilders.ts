import { matchBrackets, wrapInBrackets } from '../../editor/brackets';
import { findLimitError } from '../../editor/limits';
import type { Digit, EditorNode, Row, StructureType } from '../../editor/nodes';
import { findFactorStart, findProductStart, isNumberPart } from '../../editor/operands';
import { TEMPLATE_NAMES } from '../../editor/templates';
import {
  createDigit,
  createOperator,
  isOperator,
  isPlainSymbol,
  isSign,
} from '../../editor/tokens';
import { TextError } from '../textError';

export function createStructure(type: StructureType, ...slots: Row[]): EditorNode {
  return { type, slots };
}

/** `literal` consists of digits and a decimal point. */
export function createDigits(literal: string): Row {
  return Array.from(literal, (digit) => createDigit(digit as Digit));
}

export const ONE = createDigits('1');
export const MINUS_ONE: Row = [createOperator('−'), ...ONE];

/** Returns `row`, or refuses it if the editor cannot hold it. */
export function checkRowLimits(row: Row): Row {
  const message = findLimitError(row);
  if (message) throw new TextError(message);
  return row;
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

/** Removes the brackets around a single fraction, whose bar already groups it. */
function unwrapFraction(row: Row): Row {
  const content = stripBrackets(row);
  return content.length === 1 && content[0].type === 'fraction' ? content : row;
}

/** Adds or removes the brackets around `factor`, so that it has them only where it needs them. */
export function adjustBrackets(factor: Row, previousNode: EditorNode | undefined): Row {
  // The first digit of a call such as pow(3,2) may follow only the j or π of j2πf.
  if (factor[0].type === 'digit' && previousNode && !isPlainSymbol(previousNode, 'jπ')) {
    return wrapInBrackets(factor);
  }
  const followsNumeral = previousNode?.type === 'digit' || previousNode?.type === 'fraction';
  return followsNumeral ? factor : unwrapFraction(factor);
}

export function appendPostfix(base: Row, postfix: EditorNode): Row {
  const { type } = base[base.length - 1];
  const needsBrackets =
    ['power', 'fraction', ...TEMPLATE_NAMES].includes(type) ||
    findFactorStart(base, base.length) > 0;
  return [...(needsBrackets ? wrapInBrackets(base) : base), postfix];
}

/** Adds brackets unless a power or postfix operator after `row` clearly applies to all of it. */
export function bracketBase(row: Row): Row {
  const isSingleToken = row.length === 1 && ['symbol', 'constant'].includes(row[0].type);
  const isDigits = row.length > 0 && row.every((node) => node.type === 'digit');
  return isSingleToken || isDigits || isEnclosed(row) ? row : wrapInBrackets(row);
}

/** Adds brackets if `row` has an operator outside brackets. */
export function bracketSum(row: Row): Row {
  return findProductStart(row, row.length) > 0 ? wrapInBrackets(row) : row;
}

/** Tells whether `row` is one typed number, with any sign, exponent and SI prefix. */
export function isPlainNumber(row: Row): boolean {
  return row.every((node, index) => isNumberPart(row, index) || (index === 0 && isSign(node)));
}

export function isZero(row: Row): boolean {
  return row.every((node) => node.type === 'digit' && '0.'.includes(node.value));
}

/** Returns the sum of `terms`. The minus sign that starts a term takes the place of its +. */
export function addRows(terms: readonly Row[]): Row {
  if (terms.length === 0) return createDigits('0');
  return terms.flatMap((term, index) =>
    index === 0 || isOperator(term[0], '−') ? term : [createOperator('+'), ...term],
  );
}
