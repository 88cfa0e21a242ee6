import { evaluateDecimalValue, getResultText } from '@/tests/support/evaluateDecimalValue';
import { evaluateText } from '@/tests/support/evaluateText';
import { expectCorrectDigits } from '@/tests/support/expectCorrectDigits';

import { convertFromDoubles } from '../../math/decimal/decimalValue';

const ACCURACY_MESSAGE = 'A value inside this expression is too inexact for a result';

/** 1.23457 to six supported digits. */
const ESTIMATE = { re: '1.23456789', im: '0', error: '4e-6' };

describe('an estimate', () => {
  it.each([
    ['A', '1.23457'],
    ['A-1.23', '0.00457'],
    ['A+1000', '1001.23457'],
    ['1e9*A', '1.23457e9'],
    ['A^100', '1.417e9'],
    ['A+1e-6j', '1.23457'],
    ['floor(100*A)/7', '17.57142857'],
    ['integral(A*x,x,0,2)', '2.4691'],
    ['integral(2,x,0,A)', '2.4691'],
  ])('limits the digits of %s to %s', (text, expected) => {
    expect(getResultText(text, { values: { A: ESTIMATE } })).toBe(expected);
  });

  it.each(['A-1.23457', '5*(A-1.23457)'])('makes %s, which is within its error of 0, 0', (text) => {
    expect(getResultText(text, { values: { A: ESTIMATE } })).toBe('0');
  });

  it.each(['sin(1e6*A)', 'sin(1e6*A)+1', 'A^1e6'])('leaves %s no digit', (text) => {
    expect(getResultText(text, { values: { A: ESTIMATE } })).toBe(ACCURACY_MESSAGE);
  });

  it('stays with a stored result', () => {
    const values = { A: evaluateDecimalValue('derivative(sin(x),x,1)') };

    expect(getResultText('A-cos(1)', { values })).toBe('0');
  });
});

it.each([
  ['A^2-2', Math.SQRT2, '0'],
  ['A-0.3', 0.1 + 0.2, '0'],
  ['sin(A)', Math.PI, '0'],
  ['tan(A)', Math.PI / 2, '∞'],
  ['e^(j*A)', Math.PI, '−1'],
  ['floor(3*A)', 1 / 3, '1'],
  ['A', 9.87654321098765, '9.87654321098765'],
])('shows %s for the double A = %p as %s', (text, re, expected) => {
  const values = { A: convertFromDoubles({ re, im: 0 }) };

  expect(getResultText(text, { values, significantDigits: 15 })).toBe(expected);
});

it.each([
  ['derivative(sin(x),x,1)-cos(1)', '0'],
  ['integral(sin(x),x,0,2*pi)', '0'],
  ['integral(x^2,x,0,3)', '9'],
  ['floor(integral(x^2,x,0,3))', '9'],
  ['sum(n,n,1,1/3*30)', '55'],
  ['integral((1-cos(1e-9))*x,x,0,2)', '1e−18'],
  ['integral((1e20+1-1e20)*x,x,0,2)', '2'],
  ['integral(x,x,0,1e20+2-1e20)', '2'],
  ['integral(x*171!/170!,x,0,2)', '342'],
])('shows %s as %s', (text, expected) => {
  expect(getResultText(text)).toBe(expected);
});

it.each([
  'integral(sin(x),x,0,2*pi)+integral(cos(x),x,0,2*pi)',
  '1e20*integral(sin(x),x,0,2*pi)',
  'integral(sin(x)^2+cos(x)^2-1,x,0,3)',
  'integral((x+1)^2-x^2-2*x-1,x,0,30)',
  'integral(integral(x*y,y,-1,1),x,0,3)',
  'integral(derivative(sin(y),y,x)-cos(x),x,0,3)',
])('shows the true cancellation %s as 0', (text) => {
  expect(getResultText(text)).toBe('0');
});

it.each([
  '1e20*integral(sin(x),x,0,2*pi)+1',
  '1e-20-integral(sin(x),x,0,2*pi)',
  'integral(const(c)^2*(1/sqrt(1-(x/const(c))^2)-1),x,0,1)',
])('gives a message for %s, whose value is lost in an error', (text) => {
  expect(getResultText(text)).toBe(ACCURACY_MESSAGE);
});

it('keeps the value that "=" computed for a live result', () => {
  evaluateText('sum(1/n,n,1,50000)');

  expect(evaluateText('sum(1/n,n,1,50000)+1', { profile: 'live' }).status).toBe('value');
});

// The expected values come from mpmath.
it.each([
  ['sum((1+1e-12)^n-1,n,1,1000)', 5.005000001666665e-7],
  ['integral((1+0.05/31536000)^(31536000*x),x,0,1)', 1.025421927499989],
  ['integral(1,x,1e9,1e9+0.00123456789)', 0.00123456789],
  ['derivative(sin(x),x,1e9+0.3)', 0.6391564291417222],
])('shows no digit of %s that rounding to doubles has changed', (text, re) => {
  expectCorrectDigits(getResultText(text, { significantDigits: 15 }), { re, im: 0 });
});

it.each(['integral(1,x,1e20,1e20+1)', 'integral(1,x,0,1e400)'])(
  'rejects the limits of %s, which doubles cannot hold',
  (text) => {
    expect(getResultText(text)).toBe('A value inside this expression is too large or too small');
  },
);

it('does not take a cached template for one with its variables exchanged', () => {
  getResultText('sum(sum(n^m,m,1,2),n,1,3)');

  expect(getResultText('sum(sum(m^n,m,1,2),n,1,3)')).toBe('17');
});
