import difference from 'lodash/difference';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { type CalculationInput, createInput, isSameInput } from './calculationInput';
import { createFinishedJob, type EvaluationJob, startEvaluationJob } from './evaluationJob';
import { setVariables } from './variableEdits';
import type { Workspace } from './workspace';
import { markResultFinal } from './workspaceEdits';
import type { WorkspaceId } from './workspaceId';
import type { Evaluation, ParameterValues } from '../expression/evaluation';
import type { Settings } from '../settings/settings';
import { updateStore } from '../storage/updateStore';
import { applyDraggedValues, hasSameFormulas } from '../variables/variable';

/** The result of the active workspace's expression. */
export interface CalculationState {
  /** 'overBudget' while the evaluation is still running. */
  readonly evaluation: Evaluation;
  /** "=" was pressed on this input, so a value is final and unfinished input is an error. */
  readonly isSubmitted: boolean;
  /** From 0 to 1 while the evaluation is running, otherwise null. */
  readonly progress: number | null;
}

export interface Calculator {
  readonly store: StoreApi<CalculationState>;
  /** Follows the sources until the returned function is called. */
  readonly subscribeToSources: () => () => void;
  /** The "=" key. A slow evaluation goes on when another workspace becomes active. */
  readonly submitExpression: () => void;
  /** Stops a running "=" in the active workspace. */
  readonly cancelSubmission: () => void;
}

interface CalculatorSources {
  readonly activeWorkspaceId: StoreApi<WorkspaceId>;
  readonly workspaces: Readonly<Record<WorkspaceId, StoreApi<Workspace>>>;
  readonly settings: StoreApi<Settings>;
  readonly draggedValues: StoreApi<ParameterValues | null>;
}

/** The longest that a typed symbol waits for its result. */
const KEY_PRESS_SLICE_MS = 8;

/** A slider and "=" change only the result, which may therefore take longer rather than blink. */
const RESULT_SLICE_MS = 40;

const PENDING_EVALUATION: Evaluation = { status: 'overBudget' };

/** `onSubmit` receives the outcome of each "=" that was not cancelled. */
export function createCalculator(
  { activeWorkspaceId, workspaces, settings, draggedValues }: CalculatorSources,
  onSubmit: (input: CalculationInput, evaluation: Evaluation) => void,
): Calculator {
  /** The last "=" of each workspace, for as long as its input is unchanged. */
  const submissions = new Map<WorkspaceId, EvaluationJob>();
  let liveJob: EvaluationJob | null = null;
  const store = createStore(computeState);

  function getInput(workspaceId: WorkspaceId): CalculationInput {
    const { angleUnit } = settings.getState();
    return createInput(workspaceId, workspaces[workspaceId].getState(), angleUnit);
  }

  function startLiveJob(input: CalculationInput, isDragging: boolean): EvaluationJob {
    const { ans, ansAngleUnit } = workspaces[input.workspaceId].getState();
    if (ans && ansAngleUnit === input.angleUnit && !isDragging) {
      return createFinishedJob(input, { status: 'value', value: ans });
    }
    const isValueChange =
      liveJob?.input.row === input.row && hasSameFormulas(liveJob.input.variables, input.variables);
    const firstSliceMs = isValueChange ? RESULT_SLICE_MS : KEY_PRESS_SLICE_MS;
    return startEvaluationJob(input, { profile: 'live', firstSliceMs, onSlice: updateState });
  }

  function getLiveJob(): EvaluationJob {
    const restingInput = getInput(activeWorkspaceId.getState());
    const values = draggedValues.getState();
    const input = {
      ...restingInput,
      variables: applyDraggedValues(restingInput.variables, values),
    };
    if (!liveJob || !isSameInput(liveJob.input, input)) {
      liveJob?.cancel();
      liveJob = startLiveJob(input, values !== null);
    }
    return liveJob;
  }

  function computeState(): CalculationState {
    const workspaceId = activeWorkspaceId.getState();
    const submission = draggedValues.getState() ? undefined : submissions.get(workspaceId);
    const step = (submission ?? getLiveJob()).getStep();
    const evaluation = step.done ? step.value : PENDING_EVALUATION;
    const { isFinal } = workspaces[workspaceId].getState();
    return {
      evaluation,
      isSubmitted: evaluation.status === 'value' ? isFinal : submission !== undefined,
      progress: step.done ? null : step.value,
    };
  }

  function discardSubmission(workspaceId: WorkspaceId): void {
    submissions.get(workspaceId)?.cancel();
    submissions.delete(workspaceId);
  }

  function updateState(): void {
    for (const [workspaceId, { input }] of submissions) {
      if (!isSameInput(input, getInput(workspaceId))) discardSubmission(workspaceId);
    }
    const state = computeState();
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function followDrag(values: ParameterValues | null): void {
    const workspaceStore = workspaces[activeWorkspaceId.getState()];
    // The next key must not continue from a final result that the drag has replaced on screen.
    if (values && workspaceStore.getState().isFinal) workspaceStore.setState({ isFinal: false });
    // A plot's evaluation is only its tree, which no drag changes.
    if (store.getState().evaluation.status !== 'plot') updateState();
  }

  function commitDraggedValues(workspaceId: WorkspaceId): void {
    const { variables } = getInput(workspaceId);
    const changes = difference(applyDraggedValues(variables, draggedValues.getState()), variables);
    if (changes.length === 0) return;
    updateStore(workspaces[workspaceId], (workspace) => setVariables(workspace, changes));
  }

  function reportSubmission({ input, getStep }: EvaluationJob): void {
    const { done, value: evaluation } = getStep();
    if (done && evaluation.status === 'value') {
      updateStore(workspaces[input.workspaceId], (workspace) =>
        markResultFinal(workspace, evaluation.value, input.angleUnit),
      );
    }
    updateState();
    if (done) onSubmit(input, evaluation);
  }

  function submitExpression(): void {
    const workspaceId = activeWorkspaceId.getState();
    commitDraggedValues(workspaceId);
    const knownJob = submissions.get(workspaceId) ?? getLiveJob();
    const step = knownJob.getStep();
    if (submissions.has(workspaceId) && !step.done) return;
    const job: EvaluationJob =
      step.done && step.value.status !== 'overBudget'
        ? knownJob
        : startEvaluationJob(knownJob.input, {
            profile: 'final',
            // An unfinished live result is nearly there, and the next key would cancel it.
            firstSliceMs: step.done ? 0 : RESULT_SLICE_MS,
            onSlice: () => reportSubmission(job),
          });
    submissions.set(workspaceId, job);
    reportSubmission(job);
  }

  function cancelSubmission(): void {
    const workspaceId = activeWorkspaceId.getState();
    const submission = submissions.get(workspaceId);
    if (!submission || submission.getStep().done) return;
    discardSubmission(workspaceId);
    updateState();
  }

  function subscribeToSources(): () => void {
    const unsubscribers = [
      ...[activeWorkspaceId, settings, ...Object.values(workspaces)].map((source) =>
        source.subscribe(updateState),
      ),
      draggedValues.subscribe(followDrag),
    ];
    updateState();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      [...submissions.keys()].forEach(discardSubmission);
    };
  }

  return { store, subscribeToSources, submitExpression, cancelSubmission };
}
