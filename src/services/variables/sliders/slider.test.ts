import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import {
  createSlider,
  formatSliderField,
  formatVariableNumber,
  getTrackFraction,
  getValueAtFraction,
  listDecades,
  type Slider,
} from './slider';
import { DEFAULT_SLIDER_RANGE, fitSliderRange } from './sliderRange';
import { parseNumberInput } from '../../formatting/parseNumberInput';

function buildSlider(overrides: Partial<Slider>): Slider {
  return { ...createSlider('a'), ...overrides };
}

function buildLogSlider(min: number, max: number) {
  return buildSlider({ min, max, scale: 'logarithmic' });
}

describe('getTrackFraction', () => {
  it('is linear between min and max', () => {
    expect(getTrackFraction(buildSlider({ min: -1, max: 3 }), 0)).toBe(0.25);
  });

  it('gives each decade of a logarithmic slider the same length', () => {
    expect(getTrackFraction(buildLogSlider(100, 1e6), 1000)).toBeCloseTo(0.25, 12);
  });

  it.each([
    [-5, 0],
    [-Infinity, 0],
    [Infinity, 1],
  ])('puts %d at the end %d of a logarithmic track', (value, expected) => {
    expect(getTrackFraction(buildLogSlider(100, 1e6), value)).toBe(expected);
  });
});

describe('getValueAtFraction', () => {
  it.each([
    [0, 10, 0.5, 5],
    [0, 10, 0.12345, 1.23],
    [0, 1e-6, 0.3, 3e-7],
    [-0.1, 0.3, 0.25, 0],
    [0.1, 0.7, 1.2, 0.7],
    [0.1, 0.7, -1, 0.1],
    [9_999_980, 10_000_200, 0.5, 10_000_090],
  ])('snaps a slider from %d to %d at the fraction %d to %d', (min, max, fraction, expected) => {
    expect(getValueAtFraction(buildSlider({ min, max }), fraction)).toBe(expected);
  });

  it.each([
    [47, 470e3, 0.5, 4700],
    [100, 1e6, 0.125, 316],
    [1e-9, 1e-5, 0.6, 2.51e-7],
    [1e-300, 1e300, 0.5, 1],
  ])(
    'gives a logarithmic slider from %d to %d three digits at %d',
    (min, max, fraction, expected) => {
      expect(getValueAtFraction(buildLogSlider(min, max), fraction)).toBe(expected);
    },
  );

  it('gives a narrow logarithmic range the digits that change within it', () => {
    expect(getValueAtFraction(buildLogSlider(9_999_980, 10_000_200), 0.5)).toBe(10_000_090);
  });

  it('gives a value that its text states exactly', () => {
    const valueArbitrary = fc.double({ min: 1e-30, max: 1e30, noNaN: true });
    const property = fc.property(
      valueArbitrary,
      fc.constantFrom(1, -1),
      fc.nat(10_000),
      (magnitude, sign, position) => {
        const range = fitSliderRange(DEFAULT_SLIDER_RANGE, sign * magnitude);
        const value = getValueAtFraction(range, position / 10_000);
        const text = formatSliderField(buildSlider({ ...range, value }), 'value');
        expect(parseNumberInput(text)).toMatchObject({ value });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatSliderField', () => {
  it.each([
    [{ min: 9_999_980, value: 1e7, max: 10_000_200 }, '9.99998M 10M 10.0002M'],
    [{ min: 9_999_980, value: 10_000_045, max: 10_000_200 }, '9.99998M 10.000045M 10.0002M'],
    [{ value: 9.9999999 }, '0 9.9999999 10'],
    [{ value: 1.23456789 }, '0 1.2346 10'],
    [{ value: 10 }, '0 10 10'],
    [{ value: 0.02, max: 0.5 }, '0 0.02 0.5'],
    [{ value: 0.02, max: 0.5, isPrefixTyped: true }, '0 20m 500m'],
    [{ min: 2e-4, value: 0.9999999, max: 2, isPrefixTyped: true }, '200µ 1 2'],
  ])('writes %j as %s', (overrides, expected) => {
    const fields = ['min', 'value', 'max'] as const;
    const texts = fields.map((field) => formatSliderField(buildSlider(overrides), field));
    expect(texts.join(' ')).toBe(expected);
  });
});

describe('formatVariableNumber', () => {
  it.each([
    [{ re: '4700', im: '0', error: '0' }, '4.7k'],
    [{ re: '-1234.56789', im: '0', error: '0' }, '−1.23457k'],
    [{ re: '3', im: '-4', error: '0' }, '3 − 4j'],
  ])('writes %j as %s', (value, expected) => {
    expect(formatVariableNumber({ ...createSlider('a'), kind: 'number', value })).toBe(expected);
  });
});

describe('listDecades', () => {
  it('lists the powers of ten within a logarithmic range', () => {
    expect(listDecades(buildLogSlider(47, 470e3))).toEqual([100, 1e3, 1e4, 1e5]);
  });

  it('lists every few in a wide range', () => {
    expect(listDecades(buildLogSlider(1e-300, 1e300))).toHaveLength(7);
  });

  it('lists none for a linear range', () => {
    expect(listDecades(DEFAULT_SLIDER_RANGE)).toEqual([]);
  });
});
