import { createCalculationReport, createPlotReport } from '@/src/services/export/report';
import { REPORT_PLOT_SIZE } from '@/src/services/export/reportStyle';
import type { ParameterValues } from '@/src/services/expression/evaluation';
import { listParameters } from '@/src/services/expression/listParameters';
import { createPlot } from '@/src/services/plot/plot';
import { createPlotFigure } from '@/src/services/plot/plotFigure';
import { createPlotSource } from '@/src/services/plot/plotSource';
import { DEFAULT_PLOT_STATE, type FrequencyViewId } from '@/src/services/plot/plotState';
import { runToCompletion } from '@/src/services/scheduling/task';
import { DEFAULT_SETTINGS } from '@/src/services/settings/settings';
import { createSlider } from '@/src/services/sliders/slider';
import { WORKSPACE_IDS } from '@/src/services/workspace/workspaceId';

import { evaluateValue } from './evaluateValue';
import { parseText } from './parseText';

function createExpression(text: string, workspaceIndex: number, parameterValues: ParameterValues) {
  const row = parseText(text);
  const sliders = listParameters(row).map((symbolId) => ({
    ...createSlider(symbolId),
    value: parameterValues[symbolId] ?? 1,
  }));
  return { workspaceId: WORKSPACE_IDS[workspaceIndex], row, sliders };
}

export function createTestCalculationReport(text: string, parameterValues: ParameterValues = {}) {
  return createCalculationReport(
    { ...createExpression(text, 0, parameterValues), angleUnit: 'rad' },
    evaluateValue(text, { parameterValues }),
    DEFAULT_SETTINGS.sigDigits,
  );
}

/** Returns the report of the first of `texts`, overlaid with the others. */
export function createTestPlotReport(
  texts: string[],
  parameterValues: ParameterValues = {},
  frequencyViewId: FrequencyViewId = 'bode',
) {
  const sources = texts.map((text, index) => {
    const expression = createExpression(text, index, parameterValues);
    return createPlotSource(expression.workspaceId, expression)!;
  });
  const plotState = { ...DEFAULT_PLOT_STATE, isOverlayEnabled: true, frequencyViewId };
  const plot = createPlot(sources, 1, plotState, DEFAULT_SETTINGS)!;
  const figure = runToCompletion(
    createPlotFigure(plot, REPORT_PLOT_SIZE, DEFAULT_SETTINGS.samples),
  );
  return createPlotReport(figure, 'rad');
}

/** Returns "1.5+2.5+…", which from about 15 terms is wider than a report. */
export function createLongSum(termCount: number) {
  return Array.from({ length: termCount }, (_, index) => `${index + 1}.5`).join('+');
}
