import { EVALUATORS } from '@/tests/support/evaluateInDoubles';
import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { UNDEFINED } from './complex';

describe.each(EVALUATORS)('in %s', (_numberType, evaluateValue) => {
  it.each([
    ['(2-j)^7', -278, 29],
    ['(2*j)^-3', 0, 0.125],
    ['1000^(1/3)', 10, 0],
    ['(-9)^1.5', 0, -27],
    ['0^0', 1, 0],
    ['sqrt(-5-12*j)', 2, -3],
    ['root(-243,5)', -3, 0],
    ['root(8,-3)', 0.5, 0],
  ])('evaluates %s exactly', (text, re, im) => {
    expect(evaluateValue(text)).toEqual({ re, im });
  });

  it.each([
    ['(-27)^(1/3)', 1.5, 1.5 * Math.sqrt(3)],
    ['root(-64,6)', Math.sqrt(3), 1],
    ['(-1)^j', Math.exp(-Math.PI), 0],
  ])('takes the principal value of %s', (text, re, im) => {
    expectCloseTo(evaluateValue(text), { re, im }, { relative: 1e-15 });
  });

  it.each(['0^-1', '2^inf'])('evaluates %s to infinity', (text) => {
    expect(evaluateValue(text)).toEqual({ re: Infinity, im: 0 });
  });

  it.each(['0^j', '(0/0)^0', 'root(2,0)'])('leaves %s undefined', (text) => {
    expect(evaluateValue(text)).toEqual(UNDEFINED);
  });
});
