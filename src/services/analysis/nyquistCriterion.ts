import { countUnstableZeros } from './argumentPrinciple';
import { findGainPoints } from './crossovers';
import { listDenominators } from './factorization/factorization';
import { type FrequencyResponse, hasUnknownFactor } from './frequencyResponse';
import { findHighFrequencyLaw, findLowFrequencyLaw } from './powerLaw';
import { countUnstableRoots } from './rational/poleStability';
import { getOrderAt, listPoles } from './rational/rationalFunction';
import type { Task } from '../scheduling/task';

/**
 * Returns the phase, in units of 180°, at which the Nyquist contour meets the real s axis next to the
 * origin. Returns null unless H is a power law with a real gain there.
 */
function* findOriginHalfTurns(response: FrequencyResponse): Task<number | null> {
  if (response.kind === 'calculus' || !response.isTransferFunction) return null;
  return (yield* findLowFrequencyLaw(response))?.gainHalfTurns ?? null;
}

/** Counts the right-half-plane poles of the rational part that no unknown factor can cancel. */
function countRationalUnstablePoles(response: FrequencyResponse): number {
  const unknownOperands = hasUnknownFactor(response) ? response.operands : [];
  const poles = listPoles(response.factorization.rational).filter(({ value }) =>
    unknownOperands.every((operand) => getOrderAt(operand, value) === 0),
  );
  return countUnstableRoots(poles);
}

/**
 * Returns the odd multiple of 180° above which the phase of a stable loop lies where its gain falls
 * through 1. It is −180° plus one turn for each encirclement of −1 that unstable poles of H require.
 */
export function* findCriticalPhaseDeg(response: FrequencyResponse): Task<number> {
  const originHalfTurns = yield* findOriginHalfTurns(response);
  const denominators = listDenominators(response.factorization);
  const poleCount =
    countRationalUnstablePoles(response) + ((yield* countUnstableZeros(denominators)) ?? 0);
  if (originHalfTurns === null || poleCount === Infinity) return -180;
  return -180 + 360 * Math.ceil((originHalfTurns + poleCount) / 2);
}

/** Takes neighboring gain crossovers, or 0 and ∞ at the ends. */
function isOutsideUnitCircle(
  response: FrequencyResponse,
  omegaMin: number,
  omegaMax: number,
): boolean {
  const omega = omegaMax === Infinity ? 2 * omegaMin + 1 : (omegaMin + omegaMax) / 2;
  return response.evaluatePoint(omega).magnitudeDb > 0;
}

/**
 * Counts the right-half-plane poles of H/(1 + H) as those of the rational part of H plus the clockwise
 * encirclements of −1, through which H must not pass. Without a closed form the count is a lower
 * bound. Returns null if a gain crossover or an end of the contour is unknown.
 */
export function* countPolesByEncirclements(response: FrequencyResponse): Task<number | null> {
  const originHalfTurns = yield* findOriginHalfTurns(response);
  const { gainPoints, isComplete } = yield* findGainPoints(response);
  if (originHalfTurns === null || !isComplete) return null;

  // Only an arc outside the unit circle can pass −1. With its mirror image, it encircles −1 twice
  // for each turn between the positive real axes nearest to its ends.
  let poleCount = countRationalUnstablePoles(response);
  let start = { omega: 0, halfTurns: originHalfTurns };
  for (const { omega, phaseDeg } of gainPoints) {
    const halfTurns = 2 * Math.round(phaseDeg / 360);
    if (isOutsideUnitCircle(response, start.omega, omega)) poleCount += start.halfTurns - halfTurns;
    start = { omega, halfTurns };
  }
  if (!isOutsideUnitCircle(response, start.omega, Infinity)) return poleCount;
  if (response.factorization.delay > 0) return Infinity;
  const infinityHalfTurns = (yield* findHighFrequencyLaw(response))?.gainHalfTurns ?? null;
  return infinityHalfTurns === null ? null : poleCount + start.halfTurns - infinityHalfTurns;
}
