import { listUsedVariables } from './usedVariables';
import type { Variable } from './variable';
import type { Row } from '../editor/nodes';
import { evaluateRow } from '../expression/evaluateRow';
import type { AngleUnit } from '../expression/evaluation';
import { type DecimalValue, isFiniteValue } from '../math/decimal/decimalValue';

/** Returns the finite value of `row`, or null if it has none within the budget of live evaluation. */
export function findLiveValue(
  row: Row,
  variables: readonly Variable[],
  angleUnit: AngleUnit,
): DecimalValue | null {
  const input = { row, variables: listUsedVariables(row, variables), angleUnit };
  const evaluation = evaluateRow(input, 'live');
  return evaluation.status === 'value' && isFiniteValue(evaluation.value) ? evaluation.value : null;
}
