import sumBy from 'lodash/sumBy';

import { isRational } from './factorization';
import type { FrequencyResponse } from './frequencyResponse';
import { solveProductSum } from './productSum';
import { createMonomial, hasRealCoefficients } from './rationalFunction';
import { collectTerms } from './rationalSum';
import { ONE } from '../math/complex';

export interface ClosedLoopAssessment {
  readonly stability: 'stable' | 'marginal' | 'unstable';
  /**
   * Poles in the open right half-plane. It is 0 for a loop that is unstable through a repeated pole
   * on the imaginary axis, or because H = −1.
   */
  readonly unstablePoleCount: number;
}

/**
 * Judges H/(1 + H) from the roots of numerator plus denominator. Returns null unless H is rational
 * with real coefficients and of a degree whose roots can be found.
 */
export function assessClosedLoop({
  factorization,
}: FrequencyResponse): ClosedLoopAssessment | null {
  const { rational } = factorization;
  if (!isRational(factorization) || !hasRealCoefficients(rational)) return null;

  const { products, degree } = collectTerms([createMonomial(ONE, 0), rational]);
  const characteristic = solveProductSum(products);
  if (characteristic.status === 'outOfRange') return null;
  if (characteristic.status === 'zero') return { stability: 'unstable', unstablePoleCount: 0 };

  const unstablePoleCount = sumBy(
    [...characteristic.roots, ...rational.cancelledPoles],
    ({ value, multiplicity }) => (value.re > 0 ? multiplicity : 0),
  );
  const axisPoles = characteristic.roots.filter(({ value }) => value.re === 0);
  if (unstablePoleCount > 0 || axisPoles.some(({ multiplicity }) => multiplicity > 1)) {
    return { stability: 'unstable', unstablePoleCount };
  }
  // The degree drops when H(∞) = −1: a pole at infinity is on the boundary, like one on the axis.
  const isMarginal = axisPoles.length > 0 || characteristic.degree < degree;
  return { stability: isMarginal ? 'marginal' : 'stable', unstablePoleCount };
}
