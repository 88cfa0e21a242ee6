/** The coefficients and roots that tf, zpk, conv and poly take. */
import { multiplyRows } from './buildProduct';
import { addRows, bracketSum, checkRowLimits, createDigits, isZero } from './rowBuilders';
import { wrapInBrackets } from '../../editor/brackets';
import type { EditorNode, Row, SymbolToken } from '../../editor/nodes';
import { isSuffix } from '../../editor/operands';
import { createOperator, createPower, createSymbol, isOperator } from '../../editor/tokens';
import { TextError } from '../textError';

/** A list is a symbol with this id until a call consumes it. A row that keeps one is refused. */
export const LIST_ID = '[]';

export const LIST_MESSAGE =
  'Can’t read this use of a list. Pass it to tf, as in tf([1 2],[1 3 2]).';

export const LAPLACE_VARIABLE: Row = [createSymbol('s')];

interface ListToken extends SymbolToken {
  readonly elements: readonly Row[];
}

export function createList(args: readonly Row[]): Row {
  const elements = args.filter(({ length }) => length > 0);
  if (args.length > 1 && elements.length < args.length) throw new TextError(LIST_MESSAGE);
  const token: ListToken = { ...createSymbol(LIST_ID), elements };
  return [token];
}

function isList(node: EditorNode): node is ListToken {
  return 'elements' in node;
}

/** Returns the minus sign that negates all of `row`, if there is one, and what follows it. */
function splitSign(row: Row): [sign: Row, magnitude: Row] {
  const magnitude = row.slice(1);
  const isNegated = isOperator(row[0], '−') && bracketSum(magnitude) === magnitude;
  return isNegated ? [[row[0]], magnitude] : [[], row];
}

function buildTerm(coefficient: Row, degree: number): Row {
  if (degree === 0) return coefficient;
  const [sign, magnitude] = splitSign(coefficient);
  const exponent = degree === 1 ? [] : [createPower(createDigits(String(degree)))];
  return [...sign, ...multiplyRows([magnitude, [...LAPLACE_VARIABLE, ...exponent]])];
}

/** Tells whether `row` has the form [1 2], K*[1 2] or [1 2]*K. */
export function isListRow(row: Row): boolean {
  const factors = row.filter((node, index) => !isOperator(node, index === 0 ? '−' : '×'));
  if (factors.filter(isList).length !== 1 || bracketSum(factors) !== factors) return false;
  return isList(factors[factors.length - 1]) || (isList(factors[0]) && !isSuffix(factors[1]));
}

/** Converts a list to descending powers of s. Any other `row` is returned unchanged. */
export function buildPolynomial(row: Row): Row {
  const list = row.find(isList);
  if (!list?.elements.length || !isListRow(row)) return row;
  const terms = list.elements.flatMap((coefficient, index, { length }) =>
    isZero(coefficient) ? [] : [buildTerm(coefficient, length - 1 - index)],
  );
  const polynomial = checkRowLimits(addRows(terms));
  if (row.length === 1) return polynomial;
  const addBrackets = polynomial[0].type === 'openBracket' ? bracketSum : wrapInBrackets;
  return row.flatMap((node) => (node === list ? addBrackets(polynomial) : node));
}

/** Returns the factor (s − r) for each root r of a list or a single value. */
export function buildRootFactors(row: Row): Row[] {
  const roots = row.length === 1 && isList(row[0]) ? row[0].elements : [row];
  return roots.map(splitSign).map(([sign, magnitude]) => {
    if (isZero(magnitude)) return LAPLACE_VARIABLE;
    return [...LAPLACE_VARIABLE, createOperator(sign[0] ? '+' : '−'), ...bracketSum(magnitude)];
  });
}
