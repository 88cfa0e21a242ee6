import type { Decimal } from '../math/decimal/decimal';

export const MINUS_SIGN = '−';

/** Prepares a result for the clipboard: spreadsheets and code reject the true minus sign. */
export function replaceMinusSigns(text: string): string {
  return text.replaceAll(MINUS_SIGN, '-');
}

/** The number ±d.ddd × 10^exponent. Moving its decimal point involves no arithmetic. */
export interface DecimalDigits {
  readonly isNegative: boolean;
  /** Has no trailing zeros; zero is "0". */
  readonly digits: string;
  readonly exponent: number;
}

/** Rounds a finite `value`. A carry (9.996 to 10.0) is reflected in `exponent`. */
export function roundToDigits(value: number | Decimal, significantDigits: number): DecimalDigits {
  const signedText = value.toExponential(significantDigits - 1);
  const isNegative = signedText[0] === '-';
  const text = isNegative ? signedText.slice(1) : signedText;
  const markerIndex = text.indexOf('e');
  let endIndex = markerIndex;
  while (text[endIndex - 1] === '0') {
    endIndex -= 1;
  }
  return {
    isNegative,
    digits: text[0] + text.slice(2, endIndex),
    exponent: Number(text.slice(markerIndex + 1)),
  };
}

/** Returns the signed m for which `decimal` = m × 10^`displayedExponent`. */
export function formatMantissa(decimal: DecimalDigits, displayedExponent: number): string {
  const { digits } = decimal;
  const sign = decimal.isNegative ? MINUS_SIGN : '';
  const integerDigitCount = decimal.exponent - displayedExponent + 1;
  if (integerDigitCount <= 0) {
    return `${sign}0.${'0'.repeat(-integerDigitCount)}${digits}`;
  }
  if (integerDigitCount >= digits.length) {
    return sign + digits.padEnd(integerDigitCount, '0');
  }
  return `${sign}${digits.slice(0, integerDigitCount)}.${digits.slice(integerDigitCount)}`;
}
