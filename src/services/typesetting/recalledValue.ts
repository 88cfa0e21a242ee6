import { formatValue } from '../formatting/formatValue';
import type { DecimalValue } from '../math/decimal/decimalValue';

/** Significant digits that identify a value while its chip stays short. */
const REAL_DIGIT_COUNT = 6;
const COMPLEX_DIGIT_COUNT = 4;

export function formatRecalledValue(value: DecimalValue): string {
  return formatValue(value, value.im === '0' ? REAL_DIGIT_COUNT : COMPLEX_DIGIT_COUNT);
}
