import type { ContinuousLogarithm } from './continuousLogarithm';
import { divideFactorizations, type Factorization } from './factorization';
import type { AdditionContext } from './factorizationContext';
import { createUnwrappedLogarithm } from './phaseUnwrapping';
import { MAX_SAMPLE_COUNT } from './polynomialsInZ';
import { createProductLogarithm } from './productLogarithm';
import { findCommonPeriod, hasConstantCoefficient } from './quasiPolynomial';
import type { Complex, ComplexFunction } from '../../math/complex';
import { CANCELLATION_TOLERANCE } from '../rational/productSum';

/** Steps of the unwrapping that a root near the unit circle takes. */
const STEPS_PER_ROOT = 30;

/** Returns the degree of `terms` as a polynomial in z = e^(sT), or 0 if they are none. */
function getDegreeInZ(terms: readonly Factorization[]): number {
  if (!terms.every(hasConstantCoefficient)) return 0;
  const delays = terms.map(({ delay }) => delay);
  return Math.max(...delays) / (findCommonPeriod(delays, MAX_SAMPLE_COUNT) ?? Infinity);
}

/** Returns a logarithm of Σ e^term(ω) by log-sum-exp, so that no term overflows. */
function createLogSumExp(terms: readonly ComplexFunction[]): ComplexFunction {
  const { atan2, cos, exp, log, sin } = Math;
  const logarithms: Complex[] = [];
  return (omega) => {
    let largestIndex = 0;
    for (let index = 0; index < terms.length; index++) {
      logarithms[index] = terms[index](omega);
      if (logarithms[index].re > logarithms[largestIndex].re) largestIndex = index;
    }
    const largest = logarithms[largestIndex];
    let x = 1;
    let y = 0;
    for (let index = 0; index < terms.length; index++) {
      const { re, im } = logarithms[index];
      if (index === largestIndex || re === -Infinity) continue;
      const ratio = exp(re - largest.re);
      const angle = im - largest.im;
      x += ratio * cos(angle);
      y += ratio * sin(angle);
    }
    const squaredMagnitude = x * x + y * y;
    if (squaredMagnitude < CANCELLATION_TOLERANCE * CANCELLATION_TOLERANCE) {
      return { re: -Infinity, im: 0 };
    }
    return { re: largest.re + log(squaredMagnitude) / 2, im: largest.im + atan2(y, x) };
  };
}

/**
 * Returns the logarithm of a sum. Its values come from `products`, which lose fewer digits to
 * cancellation, and its branch from `terms`, the same sum multiplied out where that is possible.
 */
export function createSumLogarithm(
  products: readonly Factorization[],
  terms: readonly Factorization[],
  context: AdditionContext,
): ContinuousLogarithm {
  // The sum has its corners at the roots of its terms, and where the ratio of two terms passes 1.
  for (const term of terms.slice(1)) {
    context.operands.add(divideFactorizations(term, terms[0]).rational);
  }
  const logarithms = products.map(createProductLogarithm);
  return createUnwrappedLogarithm(
    createLogSumExp(logarithms.map(({ evaluate }) => evaluate)),
    { terms, dependencies: logarithms, extraStepCount: STEPS_PER_ROOT * getDegreeInZ(terms) },
    context,
  );
}
