import type { AngleUnit } from '@/src/services/expression/evaluation';
import type { Complex } from '@/src/services/math/complex';

import { evaluateText } from '../support/evaluateText';
import { evaluateValue } from '../support/evaluateValue';
import { expectCloseTo } from '../support/expectCloseTo';

interface ValueCase {
  expression: string;
  angleUnit?: AngleUnit;
  expected: Complex | 'infinity' | 'undefined' | 'no-convergence';
  tolerance: { relative: number; absolute: number };
}

/** Checks one case of arithmetic.json, precision.json or calculus.json. */
export function expectReferenceValue({
  expression,
  angleUnit = 'rad',
  expected,
  tolerance,
}: ValueCase): void {
  if (expected === 'no-convergence') {
    expect(evaluateText(expression, { angleUnit })).toMatchObject({
      status: 'error',
      error: { message: 'Integral did not converge' },
    });
    return;
  }
  const actual = evaluateValue(expression, { angleUnit });
  if (expected === 'infinity') expect(Math.hypot(actual.re, actual.im)).toBe(Infinity);
  else if (expected === 'undefined') expect(actual).toEqual({ re: NaN, im: NaN });
  else expectCloseTo(actual, expected, tolerance);
}
