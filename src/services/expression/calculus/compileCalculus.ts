import type { BodyScope } from './bodyScope';
import type { CompiledNode, Evaluator } from '../compileContext';
import { compileDerivative } from './compileDerivative';
import { compileIntegral } from './compileIntegral';
import { compileSum } from './compileSum';
import type { TemplateName } from '../../editor/templates';
import { isNanComplex, UNDEFINED } from '../../math/complex';
import type { TemplateNode } from '../syntaxTree';

const TEMPLATE_COMPILERS: Readonly<Record<TemplateName, typeof compileCalculus>> = {
  integral: compileIntegral,
  derivative: compileDerivative,
  sum: compileSum,
};

/** `operands` are `node.operands`, compiled. */
export function compileCalculus(
  node: TemplateNode,
  operands: readonly CompiledNode[],
  scope: BodyScope,
): Evaluator {
  const { state } = scope.context;
  const evaluate = TEMPLATE_COMPILERS[node.name](node, operands, scope);
  const message = `This ${node.name} takes too long to calculate`;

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
