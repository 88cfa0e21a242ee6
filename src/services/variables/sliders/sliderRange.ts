import clamp from 'lodash/clamp';
import * as v from 'valibot';

import type { InputNotation } from '../../formatting/parseNumberInput';
import { getSpan, includeValue, type Interval } from '../../math/interval';

const SLIDER_SCALES = ['linear', 'logarithmic'] as const;
export type SliderScale = (typeof SLIDER_SCALES)[number];

export interface SliderRange extends Interval {
  readonly scale: SliderScale;
  /** True from when the user types `min` or `max` until a value falls outside them. */
  readonly isRangeTyped: boolean;
  /** True after the user chose the linear scale, which a value such as 4.7k then leaves alone. */
  readonly isLinearChosen?: boolean;
  /** True if the value was given with an SI prefix, so that 0.02 reads 20m. */
  readonly isPrefixTyped?: boolean;
}

export const DEFAULT_SLIDER_RANGE: SliderRange = {
  min: 0,
  max: 10,
  scale: 'linear',
  isRangeTyped: false,
};

export const sliderRangeEntries = {
  min: v.number(),
  max: v.number(),
  scale: v.picklist(SLIDER_SCALES),
  isRangeTyped: v.boolean(),
  isLinearChosen: v.optional(v.boolean()),
  isPrefixTyped: v.optional(v.boolean()),
};

export function isValidSliderRange({ min, max, scale }: SliderRange): boolean {
  return min < max && (scale === 'linear' || min > 0);
}

/** The number of steps of a linear drag between `min` and `max`. */
export const DRAG_STEP_COUNT = 1000;

/** A fitted linear range runs from 0 to this multiple of the value. */
const LINEAR_FIT_FACTOR = 10;

/** A fitted logarithmic range runs two decades each way. */
const LOGARITHMIC_FIT_FACTOR = 100;

/** Significant digits of a fitted limit, which keep its label short. */
const LIMIT_PRECISION = 3;

/** Magnitudes outside this interval are displayed with an SI prefix or an exponent. */
const MIN_PLAIN_MAGNITUDE = 0.01;
const MAX_PLAIN_MAGNITUDE = 1000;

/** Rounds a positive `magnitude`, and keeps it from overflowing or underflowing. */
function roundLimit(magnitude: number): number {
  return clamp(Number(magnitude.toPrecision(LIMIT_PRECISION)), Number.MIN_VALUE, Number.MAX_VALUE);
}

function createLinearRange(value: number): SliderRange {
  const limit = Math.sign(value) * roundLimit(LINEAR_FIT_FACTOR * Math.abs(value));
  return { min: Math.min(0, limit), max: Math.max(0, limit), scale: 'linear', isRangeTyped: false };
}

function createLogarithmicRange(value: number): SliderRange {
  return {
    min: roundLimit(value / LOGARITHMIC_FIT_FACTOR),
    max: roundLimit(value * LOGARITHMIC_FIT_FACTOR),
    scale: 'logarithmic',
    isRangeTyped: false,
  };
}

function getDisplayedNotation({ isPrefixTyped }: SliderRange, value: number): InputNotation {
  const magnitude = Math.abs(value);
  const minPlainMagnitude = isPrefixTyped ? 1 : MIN_PLAIN_MAGNITUDE;
  const isPlain = magnitude >= minPlainMagnitude && magnitude < MAX_PLAIN_MAGNITUDE;
  return isPlain || value === 0 ? 'plain' : 'prefix';
}

function fitLimits(range: SliderRange, value: number, notation: InputNotation): SliderRange {
  const { min, max, scale, isRangeTyped } = range;
  const unchangedRange = { min, max, scale, isRangeTyped };
  const containsValue = value >= min && value <= max;
  if (containsValue && (isRangeTyped || value === 0)) return unchangedRange;
  if (value === 0) return { ...includeValue(range, 0), scale: 'linear', isRangeTyped: false };
  if (value > 0 && notation !== 'plain' && !range.isLinearChosen) {
    return createLogarithmicRange(value);
  }
  if (value > 0 && scale === 'logarithmic') {
    return containsValue ? unchangedRange : createLogarithmicRange(value);
  }
  const isResolvable = Math.abs(value) >= getSpan(range) / DRAG_STEP_COUNT;
  return containsValue && isResolvable ? unchangedRange : createLinearRange(value);
}

/**
 * Returns the range that follows `range` when its variable takes `value`. `notation` is how the
 * user wrote the value; a computed value counts as it is displayed.
 */
export function fitSliderRange(
  range: SliderRange,
  value: number,
  notation = getDisplayedNotation(range, value),
): SliderRange {
  return {
    ...fitLimits(range, value, notation),
    ...(range.isLinearChosen && { isLinearChosen: true }),
    isPrefixTyped: notation === 'prefix',
  };
}

/** Keeps the typed limits that `scale` allows, and fits the others to the positive `value`. */
export function changeSliderScale(
  range: SliderRange,
  value: number,
  scale: SliderScale,
): SliderRange {
  const isLinear = scale === 'linear';
  const fittedRange = isLinear ? createLinearRange(value) : createLogarithmicRange(value);
  return {
    ...range,
    min: range.isRangeTyped && range.min > 0 ? range.min : fittedRange.min,
    max: range.isRangeTyped ? range.max : fittedRange.max,
    scale,
    isLinearChosen: isLinear,
  };
}
