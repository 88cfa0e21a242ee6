import { evaluateDecimal } from './decimal/evaluateDecimal';
import type { AngleUnit, Evaluation, EvaluationProfile } from './evaluation';
import type { Definition } from './resolve/definitions';
import { resolveExpression } from './resolve/resolveExpression';
import type { Row } from '../editor/nodes';
import { runToCompletion, type Task } from '../scheduling/task';

/** Everything that a result depends on. */
export interface ExpressionInput {
  readonly row: Row;
  readonly variables: readonly Definition[];
  readonly angleUnit: AngleUnit;
}

/**
 * Returns the value of `row`, the plot that it defines, or the reason why it has neither. It yields
 * after each slow operation that is not cached, and between the samples of a template.
 */
export function* createEvaluationTask(
  { row, variables, angleUnit }: ExpressionInput,
  profile: EvaluationProfile,
): Task<Evaluation> {
  const resolution = resolveExpression(row, variables, angleUnit);
  if (resolution.status !== 'resolved') return resolution;
  const { mode, tree, parameters } = resolution;
  if (mode) return { status: 'plot', mode, tree };

  const outcome = yield* evaluateDecimal(tree, parameters, profile);
  if (outcome.status === 'value') return outcome;
  const { reason, message, path } = outcome.failure;
  if (reason === 'overBudget' && profile === 'live') return { status: 'overBudget' };
  return { status: 'error', error: { message, path } };
}

export function evaluateRow(input: ExpressionInput, profile: EvaluationProfile): Evaluation {
  return runToCompletion(createEvaluationTask(input, profile));
}
