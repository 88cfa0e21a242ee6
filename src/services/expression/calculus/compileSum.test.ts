import { evaluateText } from '@/tests/support/evaluateText';
import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectEstimate } from '@/tests/support/expectEstimate';

import { formatValue } from '../../formatting/formatValue';

it.each([
  ['sum(1/n^2,n,1,100000)', 1.6449240668982263],
  ['sum((1+0.05/12)^n,n,1,360)', 835.7263796754777],
  ['sum(50^n/factorial(n),n,0,400)', Math.exp(50)],
  ['re(sum(2^(j*n),n,1,1000))', 0.5541133988860095],
  ['sum(sum(m/n,m,1,n),n,1,100)', 2575],
  ['sum(integral(x^n,x,0,1),n,1,3)', 13 / 12],
  ['sum(derivative(x^n,x,2),n,1,10)', 9217],
  ['derivative(sum(sin(n*x)/n,n,1,3),x,1)', Math.cos(1) + Math.cos(2) + Math.cos(3)],
])('evaluates %s within its error', (text, expected) => {
  expectEstimate(text, expected, 1e-11);
});

it('is exact for integer terms', () => {
  expect(evaluateText('sum(n^2,n,1,1000)').value).toEqual({ re: '333833500', im: '0', error: '0' });
});

it('shows only the digits that survive the cancellation of its terms', () => {
  // The sum is 4.539992976e-5, and its largest term is 2756.
  const { value } = evaluateText('sum((-10)^n/factorial(n),n,0,100)');
  expect(formatValue(value, 15)).toBe('4.53999e−5');
});

it.each([
  'sum(exp(2*pi*j*n/7),n,0,6)',
  'sum(sin(2*pi*n/10000),n,1,10000)',
  'sum((-1)^n*pi^(2*n+1)/(2*n+1)!,n,0,60)',
  'sum(integral(sin(n*x),x,0,2*pi),n,1,3)',
])('is 0 for %s, whose terms cancel', (text) => {
  expect(evaluateValue(text)).toEqual({ re: 0, im: 0 });
});

it.each([
  ['sum((-30)^n/n!,n,0,150)', Math.exp(-30)],
  ['sum((-1)^n*40^(2*n+1)/(2*n+1)!,n,0,80)', Math.sin(40)],
  ['sum(1-cos(1e-9*n),n,1,10)', 1.925e-16],
])('finds the value of %s, which cancels completely in doubles', (text, expected) => {
  expectEstimate(text, expected, 1e-14);
});

it.each([
  ['sum(floor(2*sin(pi*n/6)),n,1,1200)', -200],
  ['sum(u(sin(pi*n/6)-0.5),n,1,1200)', 500],
  ['sum(floor(10*(n+0.1-n)),n,1,1000)', 1000],
])('lets no roundoff move a term of %s across a step', (text, expected) => {
  expect(evaluateValue(text).re).toBe(expected);
});

it('passes the error of a large argument through floor', () => {
  // The expected value comes from exact rational arithmetic.
  expectEstimate('sum(floor(1.1^n),n,1,400)', 3.967041543027686e17, 1e-12);
});

it('is 0 when the upper limit is below the lower one', () => {
  expect(evaluateValue('sum(n,n,5,1)')).toEqual({ re: 0, im: 0 });
});

it('is infinite when a term is', () => {
  expect(evaluateValue('sum(1/n,n,0,3)').re).toBe(Infinity);
});

it.each([
  ['sum(n,n,1,integral(2*x,x,0,2))', 10],
  ['sum(sum(1,m,1,0.1*n*30),n,1,9)', 135],
])('takes the limit of %s as an integer despite roundoff', (text, expected) => {
  expect(evaluateValue(text).re).toBe(expected);
});

it.each([
  ['sum(n,n,1,2.5)', 'The limits of a sum must be whole numbers'],
  ['sum(n,n,j,3)', 'The limits of a sum must be whole numbers'],
  ['sum(n,n,0,100000)', 'A sum can have up to 100,000 terms'],
  ['sum(1/n^2,n,1,inf)', 'A sum can have up to 100,000 terms'],
  ['sum(floor(j*n),n,1,3)', 'floor is not defined for complex numbers'],
  ['sum(sin(n^10),n,1,100)', 'A value inside this sum is too large for an accurate result'],
  ['sum((1+n/1e18)^1e18,n,1,3)', 'A value inside this sum is too large for an accurate result'],
  ['sum(factorial(n),n,1,200)', 'A value inside this expression is too large or too small'],
  ['sum(2^n,n,0,1023)', 'A value inside this expression is too large or too small'],
  ['sum(exp(-1000*n),n,1,3)', 'A value inside this expression is too large or too small'],
])('names the cause when %s fails', (text, message) => {
  expect(evaluateText(text).error.message).toBe(message);
});
