import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { createDecimal } from './decimal';
import { computeRealSqrt } from './integerArithmetic';

it.each([
  ['0', '0'],
  ['Infinity', 'Infinity'],
  ['15241578750190521', '123456789'],
  ['4e-4000000000000', '2e-2000000000000'],
])('gives %s the exact square root %s', (text, expected) => {
  expect(computeRealSqrt(createDecimal(text)).toString()).toBe(expected);
});

it('gives the square roots of decimal.js', () => {
  const digits = fc.bigInt({ min: BigInt(0), max: BigInt('9'.repeat(64)) });
  fc.assert(
    fc.property(digits, fc.integer({ min: -400, max: 400 }), (mantissa, exponent) => {
      const x = createDecimal(`${mantissa}e${exponent}`);
      expect(computeRealSqrt(x).toString()).toBe(x.sqrt().toString());
    }),
    PROPERTY_OPTIONS,
  );
});
