import type { Complex } from '@/src/services/math/complex';

interface Tolerance {
  relative?: number;
  absolute?: number;
}

function toComplex(value: number | Complex): Complex {
  return typeof value === 'number' ? { re: value, im: 0 } : value;
}

/** Asserts |actual - expected| <= absolute + relative * |expected|, using the complex modulus. */
export function expectCloseTo(
  actual: number | Complex,
  expected: number | Complex,
  { relative = 0, absolute = 0 }: Tolerance,
): void {
  const actualValue = toComplex(actual);
  const expectedValue = toComplex(expected);
  const delta = Math.hypot(actualValue.re - expectedValue.re, actualValue.im - expectedValue.im);
  const maxDelta = absolute + relative * Math.hypot(expectedValue.re, expectedValue.im);
  if (!(delta <= maxDelta)) {
    throw new Error(
      `actual (${actualValue.re}, ${actualValue.im}), expected (${expectedValue.re}, ${expectedValue.im}): delta ${delta} exceeds ${maxDelta}`,
    );
  }
}
