import { useCallback } from 'react';

import { getActiveInput } from '@/src/services/calculation/calculationInput';
import {
  createCalculationReport,
  createPlotReport,
  type Report,
} from '@/src/services/export/report';
import { REPORT_PLOT_SIZE } from '@/src/services/export/reportStyle';
import type { Task } from '@/src/services/scheduling/task';

import { useCalculation } from './CalculationContext';
import { useCreatePlotFigure } from './plotFigure';
import { useSetting } from './settings';
import { useStores } from './StoresContext';
import { useTask } from './useTask';

/** Returns null while a slow plot is being sampled, and when there is no result or plot. */
export function useActiveReport(): Report | null {
  const stores = useStores();
  const { evaluation } = useCalculation();
  const significantDigits = useSetting('sigDigits');
  const createPlotFigure = useCreatePlotFigure();

  const createReport = useCallback(
    function* (): Task<Report | null> {
      const input = getActiveInput(stores);
      if (evaluation.status === 'value') {
        return createCalculationReport(input, evaluation.value, significantDigits);
      }
      const figure = yield* createPlotFigure(REPORT_PLOT_SIZE);
      return figure && createPlotReport(figure, input.angleUnit);
    },
    [stores, evaluation, significantDigits, createPlotFigure],
  );
  return useTask(createReport).result ?? null;
}
