import { Decimal as DefaultDecimal } from 'decimal.js';

/** The significant digits of every operation, so that 15 survive the cancellation of 45. */
export const PRECISION = 64;

/** A relative difference of up to 10 to this power is roundoff, which a chain of operations leaves. */
export const LOG_ROUNDOFF_RATIO = -60;

export const LOG_TWO = Math.log10(2);

const WorkingDecimal = DefaultDecimal.clone({ precision: PRECISION });

export type Decimal = DefaultDecimal;

export function createDecimal(value: Decimal | string | number): Decimal {
  return new WorkingDecimal(value);
}

export const DECIMAL_ZERO = createDecimal(0);
export const DECIMAL_ONE = createDecimal(1);
export const PI = WorkingDecimal.acos(-1);
export const HALF_PI = WorkingDecimal.acos(0);

/** decimal.js holds the digits of a number in `d`, as words of this many digits. */
export const WORD_DIGIT_COUNT = 7;
const WORD_BASE = 10 ** WORD_DIGIT_COUNT;

/** Returns log₁₀|x| to seven decimals. It is a finite double for every finite x other than 0. */
export function getLog10(x: Decimal): number {
  if (!x.isFinite()) return Math.abs(x.toNumber());
  const leadingWords = x.d.length > 1 ? x.d[0] + x.d[1] / WORD_BASE : x.d[0];
  return Math.log10(leadingWords) + WORD_DIGIT_COUNT * Math.floor(x.e / WORD_DIGIT_COUNT);
}

/** Returns log₁₀(10ᵃ + 10ᵇ). */
export function addLogs(a: number, b: number): number {
  const larger = a > b ? a : b;
  const smaller = a > b ? b : a;
  if (smaller === -Infinity || larger === Infinity) return larger;
  return larger + Math.log10(1 + 10 ** (smaller - larger));
}

/** Returns a + b, or 0 if the sum cancels to roundoff. */
export function addReals(a: Decimal, b: Decimal): Decimal {
  if (b.isZero()) return a;
  if (a.isZero()) return b;
  const sum = a.plus(b);
  const isCancelled = sum.e < a.e && getLog10(sum) <= getLog10(a) + LOG_ROUNDOFF_RATIO;
  return isCancelled ? DECIMAL_ZERO : sum;
}

/**
 * Returns how many digits of d.dd… × 10^`exponent` an error of 10^`logError` supports. Rounded to
 * these, the number is within one unit of its last digit. A count below 1 means that it has none.
 */
export function countSupportedDigits(exponent: number, logError: number): number {
  return Math.min(exponent + 1 - Math.ceil(logError + LOG_TWO), PRECISION);
}
