import mapValues from 'lodash/mapValues';

import { compileExpression } from './compileExpression';
import type { AngleUnit, Evaluation, EvaluationProfile } from './evaluation';
import type { Definition } from './resolve/definitions';
import { type ResolvedExpression, resolveExpression } from './resolve/resolveExpression';
import type { Row } from '../editor/nodes';
import { isNanComplex, UNDEFINED } from '../math/complex';
import { createExactValue } from '../math/decimal/decimalValue';
import type { Task } from '../scheduling/task';

/** Everything that a result depends on. */
export interface ExpressionInput {
  readonly row: Row;
  readonly variables: readonly Definition[];
  readonly angleUnit: AngleUnit;
}

function evaluateConstantTree(
  { tree, parameters }: ResolvedExpression,
  profile: EvaluationProfile,
): Evaluation {
  const parameterValues = mapValues(parameters, ({ re }) => Number(re));
  const expression = compileExpression(tree, { parameterValues, profile });
  const value = expression.evaluate(0);
  const failure = expression.getFailure();
  if (!failure) {
    const { re, im } = isNanComplex(value) ? UNDEFINED : value;
    return { status: 'value', value: createExactValue(re, im) };
  }
  if (failure.reason === 'overBudget' && profile === 'live') return { status: 'overBudget' };
  return { status: 'error', error: { message: failure.message, path: failure.path } };
}

/** Returns the value of `row`, the plot that it defines, or the reason why it has neither. */
export function evaluateRow(
  { row, variables, angleUnit }: ExpressionInput,
  profile: EvaluationProfile,
): Evaluation {
  const resolution = resolveExpression(row, variables, angleUnit);
  if (resolution.status !== 'resolved') return resolution;
  const { mode, tree } = resolution;
  return mode ? { status: 'plot', mode, tree } : evaluateConstantTree(resolution, profile);
}

/** The evaluation for "=": `evaluateRow` with the final budget, in steps that can be interrupted. */
export function* createEvaluationTask(input: ExpressionInput): Task<Evaluation> {
  yield 0;
  return evaluateRow(input, 'final');
}
