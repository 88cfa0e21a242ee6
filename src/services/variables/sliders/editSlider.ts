import clamp from 'lodash/clamp';

import { removeRoundingError, type Slider, STEP_COUNT } from './slider';
import { formatSymbolId } from '../../editor/formatSymbol';
import { parseNumberInput } from '../../formatting/parseNumberInput';

export type SliderField = 'value' | 'min' | 'max';

type SliderEdit =
  | { readonly status: 'edited'; readonly slider: Slider }
  | { readonly status: 'error'; readonly message: string };

/** Keeps a refitted range, and its product with `STEP_COUNT`, finite. */
const MAX_MAGNITUDE = 1e300;

/** A refitted range runs from 0 to this multiple of the value. */
const REFIT_FACTOR = 10;

const FIELD_NAMES: Record<SliderField, string> = { value: 'Value', min: 'Minimum', max: 'Maximum' };

export function describeSliderField({ symbolId }: Slider, field: SliderField): string {
  return `${FIELD_NAMES[field]} of ${formatSymbolId(symbolId)}`;
}

function setValue(slider: Slider, value: number): Slider {
  const { min, max } = slider;
  if (value === 0) return { ...slider, value: 0, min: Math.min(min, 0), max: Math.max(max, 0) };
  const fitsRange = value >= min && value <= max && Math.abs(value) >= (max - min) / STEP_COUNT;
  if (fitsRange) return { ...slider, value };
  const limit = removeRoundingError(REFIT_FACTOR * value);
  return { ...slider, value, min: Math.min(0, limit), max: Math.max(0, limit) };
}

/** Sets `field` to the number typed as `text`. */
export function editSlider(slider: Slider, field: SliderField, text: string): SliderEdit {
  const input = parseNumberInput(text);
  if (input.status === 'error') return input;
  if (Math.abs(input.value) > MAX_MAGNITUDE) {
    return { status: 'error', message: 'That number is too large for a slider' };
  }
  if (field === 'value') return { status: 'edited', slider: setValue(slider, input.value) };

  const min = field === 'min' ? input.value : slider.min;
  const max = field === 'max' ? input.value : slider.max;
  if (min >= max) return { status: 'error', message: 'The minimum must be less than the maximum' };
  return {
    status: 'edited',
    slider: { ...slider, min, max, value: clamp(slider.value, min, max) },
  };
}
