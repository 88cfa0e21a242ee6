import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';

import {
  type Complex,
  createComplex,
  divideComplex,
  getDistance,
  getMagnitude,
  subtractComplex,
} from '../complex';
import type { RootEstimate } from './aberth';
import {
  createCompensatedEvaluator,
  createPolynomialEvaluator,
  type PolynomialEvaluator,
} from './evaluators';
import { differentiatePolynomial, type Polynomial, type Root } from './polynomial';

/** Relative change of the coefficients, a few roundings, within which roots count as repeated. */
export const REPEATED_ROOT_TOLERANCE = 16 * Number.EPSILON;

/** Error radii. Estimates of an m-fold root lie up to about 4m radii apart. */
const CLUSTER_RADIUS_FACTOR = 256;

/** Newton steps from the mean of a cluster, which is already close to its center. */
const MAX_NEWTON_STEP_COUNT = 12;

/** Returns the polynomial and its derivatives, indexed by derivative order. */
function listDerivatives(polynomial: Polynomial, count: number): Polynomial[] {
  const derivatives = [polynomial];
  while (derivatives.length < count) {
    derivatives.push(differentiatePolynomial(derivatives[derivatives.length - 1]));
  }
  return derivatives;
}

/** Tests whether the polynomial is 0 at `point` to within the rounding of its coefficients. */
export function isRoot(evaluate: PolynomialEvaluator, point: Complex): boolean {
  const { value, bound } = evaluate(point);
  return getMagnitude(value) <= REPEATED_ROOT_TOLERANCE * bound;
}

function applyNewton(evaluate: PolynomialEvaluator, start: Complex): Complex {
  let point = start;
  for (let stepIndex = 0; stepIndex < MAX_NEWTON_STEP_COUNT; stepIndex++) {
    const { value, derivative, bound } = evaluate(point);
    point = subtractComplex(point, divideComplex(value, derivative));
    if (getMagnitude(value) <= REPEATED_ROOT_TOLERANCE * bound) break;
  }
  return point;
}

/**
 * An m-fold root is a simple, hence well-conditioned, root of the derivative of order m − 1 at
 * which all lower derivatives vanish. `cluster` is sorted by distance from its first member.
 */
function findClusterRoot(polynomial: Polynomial, cluster: readonly Complex[]): Root | null {
  const derivatives = listDerivatives(polynomial, cluster.length);
  const evaluators = derivatives.map(createPolynomialEvaluator);
  for (let multiplicity = cluster.length; multiplicity >= 2; multiplicity--) {
    const members = cluster.slice(0, multiplicity);
    const mean = createComplex(meanBy(members, 're'), meanBy(members, 'im'));
    const value = applyNewton(evaluators[multiplicity - 1], mean);
    const isNearMean = getDistance(value, mean) <= getDistance(members[0], members[1]);
    const lowerEvaluators = evaluators.slice(0, multiplicity);
    if (isNearMean && lowerEvaluators.every((evaluate) => isRoot(evaluate, value))) {
      const evaluateAccurately = createCompensatedEvaluator(derivatives[multiplicity - 1]);
      return { value: applyNewton(evaluateAccurately, value), multiplicity };
    }
  }
  return null;
}

function sortByDistance(estimates: readonly RootEstimate[], point: Complex): RootEstimate[] {
  return sortBy(estimates, ({ value }) => getDistance(value, point));
}

function areIndistinguishable(left: RootEstimate, right: RootEstimate): boolean {
  const errorRadius = Math.min(left.errorRadius, right.errorRadius);
  return getDistance(left.value, right.value) <= CLUSTER_RADIUS_FACTOR * errorRadius;
}

/** Recovers the repeated roots, which rounding scatters into clusters of `estimates`. */
export function findRepeatedRoots(
  polynomial: Polynomial,
  estimates: readonly RootEstimate[],
): Root[] {
  const roots: Root[] = [];
  let pending = estimates;
  while (pending.length > 1) {
    const [first, ...others] = pending;
    const neighbors = others.filter((other) => areIndistinguishable(first, other));
    const cluster = [first, ...sortByDistance(neighbors, first.value)].map(({ value }) => value);
    const root = findClusterRoot(polynomial, cluster);
    if (root) roots.push(root);
    pending = root ? sortByDistance(pending, root.value).slice(root.multiplicity) : others;
  }
  return roots;
}
