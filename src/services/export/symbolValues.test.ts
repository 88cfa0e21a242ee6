import { evaluateText } from '@/tests/support/evaluateText';
import { parseText } from '@/tests/support/parseText';
import { createVariables } from '@/tests/support/resolveText';

import { listSymbolValues } from './symbolValues';

it.each([
  [4700, '4.7k'],
  [1.23456789, '1.23456789'],
  [9_999_980.000000002, '9.999980000000002M'],
])('shows the parameter value %p as %s', (value, expected) => {
  const [{ valueText }] = listSymbolValues(
    parseText('R'),
    createVariables({ parameterValues: { R: value } }),
  );

  expect(valueText).toBe(expected);
});

it('lists a physical constant once, with its unit', () => {
  expect(listSymbolValues(parseText('1/const(c)+sqrt(const(c))'), [])).toEqual([
    { token: { type: 'constant', id: 'c' }, valueText: '299792458 m/s' },
  ]);
});

it('lists a physical constant that only a formula uses', () => {
  const variables = createVariables({ formulas: { v: 'const(c)/2' } });

  expect(listSymbolValues(parseText('v'), variables)).toMatchObject([{ token: { id: 'c' } }]);
});

it.each([
  ['sqrt(2)', ['1.4142135623730950488']],
  ['2.5', []],
])('lists the recalled value of %s only if its chip rounds it', (text, expected) => {
  const row = [{ type: 'recalled', label: 'Ans', value: evaluateText(text).value }];

  expect(listSymbolValues(row, []).map(({ valueText }) => valueText)).toEqual(expected);
});
