import { findConstant } from '../constants/catalogue';
import type { Row } from '../editor/nodes';
import {
  type DecimalDigits,
  MINUS_SIGN,
  roundDigits,
  ZERO_DIGITS,
} from '../formatting/decimalDigits';
import { formatPolar, getShownParts } from '../formatting/formatValue';
import { findSimpleFraction, type Fraction } from '../formatting/simpleFraction';
import { findPrefixedDigits } from '../formatting/siPrefix';
import {
  addLogs,
  countSupportedDigits,
  type Decimal,
  DECIMAL_ONE,
  getLog10,
  LOG_ROUNDOFF_RATIO,
  PI,
} from '../math/decimal/decimal';
import { parseEstimate } from '../math/decimal/decimalEstimate';
import { type DecimalValue, isFiniteValue } from '../math/decimal/decimalValue';

/** Relative. However large its error, a value further than this from a fraction is near it by chance. */
const MAX_FRACTION_DISTANCE = 1e-12;

/** Tells whether the magnitude of a real `value` is `fraction` of `unit`, within its error. */
function isFractionOf(value: DecimalValue, fraction: Fraction, unit: Decimal): boolean {
  const estimate = parseEstimate(value);
  const exactValue = unit.times(fraction.numerator).div(fraction.denominator);
  const logTolerance = addLogs(estimate.logError, estimate.logMagnitude + LOG_ROUNDOFF_RATIO);
  return getLog10(exactValue.minus(estimate.value.re.abs())) <= logTolerance;
}

function formatFraction(value: DecimalValue): string | null {
  const fraction = findSimpleFraction(Math.abs(Number(value.re)), MAX_FRACTION_DISTANCE);
  return fraction && fraction.denominator > 1 && isFractionOf(value, fraction, DECIMAL_ONE)
    ? `${fraction.numerator}/${fraction.denominator}`
    : null;
}

function formatPiMultiple(value: DecimalValue): string | null {
  const fraction = findSimpleFraction(Math.abs(Number(value.re)) / Math.PI, MAX_FRACTION_DISTANCE);
  if (!fraction || !isFractionOf(value, fraction, PI)) {
    return null;
  }
  const multiple = fraction.numerator === 1 ? 'π' : `${fraction.numerator}π`;
  return fraction.denominator === 1 ? multiple : `${multiple}/${fraction.denominator}`;
}

function formatPrefixed(decimal: DecimalDigits, digitCount: number): string | null {
  const prefixed = findPrefixedDigits({ ...roundDigits(decimal, digitCount), isNegative: false });
  return prefixed && `${prefixed.mantissa} ${prefixed.prefix}`;
}

/** Returns a finite, real `value` as a fraction, a multiple of π or with an SI prefix. */
function formatRealForm(value: DecimalValue, significantDigits: number): string | null {
  const { re, logError } = getShownParts(value);
  if (re === ZERO_DIGITS) {
    return null;
  }
  const digitCount = Math.min(significantDigits, countSupportedDigits(re.exponent, logError));
  const text = formatFraction(value) ?? formatPiMultiple(value) ?? formatPrefixed(re, digitCount);
  return text && (re.isNegative ? MINUS_SIGN + text : text);
}

function findLoneConstantUnit(row: Row): string | undefined {
  return row.length === 1 && row[0].type === 'constant' ? findConstant(row[0].id)?.unit : undefined;
}

/** Returns the other useful form of `value`, the result of `row`, or null if it has none. */
export function formatSecondLine(
  row: Row,
  value: DecimalValue,
  significantDigits: number,
): string | null {
  const unit = findLoneConstantUnit(row);
  // A dimensionless constant has no second line, where the prefix m would read as metres.
  if (unit !== undefined) {
    return unit || null;
  }
  if (!isFiniteValue(value)) {
    return null;
  }
  return formatPolar(value, significantDigits) ?? formatRealForm(value, significantDigits);
}
