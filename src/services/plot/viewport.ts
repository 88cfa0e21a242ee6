import type { Axis, AxisLimits } from './axes/axes';
import { findExtent, limitExtent } from './extent';
import { createPanes, type Pane } from './pane';
import type { Bounds, PlotView, Trace } from './plotView';
import type { Rectangle, Size } from '../drawing/shapes';
import {
  createCenteredInterval,
  getCenter,
  getSpan,
  uniteIntervals,
  widenInterval,
  type Interval,
} from '../math/interval';
import type { Viewport } from '../workspace/plotState';

interface ViewportLimits {
  readonly x: AxisLimits;
  /** One entry for each pane. */
  readonly y: readonly AxisLimits[];
}

/** The committed viewport, its panes and the limits of a gesture. Plain data, for worklets. */
export interface PlotGeometry {
  readonly viewport: Viewport;
  readonly panes: readonly Pane[];
  readonly limits: ViewportLimits;
  readonly hasEqualScales: boolean;
}

/** How far a data axis zooms, as multiples of the span that shows its data. */
const MAX_ZOOM_IN = 1e6;
const MAX_ZOOM_OUT = 10;

/** The extent of a pane without a finite sample. */
const EMPTY_EXTENT: Interval = { min: 0, max: 0 };

function uniteExtents(extents: readonly (Interval | null)[]): Interval {
  return uniteIntervals(extents) ?? EMPTY_EXTENT;
}

/** Returns a range with a finite, resolvable span, whatever the size of `extents`. */
function frameExtents(axis: Axis, extents: readonly (Interval | null)[]): Interval {
  return widenInterval(axis.frameExtent(limitExtent(uniteExtents(extents))));
}

/** Leaves out the divergent entries of `boundsList`, except the first: that of the active trace. */
export function selectFramedBounds(boundsList: readonly Bounds[]): Bounds[] {
  return boundsList.filter(({ isDivergent }, index) => index === 0 || !isDivergent);
}

export function frameBounds(view: PlotView, boundsList: readonly Bounds[]): Viewport {
  const framedBounds = selectFramedBounds(boundsList);
  return {
    xRange: frameExtents(
      view.xAxis,
      framedBounds.map(({ xExtent }) => xExtent),
    ),
    yRanges: view.yAxes.map((axis, paneIndex) =>
      frameExtents(
        axis,
        framedBounds.map(({ yExtents }) => yExtents[paneIndex]),
      ),
    ),
  };
}

export function autoscaleViewport(view: PlotView, traces: readonly Trace[]): Viewport {
  return frameBounds(
    view,
    traces.map((trace) => trace.findBounds()),
  );
}

/** Widens one range, so that a unit is equally long on both axes. */
function equalizeScales({ xRange, yRanges: [yRange] }: Viewport, paneSize: Size): Viewport {
  const unitsPerPoint = Math.max(
    getSpan(xRange) / paneSize.width,
    getSpan(yRange) / paneSize.height,
  );
  return {
    xRange: createCenteredInterval(getCenter(xRange), unitsPerPoint * paneSize.width),
    yRanges: [createCenteredInterval(getCenter(yRange), unitsPerPoint * paneSize.height)],
  };
}

function createDataLimits(
  axis: Axis,
  autoscaledRange: Interval,
  valueLists: readonly (readonly number[])[],
): AxisLimits {
  if (axis.limits) return axis.limits;
  const center = uniteExtents([autoscaledRange, ...valueLists.map(findExtent)]);
  return {
    center,
    span: { min: getSpan(autoscaledRange) / MAX_ZOOM_IN, max: getSpan(center) * MAX_ZOOM_OUT },
  };
}

/** Returns limits that keep the centre of each pane within reach of `traces`. */
function createViewportLimits(
  view: PlotView,
  traces: readonly Trace[],
  { xRange, yRanges }: Viewport,
): ViewportLimits {
  const curves = traces.flatMap((trace) => trace.curves);
  return {
    x: createDataLimits(
      view.xAxis,
      xRange,
      curves.map(({ xs }) => xs),
    ),
    y: view.yAxes.map((axis, index) => {
      const paneCurves = curves.filter(({ paneIndex }) => paneIndex === index);
      return createDataLimits(
        axis,
        yRanges[index],
        paneCurves.map(({ ys }) => ys),
      );
    }),
  };
}

/** A null `storedViewport` autoscales to `traces`. */
export function createPlotGeometry(
  view: PlotView,
  traces: readonly Trace[],
  storedViewport: Viewport | null,
  rectangles: readonly Rectangle[],
): PlotGeometry {
  const autoscaledViewport = autoscaleViewport(view, traces);
  const requestedViewport = storedViewport ?? autoscaledViewport;
  const viewport = view.isParametric
    ? equalizeScales(requestedViewport, rectangles[0])
    : requestedViewport;
  return {
    viewport,
    panes: createPanes(rectangles, viewport),
    limits: createViewportLimits(view, traces, autoscaledViewport),
    hasEqualScales: view.isParametric,
  };
}
