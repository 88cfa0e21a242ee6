import fc from 'fast-check';

import { createLoop } from '@/tests/support/createLoop';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { findStableIntervals } from './parametricLoop';
import { runToCompletion } from '../../scheduling/task';

function roundEnds(intervals) {
  return intervals.map((ends) => ends.map((end) => Number(end.toPrecision(6))));
}

function expectStableIntervals(text, expected) {
  const intervals = runToCompletion(findStableIntervals(createLoop(text)));

  expect(roundEnds(intervals.map(({ min, max }) => [min, max]))).toEqual(roundEnds(expected));
}

// The expected intervals follow from the Routh array.
describe('the stable intervals', () => {
  it.each([
    ['a/(s*(s+1)*(s+4))', [[0, 20]]],
    ['a*(s+1)/(s*(s-1)*(s^2+4*s+16))', [[(59 - Math.sqrt(153)) / 2, (59 + Math.sqrt(153)) / 2]]],
    ['a/((s+1)*(s+2)*(s+3))', [[-6, 60]]],
    ['a/(s+1)^3', [[-1, 8]]],
    ['a/(s-1)', [[1, Infinity]]],
    ['a*(1-s)/(s+2)', [[-2, 1]]],
    [
      'a*(s+2)/(s+1)',
      [
        [-Infinity, -1],
        [-0.5, Infinity],
      ],
    ],
    ['a*(s+1)^2/s^3', [[0.5, Infinity]]],
    ['a*(s+1)/(s^2+4)', [[0, Infinity]]],
    ['a*(s^2+1)/(s*(s+1)*(s+2))', [[0, Infinity]]],
    ['a/(s*(s+1e6)*(s+4e6))', [[0, 2e19]]],
    ['a/s^2', []],
    ['a*(s-1)/((s-1)*(s+2))', []],
  ])('of the gain in %s are %j', expectStableIntervals);

  it.each([
    ['10/(s*(s+a)*(s+2))', [[Math.sqrt(6) - 1, Infinity]]],
    ['(1+a/s)/(s+1)^2', [[0, 4]]],
    ['(1+1/(a*s))/(s+1)^2', [[0.25, Infinity]]],
    ['4/(s*(s+1)*(a*s+1))', [[0, 1 / 3]]],
    ['(1+s/a)/(1+s/(10*a))/s^2', [[0, Infinity]]],
    ['(a/s)/(1+a/s)', [[0, Infinity]]],
    ['(a||(1/s))/s', [[0, Infinity]]],
  ])('of the coefficient in %s are %j', expectStableIntervals);

  it.each([
    ['a^2/(s*(s^2+a*s+a^2))', [[1, Infinity]]],
    ['10^(a/20)/(s*(s+1)*(s+4))', [[-Infinity, 20 * Math.log10(20)]]],
    ['sqrt(a)/(s*(s+1)*(s+4))', [[0, 400]]],
    ['a^2/(s+1)^3', [[-Math.sqrt(8), Math.sqrt(8)]]],
    ['(19.99+(a-3)^2)/(s*(s+1)*(s+4))', [[2.9, 3.1]]],
  ])('of the nonlinear parameter in %s are %j', expectStableIntervals);

  it('hold exactly the gains at which the loop is stable', () => {
    const gainArbitrary = fc
      .tuple(fc.constantFrom(-1, 1), fc.integer({ min: -40, max: 40 }))
      .map(([sign, step]) => sign * Math.PI * 10 ** (step / 10));
    fc.assert(
      fc.property(loopArbitrary, gainArbitrary, (text, gain) => {
        const loop = createLoop(`a*${text}`);
        const intervals = runToCompletion(findStableIntervals(loop));

        const isInside = intervals.some(({ min, max }) => gain > min && gain < max);
        expect(isInside).toBe(runToCompletion(loop.isStable(gain)));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ['a delay', 'exp(-a*s)/s'],
  ['an exponent', '1/(s+1)^a'],
])('has no loop for a parameter that is %s', (_title, text) => {
  expect(createLoop(text)).toBeNull();
});
