import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Evaluation } from '@/src/services/expression/evaluation';
import { formatValue } from '@/src/services/formatting/formatValue';
import { type CalculationInput, PLOT_TITLES } from '@/src/services/workspace/calculationInput';
import {
  type CalculationState,
  type Calculator,
  createCalculator,
} from '@/src/services/workspace/calculator';

import { createRequiredContext } from './createRequiredContext';
import { useSliderDrag } from './SliderDragContext';
import { useStores } from './StoresContext';
import { useHistoryActions } from './useHistory';

const [CalculationContext, useCalculator] = createRequiredContext<Calculator>('CalculationContext');

export function CalculationProvider({ children }: PropsWithChildren): ReactNode {
  const stores = useStores();
  const draggedValues = useSliderDrag().valuesStore;
  const { addEntry } = useHistoryActions();

  const calculator = useMemo(() => {
    function recordSubmission(
      { workspaceId, row, variables }: CalculationInput,
      evaluation: Evaluation,
    ): void {
      if (evaluation.status === 'value') {
        const { value } = evaluation;
        const resultText = formatValue(value, stores.settings.getState().sigDigits);
        addEntry({ workspaceId, row, variables, resultText, value, plotMode: null });
      } else if (evaluation.status === 'plot') {
        const plotMode = evaluation.mode;
        addEntry({ workspaceId, row, variables, resultText: PLOT_TITLES[plotMode], plotMode });
        router.navigate('/plot');
      }
    }
    return createCalculator({ ...stores, draggedValues }, recordSubmission);
  }, [stores, draggedValues, addEntry]);
  useEffect(() => calculator.subscribeToSources(), [calculator]);

  return <CalculationContext value={calculator}>{children}</CalculationContext>;
}

export function useCalculation(): CalculationState {
  return useStore(useCalculator().store);
}

/** Unlike `useCalculation`, this renders the caller only when the selected value changes. */
export function useCalculationSelector<Value>(selector: (state: CalculationState) => Value): Value {
  return useStore(useCalculator().store, selector);
}

export function useCalculationActions(): Pick<Calculator, 'submitExpression' | 'cancelSubmission'> {
  return useCalculator();
}
