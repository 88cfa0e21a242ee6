import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { DEFAULT_SLIDER_RANGE, fitSliderRange, isValidSliderRange } from './sliderRange';

it.each([
  [3.4803, { min: 0, max: 10, scale: 'linear' }],
  [41.573, { min: 0, max: 416, scale: 'linear' }],
  [1.5915494e-8, { min: 1.59e-10, max: 1.59e-6, scale: 'logarithmic' }],
  [4700, { min: 47, max: 470e3, scale: 'logarithmic' }],
  [-4700, { min: -47e3, max: 0, scale: 'linear' }],
])('fits the default range to the computed value %d', (value, expected) => {
  expect(fitSliderRange(DEFAULT_SLIDER_RANGE, value)).toMatchObject(expected);
});

it('gives a finite, valid range that holds the value, after any values', () => {
  const valueArbitrary = fc.double({ noNaN: true, noDefaultInfinity: true });
  const notationArbitrary = fc.constantFrom('plain', 'prefix', 'exponent');
  const property = fc.property(fc.array(fc.tuple(valueArbitrary, notationArbitrary)), (inputs) => {
    let range = DEFAULT_SLIDER_RANGE;
    for (const [value, notation] of inputs) {
      range = fitSliderRange(range, value, notation);
      expect(isValidSliderRange(range)).toBe(true);
      expect(range.max - range.min).toBeLessThan(Infinity);
      expect(value).toBeGreaterThanOrEqual(range.min);
      expect(value).toBeLessThanOrEqual(range.max);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
