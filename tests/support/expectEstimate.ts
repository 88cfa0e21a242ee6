import type { Complex } from '@/src/services/math/complex';
import { convertToDoubles } from '@/src/services/math/decimal/decimalValue';

import { evaluateText } from './evaluateText';
import { expectCloseTo } from './expectCloseTo';

/** `expected` is itself computed in doubles, with about this relative error. */
const EXPECTED_ROUNDOFF = 1e-15;

/** Asserts that `text` is within `relativeTolerance` of `expected`, and within its own error. */
export function expectEstimate(
  text: string,
  expected: number | Complex,
  relativeTolerance: number,
): void {
  const evaluation = evaluateText(text);
  if (evaluation.status !== 'value') {
    throw new Error(`evaluateText("${text}") returned ${JSON.stringify(evaluation)}`);
  }
  const actual = convertToDoubles(evaluation.value);
  const error = Number(evaluation.value.error);
  expectCloseTo(actual, expected, { relative: relativeTolerance });
  expectCloseTo(actual, expected, { absolute: error, relative: EXPECTED_ROUNDOFF });
}
