import type { FrequencyUnit } from './frequencyUnit';
import { formatNumber } from '../formatting/formatNumber';
import { findPrefixedForm } from '../formatting/siPrefix';

/** Significant digits of tiles, marker labels and spoken summaries. */
export const READOUT_DIGITS = 3;

/** Significant digits of the crosshair. Its input is a round number, which is shown in full. */
export const CROSSHAIR_VALUE_DIGITS = 4;
export const CROSSHAIR_INPUT_DIGITS = 13;

/** In dB or degrees. Anything smaller is the rounding error of 0, as in an all-pass's magnitude. */
const MIN_LEVEL = 1e-11;

function formatLevel(value: number, significantDigits: number): string {
  const integerDigits = Math.ceil(Math.log10(Math.abs(value)));
  const digits = Math.min(Math.max(significantDigits, integerDigits), CROSSHAIR_INPUT_DIGITS);
  return formatNumber(Math.abs(value) < MIN_LEVEL ? 0 : value, digits);
}

/** Attaches an SI prefix to the unit: "48.1 kHz". */
export function formatQuantity(
  value: number,
  unitSymbol: string,
  significantDigits = READOUT_DIGITS,
): string {
  const prefixed = findPrefixedForm(value, significantDigits);
  return prefixed
    ? `${prefixed.mantissa} ${prefixed.prefix}${unitSymbol}`
    : `${formatNumber(value, significantDigits)} ${unitSymbol}`;
}

export function formatFrequency(
  omega: number,
  unit: FrequencyUnit,
  significantDigits = READOUT_DIGITS,
): string {
  return formatQuantity(omega / unit.radiansPerSecond, unit.symbol, significantDigits);
}

export function formatDecibels(value: number, significantDigits = READOUT_DIGITS): string {
  return `${formatLevel(value, significantDigits)} dB`;
}

export function formatDegrees(value: number, significantDigits = READOUT_DIGITS): string {
  return `${formatLevel(value, significantDigits)}°`;
}
