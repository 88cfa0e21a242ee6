import { resolveText } from '@/tests/support/resolveText';

import { findTimeFeatures } from './timeFeatures';

function findFeatures(text) {
  const options = { parameterValues: { a: 4 }, profile: 'plot' };
  return findTimeFeatures(resolveText(text), options);
}

it.each([
  ['u(t-a)-u(2-t)+abs(t-2)', [2, 4]],
  ['exp(-((2*t+1)/a)^2)', [-0.5]],
  ['1/(1+j*(t-1e20))', [1e20]],
  ['sum(u(t-2*n),n,1,a)', [2, 4, 6, 8]],
  ['integral(u(x-3),x,0,t)', [3]],
  ['3*t-1', []],
  ['u(0*t-1)', []],
])('finds the breakpoints of %s', (text, expected) => {
  expect(findFeatures(text).breakpoints).toEqual(expected);
});

it('compiles only the nonlinear arguments of unit steps', () => {
  const { stepArguments } = findFeatures('u(t-1)*u(t^2-a)');
  expect(stepArguments.map((evaluate) => evaluate(3).re)).toEqual([5]);
});

it('compiles no step arguments beside a template, whose samples are costly', () => {
  expect(findFeatures('integral(u(t-x^2),x,0,1)')).toMatchObject({
    isCostly: true,
    stepArguments: [],
  });
});
