import { replaceMinusSigns } from './decimalDigits';
import { dropNegligiblePart, formatComplex } from './formatComplex';
import { formatNumber } from './formatNumber';
import type { NumberFormat } from './numberFormat';
import { DEGREES_PER_RADIAN } from '../math/angles';
import { getArgument, getMagnitude, isFiniteComplex } from '../math/complex';
import { convertToDoubles, type DecimalValue } from '../math/decimal/decimalValue';

/** Formats a result: "14", "3j", "1 − j", "∞" or "undefined". */
export function formatValue(
  value: DecimalValue,
  significantDigits: number,
  format?: NumberFormat,
): string {
  return formatComplex(convertToDoubles(value), significantDigits, format);
}

/** Returns "5 ∠ 53.13°", or null unless `value` is finite and displayed with an imaginary part. */
export function formatPolar(value: DecimalValue, significantDigits: number): string | null {
  const z = dropNegligiblePart(convertToDoubles(value));
  if (z.im === 0 || !isFiniteComplex(z)) return null;
  const angle = formatNumber(getArgument(z) * DEGREES_PER_RADIAN, significantDigits);
  return `${formatNumber(getMagnitude(z), significantDigits)} ∠ ${angle}°`;
}

/** Formats `value` for the clipboard: every digit, and ASCII minus signs. */
export function formatAllDigits(value: DecimalValue, format?: NumberFormat): string {
  return replaceMinusSigns(formatValue(value, 15, format));
}
