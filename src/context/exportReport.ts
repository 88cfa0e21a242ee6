import { useCallback } from 'react';

import { getActiveInput } from '@/src/services/calculation/calculationInput';
import {
  createCalculationReport,
  createPlotReport,
  type Report,
} from '@/src/services/export/report';
import { REPORT_PLOT_SIZE } from '@/src/services/export/reportStyle';
import { createPlotFigure } from '@/src/services/plot/plotFigure';
import type { Task } from '@/src/services/scheduling/task';

import { useCalculation } from './CalculationContext';
import { usePlot } from './plot';
import { useSetting } from './settings';
import { useStores } from './StoresContext';
import { useTask } from './useTask';

/** Returns null while a slow plot is being sampled, and when there is no result or plot. */
export function useActiveReport(): Report | null {
  const stores = useStores();
  const { evaluation } = useCalculation();
  const significantDigits = useSetting('sigDigits');
  const sampleCount = useSetting('samples');
  const plot = usePlot();

  const createReport = useCallback(
    function* (): Task<Report | null> {
      const input = getActiveInput(stores);
      if (evaluation.status === 'value') {
        return createCalculationReport(input, evaluation.value, significantDigits);
      }
      if (!plot) return null;
      const figure = yield* createPlotFigure(plot, REPORT_PLOT_SIZE, sampleCount);
      return createPlotReport(figure, input.angleUnit);
    },
    [stores, evaluation, significantDigits, plot, sampleCount],
  );
  return useTask(createReport).result ?? null;
}
