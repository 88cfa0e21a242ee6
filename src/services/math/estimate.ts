import { addComplex, type Complex, getMagnitude, multiplyComplex } from './complex';

/** The result of a numerical method with its absolute error. */
export interface Estimate {
  readonly value: Complex;
  readonly error: number;
}

/**
 * A decimal counts as the exact result if it is this many digits shorter than the error allows.
 * A value matches one by chance at most once in 500 times, and then moves only within its error.
 */
const SPARE_DIGIT_COUNT = 3;

/** Returns the largest error of rounding `z` to doubles. */
export function getRoundingError(z: Complex): number {
  return (Number.EPSILON / 2) * getMagnitude(z);
}

export function addEstimates(a: Estimate, b: Estimate): Estimate {
  return { value: addComplex(a.value, b.value), error: a.error + b.error };
}

export function multiplyEstimates(a: Estimate, b: Estimate): Estimate {
  const value = multiplyComplex(a.value, b.value);
  const error = a.error * getMagnitude(b.value) + b.error * getMagnitude(a.value);
  return { value, error: Math.max(error, getRoundingError(value)) };
}

function roundToPowerOfTen(x: number, exponent: number): number {
  const multiple = Math.round(x / 10 ** exponent);
  return Number.isSafeInteger(multiple) ? Number(`${multiple}e${exponent}`) : x;
}

/** Returns the short decimal, such as 0 or 6, that lies within `error` of `x`, or else `x`. */
export function snapRealToShortDecimal(x: number, error: number): number {
  const decimal = roundToPowerOfTen(x, Math.ceil(Math.log10(error)) + SPARE_DIGIT_COUNT);
  return Math.abs(decimal - x) <= error ? decimal : x;
}

export function snapToShortDecimal({ value, error }: Estimate): Complex {
  return {
    re: snapRealToShortDecimal(value.re, error),
    im: snapRealToShortDecimal(value.im, error),
  };
}

/** Drops the decimal digits that are uncertain, so the last one is off by at most 1. */
export function roundToError({ value, error }: Estimate): Complex {
  const exponent = Math.ceil(Math.log10(2 * error));
  return { re: roundToPowerOfTen(value.re, exponent), im: roundToPowerOfTen(value.im, exponent) };
}
