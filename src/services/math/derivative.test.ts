import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { UNDEFINED } from './complex';

const { cos, exp, PI } = Math;

function differentiate(body, point) {
  return evaluateValue(`derivative(${body},x,${point})`);
}

it.each([
  ['1/x', 1e-20, -1e40],
  ['sqrt(x)', 1e12, 5e-7],
  ['exp(-x/1e-9)', 1e-9, -1e9 * exp(-1)],
  ['sin(2*pi*1e6*x)', 0, 2e6 * PI],
  ['1e9+x', 0.3, 1],
  ['x+1e-6*sin(1e4*x)', 0.3, 1 + 0.01 * cos(3000)],
])('finds the scale of %s at %p', (body, point, expected) => {
  expectCloseTo(differentiate(body, point), expected, { relative: 1e-8 });
});

it.each([
  ['tan(x)', 1.57, 1 / cos(1.57) ** 2],
  ['abs(x)', 1e-20, 1],
  ['x-floor(x)', 1000.001, 1],
])('ignores the singularity of %s near %p', (body, point, expected) => {
  expectCloseTo(differentiate(body, point), expected, { relative: 1e-8 });
});

it.each([
  ['(1-cos(x))/x^2', 1e-4, -1e-4 / 12],
  ['(1+1/x)^x', 1e6, Math.E / 2e12],
])('does not take the slope of the rounding error of %s at %p', (body, point, expected) => {
  expectCloseTo(differentiate(body, point), expected, { absolute: 1e-7 });
});

it('resolves a fast triangle wave', () => {
  expectCloseTo(differentiate('asin(sin(1000*x))', '2*pi+1e-4'), 1000, { relative: 1e-8 });
});

it('differentiates a complex-valued function', () => {
  expectCloseTo(differentiate('exp(3*j*x)', 0), { re: 0, im: 3 }, { relative: 1e-10 });
});

it.each([
  ['sin(x)', 'pi/2'],
  ['x*abs(x)', 0],
  ['(x-1)^3', 1],
  ['floor(x)', 1000.5],
  ['sin(x)^2+cos(x)^2', 1],
])('returns exactly 0 for %s at %s', (body, point) => {
  expect(differentiate(body, point)).toEqual({ re: 0, im: 0 });
});

it.each([
  ['abs(x)', 0],
  ['1000*x+abs(x)', 0],
  ['abs(sin(x))', 'pi'],
  ['floor(x)', 2],
  ['root(x,3)', 0],
  ['sqrt(abs(x))', 0],
  ['tan(x)', 'pi/2'],
])('is undefined for %s at %s', (body, point) => {
  expect(differentiate(body, point)).toEqual(UNDEFINED);
});
