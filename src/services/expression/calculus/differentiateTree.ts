/**
 * Central differences of a whole body lose what is small beside its value: a faint corner, a
 * ripple, a slope on a large offset. So each function and power is differentiated by itself, at
 * its own argument and scale, and the chain rule combines the results.
 */
import { type BodyScope, createTermFunction, isScopeVariable } from './bodyScope';
import { type AppliedOperation, applyChainRule } from './chainRule';
import {
  type Complex,
  createComplex,
  getDistance,
  getMagnitude,
  isFiniteComplex,
  ONE,
  ZERO,
} from '../../math/complex';
import { estimateDerivative } from '../../math/derivative/estimateDerivative';
import { addEstimates, type Estimate, getRoundingError } from '../../math/estimate';
import type { Operation } from '../compileContext';
import { SAMPLE_COSTS } from '../costs';
import { PROFILE_LIMITS } from '../profiles';
import { isOperationNode, type OperationNode, type SyntaxNode } from '../syntaxTree';
import { isTemplateNode, listChildren } from '../treeQueries';

/** The value of a subtree at the point, with its rounding error and its slope. */
interface Tangent extends Estimate {
  readonly isConstant: boolean;
  /** False if the chain rule failed somewhere in the subtree, as it does at a corner. */
  readonly isSmooth: boolean;
  /** Null if the subtree has no derivative at the point. */
  readonly slope: Estimate | null;
}

const ZERO_SLOPE: Estimate = { value: ZERO, error: 0 };
const UNIT_SLOPE: Estimate = { value: ONE, error: 0 };

/** An error estimate for a noisy body can be too low by about this factor. */
const ERROR_MARGIN = 10;

/** Relative to the point. The nearer offset is about 50 ulps, beyond the reach of the residue rules. */
const CORNER_OFFSETS = [1e-14, 1e-12];

/** Stands in for |x| at the point 0, below the scale of any physical constant. */
const SCALE_AT_ZERO = 1e-30;

/** The jump of |x|^1.03, which has a derivative at 0, shrinks below this ratio between the offsets. */
const MIN_CORNER_JUMP_RATIO = 0.9;

/** An integer is exact, and any other input was rounded to a double. */
function getInputError(value: Complex): number {
  const isInteger = Number.isSafeInteger(value.re) && Number.isSafeInteger(value.im);
  return isInteger ? 0 : getRoundingError(value);
}

/** Takes central differences of `node` as a whole. */
function differentiateDirectly(node: SyntaxNode, x: number, scope: BodyScope): Estimate | null {
  return estimateDerivative(createTermFunction(node, scope, SAMPLE_COSTS.derivative), x, {
    tolerance: PROFILE_LIMITS[scope.context.options.profile].tolerance,
    hasSteps: scope.compileTerm(node).hasSteps,
  });
}

/**
 * Tells whether the operation certainly has no derivative because one operand has none. A second
 * such operand or a factor of 0 may cancel a corner, as in x·|x|, and a function may map both sides
 * of a step or a complex corner to the same values. An operand that has overflowed tells nothing.
 */
function inheritsCorner(
  applied: AppliedOperation,
  operands: readonly Tangent[],
  { compileTerm, context }: BodyScope,
): boolean {
  if (operands.filter(({ slope }) => !slope).length !== 1) return false;
  const index = operands.findIndex(({ slope }) => !slope);
  if (!isFiniteComplex(operands[index].value)) return false;
  const mayCancel = compileTerm(applied.node).hasSteps || operands[index].value.im !== 0;
  if (mayCancel && !isArithmetic(applied.node)) return false;
  const slope = applyChainRule(applied, index, UNIT_SLOPE, context)?.slope;
  return slope !== undefined && getMagnitude(slope.value) > slope.error;
}

function isArithmetic(node: OperationNode): boolean {
  return node.type !== 'call' && !(node.type === 'binary' && node.operator === 'power');
}

