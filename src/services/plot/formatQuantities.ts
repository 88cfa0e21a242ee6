import times from 'lodash/times';

import type { FrequencyUnit } from './frequencyUnit';
import { formatNumber } from '../formatting/formatNumber';
import { findPrefixedForm } from '../formatting/siPrefix';

/** Significant digits of tiles, marker labels and spoken summaries. */
export const READOUT_DIGITS = 3;

/** Significant digits of the values under the crosshair, of gains and of roots. */
export const PRECISE_DIGITS = 4;

/** Resolves the deepest zoom, and hides the rounding error of a conversion to Hz. */
export const MAX_DIGITS = 13;

/** The significant digits that a double holds, and the most that a round input has. */
const DOUBLE_DIGITS = 15;
const MAX_ROUND_DIGITS = 11;

/** Significant digits of the position of a peak, corner or crossover under the crosshair. */
const FEATURE_DIGITS = 5;

/** In dB or degrees. Anything smaller is the rounding error of 0, as in an all-pass's magnitude. */
const MIN_LEVEL = 1e-11;

/** In percent. A smaller overshoot is negligible, and its digits would overflow a tile. */
const MIN_PERCENT = 0.01;

/** Restores the trailing zeros of a formatted non-zero number, which keep a live readout steady. */
function padDigits(text: string, significantDigits: number): string {
  const digits = text.replace('.', '').match(/^−?0*([1-9]\d*)$/)?.[1];
  if (!digits || digits.length >= significantDigits) return text;
  return `${text}${text.includes('.') ? '' : '.'}${'0'.repeat(significantDigits - digits.length)}`;
}

/** Never rounds away an integer digit: a delay's phase reads −5729°, and not −5730°. */
function formatLevel(value: number, significantDigits: number): string {
  const integerDigits = Math.ceil(Math.log10(Math.abs(value)));
  const digits = Math.min(Math.max(significantDigits, integerDigits), MAX_DIGITS);
  return padDigits(formatNumber(Math.abs(value) < MIN_LEVEL ? 0 : value, digits), digits);
}

function splitPrefix(
  value: number,
  significantDigits: number,
): { mantissa: string; prefix: string } {
  const prefixed = findPrefixedForm(value, significantDigits);
  return prefixed ?? { mantissa: formatNumber(value, significantDigits), prefix: '' };
}

function roundToDigits(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/** Lists 0, and then `value` rounded to more and more significant digits. */
export function listRoundings(value: number): number[] {
  return [0, ...times(MAX_ROUND_DIGITS, (index) => roundToDigits(value, index + 1))];
}

/** Keeps every digit of a round or typed input, and `FEATURE_DIGITS` of any other. */
export function roundInputValue(value: number): number {
  const rounded = roundToDigits(value, MAX_ROUND_DIGITS);
  const isRound = rounded === roundToDigits(value, DOUBLE_DIGITS);
  return isRound ? rounded : roundToDigits(value, FEATURE_DIGITS);
}

/** Formats the crosshair's input, with an SI prefix on the unit: "2.5 ms". */
export function formatExactQuantity(value: number, unitSymbol: string): string {
  const { mantissa, prefix } = splitPrefix(roundInputValue(value), MAX_ROUND_DIGITS);
  return `${mantissa} ${prefix}${unitSymbol}`;
}

/** Formats to `READOUT_DIGITS`, with an SI prefix on the unit: "48.0 kHz". */
export function formatQuantity(value: number, unitSymbol: string): string {
  const { mantissa, prefix } = splitPrefix(value, READOUT_DIGITS);
  return `${padDigits(mantissa, READOUT_DIGITS)} ${prefix}${unitSymbol}`;
}

export function formatFrequency(omega: number, unit: FrequencyUnit): string {
  return formatQuantity(omega / unit.radiansPerSecond, unit.symbol);
}

export function formatDecibels(value: number, significantDigits = READOUT_DIGITS): string {
  return `${formatLevel(value, significantDigits)} dB`;
}

export function formatPercent(value: number): string {
  if (value >= MIN_LEVEL && value < MIN_PERCENT) return `<${MIN_PERCENT}%`;
  return `${formatLevel(value, READOUT_DIGITS)}%`;
}

export function formatReadoutValue(value: number): string {
  return formatNumber(value, READOUT_DIGITS);
}

export function formatPreciseValue(value: number): string {
  return formatNumber(value, PRECISE_DIGITS);
}

/** Adds the level in dB where it is finite: "−2 (6.02 dB)". */
export function formatGain(gain: number): string {
  const levelDb = 20 * Math.log10(Math.abs(gain));
  const text = formatPreciseValue(gain);
  return Number.isFinite(levelDb) ? `${text} (${formatDecibels(levelDb)})` : text;
}

export function formatDegrees(value: number, significantDigits = READOUT_DIGITS): string {
  return `${formatLevel(value, significantDigits)}°`;
}
