/** The rules by which `phaseUnwrapping.ts` accepts and sizes its steps. */
import { type ContinuousLogarithm, getBranchOffset } from './continuousLogarithm';
import type { Factorization } from './factorization';
import type { Complex } from '../../math/complex';
import type { LinearFactor } from '../rational/rationalFunction';

/** The terms of a sum at one frequency. */
interface TermValues {
  readonly logarithms: readonly Complex[];
  /** Index of the term with the largest magnitude, or −1 without any term. */
  readonly largestIndex: number;
  /** The summed magnitudes of the other terms, relative to the largest. */
  readonly remainder: number;
}

export interface PhaseNode {
  readonly omega: number;
  readonly logMagnitude: number;
  phase: number;
  readonly terms: TermValues;
  /** A bound on the second derivative of ln(remainder) with respect to ln ω. */
  readonly curvature: number;
  /** Index of the term that outweighs all others up to the next node, or −1. */
  dominantIndex: number;
}

/** Radians or nepers. Twice this, the change over the next longer step, is well short of π. */
export const MAX_LOGARITHM_STEP = Math.PI / 4;

/** Relative to ω. A phase change within a shorter step is a root on the axis. */
export const MIN_RELATIVE_STEP = 1e-7;

/** The longest steps relative to ω: among unknown features, and in a sum of analytic terms. */
export const RELATIVE_STEPS = { unknown: 0.3, analytic: 1, dominated: 4 };

/** A sum with a smaller remainder follows its largest term closely. */
const MAX_DOMINATED_REMAINDER = 0.2;

/** The longest step, relative to the distance of the nearest root of a term. */
const ROOT_STEP = 0.5;

/** Relative. Lets the first of two equally large terms dominate, as in sin ω. */
const DOMINANCE_TOLERANCE = 1e-9;

/** Nepers below its largest term. A smaller sum could owe its phase to `DOMINANCE_TOLERANCE`. */
const MAX_CANCELLATION = 9;

export function evaluateTerms(terms: readonly ContinuousLogarithm[], omega: number): TermValues {
  const logarithms: Complex[] = [];
  let largestIndex = -1;
  let largest = -Infinity;
  for (let index = 0; index < terms.length; index++) {
    logarithms.push(terms[index].evaluate(omega));
    if (logarithms[index].re > largest + DOMINANCE_TOLERANCE / 2) {
      largestIndex = index;
      largest = logarithms[index].re;
    }
  }
  let remainder = largestIndex < 0 ? Infinity : 0;
  for (let index = 0; index < terms.length; index++) {
    if (index !== largestIndex) remainder += Math.exp(logarithms[index].re - largest);
  }
  return { logarithms, largestIndex, remainder };
}

/** The second derivative of ln|jω − p| with respect to ln ω is at most ω·|p|/|jω − p|². */
export function getCurvatureBound(factors: readonly LinearFactor[], omega: number): number {
  let curvature = 0;
  for (let index = 0; index < factors.length; index++) {
    const { re, im } = factors[index].root;
    const weight = Math.abs(factors[index].order) * omega * Math.sqrt(re * re + im * im);
    curvature += weight / (re * re + (omega - im) * (omega - im));
  }
  return curvature;
}

/** Returns the longest step from a node, in rad/s. */
export function getMaxStep({ omega, terms, curvature }: PhaseNode, isAnalytic: boolean): number {
  const { unknown, analytic, dominated } = RELATIVE_STEPS;
  const analyticLimit = terms.remainder < MAX_DOMINATED_REMAINDER ? dominated : analytic;
  const limit = isAnalytic ? analyticLimit : unknown;
  const rootLimit = ROOT_STEP / Math.sqrt(curvature);
  return omega * (rootLimit < limit ? Math.max(rootLimit, MIN_RELATIVE_STEP / 2) : limit);
}

/** Returns ln|sum / largest term|, or NaN without any term. */
function getRelativeLogMagnitude({ logMagnitude, terms }: PhaseNode): number {
  return terms.largestIndex < 0 ? NaN : logMagnitude - terms.logarithms[terms.largestIndex].re;
}

/**
 * Returns the index of a term that outweighs all others from `left` to `right`, or −1. The sum then
 * stays within 90° of that term, which fixes its branch however fast the terms rotate.
 */
export function findDominantIndex(
  left: PhaseNode,
  right: PhaseNode,
  terms: readonly Factorization[],
): number {
  const logStep = Math.log(right.omega / left.omega);
  const interpolationError = (Math.max(left.curvature, right.curvature) * logStep * logStep) / 8;
  const maxRemainder =
    Math.max(left.terms.remainder, right.terms.remainder) * Math.exp(2 * interpolationError);
  const isDominant =
    left.terms.largestIndex === right.terms.largestIndex &&
    maxRemainder <= 1 + DOMINANCE_TOLERANCE &&
    Math.min(getRelativeLogMagnitude(left), getRelativeLogMagnitude(right)) > -MAX_CANCELLATION;
  if (!isDominant) return -1;

  // A term that holds a sum may dip between the nodes, beside a zero that shows only in its phase.
  const index = left.terms.largestIndex;
  const { delay, irrationalFactors } = terms[index];
  const holdsSum = irrationalFactors.some(
    ({ isAnalytic, logarithm }) => isAnalytic && logarithm.unwrapPhase,
  );
  const rotation = getTermRotation(left, right, index) + delay * (right.omega - left.omega);
  return holdsSum && Math.abs(rotation) > MAX_LOGARITHM_STEP ? -1 : index;
}

export function getTermRotation(left: PhaseNode, right: PhaseNode, termIndex: number): number {
  return right.terms.logarithms[termIndex].im - left.terms.logarithms[termIndex].im;
}

/** Returns the phase at `next` on the branch of `previous`, or null if the step is too long to tell. */
export function continuePhase(previous: PhaseNode, next: PhaseNode): number | null {
  if (previous.dominantIndex >= 0) {
    const rotation = getTermRotation(previous, next, previous.dominantIndex);
    return next.phase + getBranchOffset(next.phase, previous.phase + rotation);
  }
  const phase = next.phase + getBranchOffset(next.phase, previous.phase);
  const isTooLarge = (change: number): boolean => Math.abs(change) > MAX_LOGARITHM_STEP;
  const isTooLong =
    isTooLarge(phase - previous.phase) ||
    isTooLarge(getRelativeLogMagnitude(next) - getRelativeLogMagnitude(previous)) ||
    next.terms.logarithms.some((_, index) => isTooLarge(getTermRotation(previous, next, index)));
  return isTooLong ? null : phase;
}
