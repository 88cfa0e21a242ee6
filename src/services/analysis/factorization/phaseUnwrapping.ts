import sortBy from 'lodash/sortBy';

import { type ContinuousLogarithm, getBranchOffset } from './continuousLogarithm';
import type { Factorization } from './factorization';
import type { AdditionContext } from './factorizationContext';
import { findLowFrequencyAsymptote } from './lowFrequencyAsymptote';
import {
  continuePhase,
  evaluateTerms,
  findDominantIndex,
  getCurvatureBound,
  getMaxStep,
  getTermRotation,
  MAX_LOGARITHM_STEP,
  MIN_RELATIVE_STEP,
  type PhaseNode,
  RELATIVE_STEPS,
} from './phaseSteps';
import { createProductLogarithm } from './productLogarithm';
import { RADIANS_PER_TURN } from '../../math/angles';
import { type Complex, type ComplexFunction, UNDEFINED } from '../../math/complex';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import { runToCompletion, type Task } from '../../scheduling/task';
import { createIndexFinder } from '../createIndexFinder';
import { listResonances, listScaleFrequencies } from '../featureFrequencies';

interface UnwrappingOptions {
  /** Terms that add up to the function, or none. */
  readonly terms: readonly Factorization[];
  /** The logarithms that the function evaluates, besides those of `terms`. */
  readonly dependencies?: readonly ContinuousLogarithm[];
  /** Steps beyond the usual limit. */
  readonly extraStepCount?: number;
}

/**
 * `startRatio` is that of the first frequency to the lowest known corner. Beyond the frequency that
 * `maxStepCount` steps reach, the phase follows its mean slope. A smooth phase takes up to 9 steps a
 * decade, and a root on the axis about 70.
 */
const FORMULA_LIMITS = { startRatio: 1e-9, maxStepCount: 3000 };
const TEMPLATE_LIMITS = { startRatio: 1e-6, maxStepCount: 600 };

/** Radians. A smaller total change of phase is an oscillation, not a trend. */
const MIN_TREND_PHASE = 2 * RADIANS_PER_TURN;

/**
 * Makes `evaluateLogarithm`, which may return any branch, continuous. The steps go upwards from the
 * asymptote in a fixed sequence, so the result does not depend on the frequencies that are asked for.
 */
