import type { EvaluationFailure, EvaluationOptions } from './evaluation';
import type { SyntaxNode } from './syntaxTree';
import { type Complex, UNDEFINED } from '../math/complex';
import type { ExtendedComplex } from '../math/scaledComplex';

export type Evaluator = () => ExtendedComplex;

/** An operator or a function. A unary one receives its operand twice. */
export type Operation = (first: ExtendedComplex, second: ExtendedComplex) => ExtendedComplex;

export interface CompiledNode {
  readonly evaluate: Evaluator;
  /** What the node applies to its children. Null for a constant, a variable and a template. */
  readonly operation: Operation | null;
  /** The value, if the node depends on no variable. */
  readonly constant: ExtendedComplex | null;
  /**
   * The depth of the outermost variable that the node reads: 0 for a plot variable, n for the
   * variable of the nth enclosing template, and Infinity for none.
   */
  readonly variableDepth: number;
  /** True if the node contains a piecewise constant function such as u or floor. */
  readonly hasSteps: boolean;
}

export interface Binding {
  readonly symbolId: string;
  value: Complex;
}

/** The mutable state that the closures of one compiled expression share. */
export interface EvaluationState {
  /** t, or ω in rad/s. */
  x: number;
  /** jω, built once per point because a transfer function reads it many times. */
  s: Complex;
  /** In the units of costs.ts. Only templates stop when it is spent. */
  remainingBudget: number;
  failure: EvaluationFailure | null;
}

export interface CompileContext {
  readonly options: EvaluationOptions;
  readonly state: EvaluationState;
  /** The variables of the enclosing templates, outermost first. */
  readonly bindings: readonly Binding[];
  /** Inside a body, the subtrees compiled so far, since calculus evaluates them separately too. */
  readonly compiledNodes: Map<SyntaxNode, CompiledNode> | null;
  /** False if terms in a plot variable stay in the range of doubles, which is faster. */
  readonly hasExtendedRange: boolean;
}

/** Keeps the first failure, which is the cause of any later one, and returns UNDEFINED. */
export function recordFailure(state: EvaluationState, failure: EvaluationFailure): Complex {
  state.failure ??= failure;
  return UNDEFINED;
}
