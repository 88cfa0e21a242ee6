import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import uniqWith from 'lodash/uniqWith';

import {
  createIrrationalFactorization,
  createRationalFactorization,
  divideFactorizations,
  type Factorization,
  hasClosedForm,
  INFINITE_FACTORIZATION,
  type IrrationalFactor,
  isInfinite,
  isNonZero,
  isSameFunction,
  multiplyFactorizations,
  UNIT_FACTORIZATION,
  ZERO_FACTORIZATION,
} from './factorization';
import type { AdditionContext } from './factorizationContext';
import { factorPolynomialInZ } from './polynomialsInZ';
import { combineTerms, type DelayedRational, multiplyTerms } from './quasiPolynomial';
import { createSumLogarithm } from './sumLogarithm';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import { hasRealCoefficients, listPoles, mergeCancelledPoles } from '../rational/rationalFunction';
import { collectTerms } from '../rational/rationalSum';

/** Terms times roots. Over a common denominator each term has the roots of all the others. */
const MAX_COMMON_DENOMINATOR_SIZE = 2048;

/** The most terms into which a product of sums is multiplied out. */
const MAX_EXPANDED_TERM_COUNT = 512;

function convertTerm({ rational, delay }: DelayedRational): Factorization {
  return createRationalFactorization(rational, delay);
}

function listCommonIrrationalFactors(terms: readonly Factorization[]): IrrationalFactor[] {
  const factorLists = terms.map(({ irrationalFactors }) => irrationalFactors);
  const analyticFactors = factorLists.flat().filter(({ isAnalytic }) => isAnalytic);
  return uniqWith(analyticFactors, isSameFunction).flatMap((factor) => {
    const orders = factorLists.map(
      (factors) => factors.find((other) => isSameFunction(other, factor))?.order ?? 0,
    );
    const order = Math.min(...orders);
    return order === 0 ? [] : { ...factor, order };
  });
}

/** Returns the common denominator of `terms`, the factors that all share, and their least delay. */
function findCommonFactor(terms: readonly Factorization[]): Factorization {
  const rationals = terms.map(({ rational }) => rational);
  const size = terms.length * sumBy(rationals, ({ factors }) => factors.length);
  const factors = size > MAX_COMMON_DENOMINATOR_SIZE ? [] : collectTerms(rationals).commonFactors;
  return {
    rational: { ...UNIT_FACTORIZATION.rational, factors },
    delay: Math.min(...terms.map(({ delay }) => delay)),
    irrationalFactors: listCommonIrrationalFactors(terms),
    cancelledFactors: [],
  };
}

/** Keeps only the cancellations of `sources`: those that rearranging a sum causes hide no mode. */
function inheritCancellations(
  product: Factorization,
  sources: readonly Factorization[],
): Factorization {
  const cancelledPoles = mergeCancelledPoles(sources.map(({ rational }) => rational));
  return {
    ...product,
    rational: { ...product.rational, cancelledPoles },
    cancelledFactors: sources.flatMap(({ cancelledFactors }) => cancelledFactors),
  };
}

function divideTerms(terms: readonly Factorization[], divisor: Factorization): Factorization[] {
  return terms.map((term) => inheritCancellations(divideFactorizations(term, divisor), []));
}

function isAnalyticProduct({ rational, irrationalFactors }: Factorization): boolean {
  return (
    rational.factors.every(({ root, order }) => order > 0 || root.re <= 0) &&
    irrationalFactors.every(({ order, isAnalytic }) => order > 0 && isAnalytic)
  );
}

/** Multiplies out a sum of analytic products. Returns null unless it is a small quasi-polynomial. */
function* expandProducts(
  products: readonly Factorization[],
  { sumContext }: AdditionContext,
): Task<Factorization[] | null> {
  if (products.some(({ rational }) => listPoles(rational).length > 0)) return null;
  const expandedTerms: DelayedRational[] = [];
  for (const product of products) {
    let expansion: DelayedRational[] = [UNIT_FACTORIZATION];
    for (const { terms, order } of product.irrationalFactors) {
      for (let repeatIndex = 0; repeatIndex < order; repeatIndex++) {
        if (!terms || expansion.length * terms.length > MAX_EXPANDED_TERM_COUNT) return null;
        const pairs = expansion.flatMap((left) => terms.map((right) => multiplyTerms(left, right)));
        expansion = (yield* combineTerms(pairs, sumContext)).sums;
        yield UNKNOWN_PROGRESS;
      }
    }
    expandedTerms.push(...expansion.map((term) => multiplyTerms(term, product)));
  }
  const { sums, isSolved } = yield* combineTerms(expandedTerms, sumContext);
  return isSolved ? sums.map(convertTerm) : null;
}

/** Adds terms from which the common factor is removed. */
function* addNumerators(
  numerators: readonly Factorization[],
  context: AdditionContext,
): Task<Factorization> {
  const isAnalytic = numerators.every(isAnalyticProduct);
  const expansion = isAnalytic ? yield* expandProducts(numerators, context) : null;
  if (!expansion) {
    const logarithm = createSumLogarithm(numerators, numerators, context);
    const isReal = numerators.every(({ rational }) => hasRealCoefficients(rational));
    return createIrrationalFactorization({ logarithm, isAnalytic: isAnalytic && isReal });
  }
  if (expansion.length <= 1) return expansion[0] ?? ZERO_FACTORIZATION;

  const [{ rational, delay }] = expansion;
  const scale = createRationalFactorization({ ...rational, factors: [] }, delay);
  const terms = divideTerms(expansion, scale);
  const products = divideTerms(numerators, scale);
  const monicSum =
    (yield* factorPolynomialInZ(terms, products)) ??
    createIrrationalFactorization({
      logarithm: createSumLogarithm(products, terms, context),
      isAnalytic,
      terms,
    });
  return multiplyFactorizations(scale, monicSum);
}

/** Writes a sum as a product: by its zeros in s or in z where they can be found. */
export function* addFactorizations(
  writtenTerms: readonly Factorization[],
  context: AdditionContext,
): Task<Factorization> {
  if (writtenTerms.some(isInfinite)) return INFINITE_FACTORIZATION;
  const [closedForms, otherTerms] = partition(writtenTerms.filter(isNonZero), hasClosedForm);
  const { sums, isSolved } = yield* combineTerms(closedForms, context.sumContext);
  context.hasUnsolvedSum ||= !isSolved;
  const terms = [...sums.map(convertTerm), ...otherTerms];
  if (terms.length <= 1) return terms[0] ?? ZERO_FACTORIZATION;

  const commonFactor = findCommonFactor(terms);
  const sum = yield* addNumerators(divideTerms(terms, commonFactor), context);
  return inheritCancellations(multiplyFactorizations(commonFactor, sum), terms);
}
