/** The roots of D(s) + k·N(s) for a loop L = N/D, as the gain k varies. */
import dropRightWhile from 'lodash/dropRightWhile';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import zip from 'lodash/zip';

import type { PoleFamily, Region } from './poleFamily';
import {
  addComplex,
  type Complex,
  createComplex,
  divideComplex,
  getMagnitude,
  isZeroComplex,
  negateComplex,
  ONE,
  scaleComplex,
} from '../../math/complex';
import type { Interval } from '../../math/interval';
import { iterateRoots } from '../../math/polynomial/aberth';
import { createFactoredEvaluator } from '../../math/polynomial/evaluators';
import {
  expandRoots,
  type FactoredPolynomial,
  listRootValues,
} from '../../math/polynomial/polynomial';
import { solvePolynomial } from '../../math/polynomial/roots';
import { scaleByPowerOfTwo } from '../../math/scaledComplex';
import type { Task } from '../../scheduling/task';
import { factorCharacteristicPolynomial } from '../rational/characteristicPolynomial';
import { removeRoundoff, scaleRoots } from '../rational/productSum';
import {
  createMonomial,
  getRelativeDegree,
  listPoles,
  listZeros,
  multiplyRationals,
  type RationalFunction,
} from '../rational/rationalFunction';

/** N and D in the variable s/`unit`, in which their values do not overflow. */
interface ScaledLoop {
  /** rad/s. */
  readonly unit: number;
  readonly numerator: FactoredPolynomial;
  readonly denominator: FactoredPolynomial;
}

/** Radii of a region. A branch that tends to infinity is followed at least this far. */
const FAR_RADIUS_FACTOR = 4;

/** Unit vectors off both axes, on which the other roots of a real loop mostly lie. */
const PROBE_DIRECTIONS = [createComplex(0.8, 0.6), createComplex(-0.8, 0.6)];

function scaleLoop(loop: RationalFunction): ScaledLoop {
  const magnitudes = loop.factors.map(({ root }) => getMagnitude(root)).filter(Boolean);
  const unitExponent = Math.floor(meanBy(magnitudes, Math.log2)) || 0;
  const gain = scaleByPowerOfTwo(
    createComplex(loop.gain.mantissa.re),
    loop.gain.exponent - unitExponent * getRelativeDegree(loop),
  );
  return {
    unit: 2 ** unitExponent,
    numerator: { leadingCoefficient: gain, roots: scaleRoots(listZeros(loop), -unitExponent) },
    denominator: { leadingCoefficient: ONE, roots: scaleRoots(listPoles(loop), -unitExponent) },
  };
}

/** Returns the gain −D/N that puts a pole at the scaled `point`. It is real on the locus. */
function computeGain({ numerator, denominator }: ScaledLoop, point: Complex): Complex {
  const [dividend, divisor] = [denominator, numerator].map(
    (polynomial) => createFactoredEvaluator([polynomial])(point).value,
  );
  return negateComplex(divideComplex(dividend, divisor));
}

/** By the maximum modulus principle, |k| is extreme beside the roots of L and far from them. */
function findMagnitudeRange(loop: ScaledLoop, { center, radius, resolution }: Region): Interval {
  const { unit, numerator, denominator } = loop;
  const listProbes = (origin: Complex, distance: number): Complex[] =>
    PROBE_DIRECTIONS.map((direction) =>
      addComplex(origin, scaleComplex(direction, distance / unit)),
    );
  const magnitudes = [...numerator.roots, ...denominator.roots]
    .filter(({ value }) => value.im >= 0)
    .flatMap(({ value }) => listProbes(value, resolution))
    .concat(listProbes(scaleComplex(center, 1 / unit), FAR_RADIUS_FACTOR * radius))
    .map((point) => getMagnitude(computeGain(loop, point)));
  return { min: Math.min(...magnitudes), max: Math.max(...magnitudes) };
}

/**
 * A pole changes half-plane at s = 0, at infinity, or at an s = jω where L is real. The last are
 * roots of the odd part of D(s)·N(−s), from which the undamped pairs, being real there, are left out.
 */
function* findCriticalGains(loop: ScaledLoop): Task<number[]> {
  const { numerator, denominator } = loop;
  const roots = numerator.roots
    .map((root) => ({ ...root, value: negateComplex(root.value) }))
    .concat(denominator.roots)
    .filter(({ value }) => value.re !== 0 || value.im === 0);
  const { polynomial, bounds } = expandRoots(ONE, roots);
  const oddPart = dropRightWhile(
    range(1, polynomial.length, 2).map((power) =>
      removeRoundoff(createComplex(polynomial[power].re), bounds[power]),
    ),
    isZeroComplex,
  );
  const squares = oddPart.length > 0 ? yield* solvePolynomial(oddPart) : [];
  const omegas = squares.flatMap(({ value: { re, im } }) =>
    im === 0 && re < 0 ? Math.sqrt(-re) : [],
  );
  const gains = [0, ...omegas].map((omega) => computeGain(loop, createComplex(0, omega)).re);
  const isBiproper =
    listRootValues(numerator.roots).length === listRootValues(denominator.roots).length;
  return isBiproper ? [...gains, -1 / numerator.leadingCoefficient.re] : gains;
}

/** The Routh–Hurwitz criterion, for `coefficients` in either order of powers. */
function isHurwitz(coefficients: readonly number[]): boolean {
  const entries = coefficients.slice();
  for (let row = 1; row < entries.length; row++) {
    const ratio = entries[row - 1] / entries[row];
    if (!(ratio > 0 && ratio < Infinity)) return false;
    for (let index = row + 1; index + 1 < entries.length; index += 2) {
      entries[index] -= ratio * entries[index + 1];
    }
  }
  return true;
}

export function createGainFamily(rational: RationalFunction): PoleFamily {
  const loop = scaleLoop(rational);
  const { unit, numerator, denominator } = loop;
  const coefficientPairs = zip(
    expandRoots(ONE, denominator.roots).polynomial,
    expandRoots(numerator.leadingCoefficient, numerator.roots).polynomial,
  );
  return {
    *solvePoles(gain, prediction) {
      if (!prediction) {
        const openLoop = multiplyRationals(rational, createMonomial(createComplex(gain), 0));
        const solution = yield* factorCharacteristicPolynomial(openLoop);
        return solution.status === 'solved' ? listRootValues(solution.roots) : null;
      }
      const { poles, indices, tolerance } = prediction;
      const leadingCoefficient = scaleComplex(numerator.leadingCoefficient, gain);
      const roots = yield* iterateRoots(
        createFactoredEvaluator([denominator, { leadingCoefficient, roots: numerator.roots }]),
        poles.map(({ re, im }) => ({ re: re / unit, im: im / unit })),
        tolerance / unit,
        indices,
      );
      if (!indices.every((index) => Number.isFinite(roots[index].errorRadius))) return null;
      return roots.map(({ value: { re, im } }) => ({ re: re * unit, im: im * unit }));
    },
    findMagnitudeRange: (region) => findMagnitudeRange(loop, region),
    findCriticalValues: () => findCriticalGains(loop),
    mayBeStable: (gain) =>
      isHurwitz(
        coefficientPairs.map(([fixed, scaled]) => (fixed?.re ?? 0) + gain * (scaled?.re ?? 0)),
      ),
  };
}
