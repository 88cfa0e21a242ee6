import clamp from 'lodash/clamp';

import type { ParameterValues } from '../../expression/evaluation';
import { formatWithPrefix } from '../../formatting/siPrefix';

export const SLIDER_SCALES = ['linear', 'logarithmic'] as const;

export interface SliderRange {
  readonly min: number;
  readonly max: number;
  readonly scale: (typeof SLIDER_SCALES)[number];
  /** True once the user has typed `min` or `max`. */
  readonly isRangeTyped: boolean;
}

/** A real variable, as its control and the plots see it. */
export interface Slider extends SliderRange {
  readonly symbolId: string;
  readonly value: number;
}

/** The number of steps between `min` and `max`. */
export const STEP_COUNT = 1000;

/** Significant digits that keep a computed value and drop its binary rounding error. */
const COMPUTED_PRECISION = 12;

/** Significant digits that tell neighbouring steps apart. */
const DISPLAY_PRECISION = 5;

export function formatSliderNumber(value: number): string {
  return formatWithPrefix(value, DISPLAY_PRECISION);
}

export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(COMPUTED_PRECISION));
}

export function createSlider(symbolId: string): Slider {
  return { symbolId, value: 1, min: 0, max: 10, scale: 'linear', isRangeTyped: false };
}

export function getParameterValues(sliders: readonly Slider[]): ParameterValues {
  return Object.fromEntries(sliders.map(({ symbolId, value }) => [symbolId, value]));
}

/** Returns the thumb's position, from 0 at `min` to 1 at `max`. */
export function getThumbFraction({ value, min, max }: Slider): number {
  return clamp((value - min) / (max - min), 0, 1);
}

/** Returns the value of the step nearest to the thumb position `fraction`. */
export function getValueAtFraction({ min, max }: Slider, fraction: number): number {
  const stepIndex = Math.round(clamp(fraction, 0, 1) * STEP_COUNT);
  const value = (min * (STEP_COUNT - stepIndex) + max * stepIndex) / STEP_COUNT;
  const isRoundoff = Math.abs(value) < (max - min) * Number.EPSILON;
  return clamp(isRoundoff ? 0 : removeRoundingError(value), min, max);
}
