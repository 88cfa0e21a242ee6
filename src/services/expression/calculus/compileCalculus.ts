import type { BodyScope } from './bodyScope';
import type { CompiledNode, Evaluator } from '../compileContext';
import { compileDerivative } from './compileDerivative';
import { compileIntegral } from './compileIntegral';
import { isNanComplex, UNDEFINED } from '../../math/complex';
import type { CalculusNode } from '../syntaxTree';

/** `operands` are the lower and upper limit of an integral, or the point of a derivative. */
export function compileCalculus(
  node: CalculusNode,
  operands: readonly CompiledNode[],
  scope: BodyScope,
): Evaluator {
  const { state } = scope.context;
  const compile = node.type === 'integral' ? compileIntegral : compileDerivative;
  const evaluate = compile(node, operands, scope);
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
