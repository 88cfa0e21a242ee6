import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { resolveText } from '@/tests/support/resolveText';

import { compileExpression } from './compileExpression';

const TOLERANCE = { relative: 1e-14 };

function compileText(text, parameterValues = {}, angleUnit = 'rad') {
  return compileExpression(resolveText(text, { angleUnit }), { parameterValues, profile: 'plot' });
}

it.each([
  ['t', 3],
  ['ω', 3],
  ['s', { re: 0, im: 3 }],
  ['f', 3 / (2 * Math.PI)],
])('binds the plot variable %s', (text, expected) => {
  expectCloseTo(compileText(text).evaluate(3), expected, TOLERANCE);
});

it('binds parameter values', () => {
  expect(compileText('R_1*t', { R_1: 5 }).evaluate(2).re).toBe(10);
});

it.each(['(2-s)/(s-3)', '1/(s^5+2*s^4-s^3/7+s^2*3+1)', '(s+1)^-3*s^-2', '2^s*s^0.5', '3||(1/s)'])(
  'evaluates %s at a variable as at the same constant',
  (text) => {
    const expected = evaluateValue(text.replaceAll('s', '(1.7*j)'));
    expectCloseTo(compileText(text).evaluate(1.7), expected, TOLERANCE);
  },
);

it('is 0 before a step whose other factor overflows', () => {
  expect(compileText('u(t-1)*exp(-1000*(t-1))').evaluate(0)).toEqual({ re: 0, im: 0 });
});

it('is 0 before a step whose other factor has a pole', () => {
  expect(compileText('u(t-1)*ln(t)').evaluate(0)).toEqual({ re: 0, im: 0 });
});

it('evaluates a function of time despite an intermediate overflow', () => {
  expectCloseTo(compileText('exp(100*t)/(1+exp(100*t))').evaluate(10), 1, TOLERANCE);
});

it.each([
  ['floor(10*(100.1-100))', 1, 0],
  ['floor(10*(a-100))', 1, 0],
  ['1000000.1-1000000', 0.1, 0],
  ['floor(2*sin(750°))', 1, 0],
  ['sqrt((1∠-60°)^3)', 0, 1],
  ['10∠-25°+10∠-145°+10∠95°', 0, 0],
  ['1-cos(1e-9)', 5e-19, 0],
  ['b^2-2', 0, 0],
  ['integral(sin(x),x,0,2*pi)', 0, 0],
])('leaves no roundoff in the constant %s', (text, re, im) => {
  const { evaluate } = compileText(`(${text})*t`, { a: 100.1, b: Math.SQRT2 });
  expect(evaluate(1)).toEqual({ re, im });
});

it('reports the failure of the latest point only', () => {
  const { evaluate, getFailure } = compileText('floor(sqrt(t))');
  evaluate(-1);
  expect(getFailure().reason).toBe('complexArgument');
  evaluate(1);
  expect(getFailure()).toBeNull();
});

it('evaluates a sum of 500 terms', () => {
  expect(compileText(Array(500).fill('t').join('+')).evaluate(2).re).toBe(1000);
});

describe('in degree mode', () => {
  it.each([
    ['sin(t)', 180, 0],
    ['cos(360*50*t)', 0.005, 0],
    ['tan(t)', 270, Infinity],
    ['u(sin(t))', 360, 1],
    ['floor(asin(t))', 0.5, 30],
  ])('plots %s at t = %p as exactly %p', (text, time, expected) => {
    expect(compileText(text, {}, 'deg').evaluate(time).re + 0).toBe(expected);
  });

  it.each(['sin(30°)', '2∠30°', 'e^(j*30°)', '2^sin(30°)', 'ln(j)', 'cosh(j)'])(
    'evaluates %s as in radian mode',
    (text) => {
      expectCloseTo(evaluateValue(text, { angleUnit: 'deg' }), evaluateValue(text), TOLERANCE);
    },
  );

  it.each([
    ['tan(45)', 1],
    ['sec(60)', 2],
    ['cot(180)', Infinity],
    ['acos(-0.5)', 120],
    ['arg(-j)', -90],
    ['atan2(1,-1)', 135],
  ])('evaluates %s to %p', (text, expected) => {
    expect(evaluateValue(text, { angleUnit: 'deg' })).toEqual({ re: expected, im: 0 });
  });
});
