import sortedLastIndex from 'lodash/sortedLastIndex';
import sumBy from 'lodash/sumBy';

import { type ContinuousLogarithm, getBranchOffset } from './continuousLogarithm';
import { findLowFrequencyAsymptote } from './lowFrequencyAsymptote';
import { RADIANS_PER_TURN } from '../../math/angles';
import type { Complex, ComplexFunction } from '../../math/complex';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import { runToCompletion, type Task } from '../../scheduling/task';

interface UnwrappingOptions {
  /** The principal logarithm of the function. */
  readonly evaluateLogarithm: ComplexFunction;
  /**
   * The terms of a sum, least delayed first, or none. While one term outweighs all others the sum
   * stays within 90° of it, which fixes the branch however fast the terms rotate.
   */
  readonly terms: readonly ContinuousLogarithm[];
  /** Lies on the low-frequency asymptote. */
  readonly omegaMin: number;
  /** Ascending frequencies of sharp features, which no step may skip. */
  readonly resonances: readonly number[];
  /** Beyond the frequency that this many steps reach, the phase follows its mean slope. */
  readonly maxStepCount: number;
}

interface PhaseNode {
  readonly omega: number;
  readonly logMagnitude: number;
  readonly phase: number;
  readonly termPhases: readonly number[];
  /** Index of the term that outweighs all others, or −1. */
  readonly dominantIndex: number;
}

/** Step sizes relative to ω. A phase change within the smallest is a root on the axis. */
const MAX_RELATIVE_STEP = 0.3;
const MIN_RELATIVE_STEP = 1e-7;

/** Radians. Twice this, the change over the next longer step, is still well short of π. */
const MAX_PHASE_STEP = Math.PI / 4;

/** Relative. Lets the first of two equally large terms dominate, as in 1 + e^(−s). */
const DOMINANCE_TOLERANCE = 1e-9;

/** Radians. A smaller total change of phase is an oscillation, not a trend. */
const MIN_TREND_PHASE = 2 * RADIANS_PER_TURN;

function findDominantIndex(logarithms: readonly Complex[]): number {
  return logarithms.findIndex(
    (candidate) =>
      Number.isFinite(candidate.im) &&
      sumBy(logarithms, ({ re }) => Math.exp(re - candidate.re)) <= 2 + DOMINANCE_TOLERANCE,
  );
}

function getSharedDominantIndex(left: PhaseNode, right: PhaseNode): number {
  return left.dominantIndex === right.dominantIndex ? left.dominantIndex : -1;
}

/** Returns the phase at `next` on the branch of `previous`, or null if the step is too long to tell. */
function continuePhase(previous: PhaseNode, next: PhaseNode): number | null {
  const rotations = next.termPhases.map((phase, index) => phase - previous.termPhases[index]);
  const dominantIndex = getSharedDominantIndex(previous, next);
  if (dominantIndex >= 0) {
    return next.phase + getBranchOffset(next.phase, previous.phase + rotations[dominantIndex]);
  }
  const phase = next.phase + getBranchOffset(next.phase, previous.phase);
  const changes = [phase - previous.phase, ...rotations];
  return changes.some((change) => Math.abs(change) > MAX_PHASE_STEP) ? null : phase;
}

/**
 * Unwraps the phase of a function that has no closed form. The steps go upwards from the asymptote
 * in a fixed sequence, so the result does not depend on the frequencies that are asked for.
 */
