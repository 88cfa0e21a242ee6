import { compileEstimate, type TermCompiler } from './runningError';
import { type ComplexFunction, getMagnitude, UNDEFINED, ZERO } from '../../math/complex';
import { type Estimate, type EstimateFunction, UNDEFINED_ESTIMATE } from '../../math/estimate';
import type { Total } from '../../math/summation';
import type { Task } from '../../scheduling/task';
import type { Binding, CompileContext, CompiledNode } from '../compileContext';
import { ERROR_ANALYSIS_FACTOR, getTreeCost } from '../costs';
import type { EvaluationFailure } from '../evaluation';
import type { SyntaxNode, TemplateNode } from '../syntaxTree';

export type NodeCompiler = (node: SyntaxNode, context: CompileContext) => CompiledNode;

/** The inside of a template. */
export interface BodyScope {
  readonly binding: Binding;
  /** Compiles the body, a subtree of it, or a tree that is built from its subtrees. */
  readonly compileTerm: TermCompiler;
  /** The context of the template itself. */
  readonly context: CompileContext;
  /** True once a value of the body has overflowed or underflowed the range of doubles. */
  hasLeftRange: boolean;
}

type MethodFailure = Omit<EvaluationFailure, 'path'>;

/**
 * The numerical method of a template. No operand is NaN. Without `needsError` it may leave the
 * roundoff of the body out of the result's error.
 */
export type TemplateMethod = (
  operands: readonly Estimate[],
  needsError: boolean,
) => Task<Estimate | Total | MethodFailure>;

/** A sum of values above this can overflow. */
const MAX_TERM_MAGNITUDE = 1e300;

export function createBodyScope(
  { symbolId }: TemplateNode,
  context: CompileContext,
  compileNode: NodeCompiler,
): BodyScope {
  const binding = { symbolId, value: ZERO };
  const bodyContext: CompileContext = {
    ...context,
    bindings: [...context.bindings, binding],
    compiledNodes: new Map(),
    hasExtendedRange: true,
  };
  const compileTerm: TermCompiler = (term) => compileNode(term, bodyContext);
  return { binding, compileTerm, context, hasLeftRange: false };
}

export function isScopeVariable(node: SyntaxNode, { binding }: BodyScope): boolean {
  return node.type === 'boundVariable' && node.symbolId === binding.symbolId;
}

/** Notes whether `estimate` is beyond the range of doubles, and returns it. */
export function recordRange(scope: BodyScope, estimate: Estimate): Estimate {
  const { value } = estimate;
  const magnitude = getMagnitude(value);
  if ('scaled' in value || (magnitude > MAX_TERM_MAGNITUDE && magnitude < Infinity)) {
    scope.hasLeftRange = true;
  }
  return estimate;
}

/** Sets the bound variable to `x` and charges `cost`. Returns false once the budget is spent. */
function prepareSample({ binding, context }: BodyScope, x: number, cost: number): boolean {
  binding.value = { re: x, im: 0 };
  context.state.remainingBudget -= cost;
  return context.state.remainingBudget >= 0;
}

/** Returns `term` as a function of the bound variable. `sampleCost` is the work of its caller. */
export function createTermFunction(
  term: SyntaxNode,
  scope: BodyScope,
  sampleCost: number,
): ComplexFunction {
  const { evaluate } = scope.compileTerm(term);
  const cost = sampleCost + getTreeCost(term);
  return (x) => (prepareSample(scope, x, cost) ? evaluate() : UNDEFINED);
}

/** As `createTermFunction`, with a bound on the error of each value. */
export function createEstimateFunction(
  term: SyntaxNode,
  scope: BodyScope,
  sampleCost: number,
): EstimateFunction {
  const estimate = compileEstimate(term, scope.compileTerm);
  const cost = sampleCost + ERROR_ANALYSIS_FACTOR * getTreeCost(term);
  return (x) =>
    prepareSample(scope, x, cost) ? recordRange(scope, estimate()) : UNDEFINED_ESTIMATE;
}
