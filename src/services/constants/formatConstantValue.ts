import type { PhysicalConstant } from './catalogue';
import { formatNumber } from '../formatting/formatNumber';

/** Shows every digit of the most precisely measured constant, the Rydberg constant. */
const SIGNIFICANT_DIGITS = 14;

/** Returns the value with its unit, such as "299792458 m/s". */
export function formatConstantValue({ value, unit }: PhysicalConstant): string {
  return `${formatNumber(value, SIGNIFICANT_DIGITS)} ${unit}`.trim();
}
