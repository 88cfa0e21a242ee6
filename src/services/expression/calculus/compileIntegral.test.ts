import fc from 'fast-check';

import { evaluateText } from '@/tests/support/evaluateText';
import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { expectEstimate } from '@/tests/support/expectEstimate';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { formatValue } from '../../formatting/formatValue';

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
    ['exp(-x)*sin(200*x)', 0, 1e4, 200 / 40001],
  ],
  // The expected values come from mpmath.
  'endless oscillations towards 0': [
    ['x*sin(1/x)', 0, 1, 0.3785300171241613],
    ['x*sin(1/x)', -1, 1, 0.7570600342483226],
    ['sin(1/x)', -1, 0, -0.5040670619069284],
    ['sin(1/x)/x', 0, 'inf', PI / 2],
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
    ['exp(-1e10*ln(x/7)^2)/x', 0, 'inf', sqrt(PI) * 1e-5],
    ['u(x^2-2)-u(x^2-2.0001)', 0, 10, sqrt(2.0001) - SQRT2],
    ['abs(cos(x))*exp(-1e8*(sin(x)-0.3)^2)', 0, '20*pi', 20 * sqrt(PI) * 1e-4],
  ],
  'a resonator of Q = 10⁶': [
    ['1/((1-(x/1e6)^2)^2+(x/1e12)^2)', 0, '1e9', (PI / 2) * 1e12],
    ['abs(1/(1+j*1e6*(x/1.3e7-1.3e7/x)))^2', 0, 'inf', (PI / 2) * 13],
    ['abs(1e6||(j*x*1e-6)||(1/(j*x*1e-6)))^2', 0, 'inf', (PI / 2) * 1e12],
  ],
  'a logarithmic singularity that rounding hides': [
    ['ln(1-cos(x))', 0, 'pi', -PI * LN2],
    ['ln(1-sin(x))', 1, '1+2*pi', -2 * PI * LN2],
    ['ln(1-x)/sqrt(1-x)', 0, 1, -4],
  ],
  'an intermediate overflow': [
    ['exp(x)/(1+exp(x))^2', 0, 1000, 0.5],
    ['x^4*exp(x)/(exp(x)-1)^2', 0, 'inf', (4 * PI ** 4) / 15],
    ['ln(1+exp(x))', 0, 1000, 500000 + PI ** 2 / 12],
    ['x^200*exp(-x)/factorial(200)', 0, 'inf', 1],
  ],
  'periodic narrow peaks': [
    ['sin(x)^1000', 0, '100*pi', 7.924673179580728],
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
    ['x^2*exp(-x)', 0, 'inf', 2],
    ['exp(-(x+1000)^2)', '-inf', 'inf', sqrt(PI)],
  ],
  'an infinite range at a scale far from 1': [
    ['x^3/(exp(x/6.25e12)-1)', 0, 'inf', (6.25e12 * PI) ** 4 / 15],
    ['x/(exp(x/4.14e-21)-1)', 0, 'inf', (4.14e-21 * PI) ** 2 / 6],
    ['1/(x^5*(exp(2.5e-6/x)-1))', 0, 'inf', (PI / 2.5e-6) ** 4 / 15],
    ['1/(1+(x/1e30)^2)', '-inf', 0, 1e30 * (PI / 2)],
    ['x^(-1.01)', 1, 'inf', 100],
  ],
  'an oscillating tail': [
    ['sin(x)/x', 0, 'inf', PI / 2],
    ['sin(1e9*x)/x', '-inf', 'inf', PI],
    ['exp(-x/1e-5)*sin(20*x/1e-5)', 0, 'inf', 20e-5 / 401],
    [
      'x*exp(-x)*exp(-1000*j*x)',
      0,
      'inf',
      { re: -999999 / 1000001 ** 2, im: -2000 / 1000001 ** 2 },
    ],
    ['x*sin(x)/(1+x^2)', 0, 'inf', PI / 2 / exp(1)],
    ['sin(x)*cos(0.7*x)/x', 0, 'inf', PI / 2],
    ['sin(x^2)', 0, 'inf', sqrt(PI / 8)],
    ['exp(-x)*abs(sin(x))', 0, 'inf', 0.5 / Math.tanh(PI / 2)],
    ['floor(x)*exp(-x)', 0, 'inf', 1 / (exp(1) - 1)],
  ],
  'an oscillating tail of one sign': [
    ['(sin(x)/x)^2', '-inf', 'inf', PI],
    ['(1-cos(3*x))/x^2', 0, 'inf', 1.5 * PI],
    ['sin(x)/x+1/(1+x)^5', 0, 'inf', PI / 2 + 0.25],
    ['exp(-x^2/1e4)*sin(x)^2', 0, 'inf', 25 * sqrt(PI)],
  ],
  'cancellation at a limit': [
    ['(exp(x)-1-x)/x^2', 0, 1, 0.5996203229953586],
    ['ln(1+1/x^2)', 0, 'inf', PI],
  ],
  'breakpoints inside another template': [
    ['sum(u(x-n)-u(x-n-0.001),n,1,20)', 0, 30, 0.02],
    ['integral(y*exp(-1e6*(x-37)^2),y,0,1)', 1, 500, sqrt(PI) / 2000],
  ],
  'a complex integrand': [
    ['j*exp(j*x)/(exp(j*x)-0.5)', 0, '2*pi', { re: 0, im: 2 * PI }],
    ['ln(x)', -1, 1, { re: -2, im: PI }],
  ],
};

