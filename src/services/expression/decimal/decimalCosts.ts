/** Typical durations of decimal operations in an interpreter without a JIT. */
import type { DecimalEstimate } from '../../math/decimal/decimalEstimate';
import { isSmallIntegerPower } from '../../math/decimal/exponentials';
import { isExactFactorial } from '../../math/decimal/factorial';
import { getOperationName, type OperationName, type OperationNode } from '../syntaxTree';
import { isStepFunction } from '../treeQueries';

/** What a live result may compute beyond the cache. A longer one waits for "=". */
export const LIVE_BUDGET_MS = 100;

export const TEMPLATE_COST_MS = 10;

const ARITHMETIC_COST_MS = 0.02;

/** exp, ln, sin, atan, or a function that is derived from them. */
const SERIES_COST_MS = 2;

const COSTS_MS: Partial<Record<OperationName, number>> = {
  re: ARITHMETIC_COST_MS,
  im: ARITHMETIC_COST_MS,
  conj: ARITHMETIC_COST_MS,
  abs: 0.3,
  sqrt: 0.3,
  root: 2 * SERIES_COST_MS,
  power: 2 * SERIES_COST_MS,
  factorial: 4 * SERIES_COST_MS,
};

const COMPLEX_COST_FACTOR = 2;

function isArithmetic(node: OperationNode, [a, b]: readonly DecimalEstimate[]): boolean {
  const name = getOperationName(node);
  if (name === 'power') return b.logMagnitude < 2 && isSmallIntegerPower(a.value, b.value);
  if (name === 'factorial') return isExactFactorial(a.value);
  return node.type !== 'call' || isStepFunction(node);
}

/** Returns the duration in milliseconds of applying `node` to `operands`. */
export function getDecimalCost(node: OperationNode, operands: readonly DecimalEstimate[]): number {
  const realCostMs = isArithmetic(node, operands)
    ? ARITHMETIC_COST_MS
    : (COSTS_MS[getOperationName(node)] ?? SERIES_COST_MS);
  const isReal = operands.every(({ value }) => value.im.isZero());
  return isReal ? realCostMs : COMPLEX_COST_FACTOR * realCostMs;
}
