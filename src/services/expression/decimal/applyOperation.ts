/** One operation on decimals, with the roundoff rules and the error of its result. */
import clamp from 'lodash/clamp';

import { type Complex, NEGLIGIBLE_PART_RATIO } from '../../math/complex';
import {
  type DecimalComplex,
  isFiniteComplex,
  isNanComplex,
  isZeroComplex,
  UNDEFINED,
} from '../../math/decimal/complex';
import {
  addLogs,
  createDecimal,
  type Decimal,
  DECIMAL_ONE,
  getLog10,
  HALF_PI,
} from '../../math/decimal/decimal';
import {
  createEstimate,
  type DecimalEstimate,
  isAccurateToRoundoff,
  isOutOfRange,
  LOG_ROUNDING_RATIO,
  LOG_ZERO,
  saturateEstimate,
  snapPartsToZero,
  snapToMultiple,
} from '../../math/decimal/decimalEstimate';
import { AngleRangeError, MAX_EXPONENT } from '../../math/decimal/primitives';
import type { OperationDefinition } from '../functionDefinition';
import { getOperation } from '../operatorTable';
import { getOperationName, type OperationNode } from '../syntaxTree';
import { isCircularFunction } from '../treeQueries';

const HALF = createDecimal(0.5);

/** Tells whether `z` has an imaginary part that a function of real numbers must reject. */
export function hasImaginaryPart({ value }: DecimalEstimate): boolean {
  return getLog10(value.im) > getLog10(value.re) + Math.log10(NEGLIGIBLE_PART_RATIO);
}

/** Keeps the sign of each part, and whether it is zero, finite or infinite. */
function clampToDoubles(z: DecimalComplex): Complex {
  const clampPart = (x: Decimal): number =>
    x.isFinite() && !x.isZero()
      ? x.s * clamp(Math.abs(x.toNumber()), Number.MIN_VALUE, Number.MAX_VALUE)
      : x.toNumber();
  return { re: clampPart(z.re), im: clampPart(z.im) };
}

/** A textbook formula can meet 0·∞ at an infinite operand. The double column then has the limit. */
function applyAtInfinity(
  operation: OperationDefinition,
  a: DecimalEstimate,
  b: DecimalEstimate,
): DecimalEstimate {
  let value = operation.computeDecimal(a.value, b.value);
  let logRoundingRatio = LOG_ROUNDING_RATIO;
  if (isNanComplex(value)) {
    const { re, im } = operation.compute(clampToDoubles(a.value), clampToDoubles(b.value));
    value = { re: createDecimal(re), im: createDecimal(im) };
    if (!Number.isInteger(re + im)) logRoundingRatio = Math.log10(Number.EPSILON);
  }
  const result = createEstimate(value);
  if (!Number.isFinite(result.logMagnitude)) return result;
  const logOperandError = Math.max(a.logError, b.logError);
  return { ...result, logError: addLogs(logOperandError, result.logMagnitude + logRoundingRatio) };
}

/** Returns the spacing of the arguments at which `node` can have a pole, a zero or a step. */
function findSnapSpacing(node: OperationNode): Decimal | null {
  if (node.type !== 'call') return getOperationName(node) === 'power' ? DECIMAL_ONE : null;
  if (isCircularFunction(node)) return HALF_PI;
  return getOperation(node).steps ? HALF : DECIMAL_ONE;
}

function isSum(node: OperationNode): boolean {
  return node.type === 'binary' && (node.operator === 'add' || node.operator === 'subtract');
}

/** Nothing cancels in the sum of such a pair, so both its parts are true however small one is. */
function isRealAndImaginary(real: DecimalEstimate, imaginary: DecimalEstimate): boolean {
  return real.value.im.isZero() && imaginary.value.re.isZero();
}

function applyToFiniteOperands(
  node: OperationNode,
  a: DecimalEstimate,
  b: DecimalEstimate,
): DecimalEstimate | null {
  const { computeDecimal, boundError } = getOperation(node);
  const result = createEstimate(computeDecimal(a.value, b.value));
  if (!isFiniteComplex(result.value)) return result;
  if (isOutOfRange(result)) return saturateEstimate(result);
  const isZero = isZeroComplex(result.value);
  if (isZero && isAccurateToRoundoff(a) && isAccurateToRoundoff(b)) return result;

  const { value, logMagnitude } = result;
  const logError = boundError(result, a, b);
  const estimate = { value, logMagnitude, logError };
  if (logError < logMagnitude) {
    const joinsParts = isSum(node) && (isRealAndImaginary(a, b) || isRealAndImaginary(b, a));
    return joinsParts ? estimate : snapPartsToZero(estimate);
  }
  return (isZero || isSum(node)) && logError < MAX_EXPONENT ? snapPartsToZero(estimate) : null;
}

/**
 * Applies `node` to one or two `operands`. Returns null if the error of the result exceeds its
 * magnitude, unless it is a sum, which is then 0.
 */
export function applyOperation(
  node: OperationNode,
  operands: readonly DecimalEstimate[],
): DecimalEstimate | null {
  const spacing = findSnapSpacing(node);
  const [a, b = a] = spacing ? operands.map((z) => snapToMultiple(z, spacing)) : operands;
  if (isNanComplex(a.value) || isNanComplex(b.value)) return createEstimate(UNDEFINED);
  try {
    return isFiniteComplex(a.value) && isFiniteComplex(b.value)
      ? applyToFiniteOperands(node, a, b)
      : applyAtInfinity(getOperation(node), a, b);
  } catch (error) {
    if (error instanceof AngleRangeError) return null;
    throw error;
  }
}
