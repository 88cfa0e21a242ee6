/**
 * Running error analysis (Higham, Accuracy and Stability of Numerical Algorithms, section 3.3): each
 * operation in doubles passes on the errors of its operands and adds its own roundoff.
 */
import { type Complex, getDistance, getMagnitude, isFiniteComplex, ZERO } from '../../math/complex';
import {
  createRoundedEstimate,
  type Estimate,
  getProductError,
  getQuotientError,
  getRoundingError,
  hasIntegerParts,
} from '../../math/estimate';
import type { ExtendedComplex } from '../../math/scaledComplex';
import { MAX_CANCELLED_ERROR_RATIO } from '../../math/summation';
import type { CompiledNode, Operation } from '../compileContext';
import { getNodeCost } from '../costs';
import {
  getOperationName,
  isOperationNode,
  type OperationNode,
  type SyntaxNode,
} from '../syntaxTree';
import {
  findFunction,
  isAddition,
  isCircularFunction,
  isStepFunction,
  listChildren,
} from '../treeQueries';

/** A template has an error of its own, besides that of rounding its value. */
export interface CompiledTemplate extends CompiledNode {
  readonly estimate: () => Estimate;
}

export type TermCompiler = (term: SyntaxNode) => CompiledNode | CompiledTemplate;

/** A unary operation receives its operand twice. */
export type EstimateOperation = (first: Estimate, second: Estimate) => Estimate;

/** Returns the error that `result` inherits from its operands. */
type ErrorRule = (first: Estimate, second: Estimate, result: Complex) => number;

/** In radians. Beyond this error in its angle, a circular function has no digits. */
export const MAX_ANGLE_ERROR = 0.01;

/** With a larger error, the argument of floor is near a step by chance too often. */
const MAX_SNAP_ERROR = 1e-3;

/** Relative to an operand. The effect of a smaller perturbation would be lost in roundoff. */
const MIN_PERTURBATION = 16 * Number.EPSILON;

/** The relative error of a value that was computed from operands beyond the range of doubles. */
const EXTENDED_RANGE_ERROR = 1e-11;

/** Measures how far the error of `operand` moves `result`, which is `apply(operand.value)`. */
function measureSensitivity(
  apply: (z: Complex) => Complex,
  { value, error }: Estimate,
  result: Complex,
): number {
  if (error === 0 || !Number.isFinite(error)) return error;
  const step = Math.max(error, MIN_PERTURBATION * getMagnitude(value));
  const perturbed = apply({ re: value.re + step, im: value.im === 0 ? 0 : value.im + step });
  return getDistance(perturbed, result) * (error / step);
}

/** A complex exponent is multiplied by a rounded logarithm, even if it is exact itself. */
function addPhaseRoundoff(exponent: Estimate): Estimate {
  const { value, error } = exponent;
  return value.im === 0 ? exponent : { value, error: error + 3 * getRoundingError(value) };
}

function createErrorRule(node: OperationNode, operation: Operation): ErrorRule {
  switch (getOperationName(node)) {
    case 'negate':
      return ({ error }) => error;
    case 'add':
    case 'subtract':
      return (first, second) => first.error + second.error;
    case 'multiply':
      return getProductError;
    case 'divide':
      return getQuotientError;
  }
  const steps = findFunction(node)?.steps;
  if (steps) return ({ error }) => (steps === 'periodic' && error > MAX_SNAP_ERROR ? error + 1 : 0);
  if (listChildren(node).length === 2) {
    return (first, second, result) =>
      measureSensitivity((z) => operation(z, second.value), first, result) +
      measureSensitivity((z) => operation(first.value, z), addPhaseRoundoff(second), result);
  }
  const apply = (z: Complex): Complex => operation(z, z);
  const maxError = isCircularFunction(node) ? MAX_ANGLE_ERROR : Infinity;
  return (operand, _, result) =>
    operand.error > maxError
      ? 1 + getMagnitude(result)
      : measureSensitivity(apply, operand, result);
}

/** An integer result of exact integers has no roundoff. */
function isExact(first: Estimate, second: Estimate, result: Complex): boolean {
  return hasIntegerParts(result) && hasIntegerParts(first.value) && hasIntegerParts(second.value);
}

/** Steps lie at multiples of 1/2. An argument within its error of one lies on it. */
function snapToStep({ value, error }: Estimate): Complex {
  const step = Math.round(2 * value.re) / 2;
  return step !== value.re && Math.abs(value.re - step) <= error ? { ...value, re: step } : value;
}

function isInDoubleRange(z: ExtendedComplex): boolean {
  return !z.scaled && isFiniteComplex(z);
}

/** The roundoff rules for sums and steps reach as far as the error, as they do in a result. */
export function createEstimateOperation(
  node: OperationNode,
  operation: Operation,
): EstimateOperation {
  const getInheritedError = createErrorRule(node, operation);
  const isStep = isStepFunction(node);
  const canCancel = isAddition(node);
  // The cost counts the arithmetic inside an operation, each step of which rounds.
  const roundoff = isStep ? 0 : (getNodeCost(node) * Number.EPSILON) / 2;
  return (first, second) => {
    const value = operation(isStep ? snapToStep(first) : first.value, second.value);
    if (first.error + second.error === 0 && isExact(first, second, value)) {
      return { value, error: 0 };
    }
    const magnitude = getMagnitude(value);
    const error = getInheritedError(first, second, value) + roundoff * magnitude;
    const hasCancelled =
      canCancel &&
      magnitude < error &&
      error < MAX_CANCELLED_ERROR_RATIO * getMagnitude(first.value);
    if (hasCancelled) return { value: ZERO, error: error + magnitude };
    if (error < Infinity) return { value, error };
    // Within the range of doubles an infinite error is true, as that of (1 + 10⁻¹⁸x)^(10¹⁸) is.
    const isInRange = [first.value, second.value, value].every(isInDoubleRange);
    return { value, error: isInRange ? Infinity : EXTENDED_RANGE_ERROR * magnitude };
  };
}

/** Returns a function that evaluates `node` with a first-order bound on its error. */
export function compileEstimate(node: SyntaxNode, compileTerm: TermCompiler): () => Estimate {
  const compiled = compileTerm(node);
  if ('estimate' in compiled) return compiled.estimate;
  const { evaluate, operation, constant } = compiled;
  if (constant) {
    const estimate = createRoundedEstimate(constant);
    return () => estimate;
  }
  if (!operation || !isOperationNode(node)) return () => createRoundedEstimate(evaluate());

  const apply = createEstimateOperation(node, operation);
  const [first, second] = listChildren(node);
  const estimateFirst = compileEstimate(first, compileTerm);
  if (second) {
    const estimateSecond = compileEstimate(second, compileTerm);
    return () => apply(estimateFirst(), estimateSecond());
  }
  return () => {
    const operand = estimateFirst();
    return apply(operand, operand);
  };
}
