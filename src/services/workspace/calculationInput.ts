import type { WorkspaceId } from './workspaceId';
import type { Row } from '../editor/nodes';
import { evaluateRow } from '../expression/evaluateRow';
import type { AngleUnit, Evaluation, EvaluationProfile, PlotMode } from '../expression/evaluation';
import { getParameterValues, type Slider } from '../variables/sliders/slider';

/** Everything that the result of a workspace depends on. */
export interface CalculationInput {
  readonly workspaceId: WorkspaceId;
  readonly row: Row;
  readonly sliders: readonly Slider[];
  readonly angleUnit: AngleUnit;
}

export const PLOT_TITLES: Readonly<Record<PlotMode, string>> = {
  frequency: 'Bode plot',
  time: 'Time plot',
};

export function evaluateInput(
  { row, sliders, angleUnit }: CalculationInput,
  profile: EvaluationProfile,
): Evaluation {
  return evaluateRow(row, { angleUnit, parameterValues: getParameterValues(sliders), profile });
}
