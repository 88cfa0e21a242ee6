import { expectCloseTo } from '@/tests/support/expectCloseTo';

import {
  createComplex,
  divideComplex,
  getArgument,
  hasImaginaryPart,
  INFINITY,
  multiplyComplex,
  ONE,
  UNDEFINED,
  ZERO,
} from './complex';

describe('multiplyComplex', () => {
  it('is exact for integer parts', () => {
    expect(multiplyComplex(createComplex(1, 2), createComplex(3, -4))).toEqual({ re: 11, im: 2 });
  });

  it('keeps the direction of an infinite factor', () => {
    expect(multiplyComplex(INFINITY, createComplex(0, 1))).toEqual({ re: 0, im: Infinity });
  });

  it('returns UNDEFINED for zero times infinity', () => {
    expect(multiplyComplex(ZERO, INFINITY)).toEqual(UNDEFINED);
  });
});

describe('divideComplex', () => {
  it.each([1e-300, 1, 1e300, 4e307])('divides operands of size %p', (scale) => {
    const actual = divideComplex(
      createComplex(3 * scale, 4 * scale),
      createComplex(scale, -2 * scale),
    );
    expectCloseTo(actual, { re: -1, im: 2 }, { relative: 1e-15 });
  });

  it.each([
    ['1/0', ONE, ZERO, INFINITY],
    ['0/0', ZERO, ZERO, UNDEFINED],
    ['1/∞', ONE, INFINITY, ZERO],
    ['∞/∞', INFINITY, INFINITY, UNDEFINED],
  ])('handles %s', (_title, dividend, divisor, expected) => {
    expect(divideComplex(dividend, divisor)).toEqual(expected);
  });
});

it('gives a negative real the argument π whatever the sign of its zero part', () => {
  expect(getArgument(createComplex(-1, -0))).toBe(Math.PI);
});

it.each([
  [1e-13, false],
  [1e-11, true],
])('hasImaginaryPart(1 + %pj) is %p', (im, expected) => {
  expect(hasImaginaryPart(createComplex(1, im))).toBe(expected);
});
