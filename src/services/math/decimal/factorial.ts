import once from 'lodash/once';

import {
  addComplex,
  createReal,
  type DecimalComplex,
  divideComplex,
  INFINITY,
  isFiniteComplex,
  multiplyComplex,
  negateComplex,
  ONE,
  scaleComplex,
  subtractComplex,
  UNDEFINED,
  ZERO,
} from './complex';
import { createDecimal, PI } from './decimal';
import { computeExp, computeLn, isOddInteger } from './exponentials';
import { computeSin } from './trigonometry';
import { computeExactFactorial } from '../factorial';

/** Up to this integer, the exact product is faster than Stirling's series. */
const MAX_EXACT_INTEGER = 1000;

/** From this real part on, the first term after `STIRLING_TERM_COUNT` is below 10⁻⁶⁶. */
export const MIN_STIRLING_ARGUMENT = 64;
const STIRLING_TERM_COUNT = 24;

/** Returns the tangent numbers 1, 2, 16, 272, … by the recurrence of Brent and Harvey. */
function listTangentNumbers(count: number): bigint[] {
  const numbers = Array.from({ length: count }, (_, index) => computeExactFactorial(index));
  for (let startIndex = 1; startIndex < count; startIndex++) {
    for (let index = startIndex; index < count; index++) {
      const offset = index - startIndex;
      numbers[index] = BigInt(offset) * numbers[index - 1] + BigInt(offset + 2) * numbers[index];
    }
  }
  return numbers;
}

/** cₖ = B₂ₖ/(2k·(2k - 1)) = ±Tₖ/((2k - 1)·4ᵏ·(4ᵏ - 1)), for Bernoulli numbers B and tangent numbers T. */
const getStirlingCoefficients = once(() =>
  listTangentNumbers(STIRLING_TERM_COUNT).map((tangentNumber, index) => {
    const power = createDecimal(4).pow(index + 1);
    const divisor = power.times(power.minus(1)).times((2 * index + 1) * (-1) ** index);
    return createReal(createDecimal(tangentNumber.toString()).div(divisor));
  }),
);

const getRootOfTwoPi = once(() => PI.times(2).sqrt());

/** Stirling's series: z! = √(2π)·exp((z + 1/2)·ln z - z + Σ cₖ/z^(2k - 1)). */
function computeLargeFactorial(z: DecimalComplex): DecimalComplex {
  const inverseSquare = divideComplex(ONE, multiplyComplex(z, z));
  const series = getStirlingCoefficients().reduceRight(
    (sum, coefficient) => addComplex(multiplyComplex(sum, inverseSquare), coefficient),
    ZERO,
  );
  const leadingTerm = multiplyComplex(addComplex(z, createReal(0.5)), computeLn(z));
  const exponent = addComplex(subtractComplex(leadingTerm, z), divideComplex(series, z));
  return scaleComplex(computeExp(exponent), getRootOfTwoPi());
}

/** z! = (z + n)!/((z + 1)·…·(z + n)), for Re z >= 0. */
function computeShiftedFactorial(z: DecimalComplex): DecimalComplex {
  let shifted = z;
  let divisor = ONE;
  while (shifted.re.lt(MIN_STIRLING_ARGUMENT)) {
    shifted = addComplex(shifted, ONE);
    divisor = multiplyComplex(divisor, shifted);
  }
  return divideComplex(computeLargeFactorial(shifted), divisor);
}

/** Returns z!·(-z)! = πz/sin(πz). Subtracting the nearest integer first keeps the sine accurate. */
function computeReflectionProduct(z: DecimalComplex): DecimalComplex {
  const integer = z.re.round();
  const sine = computeSin(scaleComplex({ re: z.re.minus(integer), im: z.im }, PI));
  return divideComplex(scaleComplex(z, isOddInteger(integer) ? PI.neg() : PI), sine);
}

/** Tells whether z! is a short product or a pole, and so needs no series. */
export function isExactFactorial({ re, im }: DecimalComplex): boolean {
  return im.isZero() && re.isInteger() && re.lte(MAX_EXACT_INTEGER);
}

/** Returns Γ(z + 1), which has a pole at every negative integer. */
export function computeFactorial(z: DecimalComplex): DecimalComplex {
  if (!isFiniteComplex(z)) return UNDEFINED;
  if (isExactFactorial(z)) {
    if (z.re.lt(0)) return INFINITY;
    const product = computeExactFactorial(z.re.toNumber());
    return createReal(createDecimal(product.toString()).toSignificantDigits());
  }
  return z.re.lt(0)
    ? divideComplex(computeReflectionProduct(z), computeShiftedFactorial(negateComplex(z)))
    : computeShiftedFactorial(z);
}
