import { getRationalGainPhase, wrapGainPhase } from './factorization/continuousLogarithm';
import { createProductLogarithm, hasClosedForm } from './factorization/factorization';
import { type FactorizedTree, factorizeTree } from './factorization/factorizeTree';
import { cancelZeroParameters } from './factorization/zeroParameters';
import { listCorners } from './featureFrequencies';
import { getOrderAt, type RationalFunction } from './rational/rationalFunction';
import {
  DECIBELS_PER_NEPER,
  getPointValue,
  isFinitePoint,
  type ResponsePoint,
} from './responsePoint';
import type { EvaluationOptions } from '../expression/evaluation';
import type { SyntaxNode } from '../expression/syntaxTree';
import { findFunction, isTemplateNode, listNodes, listVariables } from '../expression/treeQueries';
import { DEGREES_PER_RADIAN } from '../math/angles';
import { type Complex, ZERO } from '../math/complex';
import type { Task } from '../scheduling/task';

/** H(jω) for one set of parameter values. */
export interface FrequencyResponse extends FactorizedTree {
  /**
   * 'closedForm': roots and a delay, so every feature is known and no task needs to yield.
   * 'irrational': features must be searched for. 'calculus': likewise, with few evaluations.
   */
  readonly kind: 'closedForm' | 'irrational' | 'calculus';
  /** Whether a dead time, lumped or distributed, occurs anywhere in H. */
  readonly hasDelay: boolean;
  /** False for an expression such as |H| or 1/√(1 + ω⁴), which is no analytic function of s. */
  readonly isTransferFunction: boolean;
  readonly evaluatePoint: (omega: number) => ResponsePoint;
  /** Unwraps the phase up to `omegaMax` in slices, so that `evaluatePoint` never blocks there. */
  readonly prepare: (omegaMax: number) => Task<void>;
}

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

/** Written without s or j, 1/ω² is a positive number at 0°, and not −1/s² at −360°. */
function getRealNotationOffset(rational: RationalFunction): number {
  const phase = getRationalGainPhase(rational) + (getOrderAt(rational, ZERO) * Math.PI) / 2;
  return wrapGainPhase(phase) - phase;
}

export function createFrequencyResponse(
  tree: SyntaxNode,
  options: EvaluationOptions,
): FrequencyResponse {
  const factorizedTree = factorizeTree(
    cancelZeroParameters(tree, options.parameterValues),
    options,
  );
  const { factorization } = factorizedTree;
  const logarithm = createProductLogarithm(factorization);
  const nodes = listNodes(tree);
  const isClosedForm = hasClosedForm(factorization);
  const irrationalKind = nodes.some(isTemplateNode) ? 'calculus' : 'irrational';
  const hasComplexNotation = nodes.some(isComplexNotation);
  const phaseOffset = hasComplexNotation ? 0 : getRealNotationOffset(factorization.rational);

  return {
    ...factorizedTree,
    kind: isClosedForm ? 'closedForm' : irrationalKind,
    hasDelay: factorization.delay !== 0 || (!isClosedForm && nodes.some(hasVariableExponent)),
    isTransferFunction: hasComplexNotation && !nodes.some(isNonAnalyticCall),
    evaluatePoint(omega) {
      const { re, im } = logarithm.evaluate(omega);
      const phaseDeg = (im + phaseOffset) * DEGREES_PER_RADIAN;
      return { omega, magnitudeDb: re * DECIBELS_PER_NEPER, phaseDeg };
    },
    *prepare(omegaMax) {
      if (logarithm.prepare) yield* logarithm.prepare(omegaMax);
    },
  };
}

/** Evaluates H on the continuous phase branch. At a zero or a pole the phase is NaN. */
export function evaluateResponse(
  response: FrequencyResponse,
  omega: number,
): { value: Complex; magnitudeDb: number; phaseDeg: number } {
  const point = response.evaluatePoint(omega);
  const phaseDeg = isFinitePoint(point) ? point.phaseDeg : NaN;
  return { value: getPointValue(point), magnitudeDb: point.magnitudeDb, phaseDeg };
}

/** Returns the corner frequencies in rad/s, ascending. A delay T has one at 1/T. */
export function listCornerFrequencies({ factorization, operands }: FrequencyResponse): number[] {
  return listCorners(factorization.rational, operands);
}
