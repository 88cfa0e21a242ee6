import type { Factorization } from './factorization';
import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import type { SyntaxNode } from '../../expression/syntaxTree';
import { listChildren } from '../../expression/treeQueries';
import type { Complex } from '../../math/complex';
import type { RationalFunction } from '../rational/rationalFunction';
import { createSumContext, type SumContext } from '../rational/rationalSum';

/** The state shared by the factorization of one tree. */
export interface FactorizationContext {
  readonly options: EvaluationOptions;
  readonly sumContext: SumContext;
  /** The rational parts of the operands of everything that is not rational itself. */
  readonly operands: Set<RationalFunction>;
  /** Results by node. A rewritten tan(x) holds x four times. */
  readonly factorizations: Map<SyntaxNode, Factorization>;
  readonly frequencyDependence: Map<SyntaxNode, boolean>;
  /** The number of factors so far whose phase is unwrapped numerically. */
  unwrappedFactorCount: number;
  /** Whether a part of the tree is 0/0, ∞/∞ or 0·∞. */
  hasIndeterminateForm: boolean;
  /** Whether a sum of rational terms was too large to solve for its zeros. */
  hasUnsolvedSum: boolean;
}

export function createFactorizationContext(options: EvaluationOptions): FactorizationContext {
  return {
    options,
    sumContext: createSumContext(),
    operands: new Set(),
    factorizations: new Map(),
    frequencyDependence: new Map(),
    unwrappedFactorCount: 0,
    hasIndeterminateForm: false,
    hasUnsolvedSum: false,
  };
}

function dependsOnFrequency(node: SyntaxNode, context: FactorizationContext): boolean {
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
  if (dependsOnFrequency(node, context)) return null;
  return compileExpression(node, context.options).evaluate(0);
}
