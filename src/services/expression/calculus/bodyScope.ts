import type { ComplexFunction } from '../../math/complex';
import type { Binding, CompileContext, CompiledNode } from '../compileContext';
import { getTreeCost, limitToBudget } from '../costs';
import type { SyntaxNode } from '../syntaxTree';

/** The inside of an integral or a derivative. */
export interface BodyScope {
  readonly binding: Binding;
  /** Compiles the body, a subtree of it, or a tree that is built from its subtrees. */
  readonly compileTerm: (term: SyntaxNode) => CompiledNode;
  /** The context of the integral or derivative itself. */
  readonly context: CompileContext;
}

export function isScopeVariable(node: SyntaxNode, { binding }: BodyScope): boolean {
  return node.type === 'boundVariable' && node.symbolId === binding.symbolId;
}

/** Returns `term` as a function of the bound variable, charging each call to the budget. */
export function createTermFunction(
  term: SyntaxNode,
  { binding, compileTerm, context }: BodyScope,
  sampleCost: number,
): ComplexFunction {
  const { evaluate } = compileTerm(term);
  const evaluateAt: ComplexFunction = (x) => {
    binding.value = { re: x, im: 0 };
    return evaluate();
  };
  return limitToBudget(evaluateAt, sampleCost + getTreeCost(term), context.state);
}
