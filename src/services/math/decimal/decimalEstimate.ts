/** Midpoint-radius arithmetic: a value with a bound on its distance from the true value. */
import {
  type DecimalComplex,
  getLog10Magnitude,
  INFINITY,
  isNanComplex,
  mapNonzeroParts,
  scaleComplex,
  UNDEFINED,
} from './complex';
import {
  addLogs,
  countSupportedDigits,
  createDecimal,
  type Decimal,
  DECIMAL_ONE,
  DECIMAL_ZERO,
  getLog10,
  LOG_ROUNDOFF_RATIO,
  PRECISION,
} from './decimal';
import { createExactValue, type DecimalValue, getDoubleError } from './decimalValue';
import { MAX_EXPONENT, OVERFLOW_EXPONENT } from './primitives';
import { type Complex, isFiniteComplex } from '../complex';

/** Sizes are base-10 logarithms, which cover the range of decimals at the speed of doubles. */
export interface DecimalEstimate {
  readonly value: DecimalComplex;
  readonly logMagnitude: number;
  readonly logError: number;
}

/** The logarithm of 0: the error of an exact value, and the magnitude of zero. */
export const LOG_ZERO = -Infinity;

/** Bounds the relative rounding error of one operation, which may round about 20 times. */
export const LOG_ROUNDING_RATIO = 2 - PRECISION;

/** The relative error of a value that is out of range. No result that depends on it has a digit. */
const LOG_OVERFLOW_ERROR_RATIO = MAX_EXPONENT / 10;

/** Within a tolerance above 0.001, a value is near an integer by chance too often. */
export const LOG_MAX_SNAP_TOLERANCE = -3;

/** A decimal whose supported digits end in this many zeros is exact. No double has as many digits. */
const EXACT_ZERO_COUNT = 20;

export function createEstimate(value: DecimalComplex, logError = LOG_ZERO): DecimalEstimate {
  return { value, logMagnitude: getLog10Magnitude(value), logError };
}

/** `error` is that of the method that computed `z`. The rounding of doubles adds to it. */
export function createDoubleEstimate(z: Complex, error: number): DecimalEstimate {
  const logError = isFiniteComplex(z) ? Math.log10(error + getDoubleError(z)) : LOG_ZERO;
  return createEstimate({ re: createDecimal(z.re), im: createDecimal(z.im) }, logError);
}

/** Tells whether `estimate` is finite and not 0, but too large or too small to have digits. */
export function isOutOfRange({ logMagnitude }: DecimalEstimate): boolean {
  const size = Math.abs(logMagnitude);
  return size > MAX_EXPONENT && size < Infinity;
}

/** Keeps only the direction of a value that is out of range, so that no exponent grows further. */
export function saturateEstimate({ value, logMagnitude }: DecimalEstimate): DecimalEstimate {
  const exponent = Math.sign(logMagnitude) * OVERFLOW_EXPONENT;
  const factor = createDecimal(`1e${exponent - Math.floor(logMagnitude)}`);
  return createEstimate(scaleComplex(value, factor), exponent + LOG_OVERFLOW_ERROR_RATIO);
}

export function isAccurateToRoundoff({ logMagnitude, logError }: DecimalEstimate): boolean {
  return logError <= logMagnitude + LOG_ROUNDOFF_RATIO;
}

/** True also for the values that are written without digits: 0, ∞ and undefined. */
export function hasSupportedDigit(estimate: DecimalEstimate): boolean {
  const { value, logMagnitude, logError } = estimate;
  if (!Number.isFinite(logMagnitude) || isOutOfRange(estimate)) return true;
  const hasDigit = (x: Decimal): boolean => !x.isZero() && countSupportedDigits(x.e, logError) >= 1;
  return hasDigit(value.re) || hasDigit(value.im);
}

/** The error grows by the distance moved. */
function moveEstimate(
  { value, logError }: DecimalEstimate,
  target: DecimalComplex,
): DecimalEstimate {
  const offset = { re: target.re.minus(value.re), im: target.im.minus(value.im) };
  return createEstimate(target, addLogs(logError, getLog10Magnitude(offset)));
}