export function createUnwrappedLogarithm(
  evaluateLogarithm: ComplexFunction,
  options: UnwrappingOptions,
  context: AdditionContext,
): ContinuousLogarithm {
  context.unwrappedFactorCount++;
  const { startRatio, maxStepCount } = context.hasTemplate ? TEMPLATE_LIMITS : FORMULA_LIMITS;
  const products = sortBy(options.terms, 'delay');
  const terms = products.map(createProductLogarithm);
  const isAnalytic =
    products.length > 0 &&
    products.every(({ irrationalFactors }) =>
      irrationalFactors.every((factor) => factor.isAnalytic),
    );
  const maxRelativeStep = isAnalytic ? RELATIVE_STEPS.dominated : RELATIVE_STEPS.unknown;
  const termFactors = options.terms.flatMap(({ rational }) => rational.factors);
  const operands = [...context.operands];
  const resonances = listResonances(operands);
  const nodes: PhaseNode[] = [];
  const nodeOmegas: number[] = [];
  const findNodeIndex = createIndexFinder(nodeOmegas);
  let gainPhase = 0;
  let unwrappedOmega = -Infinity;
  let stepSize = Infinity;
  let stepCount = 0;
  let latestOmega = NaN;
  let latestLogarithm = UNDEFINED;

  function evaluateAnyBranch(omega: number): Complex {
    const logarithm = evaluateLogarithm(omega);
    if (logarithm.re < Infinity) return logarithm;
    // Where a sum such as cosh(√s) overflows, the logarithm of its dominant term does not.
    const { logarithms, largestIndex, remainder } = evaluateTerms(terms, omega);
    return remainder < 1 ? logarithms[largestIndex] : logarithm;
  }

  function createNode(omega: number): PhaseNode {
    const { re: logMagnitude, im: phase } = evaluateAnyBranch(omega);
    const curvature = getCurvatureBound(termFactors, omega);
    const termValues = evaluateTerms(terms, omega);
    return { omega, logMagnitude, phase, terms: termValues, curvature, dominantIndex: -1 };
  }

  function appendNode(node: PhaseNode, phase: number): void {
    node.phase = phase;
    nodes.push(node);
    nodeOmegas.push(node.omega);
    unwrappedOmega = node.omega;
  }

  /** A zero on the axis leads by π and a pole lags, as in the limit from the left half-plane. */
  function crossAxisRoot(previous: PhaseNode, next: PhaseNode): number {
    const earlier = nodes[findNodeIndex(previous.omega * (1 - Math.sqrt(MIN_RELATIVE_STEP)))];
    const direction = previous.logMagnitude < earlier.logMagnitude ? 1 : -1;
    return (
      next.phase + getBranchOffset(next.phase, previous.phase + direction * MAX_LOGARITHM_STEP)
    );
  }

  function attemptStep(): void {
    const previous = nodes[nodes.length - 1];
    const resonance = resonances.find((omega) => omega > previous.omega) ?? Infinity;
    stepSize = Math.min(stepSize, getMaxStep(previous, isAnalytic));
    const next = createNode(Math.min(previous.omega + stepSize, resonance));
    const isShortest = next.omega - previous.omega < MIN_RELATIVE_STEP * previous.omega;

    previous.dominantIndex = findDominantIndex(previous, next, products);
    let phase = Number.isFinite(next.logMagnitude) ? continuePhase(previous, next) : previous.phase;
    if (phase === null && isShortest) phase = crossAxisRoot(previous, next);
    if (phase !== null) appendNode(next, phase);
    const frequencyRatio = next.omega / previous.omega;
    stepSize = phase === null ? (next.omega - previous.omega) / 2 : 2 * frequencyRatio * stepSize;
    stepCount++;
  }

  function needsSteps(omega: number): boolean {
    return unwrappedOmega <= omega && stepCount < maxStepCount + (options.extraStepCount ?? 0);
  }

  function* unwrapPhase(omegaMax: number): Task<void> {
    if (!needsSteps(omegaMax)) return;
    for (const logarithm of options.dependencies ?? terms) {
      if (logarithm.unwrapPhase) yield* logarithm.unwrapPhase(omegaMax * (1 + maxRelativeStep));
    }
    if (nodes.length === 0) {
      const omegaMin = startRatio * (listScaleFrequencies(operands)[0] ?? 1);
      const asymptote = yield* findLowFrequencyAsymptote(evaluateAnyBranch, omegaMin);
      gainPhase = asymptote.gainPhase;
      // Another task on the same response may have added the first node while this one was paused.
      if (nodes.length === 0) appendNode(createNode(asymptote.omega), asymptote.phase);
    }
    while (needsSteps(omegaMax)) {
      attemptStep();
      yield UNKNOWN_PROGRESS;
    }
  }

  function predictPhase(omega: number): number {
    const index = findNodeIndex(omega);
    const node = nodes[index];
    if (index === nodes.length - 1) {
      const trend = node.phase - nodes[0].phase;
      const change = Math.abs(trend) < MIN_TREND_PHASE ? 0 : trend * (omega / node.omega);
      return nodes[0].phase + change;
    }
    const { dominantIndex, phase } = node;
    if (dominantIndex < 0) return phase;
    const termPhase = node.terms.logarithms[dominantIndex].im;
    const rotation = getTermRotation(node, nodes[index + 1], dominantIndex);
    const isSteady = Math.abs(rotation) < MAX_LOGARITHM_STEP;
    const currentPhase = isSteady ? termPhase : terms[dominantIndex].evaluate(omega).im;
    return currentPhase + getBranchOffset(termPhase, phase);
  }

  function evaluateUnwrappedLogarithm(omega: number): Complex {
    // An enclosing sum asks twice, which would double the cost at each level of nesting.
    if (omega === latestOmega) return latestLogarithm;
    if (needsSteps(omega)) runToCompletion(unwrapPhase(omega));
    const { re, im } = evaluateAnyBranch(omega);
    latestLogarithm = { re, im: im + getBranchOffset(im, predictPhase(omega)) };
    latestOmega = omega;
    return latestLogarithm;
  }

  function getGainPhase(): number {
    runToCompletion(unwrapPhase(0));
    return gainPhase;
  }

  const getUnwrappedOmega = (): number => unwrappedOmega;
  return { evaluate: evaluateUnwrappedLogarithm, unwrapPhase, getUnwrappedOmega, getGainPhase };
}
