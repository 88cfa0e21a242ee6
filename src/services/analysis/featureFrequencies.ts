import uniq from 'lodash/uniq';

import type { Factorization } from './factorization/factorization';
import { getPrincipalRoot, listPeriodicRoots } from './factorization/periodicRoots';
import {
  getLowFrequencyLog2Gain,
  getOrderAt,
  getRelativeDegree,
  multiplyRationals,
  raiseRational,
  type RationalFunction,
} from './rational/rationalFunction';
import { type Complex, getMagnitude, ZERO } from '../math/complex';
import { getLog2Magnitude } from '../math/scaledComplex';
import { sortDistinct } from '../math/sortDistinct';

/** rad/s, with 0 < omegaMin < omegaMax. */
export interface FrequencyRange {
  readonly omegaMin: number;
  readonly omegaMax: number;
}

/** Ratio to the outermost corner beyond which a first-order factor is within 0.06° of its limit. */
export const ASYMPTOTE_RATIO = 1e3;

/** rad/s. The analysis stays within these, far from where ω⁴ overflows. */
export const MIN_OMEGA = 1e-60;
const MAX_OMEGA = 1e60;

export function isAnalyzedFrequency(omega: number): boolean {
  return omega > MIN_OMEGA && omega < MAX_OMEGA;
}

export function sortFrequencies(omegas: readonly number[]): number[] {
  return sortDistinct(omegas.filter(isAnalyzedFrequency));
}

export function listRoots(rationals: readonly RationalFunction[]): Complex[] {
  return rationals.flatMap(({ factors }) => factors.map(({ root }) => root));
}

/** Returns the damped natural frequencies, ascending. */
export function listResonances(rationals: readonly RationalFunction[]): number[] {
  return sortFrequencies(listRoots(rationals).map(({ im }) => im));
}

/** Returns the frequencies at which the low- and high-frequency asymptotes have unit magnitude. */
function listUnityFrequencies(rational: RationalFunction): number[] {
  const highLog2Gain = getLog2Magnitude(rational.gain);
  const highSlope = -getRelativeDegree(rational);
  const lowLog2Gain = getLowFrequencyLog2Gain(rational);
  const lowSlope = getOrderAt(rational, ZERO);
  return [2 ** (-lowLog2Gain / lowSlope), 2 ** (-highLog2Gain / highSlope)];
}

/** Returns the frequencies, ascending, outside of which all `rationals` are far from 1 or flat. */
export function listScaleFrequencies(rationals: readonly RationalFunction[]): number[] {
  const corners = listRoots(rationals).map(getMagnitude);
  return sortFrequencies([...corners, ...rationals.flatMap(listUnityFrequencies)]);
}

/**
 * Returns the natural frequencies, ascending. An operand without any, such as the exponent of
 * e^(−Ts), has its corner where its magnitude is 1.
 */
export function listCorners(
  rational: RationalFunction,
  operands: readonly RationalFunction[],
): number[] {
  const monomials = operands.filter(({ factors }) => factors.length === 1);
  const corners = listRoots([rational, ...operands]).map(getMagnitude);
  const unityFrequencies = monomials
    .filter((operand) => getOrderAt(operand, ZERO) !== 0)
    .flatMap(listUnityFrequencies);
  return sortFrequencies([...corners, ...unityFrequencies]);
}

/** Returns the natural frequencies of the roots in z, ascending. */
export function listPeriodicCorners(factorization: Factorization): number[] {
  return sortFrequencies(listPeriodicRoots(factorization).map(getPrincipalRoot).map(getMagnitude));
}

/** Returns H with the first term of each quasi-polynomial, around which it ripples at high frequencies. */
function getUndelayedPart({ rational, irrationalFactors }: Factorization): RationalFunction {
  return irrationalFactors.reduce(
    (product, { terms, order }) =>
      terms ? multiplyRationals(product, raiseRational(terms[0].rational, order)) : product,
    rational,
  );
}

/** Returns the range outside of which a function follows its asymptotes. */
export function findFeatureRange(
  factorization: Factorization,
  operands: readonly RationalFunction[],
  assumedScales: readonly number[],
): FrequencyRange {
  const scales = [
    ...listScaleFrequencies(
      uniq([factorization.rational, getUndelayedPart(factorization), ...operands]),
    ),
    ...listPeriodicCorners(factorization),
    ...assumedScales,
  ];
  if (scales.length === 0) scales.push(1);
  return {
    omegaMin: Math.min(...scales) / ASYMPTOTE_RATIO,
    omegaMax: Math.max(...scales) * ASYMPTOTE_RATIO,
  };
}
