import type { WorkspaceSnapshot } from './workspace';
import type { WorkspaceId } from './workspaceId';
import type { ExpressionInput } from '../expression/evaluateRow';
import type { AngleUnit } from '../expression/evaluation';
import { listUsedVariables } from '../variables/usedVariables';
import { isSameVariable, type Variable } from '../variables/variable';

/** Everything that the result of a workspace depends on. */
export interface CalculationInput extends ExpressionInput {
  readonly workspaceId: WorkspaceId;
  /** Those that `row` uses. */
  readonly variables: readonly Variable[];
}

export function createInput(
  workspaceId: WorkspaceId,
  { row, variables }: WorkspaceSnapshot,
  angleUnit: AngleUnit,
): CalculationInput {
  return { workspaceId, row, variables: listUsedVariables(row, variables), angleUnit };
}

export function isSameInput(first: CalculationInput, second: CalculationInput): boolean {
  return (
    first.workspaceId === second.workspaceId &&
    first.row === second.row &&
    first.angleUnit === second.angleUnit &&
    first.variables.length === second.variables.length &&
    first.variables.every((variable, index) => isSameVariable(variable, second.variables[index]))
  );
}
