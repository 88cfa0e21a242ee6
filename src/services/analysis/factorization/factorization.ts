import type { ContinuousLogarithm } from './continuousLogarithm';
import {
  type DelayedRational,
  isSameDelay,
  isSameQuasiPolynomial,
  multiplyTerms,
  type QuasiPolynomial,
} from './quasiPolynomial';
import { type Complex, INFINITY, ONE, ZERO } from '../../math/complex';
import {
  createMonomial,
  isSameRoot,
  isZeroFunction,
  raiseRational,
  type RationalFunction,
} from '../rational/rationalFunction';

/** The zero z = `value` of 1 − value/z, with z = e^(period·s). It repeats every 2π/period in ω. */
export interface PeriodicRoot {
  readonly value: Complex;
  readonly period: number;
}

/** A function of s that is not rational, with as much of its structure as is known. */
export interface IrrationalFunction {
  readonly logarithm: ContinuousLogarithm;
  /**
   * Whether its zeros in the right half-plane can be counted: it has no pole or branch point there,
   * grows like a power, and has real coefficients or `terms`.
   */
  readonly isAnalytic?: boolean;
  /** Its terms, if it is a quasi-polynomial. The first is monic and has no delay. */
  readonly terms?: QuasiPolynomial;
  /** Its zero, if it is 1 − value/z. */
  readonly periodicRoot?: PeriodicRoot;
  /** Whether it is a fractional power of a rational function, whose roots are among the operands. */
  readonly isPower?: boolean;
}

export interface IrrationalFactor extends IrrationalFunction {
  readonly order: number;
  /** As in `LinearFactor`. */
  readonly isInverted: boolean;
}

/** H(s) = rational(s) · e^(−delay·s) · Π irrationalFactor(s)^order. */
export interface Factorization extends DelayedRational {
  readonly irrationalFactors: readonly IrrationalFactor[];
  /** Denominators that the same function, written as a numerator, has removed. */
  readonly cancelledFactors: readonly IrrationalFunction[];
}

export function createRationalFactorization(rational: RationalFunction, delay = 0): Factorization {
  return { rational, delay, irrationalFactors: [], cancelledFactors: [] };
}

export const ZERO_FACTORIZATION = createRationalFactorization(createMonomial(ZERO, 0));
export const UNIT_FACTORIZATION = createRationalFactorization(createMonomial(ONE, 0));

export function createIrrationalFactorization(factor: IrrationalFunction): Factorization {
  return { ...UNIT_FACTORIZATION, irrationalFactors: [{ ...factor, order: 1, isInverted: false }] };
}

const INFINITE_LOGARITHM: ContinuousLogarithm = { evaluate: () => INFINITY };

/** x/0, such as the impedance 1/(sC) with the slider C at 0. */
export const INFINITE_FACTORIZATION = createIrrationalFactorization({
  logarithm: INFINITE_LOGARITHM,
});

export function isNonZero({ rational }: Factorization): boolean {
  return !isZeroFunction(rational);
}

export function isInfinite(factorization: Factorization): boolean {
  const hasInfiniteFactor = factorization.irrationalFactors.some(
    ({ logarithm }) => logarithm === INFINITE_LOGARITHM,
  );
  return hasInfiniteFactor && isNonZero(factorization);
}

/** Returns whether the roots and the delay describe H completely. */
export function hasClosedForm({ irrationalFactors }: Factorization): boolean {
  return irrationalFactors.length === 0;
}

export function isRational(factorization: Factorization): boolean {
  return hasClosedForm(factorization) && factorization.delay === 0;
}

export function listNumerators({ irrationalFactors }: Factorization): IrrationalFactor[] {
  return irrationalFactors.filter(({ order }) => order > 0);
}

export function listDenominators({ irrationalFactors }: Factorization): IrrationalFactor[] {
  return irrationalFactors.filter(({ order }) => order < 0);
}

/** Returns whether H bends only at roots that are known, so that none has to be searched for. */
export function hasKnownRoots({ irrationalFactors }: Factorization): boolean {
  return irrationalFactors.every(({ periodicRoot, isPower }) => periodicRoot ?? isPower);
}

export function isSameFunction(left: IrrationalFunction, right: IrrationalFunction): boolean {
  if (left.periodicRoot && right.periodicRoot) {
    const { value, period } = left.periodicRoot;
    return (
      isSameRoot(value, right.periodicRoot.value) && isSameDelay(period, right.periodicRoot.period)
    );
  }
  if (left.terms && right.terms) return isSameQuasiPolynomial(left.terms, right.terms);
  return left.isAnalytic === true && left.logarithm === right.logarithm;
}

export function multiplyFactorizations(left: Factorization, right: Factorization): Factorization {
  const { rational, delay } = multiplyTerms(left, right);
  const irrationalFactors = left.irrationalFactors.slice();
  const cancelledFactors = left.cancelledFactors.concat(right.cancelledFactors);
  for (const factor of right.irrationalFactors) {
    const index = irrationalFactors.findIndex((other) => isSameFunction(other, factor));
    if (index < 0) {
      irrationalFactors.push(factor);
      continue;
    }
    const [match] = irrationalFactors.splice(index, 1);
    const [higher, lower] = match.order > factor.order ? [match, factor] : [factor, match];
    if (higher.order > 0 && lower.order < 0 && !higher.isInverted) cancelledFactors.push(lower);
    const order = match.order + factor.order;
    if (order !== 0) irrationalFactors.push({ ...higher, order });
  }
  return { rational, delay, irrationalFactors, cancelledFactors };
}

/** `power` is a non-zero integer. */
export function raiseFactorization(base: Factorization, power: number): Factorization {
  if (power < 0 && !isNonZero(base)) return INFINITE_FACTORIZATION;
  if (power < 0 && isInfinite(base)) return ZERO_FACTORIZATION;
  return {
    rational: raiseRational(base.rational, power),
    delay: base.delay * power,
    irrationalFactors: base.irrationalFactors.map((factor) => ({
      ...factor,
      order: factor.order * power,
      isInverted: factor.isInverted || power < 0,
    })),
    cancelledFactors: base.cancelledFactors,
  };
}

export function divideFactorizations(
  dividend: Factorization,
  divisor: Factorization,
): Factorization {
  return multiplyFactorizations(dividend, raiseFactorization(divisor, -1));
}
