import { createResponse } from '@/tests/support/createResponse';

import { getTransferFunction, solveClosedLoop } from './transferFunction';
import { runToCompletion } from '../scheduling/task';

describe('getTransferFunction', () => {
  it.each([
    ['a sum of fractions', '1/(s+1)+2/s'],
    ['a parallel connection', '10||(1/s)'],
    ['an expression in ω', '1/(1-ω^2+j*ω)'],
    ['an expression in f', '1/(1+j*f/50)'],
    ['conjugate terms', 'j/(s+1+j)-j/(s+1-j)'],
    ['delays that cancel', 'exp(-s)*exp(s)/s'],
    ['a delay with a gain of 0', '0*exp(-s)'],
  ])('accepts %s', (_title, text) => {
    expect(getTransferFunction(createResponse(text)).status).toBe('rational');
  });

  it.each([
    ['exp(-s)/(s+1)', 'deadTime'],
    ['1/(s+exp(-s))', 'deadTime'],
    ['1/(1+sqrt(s))', 'irrational'],
    ['abs(1/(s+1))', 'irrational'],
    ['1/(s+j)', 'complexCoefficients'],
    ['1/(1+ω)', 'complexCoefficients'],
    ['1/(s^100+1)', 'orderTooHigh'],
    ['s/0', 'undefined'],
    ['(s-s)/(s-s)', 'undefined'],
  ])('refuses %s as %s', (text, reason) => {
    expect(getTransferFunction(createResponse(text))).toEqual({ status: 'unavailable', reason });
  });
});

describe('solveClosedLoop', () => {
  it.each([
    ['-s/s', 'undefined'],
    ['1/(s+1)^100', 'orderTooHigh'],
    ['1/s/1e-320', 'orderTooHigh'],
    ['exp(-s)/s', 'deadTime'],
  ])('refuses %s as %s', (text, reason) => {
    const closedLoop = runToCompletion(solveClosedLoop(getTransferFunction(createResponse(text))));

    expect(closedLoop).toEqual({ status: 'unavailable', reason });
  });
});
