import sumBy from 'lodash/sumBy';

import { findBreakpoints } from './breakpoints';
import {
  type Binding,
  type CompileContext,
  type CompiledNode,
  type EvaluationState,
  type Evaluator,
  recordFailure,
} from './compileContext';
import { listProbePoints, type ProbeGrid } from './probePoints';
import { PROFILE_LIMITS } from './profiles';
import type { CalculusNode, SyntaxNode } from './syntaxTree';
import { isCalculusNode, listNodes } from './treeQueries';
import { type ComplexFunction, hasImaginaryPart, isNanComplex, UNDEFINED } from '../math/complex';
import { computeDerivative } from '../math/derivative';
import { computeIntegral } from '../math/integral';

interface CompiledSlots {
  readonly binding: Binding;
  readonly body: CompiledNode;
  /** The lower and upper limit of an integral, or the point of a derivative. */
  readonly operands: readonly CompiledNode[];
  /** The terms of the body that are linear in its variable. */
  readonly linearTerms: readonly { evaluate: Evaluator; probeGrid: ProbeGrid | null }[];
}

/** The work of the integrator or differentiator per sample, in node evaluations. */
const SAMPLE_COST = 12;

/** The work of a function call or a power, and of a factorial, in evaluations of a sum. */
const CALL_COST = 4;
const FACTORIAL_COST = 64;

function getNodeCost(node: SyntaxNode): number {
  if (node.type === 'call') return node.name === 'factorial' ? FACTORIAL_COST : CALL_COST;
  return node.type === 'binary' && node.operator === 'power' ? CALL_COST : 1;
}

/** Returns the body as a function of its variable, which gives UNDEFINED once the budget is spent. */
function createBodyFunction(
  node: CalculusNode,
  { binding, body }: CompiledSlots,
  state: EvaluationState,
): ComplexFunction {
  const cost = SAMPLE_COST + sumBy(listNodes(node.body), getNodeCost);
  return (x) => {
    state.remainingBudget -= cost;
    if (state.remainingBudget < 0) return UNDEFINED;
    binding.value = { re: x, im: 0 };
    return body.evaluate();
  };
}

/** Locates the narrow features of the body, which move with the variables of outer integrals. */
function locateFeatures(
  { binding, linearTerms }: CompiledSlots,
  limits: readonly number[],
): { breakpoints: number[]; probePoints: number[] } {
  const terms = linearTerms.map(({ evaluate, probeGrid }) => ({
    probeGrid,
    evaluate: (x: number) => {
      binding.value = { re: x, im: 0 };
      return evaluate();
    },
  }));
  const periodicTerms = terms.flatMap(({ evaluate, probeGrid }) =>
    probeGrid ? [{ evaluate, probeGrid }] : [],
  );
  return {
    breakpoints: findBreakpoints(terms.map(({ evaluate }) => evaluate)),
    probePoints: listProbePoints(periodicTerms, limits),
  };
}

function compileIntegral(
  node: CalculusNode,
  slots: CompiledSlots,
  { options, state, bindings }: CompileContext,
): Evaluator {
  const { path } = node;
  const integrand = createBodyFunction(node, slots, state);
  const { tolerance, panelCounts } = PROFILE_LIMITS[options.profile];
  const nestingLevel = bindings.length + listNodes(node.body).filter(isCalculusNode).length;
  const panelCount = panelCounts[Math.min(nestingLevel, panelCounts.length - 1)];

  return () => {
    const limits = [slots.operands[0].evaluate(), slots.operands[1].evaluate()];
    if (limits.some(isNanComplex)) return UNDEFINED;
    if (limits.some(hasImaginaryPart)) {
      const message = 'The limits of an integral must be real';
      return recordFailure(state, { reason: 'complexArgument', message, path });
    }
    const [lower, upper] = limits.map(({ re }) => re);
    const integralOptions = { tolerance, panelCount, ...locateFeatures(slots, [lower, upper]) };
    return (
      computeIntegral(integrand, lower, upper, integralOptions) ??
      recordFailure(state, { reason: 'noConvergence', message: 'Integral did not converge', path })
    );
  };
}

function compileDerivative(
  node: CalculusNode,
  slots: CompiledSlots,
  { options, state }: CompileContext,
): Evaluator {
  const bodyFunction = createBodyFunction(node, slots, state);
  const { tolerance } = PROFILE_LIMITS[options.profile];

  return () => {
    const point = slots.operands[0].evaluate();
    if (hasImaginaryPart(point)) {
      const message = 'The point of a derivative must be real';
      return recordFailure(state, { reason: 'complexArgument', message, path: node.path });
    }
    return computeDerivative(bodyFunction, point.re, { tolerance, hasSteps: slots.body.hasSteps });
  };
}

export function compileCalculus(
  node: CalculusNode,
  slots: CompiledSlots,
  context: CompileContext,
): Evaluator {
  const { state } = context;
  const compile = node.type === 'integral' ? compileIntegral : compileDerivative;
  const evaluate = compile(node, slots, context);
  const message = `This ${node.type} takes too long to calculate`;

  return () => {
    const earlierFailure = state.failure;
    const value = state.remainingBudget < 0 ? UNDEFINED : evaluate();
    if (state.remainingBudget < 0) {
      // Replaces the failure to converge that the missing samples caused.
      state.failure = { reason: 'overBudget', message, path: node.path };
      return UNDEFINED;
    }
    // The body may fail at a limit or at a large trial step without affecting the result.
    if (!isNanComplex(value)) state.failure = earlierFailure;
    return value;
  };
}
