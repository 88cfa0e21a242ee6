import { getFeatureRange } from './frequencyGrid';
import type { FrequencyResponse } from './frequencyResponse';
import { countUnstableRoots } from './rational/poleStability';
import { getOrderAt, listPoles } from './rational/rationalFunction';
import { DECIBELS_PER_NEPER } from './responsePoint';
import { DEGREES_PER_RADIAN } from '../math/angles';

/** Ratios beyond the feature range at which H is compared with a power law. */
const ASYMPTOTE_RATIOS = [300, 700, 1700, 3700];

/** Half turns, so 9°. A half-order term such as 1 + √s approaches its asymptote slowly. */
const ASYMPTOTE_TOLERANCE = 0.05;

const DECIBELS_PER_OCTAVE = DECIBELS_PER_NEPER * Math.LN2;

/** Returns arg K in half turns, for the K·sⁿ·e^(−delay·s) that matches H at `omega`. */
function estimateGainHalfTurns(response: FrequencyResponse, omega: number): number {
  const { magnitudeDb, phaseDeg } = response.evaluatePoint(omega);
  const power = (response.evaluatePoint(2 * omega).magnitudeDb - magnitudeDb) / DECIBELS_PER_OCTAVE;
  const delayPhaseDeg = -response.factorization.delay * omega * DEGREES_PER_RADIAN;
  return (phaseDeg - delayPhaseDeg - 90 * power) / 180;
}

/**
 * Returns the phase, in half turns, at which the Nyquist contour meets the real s axis next to the
 * origin or at infinity. Returns null unless H is a power law with a real gain there.
 */
function getEndHalfTurns(response: FrequencyResponse, end: 'origin' | 'infinity'): number | null {
  if (response.kind === 'calculus' || !response.isTransferFunction) return null;
  const { omegaMin, omegaMax } = getFeatureRange(response);
  const estimates = ASYMPTOTE_RATIOS.map((ratio) =>
    estimateGainHalfTurns(response, end === 'origin' ? omegaMin / ratio : omegaMax * ratio),
  );
  const halfTurns = Math.round(estimates[0]);
  const isPowerLaw = estimates.every((value) => Math.abs(value - halfTurns) < ASYMPTOTE_TOLERANCE);
  return isPowerLaw ? halfTurns : null;
}

/** Counts the right-half-plane poles of H. Without a closed form, the count is a lower bound. */
function countOpenLoopUnstablePoles(response: FrequencyResponse, originHalfTurns: number): number {
  // A root that an irrational factor shares may cancel, as the poles of L do in L/(1 + L).
  const operands = response.kind === 'closedForm' ? [] : response.operands;
  const poles = listPoles(response.factorization.rational).filter(({ value }) =>
    operands.every((operand) => getOrderAt(operand, value) === 0),
  );
  const rationalCount = countUnstableRoots(poles);
  if (response.kind === 'closedForm') return rationalCount;

  // By the argument principle, the half turns between the ends are the poles less the zeros.
  const infinityHalfTurns = getEndHalfTurns(response, 'infinity') ?? originHalfTurns;
  return Math.max(rationalCount, infinityHalfTurns - originHalfTurns);
}

/**
 * Returns the odd multiple of 180° above which the phase of a stable loop lies where its gain falls
 * through 1. It is −180° plus one turn for each encirclement of −1 that unstable poles of H call for.
 */
export function getCriticalPhaseDeg(response: FrequencyResponse): number {
  const originHalfTurns = getEndHalfTurns(response, 'origin');
  if (originHalfTurns === null) return -180;
  const poleCount = countOpenLoopUnstablePoles(response, originHalfTurns);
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
 * Counts the right-half-plane poles of H/(1 + H) as those of H plus the clockwise encirclements of
 * −1. `crossoverOmegas` are all gain crossovers, ascending. Without a closed form the count is a
 * lower bound. Returns null if an end of the contour is unknown.
 */
export function countClosedLoopUnstablePoles(
  response: FrequencyResponse,
  crossoverOmegas: readonly number[],
): number | null {
  const originHalfTurns = getEndHalfTurns(response, 'origin');
  if (originHalfTurns === null) return null;

  // Only an arc outside the unit circle can pass −1. With its mirror image, it encircles −1 twice
  // for each turn between the positive real axes nearest to its ends.
  let poleCount = countOpenLoopUnstablePoles(response, originHalfTurns);
  let start = { omega: 0, halfTurns: originHalfTurns };
  for (const omega of crossoverOmegas) {
    const halfTurns = 2 * Math.round(response.evaluatePoint(omega).phaseDeg / 360);
    if (isOutsideUnitCircle(response, start.omega, omega)) poleCount += start.halfTurns - halfTurns;
    start = { omega, halfTurns };
  }
  if (!isOutsideUnitCircle(response, start.omega, Infinity)) return poleCount;
  if (response.factorization.delay > 0) return Infinity;
  const infinityHalfTurns = getEndHalfTurns(response, 'infinity');
  return infinityHalfTurns === null ? null : poleCount + start.halfTurns - infinityHalfTurns;
}
