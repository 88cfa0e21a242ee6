import memoize from 'lodash/memoize';

import {
  addComplex,
  type Complex,
  createComplex,
  divideComplex,
  INFINITY,
  isFiniteComplex,
  multiplyComplex,
  negateComplex,
  ONE,
  scaleComplex,
  UNDEFINED,
  ZERO,
} from './complex';
import { computeExp } from './exponentials';
import { computePower, computeSqrt } from './powers';
import { computeSin } from './trigonometry';

/** The smallest integer whose factorial overflows a double. */
const MIN_OVERFLOWING_INTEGER = 171;

/** B₂ₖ / (2k·(2k - 1)) for k = 1 to 7, where B is a Bernoulli number. */
const STIRLING_COEFFICIENTS = [
  1 / 12,
  -1 / 360,
  1 / 1260,
  -1 / 1680,
  1 / 1188,
  -691 / 360360,
  1 / 156,
];

/** From this real part on, the first omitted term of Stirling's series is below one ulp. */
export const MIN_STIRLING_ARGUMENT = 10;

/** sin(πz) overflows from an imaginary part of 226. */
const MAX_REFLECTED_IMAGINARY_PART = 200;

export function computeExactFactorial(n: number): bigint {
  let product = BigInt(1);
  for (let factor = 2; factor <= n; factor++) product *= BigInt(factor);
  return product;
}

/** Rounds once; a product of doubles drifts in the 15th digit. */
const computeIntegerFactorial = memoize((n: number) => Number(computeExactFactorial(n).toString()));

/** Returns z!/(z/e)^z = √(2πz)·exp(Σ cₖ / z^(2k - 1)). */
export function computeStirlingFactor(z: Complex): Complex {
  const square = multiplyComplex(z, z);
  const series = STIRLING_COEFFICIENTS.reduceRight(
    (sum, coefficient) => addComplex(divideComplex(sum, square), createComplex(coefficient)),
    ZERO,
  );
  const root = computeSqrt(scaleComplex(z, 2 * Math.PI));
  return multiplyComplex(root, computeExp(divideComplex(series, z)));
}

/** z! = (z + n)! / ((z + 1)·…·(z + n)). */
function computeShiftedFactorial(z: Complex): Complex {
  let shifted = z;
  let divisor = ONE;
  while (shifted.re < MIN_STIRLING_ARGUMENT) {
    shifted = addComplex(shifted, ONE);
    divisor = multiplyComplex(divisor, shifted);
  }
  const power = computePower(divideComplex(shifted, createComplex(Math.E)), shifted);
  return divideComplex(multiplyComplex(power, computeStirlingFactor(shifted)), divisor);
}

/** Returns z!·(-z)! = πz / sin(πz). Subtracting the nearest integer first keeps the sine accurate. */
export function computeReflectionProduct(z: Complex): Complex {
  const integer = Math.round(z.re);
  const sine = computeSin(scaleComplex({ re: z.re - integer, im: z.im }, Math.PI));
  const numerator = scaleComplex(z, integer % 2 === 0 ? Math.PI : -Math.PI);
  return divideComplex(numerator, sine);
}

/** Returns Γ(z + 1), which has a pole at every negative integer. */
export function computeFactorial(z: Complex): Complex {
  if (z.im === 0 && z.re >= MIN_OVERFLOWING_INTEGER) return INFINITY;
  if (!isFiniteComplex(z)) return UNDEFINED;
  if (z.im === 0 && Number.isInteger(z.re)) {
    return z.re < 0 ? INFINITY : createComplex(computeIntegerFactorial(z.re));
  }
  if (z.re < 0 && Math.abs(z.im) < MAX_REFLECTED_IMAGINARY_PART) {
    return divideComplex(computeReflectionProduct(z), computeShiftedFactorial(negateComplex(z)));
  }
  return z.re < -MIN_OVERFLOWING_INTEGER ? ZERO : computeShiftedFactorial(z);
}
