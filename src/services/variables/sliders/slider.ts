import { ticks } from 'd3-array';
import clamp from 'lodash/clamp';

import { DEFAULT_SLIDER_RANGE, DRAG_STEP_COUNT, type SliderRange } from './sliderRange';
import type { ParameterValues } from '../../expression/evaluation';
import type { NumberDefinition } from '../../expression/resolve/definitions';
import { formatMantissa, replaceMinusSigns, roundToDigits } from '../../formatting/decimalDigits';
import { getEngineeringExponent } from '../../formatting/formatNumber';
import { formatValue } from '../../formatting/formatValue';
import { formatWithPrefix, SI_PREFIX_EXPONENTS } from '../../formatting/siPrefix';
import { type DecimalValue, isRealDouble } from '../../math/decimal/decimalValue';

/** A real variable, as its control and the plots see it. */
export interface Slider extends SliderRange {
  readonly symbolId: string;
  readonly value: number;
}

export type SliderField = 'value' | 'min' | 'max';

/** Significant digits of a dragged value. The linear count tells neighbouring steps apart. */
const LINEAR_PRECISION = 5;
const LOGARITHMIC_PRECISION = 3;

/** The significant digits that every double holds. */
export const MAX_SLIDER_PRECISION = 15;

/** About as many marks as the shortest track has room for. */
const DECADE_TICK_COUNT = 8;

export function createSlider(symbolId: string): Slider {
  return { symbolId, value: 1, ...DEFAULT_SLIDER_RANGE };
}

export function getParameterValues(sliders: readonly Slider[]): ParameterValues {
  return Object.fromEntries(sliders.map(({ symbolId, value }) => [symbolId, value]));
}

/** Returns how many leading digits stay the same across a range: 4 for 9.99998M to 10.0002M. */
function countConstantDigits({ min, max }: SliderRange): number {
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  return Math.max(0, Math.floor(Math.log10(magnitude / (max - min))));
}

/** Returns the significant digits that show every value of a drag across `range`. */
function getDisplayPrecision(range: SliderRange): number {
  const precision = countConstantDigits(range) + String(DRAG_STEP_COUNT).length;
  return clamp(precision, LINEAR_PRECISION, MAX_SLIDER_PRECISION);
}

export function formatInRange(value: number, range: SliderRange, precision: number): string {
  const decimal = roundToDigits(value, precision);
  return range.isPrefixTyped && getEngineeringExponent(decimal.exponent) === SI_PREFIX_EXPONENTS.m
    ? `${formatMantissa(decimal, SI_PREFIX_EXPONENTS.m)}m`
    : formatWithPrefix(value, precision);
}

/** Formats a field with enough digits that the value and the limits read alike only if they are equal. */
export function formatSliderField(slider: Slider, field: SliderField): string {
  const { value, min, max } = slider;
  const isAmbiguous = (precision: number): boolean =>
    [min, max].some(
      (limit) => limit !== value && limit.toPrecision(precision) === value.toPrecision(precision),
    );
  let precision = getDisplayPrecision(slider);
  while (precision < MAX_SLIDER_PRECISION && isAmbiguous(precision)) precision += 1;
  return formatInRange(slider[field], slider, precision);
}

/** Returns a real `value` with at most `precision` digits, and only those that its error supports. */
export function roundToSupportedDigits(value: DecimalValue, precision: number): number {
  return Number(replaceMinusSigns(formatValue(value, precision)));
}

/** Formats any number variable: a real one as its slider does, and with only its supported digits. */
export function formatVariableNumber(
  variable: NumberDefinition & SliderRange,
  precision = Math.min(getDisplayPrecision(variable) + 1, MAX_SLIDER_PRECISION),
): string {
  const roundedValue = roundToSupportedDigits(variable.value, precision);
  return isRealDouble(variable.value) && Number.isFinite(roundedValue)
    ? formatInRange(roundedValue, variable, MAX_SLIDER_PRECISION)
    : formatValue(variable.value, precision);
}

/** Returns the most characters that the value's text can take, now and during a drag. */
export function getMaxValueLength(slider: Slider): number {
  const affixLengths = (['min', 'max'] as const).map(
    (field) => formatSliderField(slider, field).replace(/[\d.]+/, '').length,
  );
  const mantissaLength = getDisplayPrecision(slider) + '.'.length;
  return Math.max(
    mantissaLength + Math.max(...affixLengths),
    formatSliderField(slider, 'value').length,
  );
}

/** Lists the powers of ten to mark on a logarithmic track: every one, or in a wide range every few. */
export function listDecades({ min, max, scale }: SliderRange): number[] {
  if (scale === 'linear') return [];
  return ticks(Math.log10(min), Math.log10(max), DECADE_TICK_COUNT)
    .filter(Number.isInteger)
    .map((exponent) => Number(`1e${exponent}`));
}

/** Returns the position of `value` on the track, from 0 at `min` to 1 at `max`. */
export function getTrackFraction({ min, max, scale }: SliderRange, value: number): number {
  const projectValue = (x: number): number => (scale === 'linear' ? x : Math.log(x));
  // Limits a few doubles apart can have equal logarithms.
  const span = projectValue(max) - projectValue(min);
  return span > 0 ? (projectValue(clamp(value, min, max)) - projectValue(min)) / span : 0;
}

function interpolateLinearly(range: SliderRange, fraction: number): number {
  const { min, max } = range;
  const stepFraction = Math.round(fraction * DRAG_STEP_COUNT) / DRAG_STEP_COUNT;
  const value = min + (max - min) * stepFraction;
  const isRoundoff = Math.abs(value) < (max - min) * Number.EPSILON;
  return isRoundoff ? 0 : Number(value.toPrecision(getDisplayPrecision(range)));
}

function interpolateLogarithmically(range: SliderRange, fraction: number): number {
  const value = range.min ** (1 - fraction) * range.max ** fraction;
  const precision = LOGARITHMIC_PRECISION + countConstantDigits(range);
  return Number(value.toPrecision(Math.min(precision, MAX_SLIDER_PRECISION)));
}

/** Returns the value that a drag to the track position `fraction` gives. */
export function getValueAtFraction(range: SliderRange, fraction: number): number {
  if (fraction <= 0) return range.min;
  if (fraction >= 1) return range.max;
  const interpolateValue =
    range.scale === 'linear' ? interpolateLinearly : interpolateLogarithmically;
  return clamp(interpolateValue(range, fraction), range.min, range.max);
}