export function createUnwrappedLogarithm(options: UnwrappingOptions): ContinuousLogarithm {
  const { evaluateLogarithm, terms, omegaMin, resonances, maxStepCount } = options;
  const nodes: PhaseNode[] = [];
  const nodeOmegas: number[] = [];
  let gainPhase = 0;
  let stepSize = Infinity;
  let stepCount = 0;
  let latest: { omega: number; logarithm: Complex } | null = null;

  function evaluatePrincipal(omega: number): Complex {
    const logarithm = evaluateLogarithm(omega);
    if (logarithm.re < Infinity) return logarithm;
    // Where a sum such as cosh(√s) overflows, the logarithm of its dominant term does not.
    const logarithms = terms.map((term) => term.evaluate(omega));
    return logarithms[findDominantIndex(logarithms)] ?? logarithm;
  }

  function createNode(omega: number): PhaseNode {
    const { re, im } = evaluatePrincipal(omega);
    const logarithms = terms.map((term) => term.evaluate(omega));
    const termPhases = logarithms.map((logarithm) => logarithm.im);
    const dominantIndex = findDominantIndex(logarithms);
    return { omega, logMagnitude: re, phase: im, termPhases, dominantIndex };
  }

  function appendNode(node: PhaseNode, phase: number): void {
    nodes.push({ ...node, phase });
    nodeOmegas.push(node.omega);
  }

  /** Returns the index of the last node at or below `omega`, or 0. */
  function findNodeIndex(omega: number): number {
    return Math.max(0, sortedLastIndex(nodeOmegas, omega) - 1);
  }

  /** A zero on the axis leads by π and a pole lags, as in the limit from the left half-plane. */
  function crossAxisRoot(previous: PhaseNode, next: PhaseNode): number {
    const earlier = nodes[findNodeIndex(previous.omega * (1 - Math.sqrt(MIN_RELATIVE_STEP)))];
    const bias = previous.logMagnitude < earlier.logMagnitude ? MAX_PHASE_STEP : -MAX_PHASE_STEP;
    return next.phase + getBranchOffset(next.phase, previous.phase + bias);
  }

  function attemptStep(): void {
    const previous = nodes[nodes.length - 1];
    const resonance = resonances.find((omega) => omega > previous.omega) ?? Infinity;
    stepSize = Math.min(stepSize, MAX_RELATIVE_STEP * previous.omega);
    const next = createNode(Math.min(previous.omega + stepSize, resonance));
    const isShortest = next.omega - previous.omega < MIN_RELATIVE_STEP * previous.omega;

    let phase = Number.isFinite(next.logMagnitude) ? continuePhase(previous, next) : previous.phase;
    if (phase === null && isShortest) phase = crossAxisRoot(previous, next);
    if (phase !== null) appendNode(next, phase);
    stepSize = phase === null ? (next.omega - previous.omega) / 2 : stepSize * 2;
    stepCount++;
  }

  function isPrepared(omega: number): boolean {
    return nodes.length > 0 && (nodes[nodes.length - 1].omega > omega || stepCount >= maxStepCount);
  }

  function* prepare(omegaMax: number): Task<void> {
    if (isPrepared(omegaMax)) return;
    for (const term of terms) {
      if (term.prepare) yield* term.prepare(omegaMax * (1 + MAX_RELATIVE_STEP));
    }
    if (nodes.length === 0) {
      const asymptote = yield* findLowFrequencyAsymptote(evaluatePrincipal, omegaMin);
      gainPhase = asymptote.gainPhase;
      // Another task on the same response may have got here while this one was paused.
      if (nodes.length === 0) appendNode(createNode(asymptote.omega), asymptote.phase);
    }
    while (!isPrepared(omegaMax)) {
      attemptStep();
      yield UNKNOWN_PROGRESS;
    }
  }

  function predictPhase(omega: number): number {
    const index = findNodeIndex(omega);
    const node = nodes[index];
    if (index === nodes.length - 1) {
      const trend = node.phase - nodes[0].phase;
      return (
        nodes[0].phase + (Math.abs(trend) < MIN_TREND_PHASE ? 0 : trend * (omega / node.omega))
      );
    }
    const dominantIndex = getSharedDominantIndex(node, nodes[index + 1]);
    if (dominantIndex < 0) return node.phase;
    const offset = getBranchOffset(node.termPhases[dominantIndex], node.phase);
    return terms[dominantIndex].evaluate(omega).im + offset;
  }

  function evaluateUnwrappedLogarithm(omega: number): Complex {
    // An enclosing sum can ask twice, which would double the cost at each level of nesting.
    if (latest?.omega === omega) return latest.logarithm;
    if (!isPrepared(omega)) runToCompletion(prepare(omega));
    const { re, im } = evaluatePrincipal(omega);
    latest = { omega, logarithm: { re, im: im + getBranchOffset(im, predictPhase(omega)) } };
    return latest.logarithm;
  }

  function getGainPhase(): number {
    runToCompletion(prepare(0));
    return gainPhase;
  }

  return { evaluate: evaluateUnwrappedLogarithm, prepare, getGainPhase };
}