describe.each(Object.entries(CONVERGENT_CASES))('with %s', (_title, cases) => {
  it.each(cases)('integrates %s from %s to %s', (body, lower, upper, expected) => {
    expectEstimate(`integral(${body},x,${lower},${upper})`, expected, TOLERANCE.relative);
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
  ['sin(x)', 0, 'inf'],
  ['x*sin(x)', 0, 'inf'],
  ['sin(x)*(1e-6+1/x)', 1, 'inf'],
  ['sin(x)+sin(1.01*x)', 0, 'inf'],
  ['cos(x)/x', 0, 'inf'],
  ['sin(1/x)/x^2', 0, 1],
  ['(1+sin(x))/sqrt(x)', 1, 'inf'],
  ['1/x', 1, 'inf'],
  ['x/(1+x^2)', '-inf', 'inf'],
])('reports that %s diverges from %s to %s', (body, lower, upper) => {
  expect(evaluateText(`integral(${body},x,${lower},${upper})`).error.message).toBe(
    'Integral did not converge',
  );
});

it.each([
  ['steps', 'integral(u(0.01-5000*x+floor(5000*x)),x,0,1)'],
  ['terms to search', 'integral(sum(u(x-n)-u(x-n-1e-6),n,1,2000),x,0,3000)'],
])('gives a message, not a number, for too many %s', (_title, text) => {
  expect(evaluateText(text).error.message).toBe('Integral did not converge');
});

it.each([
  ['integral(x^2,x,0,3)', '9'],
  ['integral(sin(x),x,0,100*pi)', '0'],
  ['integral(1/x,x,2,2)', '0'],
  ['integral(x^5-2*x+1,x,0,2)', '8.666666667'],
  ['integral(exp(-x/1e-5)*sin(20*x/1e-5),x,0,inf)', '4.987531172e−7'],
  ['integral(x^3/(exp(x/6.25e12)-1),x,0,inf)', '9.908965152e51'],
  ['integral(sin(x)/x,x,0,inf)', '1.570796327'],
])('shows %s as %s', (text, expected) => {
  expect(formatValue(evaluateText(text).value, 10)).toBe(expected);
});

it('counts the error of a limit', () => {
  const { error } = evaluateText(
    'integral(1e6,x,0.08,-derivative((1-cos(y))/y^2,y,1e-4)*1e4)',
  ).value;
  expect(Number(error)).toBeGreaterThan(1e-6);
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
