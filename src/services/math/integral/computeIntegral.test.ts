import fc from 'fast-check';

import { evaluateText } from '@/tests/support/evaluateText';
import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { createComplex } from '../complex';
import { computeIntegral } from './computeIntegral';

const { cos, exp, LN2, log, PI, sin, sqrt, SQRT2 } = Math;
const TOLERANCE = { relative: 1e-9 };

function integrateBody(body, lower, upper) {
  return evaluateValue(`integral(${body},x,${lower},${upper})`);
}

const CONVERGENT_CASES = {
  'a smooth integrand': [
    ['x^20', 0, 3, 3 ** 21 / 21],
    ['exp(x)', 700, 0, -exp(700)],
    ['1/x', '1e-100', '1e100', 200 * log(10)],
    ['x^3/(exp(x)-1)', 0, '1e99', PI ** 4 / 15],
  ],
  'an oscillating integrand': [
    ['sin(x)', 0, 10000, 1 - cos(10000)],
    ['sin(2*pi*1000*x)^2', 0, 1, 0.5],
    ['cos(ln(x))', 0, 1, 0.5],
  ],
  'a narrow peak': [
    ['exp(-(x-3)^2/1e-10)', 0, 10, sqrt(PI) * 1e-5],
    ['1+exp(-(x-4.4)^2/1e-6)', 0, 10, 10 + sqrt(PI) * 1e-3],
    ['exp(-(x-1e20)^2/1e30)', 0, '1e21', sqrt(PI) * 1e15],
    ['1/((1-x^2)^2+(0.002*x)^2)', 0, 1e5, 250 * PI],
    ['1e6*(u(x-2)-u(x-2.000001))', 0, 10, 1],
  ],
  'a narrow peak at the zero of a nonlinear term': [
    ['2*x*exp(-1e8*(x^2-2)^2)', 0, 10, sqrt(PI) * 1e-4],
    ['2*x*(x^2-2)^2*exp(-1e8*(x^2-2)^2)', 0, '1e9', (sqrt(PI) / 2) * 1e-12],
    ['exp(-1e6*(x^2-6*x+9))', 0, 100, sqrt(PI) * 1e-3],
    ['exp(-1e10*ln(x/7)^2)/x', 0, '1/0', sqrt(PI) * 1e-5],
    ['u(x^2-2)-u(x^2-2.0001)', 0, 10, sqrt(2.0001) - SQRT2],
    ['abs(cos(x))*exp(-1e8*(sin(x)-0.3)^2)', 0, '20*pi', 20 * sqrt(PI) * 1e-4],
  ],
  'a resonator of Q = 10⁶': [
    ['1/((1-(x/1e6)^2)^2+(x/1e12)^2)', 0, '1e9', (PI / 2) * 1e12],
    ['abs(1/(1+j*1e6*(x/1.3e7-1.3e7/x)))^2', 0, '1/0', (PI / 2) * 13],
    ['abs(1e6||(j*x*1e-6)||(1/(j*x*1e-6)))^2', 0, '1/0', (PI / 2) * 1e12],
  ],
  'a logarithmic singularity that rounding hides': [
    ['ln(1-cos(x))', 0, 'pi', -PI * LN2],
    ['ln(1-sin(x))', 1, '1+2*pi', -2 * PI * LN2],
    ['ln(1-x)/sqrt(1-x)', 0, 1, -4],
  ],
  'an intermediate overflow': [
    ['exp(x)/(1+exp(x))^2', 0, 1000, 0.5],
    ['x^4*exp(x)/(exp(x)-1)^2', 0, '1/0', (4 * PI ** 4) / 15],
    ['ln(1+exp(x))', 0, 1000, 500000 + PI ** 2 / 12],
    ['x^200*exp(-x)/factorial(200)', 0, '1/0', 1],
  ],
  'periodic narrow peaks': [
    ['sin(x)^1000', 0, '100*pi', 7.924673180083789],
    ['u(0.01-50*x+floor(50*x))', 0, 1, 0.01],
    ['u(x-floor(x)-0.999)', 0, 10, 0.01],
    ['u(sin(2*pi*50*x)-cos(pi/100))', 0, 1, 0.01],
  ],
  'corners and steps': [
    ['abs(sin(x))', 0, '100*pi', 200],
    ['floor(x)', 0, 100, 4950],
    ['abs(x-1)/(x-1)', 0, 3, 1],
    ['u(1-x^2)', -100, 100, 2],
  ],
  'a singular limit': [
    ['x^(-0.99)', 0, 1, 100],
    ['1/sqrt(2-x^2)', 0, 'sqrt(2)', PI / 2],
    ['sqrt(tan(x))', 0, 'pi/2', PI / SQRT2],
    ['ln(x)/sqrt(x)', 0, 1, -4],
    ['1/x-1/tan(x)', 0, 1, -log(sin(1))],
  ],
  'an interior singularity': [
    ['1/sqrt(abs(x-0.3))', 0, 1, 2 * sqrt(0.3) + 2 * sqrt(0.7)],
    ['ln(abs(sin(x)))', 0, '10*pi', -10 * PI * LN2],
    ['(x^2-1)/(x-1)', 0, 3, 7.5],
  ],
  'rounding noise in a small part of the range': [
    ['1-cos(x)', '-1e-5', 1, 1 - sin(1)],
    ['(x-0.999999)/sqrt(1-x)', 0, 1, 2e-6 - 2 / 3],
  ],
  'an infinite range': [
    ['x^2*exp(-x)', 0, '1/0', 2],
    ['exp(-(x+1000)^2)', '-1/0', '1/0', sqrt(PI)],
  ],
  'a complex integrand': [
    ['j*exp(j*x)/(exp(j*x)-0.5)', 0, '2*pi', { re: 0, im: 2 * PI }],
    ['ln(x)', -1, 1, { re: -2, im: PI }],
  ],
};

