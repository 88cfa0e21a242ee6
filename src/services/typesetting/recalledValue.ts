import { formatComplex } from '../formatting/formatComplex';
import { convertToDoubles, type DecimalValue } from '../math/decimal/decimalValue';

/** Significant digits that identify a value while its chip stays short. */
const REAL_DIGIT_COUNT = 6;
const COMPLEX_DIGIT_COUNT = 4;

export function formatRecalledValue(value: DecimalValue): string {
  return formatComplex(
    convertToDoubles(value),
    value.im === '0' ? REAL_DIGIT_COUNT : COMPLEX_DIGIT_COUNT,
  );
}
