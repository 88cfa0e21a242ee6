import type { PlotMode } from '../expression/evaluation';
import { resolveExpression } from '../expression/resolve/resolveExpression';
import type { SyntaxNode } from '../expression/syntaxTree';
import type { Slider } from '../variables/sliders/slider';
import { listSliders } from '../variables/variable';
import type { CalculationInput } from '../workspace/calculationInput';

/** A workspace that has something to plot. */
export interface PlotSource extends CalculationInput {
  readonly sliders: readonly Slider[];
  readonly mode: PlotMode;
  readonly tree: SyntaxNode;
  readonly dependsOnAngleUnit: boolean;
}

/** Returns null when the expression is unfinished, invalid or has no plot variable. */
export function createPlotSource(input: CalculationInput): PlotSource | null {
  const resolution = resolveExpression(input.row, input.variables, input.angleUnit);
  if (resolution.status !== 'resolved') return null;
  const { mode, tree, dependsOnAngleUnit } = resolution;
  return (
    mode && { ...input, sliders: listSliders(input.variables), mode, tree, dependsOnAngleUnit }
  );
}
