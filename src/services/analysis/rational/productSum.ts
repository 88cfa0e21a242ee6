import dropRightWhile from 'lodash/dropRightWhile';

import {
  addComplex,
  type Complex,
  createComplex,
  divideComplex,
  getMagnitude,
  isFiniteComplex,
  isZeroComplex,
  ZERO,
} from '../../math/complex';
import {
  expandRoots,
  type Expansion,
  type Polynomial,
  type Root,
} from '../../math/polynomial/polynomial';
import { areRootsAccurate, solvePolynomial } from '../../math/polynomial/roots';
import {
  createScaled,
  getLog2Magnitude,
  scaleByPowerOfTwo,
  type ScaledComplex,
} from '../../math/scaledComplex';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';

/** The polynomial gain · Π(s − root)^multiplicity, with a non-zero gain. */
export interface Product {
  readonly gain: ScaledComplex;
  readonly roots: readonly Root[];
  readonly degree: number;
}

export type SumSolution =
  | (Product & { readonly status: 'solved'; readonly checkAccuracy: () => boolean })
  | { readonly status: 'zero' }
  | { readonly status: 'outOfRange' };

/**
 * Rounding the coefficients of (s + 1)ⁿ changes its value on the imaginary axis by up to
 * 2^(n/2)·ε, which reaches 1e-6 at this degree.
 */
export const MAX_DEGREE = 64;

/** Multiplying out more roots than this takes long enough to yield after it. */
const MAX_UNINTERRUPTED_ROOT_COUNT = 16;

/** Relative to the terms of a coefficient. Covers the error of the roots that they came from. */
export const CANCELLATION_TOLERANCE = 1e-13;

/** The term 2^log2Magnitude · s^power of a polynomial. */
interface Term {
  readonly power: number;
  readonly log2Magnitude: number;
}

function getLeadingTerm({ gain, degree }: Product): Term {
  return { power: degree, log2Magnitude: getLog2Magnitude(gain) };
}

function getTrailingTerm({ gain, roots }: Product): Term {
  let power = 0;
  let log2Magnitude = getLog2Magnitude(gain);
  for (const { value, multiplicity } of roots) {
    const magnitude = getMagnitude(value);
    if (magnitude === 0) power = multiplicity;
    else log2Magnitude += multiplicity * Math.log2(magnitude);
  }
  return { power, log2Magnitude };
}

function getMaxLog2Magnitude(terms: readonly Term[], power: number): number {
  return Math.max(...terms.map((term) => (term.power === power ? term.log2Magnitude : -Infinity)));
}

/**
 * Returns the binary exponents that bring the first and last coefficient of
 * 2^−gainShift · p(2^frequencyShift · x) near 1, so that no coefficient overflows at high order.
 */
function chooseScaling(products: readonly Product[]): {
  frequencyShift: number;
  gainShift: number;
} {
  const trailingTerms = products.map(getTrailingTerm);
  const minPower = Math.min(...trailingTerms.map(({ power }) => power));
  const maxPower = Math.max(...products.map(({ degree }) => degree));
  const trailing = getMaxLog2Magnitude(trailingTerms, minPower);
  const leading = getMaxLog2Magnitude(products.map(getLeadingTerm), maxPower);
  const frequencyShift = Math.round((trailing - leading) / Math.max(1, maxPower - minPower));
  return { frequencyShift, gainShift: Math.round(leading) + frequencyShift * maxPower };
}

/** Sets a part of a sum to 0 if it is rounding error beside `bound`, the size of the terms. */
export function removeRoundoff({ re, im }: Complex, bound: number): Complex {
  const threshold = CANCELLATION_TOLERANCE * bound;
  return createComplex(Math.abs(re) < threshold ? 0 : re, Math.abs(im) < threshold ? 0 : im);
}

/** A coefficient that cancels to rounding error is zero, and leading zeros are dropped. */
function addExpansions(expansions: readonly Expansion[]): Polynomial {
  const length = Math.max(...expansions.map(({ polynomial }) => polynomial.length));
  const sums = new Array<Complex>(length).fill(ZERO);
  const sumBounds = new Array<number>(length).fill(0);
  for (const { polynomial, bounds } of expansions) {
    polynomial.forEach((coefficient, power) => {
      sums[power] = addComplex(sums[power], coefficient);
      sumBounds[power] += bounds[power];
    });
  }
  const coefficients = sums.map((sum, power) => removeRoundoff(sum, sumBounds[power]));
  return dropRightWhile(coefficients, isZeroComplex);
}

/** Writes the sum of `products` as one product. */
export function* solveProductSum(products: readonly Product[]): Task<SumSolution> {
  if (products.length === 0) return { status: 'zero' };
  if (products.length === 1) return { ...products[0], status: 'solved', checkAccuracy: () => true };
  if (products.some(({ degree }) => degree > MAX_DEGREE)) return { status: 'outOfRange' };

  const { frequencyShift, gainShift } = chooseScaling(products);
  const terms = products.map(({ gain, roots, degree }) => ({
    leadingCoefficient: scaleByPowerOfTwo(
      gain.mantissa,
      gain.exponent + frequencyShift * degree - gainShift,
    ),
    roots: scaleRoots(roots, -frequencyShift),
  }));
  const expansions: Expansion[] = [];
  for (const term of terms) {
    expansions.push(expandRoots(term.leadingCoefficient, term.roots));
    if (term.roots.length > MAX_UNINTERRUPTED_ROOT_COUNT) yield UNKNOWN_PROGRESS;
  }
  const sum = addExpansions(expansions);
  if (sum.length === 0) return { status: 'zero' };

  const degree = sum.length - 1;
  const monic = sum.map((coefficient) => divideComplex(coefficient, sum[degree]));
  if (!monic.every(isFiniteComplex)) return { status: 'outOfRange' };

  const roots = yield* solvePolynomial(monic, terms);
  return {
    status: 'solved',
    gain: createScaled(sum[degree], gainShift - frequencyShift * degree),
    roots: scaleRoots(roots, frequencyShift),
    degree,
    checkAccuracy: () => areRootsAccurate(monic, roots),
  };
}

/** Multiplies `roots` by 2^`exponent`. */
export function scaleRoots(roots: readonly Root[], exponent: number): Root[] {
  return roots.map(({ value, multiplicity }) => ({
    value: scaleByPowerOfTwo(value, exponent),
    multiplicity,
  }));
}
