import fc from 'fast-check';

import { createResponse } from '@/tests/support/createResponse';
import { createStep } from '@/tests/support/createStep';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { countPolesByEncirclements } from './nyquistCriterion';
import { assessClosedLoop } from './stability';
import { runToCompletion } from '../scheduling/task';

function assessText(text) {
  return runToCompletion(assessClosedLoop(createResponse(text)));
}

describe('a rational loop', () => {
  it.each([
    ['stable', 'with enough gain around an unstable plant', '3/(s-1)'],
    ['stable', 'just below its critical gain', '7.999999/(s+1)^3'],
    ['stable', 'with a cancelled stable pole', '(s+1)/(s*(s+1))'],
    ['stable', 'around an inner loop that stabilizes its plant', '(3/(s-1))/(1+3/(s-1))'],
    ['stable', 'with an integral gain of 0', '(2*s+0)/s/(s+1)'],
    ['stable', 'at order 100 with a low gain', '1.01/(s+1)^100'],
    ['marginal', 'at its critical gain', '8/(s+1)^3'],
    ['marginal', 'with a closed-loop pole at the origin', '-1/(s+1)'],
    ['marginal', 'when H tends to -1', '(1-s)/(1+s)'],
    ['unstable', 'just above its critical gain', '8.000001/(s+1)^3'],
    ['unstable', 'when written in f', '10/(1+j*f/1000)^3'],
    ['unstable', 'with a gain of 0 around an unstable plant', '0/(s-1)'],
    ['unstable', 'with a cancelled unstable pole', '(s-1)/(s^2+s-2)'],
    ['unstable', 'with a repeated closed-loop pole on the axis', '1/(s^4+2*s^2)'],
    ['unstable', 'when H is -1 throughout', '-s/s'],
    ['unstable', 'at order 100 with a high gain', '2/(s+1)^100'],
  ])('is %s %s', (expected, _condition, text) => {
    expect(assessText(text).stability).toBe(expected);
  });

  it('has as many unstable poles by the Nyquist criterion as by its roots', () => {
    fc.assert(
      fc.property(loopArbitrary, (text) => {
        expect(runToCompletion(countPolesByEncirclements(createResponse(text)))).toBe(
          assessText(text).unstablePoleCount,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a loop with an extreme gain', () => {
  // The expected verdicts are from the roots at 90 digits, by mpmath.
  const CASES = [
    ['1e15*(s^2+1)/(s^2+s+1)', 'stable', 'settling'],
    ['1e18*(s^2+1)/(s*(s+1)^2)', 'stable', 'settling'],
    ['1e24*(s^2+4e12)/(s+1e6)^3', 'unstable', 'unstable'],
    ['1e15*(s^2+1)/(s^2+4)', 'marginal', 'undamped'],
    ['1e15*(s-1)/(s+1)^2', 'unstable', 'hiddenUnstable'],
    ['1e-15*(s+1)/(s^2+1)', 'stable', 'settling'],
    ['1/((s^2+1e12)*(s+1e6))', 'unstable', 'unstable'],
  ];

  it.each(CASES)('%s is %s', (text, stability) => {
    expect(assessText(text).stability).toBe(stability);
  });

  it.each(CASES)('%s has the step response of a loop that is %s', (text, _stability, behavior) => {
    expect(createStep(text, { isClosedLoop: true }).behavior).toBe(behavior);
  });
});

describe('any other loop', () => {
  it.each([
    ['too little gain around an unstable plant', '0.5*exp(-s)/(s-1)'],
    ['a cancelled unstable pole', 'exp(-0.1*s)*(s-1)/(s*(s-1))'],
    ['a delay and a high-frequency gain above 1', 'exp(-s)*(2*s+1)/(s+3)'],
    ['a zero-order hold before an unstable plant', '0.5*(1-exp(-s))/(s*(s-1))'],
    ['an unstable inner loop', '0.01*exp(-s)/(s+2*exp(-s))'],
    ['an unstable fractional plant', '0.1/(s^2.5+1)'],
    ['a lag of more than a turn at its crossover', '1e4/(s+1)^6.5'],
    ['an unstable pole without a conjugate', '0.5/(s-1-5*j)'],
  ])('is unstable despite its margins with %s', (_condition, text) => {
    expect(assessText(text).stability).toBe('unstable');
  });

  it.each([
    ['it is a modulus', 'abs(1/(s+1)^2)'],
    ['it is a magnitude formula', '1/sqrt(1+ω^4)'],
  ])('has no verdict when %s', (_condition, text) => {
    expect(assessText(text)).toBeNull();
  });
});
