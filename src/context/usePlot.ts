import { useCallback, useEffect, useMemo } from 'react';

import { resolveViewport } from '@/src/services/plot/framing/resolveViewport';
import { createPlot, type Plot } from '@/src/services/plot/plot';
import { createPlotSource, type PlotSource } from '@/src/services/plot/plotSource';
import type { Task } from '@/src/services/scheduling/task';
import { updateStore } from '@/src/services/storage/updateStore';
import {
  setFraming,
  type Framing,
  type PlotState,
  type PlotViewId,
  type Viewport,
} from '@/src/services/workspace/plotState';
import type { WorkspaceId } from '@/src/services/workspace/workspaceId';

import { usePlotOwner } from './PlotOwnerContext';
import { useStores } from './StoresContext';
import { useSetting, useSettings } from './useSettings';
import { useTask, type TaskState } from './useTask';
import {
  useActiveWorkspaceId,
  useUsedVariables,
  useWorkspace,
  useWorkspaceActions,
} from './useWorkspace';

function usePlotSource(workspaceId: WorkspaceId): PlotSource | null {
  const row = useWorkspace(workspaceId, (workspace) => workspace.row);
  const variables = useUsedVariables(workspaceId);
  const angleUnit = useSetting('angleUnit');
  return useMemo(
    () => createPlotSource({ workspaceId, row, variables, angleUnit }),
    [workspaceId, row, variables, angleUnit],
  );
}

function usePlotOwnerId(): WorkspaceId {
  const activeWorkspaceId = useActiveWorkspaceId();
  return usePlotOwner().ownerId ?? activeWorkspaceId;
}

/** Returns a function that creates the plot of `usePlot`, for a caller with a task of its own. */
export function useCreatePlot(): () => Task<Plot | null> {
  const activeWorkspaceId = useActiveWorkspaceId();
  const plotState = useWorkspace(usePlotOwnerId(), (workspace) => workspace.plot);
  const settings = useSettings();
  const first = usePlotSource(1);
  const second = usePlotSource(2);
  const third = usePlotSource(3);
  const fourth = usePlotSource(4);
  return useCallback(
    () => createPlot([first, second, third, fourth], activeWorkspaceId, plotState, settings),
    [first, second, third, fourth, activeWorkspaceId, plotState, settings],
  );
}

/** The result is the active workspace's plot, or null. It does not change during a slider drag. */
export function usePlot(): TaskState<Plot | null> {
  return useTask(useCreatePlot());
}

/** The result is null for the default range, and undefined until the first viewport is known. */
export function usePlotViewport(plot: Plot): TaskState<Viewport | null> {
  return useTask(useCallback(() => resolveViewport(plot), [plot]));
}

export function useUpdatePlotState(): (getNextState: (plotState: PlotState) => PlotState) => void {
  const store = useStores().workspaces[usePlotOwnerId()];
  return useCallback(
    (getNextState) =>
      updateStore(store, (workspace) => ({ ...workspace, plot: getNextState(workspace.plot) })),
    [store],
  );
}

export function useChangePlotState(): (change: Partial<PlotState>) => void {
  const updatePlotState = useUpdatePlotState();
  return (change) => updatePlotState((plotState) => ({ ...plotState, ...change }));
}

export function useSetFraming(viewId: PlotViewId): (framing: Framing) => void {
  const updatePlotState = useUpdatePlotState();
  return useCallback(
    (framing) => updatePlotState((plotState) => setFraming(plotState, viewId, framing)),
    [updatePlotState, viewId],
  );
}

/** Returns a function that activates an overlaid workspace and keeps the view as it is. */
export function useSelectTrace(): (workspaceId: WorkspaceId) => void {
  const ownerId = usePlotOwnerId();
  const { setOwnerId } = usePlotOwner();
  const { selectWorkspace } = useWorkspaceActions();
  return (workspaceId) => {
    setOwnerId(ownerId);
    selectWorkspace(workspaceId);
  };
}

/** Gives the active workspace its own plot state back when the caller unmounts. */
export function useReleasePlotOwnerOnLeave(): void {
  const { setOwnerId } = usePlotOwner();
  useEffect(() => () => setOwnerId(null), [setOwnerId]);
}
