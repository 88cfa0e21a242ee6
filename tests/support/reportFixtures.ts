import { createCalculationReport, createPlotReport } from '@/src/services/export/report';
import { REPORT_PLOT_SIZE } from '@/src/services/export/reportStyle';
import { createPlotFigure } from '@/src/services/plot/plotFigure';
import { runToCompletion } from '@/src/services/scheduling/task';
import { DEFAULT_SETTINGS } from '@/src/services/settings/settings';

import { evaluateText } from './evaluateText';
import { parseText } from './parseText';
import { createPlotFromTexts } from './plotFixtures';
import { createInput, type InputOptions } from './resolveText';

export function createTestCalculationReport(text: string, options?: InputOptions) {
  const evaluation = evaluateText(text, options);
  if (evaluation.status !== 'value') throw new Error(`text must have a value, got ${text}`);
  const input = { ...createInput(parseText(text), options), workspaceId: 1 } as const;
  return createCalculationReport(input, evaluation.value, DEFAULT_SETTINGS);
}

/** Returns the report of the first of `texts`, overlaid with the others. */
export function createTestPlotReport(
  texts: string[],
  options: Parameters<typeof createPlotFromTexts>[1] = {},
) {
  const plot = createPlotFromTexts(texts, options);
  const figure = runToCompletion(
    createPlotFigure(plot, REPORT_PLOT_SIZE, DEFAULT_SETTINGS.samples),
  );
  return createPlotReport(figure, { ...DEFAULT_SETTINGS, ...options.settings });
}

/** Returns "1.5+2.5+…", which from about 15 terms is wider than a report. */
export function createLongSum(termCount: number) {
  return Array.from({ length: termCount }, (_, index) => `${index + 1}.5`).join('+');
}
