import type { WorkspaceId } from './workspaceId';
import type { ExpressionInput } from '../expression/evaluateRow';
import type { PlotMode } from '../expression/evaluation';
import type { Variable } from '../variables/variable';

/** Everything that the result of a workspace depends on. */
export interface CalculationInput extends ExpressionInput {
  readonly workspaceId: WorkspaceId;
  /** Those that `row` uses. */
  readonly variables: readonly Variable[];
}

export const PLOT_TITLES: Readonly<Record<PlotMode, string>> = {
  frequency: 'Bode plot',
  time: 'Time plot',
};
