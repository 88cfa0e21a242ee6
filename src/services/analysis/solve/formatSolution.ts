import { roundDigits } from '../../formatting/decimalDigits';
import { formatValue, getShownParts } from '../../formatting/formatValue';
import { findPrefixedDigits } from '../../formatting/siPrefix';
import { countSupportedDigits } from '../../math/decimal/decimal';
import type { DecimalValue } from '../../math/decimal/decimalValue';

/** Writes the digits that the error supports, a real value with its SI prefix: "15.9155n". */
export function formatSolution(value: DecimalValue, significantDigits: number): string {
  const { re, logError } = getShownParts(value);
  const digitCount = Math.min(significantDigits, countSupportedDigits(re.exponent, logError));
  const prefixed = value.im === '0' && findPrefixedDigits(roundDigits(re, digitCount));
  return prefixed ? prefixed.mantissa + prefixed.prefix : formatValue(value, significantDigits);
}
