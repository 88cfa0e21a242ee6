import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { extrapolateToZero } from './richardson';
import { estimateDerivative } from './ridders';
import { runToCompletion } from '../../scheduling/task';
import { createComplex } from '../complex';

function createSample(y) {
  return { value: createComplex(y), error: 2 * Number.EPSILON * Math.abs(y) };
}

function differentiateFunction(f, x, error = 0) {
  const point = { value: createComplex(x), error };
  return runToCompletion(estimateDerivative((t) => createSample(f(t)), point, 0));
}

it('extrapolates a polynomial exactly', () => {
  const nodes = [1, 0.5, 0.25];
  const samples = nodes.map((h) => createSample(7 + 3 * h - 5 * h * h));
  expectCloseTo(extrapolateToZero(nodes, samples).value, 7, { relative: 1e-15 });
});

describe.each([
  ['sin', Math.sin, 1, Math.cos(1)],
  ['exp', Math.exp, 1e-9, Math.exp(1e-9)],
  ['exp', Math.exp, 600, Math.exp(600)],
  ['ln', Math.log, 1e-6, 1e6],
  ['ln', Math.log, 1e8, 1e-8],
  ['tan', Math.tan, 1.57, 1 / Math.cos(1.57) ** 2],
])('the slope of %s, case %#', (_name, f, x, expected) => {
  it('is within its error', () => {
    const { value, error } = differentiateFunction(f, x);
    expectCloseTo(value, expected, { absolute: error });
  });

  it('has an error that leaves ten digits', () => {
    expect(differentiateFunction(f, x).error).toBeLessThan(1e-11 * expected);
  });
});

it('adds the curvature times the error of the point', () => {
  expectCloseTo(differentiateFunction((x) => x * x, 1, 1e-3).error, 2e-3, { relative: 1e-3 });
});

it.each([
  ['a corner', Math.abs],
  ['a corner on an offset', (x) => 1 + Math.abs(x)],
  ['a jump', Math.sign],
  ['a vertical tangent', Math.cbrt],
  ['a pole', (x) => 1 / x],
])('finds no slope at %s', (_title, f) => {
  expect(differentiateFunction(f, 0)).toBeNull();
});
