import { findConstant } from '../constants/catalogue';
import type { Row } from '../editor/nodes';
import { MINUS_SIGN, roundToDigits } from '../formatting/decimalDigits';
import { formatPolar, getDisplayedEstimate } from '../formatting/formatValue';
import { findSimpleFraction, type Fraction } from '../formatting/simpleFraction';
import { findPrefixedDigits } from '../formatting/siPrefix';
import type { Complex } from '../math/complex';
import {
  addLogs,
  countSupportedDigits,
  type Decimal,
  DECIMAL_ONE,
  getLog10,
  LOG_ROUNDOFF_RATIO,
  PI,
} from '../math/decimal/decimal';
import type { DecimalEstimate } from '../math/decimal/decimalEstimate';
import { convertFromDoubles, type DecimalValue } from '../math/decimal/decimalValue';

/** Relative. However large its error, a value further than this from a fraction is near it by chance. */
const MAX_FRACTION_DISTANCE = 1e-12;

/** Tells whether the magnitude of a real `estimate` is `fraction` of `unit`, within its error. */
function isFractionOf(estimate: DecimalEstimate, fraction: Fraction, unit: Decimal): boolean {
  const exactValue = unit.times(fraction.numerator).div(fraction.denominator);
  const logTolerance = addLogs(estimate.logError, estimate.logMagnitude + LOG_ROUNDOFF_RATIO);
  return getLog10(exactValue.minus(estimate.value.re.abs())) <= logTolerance;
}

/** `magnitude` is that of `estimate` as a double, in which the candidate is found. */
function formatFraction(estimate: DecimalEstimate, magnitude: number): string | null {
  const fraction = findSimpleFraction(magnitude, MAX_FRACTION_DISTANCE);
  return fraction && fraction.denominator > 1 && isFractionOf(estimate, fraction, DECIMAL_ONE)
    ? `${fraction.numerator}/${fraction.denominator}`
    : null;
}

function formatPiMultiple(estimate: DecimalEstimate, magnitude: number): string | null {
  const fraction = findSimpleFraction(magnitude / Math.PI, MAX_FRACTION_DISTANCE);
  if (!fraction || !isFractionOf(estimate, fraction, PI)) {
    return null;
  }
  const multiple = fraction.numerator === 1 ? 'π' : `${fraction.numerator}π`;
  return fraction.denominator === 1 ? multiple : `${multiple}/${fraction.denominator}`;
}

function formatPrefixed(
  { value, logError }: DecimalEstimate,
  maxDigitCount: number,
): string | null {
  const digitCount = Math.min(maxDigitCount, countSupportedDigits(value.re, logError));
  const prefixed = findPrefixedDigits({
    ...roundToDigits(value.re, digitCount),
    isNegative: false,
  });
  return prefixed && `${prefixed.mantissa} ${prefixed.prefix}`;
}

function findLoneConstantUnit(row: Row): string | undefined {
  return row.length === 1 && row[0].type === 'constant' ? findConstant(row[0].id)?.unit : undefined;
}

/** Returns the other useful form of `value`, the result of `row`, or null if it has none. */
export function formatSecondLine(
  row: Row,
  result: DecimalValue | Complex,
  significantDigits: number,
): string | null {
  const value = 'error' in result ? result : convertFromDoubles(result);
  const unit = findLoneConstantUnit(row);
  // A dimensionless constant has no second line, where the prefix m would read as metres.
  if (unit !== undefined) {
    return unit || null;
  }
  const estimate = getDisplayedEstimate(value);
  const { re, im } = estimate.value;
  if (!im.isZero()) {
    return formatPolar(value, significantDigits);
  }
  if (!re.isFinite() || re.isZero()) {
    return null;
  }
  const magnitude = Math.abs(Number(value.re));
  const text =
    formatFraction(estimate, magnitude) ??
    formatPiMultiple(estimate, magnitude) ??
    formatPrefixed(estimate, significantDigits);
  return text && (re.isNegative() ? MINUS_SIGN + text : text);
}
