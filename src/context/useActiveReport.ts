import { useCallback } from 'react';

import {
  createCalculationReport,
  createPlotReport,
  type Report,
} from '@/src/services/export/report';
import { REPORT_PLOT_SIZE } from '@/src/services/export/reportStyle';
import { createPlotFigure } from '@/src/services/plot/plotFigure';
import type { Task } from '@/src/services/scheduling/task';
import { getActiveInput } from '@/src/services/stores/appStores';

import { useCalculation } from './CalculationContext';
import { useStores } from './StoresContext';
import { useCreatePlot } from './usePlot';
import { useSettings } from './useSettings';
import { useTask } from './useTask';

/** Returns null while a slow plot is being sampled, and when there is no result or plot. */
export function useActiveReport(): Report | null {
  const stores = useStores();
  const { evaluation } = useCalculation();
  const settings = useSettings();
  const createPlot = useCreatePlot();

  const createReport = useCallback(
    function* (): Task<Report | null> {
      const input = getActiveInput(stores);
      if (evaluation.status === 'value') {
        return createCalculationReport(input, evaluation.value, settings);
      }
      const plot = yield* createPlot();
      if (!plot) return null;
      const figure = yield* createPlotFigure(plot, REPORT_PLOT_SIZE, settings.samples);
      return createPlotReport(figure, settings);
    },
    [stores, evaluation, settings, createPlot],
  );
  return useTask(createReport).result ?? null;
}
