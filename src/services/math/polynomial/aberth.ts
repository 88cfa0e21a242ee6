/** The Aberth–Ehrlich iteration for all roots of a polynomial, with Bini's initial values. */
import range from 'lodash/range';

import type { PolynomialEvaluator } from './evaluators';
import type { Polynomial } from './polynomial';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import { RADIANS_PER_TURN } from '../angles';
import { type Complex, createComplex, divideComplex, getMagnitude } from '../complex';

export interface RootEstimate {
  readonly value: Complex;
  /** First-order distance by which rounding in the evaluation can displace the root. */
  readonly errorRadius: number;
}

/** Sweeps over all roots. Simple roots need about 6; a cluster converges only linearly. */
const MAX_SWEEP_COUNT = 80;

/** Relative size of a residual or a step that is roundoff. */
const CONVERGENCE_TOLERANCE = 2 * Number.EPSILON;

/** Of the distance to the other roots. Only after a smaller correction is the convergence cubic. */
const SEPARATION_FRACTION = 0.2;

/** Radians. Keeps initial values off the real axis, which a real iteration could not leave. */
const INITIAL_ANGLE = 0.7;

/**
 * Places initial values on circles whose radii are the slopes of the Newton polygon, the upper
 * convex hull of (k, ln|aₖ|), so that roots many decades apart each start at their own scale.
 * The constant and leading coefficients must be non-zero.
 */
export function createInitialRoots(polynomial: Polynomial): Complex[] {
  const logMagnitudes = polynomial.map((coefficient) => Math.log(getMagnitude(coefficient)));
  const roots: Complex[] = [];
  while (roots.length < polynomial.length - 1) {
    const startPower = roots.length;
    const slopes = logMagnitudes
      .slice(startPower + 1)
      .map((logMagnitude, index) => (logMagnitude - logMagnitudes[startPower]) / (index + 1));
    const maxSlope = Math.max(...slopes);
    // A coefficient that has overflowed gives NaN slopes, and then NaN roots.
    const rootCount = Math.max(1, slopes.lastIndexOf(maxSlope) + 1);
    const radius = Math.exp(-maxSlope);
    for (let index = 0; index < rootCount; index++) {
      const angle = INITIAL_ANGLE + 2 * startPower + (RADIANS_PER_TURN * index) / rootCount;
      roots.push(createComplex(radius * Math.cos(angle), radius * Math.sin(angle)));
    }
  }
  return roots;
}

/** Returns Σ 1/(roots[rootIndex] − other root). */
function sumReciprocalDistances(roots: readonly Complex[], rootIndex: number): Complex {
  const { re: x, im: y } = roots[rootIndex];
  let re = 0;
  let im = 0;
  for (let index = 0; index < roots.length; index++) {
    const other = roots[index];
    const deltaRe = x - other.re;
    const deltaIm = y - other.im;
    const squaredDistance = deltaRe * deltaRe + deltaIm * deltaIm;
    if (squaredDistance === 0) continue;
    re += deltaRe / squaredDistance;
    im -= deltaIm / squaredDistance;
  }
  return { re, im };
}

/**
 * Refines the roots at `indices` together, and yields between sweeps. A root has converged once its
 * Newton correction is roundoff, or within the distance `tolerance`.
 */
export function* iterateRoots(
  evaluate: PolynomialEvaluator,
  initialRoots: readonly Complex[],
  tolerance = 0,
  indices: readonly number[] = range(initialRoots.length),
): Task<RootEstimate[]> {
  const { hypot } = Math;
  const roots = initialRoots.slice();
  const errorRadii = roots.map(() => Infinity);

  /** Returns whether the root needs a further step. */
  function stepRoot(index: number): boolean {
    const root = roots[index];
    const { value, derivative, bound } = evaluate(root);
    const residual = hypot(value.re, value.im);
    const slope = hypot(derivative.re, derivative.im);
    errorRadii[index] = (Number.EPSILON * bound) / slope;
    if (residual <= CONVERGENCE_TOLERANCE * bound) return false;

    const sum = sumReciprocalDistances(roots, index);
    const step = divideComplex(value, {
      re: derivative.re - (value.re * sum.re - value.im * sum.im),
      im: derivative.im - (value.re * sum.im + value.im * sum.re),
    });
    if (!Number.isFinite(step.re + step.im)) return false;
    roots[index] = { re: root.re - step.re, im: root.im - step.im };
    const maxError = Math.min(tolerance, SEPARATION_FRACTION / hypot(sum.re, sum.im));
    return residual > slope * (maxError + CONVERGENCE_TOLERANCE * hypot(root.re, root.im));
  }

  let activeIndices = indices.filter(stepRoot);
  for (let sweepCount = 1; sweepCount < MAX_SWEEP_COUNT && activeIndices.length > 0; sweepCount++) {
    yield UNKNOWN_PROGRESS;
    activeIndices = activeIndices.filter(stepRoot);
  }
  return roots.map((value, index) => ({ value, errorRadius: errorRadii[index] }));
}
