import type { Factorization } from './factorization';
import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import type { SyntaxNode } from '../../expression/syntaxTree';
import { listChildren } from '../../expression/treeQueries';
import { type Complex, createComplex } from '../../math/complex';
import type { RationalFunction } from '../rational/rationalFunction';
import { createSumContext, type SumContext } from '../rational/rationalSum';

/** The state shared by the sums of one function. */
export interface AdditionContext {
  readonly sumContext: SumContext;
  /** The rational parts of the operands of everything that is not rational itself. */
  readonly operands: Set<RationalFunction>;
  /** The number of factors so far whose phase is unwrapped numerically. */
  unwrappedFactorCount: number;
  /** Whether a sum of rational terms was too large to solve for its zeros. */
  hasUnsolvedSum: boolean;
  /** Whether a factor so far is a numerical integral, derivative or sum, which is slow to evaluate. */
  hasTemplate: boolean;
}

/** The state shared by the factorization of one tree. */
export interface FactorizationContext extends AdditionContext {
  readonly options: EvaluationOptions;
  /** Results by node. A rewritten tan(x) holds x four times. */
  readonly factorizations: Map<SyntaxNode, Factorization>;
  readonly frequencyDependence: Map<SyntaxNode, boolean>;
  /** Seconds. The delay of each exponential of the form e^(a − delay·s). */
  readonly writtenDelays: number[];
  /** Whether a part of the tree is 0/0, ∞/∞ or 0·∞. */
  hasIndeterminateForm: boolean;
}

export function createAdditionContext(
  operands: readonly RationalFunction[] = [],
  hasTemplate = false,
): AdditionContext {
  return {
    sumContext: createSumContext(),
    operands: new Set(operands),
    unwrappedFactorCount: 0,
    hasUnsolvedSum: false,
    hasTemplate,
  };
}

export function createFactorizationContext(options: EvaluationOptions): FactorizationContext {
  return {
    ...createAdditionContext(),
    options,
    factorizations: new Map(),
    frequencyDependence: new Map(),
    writtenDelays: [],
    hasIndeterminateForm: false,
  };
}

export function dependsOnFrequency(node: SyntaxNode, context: FactorizationContext): boolean {
  let isDependent = context.frequencyDependence.get(node);
  if (isDependent === undefined) {
    isDependent = node.type === 'variable';
    for (const child of listChildren(node)) isDependent ||= dependsOnFrequency(child, context);
    context.frequencyDependence.set(node, isDependent);
  }
  return isDependent;
}

/** Returns the value of `node`, or null if it depends on the frequency. */
export function evaluateConstant(node: SyntaxNode, context: FactorizationContext): Complex | null {
  if (node.type === 'number') return node.value;
  if (node.type === 'parameter')
    return createComplex(context.options.parameterValues[node.symbolId]);
  if (dependsOnFrequency(node, context)) return null;
  return compileExpression(node, context.options).evaluate(0);
}
