import invert from 'lodash/invert';

import { type DecimalDigits, formatMantissa, roundToDigits } from './decimalDigits';
import { formatNumber, getEngineeringExponent } from './formatNumber';

/** The prefixes that have a key. */
export const SI_PREFIX_EXPONENTS = { p: -12, n: -9, µ: -6, m: -3, k: 3, M: 6, G: 9 } as const;

/** The keypad's prefixes, plus femto and tera, whose letters are symbols in an expression. */
export const PREFIX_EXPONENTS: Readonly<Record<string, number>> = {
  f: -15,
  ...SI_PREFIX_EXPONENTS,
  T: 12,
};

const PREFIXES_BY_EXPONENT: Readonly<Partial<Record<number, string>>> = invert(PREFIX_EXPONENTS);

/** A power of ten. Engineers write 0.5 and 0.02 rather than 500m and 20m. */
const MIN_UNPREFIXED_EXPONENT = -2;

interface PrefixedNumber {
  readonly mantissa: string;
  readonly prefix: string;
}

/** Returns null when `decimal` needs no prefix or lies outside the prefixes' range. */
export function findPrefixedDigits(decimal: DecimalDigits): PrefixedNumber | null {
  if (decimal.exponent >= MIN_UNPREFIXED_EXPONENT && decimal.exponent < 0) {
    return null;
  }
  const exponent = getEngineeringExponent(decimal.exponent);
  const prefix = PREFIXES_BY_EXPONENT[exponent];
  return prefix ? { mantissa: formatMantissa(decimal, exponent), prefix } : null;
}

export function findPrefixedForm(value: number, significantDigits: number): PrefixedNumber | null {
  return Number.isFinite(value)
    ? findPrefixedDigits(roundToDigits(value, significantDigits))
    : null;
}

/** Formats compactly, in a form that `parseNumberInput` reads: "4.7k", "100n", "0.5". */
export function formatWithPrefix(value: number, significantDigits: number): string {
  const prefixed = findPrefixedForm(value, significantDigits);
  return prefixed ? prefixed.mantissa + prefixed.prefix : formatNumber(value, significantDigits);
}
