import fc from 'fast-check';

import { editorStateArbitrary } from '@/tests/support/arbitraries';
import { parseText } from '@/tests/support/parseText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { typeKeys } from '@/tests/support/typeKeys';

import { formatExpressionText } from './formatExpressionText';
import { createExactValue } from '../math/decimal/decimalValue';

it.each([
  ['1 a/b s + 1', '1/(s+1)'],
  ['2 s a/b s x² + 1', '2*s/(s^2+1)'],
  ['1 ÷ 2 π f', '1/(2*pi*f)'],
  ['8 ÷ 4 × 3 ÷ 2', '(8/4)*3/2'],
  ['1 a/b 2 → x', '(1/2)*x'],
  ['− 2 x²', '-2^2'],
  ['e xʸ − t', 'e^(-t)'],
  ['3 n! n!', '(3!)!'],
  ['3 EXP − 2', '3e-2'],
  ['4 . 7 prefix:k ∥ R 1', '4.7k||R_1'],
  ['2 k', '2*k'],
  ['K p', 'K*p'],
  ['2 ∠ − 3 0', '2∠-30°'],
  ['2 ∠ 3 0 × 3', '(2∠30°)*3'],
  ['log 2', 'log10(2)'],
  ['√ 2', 'sqrt(2)'],
  ['ⁿ√ 3 → 8', 'root(8,3)'],
  ['log_b 2 → 8', 'log(8,2)'],
  ['2 prefix:k + k', '2k+k_'],
  ['1 +', '1+'],
  ['1 a/b', '1/()'],
])('writes the keys %s as %s', (keys, expected) => {
  expect(formatExpressionText(typeKeys(keys).row)).toBe(expected);
});

it.each([
  '10/(s*(s^2+2*s+10))',
  'sqrt(4*const(k_B)*300*4.7k)',
  'integral(sin(x)^2,x,0,pi)',
  'derivative(x^3,x,2)',
  'sum(1/n^2,n,1,N)',
  'integral(e^(-x^2),x,-inf,inf)',
  'atan2(1,-1)',
  'V_{in}/R_12',
  'C_{1nF}*t_{5ms}',
])('writes %s as it was pasted', (text) => {
  expect(formatExpressionText(parseText(text))).toBe(text);
});

it.each([
  [createExactValue(0.1 + 0.2, 0), '(0.30000000000000004)'],
  [createExactValue(0, -2), '(-2j)'],
  [createExactValue(-1e-7, 1 / 3), '(-1e-7+0.3333333333333333j)'],
])('writes the recalled value %j in brackets at full precision', (value, expected) => {
  expect(formatExpressionText([{ type: 'recalled', label: 'Ans', value }])).toBe(expected);
});

it.each([
  ['an estimate', '1.234e-13', '(0.5403±1.2e-13)'],
  ['roundoff', '2e-63', '(0.5403)'],
])(
  'writes the error of a recalled value only if it is more than roundoff: %s',
  (_, error, expected) => {
    const value = { re: '0.5403', im: '0', error };

    expect(formatExpressionText([{ type: 'recalled', label: 'Ans', value }])).toBe(expected);
  },
);

it.each([
  ['C ( s ) x²', 'C(s)^2'],
  ['C ( s + 1 )', 'C*(s+1)'],
  ['K ( s )', 'K*(s)'],
])('writes the keys %s as %s when C is a formula in s', (keys, expected) => {
  const formulas = new Map([['C', parseText('1/s')]]);

  expect(formatExpressionText(typeKeys(keys).row, formulas)).toBe(expected);
});

it('writes text for any key sequence that leaves something to copy', () => {
  fc.assert(
    fc.property(editorStateArbitrary, ({ row }) => {
      expect(formatExpressionText(row).length > 0).toBe(row.length > 0);
    }),
    PROPERTY_OPTIONS,
  );
});
