import { formatValue } from './formatValue';
import type { Complex } from '../math/complex';
import { createExactValue } from '../math/decimal/decimalValue';

/** Formats a sampled value as `formatValue` does a result. */
export function formatComplex({ re, im }: Complex, significantDigits: number): string {
  return formatValue(createExactValue(re, im), significantDigits);
}
