import { createBodyScope } from './bodyScope';
import { compileTemplateTask } from './compileTemplate';
import { getMagnitude, isFiniteComplex, ZERO } from '../../math/complex';
import type { Estimate } from '../../math/estimate';
import { MAX_CANCELLED_ERROR_RATIO, type Total } from '../../math/summation';
import { mapProgress, UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import type { EvaluationState } from '../compileContext';
import { compileNode } from '../compileExpression';
import type { EvaluationFailure, EvaluationOptions } from '../evaluation';
import { RANGE_FAILURE } from '../failures';
import { PROFILE_LIMITS } from '../profiles';
import type { TemplateNode } from '../syntaxTree';

/** A method that cannot know its length reports half its progress after this many samples. */
const TYPICAL_SAMPLE_COUNT = 100;

/** Samples that underflowed could change the digits of a result below this. */
const MIN_RELIABLE_MAGNITUDE = 1e-302;

function hasLostDigits(result: Estimate | Total): boolean {
  if (!('magnitude' in result) || result.magnitude === 0) return !Number.isFinite(result.error);
  return !(result.error <= MAX_CANCELLED_ERROR_RATIO * result.magnitude);
}

/**
 * Evaluates a template that lies in no other, and yields between its samples. `operands` are the
 * values of `node.operands`, whose errors enter that of the result. The result has NaN parts where
 * the template is undefined, as a derivative is at a corner.
 */
export function* evaluateTemplate(
  node: TemplateNode,
  operands: readonly Estimate[],
  options: EvaluationOptions,
): Task<Estimate | Total | EvaluationFailure> {
  const { budget, totalBudget } = PROFILE_LIMITS[options.profile];
  const state: EvaluationState = { x: 0, s: ZERO, remainingBudget: budget, failure: null };
  const context = { options, state, bindings: [], compiledNodes: null, hasExtendedRange: true };
  const scope = createBodyScope(node, context, compileNode);
  const createTask = compileTemplateTask(node, scope);

  let reserve = totalBudget - budget;
  const result = yield* mapProgress(createTask(operands, true), (progress, sampleCount) => {
    // Each yield renews the budget from the reserve, unless the latest sample overran it.
    const refill =
      state.remainingBudget < 0 ? 0 : Math.min(budget - state.remainingBudget, reserve);
    state.remainingBudget += refill;
    reserve -= refill;
    if (progress !== UNKNOWN_PROGRESS) return progress;
    return sampleCount / (sampleCount + TYPICAL_SAMPLE_COUNT);
  });

  if (state.failure) return state.failure;
  const { name, path } = node;
  const bound = getMagnitude(result.value) + result.error;
  if (scope.hasLeftRange && !(bound > MIN_RELIABLE_MAGNITUDE && bound < Infinity)) {
    return { ...RANGE_FAILURE, path };
  }
  if (!isFiniteComplex(result.value) || !hasLostDigits(result)) return result;
  const message = `A value inside this ${name} is too large for an accurate result`;
  return { reason: 'outOfRange', message, path };
}
