import { countUnstableZeros } from './argumentPrinciple';
import { computeClosedLoop, computeReturnDifference, solveClosedLoopPoles } from './closedLoop';
import { findGainPoints } from './crossovers';
import {
  divideFactorizations,
  type Factorization,
  isNonZero,
  isRational,
  listDenominators,
  listNumerators,
  UNIT_FACTORIZATION,
} from './factorization/factorization';
import { getPrincipalRoot } from './factorization/periodicRoots';
import { type FrequencyResponse, hasUnknownFactor } from './frequencyResponse';
import { countPolesByEncirclements } from './nyquistCriterion';
import { findHighFrequencyLaw, findLowFrequencyLaw } from './powerLaw';
import { classifyPoles, countUnstableRoots, type Stability } from './rational/poleStability';
import { countPoles, hasRealCoefficients, listPoles, listZeros } from './rational/rationalFunction';
import type { Root } from '../math/polynomial/polynomial';
import { memoizeTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';

interface ClosedLoopAssessment {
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

/** Solves numerator + denominator = 0. Returns null unless H is rational, of a solvable degree. */
function* assessByRoots(response: FrequencyResponse): Task<ClosedLoopAssessment | null> {
  if (!isRational(response.factorization)) return null;
  const characteristic = yield* solveClosedLoopPoles(response);
  if (characteristic.status === 'outOfRange') return null;
  if (characteristic.status === 'zero') return assessPoleCount(0, 'unstable');

  const { roots, degree } = characteristic;
  const stability = classifyPoles(roots);
  // The degree drops when H(∞) = −1: a pole at infinity is on the boundary, like one on the axis.
  const hasPoleAtInfinity = degree < countPoles(response.factorization.rational);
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
 * Takes the count from the gain crossovers, which the margins need anyway. Returns null unless H is a
 * real rational function times a delay, and avoids −1.
 */
function* assessByEncirclements(response: FrequencyResponse): Task<ClosedLoopAssessment | null> {
  const { rational, delay } = response.factorization;
  if (response.kind !== 'closedForm' || delay < 0 || !hasRealCoefficients(rational)) return null;
  if (yield* passesThroughCriticalPoint(response)) return null;
  const poleCount = yield* countPolesByEncirclements(response);
  if (poleCount === null) return null;
  // If |H| tends to 1, the delay brings H arbitrarily close to −1.
  const law = yield* findHighFrequencyLaw(response);
  const isMarginal = delay > 0 && law?.power === 0 && law.gainDb === 0;
  return assessPoleCount(poleCount, isMarginal ? 'marginal' : 'stable');
}

/** Returns the poles in s, with one of the aliases of each pole in z. */
function listKnownPoles({ rational, irrationalFactors }: Factorization): Root[] {
  const periodicPoles = irrationalFactors.flatMap(({ periodicRoot, order }) =>
    periodicRoot && order < 0
      ? { value: getPrincipalRoot(periodicRoot), multiplicity: -order }
      : [],
  );
  return [...listPoles(rational), ...periodicPoles];
}

/** Classifies a closed loop without unstable poles by its poles on the imaginary axis. */
function* classifyAxisPoles(response: FrequencyResponse): Task<Stability> {
  if (!(yield* passesThroughCriticalPoint(response))) return 'stable';
  const { factorization, featureRange, evaluatePoint } = (yield* computeClosedLoop(response))
    .sensitivity;
  const [low, high] = [1, 10].map((ratio) => evaluatePoint(ratio * featureRange.omegaMin));
  const originPoleCount = Math.round((low.magnitudeDb - high.magnitudeDb) / 20);
  const isRepeated =
    originPoleCount > 1 || classifyPoles(listKnownPoles(factorization)) === 'unstable';
  return isRepeated ? 'unstable' : 'marginal';
}

/** Counts the zeros of 1 + H: by its roots in s and z, and by the argument principle. */
function* assessReturnDifference(response: FrequencyResponse): Task<ClosedLoopAssessment | null> {
  const { factorization } = yield* computeReturnDifference(response);
  // A low gain leaves a closed-loop pole so near a pole of H that the two cancel in 1 + H.
  const characteristic = divideFactorizations(factorization, {
    ...UNIT_FACTORIZATION,
    irrationalFactors: listDenominators(response.factorization).filter(
      ({ isAnalytic }) => isAnalytic,
    ),
  });
  const zeroCount = yield* countUnstableZeros(listNumerators(characteristic));
  if (zeroCount === null) return null;
  // Sums of fractional powers never cancel, so the zeros of one in H may be poles of H as well.
  const fractionalFactors = listNumerators(response.factorization).filter(({ terms }) => !terms);
  if (zeroCount > 0 && (yield* countUnstableZeros(fractionalFactors)) !== 0) return null;
  const poleCount = zeroCount + countUnstableRoots(listZeros(factorization.rational));
  // A delay in 1 + H is a pole at z = ∞, where H tends to −1.
  return assessPoleCount(
    poleCount,
    factorization.delay > 0 ? 'marginal' : yield* classifyAxisPoles(response),
  );
}

/** An unknown factor may have unstable poles of its own, so only 'unstable' is certain. */
function* assessByLowerBound(response: FrequencyResponse): Task<ClosedLoopAssessment> {
  const isCountable = hasUnknownFactor(response) && !(yield* passesThroughCriticalPoint(response));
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
  const factorCount = yield* countUnstableZeros(listDenominators(factorization));
  if (factorCount === null) return null;
  const poleCount = factorCount + countUnstableRoots(listPoles(factorization.rational));
  return assessPoleCount(poleCount, classifyPoles(listKnownPoles(factorization)));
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
