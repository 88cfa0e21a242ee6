import { useCallback } from 'react';

import type { Size } from '@/src/services/drawing/shapes';
import { createPlot } from '@/src/services/plot/plot';
import { createPlotFigure, type PlotFigure } from '@/src/services/plot/plotFigure';
import { createPlotSource } from '@/src/services/plot/plotSource';
import type { Task } from '@/src/services/scheduling/task';
import { WORKSPACE_IDS } from '@/src/services/workspace/workspaceId';

import { useStores } from './StoresContext';

/** The returned function reads the stores when its task starts, so the caller subscribes to none. */
export function useCreatePlotFigure(): (size: Size) => Task<PlotFigure | null> {
  const { workspaces, activeWorkspaceId, settings } = useStores();
  return useCallback(
    function* (size) {
      const sources = WORKSPACE_IDS.map((id) => createPlotSource(id, workspaces[id].getState()));
      const activeId = activeWorkspaceId.getState();
      const plot = createPlot(
        sources,
        activeId,
        workspaces[activeId].getState().plot,
        settings.getState(),
      );
      return plot && (yield* createPlotFigure(plot, size, settings.getState().samples));
    },
    [workspaces, activeWorkspaceId, settings],
  );
}
