import {
  type CompileContext,
  type CompiledNode,
  type Operation,
  recordFailure,
} from './compileContext';
import type { EvaluationFailure } from './evaluation';
import { FUNCTION_TABLE } from './functionTable';
import type { BinaryOperator, CallNode, OperationNode } from './syntaxTree';
import { combineInParallel } from '../math/circuitOperators';
import {
  divideComplex,
  hasImaginaryPart,
  isZeroComplex,
  multiplyComplex,
  negateComplex,
  ZERO,
} from '../math/complex';
import { computePower } from '../math/powers';
import {
  addWithoutRoundoff,
  snapCancelledSum,
  snapToAxis,
  subtractWithoutRoundoff,
} from '../math/roundoff';

const ARITHMETIC_OPERATIONS: Readonly<Record<BinaryOperator, Operation>> = {
  add: addWithoutRoundoff,
  subtract: subtractWithoutRoundoff,
  multiply: multiplyComplex,
  divide: divideComplex,
  power: computePower,
  parallel: combineInParallel,
};

/** A step that is 0 cancels an infinite or undefined factor, so that u(t - 1)·ln t is 0 at t = 0. */
function createGatedProduct(left: CompiledNode, right: CompiledNode): Operation {
  return (a, b) => {
    const isGatedOff = (left.hasSteps && isZeroComplex(a)) || (right.hasSteps && isZeroComplex(b));
    return isGatedOff ? ZERO : multiplyComplex(a, b);
  };
}

function createBinaryOperation(
  operator: BinaryOperator,
  left: CompiledNode,
  right: CompiledNode,
): Operation {
  const operation = ARITHMETIC_OPERATIONS[operator];
  if (left.constant && right.constant) {
    // This residue shows in a result, but is far below a pixel or a tolerance.
    const isSum = operator === 'add' || operator === 'subtract';
    const removeRoundoff = isSum ? snapCancelledSum : snapToAxis;
    return (a, b) => removeRoundoff(operation(a, b), a);
  }
  const isGated = operator === 'multiply' && (left.hasSteps || right.hasSteps);
  return isGated ? createGatedProduct(left, right) : operation;
}

function createCallOperation({ name, path }: CallNode, { state }: CompileContext): Operation {
  const operation: Operation = FUNCTION_TABLE[name].compute;
  const { isRealOnly, label } = FUNCTION_TABLE[name];
  if (!isRealOnly) return operation;
  const message = `${label} is not defined for complex numbers`;
  const failure: EvaluationFailure = { reason: 'complexArgument', message, path };
  return (first, second) =>
    hasImaginaryPart(first) || hasImaginaryPart(second)
      ? recordFailure(state, failure)
      : operation(first, second);
}

/** Returns the function that `node` applies to the values of its `children`. */
export function createOperation(
  node: OperationNode,
  children: readonly CompiledNode[],
  context: CompileContext,
): Operation {
  switch (node.type) {
    case 'binary':
      return createBinaryOperation(node.operator, children[0], children[1]);
    case 'call':
      return createCallOperation(node, context);
    case 'negate':
      return negateComplex;
  }
}
