import fc from 'fast-check';

import { createResponse } from '@/tests/support/createResponse';
import { createStep } from '@/tests/support/createStep';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { countUnstableZeros } from './argumentPrinciple';
import { computeReturnDifference } from './closedLoop';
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

describe('a loop with dead time', () => {
  it.each([
    ['stable', 'with a first-order plant', '2*exp(-s)/(5*s+1)'],
    ['stable', 'with enough gain around an unstable plant', '2*exp(-0.2*s)/(s-1)'],
    ['stable', 'just below its critical gain', '1.5707*exp(-s)/s'],
    ['stable', 'when the delay turns a resonance away from -1', '0.1*exp(-4*s)/(s^2+0.02*s+1)'],
    ['stable', 'with a matched Smith predictor at any gain', '400*exp(-s)/(s+400*(1-exp(-s)))'],
    ['stable', 'with a Smith predictor multiplied out', '4*exp(-s)/(s+4-4*exp(-s))'],
    ['stable', 'when an inner loop stabilizes the plant', '(0.5/(s-1))/(1+3*exp(-0.05*s)/(s-1))'],
    ['stable', 'with a hold just below its critical gain of π²/2', '4.93*(1-exp(-s))/s^2'],
    ['stable', 'with a hold far faster than the plant', '(1-exp(-1e-7*s))/(1e-7*s)/(s*(s+1))'],
    ['stable', 'with unrelated delays whose gains add up to 0.9', '0.5*exp(-s)+0.4*exp(-pi*s)'],
    ['stable', 'with a complex pole', '0.5*exp(-0.1*s)/(s+1+5*j)'],
    ['marginal', 'at its critical gain', 'pi/2*exp(-s)/s'],
    ['marginal', 'with a hold at its critical gain', 'pi^2/2*(1-exp(-s))/s^2'],
    ['marginal', 'with a closed-loop pole at the origin', 'exp(-0.5*s)/(s-1)'],
    ['marginal', 'with a gain of 1 throughout', 'exp(-s)'],
    ['marginal', 'with a gain that rises to 1', 'exp(-s)*(s+1)/(s+2)'],
    ['unstable', 'just above its critical gain', '1.5709*exp(-s)/s'],
    ['unstable', 'at its second critical gain', '5*pi/2*exp(-s)/s'],
    ['unstable', 'with a double closed-loop pole at the origin', 'exp(-s)/(s-1)'],
    ['unstable', 'with too little gain around an unstable plant', '0.5*exp(-s)/(s-1)'],
    ['unstable', 'with a gain of 0 around an unstable plant', '0*exp(-s)/(s-1)'],
    ['unstable', 'with a cancelled unstable pole', 'exp(-0.1*s)*(s-1)/(s*(s-1))'],
    ['unstable', 'with a high-frequency gain above 1', 'exp(-s)*(2*s+1)/(s+3)'],
    ['unstable', 'with more zeros than poles', '0.01*s*exp(-s)'],
    ['unstable', 'with an advance', '0.1*exp(s)/(s+1)'],
    ['unstable', 'with a hold just above its critical gain', '4.94*(1-exp(-s))/s^2'],
    ['unstable', 'with a hold before an unstable plant', '0.5*(1-exp(-s))/(s*(s-1))'],
    ['unstable', 'with an unstable inner loop', '0.01*exp(-s)/(s+2*exp(-s))'],
    ['unstable', 'with a mismatched Smith predictor', '100*exp(-1.1*s)/(s+100*(1-exp(-s)))'],
    ['unstable', 'with unrelated delays whose gains add up to 1.1', '0.6*exp(-s)+0.5*exp(-pi*s)'],
    ['unstable', 'through a complex pole at negative frequencies', '2*exp(-0.6*s)/(s+0.1+5*j)'],
  ])('is %s %s', (expected, _condition, text) => {
    expect(assessText(text).stability).toBe(expected);
  });

  it('has as many unstable poles by the argument principle as by the Nyquist criterion', () => {
    fc.assert(
      fc.property(loopArbitrary, fc.constantFrom(0.003, 0.1, 1, 7), (loop, delay) => {
        const response = createResponse(`exp(-${delay}*s)*${loop}`);
        const { factorization } = runToCompletion(computeReturnDifference(response));

        expect(runToCompletion(countUnstableZeros(factorization.irrationalFactors))).toBe(
          runToCompletion(countPolesByEncirclements(response)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a sampled loop', () => {
  function applyBilinearTransform(text) {
    return text.replaceAll('s', '(20*(exp(0.1*s)-1)/(exp(0.1*s)+1))');
  }

  it.each([
    ['stable', 'just below its critical gain', '1.999/(exp(s)-1)'],
    ['stable', 'with a removable pole at z = 1', '0.1*(1-exp(-8*s))/(1-exp(-s))'],
    ['stable', 'with four poles within 1e-5 of z = 1', '3.9e-20/(exp(s)-0.99999)^4'],
    // The critical gain of K·z^−n/(z − 1) is 2·sin(π/(4n + 2)), which is 0.015630 for n = 100.
    ['stable', 'with a delay of 100 samples', '0.0156*exp(-100*s)/(exp(s)-1)'],
    ['marginal', 'with a closed-loop pole at z = -1', '2/(exp(s)-1)'],
    ['marginal', 'when H tends to -1 as z grows', '-exp(s)/(exp(s)-0.5)'],
    ['unstable', 'just above its critical gain', '2.001/(exp(s)-1)'],
    ['unstable', 'with a double closed-loop pole at z = -1', '4*exp(s)/(exp(s)-1)^2'],
    ['unstable', 'with too much gain for four slow poles', '4.1e-20/(exp(s)-0.99999)^4'],
    ['unstable', 'with too much gain for 100 samples', '0.0157*exp(-100*s)/(exp(s)-1)'],
    ['unstable', 'with a cancelled unstable pole', '0.1*(exp(s)-2)/(exp(2*s)-2.5*exp(s)+1)'],
  ])('is %s %s', (expected, _condition, text) => {
    expect(assessText(text).stability).toBe(expected);
  });

  it('resolves poles clustered at z = 1 beside a factor in z² alone', () => {
    // The bilinear transform of the last factor has no term in z.
    const modes = [
      [3.16, 0.0002],
      [2, 0.0002],
      [0.0316, 1.4],
      [0.501, 1.4],
      [20, 1.4],
    ];
    const factors = modes.map(([omega, damping]) => `((s/${omega})^2+${damping}*s/${omega}+1)`);
    const text = `0.42586*(s^2+0.0002*s+1)/(s^2*${factors.join('*')})`;

    expect(assessText(applyBilinearTransform(text)).stability).toBe('unstable');
  });

  it('keeps the stability of the loop whose bilinear transform it is', () => {
    fc.assert(
      fc.property(loopArbitrary, (text) => {
        const sampledText = applyBilinearTransform(text);

        expect(assessText(sampledText).stability).toBe(assessText(text).stability);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('any other loop', () => {
  it.each([
    ['stable', 'with 1.5 integrators', '8/s^1.5'],
    ['stable', 'with a fractional controller', '(1+1/s^0.5)*exp(-0.1*s)/(s+1)'],
    ['unstable', 'with 2.5 integrators', '8/s^2.5'],
    ['unstable', 'with an unstable fractional plant', '0.1/(s^2.5+1)'],
    ['unstable', 'with a small fractional power', '(2.6+0.3/s^0.3)/((s^2/36+s/30+1)*(s+1))'],
    ['unstable', 'with a lag of more than a turn at its crossover', '1e4/(s+1)^6.5'],
    ['unstable', 'with an unstable pole without a conjugate', '0.5/(s-1-5*j)'],
    ['unstable', 'when an unknown function encircles -1', '30*exp(-sqrt(s))'],
    ['undecided', 'when an unknown function does not', '1/cosh(sqrt(s))'],
    ['undecided', 'when its poles approach the axis without end', '1/((1-exp(-s))*(s+1))'],
  ])('is %s %s', (expected, _condition, text) => {
    expect(assessText(text).stability).toBe(expected);
  });
});

it.each(['1/(1+ω^2)', '1/(1+f^2)', '1/sqrt(1+ω^4)', 'abs(1/(s+1)^2)', 's/0'])(
  'gives no verdict for %s, which is no loop',
  (text) => expect(assessText(text)).toBeNull(),
);
