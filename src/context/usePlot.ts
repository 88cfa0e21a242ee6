import { useCallback, useEffect, useMemo, useState } from 'react';

import { createPlot, fitViewport, type Plot } from '@/src/services/plot/plot';
import { createPlotSource, type PlotSource } from '@/src/services/plot/plotSource';
import { setViewport, type PlotViewId, type Viewport } from '@/src/services/workspace/plotState';
import type { WorkspaceId } from '@/src/services/workspace/workspaceId';

import { useSetting, useSettings } from './useSettings';
import { useTask } from './useTask';
import {
  useActiveWorkspace,
  useActiveWorkspaceId,
  useUsedVariables,
  useWorkspace,
  useWorkspaceActions,
} from './useWorkspace';

export function usePlotSource(workspaceId: WorkspaceId): PlotSource | null {
  const row = useWorkspace(workspaceId, (workspace) => workspace.row);
  const variables = useUsedVariables(workspaceId);
  const angleUnit = useSetting('angleUnit');
  return useMemo(
    () => createPlotSource({ workspaceId, row, variables, angleUnit }),
    [workspaceId, row, variables, angleUnit],
  );
}

/** Returns the active workspace's plot, or null. It does not change during a slider drag. */
export function usePlot(): Plot | null {
  const activeWorkspaceId = useActiveWorkspaceId();
  const plotState = useActiveWorkspace((workspace) => workspace.plot);
  const settings = useSettings();
  const first = usePlotSource(1);
  const second = usePlotSource(2);
  const third = usePlotSource(3);
  const fourth = usePlotSource(4);
  return useMemo(
    () => createPlot([first, second, third, fourth], activeWorkspaceId, plotState, settings),
    [first, second, third, fourth, activeWorkspaceId, plotState, settings],
  );
}

/** Returns a function that stores the viewport of the view `viewId`; null resets it. */
export function useSetViewport(viewId: PlotViewId): (viewport: Viewport | null) => void {
  const { updatePlotState } = useWorkspaceActions();
  return useCallback(
    (viewport) => updatePlotState((plotState) => setViewport(plotState, viewId, viewport)),
    [updatePlotState, viewId],
  );
}

/** Returns a function that activates an overlaid workspace and keeps the view as it is. */
export function useSelectTrace(): (workspaceId: WorkspaceId) => void {
  const plotState = useActiveWorkspace((workspace) => workspace.plot);
  const { selectWorkspace, updatePlotState } = useWorkspaceActions();
  return (workspaceId) => {
    selectWorkspace(workspaceId);
    updatePlotState(() => plotState);
  };
}

/** Any change to `plot` cancels a fit in progress. */
export function useFitViewport(plot: Plot): { startFit: () => void; fitProgress: number | null } {
  const storeViewport = useSetViewport(plot.view.id);
  const [plotToFit, setPlotToFit] = useState<Plot | null>(null);
  const createTask = useCallback(
    function* () {
      return plotToFit === plot ? yield* fitViewport(plot) : null;
    },
    [plotToFit, plot],
  );
  const { result: viewport, progress } = useTask(createTask);
  useEffect(() => {
    if (viewport) storeViewport(viewport);
  }, [viewport, storeViewport]);
  return { startFit: useCallback(() => setPlotToFit(plot), [plot]), fitProgress: progress };
}
