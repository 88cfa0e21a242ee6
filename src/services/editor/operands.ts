import takeWhile from 'lodash/takeWhile';

import { isOpeningBracket, matchBrackets } from './brackets';
import type { EditorNode, Row } from './nodes';
import { isOperator, isSign } from './tokens';

// Each `find…Start` function returns the index at which the construct that ends just before
// `endIndex` starts, or `endIndex` itself when no such construct ends there.

/** Tells whether an operand can end with `node`, so that a binary operator may follow it. */
export function isOperandEnd(node: EditorNode | undefined): boolean {
  switch (node?.type) {
    case undefined:
    case 'operator':
    case 'exponentMarker':
    case 'openBracket':
    case 'function':
      return false;
    default:
      return true;
  }
}

/** Tells whether `node` applies to the factor before it: an exponent, ! or °. */
export function isSuffix(node: EditorNode | undefined): boolean {
  return node?.type === 'power' || node?.type === 'postfix';
}

export function isNumberPart(row: Row, index: number): boolean {
  const type = row[index]?.type;
  const isExponentSign = isSign(row[index]) && row[index - 1]?.type === 'exponentMarker';
  return type === 'digit' || type === 'prefix' || type === 'exponentMarker' || isExponentSign;
}

/** Returns the nodes of the number at the start of `row`, if there is one. */
export function takeLeadingNumber(row: Row): Row {
  return takeWhile(row, (_node, index) => isNumberPart(row, index));
}

/** A primary is a number, a bracket group with its function name, or any other single node. */
function findPrimaryStart(row: Row, endIndex: number): number {
  const lastIndex = endIndex - 1;
  if (!isOperandEnd(row[lastIndex])) {
    return endIndex;
  }
  if (row[lastIndex].type === 'closeBracket') {
    return matchBrackets(row).find(({ closeIndex }) => closeIndex === lastIndex)?.openIndex ?? 0;
  }
  let startIndex = lastIndex;
  while (isNumberPart(row, startIndex) && isNumberPart(row, startIndex - 1)) {
    startIndex -= 1;
  }
  return startIndex;
}

/** A factor is a primary with its suffixes. */
export function findFactorStart(row: Row, endIndex: number): number {
  let primaryEnd = endIndex;
  while (isSuffix(row[primaryEnd - 1])) {
    primaryEnd -= 1;
  }
  return findPrimaryStart(row, primaryEnd);
}

/** A product is a run of juxtaposed factors. */
export function findProductStart(row: Row, endIndex: number): number {
  let startIndex = endIndex;
  while (isOperandEnd(row[startIndex - 1])) {
    startIndex = findFactorStart(row, startIndex);
  }
  return startIndex;
}

/** Returns the index of the ∠ whose angle, complete or not, reaches to `endIndex`, or null. */
export function findAngleSignIndex(row: Row, endIndex: number): number | null {
  let index = findProductStart(row, endIndex) - 1;
  while (isSign(row[index])) {
    index -= 1;
  }
  return isOperator(row[index], '∠') ? index : null;
}

/** An operand is a product, or a phasor of two products. */
export function findOperandStart(row: Row, endIndex: number): number {
  if (!isOperandEnd(row[endIndex - 1])) {
    return endIndex;
  }
  return findProductStart(row, findAngleSignIndex(row, endIndex) ?? endIndex);
}

/** Returns the index after the product, with any leading signs, that starts at `startIndex`. */
export function findProductEnd(row: Row, startIndex: number): number {
  let index = startIndex;
  while (isSign(row[index])) index += 1;
  for (let depth = 0; index < row.length; index++) {
    if (isOpeningBracket(row[index])) depth += 1;
    if (row[index].type === 'closeBracket') depth -= 1;
    const isInfixOperator = row[index].type === 'operator' && !isNumberPart(row, index);
    if (depth < 0 || (depth === 0 && isInfixOperator)) break;
  }
  return index;
}
