import { getMagnitude } from '../../math/complex';
import type { Estimate } from '../../math/estimate';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import { compileExpression } from '../compileExpression';
import type { EvaluationFailure, EvaluationOptions } from '../evaluation';
import { PROFILE_LIMITS } from '../profiles';
import { createNumberNode, type TemplateNode } from '../syntaxTree';

export type TemplateOutcome =
  /** `value` has NaN parts where the template is undefined, as a derivative is at a corner. */
  | (Estimate & { readonly status: 'value' })
  | { readonly status: 'failure'; readonly failure: EvaluationFailure };

/**
 * Evaluates a template that lies in no other, and yields between its samples. `operands` are the
 * values of `node.operands`, whose errors enter that of the result.
 */
export function* evaluateTemplate(
  node: TemplateNode,
  operands: readonly Estimate[],
  options: EvaluationOptions,
): Task<TemplateOutcome> {
  yield UNKNOWN_PROGRESS;
  const operandNodes = operands.map(({ value }) => createNumberNode(value.re, value.im));
  const expression = compileExpression({ ...node, operands: operandNodes }, options);
  const value = expression.evaluate(0);
  const failure = expression.getFailure();
  if (failure) return { status: 'failure', failure };
  const error = PROFILE_LIMITS[options.profile].tolerance * getMagnitude(value);
  return { status: 'value', value, error: Number.isFinite(error) ? error : 0 };
}
