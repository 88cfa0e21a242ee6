import { listUsedVariables } from './usedVariables';
import type { Variable } from './variable';
import { listFreeSymbols } from '../editor/freeSymbols';
import type { Row } from '../editor/nodes';
import { isPlotVariable } from '../editor/symbols';
import { createEvaluationTask } from '../expression/evaluateRow';
import type { AngleUnit } from '../expression/evaluation';
import { getFormulas } from '../expression/resolve/definitions';
import { type DecimalValue, isFiniteValue } from '../math/decimal/decimalValue';
import type { Task } from '../scheduling/task';

export function hasPlotVariable(row: Row, variables: readonly Variable[]): boolean {
  return listFreeSymbols(row, getFormulas(variables)).some(isPlotVariable);
}

/** Returns the finite value of `row`, or null if it has none within the budget of live evaluation. */
export function* computeLiveValue(
  row: Row,
  variables: readonly Variable[],
  angleUnit: AngleUnit,
): Task<DecimalValue | null> {
  const input = { row, variables: listUsedVariables(row, variables), angleUnit };
  const evaluation = yield* createEvaluationTask(input, 'live');
  return evaluation.status === 'value' && isFiniteValue(evaluation.value) ? evaluation.value : null;
}
