/** One operation on decimals, with the roundoff rules and the error of its result. */
import clamp from 'lodash/clamp';

import { type Complex, NEGLIGIBLE_PART_RATIO } from '../../math/complex';
import { type DecimalComplex, isNanComplex, UNDEFINED } from '../../math/decimal/complex';
import {
  addLogs,
  createDecimal,
  type Decimal,
  DECIMAL_ONE,
  getLog10,
  HALF_PI,
} from '../../math/decimal/decimal';
import {
  createDoubleEstimate,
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
import { MAX_CANCELLED_ERROR_RATIO } from '../../math/summation';
import { getOperation } from '../operatorTable';
import { getOperationName, type OperationNode } from '../syntaxTree';
import { isAddition, isCircularFunction } from '../treeQueries';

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

/** A textbook formula can meet 0·∞ where the function has a limit. The double column has the limits. */
function computeLimit(
  node: OperationNode,
  a: DecimalEstimate,
  b: DecimalEstimate,
): DecimalEstimate {
  const limit = getOperation(node).compute(clampToDoubles(a.value), clampToDoubles(b.value));
  return createDoubleEstimate(limit, 0);
}

/** Returns the spacing of the arguments at which `node` can have a pole, a zero or a step. */
function findSnapSpacing(node: OperationNode): Decimal | null {
  if (node.type !== 'call') return getOperationName(node) === 'power' ? DECIMAL_ONE : null;
  if (isCircularFunction(node)) return HALF_PI;
  return getOperation(node).steps ? HALF : DECIMAL_ONE;
}

/** Nothing cancels in the sum of such a pair, so both its parts are true however small one is. */
function isRealAndImaginary(real: DecimalEstimate, imaginary: DecimalEstimate): boolean {
  return real.value.im.isZero() && imaginary.value.re.isZero();
}

/** An infinite operand adds no error, and passes on that of the other one, as in a∥∞. */
function boundResultError(
  node: OperationNode,
  w: DecimalEstimate,
  a: DecimalEstimate,
  b: DecimalEstimate,
): number {
  return Math.max(a.logMagnitude, b.logMagnitude) < Infinity
    ? getOperation(node).boundError(w, a, b)
    : addLogs(Math.max(a.logError, b.logError), w.logMagnitude + LOG_ROUNDING_RATIO);
}

/** Tells whether two terms whose sum is within `logError` of 0 are opposite, and not lost in that error. */
function haveCancelled(a: DecimalEstimate, b: DecimalEstimate, logError: number): boolean {
  const logMagnitude = addLogs(a.logMagnitude, b.logMagnitude);
  const logMaxError = logMagnitude + Math.log10(MAX_CANCELLED_ERROR_RATIO);
  return logMagnitude === LOG_ZERO || logError <= logMaxError;
}

function computeEstimate(
  node: OperationNode,
  a: DecimalEstimate,
  b: DecimalEstimate,
): DecimalEstimate | null {
  const result = createEstimate(getOperation(node).computeDecimal(a.value, b.value));
  const { value, logMagnitude } = result;
  if (isNanComplex(value)) return computeLimit(node, a, b);
  if (logMagnitude === Infinity) return result;
  if (isOutOfRange(result)) return saturateEstimate(result);
  const isZero = logMagnitude === LOG_ZERO;
  if (isZero && isAccurateToRoundoff(a) && isAccurateToRoundoff(b)) return result;

  const logError = boundResultError(node, result, a, b);
  const estimate = { value, logMagnitude, logError };
  if (logError < logMagnitude) {
    const joinsParts = isAddition(node) && (isRealAndImaginary(a, b) || isRealAndImaginary(b, a));
    return joinsParts ? estimate : snapPartsToZero(estimate);
  }
  const isKnownZero = isAddition(node) ? haveCancelled(a, b, logError) : isZero;
  return isKnownZero && logError < MAX_EXPONENT ? snapPartsToZero(estimate) : null;
}

/**
 * Applies `node` to one or two `operands`. Returns null if the error of the result exceeds its
 * magnitude, unless it is a sum whose terms cancel, which is then 0.
 */
export function applyOperation(
  node: OperationNode,
  operands: readonly DecimalEstimate[],
): DecimalEstimate | null {
  const spacing = findSnapSpacing(node);
  const snapped = spacing ? operands.map((z) => snapToMultiple(z, spacing)) : operands;
  const a = snapped[0];
  const b = snapped[snapped.length - 1];
  if (isNanComplex(a.value) || isNanComplex(b.value)) return createEstimate(UNDEFINED);
  try {
    return computeEstimate(node, a, b);
  } catch (error) {
    if (error instanceof AngleRangeError) return null;
    throw error;
  }
}
