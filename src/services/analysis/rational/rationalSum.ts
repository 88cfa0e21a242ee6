import sumBy from 'lodash/sumBy';
import uniqWith from 'lodash/uniqWith';

import { MAX_DEGREE, type Product, solveProductSum } from './productSum';
import {
  createFromZeros,
  createMonomial,
  getOrderAt,
  isSameRoot,
  isZeroFunction,
  type LinearFactor,
  listPoles,
  mergeCancelledPoles,
  multiplyRationals,
  type RationalFunction,
} from './rationalFunction';
import { cancelSolvedTerms, type SolvedSum } from './solvedSums';
import { ONE, ZERO } from '../../math/complex';
import type { Task } from '../../scheduling/task';

/** A sum written as Π commonFactors · Σ products, where each product is a polynomial. */
interface CollectedSum {
  readonly commonFactors: readonly LinearFactor[];
  readonly products: readonly Product[];
  /** The highest degree among `products`. */
  readonly degree: number;
}

/** Takes out the least common denominator, and the zeros that all terms share. */
export function collectTerms(terms: readonly RationalFunction[]): CollectedSum {
  const distinctFactors = uniqWith(
    terms.flatMap(({ factors }) => factors),
    (left, right) => isSameRoot(left.root, right.root),
  );
  const commonFactors = distinctFactors.map(({ root, isInverted }) => ({
    root,
    order: Math.min(...terms.map((term) => getOrderAt(term, root))),
    isInverted,
  }));
  const products = terms
    .filter((term) => !isZeroFunction(term))
    .map((term) => {
      const roots = commonFactors
        .map(({ root, order }) => ({ value: root, multiplicity: getOrderAt(term, root) - order }))
        .filter(({ multiplicity }) => multiplicity > 0);
      return { gain: term.gain, roots, degree: sumBy(roots, (root) => root.multiplicity) };
    });
  return {
    commonFactors: commonFactors.filter(({ order }) => order !== 0),
    products,
    degree: Math.max(0, ...products.map(({ degree }) => degree)),
  };
}

/** What the sums of one expression share. */
export interface SumContext {
  /** Limits the root finding. A polynomial costs the square of its degree. */
  remainingCost: number;
  readonly solvedSums: SolvedSum[];
}

/** Sum of squared degrees: two polynomials of the highest degree, or a ladder of 20 sections. */
const ROOT_FINDING_BUDGET = 9000;

export function createSumContext(): SumContext {
  return { remainingCost: ROOT_FINDING_BUDGET, solvedSums: [] };
}

/** Takes a time linear in the number of poles, where `collectTerms` takes a quadratic one. */
function countDistinctPoles(terms: readonly RationalFunction[]): number {
  return new Set(terms.flatMap(listPoles).map(({ value }) => `${value.re} ${value.im}`)).size;
}

/** Returns null when the zeros of the sum exceed the budget or cannot be found accurately. */
export function* addRationals(
  terms: readonly RationalFunction[],
  context: SumContext,
): Task<RationalFunction | null> {
  if (terms.length === 1) return terms[0];
  if (terms.length > MAX_DEGREE && countDistinctPoles(terms) > 2 * MAX_DEGREE) return null;
  const { commonFactors, products, degree } = collectTerms(terms);
  if (degree ** 2 > context.remainingCost) return null;
  context.remainingCost -= degree ** 2;

  const summands = cancelSolvedTerms(products, context.solvedSums);
  const solution = yield* solveProductSum(summands);
  if (solution.status === 'zero') return createMonomial(ZERO, 0);
  if (solution.status === 'outOfRange' || !solution.checkAccuracy()) return null;
  context.solvedSums.push({ terms: summands, product: solution });

  const { gain, factors } = multiplyRationals(
    { ...createMonomial(ONE, 0), factors: commonFactors },
    createFromZeros(solution.gain, solution.roots),
  );
  // A pole that the sum itself removes, as in s/(s − 1) − 1/(s − 1), meets no written zero.
  return { gain, factors, cancelledPoles: mergeCancelledPoles(terms) };
}
