import once from 'lodash/once';

import {
  type BodyScope,
  createBodyScope,
  type NodeCompiler,
  type TemplateMethod,
} from './bodyScope';
import { compileDerivative } from './compileDerivative';
import { compileIntegral } from './compileIntegral';
import { compileSum } from './compileSum';
import { type CompiledTemplate, compileEstimate } from './runningError';
import type { TemplateName } from '../../editor/templates';
import { createComplex, getDistance, isNanComplex } from '../../math/complex';
import { type Estimate, UNDEFINED_ESTIMATE } from '../../math/estimate';
import type { Total } from '../../math/summation';
import { runToCompletion, type Task } from '../../scheduling/task';
import { type CompileContext, type CompiledNode, recordFailure } from '../compileContext';
import type { SyntaxNode, TemplateNode } from '../syntaxTree';

const METHOD_COMPILERS: Readonly<
  Record<TemplateName, (body: SyntaxNode, scope: BodyScope) => TemplateMethod>
> = {
  integral: compileIntegral,
  derivative: compileDerivative,
  sum: compileSum,
};

/** Relative to Σ|f| or ∫|f|. The error estimate of a plotted point is far above its true error. */
const MAX_ZERO_RATIO = 1e-10;

/** Returns the method of `node` as a task that records a failure in the state and then gives NaN. */
export function compileTemplateTask(
  { name, body, path }: TemplateNode,
  scope: BodyScope,
): (...parameters: Parameters<TemplateMethod>) => Task<Estimate | Total> {
  const { state } = scope.context;
  // Nested integrals have exponentially many terms, so only a template that runs is compiled.
  const getMethod = once(() => METHOD_COMPILERS[name](body, scope));

  return function* (operands, needsError) {
    const earlierFailure = state.failure;
    const canRun = state.remainingBudget >= 0 && !operands.some(({ value }) => isNanComplex(value));
    const result = canRun ? yield* getMethod()(operands, needsError) : UNDEFINED_ESTIMATE;
    if (state.remainingBudget < 0) {
      // Replaces the failure to converge that the missing samples caused.
      const message = `This ${name} takes too long to calculate`;
      state.failure = { reason: 'overBudget', message, path };
      return UNDEFINED_ESTIMATE;
    }
    if ('reason' in result) return { value: recordFailure(state, { ...result, path }), error: 0 };
    // The body may fail at a limit or at a large trial step without affecting the result.
    if (!isNanComplex(result.value)) state.failure = earlierFailure;
    return result;
  };
}

/** Zeroes each part that is within the error of 0, so that no roundoff is plotted or integrated. */
function snapPartsToZero(result: Estimate | Total): Estimate {
  const { value, error } = result;
  const maxPart =
    'magnitude' in result ? Math.min(error, MAX_ZERO_RATIO * result.magnitude) : error;
  const snapPart = (part: number): number => (Math.abs(part) < maxPart ? 0 : part);
  const snapped = createComplex(snapPart(value.re), snapPart(value.im));
  return error < Infinity ? { value: snapped, error: error + getDistance(snapped, value) } : result;
}

/** A template that reads no outer variable is evaluated here, once. */
export function compileTemplate(
  node: TemplateNode,
  context: CompileContext,
  compileNode: NodeCompiler,
): CompiledTemplate {
  const scope = createBodyScope(node, context, compileNode);
  const createTask = compileTemplateTask(node, scope);
  const operandContext = { ...context, compiledNodes: context.compiledNodes ?? new Map() };
  const compileOperand = (operand: SyntaxNode): CompiledNode =>
    compileNode(operand, operandContext);
  const operands = node.operands.map((operand) => compileEstimate(operand, compileOperand));
  function runTask(needsError: boolean): Estimate {
    const operandValues = operands.map((estimateOperand) => estimateOperand());
    return snapPartsToZero(runToCompletion(createTask(operandValues, needsError)));
  }

  const slots = [scope.compileTerm(node.body), ...node.operands.map(compileOperand)];
  const variableDepth = Math.min(...slots.map((slot) => slot.variableDepth));
  const result = variableDepth > context.bindings.length ? runTask(true) : null;
  return {
    evaluate: () => (result ?? runTask(false)).value,
    estimate: () => result ?? runTask(true),
    operation: null,
    constant: result && result.value,
    variableDepth: result ? Infinity : variableDepth,
    hasSteps: false,
  };
}
