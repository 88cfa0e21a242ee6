import { evaluateText } from '@/tests/support/evaluateText';
import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { expectEstimate } from '@/tests/support/expectEstimate';

import { formatValue } from '../../formatting/formatValue';
import { UNDEFINED } from '../../math/complex';

const { cos, exp, PI } = Math;

function differentiateBody(body, point) {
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
  expectEstimate(`derivative(${body},x,${point})`, expected, 1e-8);
});

it.each([
  ['tan(x)', 1.57, 1 / cos(1.57) ** 2],
  ['abs(x)', 1e-20, 1],
  ['x-floor(x)', 1000.001, 1],
])('ignores the singularity of %s near %p', (body, point, expected) => {
  expectEstimate(`derivative(${body},x,${point})`, expected, 1e-8);
});

it.each([
  ['(1-cos(x))/x^2', 1e-4, -1e-4 / 12],
  ['(1+1/x)^x', 1e6, Math.E / 2e12],
])('does not take the slope of the rounding error of %s at %p', (body, point, expected) => {
  expectCloseTo(differentiateBody(body, point), expected, { absolute: 1e-7 });
});

it.each([
  ['1e20+x', 1, 1],
  ['1e15+sin(x)', 1, cos(1)],
  ['tanh(x)', 30, 4 * exp(-60)],
  ['1/(1+exp(-x))', 100, exp(-100)],
  ['1/(1+exp(x))', 400, -exp(-400)],
  ['cos(x)', 1e-20, -1e-20],
  ['cosh(x)+sec(x)', 1e-20, 2e-20],
  ['atan(x)', 1e20, 1e-40],
  ['abs(1+j*x)', 1e-12, 1e-12],
  ['x||1', 1e15, 1 / (1e15 + 1) ** 2],
  ['x^x', 1e-20, Math.log(1e-20) + 1],
])('keeps the tiny slope of %s at %p', (body, point, expected) => {
  expectEstimate(`derivative(${body},x,${point})`, expected, 1e-10);
});

it.each([
  ['sin(2*pi*1e6*x)', 10, 2e6 * PI],
  ['sin(x+1e9)', 0, cos(1e9)],
])('keeps ten digits of %s at %p despite the large phase', (body, point, expected) => {
  expectEstimate(`derivative(${body},x,${point})`, expected, 1e-10);
});

it('drops the digits that the rounding of a phase makes uncertain', () => {
  // The derivative is -1941611.0387.
  const { value } = evaluateText('derivative(sin(2*pi*1e6*x),x,10.1234567)');
  expect(formatValue(value, 10)).toBe('−1941611');
});

it('reports a phase that rounding has made meaningless', () => {
  expect(evaluateText('derivative(sin(1/x),x,1e-20)').error.message).toBe(
    'A value inside this derivative is too large for an accurate result',
  );
});

it.each([
  ['x*u(x)+x*u(-x)', 0, 1],
  ['root(x,3)^3', 0, 1],
  ['sin(2*pi*(x-floor(x)))', 1, 2 * PI],
  ['ln(1+exp(x))', 800, 1],
  ['x*1e200*1e200/1e300', 1, 1e100],
])('differentiates %s at %p, where a part of it has no finite slope', (body, point, expected) => {
  expectEstimate(`derivative(${body},x,${point})`, expected, 1e-9);
});

it('finds a narrow feature that the first steps pass over', () => {
  expectEstimate('derivative(derivative(y^2+exp(-(y/1e-3)^2),y,x),x,0)', 2 - 2e6, 1e-9);
});

it('resolves a fast triangle wave', () => {
  expectCloseTo(differentiateBody('asin(sin(1000*x))', '2*pi+1e-4'), 1000, { relative: 1e-8 });
});

it('differentiates a complex-valued function', () => {
  expectCloseTo(differentiateBody('exp(3*j*x)', 0), { re: 0, im: 3 }, { relative: 1e-10 });
});

it.each([
  ['sin(x)', 'pi/2'],
  ['x*abs(x)', 0],
  ['(x-1)^3', 1],
  ['floor(x)', 1000.5],
  ['sin(x)^2+cos(x)^2', 1],
])('returns exactly 0 for %s at %s', (body, point) => {
  expect(differentiateBody(body, point)).toEqual({ re: 0, im: 0 });
});

it.each([
  ['abs(x)', 0],
  ['sqrt(x^2)', 0],
  ['exp(abs(x))', 0],
  ['1e15+abs(x)', 0],
  ['integral(u(y-1),y,0,x)', 1],
  ['1000*x+abs(x)', 0],
  ['x+1e-7*abs(x-1)', 1],
  ['1e9*x+abs(x)+abs(2*x)', 0],
  ['exp(x+1e-9*(x-1)*u(x-1))', 1],
  ['x+1e-15*u(x-1)', 1],
  ['sin(x+1e-9*root(x-1,3))', 1],
  ['abs(sin(x))', 'pi'],
  ['floor(x)', 2],
  ['root(x,3)', 0],
  ['sqrt(abs(x))', 0],
  ['tan(x)', 'pi/2'],
])('is undefined for %s at %s', (body, point) => {
  expect(differentiateBody(body, point)).toEqual(UNDEFINED);
});
