import { formatMantissa, MINUS_SIGN, roundToDigits, type DecimalDigits } from './decimalDigits';
import { AUTOMATIC_FORMAT, type NumberFormat } from './numberFormat';

export const INFINITY_TEXT = '∞';
export const UNDEFINED_TEXT = 'undefined';

/** Powers of ten. Automatic notation is positional for 1e−4 ≤ |x| < 1e10, after rounding. */
const MIN_POSITIONAL_EXPONENT = -4;
const MAX_POSITIONAL_EXPONENT = 9;

/** Returns the largest multiple of 3 that does not exceed `exponent`. */
export function getEngineeringExponent(exponent: number): number {
  return 3 * Math.floor(exponent / 3);
}

function formatWithExponent(decimal: DecimalDigits, exponent: number): string {
  const sign = exponent < 0 ? MINUS_SIGN : '';
  return `${formatMantissa(decimal, exponent)}e${sign}${Math.abs(exponent)}`;
}

function formatNonFinite(value: number): string {
  if (Number.isNaN(value)) {
    return UNDEFINED_TEXT;
  }
  return value < 0 ? MINUS_SIGN + INFINITY_TEXT : INFINITY_TEXT;
}

export function formatDigits(decimal: DecimalDigits, format: NumberFormat): string {
  const { exponent } = decimal;
  switch (format.notation) {
    case 'automatic':
      return exponent >= MIN_POSITIONAL_EXPONENT && exponent <= MAX_POSITIONAL_EXPONENT
        ? formatMantissa(decimal, 0)
        : formatWithExponent(decimal, exponent);
    case 'scientific':
      return formatWithExponent(decimal, exponent - format.pointShift);
    case 'engineering':
      return formatWithExponent(decimal, getEngineeringExponent(exponent));
  }
}

/** Formats a real number with a true minus sign and without trailing zeros. */
export function formatNumber(
  value: number,
  significantDigits: number,
  format: NumberFormat = AUTOMATIC_FORMAT,
): string {
  if (!Number.isFinite(value)) {
    return formatNonFinite(value);
  }
  return value === 0 ? '0' : formatDigits(roundToDigits(value, significantDigits), format);
}
