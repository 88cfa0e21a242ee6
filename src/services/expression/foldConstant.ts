/**
 * The constant parts of a sampled expression. They are computed in doubles, which a slider frame
 * needs for its speed, and again in decimals where roundoff may have hidden an exact value.
 */
import mapValues from 'lodash/mapValues';

import { evaluateTree } from './decimal/evaluateTree';
import type { ParameterValues } from './evaluation';
import { RANGE_FAILURE } from './failures';
import { createDecimalNode, type NumberNode, type OperationNode } from './syntaxTree';
import { isAddition } from './treeQueries';
import { type Complex, createComplex, getLargestPart, isInNormalRange } from '../math/complex';
import { serializeEstimate } from '../math/decimal/decimalEstimate';
import { convertFromDoubles } from '../math/decimal/decimalValue';
import { isRoundoff, snapToInteger } from '../math/roundoff';
import { convertFromScaled, type ExtendedComplex, parseScaled } from '../math/scaledComplex';
import { runToCompletion } from '../scheduling/task';

/** Relative. A value this near an axis or a short decimal is rarely there by chance. */
const MAX_DEVIATION = 1e-11;
const SHORT_DECIMAL_PRECISION = 8;

/** A sum below this fraction of its terms can have more roundoff than `MAX_DEVIATION`. */
const MIN_SUM_RATIO = 1e-4;

/** A number beyond the range of doubles, such as Ans after 171!, enters the extended range. */
export function getExtendedValue({ value, decimal }: NumberNode): ExtendedComplex {
  return !decimal || isInNormalRange(value) ? value : convertFromScaled(parseScaled(decimal));
}

/** True for 100.1 - 100, which misses 0.1 by more than the roundoff rules absorb. */
function missesShortDecimal(x: number): boolean {
  if (x % 1 === 0) return false;
  const deviation = x - Number(x.toPrecision(SHORT_DECIMAL_PRECISION));
  return Math.abs(deviation / x) < MAX_DEVIATION && !isRoundoff(deviation, x);
}

/** True for (1∠60°)³, which can fall on either side of a branch cut. */
function missesAxis({ re, im }: Complex): boolean {
  return re !== 0 && im !== 0 && Math.min(Math.abs(re / im), Math.abs(im / re)) < MAX_DEVIATION;
}

function isCancelledSum(sum: Complex, term: Complex): boolean {
  return getLargestPart(sum) < MIN_SUM_RATIO * getLargestPart(term);
}

/** Returns null if `node` holds a template, or is too slow for a live result. */
function computeInDecimals(node: OperationNode, values: ParameterValues): ExtendedComplex | null {
  const task = evaluateTree(node, {
    parameters: mapValues(values, (value) => convertFromDoubles(createComplex(value))),
    profile: 'live',
    costMs: 0,
    *evaluateTemplate() {
      return RANGE_FAILURE;
    },
  });
  const outcome = runToCompletion(task);
  if ('reason' in outcome) return null;
  return getExtendedValue(createDecimalNode(serializeEstimate(outcome.estimate)));
}

/** Returns the value of a constant `node`, for which doubles gave `value` from `firstOperand`. */
export function foldConstant(
  node: OperationNode,
  value: ExtendedComplex,
  firstOperand: Complex,
  parameterValues: ParameterValues,
): ExtendedComplex {
  if (value.scaled) return value;
  const { re, im } = value;
  const needsDecimals =
    (isAddition(node) && isCancelledSum(value, firstOperand)) ||
    missesAxis(value) ||
    missesShortDecimal(re) ||
    missesShortDecimal(im);
  const exactValue = needsDecimals ? computeInDecimals(node, parameterValues) : null;
  return exactValue ?? { re: snapToInteger(re), im: snapToInteger(im) };
}
