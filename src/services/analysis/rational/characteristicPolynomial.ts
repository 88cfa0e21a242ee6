import minBy from 'lodash/minBy';
import without from 'lodash/without';

import { removeRoundoff, solveProductSum, type SumSolution } from './productSum';
import { createMonomial, type LinearFactor, type RationalFunction } from './rationalFunction';
import { collectTerms } from './rationalSum';
import {
  addComplex,
  type Complex,
  createComplex,
  divideComplex,
  getDistance,
  getMagnitude,
  isNanComplex,
  multiplyComplex,
  negateComplex,
  ONE,
  scaleComplex,
  subtractComplex,
  ZERO,
} from '../../math/complex';
import type { Root } from '../../math/polynomial/polynomial';
import {
  convertFromScaled,
  createScaled,
  multiplyScaled,
  raiseScaled,
} from '../../math/scaledComplex';
import type { Task } from '../../scheduling/task';

/**
 * The offset of a closed-loop pole from a root of H, relative to the distance of the other roots,
 * up to which two terms of its series are exact but for rounding.
 */
const MAX_RELATIVE_OFFSET = 1e-5;

/**
 * With H = (s − root)^order · G(s), 1 + H is 0 at root + δ·(1 − order·δ·G′/G), where δ = −G^−order
 * and `order` is ±1. Returns null if δ is too large for that series.
 */
function findPoleNear(openLoop: RationalFunction, factor: LinearFactor): Complex | null {
  let cofactor = openLoop.gain;
  let logDerivative = ZERO;
  let logDerivativeBound = 0;
  for (const { root, order } of without(openLoop.factors, factor)) {
    const distance = subtractComplex(factor.root, root);
    const term = divideComplex(createComplex(order), distance);
    cofactor = multiplyScaled(cofactor, raiseScaled(createScaled(distance), order));
    logDerivative = addComplex(logDerivative, term);
    logDerivativeBound += getMagnitude(term);
  }
  const quotient = convertFromScaled(raiseScaled(cofactor, -factor.order));
  if (!(getMagnitude(quotient) * logDerivativeBound < MAX_RELATIVE_OFFSET)) return null;

  const offset = removeRoundoff(negateComplex(quotient), getMagnitude(quotient));
  const correction = multiplyComplex(offset, removeRoundoff(logDerivative, logDerivativeBound));
  const ratio = subtractComplex(ONE, scaleComplex(correction, factor.order));
  return addComplex(factor.root, multiplyComplex(offset, ratio));
}

/**
 * An extreme gain leaves a closed-loop pole so near an undamped zero or pole of H that the rounded
 * coefficients lose its real part, which decides the stability.
 */
function refinePolesNearAxis(openLoop: RationalFunction, poles: readonly Root[]): Root[] {
  const refinedPoles = [...poles];
  for (const factor of openLoop.factors) {
    const isUndamped = factor.root.re === 0 && factor.root.im !== 0;
    const value = isUndamped && Math.abs(factor.order) === 1 && findPoleNear(openLoop, factor);
    if (!value) continue;
    const nearest = minBy(poles, (pole) => getDistance(pole.value, value));
    if (nearest?.multiplicity === 1)
      refinedPoles[poles.indexOf(nearest)] = { value, multiplicity: 1 };
  }
  return refinedPoles;
}

/** Factors the numerator plus the denominator of H. Its roots are the poles of H/(1 + H). */
export function* factorCharacteristicPolynomial(openLoop: RationalFunction): Task<SumSolution> {
  const { products } = collectTerms([createMonomial(ONE, 0), openLoop]);
  const solution = yield* solveProductSum(products);
  if (solution.status !== 'solved') return solution;
  if (solution.roots.some(({ value }) => isNanComplex(value))) return { status: 'outOfRange' };
  return { ...solution, roots: refinePolesNearAxis(openLoop, solution.roots) };
}
