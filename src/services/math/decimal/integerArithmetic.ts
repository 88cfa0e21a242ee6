/** Division and square roots in BigInt, whose native code is 5 to 8 times as fast as decimal.js without a JIT. */
import { createDecimal, type Decimal, DECIMAL_ZERO, WORD_DIGIT_COUNT } from './decimal';

/** (re + j·im)·10^exponent. */
interface ScaledIntegers {
  readonly re: bigint;
  readonly im: bigint;
  readonly exponent: number;
}

type Parts = Readonly<Record<'re' | 'im', Decimal>>;

/** At least 71 digits, since the leading word may hold only one. */
const WORD_COUNT = 11;

const INTEGER_ZERO = BigInt(0);
const WORD_BASE = BigInt(10 ** WORD_DIGIT_COUNT);
const QUOTIENT_DIGIT_COUNT = WORD_COUNT * WORD_DIGIT_COUNT;
const QUOTIENT_SCALE = BigInt(`1${'0'.repeat(QUOTIENT_DIGIT_COUNT)}`);

/** Each step of Newton's method doubles the 15 digits of a root in doubles. */
const NEWTON_STEP_COUNT = 3;

/** Returns the power of `WORD_BASE` of the leading word. */
function getWordExponent(x: Decimal): number {
  return x.isZero() ? -Infinity : Math.floor(x.e / WORD_DIGIT_COUNT);
}

/** Joins the words of `x` down to the one at `minWordExponent`. */
function joinWords(x: Decimal, minWordExponent: number): bigint {
  const lastIndex = getWordExponent(x) - minWordExponent;
  let integer = INTEGER_ZERO;
  for (let index = 0; index <= lastIndex; index++) {
    integer = integer * WORD_BASE + BigInt(x.d[index] ?? 0);
  }
  return x.isNegative() ? -integer : integer;
}

function convertToIntegers({ re, im }: Parts): ScaledIntegers {
  const minWordExponent = Math.max(getWordExponent(re), getWordExponent(im)) - WORD_COUNT + 1;
  const exponent = minWordExponent * WORD_DIGIT_COUNT;
  return { re: joinWords(re, minWordExponent), im: joinWords(im, minWordExponent), exponent };
}

/** Returns a·conj(b)/|b|² for a finite `dividend` a and `divisor` b, neither of which is 0. */
export function divideAsIntegers(dividend: Parts, divisor: Parts): Parts {
  const a = convertToIntegers(dividend);
  const b = convertToIntegers(divisor);
  const norm = b.re * b.re + b.im * b.im;
  const exponent = a.exponent - b.exponent - QUOTIENT_DIGIT_COUNT;
  const divideByNorm = (numerator: bigint): Decimal =>
    numerator === INTEGER_ZERO
      ? DECIMAL_ZERO
      : createDecimal(`${(numerator * QUOTIENT_SCALE) / norm}e${exponent}`).toSignificantDigits();
  return {
    re: divideByNorm(a.re * b.re + a.im * b.im),
    im: divideByNorm(a.im * b.re - a.re * b.im),
  };
}

export function computeRealSqrt(x: Decimal): Decimal {
  if (!x.isFinite() || x.isZero() || x.isNegative()) return x.sqrt();
  const rootWordExponent = Math.floor(getWordExponent(x) / 2) - WORD_COUNT;
  const square = joinWords(x, 2 * rootWordExponent);
  let root = BigInt(Math.sqrt(Number(square)));
  for (let step = 0; step < NEWTON_STEP_COUNT; step++) root = (root + square / root) / BigInt(2);
  return createDecimal(`${root}e${rootWordExponent * WORD_DIGIT_COUNT}`).toSignificantDigits();
}
