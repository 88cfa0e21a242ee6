import minBy from 'lodash/minBy';

import { createInitialRoots, iterateRoots, type RootEstimate } from './aberth';
import {
  createCompensatedEvaluator,
  createFactoredEvaluator,
  createPolynomialEvaluator,
  type PolynomialEvaluator,
} from './evaluators';
import {
  deflatePolynomial,
  expandRoots,
  type FactoredPolynomial,
  listRootValues,
  type Polynomial,
  type Root,
} from './polynomial';
import { findRepeatedRoots, isRoot, REPEATED_ROOT_TOLERANCE } from './repeatedRoots';
import type { Task } from '../../scheduling/task';
import {
  conjugateComplex,
  createComplex,
  getDistance,
  getMagnitude,
  isZeroComplex,
  ZERO,
} from '../complex';

/** Relative error radius up to which a root needs no refinement in higher precision. */
const WELL_CONDITIONED_RADIUS = 1e-13;

/** Damping ratio above which the real part of a root is never treated as roundoff. */
const AXIS_DISTANCE = 1e-9;

/** Relative error of a coefficient rebuilt from the roots; keeps a response within 1e-8 dB. */
const RECONSTRUCTION_TOLERANCE = 1e-10;

function isRealPolynomial(polynomial: Polynomial): boolean {
  return polynomial.every(({ im }) => im === 0);
}

function createSimpleRoot(re: number, im = 0): Root {
  return { value: createComplex(re, im), multiplicity: 1 };
}

/** Solves z² − 2·mean·z + product = 0 without subtracting nearly equal numbers. */
function solveRealQuadratic(mean: number, product: number): Root[] {
  const discriminant = mean * mean - product;
  if (Math.abs(discriminant) <= REPEATED_ROOT_TOLERANCE * product) {
    return [{ value: createComplex(mean), multiplicity: 2 }];
  }
  const offset = Math.sqrt(Math.abs(discriminant));
  if (discriminant < 0) return [createSimpleRoot(mean, offset), createSimpleRoot(mean, -offset)];
  const largerRoot = mean < 0 ? mean - offset : mean + offset;
  return [createSimpleRoot(largerRoot), createSimpleRoot(product / largerRoot)];
}

/** Returns whether multiplying out `roots` gives back the coefficients of `polynomial`. */
export function areRootsAccurate(polynomial: Polynomial, roots: readonly Root[]): boolean {
  const expansion = expandRoots(polynomial[polynomial.length - 1], roots);
  return polynomial.every((coefficient, power) => {
    const error = getDistance(coefficient, expansion.polynomial[power]);
    return error <= RECONSTRUCTION_TOLERANCE * expansion.bounds[power];
  });
}

function* estimateRoots(polynomial: Polynomial): Task<RootEstimate[]> {
  return yield* iterateRoots(createPolynomialEvaluator(polynomial), createInitialRoots(polynomial));
}

function isWellConditioned({ value, errorRadius }: RootEstimate): boolean {
  return errorRadius <= WELL_CONDITIONED_RADIUS * getMagnitude(value);
}

function* refineEstimates(
  evaluate: PolynomialEvaluator,
  estimates: RootEstimate[],
): Task<RootEstimate[]> {
  if (estimates.every(isWellConditioned)) return estimates;
  return yield* iterateRoots(
    evaluate,
    estimates.map(({ value }) => value),
  );
}

function* refineSimpleRoots(polynomial: Polynomial, estimates: RootEstimate[]): Task<Root[]> {
  const refined = yield* refineEstimates(createCompensatedEvaluator(polynomial), estimates);
  return refined.map(({ value }) => ({ value, multiplicity: 1 }));
}

/**
 * Makes the roots of a real polynomial exactly real or exactly conjugate, by averaging each with the
 * conjugate of the root nearest to its own conjugate. For a real root that is the root itself.
 */
