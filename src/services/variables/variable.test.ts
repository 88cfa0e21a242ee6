import { formatSliderField } from './sliders/slider';
import { assignNumber, getVariable, listDisplayedSliders } from './variable';
import { createExactValue } from '../math/decimal/decimalValue';

const UNSET_VARIABLE = getVariable([], 'L');

function formatSliderValues(variable) {
  return listDisplayedSliders([variable]).map((slider) => formatSliderField(slider, 'value'));
}

it.each([
  [{ re: '1.2345678', im: '0', error: '0' }, ['1.2346']],
  [{ re: '1.2345678', im: '0', error: '0.004' }, ['1.23']],
  [{ re: '4712.3456', im: '0', error: '30' }, ['4.7k']],
  [{ re: '3', im: '4', error: '0.004' }, []],
])('shows the value %j on the sliders %j', (value, expected) => {
  expect(formatSliderValues(assignNumber(UNSET_VARIABLE, value))).toEqual(expected);
});

it('keeps the prefix of 20m for a solved value', () => {
  const typed = assignNumber(UNSET_VARIABLE, createExactValue(0.02), 'prefix');
  expect(formatSliderValues(assignNumber(typed, createExactValue(0.0253)))).toEqual(['25.3m']);
});
