import isEqual from 'lodash/isEqual';

import { bracketSum, createStructure, ONE, stripBrackets } from './rowBuilders';
import type { EditorNode, Row } from '../../editor/nodes';
import { TEMPLATE_NAMES } from '../../editor/templates';
import { createOperator, isOperator, isPlainSymbol } from '../../editor/tokens';

export interface Operand {
  readonly signs: Row;
  /** A run of juxtaposed factors, or a phasor. */
  readonly nodes: Row;
}

export interface ProductItem extends Operand {
  /** The operator before the operand; ignored for the first item. */
  readonly operator: '*' | '×' | '/' | '÷';
}

type NodeTypes = readonly EditorNode['type'][];

const JUXTAPOSABLE_ENDS: NodeTypes = [
  'digit',
  'symbol',
  'constant',
  'closeBracket',
  'power',
  'fraction',
  'sqrt',
  'root',
];
const JUXTAPOSABLE_STARTS: NodeTypes = [
  'symbol',
  'constant',
  'openBracket',
  'function',
  'sqrt',
  'atan2',
  'logBase',
  ...TEMPLATE_NAMES,
];

function isPhasor(nodes: Row): boolean {
  return nodes.some((node) => isOperator(node, '∠'));
}

/** Tells whether a textbook would write `right` straight after `left`. */
function canJuxtapose(left: Row, right: Row): boolean {
  const end = left.at(-1);
  const start = right.at(0);
  if (!end || !start || isPhasor(left) || isPhasor(right)) {
    return false;
  }
  const resemblesSuffix = end.type === 'digit' && isPlainSymbol(start, 'pnμmkMGEi');
  const isLoneVariable = isPlainSymbol(right[1], 'stfω') && right[2]?.type === 'closeBracket';
  const resemblesCall =
    start.type === 'openBracket' && (isPlainSymbol(end, 'uf') || isLoneVariable);
  return (
    JUXTAPOSABLE_ENDS.includes(end.type) &&
    JUXTAPOSABLE_STARTS.includes(start.type) &&
    !resemblesSuffix &&
    !resemblesCall
  );
}

/**
 * Juxtaposition binds tighter than × and ÷, so a * is dropped only up to the first operator that
 * stays. The factors are then multiplied in the order of the text, with the same rounding.
 */
function joinItems(items: readonly ProductItem[]): Row {
  let hasOperator = false;
  return items.flatMap(({ operator, signs, nodes }, index) => {
    if (index === 0) {
      return [...signs, ...nodes];
    }
    hasOperator ||=
      operator !== '*' || signs.length > 0 || !canJuxtapose(items[index - 1].nodes, nodes);
    return hasOperator ? [createOperator(operator === '÷' ? '÷' : '×'), ...signs, ...nodes] : nodes;
  });
}

/** The sign of the numerator's first item stays in front of the fraction. */
function createFractionItem(
  [firstItem, ...otherItems]: readonly ProductItem[],
  divisor: Operand,
): ProductItem {
  const numerator = stripBrackets(joinItems([{ ...firstItem, signs: [] }, ...otherItems]));
  const denominator = stripBrackets([...divisor.signs, ...divisor.nodes]);
  return { ...firstItem, nodes: [createStructure('fraction', numerator, denominator)] };
}

/**
 * Typesets a product. A / stacks the factors since the previous quotient, so a/b*c/d is two
 * fractions. A ÷ stays inline and divides by a whole fraction, as in 1/2 ÷ 3/4.
 */
export function buildProduct(items: readonly ProductItem[]): Row {
  const stackedItems: ProductItem[] = [];
  let numeratorIndex = 0;
  let followsQuotient = false;
  for (const item of items) {
    const { operator } = item;
    if (operator === '/') {
      stackedItems.push(createFractionItem(stackedItems.splice(numeratorIndex), item));
    } else {
      if (followsQuotient || operator === '÷') {
        numeratorIndex = stackedItems.length;
      }
      stackedItems.push(item);
    }
    followsQuotient = operator === '/' || operator === '÷';
  }
  return joinItems(stackedItems);
}

/** Returns the product of `rows`, with brackets around each sum and without the factors that are 1. */
export function multiplyRows(rows: readonly Row[]): Row {
  const factors = rows.filter((row) => !isEqual(row, ONE));
  if (factors.length <= 1) return factors[0] ?? ONE;
  return buildProduct(factors.map((row) => ({ operator: '*', signs: [], nodes: bracketSum(row) })));
}
