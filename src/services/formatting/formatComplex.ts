import { MINUS_SIGN } from './decimalDigits';
import { formatNumber, INFINITY_TEXT, UNDEFINED_TEXT } from './formatNumber';
import type { NumberFormat } from './numberFormat';
import { type Complex, isNanComplex, NEGLIGIBLE_PART_RATIO } from '../math/complex';

/** Zeroes a part that is rounding error beside the other part. */
export function dropNegligiblePart(value: Complex): Complex {
  const { re, im } = value;
  if (Math.abs(im) < NEGLIGIBLE_PART_RATIO * Math.abs(re)) {
    return { re, im: 0 };
  }
  return Math.abs(re) < NEGLIGIBLE_PART_RATIO * Math.abs(im) ? { re: 0, im } : value;
}

/** Formats a result: "14", "3j", "1 − j", "∞" or "undefined". */
export function formatComplex(
  value: Complex,
  significantDigits: number,
  format?: NumberFormat,
): string {
  if (Math.abs(value.re) === Infinity || Math.abs(value.im) === Infinity) {
    return INFINITY_TEXT;
  }
  if (isNanComplex(value)) {
    return UNDEFINED_TEXT;
  }
  const { re, im } = dropNegligiblePart(value);
  const realText = formatNumber(re, significantDigits, format);
  if (im === 0) {
    return realText;
  }
  const coefficient = formatNumber(Math.abs(im), significantDigits, format);
  const imaginaryText = coefficient === '1' ? 'j' : `${coefficient}j`;
  if (re === 0) {
    return im < 0 ? MINUS_SIGN + imaginaryText : imaginaryText;
  }
  return `${realText} ${im < 0 ? MINUS_SIGN : '+'} ${imaginaryText}`;
}
