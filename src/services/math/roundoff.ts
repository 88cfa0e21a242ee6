/** The roundoff rules for sampled values, in doubles. `getUnitPhasor` has the one for angles. */
import type { Complex } from './complex';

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

/** Returns the nearest integer if `x` differs from it only by roundoff, and otherwise `x`. */
export function snapToInteger(x: number): number {
  if (x % 1 === 0) return x;
  const integer = Math.round(x);
  return isRoundoff(x - integer, x) && Math.abs(x) < MAX_SNAPPED_INTEGER ? integer : x;
}
