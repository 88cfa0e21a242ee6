import { compileCalculus } from './compileCalculus';
import { ZERO } from '../../math/complex';
import type { CompileContext, CompiledNode } from '../compileContext';
import type { SyntaxNode, TemplateNode } from '../syntaxTree';

export type NodeCompiler = (node: SyntaxNode, context: CompileContext) => CompiledNode;

/** A template that reads no outer variable is evaluated here, once. */
export function compileTemplate(
  node: TemplateNode,
  context: CompileContext,
  compileNode: NodeCompiler,
): CompiledNode {
  const binding = { symbolId: node.symbolId, value: ZERO };
  const bodyContext: CompileContext = {
    ...context,
    bindings: [...context.bindings, binding],
    compiledNodes: new Map(),
    hasExtendedRange: true,
  };
  const compileTerm = (term: SyntaxNode): CompiledNode => compileNode(term, bodyContext);
  const body = compileTerm(node.body);
  const operands = node.operands.map((operand) => compileNode(operand, context));

  const evaluate = compileCalculus(node, operands, { binding, compileTerm, context });
  const variableDepth = Math.min(...[body, ...operands].map((slot) => slot.variableDepth));
  const compiled = { evaluate, operation: null, constant: null, variableDepth, hasSteps: false };
  if (variableDepth <= context.bindings.length) return compiled;
  const constant = evaluate();
  return { ...compiled, evaluate: () => constant, constant, variableDepth: Infinity };
}
