import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Evaluation } from '@/src/services/expression/evaluation';
import { createHistoryEntry } from '@/src/services/history/createHistoryEntry';
import { addHistoryEntry } from '@/src/services/history/history';
import { updateStore } from '@/src/services/storage/updateStore';
import type { CalculationInput } from '@/src/services/workspace/calculationInput';
import {
  type CalculationState,
  type Calculator,
  createCalculator,
} from '@/src/services/workspace/calculator';

import { createRequiredContext } from './createRequiredContext';
import { useSliderDrag } from './SliderDragContext';
import { useStores } from './StoresContext';

const [CalculationContext, useCalculator] = createRequiredContext<Calculator>('CalculationContext');

export function CalculationProvider({ children }: PropsWithChildren): ReactNode {
  const stores = useStores();
  const draggedValues = useSliderDrag().valuesStore;

  const calculator = useMemo(() => {
    function recordSubmission(input: CalculationInput, evaluation: Evaluation): void {
      const entry = createHistoryEntry(input, evaluation, stores.settings.getState().sigDigits);
      if (entry) updateStore(stores.history, (history) => addHistoryEntry(history, entry));
      if (evaluation.status === 'plot') router.navigate('/plot');
    }
    return createCalculator({ ...stores, draggedValues }, recordSubmission);
  }, [stores, draggedValues]);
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
