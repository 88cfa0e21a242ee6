import fc from 'fast-check';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { createComplex, getDistance, ONE } from '../complex';
import { expandRoots } from './polynomial';
import { areRootsAccurate, solvePolynomial } from './roots';
import { runToCompletion } from '../../scheduling/task';

function findPolynomialRoots(...args) {
  return runToCompletion(solvePolynomial(...args));
}

function createRoot(re, im = 0, multiplicity = 1) {
  return { value: createComplex(re, im), multiplicity };
}

function createPolynomial(coefficients) {
  return coefficients.map((coefficient) => createComplex(coefficient));
}

function expectRootsRecovered(expectedRoots) {
  const actualRoots = findPolynomialRoots(expandRoots(ONE, expectedRoots).polynomial);

  expect(actualRoots).toHaveLength(expectedRoots.length);
  for (const expected of expectedRoots) {
    const actual = minBy(actualRoots, ({ value }) => getDistance(value, expected.value));
    expectCloseTo(actual.value, expected.value, { relative: 1e-8 });
    expect(actual.multiplicity).toBe(expected.multiplicity);
  }
}

describe('findPolynomialRoots', () => {
  it.each([
    ['no root of a constant', []],
    ['a repeated root at the origin', [createRoot(0, 0, 3), createRoot(-2)]],
    ['the small root of a stiff quadratic', [createRoot(-1e-9), createRoot(-1e9)]],
    ['a double root with rounded coefficients', [createRoot(-0.1, 0, 2)]],
    ['a root of multiplicity 12', [createRoot(-0.7, 0, 12)]],
    ['a repeated complex pair', [createRoot(-3, 4, 2), createRoot(-3, -4, 2)]],
    ['two roots 0.01% apart', [createRoot(-1), createRoot(-1.0001), createRoot(-5)]],
    ['roots across 18 decades', [-1e-9, -1e-3, -1e3, -1e9].map((re) => createRoot(re))],
    ['the roots of a Wilkinson polynomial', range(1, 16).map((re) => createRoot(re))],
    ['roots without conjugates', [createRoot(1, 2), createRoot(-3, 1), createRoot(0, -5)]],
  ])('finds %s', (_title, roots) => expectRootsRecovered(roots));

  it('keeps every root of a real cluster beside a repeated complex pair', () => {
    const realRoots = [-1.01, -1.03, -1.05, -1.06].map((re) => createRoot(re));
    const part = fc.integer({ min: 30, max: 150 }).map((value) => value / 100);

    fc.assert(
      fc.property(part, part, (decay, omega) => {
        const pair = [createRoot(-decay, omega, 3), createRoot(-decay, -omega, 3)];
        const { polynomial } = expandRoots(ONE, [...pair, ...realRoots]);
        const realPolynomial = createPolynomial(polynomial.map(({ re }) => re));

        expect(areRootsAccurate(realPolynomial, findPolynomialRoots(realPolynomial))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('puts an undamped pair exactly on the imaginary axis', () => {
    const roots = findPolynomialRoots(createPolynomial([0.21, 0.7, 0.3, 1]));

    expect(roots.filter(({ value }) => value.re === 0)).toHaveLength(2);
  });

  it('keeps a pair with a damping ratio of 1e-10 off the imaginary axis', () => {
    const roots = findPolynomialRoots(createPolynomial([1, 2e-10, 1]));

    expect(roots.map(({ value }) => value.re)).toEqual([-1e-10, -1e-10]);
  });

  it('recovers random roots with their multiplicities', () => {
    const part = fc.integer({ min: -6, max: 6 });
    const root = fc.tuple(part, part, fc.integer({ min: 1, max: 3 }));
    const roots = fc.uniqueArray(root, { maxLength: 4, selector: ([re, im]) => `${re},${im}` });

    fc.assert(
      fc.property(roots, (values) =>
        expectRootsRecovered(values.map((args) => createRoot(...args))),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('areRootsAccurate', () => {
  it.each([
    [true, -2],
    [false, -2.000001],
  ])('returns %s for the roots -1 and %s of z² + 3z + 2', (expected, re) => {
    const polynomial = createPolynomial([2, 3, 1]);

    expect(areRootsAccurate(polynomial, [createRoot(-1), createRoot(re)])).toBe(expected);
  });
});
