/**
 * Central differences of a whole body lose what is small beside its value: a faint corner, a
 * ripple, a slope on a large offset. So each function is differentiated by itself, at its own
 * argument and scale, and the chain rule combines the results.
 */
import {
  type BodyScope,
  createEstimateFunction,
  isScopeVariable,
  recordRange,
  type TemplateMethod,
} from './bodyScope';
import { type AppliedOperation, applyChainRule, findArithmeticPartial } from './chainRule';
import { compileEstimate, createEstimateOperation } from './runningError';
import {
  getDistance,
  getMagnitude,
  hasImaginaryPart,
  isFiniteComplex,
  ONE,
} from '../../math/complex';
import { estimateDerivative } from '../../math/derivative/ridders';
import {
  addEstimates,
  type Estimate,
  UNDEFINED_ESTIMATE,
  ZERO_ESTIMATE,
} from '../../math/estimate';
import type { Task } from '../../scheduling/task';
import { listOuterNodes } from '../breakpoints/expandTemplates';
import { SAMPLE_COSTS } from '../costs';
import { PROFILE_LIMITS } from '../profiles';
import { isOperationNode, type SyntaxNode } from '../syntaxTree';
import { isTemplateNode, listChildren } from '../treeQueries';

/** The value of a subtree at the point, with its slope. */
interface Tangent extends Estimate {
  readonly isConstant: boolean;
  /** Null if the subtree has no derivative at the point. */
  readonly slope: Estimate | null;
}

/** Takes central differences of `node` as a whole, at every scale. */
function differentiateDirectly(
  node: SyntaxNode,
  point: Estimate,
  scope: BodyScope,
): Task<Estimate | null> {
  return estimateDerivative(createEstimateFunction(node, scope, SAMPLE_COSTS.derivative), point, 0);
}

/**
 * Tells whether arithmetic passes on the corner or jump of one operand. A second such operand or a
 * factor of 0 may cancel it, as in x·|x|. An operand that has overflowed tells nothing.
 */
function inheritsSingularity(applied: AppliedOperation, operands: readonly Tangent[]): boolean {
  if (operands.filter(({ slope }) => !slope).length !== 1) return false;
  const index = operands.findIndex(({ slope }) => !slope);
  const partial = isFiniteComplex(operands[index].value) && findArithmeticPartial(applied, index);
  return !!partial && getMagnitude(partial.value) > partial.error;
}

/** Returns null where the chain rule does not apply, because a part has no finite slope. */
function* sumChainRuleTerms(
  applied: AppliedOperation,
  operands: readonly Tangent[],
  scope: BodyScope,
): Task<Estimate | null> {
  let sum = ZERO_ESTIMATE;
  for (const [index, { isConstant, slope }] of operands.entries()) {
    if (isConstant) continue;
    const term = slope && (yield* applyChainRule(applied, index, slope, scope.context));
    if (!term) return null;
    sum = addEstimates(sum, term);
  }
  return isFiniteComplex(sum.value) ? sum : null;
}

function* computeTangent(
  node: SyntaxNode,
  operands: readonly Tangent[],
  point: Estimate,
  scope: BodyScope,
): Task<Tangent> {
  scope.context.state.remainingBudget -= SAMPLE_COSTS.chainRule;
  if (isScopeVariable(node, scope)) {
    return { ...point, isConstant: false, slope: { value: ONE, error: 0 } };
  }
  const { operation, constant } = scope.compileTerm(node);
  if (!operation || !isOperationNode(node)) {
    scope.binding.value = point.value;
    const estimate = compileEstimate(node, scope.compileTerm)();
    const isConstant = !isTemplateNode(node) || constant !== null;
    const slope = isConstant ? ZERO_ESTIMATE : yield* differentiateDirectly(node, point, scope);
    return { ...estimate, isConstant, slope };
  }

  const apply = createEstimateOperation(node, operation);
  const result = recordRange(scope, apply(operands[0], operands[operands.length - 1]));
  const applied = { node, apply, operands, result };
  let slope = yield* sumChainRuleTerms(applied, operands, scope);
  if (!slope && !inheritsSingularity(applied, operands)) {
    slope = yield* differentiateDirectly(node, point, scope);
  }
  return { ...result, isConstant: operands.every(({ isConstant }) => isConstant), slope };
}

export function compileDerivative(body: SyntaxNode, scope: BodyScope): TemplateMethod {
  const { tolerance } = PROFILE_LIMITS[scope.context.options.profile];
  // A loop over the nodes, children first, needs no stack however deep the body is.
  const nodes = listOuterNodes(body).reverse();

  return function* ([point]) {
    if (hasImaginaryPart(point.value)) {
      return { reason: 'complexArgument', message: 'The point of a derivative must be real' };
    }
    if (!isFiniteComplex(point.value)) return UNDEFINED_ESTIMATE;
    const tangents = new Map<SyntaxNode, Tangent>();
    for (const node of nodes) {
      const operands = listChildren(node).flatMap((child) => tangents.get(child) ?? []);
      tangents.set(node, yield* computeTangent(node, operands, point, scope));
    }
    const tangent = tangents.get(body);
    if (!tangent?.slope || !isFiniteComplex(tangent.value)) return UNDEFINED_ESTIMATE;

    const { slope } = tangent;
    const isInaccurate = slope.error > tolerance * getMagnitude(slope.value);
    if (!isInaccurate || slope.error === Infinity || isTemplateNode(body)) return slope;
    // The terms of the chain rule cancel for a body such as sin(x)/x near 0, which is smooth.
    const direct = yield* differentiateDirectly(body, point, scope);
    const isConsistent = direct && getDistance(direct.value, slope.value) <= slope.error;
    return isConsistent && direct.error < slope.error ? direct : slope;
  };
}
