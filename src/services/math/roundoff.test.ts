import fc from 'fast-check';

import { evaluateValue } from '@/tests/support/evaluateValue';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

it.each([
  '0.1+0.2-0.3',
  '100.1-100-0.1',
  'sqrt(2)^2-2',
  'e^(j*pi)+1',
  '230∠10°+230∠130°+230∠250°',
  '20*log(abs((1-3*j)/(1+3*j)))',
  'acos(0.1*3/0.3)',
])('evaluates %s to exactly 0', (text) => {
  expect(evaluateValue(text)).toEqual({ re: 0, im: 0 });
});

it.each([
  ['sin(1e-20)', 1e-20],
  ['const(h)', 6.62607015e-34],
  ['9007199254740991-9007199254740990', 1],
  ['0.1-0.1+1e-20', 1e-20],
  ['1+2^-40-1', 2 ** -40],
])('keeps the small true value of %s', (text, expected) => {
  expect(evaluateValue(text).re).toBe(expected);
});

it.each([
  ['1000000.1-1000000', 0.1],
  ['1.0000001-1', 1e-7],
])('returns the decimal difference for %s', (text, expected) => {
  expect(evaluateValue(text).re).toBe(expected);
});

it.each([
  ['root(-8,0.3/0.1)', { re: -2, im: 0 }],
  ['atanh(0.1*3/0.3)', { re: Infinity, im: 0 }],
  ['sqrt((1∠60°)^3)', { re: 0, im: 1 }],
])('keeps residue from selecting the branch of %s', (text, expected) => {
  expect(evaluateValue(text)).toEqual(expected);
});

it('cancels a sum of any two decimals against its terms', () => {
  const thousandths = fc.integer({ min: 1, max: 1e9 });
  fc.assert(
    fc.property(thousandths, thousandths, (a, b) => {
      expect(evaluateValue(`${(a + b) / 1000}-${a / 1000}-${b / 1000}`).re).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});
