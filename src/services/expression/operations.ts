import {
  type CompileContext,
  type CompiledNode,
  type Operation,
  recordFailure,
} from './compileContext';
import { createComplexArgumentFailure } from './failures';
import { getOperation } from './operatorTable';
import { getOperationName, type OperationNode } from './syntaxTree';
import { hasImaginaryPart, isZeroComplex, multiplyComplex, ZERO } from '../math/complex';

/** A step that is 0 cancels an infinite or undefined factor, so that u(t - 1)·ln t is 0 at t = 0. */
function createGatedProduct(left: CompiledNode, right: CompiledNode): Operation {
  return (a, b) => {
    const isGatedOff = (left.hasSteps && isZeroComplex(a)) || (right.hasSteps && isZeroComplex(b));
    return isGatedOff ? ZERO : multiplyComplex(a, b);
  };
}

/** Returns the function in doubles that `node` applies to the values of its `children`. */
export function createOperation(
  node: OperationNode,
  children: readonly CompiledNode[],
  { state }: CompileContext,
): Operation {
  const [left, right] = children;
  if (getOperationName(node) === 'multiply' && (left.hasSteps || right.hasSteps)) {
    return createGatedProduct(left, right);
  }
  const { compute, isRealOnly } = getOperation(node);
  if (node.type !== 'call' || !isRealOnly) return compute;
  const failure = createComplexArgumentFailure(node);
  return (first, second) =>
    hasImaginaryPart(first) || hasImaginaryPart(second)
      ? recordFailure(state, failure)
      : compute(first, second);
}
