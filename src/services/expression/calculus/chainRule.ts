/** The slope of one operation from the slopes of its operands, with a bound on its error. */
import { reduceAngle } from '../../math/angles';
import {
  type Complex,
  createComplex,
  divideComplex,
  getMagnitude,
  negateComplex,
  ONE,
  ZERO,
} from '../../math/complex';
import { subtractOneFromPower } from '../../math/derivative/differences';
import { estimateDerivative } from '../../math/derivative/estimateDerivative';
import { addEstimates, type Estimate, multiplyEstimates } from '../../math/estimate';
import type { CompileContext, Operation } from '../compileContext';
import { getNodeCost, limitToBudget, SAMPLE_COSTS } from '../costs';
import { PROFILE_LIMITS } from '../profiles';
import { getOperationName, type OperationNode } from '../syntaxTree';
import { findFunction, isCircularFunction, isStepFunction } from '../treeQueries';

/** An operation at the point of a derivative. */
export interface AppliedOperation {
  readonly node: OperationNode;
  readonly operation: Operation;
  readonly operands: readonly Estimate[];
}

interface ChainRuleTerm {
  readonly slope: Estimate;
  /** The magnitude of the partial derivative. */
  readonly gain: number;
}

/** In radians. Beyond this rounding error in its angle, a circular function has no digits. */
const MAX_ANGLE_ERROR = 0.01;

/** Below this exponent, a power varies so little that its differences lose two digits or more. */
const MAX_LEVEL_EXPONENT = 0.01;

function invertEstimate({ value, error }: Estimate): Estimate {
  const magnitude = getMagnitude(value);
  return { value: divideComplex(ONE, value), error: error / magnitude / magnitude };
}

/** Returns the partial derivative of an arithmetic operator, and null for a function or a power. */
function findArithmeticPartial(
  { node, operation, operands }: AppliedOperation,
  index: number,
): Estimate | null {
  switch (getOperationName(node)) {
    case 'negate':
      return { value: operation(ONE, ONE), error: 0 };
    case 'add':
    case 'subtract':
      return { value: index === 0 ? ONE : operation(ZERO, ONE), error: 0 };
    case 'multiply':
      return operands[1 - index];
    case 'divide': {
      const reciprocal = invertEstimate(operands[1]);
      if (index === 0) return reciprocal;
      const quotient = multiplyEstimates(operands[0], reciprocal);
      const { value, error } = multiplyEstimates(quotient, reciprocal);
      return { value: negateComplex(value), error };
    }
    case 'parallel': {
      const reciprocalSum = invertEstimate(addEstimates(operands[0], operands[1]));
      const share = multiplyEstimates(operands[1 - index], reciprocalSum);
      return multiplyEstimates(share, share);
    }
    default:
      return null;
  }
}

/** Returns the operation, less a constant, as a function of its operand at `index` near `center`. */
function createPartialFunction(
  { node, operation, operands }: AppliedOperation,
  index: number,
  center: Complex,
): (z: Complex) => Complex {
  const difference = findFunction(node)?.computeDifference;
  if (difference) return (z) => difference(z, center);
  if (operands.length === 1) return (z) => operation(z, z);
  const other = operands[1 - index].value;
  if (index === 1) return (z) => operation(other, z);
  const isLevel = getOperationName(node) === 'power' && getMagnitude(other) < MAX_LEVEL_EXPONENT;
  return (z) => (isLevel ? subtractOneFromPower(z, other) : operation(z, other));
}

/** Differentiates the operation numerically by one part of the operand at `index`. */
function estimatePartial(
  applied: AppliedOperation,
  index: number,
  part: keyof Complex,
  { options: { profile }, state }: CompileContext,
): Estimate | null {
  const { node, operands } = applied;
  const { value, error } = operands[index];
  const isAngle = isCircularFunction(node);
  const center = isAngle ? createComplex(reduceAngle(value.re), value.im) : value;
  const f = createPartialFunction(applied, index, center);
  const evaluateAt = (x: number): Complex =>
    f(part === 're' ? createComplex(x, center.im) : createComplex(center.re, x));

  const hasSteps = isStepFunction(node);
  const partial = estimateDerivative(
    limitToBudget(evaluateAt, SAMPLE_COSTS.derivative + getNodeCost(node), state),
    center[part],
    { tolerance: PROFILE_LIMITS[profile].tolerance, hasSteps },
  );
  if (!partial) return null;
  if (hasSteps) return { value: ZERO, error: 0 };
  const hasDigits = !isAngle || error < MAX_ANGLE_ERROR;
  const partialError = hasDigits ? partial.error + partial.curvature * error : Infinity;
  return { value: partial.value, error: partialError };
}

/**
 * Returns the slope of the operation when its operand at `index` has `operandSlope` and the other
 * is constant. Returns null if the operation has no derivative there.
 */
export function applyChainRule(
  applied: AppliedOperation,
  index: number,
  operandSlope: Estimate,
  context: CompileContext,
): ChainRuleTerm | null {
  const partial = findArithmeticPartial(applied, index);
  if (partial) {
    return { slope: multiplyEstimates(partial, operandSlope), gain: getMagnitude(partial.value) };
  }
  // abs, arg and conj have no complex derivative, so the two parts are varied separately.
  const parts: (keyof Complex)[] = operandSlope.value.im === 0 ? ['re'] : ['re', 'im'];
  let slope: Estimate = { value: ZERO, error: 0 };
  let gain = 0;
  for (const part of parts) {
    const partPartial = estimatePartial(applied, index, part, context);
    if (!partPartial) return null;
    const partSlope = { value: createComplex(operandSlope.value[part]), error: operandSlope.error };
    slope = addEstimates(slope, multiplyEstimates(partPartial, partSlope));
    gain = Math.max(gain, getMagnitude(partPartial.value));
  }
  return { slope, gain };
}
