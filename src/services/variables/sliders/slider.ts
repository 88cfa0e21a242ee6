import clamp from 'lodash/clamp';
import { z } from 'zod';

import type { SymbolToken } from '../../editor/nodes';
import { getSymbolId, parseSymbolId } from '../../editor/symbols';
import type { ParameterValues } from '../../expression/evaluation';
import { formatWithPrefix } from '../../formatting/siPrefix';

export interface Slider {
  readonly symbolId: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
}

export const sliderSchema = z
  .object({ symbolId: z.string().min(1), value: z.number(), min: z.number(), max: z.number() })
  .refine(({ min, max }) => min < max);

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
  return { symbolId, value: 1, min: 0, max: 10 };
}

function getNumericSubscript({ subscript }: SymbolToken): number {
  return Number(subscript) || 0;
}

/** Groups ids by letter and orders numeric subscripts, as a parts list does: R₁ R₂ R₁₀ C₁ C₂. */
function sortSymbolIds(symbolIds: readonly string[]): string[] {
  const symbols = symbolIds.map(parseSymbolId);
  const names = symbols.map(({ name }) => name);
  return symbols
    .sort(
      (first, second) =>
        names.indexOf(first.name) - names.indexOf(second.name) ||
        getNumericSubscript(first) - getNumericSubscript(second),
    )
    .map(getSymbolId);
}

/** Returns one slider for each of `symbolIds`, or `sliders` itself when it already matches. */
export function syncSliders(
  symbolIds: readonly string[],
  sliders: readonly Slider[],
): readonly Slider[] {
  const syncedSliders = sortSymbolIds(symbolIds).map(
    (symbolId) => sliders.find((slider) => slider.symbolId === symbolId) ?? createSlider(symbolId),
  );
  const isUnchanged =
    syncedSliders.length === sliders.length &&
    syncedSliders.every((slider, index) => slider === sliders[index]);
  return isUnchanged ? sliders : syncedSliders;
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
