/** The edits of a slider's pad. They act on its variable, so that an untouched value keeps its digits. */
import { formatInRange, MAX_SLIDER_PRECISION, type SliderField } from './slider';
import { changeSliderScale, fitSliderRange, type SliderScale } from './sliderRange';
import { findNextValue, getSliderStep, type StepDirection } from './sliderSteps';
import { formatSymbolId } from '../../editor/formatSymbol';
import { parseNumberInput } from '../../formatting/parseNumberInput';
import { createExactValue } from '../../math/decimal/decimalValue';
import { clampToInterval, includeValue, type Interval } from '../../math/interval';
import type { NumberVariable } from '../variable';

export type SliderEdit =
  /** `notice` tells the user of a change that they did not type. */
  | { readonly status: 'edited'; readonly variable: NumberVariable; readonly notice?: string }
  | { readonly status: 'error'; readonly message: string };

/** Keeps the span of a range finite. */
const MAX_LIMIT_MAGNITUDE = 1e300;

const FIELD_NAMES: Record<SliderField, string> = { value: 'Value', min: 'Minimum', max: 'Maximum' };

export function describeSliderField(symbolId: string, field: SliderField): string {
  return `${FIELD_NAMES[field]} of ${formatSymbolId(symbolId)}`;
}

export function editSliderValue(variable: NumberVariable, text: string): SliderEdit {
  const input = parseNumberInput(text);
  if (input.status === 'error') return input;
  const range = fitSliderRange(variable, input.value, input.notation);
  const value = createExactValue(input.decimalText);
  return { status: 'edited', variable: { ...variable, ...range, value } };
}

/** Moves a value that lies outside the new limits to the nearer one. */
export function editSliderLimits(
  variable: NumberVariable,
  { min, max }: Interval,
  typedTexts: readonly string[],
): SliderEdit {
  if (min >= max) return { status: 'error', message: 'The minimum must be less than the maximum' };
  if (Math.max(-min, max) > MAX_LIMIT_MAGNITUDE) {
    return { status: 'error', message: 'That number is too large for a slider' };
  }
  const edited: NumberVariable = {
    ...variable,
    min,
    max,
    scale: min > 0 ? variable.scale : 'linear',
    isRangeTyped: true,
    isPrefixTyped: variable.isPrefixTyped || typedTexts.some((text) => text.endsWith('m')),
  };
  const value = clampToInterval(Number(variable.value.re), edited);
  if (value === Number(variable.value.re)) return { status: 'edited', variable: edited };
  const valueText = formatInRange(value, edited, MAX_SLIDER_PRECISION);
  return {
    status: 'edited',
    variable: { ...edited, value: createExactValue(value) },
    notice: `${formatSymbolId(variable.symbolId)} is now ${valueText}, to stay in its new range`,
  };
}

export function editSliderScale(variable: NumberVariable, scale: SliderScale): SliderEdit {
  if (scale === variable.scale) return { status: 'edited', variable };
  const value = Number(variable.value.re);
  if (value <= 0) return { status: 'error', message: 'A logarithmic slider needs a value above 0' };
  const range = changeSliderScale(variable, value, scale);
  return { status: 'edited', variable: { ...variable, ...range } };
}

/** A step past a limit moves only that limit, so that the step stays the same. */
export function stepSliderValue(
  variable: NumberVariable,
  direction: StepDirection,
  isInteger: boolean,
): SliderEdit {
  const slider = { ...variable, value: Number(variable.value.re) };
  const value = findNextValue(slider, getSliderStep(slider, isInteger), direction);
  if (value === null) return { status: 'edited', variable };
  const limits = includeValue(variable, value);
  return { status: 'edited', variable: { ...variable, ...limits, value: createExactValue(value) } };
}
