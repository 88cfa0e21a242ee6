import { findCrosshairTrace, type Crosshair } from './crosshair';
import { findCornerAnchor, getGapAnchor, type ReadoutAnchor } from './readoutAnchor';
import type { Shape } from '../../drawing/shapes';
import { getWorkspaceColorRole } from '../../workspace/workspaceId';
import { projectCurve } from '../drawTrace';
import type { CrosshairHandle } from '../gestures/touchSession';
import { containsPoint, projectPoint, type Pane } from '../pane';
import { drawHorizontalLine, type LineStyle } from '../paneShapes';
import { formatPath } from '../paths/polylines';
import type { PlotView, TraceValue, WorkspaceTrace } from '../plotView';

interface CrosshairLocation extends TraceValue {
  readonly trace: WorkspaceTrace;
  readonly handle: CrosshairHandle;
}

export interface CrosshairDrawing extends CrosshairLocation {
  readonly shapes: readonly Shape[];
  readonly readoutAnchor: ReadoutAnchor;
}

const CROSSHAIR_LINE: LineStyle = { stroke: 'text', strokeWidth: 1, opacity: 0.5 };

/** In points. */
const DOT_RADIUS = 5.5;

function findReadoutAnchor(
  view: PlotView,
  traces: readonly WorkspaceTrace[],
  panes: readonly Pane[],
  x: number,
): ReadoutAnchor {
  if (panes.length > 1) return getGapAnchor(panes[0], panes[1], x);
  const curves = traces.flatMap((trace) => trace.curves);
  const points = curves.flatMap((curve) => projectCurve(view, curve, panes[0]).flat());
  return findCornerAnchor(points, panes[0], x);
}

/** Returns null when the crosshair's trace is gone or its column is out of view. */
export function locateCrosshair(
  view: PlotView,
  traces: readonly WorkspaceTrace[],
  topPane: Pane,
  crosshair: Crosshair,
): CrosshairLocation | null {
  const trace = findCrosshairTrace(traces, crosshair);
  const value = trace?.evaluateAt(crosshair.input, crosshair.curveIndex);
  if (!trace || !value?.points.length) return null;
  const { x, y } = projectPoint(topPane, value.points[0]);
  if (!containsPoint(topPane, { x, y: topPane.y })) return null;
  return { ...value, trace, handle: { x, y: view.isParametric ? y : null } };
}

export function drawCrosshair(
  view: PlotView,
  traces: readonly WorkspaceTrace[],
  panes: readonly Pane[],
  crosshair: Crosshair,
): CrosshairDrawing | null {
  const topPane = panes[0];
  const bottomPane = panes[panes.length - 1];
  const location = locateCrosshair(view, traces, topPane, crosshair);
  if (!location) return null;
  const { points, lines, trace, handle } = location;
  const { workspaceId } = trace;
  const { x } = handle;

  const column = [
    { x, y: topPane.y },
    { x, y: bottomPane.y + bottomPane.height },
  ];
  const fill = getWorkspaceColorRole(workspaceId);
  const dots = points.flatMap((point): Shape[] => {
    const center = projectPoint(panes[point.paneIndex], point);
    if (!containsPoint(panes[point.paneIndex], center)) return [];
    return [
      { kind: 'circle', ...center, radius: DOT_RADIUS, fill, stroke: 'surface', strokeWidth: 2 },
    ];
  });
  return {
    ...location,
    shapes: [
      { kind: 'path', id: 'crosshair', d: formatPath([column]), ...CROSSHAIR_LINE },
      ...(view.isParametric ? drawHorizontalLine(topPane, points[0].y, CROSSHAIR_LINE) : []),
      ...dots,
    ],
    readoutAnchor: findReadoutAnchor(view, traces, panes, x),
    // The sliders on screen are those of the active workspace.
    assignment: trace === traces[0] ? location.assignment : undefined,
    lines: traces.length > 1 ? [...lines, `Workspace ${workspaceId}`] : lines,
  };
}
