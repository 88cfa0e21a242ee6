import { useCallback, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { createActiveModel, sampleSources, type Plot } from '@/src/services/plot/plot';
import type { PlotAnalysis, PlotModel, WorkspaceTrace } from '@/src/services/plot/plotView';
import type { Viewport } from '@/src/services/workspace/plotState';

import { createRequiredContext } from './createRequiredContext';
import { useDraggedValues } from './SliderDragContext';
import { StableIntervalsContext } from './StableIntervalsContext';
import { useSetting } from './useSettings';
import { useTask } from './useTask';

interface PlotModelState {
  readonly model: PlotModel;
  /** Null until the first analysis in the current view finishes. */
  readonly analysis: PlotAnalysis | null;
  readonly analysisProgress: number | null;
}

interface PlotTraces {
  /** Undefined until the first sampling finishes. */
  readonly activeTrace: WorkspaceTrace | undefined;
  readonly overlayTraces: readonly WorkspaceTrace[];
  readonly samplingProgress: number | null;
}

const NO_TRACES: readonly WorkspaceTrace[] = [];

const [PlotModelContext, usePlotModel] = createRequiredContext<PlotModelState>('PlotModelContext');
export { usePlotModel };

/** Follows a slider drag, so that only the consumers of `usePlotModel` re-render during one. */
export function PlotModelProvider({
  plot,
  children,
}: PropsWithChildren<{ readonly plot: Plot }>): ReactNode {
  const { view } = plot;
  const draggedValues = useDraggedValues((values) => values);
  const model = useMemo(() => createActiveModel(plot, draggedValues), [plot, draggedValues]);
  const createTask = useCallback(
    function* () {
      return { viewId: view.id, analysis: yield* model.computeAnalysis() };
    },
    [view.id, model],
  );
  const { result, progress } = useTask(createTask);
  const analysis = result?.viewId === view.id ? result.analysis : null;
  const state = useMemo(
    () => ({ model, analysis, analysisProgress: progress }),
    [model, analysis, progress],
  );
  return (
    <PlotModelContext value={state}>
      <StableIntervalsContext value={analysis?.stableValues ?? null}>
        {children}
      </StableIntervalsContext>
    </PlotModelContext>
  );
}

/** Samples the active and the overlaid workspaces apart, because a drag changes only the first. */
export function usePlotTraces(
  plot: Plot,
  viewport: Viewport | null,
  columnCount: number,
): PlotTraces {
  const { view, overlaySources } = plot;
  const { workspaceId } = plot.activeSource;
  const { model } = usePlotModel();
  const sampleCount = useSetting('samples');
  const request = useMemo(
    () => ({ viewport, sampleCount, columnCount }),
    [viewport, sampleCount, columnCount],
  );
  const sampleActive = useCallback(
    function* () {
      return { ...(yield* model.sampleTrace(request)), workspaceId };
    },
    [model, request, workspaceId],
  );
  const sampleOverlay = useCallback(
    () => sampleSources(view, overlaySources, request),
    [view, overlaySources, request],
  );
  const active = useTask(sampleActive);
  const overlay = useTask(sampleOverlay);
  return {
    activeTrace: active.result,
    overlayTraces: overlay.result ?? NO_TRACES,
    samplingProgress: active.progress ?? overlay.progress,
  };
}
