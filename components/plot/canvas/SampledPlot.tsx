import compact from 'lodash/compact';
import { useMemo, type ReactNode } from 'react';

import { ActiveTraceContext } from '@/src/context/ActiveTraceContext';
import { usePlotModel, usePlotTraces } from '@/src/context/PlotModelContext';
import { useIsSliderDragging } from '@/src/context/SliderDragContext';
import type { Size } from '@/src/services/drawing/shapes';
import { hasFiniteSample } from '@/src/services/plot/emptyPlot';
import { layoutPanes } from '@/src/services/plot/pane';
import type { Plot } from '@/src/services/plot/plot';
import type { Viewport } from '@/src/services/workspace/plotState';

import { EmptyPlotNotice } from './EmptyPlotNotice';
import { PlotCanvas } from './PlotCanvas';
import { PendingPlot, PlotProgressBar } from './PlotProgressBar';
import { useDraftViewport } from './useDraftViewport';
import type { OpenDialog } from '../dialogs/PlotDialogs';
import { useHeldValue } from '../useHeldValue';

interface SampledPlotProps {
  readonly plot: Plot;
  readonly size: Size;
  /** Null for the default range. */
  readonly viewport: Viewport | null;
  readonly framingProgress: number | null;
  readonly onOpenDialog: OpenDialog;
}

/** Samples the visible range, also while a gesture moves it, and draws the result. */
export function SampledPlot({
  plot,
  size,
  viewport,
  framingProgress,
  onOpenDialog,
}: SampledPlotProps): ReactNode {
  const { view, activeSource } = plot;
  const { draftViewport, previewViewport, commitViewport } = useDraftViewport(view.id);
  const { analysis, analysisProgress } = usePlotModel();
  const { activeTrace, overlayTraces, samplingProgress } = usePlotTraces(
    plot,
    draftViewport ?? viewport,
    layoutPanes(size, view.yAxes.length)[0].width,
  );

  // Autoscaling follows the traces only while no finger is moving them.
  const isMoving = useIsSliderDragging() || draftViewport !== null;
  const traces = useMemo(
    () => compact([activeTrace, ...overlayTraces]),
    [activeTrace, overlayTraces],
  );
  const committedTraces = useHeldValue(activeTrace && traces, isMoving) ?? traces;
  const committedAnalysis = useHeldValue(analysis, isMoving);

  const progress = samplingProgress ?? framingProgress ?? analysisProgress;
  // A trace without curves has no axes. Its analysis is about to say why.
  if (!activeTrace?.curves.length) return <PendingPlot progress={progress} />;
  return (
    <ActiveTraceContext value={activeTrace}>
      <PlotCanvas
        view={view}
        size={size}
        viewport={viewport}
        draftViewport={draftViewport}
        committedTraces={committedTraces}
        committedAnalysis={committedAnalysis}
        overlayTraces={overlayTraces}
        onViewportChange={previewViewport}
        onViewportCommit={commitViewport}
        onOpenDialog={onOpenDialog}
      />
      {samplingProgress === null && !hasFiniteSample(traces) && (
        <EmptyPlotNotice source={activeSource} trace={activeTrace} />
      )}
      {progress !== null && <PlotProgressBar progress={progress} />}
    </ActiveTraceContext>
  );
}
