import * as v from 'valibot';

import { type Complex, getMagnitude, scaleComplex } from '../complex';

/** A complex number as decimal text. Results are kept and stored in this form, with all digits. */
export interface DecimalValue {
  readonly re: string;
  readonly im: string;
  /** A bound on the absolute error. It is '0' for an exact value. */
  readonly error: string;
}

/** Relative: what a short calculation in doubles leaves. It supports 15 digits of any value. */
export const DOUBLE_ERROR_RATIO = 2 * Number.EPSILON;

const finiteTextSchema = v.pipe(v.string(), v.regex(/^-?\d+(\.\d+)?(e[+-]?\d+)?$/));

/** Accepts finite values only. */
export const decimalValueSchema = v.object({
  re: finiteTextSchema,
  im: finiteTextSchema,
  error: finiteTextSchema,
});

/** A double counts as the shortest decimal that rounds to it, so 0.1 is exactly 1/10. */
export function createExactValue(re: string | number, im: string | number = 0): DecimalValue {
  return { re: String(re), im: String(im), error: '0' };
}

/** Returns the rounding error of a value that was computed in doubles. An integer has none. */
export function getDoubleError(z: Complex): number {
  const isInteger = Number.isSafeInteger(z.re) && Number.isSafeInteger(z.im);
  return isInteger ? 0 : getMagnitude(scaleComplex(z, DOUBLE_ERROR_RATIO));
}

export function convertFromDoubles(z: Complex): DecimalValue {
  return { re: String(z.re), im: String(z.im), error: String(getDoubleError(z)) };
}

export function convertToDoubles({ re, im }: DecimalValue): Complex {
  return { re: Number(re), im: Number(im) };
}

export function isFiniteValue({ re, im }: DecimalValue): boolean {
  return !/Infinity|NaN/.test(re + im);
}

/** Tells whether `value` is real and within the range of doubles, as a slider's value is. */
export function isRealDouble({ re, im }: DecimalValue): boolean {
  const magnitude = Math.abs(Number(re));
  return im === '0' && (re === '0' || (magnitude > 0 && magnitude < Infinity));
}
