import fc from 'fast-check';
import range from 'lodash/range';

import { createTransferFunction } from '@/tests/support/createStep';
import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { stableSystemArbitrary } from '@/tests/support/stableSystemArbitrary';

import { listPolesAndZeros } from './polesAndZeros';
import {
  createComplex,
  divideComplex,
  multiplyComplex,
  ONE,
  scaleComplex,
  subtractComplex,
} from '../math/complex';

function listRoots(text, options = {}) {
  return listPolesAndZeros(createTransferFunction(text, options));
}

/** Returns Π(1 − s/root)^multiplicity. */
function multiplyFactors(roots, s) {
  return roots
    .flatMap(({ value, multiplicity }) =>
      Array(multiplicity).fill(subtractComplex(ONE, divideComplex(s, value))),
    )
    .reduce(multiplyComplex, ONE);
}

it.each([
  ['1/(s^2+6*s+25)', 5, 0.6],
  ['1/(s^2+4)', 2, 0],
  ['1/(s+3)', 3, 1],
  ['1/(s-3)', 3, -1],
  ['1/s', 0, null],
])(
  'gives the pole of %s the natural frequency %d and the damping ratio %s',
  (text, naturalFrequency, dampingRatio) => {
    expect(listRoots(text).poles[0]).toMatchObject({ naturalFrequency, dampingRatio });
  },
);

it('makes a pole that is real but for rounding exactly real', () => {
  expect(listRoots('1/(s+1+2e-12*j)').poles[0].value).toEqual({ re: -1, im: 0 });
});

it('sorts the roots by natural frequency', () => {
  expect(listRoots('(s+7)*s*(s-2)').zeros.map(({ value }) => value.re)).toEqual([0, 2, -7]);
});

it.each([
  ['(s-6)/(s+2)', -3],
  ['s/(s+2)', 0],
  ['0/s', 0],
  ['1/s', Infinity],
  ['1/(s*(s-1))', -Infinity],
])('gives %s the DC gain %d', (text, expected) => {
  expect(listRoots(text).dcGain).toBe(expected);
});

it('lists a cancelled pole only if it is unstable', () => {
  expect(listRoots('(s-1)*(s+2)/((s-1)*(s+2))')).toMatchObject({
    poles: [],
    cancelledUnstablePoles: [{ value: { re: 1, im: 0 } }],
  });
});

it('finds closed-loop poles that the coefficients of the polynomial cannot hold', () => {
  const factors = range(1, 41).map((corner) => `(s+${corner})`);
  const { poles } = listRoots(`1e33/(${factors.join('*')})`, { isClosedLoop: true });

  expectCloseTo(poles[19].value, -19.99662156703459, { relative: 1e-12 });
});

it('gives the sensitivity 1 − L/(1 + L) the poles of L as its zeros', () => {
  const loop = '1e9/(s*(s+0.07)^2*(s+3))';

  expect(listRoots(`1-(${loop})/(1+${loop})`).zeros).toEqual(listRoots(loop).poles);
});

it('reproduces H(jω) from the poles, the zeros and the DC gain', () => {
  fc.assert(
    fc.property(stableSystemArbitrary, fc.constantFrom(0.02, 0.9, 700), (text, omega) => {
      const { poles, zeros, dcGain } = listRoots(text);
      const s = createComplex(0, omega);
      const actual = scaleComplex(
        divideComplex(multiplyFactors(zeros, s), multiplyFactors(poles, s)),
        dcGain,
      );

      expectCloseTo(actual, evaluateValue(text.replaceAll('s', `(${omega}*j)`)), {
        relative: 1e-9,
      });
    }),
    PROPERTY_OPTIONS,
  );
});
