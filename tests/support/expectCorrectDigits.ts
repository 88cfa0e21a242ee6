import { replaceMinusSigns } from '@/src/services/formatting/decimalDigits';
import type { Complex } from '@/src/services/math/complex';

import { expectCloseTo } from './expectCloseTo';

const REAL_PATTERN = String.raw`[\d.]+(?:e-?\d+)?`;
const RESULT_PATTERN = new RegExp(
  `^(-?${REAL_PATTERN}(?=[+-]|$))?(?:([+-]?)(${REAL_PATTERN})?(j))?$`,
);

function expectWithinLastDigit(text: string, expected: number): void {
  const [mantissa, exponent = '0'] = text.split('e');
  const decimalCount = mantissa.split('.')[1]?.length ?? 0;
  expectCloseTo(Number(text), expected, { absolute: 10 ** (Number(exponent) - decimalCount) });
}

/** Asserts that each part of the result `text` is within one unit of its own last digit. */
export function expectCorrectDigits(text: string, expected: Complex): void {
  const plainText = replaceMinusSigns(text).replaceAll(' ', '');
  expect(plainText).toMatch(RESULT_PATTERN);
  const [, re, sign, coefficient = '1', unit] = RESULT_PATTERN.exec(plainText)!;
  expectWithinLastDigit(re ?? '0', expected.re);
  expectWithinLastDigit(unit ? sign + coefficient : '0', expected.im);
}