/** Zeroes each part that is within the error of 0. */
export function snapPartsToZero(estimate: DecimalEstimate): DecimalEstimate {
  const { value, logError } = estimate;
  const isWithinError = (part: Decimal): boolean =>
    part.e <= logError && !part.isZero() && getLog10(part) <= logError;
  if (!isWithinError(value.re) && !isWithinError(value.im)) return estimate;
  const snapped = mapNonzeroParts(value, (part) => (isWithinError(part) ? DECIMAL_ZERO : part));
  return moveEstimate(estimate, snapped);
}

/**
 * Moves the real part onto a multiple of `spacing`, and the imaginary part onto an integer, where
 * it is within roundoff or its error of one. Poles, zeros, steps and branch points lie there.
 */
export function snapToMultiple(estimate: DecimalEstimate, spacing = DECIMAL_ONE): DecimalEstimate {
  const { value, logError } = estimate;
  if (logError === LOG_ZERO) return estimate;
  const snapPart = (part: Decimal, unit: Decimal): Decimal => {
    const logTolerance = addLogs(logError, getLog10(part) + LOG_ROUNDOFF_RATIO);
    if (part.isInteger() || logTolerance > LOG_MAX_SNAP_TOLERANCE) return part;
    const multiple = part.div(unit).round().times(unit);
    return !multiple.isZero() && getLog10(part.minus(multiple)) <= logTolerance ? multiple : part;
  };
  const re = snapPart(value.re, spacing);
  const im = snapPart(value.im, DECIMAL_ONE);
  return re === value.re && im === value.im ? estimate : moveEstimate(estimate, { re, im });
}

function parsePart(text: string): Decimal {
  if (text === '0') return DECIMAL_ZERO;
  const part = createDecimal(text);
  return text.length > PRECISION ? part.toSignificantDigits() : part;
}

/** A number that is written with more than `PRECISION` characters counts as rounded. */
export function parseEstimate({ re, im, error }: DecimalValue): DecimalEstimate {
  const value = { re: parsePart(re), im: parsePart(im) };
  const estimate = createEstimate(value, error === '0' ? LOG_ZERO : getLog10(parsePart(error)));
  if (isOutOfRange(estimate)) return saturateEstimate(estimate);
  const isRounded = error === '0' && Math.max(re.length, im.length) > PRECISION;
  return isRounded ? createEstimate(value, estimate.logMagnitude + LOG_ROUNDING_RATIO) : estimate;
}

/** Returns the short decimal, such as 0.5 for 0.4999…9, that `x` is to all its supported digits. */
function findExactDecimal(x: Decimal, logError: number): Decimal | null {
  if (x.isZero()) return x;
  const digitCount = countSupportedDigits(x.e, logError);
  if (digitCount <= EXACT_ZERO_COUNT) return null;
  const rounded = x.sd() > digitCount ? x.toSignificantDigits(digitCount) : x;
  return rounded.sd() + EXACT_ZERO_COUNT <= digitCount ? rounded : null;
}

/** Writes 10^`logError`, rounded up to two digits. */
export function formatError(logError: number): string {
  const exponent = Math.floor(logError);
  return `${Math.ceil(10 ** (logError - exponent + 1)) / 10}e${exponent}`;
}

/** A value that is out of range becomes ∞ or 0. */
export function serializeEstimate(estimate: DecimalEstimate): DecimalValue {
  const { value, logMagnitude, logError } = estimate;
  if (isOutOfRange(estimate)) {
    const factor = logMagnitude > 0 ? INFINITY.re : DECIMAL_ZERO;
    return serializeEstimate(createEstimate(scaleComplex(value, factor)));
  }
  if (logError === LOG_ZERO) {
    const { re, im } = isNanComplex(value) ? UNDEFINED : value;
    return createExactValue(re.toString(), im.toString());
  }
  const exactRe = findExactDecimal(value.re, logError);
  const exactIm = findExactDecimal(value.im, logError);
  return {
    re: (exactRe ?? value.re).toString(),
    im: (exactIm ?? value.im).toString(),
    error: exactRe && exactIm && logMagnitude !== LOG_ZERO ? '0' : formatError(logError),
  };
}
