import { wrapGainPhase } from './factorization/continuousLogarithm';
import { expandSums } from './factorization/expandSums';
import { hasClosedForm, listDenominators } from './factorization/factorization';
import { type FactorizedTree, factorizeTree } from './factorization/factorizeTree';
import { findSamplePeriod } from './factorization/polynomialsInZ';
import { createProductLogarithm } from './factorization/productLogarithm';
import { getRationalGainPhase } from './factorization/rationalLogarithm';
import { cancelZeroParameters } from './factorization/zeroParameters';
import { findFeatureRange, type FrequencyRange } from './featureFrequencies';
import { getOrderAt, type RationalFunction } from './rational/rationalFunction';
import {
  DECIBELS_PER_NEPER,
  getDefinedPhaseDeg,
  getPointValue,
  type ResponsePoint,
} from './responsePoint';
import { type ResponseKind, SEARCH_LIMITS } from './searchLimits';
import type { EvaluationOptions } from '../expression/evaluation';
import type { SyntaxNode } from '../expression/syntaxTree';
import {
  containsTemplate,
  findFunction,
  isTemplateNode,
  listNodes,
  listVariables,
} from '../expression/treeQueries';
import { DEGREES_PER_RADIAN } from '../math/angles';
import { type Complex, ZERO } from '../math/complex';
import { runToCompletion, type Task } from '../scheduling/task';

/** What the factors of H do not tell about its expression. */
interface Notation {
  readonly nodeCount: number;
  readonly hasTemplate: boolean;
  readonly hasVariableExponent: boolean;
  /** Whether it contains s or j. */
  readonly isComplex: boolean;
  /** Whether it applies a function such as abs or conj to the frequency. */
  readonly hasNonAnalyticCall: boolean;
}

/** H(jω) for one set of parameter values. */
export interface FrequencyResponse extends FactorizedTree {
  readonly notation: Notation;
  readonly kind: ResponseKind;
  /** Whether a dead time, lumped or distributed, occurs anywhere in H. */
  readonly hasDelay: boolean;
  /** False for an expression such as |H| or 1/√(1 + ω⁴), which is no analytic function of s. */
  readonly isTransferFunction: boolean;
  /** Seconds. T if H is a function of z = e^(sT) alone, with or without poles. */
  readonly samplePeriod: number | null;
  /** rad/s. π/T for a sampled system, which has a pole other than z = 0, and otherwise Infinity. */
  readonly nyquistFrequency: number;
  /** Outside it H follows its asymptotes. For a sampled system it ends at π/T. */
  readonly featureRange: FrequencyRange;
  /** Seconds. The longest delay within a sum, which makes H ripple with the period 2π/delay, or 0. */
  readonly rippleDelay: number;
  /** The number of evaluations after which a task yields. */
  readonly batchSize: number;
  readonly evaluatePoint: (omega: number) => ResponsePoint;
  /** Unwraps the phase up to `omegaMax` in slices, so that `evaluatePoint` never blocks there. */
  readonly unwrapPhase: (omegaMax: number) => Task<void>;
}

/** Evaluations times nodes between two yields: about a millisecond without a JIT. */
const BATCH_COST = 20_000;

function hasVariableExponent(node: SyntaxNode): boolean {
  if (node.type === 'call' && node.name === 'exp') return listVariables(node).size > 0;
  return node.type === 'binary' && node.operator === 'power' && listVariables(node.right).size > 0;
}

function isComplexNotation(node: SyntaxNode): boolean {
  if (node.type === 'variable') return node.name === 's';
  return node.type === 'number' && node.value.im !== 0;
}

function isNonAnalyticCall(node: SyntaxNode): boolean {
  return findFunction(node)?.isNonAnalytic === true && listVariables(node).size > 0;
}

function inspectNotation(tree: SyntaxNode): Notation {
  const nodes = listNodes(tree);
  return {
    nodeCount: nodes.length,
    hasTemplate: nodes.some((node) => isTemplateNode(node) && listVariables(node).size > 0),
    hasVariableExponent: nodes.some(hasVariableExponent),
    isComplex: nodes.some(isComplexNotation),
    hasNonAnalyticCall: nodes.some(isNonAnalyticCall),
  };
}

