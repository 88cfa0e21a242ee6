import { findConstant } from '../constants/catalogue';
import type { Row } from '../editor/nodes';
import { MINUS_SIGN } from '../formatting/decimalDigits';
import { formatPolar, getDisplayedEstimate } from '../formatting/formatValue';
import { findSimpleFraction, type Fraction } from '../formatting/simpleFraction';
import { findPrefixedForm } from '../formatting/siPrefix';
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

/** Returns the fraction of `unit` that the magnitude of a real `estimate` is, within its error. */
function findFractionOf(unit: Decimal, estimate: DecimalEstimate): Fraction | null {
  const magnitude = estimate.value.re.abs();
  const fraction = findSimpleFraction(
    magnitude.toNumber() / unit.toNumber(),
    MAX_FRACTION_DISTANCE,
  );
  if (!fraction) return null;
  const distance = unit.times(fraction.numerator).div(fraction.denominator).minus(magnitude);
  const logTolerance = addLogs(estimate.logError, estimate.logMagnitude + LOG_ROUNDOFF_RATIO);
  return getLog10(distance) <= logTolerance ? fraction : null;
}

function formatFraction(estimate: DecimalEstimate): string | null {
  const fraction = findFractionOf(DECIMAL_ONE, estimate);
  return fraction && fraction.denominator > 1
    ? `${fraction.numerator}/${fraction.denominator}`
    : null;
}

function formatPiMultiple(estimate: DecimalEstimate): string | null {
  const fraction = findFractionOf(PI, estimate);
  if (!fraction) {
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
  const magnitude = value.re.abs().toSignificantDigits(digitCount).toNumber();
  const prefixed = findPrefixedForm(magnitude, digitCount);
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
  const text =
    formatFraction(estimate) ??
    formatPiMultiple(estimate) ??
    formatPrefixed(estimate, significantDigits);
  return text && (re.isNegative() ? MINUS_SIGN + text : text);
}