function symmetrizeRoots(polynomial: Polynomial, roots: Root[]): Root[] {
  if (!isRealPolynomial(polynomial)) return roots;
  const values = roots.map(({ value }) => value);
  return roots.map(({ value, multiplicity }) => {
    const conjugate = conjugateComplex(value);
    const nearest = minBy(values, (other) => getDistance(other, conjugate)) ?? value;
    const mean = createComplex((value.re + nearest.re) / 2, (value.im - nearest.im) / 2);
    return { value: mean, multiplicity };
  });
}

/** Returns the estimates from the factored `terms` if all are well conditioned in that form. */
function* estimateSumRoots(
  polynomial: Polynomial,
  terms: readonly FactoredPolynomial[],
): Task<RootEstimate[]> {
  const estimates = yield* estimateRoots(polynomial);
  if (terms.length === 0) return estimates;
  const refined = yield* refineEstimates(createFactoredEvaluator(terms), estimates);
  return refined.every(isWellConditioned) ? refined : estimates;
}

function* solveIteratively(
  polynomial: Polynomial,
  terms: readonly FactoredPolynomial[],
): Task<Root[]> {
  const estimates = yield* estimateSumRoots(polynomial, terms);
  const illConditioned = estimates.filter((estimate) => !isWellConditioned(estimate));
  const repeatedRoots = findRepeatedRoots(polynomial, illConditioned);
  if (repeatedRoots.length > 0) {
    const quotient = listRootValues(repeatedRoots).reduce(deflatePolynomial, polynomial);
    const simpleRoots = yield* refineSimpleRoots(quotient, yield* estimateRoots(quotient));
    const roots = symmetrizeRoots(polynomial, [...repeatedRoots, ...simpleRoots]);
    if (areRootsAccurate(polynomial, roots)) return roots;
  }
  return symmetrizeRoots(polynomial, yield* refineSimpleRoots(polynomial, estimates));
}

/** Moves a root onto the imaginary axis when rounding could account for its real part. */
function snapToImaginaryAxis(polynomial: Polynomial, root: Root): Root {
  if (Math.abs(root.value.re) > AXIS_DISTANCE * Math.abs(root.value.im)) return root;
  const projection = createComplex(0, root.value.im);
  const isOnAxis = isRoot(createPolynomialEvaluator(polynomial), projection);
  return isOnAxis ? { value: projection, multiplicity: root.multiplicity } : root;
}

function* findNonZeroRoots(
  polynomial: Polynomial,
  terms: readonly FactoredPolynomial[],
): Task<Root[]> {
  const degree = polynomial.length - 1;
  if (degree === 0) return [];
  if (degree > 2 || !isRealPolynomial(polynomial))
    return yield* solveIteratively(polynomial, terms);

  const constant = polynomial[0].re / polynomial[degree].re;
  if (degree === 1) return [createSimpleRoot(-constant)];
  return solveRealQuadratic(-polynomial[1].re / polynomial[2].re / 2, constant);
}

/**
 * Returns the distinct roots, in no particular order. The coefficients must be finite and the
 * leading one non-zero. A root within roundoff of an axis lies exactly on it. In a dense
 * cluster of high degree the roots can be inaccurate, which `areRootsAccurate` detects. `terms`,
 * if given, add up to a multiple of `polynomial`.
 */
export function* solvePolynomial(
  polynomial: Polynomial,
  terms: readonly FactoredPolynomial[] = [],
): Task<Root[]> {
  const originMultiplicity = polynomial.findIndex((coefficient) => !isZeroComplex(coefficient));
  const quotient = polynomial.slice(originMultiplicity);
  const quotientTerms = originMultiplicity === 0 ? terms : [];
  const roots = (yield* findNonZeroRoots(quotient, quotientTerms)).map((root) =>
    snapToImaginaryAxis(quotient, root),
  );
  if (originMultiplicity > 0) {
    roots.push({ value: ZERO, multiplicity: originMultiplicity });
  }
  return roots;
}
