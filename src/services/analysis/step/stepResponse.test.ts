import fc from 'fast-check';

import { createStep, solveStep } from '@/tests/support/createStep';
import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { stableSystemArbitrary } from '@/tests/support/stableSystemArbitrary';

import { evaluateStep } from './stepResponse';

const CLOSED_LOOP = { isClosedLoop: true };

describe('evaluate', () => {
  // The expected values are from mpmath.
  it.each([
    ['a repeated complex pair', '1/(s^2+0.2*s+1)^3', 9, -3.523063509039425],
    [
      'nearly repeated undamped pairs',
      '1/((s^2+1)*(s^2+1.0000001)*(s^2+1.0000002))',
      5,
      4.599419648899371,
    ],
    ['poles next to the origin', '1/((s+1e-9)^3*(s+1))', 2, 0.4686686159759519],
    ['close poles of high multiplicity', '1/((s+1)^30*(s+2)^30)', 40, 1.9657937164044827e-10],
    ['poles twelve decades apart', '1/((s+1e-6)*(s+1e6))', 1e-6, 3.6787944117131016e-13],
    ['a value far below the final one', '1/(s+1)^6', 0.001, 1.3876989333774599e-21],
    ['a gain beyond the range of a double', '1/(1e4*s+1)^100', 1000000.0, 0.5132987982791487],
  ])('is accurate for %s', (_title, text, time, expected) => {
    expectCloseTo(evaluateStep(createStep(text), time), expected, { relative: 1e-9 });
  });

  it('is 0 before the step, even with feedthrough', () => {
    expect(evaluateStep(createStep('(3*s+1)/(s+1)'), -1e-9)).toBe(0);
  });

  it('is shifted by the delay of H', () => {
    expectCloseTo(evaluateStep(createStep('2*exp(-s)/(5*s+1)'), 6), 2 * (1 - Math.exp(-1)), {
      relative: 1e-12,
    });
  });

  it('is that of the delay-free loop, delayed, for a Smith predictor', () => {
    const step = createStep('4*exp(-s)/(s+4*(1-exp(-s)))', CLOSED_LOOP);

    expectCloseTo(evaluateStep(step, 1.25), 1 - Math.exp(-1), { relative: 1e-12 });
  });

  it('starts at exactly 0 without feedthrough', () => {
    expect(evaluateStep(createStep('(s+0.7)/((s+0.3)*(s^2+1.1*s+2.9))'), 0)).toBe(0);
  });
});

describe('behavior', () => {
  it.each([
    ['2/(s+1)', 'settling', 2],
    ['s/(s+1)', 'zeroFinalValue', 0],
    ['0/(s+1)', 'zeroFinalValue', 0],
    ['1/s^2', 'integrating', null],
    ['1/(s^2+4)', 'undamped', null],
    ['1/(s^2+4)^2', 'unstable', null],
    ['1/(s*(s-1))', 'unstable', null],
    ['1/(exp(s)-1)', 'integrating', null],
    ['1/(exp(s)-1)^2', 'integrating', null],
    ['(exp(s)-1)/(exp(s)-0.5)', 'zeroFinalValue', 0],
  ])('of %s is %s', (text, behavior, finalValue) => {
    expect(createStep(text)).toMatchObject({ behavior, finalValue });
  });

  it.each([
    ['3/(s-1)', 'settling', 1.5],
    ['8/(s+1)^3', 'undamped', null],
    ['9/(s+1)^3', 'unstable', null],
    ['(s-1)/((s-1)*(s+2))', 'hiddenUnstable', null],
    ['0/(s-1)', 'hiddenUnstable', null],
    ['exp(-s)/s', 'settling', 1],
    ['2*exp(-s)/s', 'unstable', null],
    ['2*exp(-s)', 'unstable', null],
    ['0.5/(exp(0.1*s)-1)', 'settling', 1],
    ['2/(exp(0.1*s)-1)', 'undamped', null],
    ['0.05/(exp(0.1*s)-1.1)', 'unstable', null],
    ['0.5*(exp(s)-2)/((exp(s)-2)*(exp(s)-1))', 'hiddenUnstable', null],
    ['0.5*s*exp(-s)/(s+1)', 'zeroFinalValue', 0],
    ['-exp(-s)/(s+1)', 'integrating', null],
    ['exp(-s)*(s-1)/((s-1)*(s+2))', 'hiddenUnstable', null],
  ])('of the closed loop of %s is %s', (text, behavior, finalValue) => {
    expect(createStep(text, CLOSED_LOOP)).toMatchObject({ behavior, finalValue });
  });

  it('of H itself follows its lowest terms, and flags the cancelled unstable pole', () => {
    expect(createStep('(s-1)/((s-1)*(s+2))')).toMatchObject({
      behavior: 'settling',
      hasHiddenUnstablePole: true,
    });
  });
});

it.each([
  ['more zeros than poles', 's+1', {}, 'improper'],
  ['a closed loop with H(∞) = −1', '-s/(s+1)', CLOSED_LOOP, 'improper'],
  ['a delayed loop with more zeros than poles', '(s+1)*exp(-s)', CLOSED_LOOP, 'improper'],
  ['a sampled system with more zeros than poles', 'exp(2*s)/(exp(s)-0.5)', {}, 'advance'],
  ['a sampled system with complex coefficients', '1/(exp(s)-0.5*j)', {}, 'complexCoefficients'],
  [
    'a sampled loop whose roots are not solved',
    '0.005*exp(-60*s)/(exp(s)-1)',
    CLOSED_LOOP,
    'orderTooHigh',
  ],
  ['a negative delay', 'exp(s)/(s+1)', {}, 'advance'],
  ['a delay inside a sum', '1/(s+exp(-s))', {}, 'delayedSum'],
  ['a delayed plant with complex coefficients', 'exp(-s)/(s+j)', {}, 'complexCoefficients'],
  [
    'a delay of 10¹² time constants in a loop',
    '0.5*exp(-1e12*s)/(s+1)',
    CLOSED_LOOP,
    'orderTooHigh',
  ],
  [
    'a delayed loop whose terms cancel',
    '0.5*exp(-s)*((1-s)/(1+s))^30',
    CLOSED_LOOP,
    'orderTooHigh',
  ],
  ['a million poles', '1/(s+1)^1000000', {}, 'orderTooHigh'],
  ['terms that cancel to no digits', '((1-s)/(1+s))^40', {}, 'orderTooHigh'],
  ['a subnormal final value', '1e-320/(s+1)', {}, 'orderTooHigh'],
  ['a final value beyond a double', '1e300/(s+1e-300)', {}, 'orderTooHigh'],
])('refuses %s', (_title, text, options, reason) => {
  expect(solveStep(text, options)).toEqual({
    status: 'unavailable',
    reason,
  });
});

it('ends at H(0) for any stable system', () => {
  fc.assert(
    fc.property(stableSystemArbitrary, (text) => {
      const step = createStep(text);
      const expected = evaluateValue(text.replaceAll('s', '0'));

      expectCloseTo(step.finalValue, expected, { relative: 1e-9 });
      expectCloseTo(evaluateStep(step, 1e8), expected, { relative: 1e-9 });
    }),
    PROPERTY_OPTIONS,
  );
});
