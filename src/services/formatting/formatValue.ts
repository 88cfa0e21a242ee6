import { MINUS_SIGN, replaceMinusSigns, roundToDigits } from './decimalDigits';
import { formatDigits, formatNumber, INFINITY_TEXT, UNDEFINED_TEXT } from './formatNumber';
import { AUTOMATIC_FORMAT, type NumberFormat, SCIENTIFIC_FORMAT } from './numberFormat';
import { DEGREES_PER_RADIAN } from '../math/angles';
import * as double from '../math/complex';
import {
  type DecimalComplex,
  getMagnitude,
  isFiniteComplex,
  mapNonzeroParts,
} from '../math/decimal/complex';
import {
  countSupportedDigits,
  createDecimal,
  type Decimal,
  DECIMAL_ZERO,
  getLog10,
  PI,
  PRECISION,
} from '../math/decimal/decimal';
import { type DecimalEstimate, parseEstimate } from '../math/decimal/decimalEstimate';
import { type DecimalValue, isFiniteValue } from '../math/decimal/decimalValue';
import { getArgument } from '../math/decimal/primitives';

/** Relative. Bounds the error of a magnitude or an angle that is computed in doubles. */
const POLAR_DOUBLE_ERROR_RATIO = 8 * Number.EPSILON;

/** A result is formatted several times, and parsing it costs more than formatting it. */
const displayedEstimates = new WeakMap<DecimalValue, DecimalEstimate>();

/** Zeroes each part that has no supported digit, or is below `minRatio` of the other part. */
function dropMinorParts(estimate: DecimalEstimate, minRatio: number): DecimalEstimate {
  const { value, logMagnitude, logError } = estimate;
  if (!isFiniteComplex(value)) return estimate;
  const dropPart = (part: Decimal): Decimal => {
    const isNegligible = getLog10(part) < logMagnitude + Math.log10(minRatio);
    return isNegligible || countSupportedDigits(part, logError) < 1 ? DECIMAL_ZERO : part;
  };
  return { value: mapNonzeroParts(value, dropPart), logMagnitude, logError };
}

/** Returns `value` with only the parts that a result shows. */
export function getDisplayedEstimate(value: DecimalValue): DecimalEstimate {
  let estimate = displayedEstimates.get(value);
  if (!estimate) {
    estimate = dropMinorParts(parseEstimate(value), double.NEGLIGIBLE_PART_RATIO);
    displayedEstimates.set(value, estimate);
  }
  return estimate;
}

/** Writes at most `maxDigitCount` digits of `x`, and only those that `logError` supports. */
function formatReal(
  x: Decimal,
  logError: number,
  maxDigitCount: number,
  format: NumberFormat,
): string {
  const supportedCount = countSupportedDigits(x, logError);
  if (supportedCount < 1) return '0';
  // Positional notation would pad the integer part with zeros that read as digits.
  const needsExponent = format.notation === 'automatic' && supportedCount <= x.e;
  const digits = roundToDigits(x, Math.min(maxDigitCount, supportedCount));
  return formatDigits(digits, needsExponent ? SCIENTIFIC_FORMAT : format);
}

/** An infinity has a sign only along the real axis. */
function formatNonFinite({ re, im }: DecimalComplex): string {
  if (im.isFinite()) return formatNumber(re.toNumber(), 1);
  return [re, im].some((part) => getLog10(part) === Infinity) ? INFINITY_TEXT : UNDEFINED_TEXT;
}

function formatRectangular(
  { value, logError }: DecimalEstimate,
  maxDigitCount: number,
  format: NumberFormat,
): string {
  if (!isFiniteComplex(value)) return formatNonFinite(value);
  const { re, im } = value;
  const realText = formatReal(re, logError, maxDigitCount, format);
  if (im.isZero()) return realText;
  const coefficient = formatReal(im.abs(), logError, maxDigitCount, format);
  const imaginaryText = coefficient === '1' ? 'j' : `${coefficient}j`;
  if (re.isZero()) return im.isNegative() ? MINUS_SIGN + imaginaryText : imaginaryText;
  return `${realText} ${im.isNegative() ? MINUS_SIGN : '+'} ${imaginaryText}`;
}

/** Formats a result with the digits that its error supports: "14", "1 − j", "−∞" or "undefined". */
export function formatValue(
  value: DecimalValue,
  significantDigits: number,
  format = AUTOMATIC_FORMAT,
): string {
  return formatRectangular(getDisplayedEstimate(value), significantDigits, format);
}

/** Formats `value` for the clipboard: every supported digit, and ASCII minus signs. */
export function formatAllDigits(value: DecimalValue, format = AUTOMATIC_FORMAT): string {
  const estimate = dropMinorParts(parseEstimate(value), 0);
  return replaceMinusSigns(formatRectangular(estimate, PRECISION, format));
}

/** Ziv's strategy: calls the slow `computeExactly` only if `approximation` might round differently. */
function refineIfAmbiguous(
  approximation: number,
  digitCount: number,
  computeExactly: () => Decimal,
): Decimal {
  const [lower, upper] = [-1, 1].map((sign) =>
    (approximation * (1 + sign * POLAR_DOUBLE_ERROR_RATIO)).toPrecision(digitCount),
  );
  const isCertain = lower === upper && Number.isFinite(approximation);
  return isCertain ? createDecimal(approximation) : computeExactly();
}

/** Tells whether `value` is finite and shown with an imaginary part. */
export function hasPolarForm(value: DecimalValue): boolean {
  return value.im !== '0' && isFiniteValue(value) && !getDisplayedEstimate(value).value.im.isZero();
}

/** Returns "5 ∠ 53.13°", or null if `value` has no polar form. `format` applies to the magnitude. */
export function formatPolar(
  value: DecimalValue,
  significantDigits: number,
  format = AUTOMATIC_FORMAT,
): string | null {
  if (!hasPolarForm(value)) return null;
  const { value: z, logMagnitude, logError } = getDisplayedEstimate(value);
  const rounded = double.createComplex(z.re.toNumber(), z.im.toNumber());
  const approximation = double.isInNormalRange(double.multiplyComplex(rounded, rounded))
    ? rounded
    : double.UNDEFINED;
  const magnitude = refineIfAmbiguous(double.getMagnitude(approximation), significantDigits, () =>
    getMagnitude(z),
  );
  const degrees = refineIfAmbiguous(
    double.getArgument(approximation) * DEGREES_PER_RADIAN,
    significantDigits,
    () => getArgument(z).times(180).div(PI),
  );
  const logAngleError = logError - logMagnitude + Math.log10(DEGREES_PER_RADIAN);
  const angleText = formatReal(degrees, logAngleError, significantDigits, AUTOMATIC_FORMAT);
  return `${formatReal(magnitude, logError, significantDigits, format)} ∠ ${angleText}°`;
}
