import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { parseDigits, roundDigits, ZERO_DIGITS } from './decimalDigits';
import { createDecimal } from '../math/decimal/decimal';

it.each(['0.047', '.047', '00.0470', '4.7e-2', '47e-3', '0.00047e+2'])('reads %s', (text) => {
  expect(parseDigits(text)).toEqual({ isNegative: false, digits: '47', exponent: -2 });
});

it.each(['0', '-0', '0.00e+5'])('reads %s as zero', (text) => {
  expect(parseDigits(text)).toBe(ZERO_DIGITS);
});

it('rounds as decimal.js does', () => {
  const text = fc.stringMatching(/^-?[0459]{1,30}\.[0459]{1,30}e-?\d{1,4}$/);
  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 40 }), (number, digitCount) => {
      const expected = createDecimal(number).toSignificantDigits(digitCount).toString();
      expect(roundDigits(parseDigits(number), digitCount)).toEqual(parseDigits(expected));
    }),
    PROPERTY_OPTIONS,
  );
});
