import { parseText } from '@/tests/support/parseText';

import { listSymbolValues, sortSliders } from './symbolValues';
import { createSlider } from '../sliders/slider';

it('sorts parameters by letter, then by number', () => {
  const sliders = ['R_10', 'R_2', 'C_1', 'R'].map((symbolId) => createSlider(symbolId));

  expect(sortSliders(sliders).map(({ symbolId }) => symbolId)).toEqual(['C_1', 'R', 'R_2', 'R_10']);
});

it.each([
  [4700, '4.7k'],
  [1.23456789, '1.23456789'],
  [0.1 + 0.2, '0.3'],
])('shows the parameter value %p as %s', (value, expected) => {
  const [{ valueText }] = listSymbolValues(parseText('R'), [{ ...createSlider('R'), value }]);

  expect(valueText).toBe(expected);
});

it('lists a physical constant once, with its unit', () => {
  expect(listSymbolValues(parseText('1/const(c)+sqrt(const(c))'), [])).toEqual([
    { token: { type: 'constant', id: 'c' }, valueText: '299792458 m/s' },
  ]);
});
