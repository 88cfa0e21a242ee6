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

export const ZERO_DIGITS: DecimalDigits = { isNegative: false, digits: '0', exponent: 0 };

const TRAILING_ZEROS = /0+$/;

/** Reads finite decimal text such as "-0.047" or "4.7e+3". */
export function parseDigits(text: string): DecimalDigits {
  const isNegative = text[0] === '-';
  const markerIndex = text.indexOf('e');
  const mantissa = text.slice(isNegative ? 1 : 0, markerIndex < 0 ? text.length : markerIndex);
  const allDigits = mantissa.replace('.', '');
  const leadingZeroCount = allDigits.search(/[1-9]/);
  if (leadingZeroCount < 0) return ZERO_DIGITS;
  const integerDigitCount = allDigits === mantissa ? mantissa.length : mantissa.indexOf('.');
  const power = markerIndex < 0 ? 0 : Number(text.slice(markerIndex + 1));
  return {
    isNegative,
    digits: allDigits.slice(leadingZeroCount).replace(TRAILING_ZEROS, ''),
    exponent: power + integerDigitCount - 1 - leadingZeroCount,
  };
}

/** Rounds half away from zero. A carry (9.996 to 10.0) is reflected in `exponent`. */
export function roundDigits(decimal: DecimalDigits, significantDigits: number): DecimalDigits {
  const { isNegative, digits, exponent } = decimal;
  if (digits.length <= significantDigits) return decimal;
  const truncated = digits.slice(0, significantDigits);
  const rounded =
    digits[significantDigits] < '5' ? truncated : String(BigInt(truncated) + BigInt(1));
  return {
    isNegative,
    digits: rounded.replace(TRAILING_ZEROS, ''),
    exponent: exponent + rounded.length - significantDigits,
  };
}

/** Rounds a finite `value`. */
export function roundToDigits(value: number, significantDigits: number): DecimalDigits {
  return parseDigits(value.toExponential(significantDigits - 1));
}

/** Returns log₁₀ of the magnitude of `decimal`. */
export function getDigitsLog10({ digits, exponent }: DecimalDigits): number {
  return Math.log10(Number(`0.${digits}`)) + exponent + 1;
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
