import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { parseNumberInput } from './parseNumberInput';
import { formatWithPrefix } from './siPrefix';

it.each([
  ['4.7k', 4700],
  ['4.7 K', 4700],
  ['4k7', 4700],
  ['100n', 1e-7],
  ['100 nF', 1e-7],
  ['2.2MΩ', 2.2e6],
  ['1meg', 1e6],
  ['5 ms', 0.005],
  ['10u', 1e-5],
  ['10µ', 1e-5],
  ['1e-7', 1e-7],
  ['1E−7', 1e-7],
  ['1.5 × 10⁻³', 0.0015],
  ['2*10^3', 2000],
  ['4.7  k Ω', 4700],
  ['1_000', 1000],
  ['0,5', 0.5],
  [',5', 0.5],
  ['0,125', 0.125],
  ['5.', 5],
  ['−3', -3],
  ['– 3', -3],
  [' +3\u00A0', 3],
  ['-0', 0],
  ['1 000', 1000],
  ['1,000,000', 1e6],
  ['12,34,567', 1234567],
  ['1.000,5', 1000.5],
  ['１２', 12],
  ['٣٫٥', 3.5],
])('reads %j as %p', (text, value) => {
  expect(parseNumberInput(text)).toMatchObject({ status: 'parsed', value });
});

it.each([
  ['.5', '0.5', 'plain'],
  ['−4.70k', '-4700', 'prefix'],
  ['1.00000000000000000001e-30', '1.00000000000000000001e-30', 'exponent'],
])('reads "%s" as the decimal %s in %s notation', (text, decimalText, notation) => {
  expect(parseNumberInput(text)).toMatchObject({ decimalText, notation });
});

it.each([
  [' ', 'Enter a number'],
  ['abc', '“abc” is not a number'],
  ['-', 'not a number'],
  ['.', 'not a number'],
  ['1e', 'not a number'],
  ['1.2.3', 'not a number'],
  ['4.7k7', 'not a number'],
  ['1 2', 'not a number'],
  ['10³', '“10³” is not a number'],
  ['10₂', 'not a number'],
  ['1\t000', 'not a number'],
  ['1 kHz', 'without its unit'],
  ['0x10', 'not a number'],
  ['Infinity', 'not a number'],
  ['1,000', '1000 or 1'],
  ['1e999', 'too large'],
  ['1e-999', 'too small'],
])('refuses %j', (text, message) => {
  expect(parseNumberInput(text)).toEqual({
    status: 'error',
    message: expect.stringContaining(message),
  });
});

it('refuses 1 MB of digits', () => {
  expect(parseNumberInput('1'.repeat(1e6)).message).toContain('too long');
});

it('reads what formatWithPrefix writes', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e20, max: 1e20, noNaN: true }), (value) => {
      return parseNumberInput(formatWithPrefix(value, 17)).value === value;
    }),
    PROPERTY_OPTIONS,
  );
});
