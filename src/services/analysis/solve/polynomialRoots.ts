/** Finds the roots of a polynomial in doubles, then polishes and bounds each in decimals. */
import range from 'lodash/range';

import type { DecimalPolynomial } from './expandPolynomial';
import type { Solution } from './solution';
import * as double from '../../math/complex';
import {
  addComplex,
  createReal,
  type DecimalComplex,
  divideComplex,
  getLog10Magnitude,
  isFiniteComplex,
  multiplyComplex,
  scaleComplex,
  subtractComplex,
  ZERO,
} from '../../math/decimal/complex';
import { addLogs, createDecimal, LOG_ROUNDOFF_RATIO } from '../../math/decimal/decimal';
import { createExactValue, getDoubleError } from '../../math/decimal/decimalValue';
import type { Root } from '../../math/polynomial/polynomial';
import { solvePolynomial } from '../../math/polynomial/roots';
import { mapProgress, UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';

interface BoundedRoot extends Root {
  readonly error: number;
}

/** Newton's method doubles the digits with each step, so this many turn two into all. */
const MAX_NEWTON_STEP_COUNT = 8;

/** After a relative step below 10 to this power, a root has twice the digits of a double. */
const LOG_FINAL_STEP_RATIO = -17;

/** Relative. With a larger error, the root in doubles was too far off to be polished. */
const MAX_ROOT_ERROR = 1e-6;

/** Returns the first `count` Taylor coefficients at `center`, by repeated synthetic division. */
function* expandAround(
  coefficients: readonly DecimalComplex[],
  center: DecimalComplex,
  count: number,
): Task<DecimalComplex[]> {
  const taylor = [...coefficients];
  for (let order = 0; order < count; order++) {
    for (let power = taylor.length - 2; power >= order; power--) {
      taylor[power] = addComplex(taylor[power], multiplyComplex(taylor[power + 1], center));
    }
    yield UNKNOWN_PROGRESS;
  }
  return taylor.slice(0, count);
}

/** A root of multiplicity m is a simple root of derivative m - 1, where Newton's method converges. */
function* polishRoot(
  polynomial: DecimalPolynomial,
  initialRoot: DecimalComplex,
  multiplicity: number,
): Task<BoundedRoot> {
  const coefficients = polynomial.map(({ value }) => value);
  let z = initialRoot;
  let taylor = yield* expandAround(coefficients, z, multiplicity + 1);
  for (let stepCount = 0; stepCount < MAX_NEWTON_STEP_COUNT; stepCount++) {
    const slope = scaleComplex(taylor[multiplicity], createDecimal(multiplicity));
    const step = divideComplex(taylor[multiplicity - 1], slope);
    if (!isFiniteComplex(step)) break;
    z = subtractComplex(z, step);
    taylor = yield* expandAround(coefficients, z, multiplicity + 1);
    if (getLog10Magnitude(step) <= getLog10Magnitude(z) + LOG_FINAL_STEP_RATIO) break;
  }

  // Fujiwara's bound on the m roots nearest to z. Inexact coefficients add to the constant term.
  const logSizes = taylor.map(getLog10Magnitude);
  for (const [power, { logError, logMagnitude }] of polynomial.entries()) {
    if (logError <= logMagnitude + LOG_ROUNDOFF_RATIO / 2) continue;
    logSizes[0] = addLogs(logSizes[0], logError + (power && power * getLog10Magnitude(z)));
  }
  const radii = range(multiplicity).map(
    (order) => 2 * 10 ** ((logSizes[order] - logSizes[multiplicity]) / (multiplicity - order)),
  );
  const [re, im] = [z.re.toNumber(), z.im.toNumber()];
  const radius = Math.max(...radii);
  const minPart = Math.max(radius, Number.EPSILON * Math.hypot(re, im));
  const value = { re: Math.abs(re) > minPart ? re : 0, im: Math.abs(im) > minPart ? im : 0 };
  return { value, multiplicity, error: radius + getDoubleError(value) };
}

/** Returns null unless every root is accurate and distinct from the others. */
function* findRootsAround(
  polynomial: DecimalPolynomial,
  center: DecimalComplex,
): Task<BoundedRoot[] | null> {
  const coefficients = polynomial.map(({ value }) => value);
  const shifted = yield* expandAround(coefficients, center, coefficients.length);
  const monic = shifted
    .map((coefficient) => divideComplex(coefficient, shifted[shifted.length - 1]))
    .map(({ re, im }) => double.createComplex(re.toNumber(), im.toNumber()));
  if (!monic.every(double.isFiniteComplex)) return null;

  const estimates = yield* solvePolynomial(monic);
  const roots: BoundedRoot[] = [];
  for (const { value, multiplicity } of estimates) {
    const offset = { re: createDecimal(value.re), im: createDecimal(value.im) };
    const root = yield* mapProgress(
      polishRoot(polynomial, addComplex(center, offset), multiplicity),
      () => roots.length / estimates.length,
    );
    const magnitude = double.getMagnitude(root.value);
    const isAccurate =
      root.error <= MAX_ROOT_ERROR * magnitude || (magnitude === 0 && root.error < 1);
    const isDistinct = roots.every(
      (other) => double.getDistance(other.value, root.value) > other.error + root.error,
    );
    if (!isAccurate || !isDistinct) return null;
    roots.push(root);
  }
  return roots;
}

/** Returns every distinct root of a polynomial of degree 1 or more, or null if doubles cannot. */
export function* findAllRoots(polynomial: DecimalPolynomial): Task<Solution[] | null> {
  const degree = polynomial.length - 1;
  // About the mean of its roots, a polynomial such as (1 + x)⁶⁰ - 2 is far better conditioned.
  const mean = divideComplex(
    polynomial[degree - 1].value,
    multiplyComplex(polynomial[degree].value, createReal(-degree)),
  );
  const roots =
    (yield* findRootsAround(polynomial, ZERO)) ?? (yield* findRootsAround(polynomial, mean));
  if (!roots) return null;
  return roots.map(({ value, error, multiplicity }) => ({
    value: { ...createExactValue(value.re, value.im), error: String(error) },
    multiplicity,
  }));
}
