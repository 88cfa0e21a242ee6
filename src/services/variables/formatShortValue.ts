import { formatValue } from '../formatting/formatValue';
import type { DecimalValue } from '../math/decimal/decimalValue';

/** Significant digits on a chip or a key, where a complex value needs room for two parts. */
const REAL_DIGIT_COUNT = 5;
const COMPLEX_DIGIT_COUNT = 4;

export function formatShortValue(value: DecimalValue): string {
  return formatValue(value, value.im === '0' ? REAL_DIGIT_COUNT : COMPLEX_DIGIT_COUNT);
}
