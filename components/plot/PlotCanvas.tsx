import { memo, useMemo, useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useIsSliderDragging } from '@/src/context/SliderDragContext';
import type { Size } from '@/src/services/drawing/shapes';
import type { Crosshair } from '@/src/services/plot/crosshair/crosshair';
import { drawCrosshair } from '@/src/services/plot/crosshair/drawCrosshair';
import { drawBackground, drawForeground } from '@/src/services/plot/drawLayers';
import { createPanes, layoutPanes } from '@/src/services/plot/pane';
import type { Plot } from '@/src/services/plot/plot';
import type { PlotAnalysis, WorkspaceTrace } from '@/src/services/plot/plotView';
import { createPlotGeometry } from '@/src/services/plot/viewport';
import type { Viewport } from '@/src/services/workspace/plotState';

import { CrosshairReadout } from './CrosshairReadout';
import { PaneView } from './PaneView';
import { PlotTouchArea } from './PlotTouchArea';
import { ShapeView } from './ShapeView';
import { useHeldValue } from './useHeldValue';

interface PlotCanvasProps {
  readonly plot: Plot;
  readonly size: Size;
  readonly activeTrace: WorkspaceTrace;
  readonly overlayTraces: readonly WorkspaceTrace[];
  readonly analysis: PlotAnalysis | null;
  /** The viewport of a gesture in progress, as far as the JavaScript thread has followed it. */
  readonly draftViewport: Viewport | null;
  readonly onViewportChange: (viewport: Viewport) => void;
  readonly onViewportCommit: (viewport: Viewport) => void;
}

export const PlotCanvas = memo(function PlotCanvas(props: PlotCanvasProps): ReactNode {
  const { plot, size, activeTrace, overlayTraces, analysis, draftViewport } = props;
  const { view, viewport } = plot;
  const gestureViewport = useSharedValue<Viewport | null>(null);
  const [crosshair, setCrosshair] = useState<Crosshair | null>(null);

  // Autoscaling follows the traces only while no finger is moving them.
  const isMoving = useIsSliderDragging() || draftViewport !== null;
  const traces = useMemo(() => [activeTrace, ...overlayTraces], [activeTrace, overlayTraces]);
  const committedTraces = useHeldValue(traces, isMoving);
  const geometry = useMemo(
    () => createPlotGeometry(view, committedTraces, viewport, layoutPanes(size, view.yAxes.length)),
    [view, committedTraces, viewport, size],
  );
  const panes = useMemo(
    () => (draftViewport ? createPanes(geometry.panes, draftViewport) : geometry.panes),
    [geometry, draftViewport],
  );

  const background = useMemo(
    () => drawBackground(view, panes, committedTraces[0], overlayTraces),
    [view, panes, committedTraces, overlayTraces],
  );
  const foreground = useMemo(
    () => drawForeground(view, panes, activeTrace, analysis),
    [view, panes, activeTrace, analysis],
  );
  const crosshairDrawing = useMemo(
    () => crosshair && drawCrosshair(view, traces, panes, crosshair),
    [view, traces, panes, crosshair],
  );
  const crosshairHandle = useHeldValue(crosshairDrawing?.handle ?? null, isMoving);

  return (
    <>
      <ShapeView shapes={background.labels} region={size} />
      {panes.map((pane) => (
        <PaneView
          key={JSON.stringify([pane.index, geometry.viewport])}
          drawnPane={pane}
          committedGeometry={geometry}
          gestureViewport={gestureViewport}
        >
          <ShapeView shapes={background.paneShapes[pane.index]} region={pane} />
          <ShapeView shapes={foreground[pane.index]} region={pane} />
        </PaneView>
      ))}
      {crosshairDrawing && <ShapeView shapes={crosshairDrawing.shapes} region={size} />}
      <PlotTouchArea
        view={view}
        traces={committedTraces}
        geometry={geometry}
        crosshairHandle={crosshairHandle}
        gestureViewport={gestureViewport}
        onViewportChange={props.onViewportChange}
        onViewportCommit={props.onViewportCommit}
        onCrosshairChange={setCrosshair}
      />
      {crosshairDrawing && (
        <CrosshairReadout
          lines={crosshairDrawing.lines}
          anchor={crosshairDrawing.readoutAnchor}
          canvasSize={size}
        />
      )}
    </>
  );
});
