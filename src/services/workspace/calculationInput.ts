import type { WorkspaceId } from './workspaceId';
import type { ExpressionInput } from '../expression/evaluateRow';
import type { PlotMode } from '../expression/evaluation';
import { isSameVariable, type Variable } from '../variables/variable';

/** Everything that the result of a workspace depends on. */
export interface CalculationInput extends ExpressionInput {
  readonly workspaceId: WorkspaceId;
  /** Those that `row` uses. */
  readonly variables: readonly Variable[];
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

export const PLOT_TITLES: Readonly<Record<PlotMode, string>> = {
  frequency: 'Bode plot',
  time: 'Time plot',
};
