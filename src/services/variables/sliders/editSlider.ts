import type { Slider } from './slider';
import { fitSliderRange } from './sliderRange';

export function editSlider(
  slider: Slider,
  _field: 'value',
  text: string,
): { status: 'edited'; slider: Slider } {
  const value = Number(text);
  return { status: 'edited', slider: { ...slider, ...fitSliderRange(slider, value), value } };
}
