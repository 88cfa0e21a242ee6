import type { EvaluationFailure } from './evaluation';
import { FUNCTION_TABLE } from './functionTable';
import type { CallNode } from './syntaxTree';

/** The empty path highlights the whole expression. */
export const RANGE_FAILURE: EvaluationFailure = {
  reason: 'outOfRange',
  message: 'A value inside this expression is too large or too small',
  path: [],
};

export const BUDGET_FAILURE: EvaluationFailure = {
  reason: 'overBudget',
  message: 'This expression takes too long to calculate',
  path: [],
};

export function createComplexArgumentFailure({ name, path }: CallNode): EvaluationFailure {
  const message = `${FUNCTION_TABLE[name].label} is not defined for complex numbers`;
  return { reason: 'complexArgument', message, path };
}
