/** Wynn's epsilon algorithm, by which QUADPACK extrapolates the parts of an improper integral. */
import { getMaxTruncationError } from './adaptiveSimpson';
import type { Task } from '../../scheduling/task';
import {
  addComplex,
  type Complex,
  divideComplex,
  getDistance,
  getMagnitude,
  isFiniteComplex,
  ONE,
  subtractComplex,
  ZERO,
} from '../complex';
import { addTotals, type Total, ZERO_TOTAL } from '../summation';

interface SeriesOptions {
  /** Relative to the sum of the terms' magnitudes. */
  readonly tolerance: number;
  readonly maxTermCount: number;
  /** The algorithm also sums a divergent series, so no limit counts while terms grow faster. */
  readonly maxTermRatio: number;
}

/** Successive limits must agree over this fraction of the terms, which exposes a slow drift. */
const AGREEMENT_FRACTION = 1 / 3;
const MIN_AGREEMENT_COUNT = 3;

/** Limits that share their roundoff agree better than they are right, by up to this factor. */
const SAFETY_FACTOR = 2;

/** Returns the next ascending diagonal of the epsilon table. Its even entries estimate the limit. */
function extendDiagonal(diagonal: readonly Complex[], partialSum: Complex): Complex[] {
  const next = [partialSum];
  for (let index = 0; index < diagonal.length; index++) {
    const reciprocal = divideComplex(ONE, subtractComplex(next[index], diagonal[index]));
    if (!isFiniteComplex(reciprocal)) break;
    next.push(addComplex(diagonal[index - 1] ?? ZERO, reciprocal));
  }
  return next;
}

/** Returns the sum of an infinite series, or null if a term is null or no limit emerges. */
export function* extrapolateSeries(
  computeTerm: (index: number) => Task<Total | null>,
  { tolerance, maxTermCount, maxTermRatio }: SeriesOptions,
): Task<Total | null> {
  const limits: Complex[] = [];
  let diagonal: Complex[] = [];
  let partialSum = ZERO_TOTAL;
  let previousTerm = ZERO_TOTAL;
  while (limits.length < maxTermCount) {
    const term = yield* computeTerm(limits.length);
    if (!term) return null;
    const isGrowing = term.magnitude > maxTermRatio * previousTerm.magnitude;
    previousTerm = term;
    partialSum = addTotals(partialSum, term);
    diagonal = extendDiagonal(diagonal, partialSum.value);
    const value = diagonal[2 * Math.floor((diagonal.length - 1) / 2)];
    limits.push(value);
    if (isGrowing || limits.length <= MIN_AGREEMENT_COUNT) continue;

    const count = Math.max(Math.ceil(AGREEMENT_FRACTION * limits.length), MIN_AGREEMENT_COUNT);
    const spread = Math.max(...limits.slice(-count).map((limit) => getDistance(limit, value)));
    // The remainder follows from the ratio of the last terms, and so magnifies their roundoff.
    const remainderRatio = getDistance(value, partialSum.value) / (term.magnitude || Infinity);
    const error = partialSum.error + 2 * remainderRatio * (1 + remainderRatio) * term.error;
    const magnitude = Math.max(getMagnitude(value), partialSum.magnitude);
    if (spread <= getMaxTruncationError({ value, error, magnitude }, tolerance)) {
      return { value, error: error + SAFETY_FACTOR * spread, magnitude };
    }
  }
  return null;
}
