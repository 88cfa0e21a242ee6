import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { ShapeLayer } from '@/components/ui/ShapeLayer';
import { useActiveTrace } from '@/src/context/ActiveTraceContext';
import { usePlotModel } from '@/src/context/PlotModelContext';
import type { Size } from '@/src/services/drawing/shapes';
import { getTitleId } from '@/src/services/plot/axes/drawAxes';
import { drawBackground, drawPaneForeground } from '@/src/services/plot/drawLayers';
import { createPanes, layoutLayers, layoutPanes, type Pane } from '@/src/services/plot/pane';
import type { PlotAnalysis, PlotView, WorkspaceTrace } from '@/src/services/plot/plotView';
import { createPlotGeometry } from '@/src/services/plot/viewport';
import type { Viewport } from '@/src/services/workspace/plotState';

import { CrosshairLayer } from './CrosshairLayer';
import { MovingLayer } from './MovingLayer';
import { PlotTouchArea } from './PlotTouchArea';
import { ShapeView, SvgRegion } from './ShapeView';
import type { OpenDialog } from '../dialogs/PlotDialogs';

interface PlotCanvasProps {
  readonly view: PlotView;
  readonly size: Size;
  /** Null for the default range. */
  readonly viewport: Viewport | null;
  /** The viewport of a gesture in progress, at its latest redraw. */
  readonly draftViewport: Viewport | null;
  /** The traces, the active one first, and its analysis from before any drag or gesture in progress. */
  readonly committedTraces: readonly WorkspaceTrace[];
  readonly committedAnalysis: PlotAnalysis | null;
  readonly overlayTraces: readonly WorkspaceTrace[];
  readonly onViewportChange: (viewport: Viewport) => void;
  readonly onViewportCommit: (viewport: Viewport) => void;
  readonly onOpenDialog: OpenDialog;
}

function ActiveShapes({ view, pane }: { readonly view: PlotView; readonly pane: Pane }): ReactNode {
  const activeTrace = useActiveTrace();
  const { analysis } = usePlotModel();
  const shapes = useMemo(
    () => drawPaneForeground(view, pane, activeTrace, analysis),
    [view, pane, activeTrace, analysis],
  );
  return <ShapeLayer shapes={shapes} />;
}

/** Its props hold still during a slider drag. */
export const PlotCanvas = memo(function PlotCanvas(props: PlotCanvasProps): ReactNode {
  const { view, size, viewport, draftViewport, committedTraces, overlayTraces } = props;
  const gestureViewport = useSharedValue<Viewport | null>(null);
  const geometry = useMemo(
    () => createPlotGeometry(view, committedTraces, viewport, layoutPanes(size, view.yAxes.length)),
    [view, committedTraces, viewport, size],
  );
  const panes = useMemo(
    () => (draftViewport ? createPanes(geometry.panes, draftViewport) : geometry.panes),
    [geometry, draftViewport],
  );
  const { frames, grids, xLabels, yLabels } = useMemo(
    () => drawBackground(view, panes, committedTraces[0], overlayTraces),
    [view, panes, committedTraces, overlayTraces],
  );
  // The card's header shows the first title as a button.
  const shownFrames = view.menuOptions ? frames.filter(({ id }) => id !== getTitleId(0)) : frames;

  function renderPane(pane: Pane): ReactNode {
    const layers = layoutLayers(pane);
    const motionProps = { drawnPane: pane, committedGeometry: geometry, gestureViewport };
    return (
      <Fragment key={JSON.stringify([pane.index, geometry.viewport])}>
        <MovingLayer {...motionProps} layer={layers.yLabels}>
          <ShapeView shapes={yLabels[pane.index]} region={layers.yLabels.region} />
        </MovingLayer>
        {pane.index === panes.length - 1 && (
          <MovingLayer {...motionProps} layer={layers.xLabels}>
            <ShapeView shapes={xLabels} region={layers.xLabels.region} />
          </MovingLayer>
        )}
        <MovingLayer {...motionProps} layer={layers.curves}>
          <ShapeView shapes={grids[pane.index]} region={layers.curves.region} />
          <SvgRegion region={layers.curves.region}>
            <ActiveShapes view={view} pane={pane} />
          </SvgRegion>
        </MovingLayer>
      </Fragment>
    );
  }

  return (
    <>
      <ShapeView shapes={shownFrames} region={size} />
      {panes.map(renderPane)}
      <PlotTouchArea
        view={view}
        traces={committedTraces}
        analysis={props.committedAnalysis}
        geometry={geometry}
        gestureViewport={gestureViewport}
        onViewportChange={props.onViewportChange}
        onViewportCommit={props.onViewportCommit}
        onOpenDialog={props.onOpenDialog}
      />
      <CrosshairLayer
        view={view}
        size={size}
        panes={panes}
        viewport={geometry.viewport}
        overlayTraces={overlayTraces}
        gestureViewport={gestureViewport}
        onOpenDialog={props.onOpenDialog}
      />
    </>
  );
});
