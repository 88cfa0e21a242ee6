import sumBy from 'lodash/sumBy';

import { isRational } from './factorization/factorization';
import type { FrequencyResponse } from './frequencyResponse';
import type { Margins } from './margins';
import { countClosedLoopUnstablePoles } from './nyquistCriterion';
import { solveCharacteristicPolynomial } from './rational/characteristicPolynomial';
import { classifyPoles, countUnstableRoots, type Stability } from './rational/poleStability';
import { hasRealCoefficients, listPoles, type RationalFunction } from './rational/rationalFunction';

interface ClosedLoopAssessment {
  readonly stability: Stability;
  /**
   * Poles in the open right half-plane, or null if the poles were not solved for. It is 0 for a loop
   * that is unstable through a repeated pole on the imaginary axis, or because H = −1.
   */
  readonly unstablePoleCount: number | null;
}

/** Solves numerator + denominator = 0. Returns null if its degree is too high. */
function assessByRoots(rational: RationalFunction): ClosedLoopAssessment | null {
  const characteristic = solveCharacteristicPolynomial(rational);
  if (characteristic.status === 'outOfRange') return null;
  if (characteristic.status === 'zero') return { stability: 'unstable', unstablePoleCount: 0 };

  const { roots } = characteristic;
  const unstablePoleCount = countUnstableRoots([...roots, ...rational.cancelledPoles]);
  const stability = unstablePoleCount > 0 ? 'unstable' : classifyPoles(roots);
  // The degree drops when H(∞) = −1: a pole at infinity is on the boundary, like one on the axis.
  const hasPoleAtInfinity = characteristic.degree < sumBy(listPoles(rational), 'multiplicity');
  const isMarginal = stability === 'stable' && hasPoleAtInfinity;
  return { stability: isMarginal ? 'marginal' : stability, unstablePoleCount };
}

/** Without a closed form only 'unstable' is certain, since H may have further unstable poles. */
function assessByEncirclements(
  response: FrequencyResponse,
  { gainCrossovers, hasAllGainCrossovers, gainMargin }: Margins,
): ClosedLoopAssessment | null {
  if (countUnstableRoots(response.factorization.rational.cancelledPoles) > 0) {
    return { stability: 'unstable', unstablePoleCount: null };
  }
  // The encirclements are undefined for a curve that passes through −1.
  if (!hasAllGainCrossovers || gainMargin?.gainMarginDb === 0) return null;
  const crossoverOmegas = gainCrossovers.map(({ omega }) => omega);
  const poleCount = countClosedLoopUnstablePoles(response, crossoverOmegas);
  if (poleCount === null) return null;
  return { stability: poleCount > 0 ? 'unstable' : 'stable', unstablePoleCount: null };
}

/** A negative gain margin beside a positive phase margin is normal for an unstable plant. */
function doMarginsShowInstability({ phaseMargin, gainMargin }: Margins): boolean {
  return (phaseMargin?.phaseMarginDeg ?? gainMargin?.gainMarginDb ?? Infinity) <= 0;
}

/**
 * Judges H/(1 + H) for a rational H with real coefficients. For any other H it returns null, unless
 * the loop is unstable and its `margins` would suggest otherwise.
 */
export function assessClosedLoop(
  response: FrequencyResponse,
  margins: Margins,
): ClosedLoopAssessment | null {
  const { factorization } = response;
  const rational = isRational(factorization) ? factorization.rational : null;
  const assessment =
    (rational && assessByRoots(rational)) ?? assessByEncirclements(response, margins);
  if (rational && hasRealCoefficients(rational)) return assessment;

  const isUnstable = response.isTransferFunction && assessment?.stability === 'unstable';
  return isUnstable && !doMarginsShowInstability(margins) ? assessment : null;
}
