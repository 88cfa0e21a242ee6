import { type Complex, createComplex, isFiniteComplex } from './complex';
import { snapRealToShortDecimal } from './estimate';

/** The relative size of roundoff: a few ulps, which a short chain of operations leaves. */
const ROUNDOFF_RATIO = 4 * Number.EPSILON;

/** Above this magnitude a few ulps exceed 0.001, which can be a fractional part that was typed. */
const MAX_SNAPPED_INTEGER = 1e12;

/** Tells whether `difference` is within a few ulps of `operand`. */
export function isRoundoff(difference: number, operand: number): boolean {
  const ratio = difference / operand;
  return ratio <= ROUNDOFF_RATIO && ratio >= -ROUNDOFF_RATIO;
}

/** Returns a + b, or 0 if the sum cancels to a few ulps of operands that are not both integers. */
export function addReals(a: number, b: number): number {
  const sum = a + b;
  const isCancelled = a < 0 !== b < 0 && isRoundoff(sum, a);
  return isCancelled && !(Number.isInteger(a) && Number.isInteger(b)) ? 0 : sum;
}

export function addWithoutRoundoff(a: Complex, { re, im }: Complex): Complex {
  // Every term of a polynomial in s has a zero part, and a call costs more than the sum.
  return { re: re === 0 ? a.re : addReals(a.re, re), im: im === 0 ? a.im : addReals(a.im, im) };
}

export function subtractWithoutRoundoff(a: Complex, b: Complex): Complex {
  return { re: addReals(a.re, -b.re), im: addReals(a.im, -b.im) };
}

function snapCancelledPart(sum: number, operand: number): number {
  const hasLostDigits = sum % 1 !== 0 && Math.abs(sum / operand) < 1 / 2;
  return hasLostDigits ? snapRealToShortDecimal(sum, Number.EPSILON * Math.abs(operand)) : sum;
}

/** Removes the rounding error of `operand` that cancellation exposes, so 100.1 - 100 is 0.1. */
export function snapCancelledSum(sum: Complex, operand: Complex): Complex {
  return { re: snapCancelledPart(sum.re, operand.re), im: snapCancelledPart(sum.im, operand.im) };
}

/** Returns the nearest integer if `x` differs from it only by roundoff, and otherwise `x`. */
export function snapToInteger(x: number): number {
  if (x % 1 === 0) return x;
  const integer = Math.round(x);
  return isRoundoff(x - integer, x) && Math.abs(x) < MAX_SNAPPED_INTEGER ? integer : x;
}

/** Returns the tangent of the angle between `z` and the nearest axis. */
function getAxisDeviation(z: Complex): number {
  const slope = Math.abs(z.im / z.re);
  return Math.min(slope, 1 / slope);
}

/**
 * Applies the rule of `addReals` to the sums inside a complex product, quotient or power. They
 * cancel when `result` is closer to an axis than rounding the argument of `operand` allows.
 */
export function snapToAxis(result: Complex, operand: Complex): Complex {
  if (result.re === 0 || result.im === 0) return result;
  const isCancelled = getAxisDeviation(result) < 2 * ROUNDOFF_RATIO * getAxisDeviation(operand);
  if (!isCancelled || !isFiniteComplex(result)) return result;
  return Math.abs(result.re) > Math.abs(result.im)
    ? createComplex(result.re)
    : createComplex(0, result.im);
}
