import without from 'lodash/without';

import { CANCELLATION_TOLERANCE, type Product } from './productSum';
import { isSameRoot } from './rationalFunction';
import { addComplex, getMagnitude, ONE } from '../../math/complex';
import { convertFromScaled, divideScaled, multiplyScaled } from '../../math/scaledComplex';

/** A polynomial in both of its forms: as written, and by its roots. */
export interface SolvedSum {
  readonly terms: readonly Product[];
  readonly product: Product;
}

function hasSameRoots(left: Product, right: Product): boolean {
  return (
    left.degree === right.degree &&
    left.roots.every(({ value, multiplicity }) =>
      right.roots.some(
        (root) => root.multiplicity === multiplicity && isSameRoot(root.value, value),
      ),
    )
  );
}

function areOpposite(left: Product, right: Product): boolean {
  if (!hasSameRoots(left, right)) return false;
  const ratio = convertFromScaled(divideScaled(left.gain, right.gain));
  return getMagnitude(addComplex(ratio, ONE)) < CANCELLATION_TOLERANCE;
}

function removeOppositePairs(terms: readonly Product[]): Product[] {
  return terms.reduce<Product[]>((remaining, term) => {
    const opposite = remaining.find((other) => areOpposite(other, term));
    return opposite ? without(remaining, opposite) : [...remaining, term];
  }, []);
}

/**
 * Writes one of `terms` as the sum that it came from, if that leaves fewer terms. The numerator
 * (D + N) − N of 1 − L/(1 + L) then is exactly D, however small D is beside N.
 */
export function cancelSolvedTerms(
  terms: readonly Product[],
  solvedSums: readonly SolvedSum[],
): readonly Product[] {
  for (const sum of solvedSums) {
    const match = terms.find((term) => hasSameRoots(term, sum.product));
    if (!match) continue;
    const ratio = divideScaled(match.gain, sum.product.gain);
    const writtenTerms = sum.terms.map((term) => ({
      ...term,
      gain: multiplyScaled(term.gain, ratio),
    }));
    const remaining = removeOppositePairs([...without(terms, match), ...writtenTerms]);
    if (remaining.length < terms.length) return remaining;
  }
  return terms;
}
