import sumBy from 'lodash/sumBy';

import {
  type Complex,
  conjugateComplex,
  getMagnitude,
  isZeroComplex,
  ONE,
  ZERO,
} from '../../math/complex';
import type { Root } from '../../math/polynomial/polynomial';
import {
  convertFromScaled,
  createScaled,
  divideScaled,
  getLog2Magnitude,
  multiplyScaled,
  raiseScaled,
  type ScaledComplex,
} from '../../math/scaledComplex';

/** (s − root)^order: a zero when `order` is positive and a pole when it is negative. */
export interface LinearFactor {
  readonly root: Complex;
  readonly order: number;
  /**
   * Whether the factor comes from a divisor. Such a zero is the denominator of a denominator, as in
   * L/(1 + L), and cancelling a pole against it is algebra that hides no mode of the system.
   */
  readonly isInverted: boolean;
}

/** gain · Π(s − root)^order, in lowest terms. */
export interface RationalFunction {
  readonly gain: ScaledComplex;
  /** Distinct roots with non-zero orders. */
  readonly factors: readonly LinearFactor[];
  /** Poles that a zero written as its own factor removed from `factors`. */
  readonly cancelledPoles: readonly Root[];
}

/** Relative. Above the error of a computed root, and below any difference typed on purpose. */
const EQUALITY_TOLERANCE = 1e-11;

export function isSameRoot(left: Complex, right: Complex): boolean {
  const distance = Math.abs(left.re - right.re) + Math.abs(left.im - right.im);
  return distance <= EQUALITY_TOLERANCE * (Math.abs(left.re) + Math.abs(left.im));
}

/** Returns the order of the factor with the given root, or 0 if there is none. */
export function getOrderAt({ factors }: RationalFunction, root: Complex): number {
  return factors.find((factor) => isSameRoot(factor.root, root))?.order ?? 0;
}

export function isSameRational(left: RationalFunction, right: RationalFunction): boolean {
  return (
    left.factors.length === right.factors.length &&
    left.factors.every(({ root, order }) => getOrderAt(right, root) === order) &&
    isSameRoot(ONE, convertFromScaled(divideScaled(left.gain, right.gain)))
  );
}

export function listZeros({ factors }: RationalFunction): Root[] {
  return factors.flatMap(({ root, order }) =>
    order > 0 ? [{ value: root, multiplicity: order }] : [],
  );
}

export function listPoles({ factors }: RationalFunction): Root[] {
  return factors.flatMap(({ root, order }) =>
    order < 0 ? [{ value: root, multiplicity: -order }] : [],
  );
}

export function countPoles({ factors }: RationalFunction): number {
  return sumBy(factors, ({ order }) => Math.max(-order, 0));
}

export function countPolesAndZeros({ factors }: RationalFunction): number {
  return sumBy(factors, ({ order }) => Math.abs(order));
}

/** Returns the right-half-plane poles that a zero cancels. They are modes of the closed loop too. */
export function listHiddenPoles({ cancelledPoles }: RationalFunction): Root[] {
  return cancelledPoles.filter(({ value }) => value.re > 0);
}

/** Returns log₂|K| of the asymptote K·sⁿ at s → 0. */
export function getLowFrequencyLog2Gain({ gain, factors }: RationalFunction): number {
  return (
    getLog2Magnitude(gain) +
    sumBy(factors, ({ root, order }) => order * Math.log2(getMagnitude(root) || 1))
  );
}

/** Returns the number of poles less the number of zeros. */
export function getRelativeDegree({ factors }: RationalFunction): number {
  return sumBy(factors, ({ order }) => -order);
}

/** Returns coefficient · s^power. */
export function createMonomial(coefficient: Complex, power: number): RationalFunction {
  return {
    gain: createScaled(coefficient),
    factors: power === 0 ? [] : [{ root: ZERO, order: power, isInverted: false }],
    cancelledPoles: [],
  };
}

/** Returns gain · Π(s − root)^multiplicity. */
export function createFromZeros(gain: ScaledComplex, zeros: readonly Root[]): RationalFunction {
  const factors = zeros.map(({ value, multiplicity }) => ({
    root: value,
    order: multiplicity,
    isInverted: false,
  }));
  return { gain, factors, cancelledPoles: [] };
}

export function isZeroFunction({ gain }: RationalFunction): boolean {
  return isZeroComplex(gain.mantissa);
}

export function hasRealGain({ gain }: RationalFunction): boolean {
  return Math.abs(gain.mantissa.im) <= EQUALITY_TOLERANCE * Math.abs(gain.mantissa.re);
}

export function hasRealCoefficients(rational: RationalFunction): boolean {
  return (
    hasRealGain(rational) &&
    rational.factors.every(
      ({ root, order }) => root.im === 0 || getOrderAt(rational, conjugateComplex(root)) === order,
    )
  );
}

/** Returns the function with conjugate coefficients, whose value at jω is conj(rational(−jω)). */
export function conjugateRational({ gain, factors }: RationalFunction): RationalFunction {
  return {
    gain: { ...gain, mantissa: conjugateComplex(gain.mantissa) },
    factors: factors.map((factor) => ({ ...factor, root: conjugateComplex(factor.root) })),
    cancelledPoles: [],
  };
}

/** A pole that several operands list is one mode: L occurs twice in L/(1 + L). */
export function mergeCancelledPoles(operands: readonly RationalFunction[]): Root[] {
  return operands.reduce<Root[]>(
    (poles, { cancelledPoles }) =>
      poles.concat(
        cancelledPoles.filter(({ value }) => !poles.some((pole) => isSameRoot(pole.value, value))),
      ),
    [],
  );
}

function countCancelledPoles(left: LinearFactor, right: LinearFactor): number {
  const [zero, pole] = left.order > right.order ? [left, right] : [right, left];
  return zero.isInverted ? 0 : Math.max(0, Math.min(zero.order, -pole.order));
}

export function multiplyRationals(
  left: RationalFunction,
  right: RationalFunction,
): RationalFunction {
  const factors = left.factors.slice();
  const cancelledPoles = mergeCancelledPoles([left, right]);
  for (const factor of right.factors) {
    const index = factors.findIndex(({ root }) => isSameRoot(root, factor.root));
    if (index < 0) {
      factors.push(factor);
      continue;
    }
    const [match] = factors.splice(index, 1);
    const multiplicity = countCancelledPoles(match, factor);
    if (multiplicity > 0) cancelledPoles.push({ value: match.root, multiplicity });
    const order = match.order + factor.order;
    const { isInverted } = match.order > factor.order ? match : factor;
    if (order !== 0) factors.push({ root: match.root, order, isInverted });
  }
  return { gain: multiplyScaled(left.gain, right.gain), factors, cancelledPoles };
}

/** `power` is a non-zero integer, and positive if `base` is the zero function. */
export function raiseRational(base: RationalFunction, power: number): RationalFunction {
  return {
    gain: raiseScaled(base.gain, power),
    factors: base.factors.map(({ root, order, isInverted }) => ({
      root,
      order: order * power,
      isInverted: isInverted || power < 0,
    })),
    cancelledPoles: base.cancelledPoles.map(({ value, multiplicity }) => ({
      value,
      multiplicity: multiplicity * Math.abs(power),
    })),
  };
}