function combineTangents(
  node: OperationNode,
  operation: Operation,
  operands: readonly Tangent[],
  x: number,
  scope: BodyScope,
): Tangent {
  const applied = { node, operation, operands };
  const value = operation(operands[0].value, operands[operands.length - 1].value);
  const isConstant = operands.every((operand) => operand.isConstant);
  const hasExactOperands = operands.every((operand) => operand.error === 0);
  let error = hasExactOperands ? getInputError(value) : getRoundingError(value);
  let slope: Estimate | null = ZERO_SLOPE;
  for (const [index, operand] of operands.entries()) {
    if (operand.isConstant) continue;
    const term = operand.slope && applyChainRule(applied, index, operand.slope, scope.context);
    slope = slope && term && addEstimates(slope, term.slope);
    if (term) error += term.gain * operand.error;
  }
  if (slope && isFiniteComplex(slope.value)) {
    const isSmooth = operands.every((operand) => operand.isSmooth);
    return { value, error, isConstant, isSmooth, slope };
  }
  slope = inheritsCorner(applied, operands, scope) ? null : differentiateDirectly(node, x, scope);
  return { value, error, isConstant, isSmooth: false, slope };
}

function createLeafTangent(value: Complex, slope: Estimate | null): Tangent {
  const isConstant = slope === ZERO_SLOPE;
  return { value, error: getInputError(value), isConstant, isSmooth: true, slope };
}

function computeTangent(node: SyntaxNode, x: number, scope: BodyScope): Tangent {
  scope.context.state.remainingBudget -= SAMPLE_COSTS.chainRule;
  if (isScopeVariable(node, scope)) return createLeafTangent(createComplex(x), UNIT_SLOPE);
  const { evaluate, operation, constant } = scope.compileTerm(node);
  if (isTemplateNode(node) && !constant) {
    scope.binding.value = createComplex(x);
    return createLeafTangent(evaluate(), differentiateDirectly(node, x, scope));
  }
  if (!operation || !isOperationNode(node)) return createLeafTangent(evaluate(), ZERO_SLOPE);

  const operands: Tangent[] = [];
  for (const child of listChildren(node)) operands.push(computeTangent(child, x, scope));
  return combineTangents(node, operation, operands, x, scope);
}

/** Compares the slopes on both sides of `x`. At a corner their difference is the same at any offset. */
function hasSlopeJump(body: SyntaxNode, x: number, scope: BodyScope): boolean {
  const [nearJump, farJump] = CORNER_OFFSETS.map((relativeOffset) => {
    const offset = relativeOffset * (Math.abs(x) || SCALE_AT_ZERO);
    const left = computeTangent(body, x - offset, scope).slope;
    const right = computeTangent(body, x + offset, scope).slope;
    if (!left || !right) return 0;
    const jump = getDistance(left.value, right.value);
    return jump > ERROR_MARGIN * (left.error + right.error) ? jump : 0;
  });
  return farJump > 0 && nearJump > MIN_CORNER_JUMP_RATIO * farJump;
}

/** Returns the slope of `body` at `x`, or null where it has none. */
export function differentiateTree(body: SyntaxNode, x: number, scope: BodyScope): Estimate | null {
  const { value, slope, isSmooth } = computeTangent(body, x, scope);
  if (!slope || !isFiniteComplex(value)) return null;
  if (!isSmooth && hasSlopeJump(body, x, scope)) return null;
  const { tolerance } = PROFILE_LIMITS[scope.context.options.profile];
  const isInaccurate = slope.error > tolerance * getMagnitude(slope.value);
  if (!isInaccurate || slope.error === Infinity || isTemplateNode(body)) return slope;

  // The terms of the chain rule cancel for a body such as sin(x)/x near 0, which is smooth as a whole.
  const direct = differentiateDirectly(body, x, scope);
  if (!direct || getDistance(direct.value, slope.value) > slope.error) return slope;
  const error = ERROR_MARGIN * direct.error;
  return error < slope.error ? { value: direct.value, error } : slope;
}
