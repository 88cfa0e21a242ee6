import { parseSymbolId } from './symbols';
import { formatSubscript } from '../formatting/scriptDigits';
import { formatWithPrefix } from '../formatting/siPrefix';

/** Shows a typed component value or a slider step in full, and hides binary rounding error. */
const PARAMETER_SIGNIFICANT_DIGITS = 6;

/** Returns "R₁" for "R_1" and "Kp" for "K_p". */
export function formatSymbolId(symbolId: string): string {
  const { name, subscript = '' } = parseSymbolId(symbolId);
  return name + formatSubscript(subscript);
}

/** Returns text such as "R₁ = 4.7k". */
export function formatParameter(symbolId: string, value: number): string {
  return `${formatSymbolId(symbolId)} = ${formatWithPrefix(value, PARAMETER_SIGNIFICANT_DIGITS)}`;
}
