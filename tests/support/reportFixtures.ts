import { createCalculationReport, createPlotReport } from '@/src/services/export/report';
import { REPORT_PLOT_SIZE } from '@/src/services/export/reportStyle';
import { createPlotFigure } from '@/src/services/plot/plotFigure';
import { runToCompletion } from '@/src/services/scheduling/task';
import { DEFAULT_SETTINGS } from '@/src/services/settings/settings';

import { evaluateValue } from './evaluateValue';
import { parseText } from './parseText';
import { createPlotFromTexts } from './plotFixtures';

export function createTestCalculationReport(text: string) {
  return createCalculationReport(
    { workspaceId: 1, row: parseText(text), variables: [], angleUnit: 'rad' },
    evaluateValue(text),
    DEFAULT_SETTINGS.sigDigits,
  );
}

/** Returns the report of the first of `texts`, overlaid with the others. */
export function createTestPlotReport(texts: string[], options = {}) {
  const plot = createPlotFromTexts(texts, options);
  const figure = runToCompletion(
    createPlotFigure(plot, REPORT_PLOT_SIZE, DEFAULT_SETTINGS.samples),
  );
  return createPlotReport(figure, 'rad');
}

/** Returns "1.5+2.5+…", which from about 15 terms is wider than a report. */
export function createLongSum(termCount: number) {
  return Array.from({ length: termCount }, (_, index) => `${index + 1}.5`).join('+');
}
