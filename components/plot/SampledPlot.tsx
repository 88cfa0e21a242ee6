import { useCallback, useState, type ReactNode } from 'react';

import { usePlotModel, usePlotTraces } from '@/src/context/PlotModelContext';
import { useFitViewport, useSetViewport } from '@/src/context/usePlot';
import type { Size } from '@/src/services/drawing/shapes';
import { hasFiniteSample } from '@/src/services/plot/emptyPlot';
import { layoutPanes } from '@/src/services/plot/pane';
import type { Plot } from '@/src/services/plot/plot';
import type { Viewport } from '@/src/services/workspace/plotState';

import { EmptyPlotNotice } from './EmptyPlotNotice';
import { PlotCanvas } from './PlotCanvas';
import { PlotNotice } from './PlotNotice';
import { PlotProgressBar } from './PlotProgressBar';
import { ViewportButtons } from './ViewportButtons';

interface SampledPlotProps {
  readonly plot: Plot;
  readonly size: Size;
}

/** Samples the visible range, also while a gesture moves it, and draws the result. */
export function SampledPlot({ plot, size }: SampledPlotProps): ReactNode {
  const { startFit, fitProgress } = useFitViewport(plot);
  const [draftViewport, setDraftViewport] = useState<Viewport | null>(null);
  const storeViewport = useSetViewport(plot.view.id);
  const commitViewport = useCallback(
    (viewport: Viewport) => {
      storeViewport(viewport);
      setDraftViewport(null);
    },
    [storeViewport],
  );

  const columnCount = layoutPanes(size, plot.view.yAxes.length)[0].width;
  const { analysis, analysisProgress } = usePlotModel();
  const { activeTrace, overlayTraces, samplingProgress } = usePlotTraces(
    plot,
    draftViewport ?? plot.viewport,
    columnCount,
  );
  const progress = samplingProgress ?? fitProgress ?? analysisProgress;
  const isEmpty =
    activeTrace && samplingProgress === null && !hasFiniteSample([activeTrace, ...overlayTraces]);

  return (
    <>
      {activeTrace ? (
        <PlotCanvas
          plot={plot}
          size={size}
          activeTrace={activeTrace}
          overlayTraces={overlayTraces}
          analysis={analysis}
          draftViewport={draftViewport}
          onViewportChange={setDraftViewport}
          onViewportCommit={commitViewport}
        />
      ) : (
        <PlotNotice text="Plotting…" />
      )}
      {isEmpty && <EmptyPlotNotice source={plot.activeSource} trace={activeTrace} />}
      {progress !== null && <PlotProgressBar progress={progress} />}
      <ViewportButtons plot={plot} onFit={startFit} />
    </>
  );
}