describe.each(Object.entries(CONVERGENT_CASES))('with %s', (_title, cases) => {
  it.each(cases)('integrates %s from %s to %s', (body, lower, upper, expected) => {
    expectCloseTo(integrateBody(body, lower, upper), expected, TOLERANCE);
  });
});

it.each([
  ['1/x', -1, 1],
  ['1/(x^2-2)', 0, 2],
  ['tan(x)', 0, 'pi'],
  ['x^(-1.001)', 0, 1],
  ['1/(x*ln(x))', 0, 0.5],
  ['1+1e-12/x', 0, 1],
  ['ln(x)+1e-12/x', 0, 1],
  ['ln(1-cos(x))/x', 0, 1],
  ['exp(-x)/(x-30)', 0, 50],
  ['sin(x)', 0, '1/0'],
])('reports that %s diverges from %s to %s', (body, lower, upper) => {
  expect(evaluateText(`integral(${body},x,${lower},${upper})`).error.message).toBe(
    'Integral did not converge',
  );
});

it.each([
  ['x^2', 0, 3, 9],
  ['sin(x)', 0, '100*pi', 0],
  ['1/x', 2, 2, 0],
])('returns the exact integral of %s from %s to %s', (body, lower, upper, expected) => {
  expect(integrateBody(body, lower, upper)).toEqual({ re: expected, im: 0 });
});

it('finds a pulse of any width at any position', () => {
  const start = fc.integer({ min: 1, max: 9000 }).map((value) => value / 1000);
  const width = fc.constantFrom(1, 1e-2, 1e-4);
  fc.assert(
    fc.property(start, width, (a, w) => {
      expectCloseTo(
        integrateBody(`x*(u(x-${a})-u(x-${a}-${w}))`, 0, 10),
        w * (a + w / 2),
        TOLERANCE,
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: Math.ceil(PROPERTY_OPTIONS.numRuns / 10) },
  );
});

it('stops after 100,000 evaluations', () => {
  let evaluationCount = 0;
  function evaluateChirp(x) {
    evaluationCount++;
    return createComplex(sin(x * x));
  }
  const options = { tolerance: 1e-10, panelCount: 64, breakpoints: [], probePoints: [] };

  expect(computeIntegral(evaluateChirp, 0, 1e4, options)).toBeNull();
  expect(evaluationCount).toBe(1e5);
});
