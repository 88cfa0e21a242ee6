import {
  type DecimalDigits,
  getDigitsLog10,
  MINUS_SIGN,
  parseDigits,
  replaceMinusSigns,
  roundDigits,
  ZERO_DIGITS,
} from './decimalDigits';
import { formatDigits, formatNumber, INFINITY_TEXT, UNDEFINED_TEXT } from './formatNumber';
import { AUTOMATIC_FORMAT, type NumberFormat, SCIENTIFIC_FORMAT } from './numberFormat';
import { DEGREES_PER_RADIAN } from '../math/angles';
import { NEGLIGIBLE_PART_RATIO } from '../math/complex';
import { countSupportedDigits, PRECISION } from '../math/decimal/decimal';
import { type DecimalValue, isFiniteValue } from '../math/decimal/decimalValue';
import { convertToPolar } from '../math/decimal/polar';

interface ShownParts {
  readonly re: DecimalDigits;
  readonly im: DecimalDigits;
  /** log₁₀ of the absolute error. */
  readonly logError: number;
}

/**
 * Reads a finite `value`. A part is `ZERO_DIGITS` if it has no supported digit, or is below
 * `minPartRatio` of the other part.
 */
export function getShownParts(
  value: DecimalValue,
  minPartRatio = NEGLIGIBLE_PART_RATIO,
): ShownParts {
  const logError = value.error === '0' ? -Infinity : getDigitsLog10(parseDigits(value.error));
  const parsePart = (text: string): DecimalDigits => {
    const part = text === '0' ? ZERO_DIGITS : parseDigits(text);
    return countSupportedDigits(part.exponent, logError) < 1 ? ZERO_DIGITS : part;
  };
  const re = parsePart(value.re);
  const im = parsePart(value.im);
  if (im === ZERO_DIGITS) return { re, im, logError };
  const ratio = 10 ** (getDigitsLog10(im) - getDigitsLog10(re));
  return {
    re: 1 / ratio < minPartRatio ? ZERO_DIGITS : re,
    im: ratio < minPartRatio ? ZERO_DIGITS : im,
    logError,
  };
}

/** Writes at most `maxDigitCount` digits of `x`, and only those that `logError` supports. */
function formatReal(
  x: DecimalDigits,
  logError: number,
  maxDigitCount: number,
  format: NumberFormat,
): string {
  const supportedCount = countSupportedDigits(x.exponent, logError);
  if (x === ZERO_DIGITS || supportedCount < 1) return '0';
  // Positional notation would pad the integer part with zeros that read as digits.
  const needsExponent = format.notation === 'automatic' && supportedCount <= x.exponent;
  const rounded = roundDigits(x, Math.min(maxDigitCount, supportedCount));
  return formatDigits(rounded, needsExponent ? SCIENTIFIC_FORMAT : format);
}

/** An infinity has a sign only along the real axis. */
function formatNonFinite({ re, im }: DecimalValue): string {
  if (im.endsWith('Infinity')) return INFINITY_TEXT;
  return re.endsWith('Infinity') ? formatNumber(Number(re), 1) : UNDEFINED_TEXT;
}

function formatParts(
  { re, im, logError }: ShownParts,
  maxDigitCount: number,
  format: NumberFormat,
): string {
  const realText = formatReal(re, logError, maxDigitCount, format);
  if (im === ZERO_DIGITS) return realText;
  const coefficient = formatReal({ ...im, isNegative: false }, logError, maxDigitCount, format);
  const imaginaryText = coefficient === '1' ? 'j' : `${coefficient}j`;
  if (re === ZERO_DIGITS) return im.isNegative ? MINUS_SIGN + imaginaryText : imaginaryText;
  return `${realText} ${im.isNegative ? MINUS_SIGN : '+'} ${imaginaryText}`;
}

/** Formats a result with the digits that its error supports: "14", "1 − j", "−∞" or "undefined". */
export function formatValue(
  value: DecimalValue,
  significantDigits: number,
  format = AUTOMATIC_FORMAT,
): string {
  return isFiniteValue(value)
    ? formatParts(getShownParts(value), significantDigits, format)
    : formatNonFinite(value);
}

/** Formats `value` for the clipboard: every supported digit, and ASCII minus signs. */
export function formatAllDigits(value: DecimalValue, format = AUTOMATIC_FORMAT): string {
  return replaceMinusSigns(
    isFiniteValue(value)
      ? formatParts(getShownParts(value, 0), PRECISION, format)
      : formatNonFinite(value),
  );
}

/** Tells whether `value` is finite and shown with an imaginary part. */
export function hasPolarForm(value: DecimalValue): boolean {
  return value.im !== '0' && isFiniteValue(value) && getShownParts(value).im !== ZERO_DIGITS;
}

/** Returns "5 ∠ 53.13°", or null if `value` has no polar form. `format` applies to the magnitude. */
export function formatPolar(
  value: DecimalValue,
  significantDigits: number,
  format = AUTOMATIC_FORMAT,
): string | null {
  if (!hasPolarForm(value)) return null;
  const { re, logError } = getShownParts(value);
  const polar = convertToPolar(
    re === ZERO_DIGITS ? { ...value, re: '0' } : value,
    significantDigits,
  );
  const magnitude = parseDigits(polar.magnitude);
  const logAngleError = logError - getDigitsLog10(magnitude) + Math.log10(DEGREES_PER_RADIAN);
  const magnitudeText = formatReal(magnitude, logError, significantDigits, format);
  const angleText = formatReal(
    parseDigits(polar.degrees),
    logAngleError,
    significantDigits,
    AUTOMATIC_FORMAT,
  );
  return `${magnitudeText} ∠ ${angleText}°`;
}