function classifyResponse(
  tree: FactorizedTree,
  { hasTemplate, hasVariableExponent }: Notation,
): ResponseKind {
  const { factorization } = tree;
  const { irrationalFactors } = factorization;
  if (hasClosedForm(factorization)) return 'closedForm';
  if (irrationalFactors.every(({ terms }) => terms)) return 'quasiRational';
  if (
    irrationalFactors.every(({ isAnalytic }) => isAnalytic) &&
    !hasVariableExponent &&
    !tree.hasUnsolvedSum
  )
    return 'fractional';
  return hasTemplate ? 'calculus' : 'irrational';
}

/** Written without s or j, 1/ω² is a positive number at 0°, and not −1/s² at −360°. */
function getRealNotationOffset(rational: RationalFunction): number {
  const phase = getRationalGainPhase(rational) + (getOrderAt(rational, ZERO) * Math.PI) / 2;
  return wrapGainPhase(phase) - phase;
}

export function assembleResponse(tree: FactorizedTree, notation: Notation): FrequencyResponse {
  const { factorization } = tree;
  const { rational, delay, irrationalFactors } = factorization;
  const { evaluate, unwrapPhase } = createProductLogarithm(factorization);
  const kind = classifyResponse(tree, notation);
  const phaseOffset = notation.isComplex ? 0 : getRealNotationOffset(rational);
  const samplePeriod = findSamplePeriod(factorization, tree.writtenDelays);
  const isSampled = samplePeriod !== null && listDenominators(factorization).length > 0;
  const nyquistFrequency = isSampled ? Math.PI / samplePeriod : Infinity;
  const range = findFeatureRange(factorization, tree.operands, SEARCH_LIMITS[kind].assumedScales);
  const cost = notation.nodeCount + rational.factors.length + irrationalFactors.length;

  return {
    ...tree,
    notation,
    kind,
    hasDelay: delay !== 0 || (kind !== 'closedForm' && notation.hasVariableExponent),
    isTransferFunction: notation.isComplex && !notation.hasNonAnalyticCall,
    samplePeriod,
    nyquistFrequency,
    featureRange: isSampled ? { ...range, omegaMax: nyquistFrequency } : range,
    rippleDelay: Math.max(0, ...irrationalFactors.map(({ terms }) => terms?.at(-1)?.delay ?? 0)),
    batchSize: kind === 'calculus' ? 1 : Math.ceil(BATCH_COST / cost),
    evaluatePoint(omega) {
      const { re, im } = evaluate(omega);
      const phaseDeg = (im + phaseOffset) * DEGREES_PER_RADIAN;
      return { omega, magnitudeDb: re * DECIBELS_PER_NEPER, phaseDeg };
    },
    *unwrapPhase(omegaMax) {
      if (unwrapPhase) yield* unwrapPhase(omegaMax);
    },
  };
}

export function* computeFrequencyResponse(
  tree: SyntaxNode,
  options: EvaluationOptions,
): Task<FrequencyResponse> {
  const expandedTree = containsTemplate(tree) ? expandSums(tree, options) : tree;
  const cancelledTree = cancelZeroParameters(expandedTree, options.parameterValues);
  const factorizedTree = yield* factorizeTree(cancelledTree, options);
  return assembleResponse(factorizedTree, inspectNotation(expandedTree));
}

/** The synchronous form of `computeFrequencyResponse`. */
export function createFrequencyResponse(
  tree: SyntaxNode,
  options: EvaluationOptions,
): FrequencyResponse {
  return runToCompletion(computeFrequencyResponse(tree, options));
}

/** Returns whether H is a formula with a factor whose zeros and poles are not all known. */
export function hasUnknownFactor({ kind }: FrequencyResponse): boolean {
  return kind === 'fractional' || kind === 'irrational';
}

export function isSampledSystem({ nyquistFrequency }: FrequencyResponse): boolean {
  return nyquistFrequency < Infinity;
}

/** Evaluates H on the continuous phase branch. At a zero or a pole the phase is NaN. */
export function evaluateResponse(
  response: FrequencyResponse,
  omega: number,
): { value: Complex; magnitudeDb: number; phaseDeg: number } {
  const point = response.evaluatePoint(omega);
  const phaseDeg = getDefinedPhaseDeg(point);
  return { value: getPointValue(point), magnitudeDb: point.magnitudeDb, phaseDeg };
}
