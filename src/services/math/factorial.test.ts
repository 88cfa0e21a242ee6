import { EVALUATORS } from '@/tests/support/evaluateInDoubles';
import { expectCloseTo } from '@/tests/support/expectCloseTo';

/** The expected values come from mpmath. */
const TOLERANCE = { relative: 1e-13 };

describe.each(EVALUATORS)('in %s', (_numberType, evaluateValue) => {
  it.each([
    ['factorial(2.5)', 3.3233509704478426, 0],
    ['factorial(170.5)', 9.4833675668248e307, 0],
    ['factorial(-0.5)', 1.772453850905516, 0],
    ['factorial(-30.25)', 2.1538062310044183e-31, 0],
    ['factorial(-3-2^-23)', -4194303.5386079443, 0],
    ['factorial(j)', 0.49801566811835607, -0.15494982830181067],
    ['factorial(3-4*j)', 0.7058649325913084, 0.4967390839974237],
    ['factorial(-2.5+30*j)', 9.132662720848196e-24, -2.685012416508628e-24],
  ])('evaluates %s through the gamma function', (text, re, im) => {
    expectCloseTo(evaluateValue(text), { re, im }, TOLERANCE);
  });

  it('rounds the factorial of an integer correctly', () => {
    expect(evaluateValue('factorial(100)').re).toBe(9.332621544394415e157);
  });

  it.each(['factorial(inf)', 'factorial(-1)'])('evaluates %s to infinity', (text) => {
    expect(evaluateValue(text).re).toBe(Infinity);
  });
});
