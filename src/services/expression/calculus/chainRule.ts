/** The slope of one operation from the slopes of its operands, with a bound on its error. */
import { type EstimateOperation, MAX_ANGLE_ERROR } from './runningError';
import { reduceAngle } from '../../math/angles';
import {
  type Complex,
  createComplex,
  getMagnitude,
  isInNormalRange,
  ONE,
} from '../../math/complex';
import { estimateDerivative } from '../../math/derivative/ridders';
import {
  addEstimates,
  divideEstimates,
  type Estimate,
  getRoundingError,
  multiplyEstimates,
  scaleEstimate,
  subtractEstimates,
  ZERO_ESTIMATE,
} from '../../math/estimate';
import { computeLn } from '../../math/exponentials';
import type { Task } from '../../scheduling/task';
import type { CompileContext } from '../compileContext';
import { getNodeCost, SAMPLE_COSTS } from '../costs';
import { PROFILE_LIMITS } from '../profiles';
import { getOperationName, type OperationNode } from '../syntaxTree';
import { findFunction, isCircularFunction } from '../treeQueries';

/** An operation at the point of a derivative. */
export interface AppliedOperation {
  readonly node: OperationNode;
  readonly apply: EstimateOperation;
  readonly operands: readonly Estimate[];
  readonly result: Estimate;
}

const EXACT_ONE: Estimate = { value: ONE, error: 0 };

function computeLogarithm({ value, error }: Estimate): Estimate {
  const logarithm = computeLn(value);
  return { value: logarithm, error: error / getMagnitude(value) + 2 * getRoundingError(logarithm) };
}

/** Returns the partial derivative of an operator by its operand at `index`, and null for a function. */
export function findArithmeticPartial(
  { node, apply, operands, result }: AppliedOperation,
  index: number,
): Estimate | null {
  const [a, b] = operands;
  switch (getOperationName(node)) {
    case 'negate':
      return scaleEstimate(EXACT_ONE, -1);
    case 'add':
      return EXACT_ONE;
    case 'subtract':
      return scaleEstimate(EXACT_ONE, index === 0 ? 1 : -1);
    case 'multiply':
      return operands[1 - index];
    case 'divide':
      return divideEstimates(index === 0 ? EXACT_ONE : scaleEstimate(result, -1), b);
    case 'power':
      return index === 0
        ? multiplyEstimates(b, apply(a, subtractEstimates(b, EXACT_ONE)))
        : multiplyEstimates(result, computeLogarithm(a));
    case 'parallel': {
      const share = divideEstimates(operands[1 - index], addEstimates(a, b));
      return multiplyEstimates(share, share);
    }
    default:
      return null;
  }
}

/** Returns the function, less a constant, of its operand at `index` near `center`. */
function createPartialFunction(
  { node, apply, operands }: AppliedOperation,
  index: number,
  center: Complex,
): (z: Complex) => Estimate {
  const computeDifference = findFunction(node)?.computeDifference;
  return (z) => {
    if (computeDifference) {
      const value = computeDifference(z, center);
      return { value, error: 2 * getNodeCost(node) * getRoundingError(value) };
    }
    const args = operands.map(({ value }, argIndex) => ({
      value: argIndex === index ? z : value,
      error: 0,
    }));
    return apply(args[0], args[args.length - 1]);
  };
}

/** Differentiates a function numerically by one part of its operand at `index`. */
function* estimatePartial(
  applied: AppliedOperation,
  index: number,
  part: keyof Complex,
  { options, state }: CompileContext,
): Task<Estimate | null> {
  const { node, operands } = applied;
  const { value, error } = operands[index];
  const isAngle = isCircularFunction(node);
  if (isAngle && error > MAX_ANGLE_ERROR) return { ...ZERO_ESTIMATE, error: Infinity };
  const center = isAngle ? createComplex(reduceAngle(value.re), value.im) : value;
  const f = createPartialFunction(applied, index, center);
  const cost = SAMPLE_COSTS.derivative + getNodeCost(node);
  function evaluateAt(x: number): Estimate {
    state.remainingBudget -= cost;
    return f(part === 're' ? createComplex(x, center.im) : createComplex(center.re, x));
  }
  const point = { value: createComplex(center[part]), error };
  return yield* estimateDerivative(evaluateAt, point, PROFILE_LIMITS[options.profile].tolerance);
}

/**
 * Returns the slope of the operation when its operand at `index` has `operandSlope` and the other
 * is constant. Returns null if the operation has no derivative there that doubles can hold.
 */
export function* applyChainRule(
  applied: AppliedOperation,
  index: number,
  operandSlope: Estimate,
  context: CompileContext,
): Task<Estimate | null> {
  const partial = findArithmeticPartial(applied, index);
  if (partial) {
    // The factor 1/b² of the quotient rule underflows long before the slope of 1/(1 + eˣ) does.
    const isOutOfRange = isInNormalRange(applied.result.value) && !isInNormalRange(partial.value);
    return isOutOfRange ? null : multiplyEstimates(partial, operandSlope);
  }
  // abs, arg and conj have no complex derivative, so the two parts are varied separately.
  const parts: (keyof Complex)[] = operandSlope.value.im === 0 ? ['re'] : ['re', 'im'];
  let slope = ZERO_ESTIMATE;
  for (const part of parts) {
    const partPartial = yield* estimatePartial(applied, index, part, context);
    if (!partPartial) return null;
    const partSlope = { value: createComplex(operandSlope.value[part]), error: operandSlope.error };
    slope = addEstimates(slope, multiplyEstimates(partPartial, partSlope));
  }
  return slope;
}
