import { evaluateText } from '@/tests/support/evaluateText';
import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectEstimate } from '@/tests/support/expectEstimate';

import { formatValue } from '../../formatting/formatValue';

it.each([
  ['sum(1/n^2,n,1,100000)', 1.6449240668982263],
  ['sum((1+0.05/12)^n,n,1,360)', 835.7263796754777],
  ['sum(50^n/factorial(n),n,0,400)', Math.exp(50)],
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

it('is 0 when its terms cancel', () => {
  expect(evaluateValue('sum(exp(2*pi*j*n/7),n,0,6)')).toEqual({ re: 0, im: 0 });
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
  ['sum(factorial(n),n,1,200)', 'A value inside this expression is too large or too small'],
  ['sum(2^n,n,0,1023)', 'A value inside this expression is too large or too small'],
  ['sum(exp(-1000*n),n,1,3)', 'A value inside this expression is too large or too small'],
])('names the cause when %s fails', (text, message) => {
  expect(evaluateText(text).error.message).toBe(message);
});
