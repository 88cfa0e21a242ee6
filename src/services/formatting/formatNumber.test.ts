import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { formatNumber } from './formatNumber';
import { MAX_POINT_SHIFT } from './numberFormat';

describe('automatic notation', () => {
  it.each([
    [0, '0'],
    [-0, '0'],
    [1200, '1200'],
    [-2.5, '−2.5'],
    [0.1 + 0.2, '0.3'],
    [2 / 3, '0.6666666667'],
    [9999999999, '9999999999'],
    [1e10, '1e10'],
    [1e-4, '0.0001'],
    [9.9e-5, '9.9e−5'],
    [-6.62607015e-34, '−6.62607015e−34'],
    [Number.MAX_VALUE, '1.797693135e308'],
    [Number.MIN_VALUE, '4.940656458e−324'],
    [Infinity, '∞'],
    [-Infinity, '−∞'],
    [NaN, 'undefined'],
  ])('writes %p as %s', (value, expected) => {
    expect(formatNumber(value, 10)).toBe(expected);
  });

  it.each([
    [9999999999.6, 10, '1e10'],
    [0.000099996, 4, '0.0001'],
    [9.9996, 4, '10'],
    [123456, 4, '123500'],
    [25.1, 1, '30'],
  ])('rounds %p to %i digits before choosing the notation', (value, digitCount, expected) => {
    expect(formatNumber(value, digitCount)).toBe(expected);
  });
});

it.each([
  [47000, '47e3'],
  [0.5, '500e−3'],
  [-1e-7, '−100e−9'],
  [14, '14e0'],
  [999999.99999, '1e6'],
])('writes %p as %s in engineering notation', (value, expected) => {
  expect(formatNumber(value, 10, { notation: 'engineering' })).toBe(expected);
});

describe('scientific notation', () => {
  it.each([
    [0, '1.2345e6'],
    [2, '123.45e4'],
    [4, '12345e2'],
    [7, '12345000e−1'],
    [-1, '0.12345e7'],
    [-3, '0.0012345e9'],
  ])('moves the point of 1.2345e6 by %i to give %s', (pointShift, expected) => {
    expect(formatNumber(1.2345e6, 10, { notation: 'scientific', pointShift })).toBe(expected);
  });

  it('denotes the same value at every point shift', () => {
    fc.assert(
      fc.property(
        fc.double({ noNaN: true, noDefaultInfinity: true }),
        fc.integer({ min: 4, max: 15 }),
        fc.integer({ min: -MAX_POINT_SHIFT, max: MAX_POINT_SHIFT }),
        (value, digitCount, pointShift) => {
          const text = formatNumber(value, digitCount, { notation: 'scientific', pointShift });
          return Number(text.replaceAll('−', '-')) === Number(value.toPrecision(digitCount));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
