import sumBy from 'lodash/sumBy';

import { countUnstableZeros } from './argumentPrinciple';
import { computeClosedLoop, computeReturnDifference, solveClosedLoopPoles } from './closedLoop';
import { findGainPoints } from './crossovers';
import {
  type Factorization,
  type IrrationalFactor,
  isNonZero,
  isRational,
} from './factorization/factorization';
import { getPrincipalRoot } from './factorization/periodicRoots';
import type { FrequencyResponse } from './frequencyResponse';
import { countPolesByEncirclements } from './nyquistCriterion';
import { findLowFrequencyLaw } from './powerLaw';
import { classifyPoles, countUnstableRoots, type Stability } from './rational/poleStability';
import {
  getRelativeDegree,
  hasRealCoefficients,
  listPoles,
  listZeros,
} from './rational/rationalFunction';
import { memoizeTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';

export interface ClosedLoopAssessment {
  readonly stability: Stability | 'undecided';
  /**
   * Poles in the open right half-plane: Infinity for a chain without end, and null if they were not
   * counted. It is 0 for a loop that is unstable through a repeated pole on the axis, or as H = −1.
   */
  readonly unstablePoleCount: number | null;
}

/** Degrees. A phase margin below this is a closed-loop pole on the imaginary axis. */
const MAX_MARGINAL_PHASE_DEG = 1e-5;

function assessPoleCount(unstablePoleCount: number, stability: Stability): ClosedLoopAssessment {
  return { stability: unstablePoleCount > 0 ? 'unstable' : stability, unstablePoleCount };
}

function listNumerators({ irrationalFactors }: Factorization): IrrationalFactor[] {
  return irrationalFactors.filter(({ order }) => order > 0);
}

/** Solves numerator + denominator = 0. Returns null unless H is rational, of a solvable degree. */
function* assessByRoots(response: FrequencyResponse): Task<ClosedLoopAssessment | null> {
  if (!isRational(response.factorization)) return null;
  const characteristic = yield* solveClosedLoopPoles(response);
  if (characteristic.status === 'outOfRange') return null;
  if (characteristic.status === 'zero') return assessPoleCount(0, 'unstable');

  const { roots, degree } = characteristic;
  const stability = classifyPoles(roots);
  // The degree drops when H(∞) = −1: a pole at infinity is on the boundary, like one on the axis.
  const hasPoleAtInfinity =
    degree < sumBy(listPoles(response.factorization.rational), 'multiplicity');
  const isMarginal = stability === 'stable' && hasPoleAtInfinity;
  return assessPoleCount(countUnstableRoots(roots), isMarginal ? 'marginal' : stability);
}

/** Returns whether H = −1 at some frequency, where the closed loop then has a pole. */
function* passesThroughCriticalPoint(response: FrequencyResponse): Task<boolean> {
  const law = yield* findLowFrequencyLaw(response);
  if (law?.power === 0 && law.gainDb === 0 && (law.gainHalfTurns ?? 0) % 2 !== 0) return true;
  const { gainPoints } = yield* findGainPoints(response);
  return gainPoints.some(
    ({ phaseDeg }) => Math.abs(Math.abs(phaseDeg % 360) - 180) < MAX_MARGINAL_PHASE_DEG,
  );
}

/**
 * Takes the count from the gain crossovers, which the margins need anyway. Returns null unless H has
 * a closed form with real coefficients whose Nyquist curve ends at one point and avoids −1.
 */
function* assessByEncirclements(response: FrequencyResponse): Task<ClosedLoopAssessment | null> {
  const { rational, delay } = response.factorization;
  const hasLimit = delay === 0 || (delay > 0 && getRelativeDegree(rational) > 0);
  if (response.kind !== 'closedForm' || !hasLimit || !hasRealCoefficients(rational)) return null;
  if (yield* passesThroughCriticalPoint(response)) return null;
  const poleCount = yield* countPolesByEncirclements(response);
  return poleCount === null ? null : assessPoleCount(poleCount, 'stable');
}

/** Classifies a closed loop without unstable poles by its poles on the imaginary axis. */
function* classifyAxisPoles(response: FrequencyResponse): Task<Stability> {
  if (!(yield* passesThroughCriticalPoint(response))) return 'stable';
  const { sensitivity } = yield* computeClosedLoop(response);
  const originOrder = (yield* findLowFrequencyLaw(sensitivity))?.power ?? 0;
  const hasRepeatedPoleInZ = sensitivity.factorization.irrationalFactors.some(
    ({ periodicRoot, order }) =>
      order < -1 && periodicRoot && getPrincipalRoot(periodicRoot).re === 0,
  );
  return originOrder < -1 || hasRepeatedPoleInZ ? 'unstable' : 'marginal';
}

/** Counts the zeros of 1 + H: by its roots in s and z, and by the argument principle. */
function* assessReturnDifference(response: FrequencyResponse): Task<ClosedLoopAssessment | null> {
  const { factorization } = yield* computeReturnDifference(response);
  const zeroCount = yield* countUnstableZeros(listNumerators(factorization));
  if (zeroCount === null) return null;
  // Sums of fractional powers never cancel, so the zeros of one in H may be poles of H as well.
  const fractionalFactors = listNumerators(response.factorization).filter(({ terms }) => !terms);
  if (zeroCount > 0 && (yield* countUnstableZeros(fractionalFactors)) !== 0) return null;
  const poleCount = zeroCount + countUnstableRoots(listZeros(factorization.rational));
  return assessPoleCount(poleCount, yield* classifyAxisPoles(response));
}

/** An unknown factor may have unstable poles of its own, so only 'unstable' is certain. */
function* assessByLowerBound(response: FrequencyResponse): Task<ClosedLoopAssessment> {
  const isCountable =
    response.kind === 'irrational' && !(yield* passesThroughCriticalPoint(response));
  const minPoleCount = isCountable ? yield* countPolesByEncirclements(response) : null;
  return { stability: (minPoleCount ?? 0) > 0 ? 'unstable' : 'undecided', unstablePoleCount: null };
}

/** Counts the unstable poles that a zero of H hides from the feedback. */
function* countHiddenPoles({ rational, cancelledFactors }: Factorization): Task<number> {
  const factorCount = (yield* countUnstableZeros(cancelledFactors)) ?? 0;
  return countUnstableRoots(rational.cancelledPoles) + factorCount;
}

/** With a gain of 0 the closed loop has the poles of the denominator of H. */
function* assessOpenLoop({ factorization }: FrequencyResponse): Task<ClosedLoopAssessment | null> {
  const { rational, irrationalFactors } = factorization;
  const factorCount = yield* countUnstableZeros(irrationalFactors.filter(({ order }) => order < 0));
  if (factorCount === null) return null;
  const poles = listPoles(rational);
  return assessPoleCount(factorCount + countUnstableRoots(poles), classifyPoles(poles));
}

/** Judges H/(1 + H). Returns null if H is no loop, as a real formula in ω is not. */
export const assessClosedLoop = memoizeTask(function* (
  response: FrequencyResponse,
): Task<ClosedLoopAssessment | null> {
  if (!response.isTransferFunction || response.isUndefined) return null;
  const { stability, unstablePoleCount } =
    (isNonZero(response.factorization) ? null : yield* assessOpenLoop(response)) ??
    (yield* assessByRoots(response)) ??
    (yield* assessByEncirclements(response)) ??
    (yield* assessReturnDifference(response)) ??
    (yield* assessByLowerBound(response));
  const hiddenCount = yield* countHiddenPoles(response.factorization);
  return {
    stability: hiddenCount > 0 ? 'unstable' : stability,
    unstablePoleCount: unstablePoleCount === null ? null : unstablePoleCount + hiddenCount,
  };
});
