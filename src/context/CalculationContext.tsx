import { router } from 'expo-router';
import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { evaluateRow } from '@/src/services/expression/evaluateRow';
import type { Evaluation } from '@/src/services/expression/evaluation';
import { formatComplex } from '@/src/services/formatting/formatComplex';
import { convertToDoubles } from '@/src/services/math/decimal/decimalValue';
import { getActiveInput } from '@/src/services/stores/appStores';
import { createSliderVariable, mergeVariables } from '@/src/services/variables/variable';
import { type CalculationInput, PLOT_TITLES } from '@/src/services/workspace/calculationInput';

import { createRequiredContext } from './createRequiredContext';
import { useIsSliderDragging, useSliderDrag } from './SliderDragContext';
import { useStores } from './StoresContext';
import { useHistoryActions } from './useHistory';
import { useSetting } from './useSettings';
import {
  useActiveWorkspace,
  useActiveWorkspaceId,
  useUsedVariables,
  useWorkspaceActions,
} from './useWorkspace';

interface CalculationState {
  readonly evaluation: Evaluation;
  /** "=" was pressed on this input, so a value is final and unfinished input is an error. */
  readonly isSubmitted: boolean;
  readonly isCalculating: boolean;
}

interface CalculationActions {
  /** The "=" key: writes history, then marks a value as final or opens a plot. */
  readonly submitExpression: () => void;
}

/** The input of the last "=". An 'overBudget' evaluation still awaits the final budget. */
interface Submission {
  readonly input: CalculationInput;
  readonly evaluation: Evaluation;
}

/** Lets the working state reach the screen before a long evaluation blocks the JS thread. */
const FINAL_EVALUATION_DELAY_MS = 50;

const [CalculationContext, useCalculation] =
  createRequiredContext<CalculationState>('CalculationContext');
const [ActionsContext, useCalculationActions] = createRequiredContext<CalculationActions>(
  'CalculationActionsContext',
);
export { useCalculation, useCalculationActions };

function useActiveInput(): CalculationInput {
  const workspaceId = useActiveWorkspaceId();
  const row = useActiveWorkspace((workspace) => workspace.row);
  const variables = useUsedVariables(workspaceId);
  const angleUnit = useSetting('angleUnit');
  return useMemo(
    () => ({ workspaceId, row, variables, angleUnit }),
    [workspaceId, row, variables, angleUnit],
  );
}

/** A value follows a slider drag. A plot's evaluation is only its tree, which no drag changes. */
function useLiveEvaluation(input: CalculationInput): Evaluation {
  const evaluation = useMemo(() => evaluateRow(input, 'live'), [input]);
  const draggedSlider = useStore(useSliderDrag().store, (slider) =>
    evaluation.status === 'plot' ? null : slider,
  );
  if (!draggedSlider) return evaluation;
  const variables = mergeVariables(input.variables, [createSliderVariable(draggedSlider)]);
  return evaluateRow({ ...input, variables }, 'live');
}

function useCommitResult(): (submission: Submission) => void {
  const { settings } = useStores();
  const { addEntry } = useHistoryActions();
  const { markResultFinal } = useWorkspaceActions();
  return useCallback(
    ({ input: { workspaceId, row, variables }, evaluation }) => {
      if (evaluation.status === 'value') {
        const resultText = formatComplex(
          convertToDoubles(evaluation.value),
          settings.getState().sigDigits,
        );
        addEntry({ workspaceId, row, variables, resultText, plotMode: null });
        markResultFinal(evaluation.value);
      } else if (evaluation.status === 'plot') {
        const plotMode = evaluation.mode;
        addEntry({ workspaceId, row, variables, resultText: PLOT_TITLES[plotMode], plotMode });
        router.navigate('/plot');
      }
    },
    [settings, addEntry, markResultFinal],
  );
}

export function CalculationProvider({ children }: PropsWithChildren): ReactNode {
  const stores = useStores();
  const input = useActiveInput();
  const isFinal = useActiveWorkspace((workspace) => workspace.isFinal);
  const isDragging = useIsSliderDragging();
  const liveEvaluation = useLiveEvaluation(input);
  const commitResult = useCommitResult();
  const [lastSubmission, setLastSubmission] = useState<Submission | null>(null);

  const submission = !isDragging && shallow(lastSubmission?.input, input) ? lastSubmission : null;
  const evaluation = submission?.evaluation ?? liveEvaluation;
  const isCalculating = submission?.evaluation.status === 'overBudget';
  const isSubmitted = evaluation.status === 'value' ? isFinal : submission !== null;

  const submitWithProfile = useCallback(
    (profile: 'live' | 'final') => {
      // The stores are read directly, because fast typing can press "=" before the next render.
      const activeInput = getActiveInput(stores);
      const nextSubmission = {
        input: activeInput,
        evaluation: evaluateRow(activeInput, profile),
      };
      setLastSubmission(nextSubmission);
      commitResult(nextSubmission);
    },
    [stores, commitResult],
  );

  useEffect(() => {
    if (!isCalculating) return undefined;
    const timeoutId = setTimeout(() => submitWithProfile('final'), FINAL_EVALUATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isCalculating, submitWithProfile]);

  const calculation = useMemo(
    () => ({ evaluation, isSubmitted, isCalculating }),
    [evaluation, isSubmitted, isCalculating],
  );
  const actions = useMemo(
    () => ({ submitExpression: () => submitWithProfile('live') }),
    [submitWithProfile],
  );

  return (
    <ActionsContext value={actions}>
      <CalculationContext value={calculation}>{children}</CalculationContext>
    </ActionsContext>
  );
}
