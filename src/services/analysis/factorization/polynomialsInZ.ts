import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { type Factorization, type PeriodicRoot, UNIT_FACTORIZATION } from './factorization';
import { createPeriodicFunction } from './periodicRoots';
import {
  findCommonPeriod,
  hasConstantCoefficient,
  isSameDelay,
  type QuasiPolynomial,
} from './quasiPolynomial';
import { createFromPolar, RADIANS_PER_TURN } from '../../math/angles';
import {
  type Complex,
  getArgument,
  getMagnitude,
  isFiniteComplex,
  isZeroComplex,
  ZERO,
} from '../../math/complex';
import type { FactoredPolynomial, Root } from '../../math/polynomial/polynomial';
import { areRootsAccurate, solvePolynomial } from '../../math/polynomial/roots';
import { convertFromScaled } from '../../math/scaledComplex';
import type { Task } from '../../scheduling/task';
import { hasRealGain, type RationalFunction } from '../rational/rationalFunction';

/** Root finding takes a time quadratic in the degree: about a tenth of a second at this one. */
export const MAX_DEGREE = 128;

/** With more zero coefficients than this, the terms evaluate much faster than the roots would. */
const MAX_MISSING_TERM_COUNT = 32;

/** Delays whose ratio needs a finer common period than this are unrelated. */
export const MAX_SAMPLE_COUNT = 1024;

function getCoefficient(rational: RationalFunction): Complex {
  const { re, im } = convertFromScaled(rational.gain);
  return { re, im: hasRealGain(rational) ? 0 : im };
}

/** Solves zᵏ = `root.value`. Returns null unless `root.period` is k times `period`. */
export function listRootsInZ(root: PeriodicRoot, period: number): Complex[] | null {
  const rootCount = Math.round(root.period / period);
  if (!isSameDelay(root.period, rootCount * period)) return null;
  if (rootCount === 1) return [root.value];
  const radius = getMagnitude(root.value) ** (1 / rootCount);
  const angle = getArgument(root.value);
  return range(rootCount).map((turnCount) =>
    createFromPolar(radius, (angle + turnCount * RADIANS_PER_TURN) / rootCount),
  );
}

/** Returns z^degree · `product` by its roots in z = e^(period·s), or null if they are not known. */
function convertToFactoredPolynomial(
  product: Factorization,
  period: number,
  degree: number,
): FactoredPolynomial | null {
  const roots: Root[] = [];
  for (const { periodicRoot, order } of product.irrationalFactors) {
    const values = periodicRoot && listRootsInZ(periodicRoot, period);
    if (!values) return null;
    roots.push(...values.map((value) => ({ value, multiplicity: order })));
  }
  const multiplicity = degree - Math.round(product.delay / period) - sumBy(roots, 'multiplicity');
  if (multiplicity < 0 || !hasConstantCoefficient(product)) return null;
  const leadingCoefficient = getCoefficient(product.rational);
  return { leadingCoefficient, roots: [...roots, { value: ZERO, multiplicity }] };
}

/**
 * Factors `terms`, of which the first is 1, by their roots in z = e^(sT). Returns null unless they
 * are a polynomial in 1/z that can be solved. `products` add up to the same sum, and resolve the
 * roots that fast sampling clusters around z = 1.
 */
export function* factorPolynomialInZ(
  terms: QuasiPolynomial,
  products: readonly Factorization[],
): Task<Factorization | null> {
  if (!terms.every(hasConstantCoefficient)) return null;
  const delays = terms.map(({ delay }) => delay);
  const maxDegree = Math.min(MAX_DEGREE, terms.length + MAX_MISSING_TERM_COUNT);
  const period = findCommonPeriod(delays, maxDegree);
  if (period === null) return null;

  const degree = Math.round(Math.max(...delays) / period);
  const polynomial = new Array<Complex>(degree + 1).fill(ZERO);
  for (const { rational, delay } of terms) {
    polynomial[degree - Math.round(delay / period)] = getCoefficient(rational);
  }
  if (!polynomial.every(isFiniteComplex) || isZeroComplex(polynomial[0])) return null;

  const factoredTerms = products.flatMap(
    (product) => convertToFactoredPolynomial(product, period, degree) ?? [],
  );
  const isFactored = factoredTerms.length === products.length;
  const roots = yield* solvePolynomial(polynomial, isFactored ? factoredTerms : []);
  if (!areRootsAccurate(polynomial, roots)) return null;
  const irrationalFactors = roots.map(({ value, multiplicity }) => ({
    ...createPeriodicFunction({ value, period }),
    order: multiplicity,
    isInverted: false,
  }));
  return { ...UNIT_FACTORIZATION, irrationalFactors };
}

/**
 * Returns T if H is a function of z = e^(sT) alone, other than a power of z, and otherwise null.
 * `writtenDelays` are those of the exponentials in the expression.
 */
export function findSamplePeriod(
  factorization: Factorization,
  writtenDelays: readonly number[],
): number | null {
  const { irrationalFactors } = factorization;
  const isFunctionOfZ =
    irrationalFactors.length > 0 &&
    hasConstantCoefficient(factorization) &&
    irrationalFactors.every(({ terms }) => terms?.every(hasConstantCoefficient));
  return isFunctionOfZ ? findCommonPeriod(writtenDelays, MAX_SAMPLE_COUNT) : null;
}
