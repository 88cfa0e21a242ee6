import { parseText } from '@/tests/support/parseText';

import { listSymbolValues } from './symbolValues';
import { createSlider } from '../variables/sliders/slider';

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
