import { findConstant } from '../constants/catalogue';
import type { EditorNode, Row } from '../editor/nodes';
import { isOperator } from '../editor/tokens';
import { MINUS_SIGN } from '../formatting/decimalDigits';
import { dropNegligiblePart } from '../formatting/formatComplex';
import { formatNumber } from '../formatting/formatNumber';
import { findSimpleFraction } from '../formatting/simpleFraction';
import { findPrefixedForm } from '../formatting/siPrefix';
import {
  getArgument,
  getMagnitude,
  isFiniteComplex,
  isZeroComplex,
  type Complex,
} from '../math/complex';
import { convertToDoubles, type DecimalValue } from '../math/decimal/decimalValue';

/** Relative: the rounding error of a short calculation or a smooth integral. */
const CALCULATION_TOLERANCE = 8 * Number.EPSILON;

/** Relative. A typed number is rounded only once, so 3.14159265358979 is not π. */
const LITERAL_TOLERANCE = Number.EPSILON;

function formatPolar(value: Complex, significantDigits: number): string {
  const magnitude = formatNumber(getMagnitude(value), significantDigits);
  const angle = formatNumber((getArgument(value) * 180) / Math.PI, significantDigits);
  return `${magnitude} ∠ ${angle}°`;
}

function formatFraction(magnitude: number, tolerance: number): string | null {
  const fraction = findSimpleFraction(magnitude, tolerance);
  return fraction && fraction.denominator > 1
    ? `${fraction.numerator}/${fraction.denominator}`
    : null;
}

function formatPiMultiple(magnitude: number, tolerance: number): string | null {
  const fraction = findSimpleFraction(magnitude / Math.PI, tolerance);
  if (!fraction) {
    return null;
  }
  const multiple = fraction.numerator === 1 ? 'π' : `${fraction.numerator}π`;
  return fraction.denominator === 1 ? multiple : `${multiple}/${fraction.denominator}`;
}

function formatPrefixed(magnitude: number, significantDigits: number): string | null {
  const prefixed = findPrefixedForm(magnitude, significantDigits);
  return prefixed && `${prefixed.mantissa} ${prefixed.prefix}`;
}

function isLiteralPart(node: EditorNode, index: number): boolean {
  return node.type === 'digit' || (index === 0 && isOperator(node, '−'));
}

function findLoneConstantUnit(row: Row): string | undefined {
  return row.length === 1 && row[0].type === 'constant' ? findConstant(row[0].id)?.unit : undefined;
}

/** Returns the other useful form of `value`, the result of `row`, or null if it has none. */
export function formatSecondLine(
  row: Row,
  result: Complex | DecimalValue,
  significantDigits: number,
): string | null {
  const value = 'error' in result ? convertToDoubles(result) : result;
  const unit = findLoneConstantUnit(row);
  // A dimensionless constant has no second line, where the prefix m would read as metres.
  if (unit !== undefined) {
    return unit || null;
  }
  if (!isFiniteComplex(value) || isZeroComplex(value)) {
    return null;
  }
  const { re, im } = dropNegligiblePart(value);
  if (im !== 0) {
    return formatPolar({ re, im }, significantDigits);
  }
  const magnitude = Math.abs(re);
  const tolerance = row.every(isLiteralPart) ? LITERAL_TOLERANCE : CALCULATION_TOLERANCE;
  const text =
    formatFraction(magnitude, tolerance) ??
    formatPiMultiple(magnitude, tolerance) ??
    formatPrefixed(magnitude, significantDigits);
  return text && (re < 0 ? MINUS_SIGN + text : text);
}
