import type { Crosshair } from './crosshair';
import { findCornerAnchor, getGapAnchor, type ReadoutAnchor } from './readoutAnchor';
import type { Shape } from '../../drawing/shapes';
import { getWorkspaceColorRole } from '../../workspace/workspaceId';
import { projectCurve } from '../drawTrace';
import type { CrosshairHandle } from '../gestures/touchSession';
import { containsPoint, projectPoint, type Pane } from '../pane';
import { drawHorizontalLine, type LineStyle } from '../paneShapes';
import { formatPath } from '../paths/polylines';
import type { PlotView, WorkspaceTrace } from '../plotView';

interface CrosshairDrawing {
  readonly shapes: readonly Shape[];
  readonly readoutAnchor: ReadoutAnchor;
  readonly handle: CrosshairHandle;
  readonly lines: readonly string[];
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
  if (panes.length > 1) return getGapAnchor(panes[0], panes[1]);
  const curves = traces.flatMap((trace) => trace.curves);
  const points = curves.flatMap((curve) => projectCurve(view, curve, panes[0]).flat());
  return findCornerAnchor(points, panes[0], x);
}

/** Returns null when the crosshair's trace is gone or its column is out of view. */
export function drawCrosshair(
  view: PlotView,
  traces: readonly WorkspaceTrace[],
  panes: readonly Pane[],
  { workspaceId, input }: Crosshair,
): CrosshairDrawing | null {
  const trace = traces.find((candidate) => candidate.workspaceId === workspaceId);
  if (!trace || trace.curves.length === 0) return null;
  const { points, lines } = trace.evaluateAt(input, 0);
  const topPane = panes[0];
  const bottomPane = panes[panes.length - 1];
  const { x, y } = projectPoint(topPane, points[0]);
  if (!containsPoint(topPane, { x, y: topPane.y })) return null;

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
    shapes: [
      { kind: 'path', id: 'crosshair', d: formatPath([column]), ...CROSSHAIR_LINE },
      ...(view.isParametric ? drawHorizontalLine(topPane, points[0].y, CROSSHAIR_LINE) : []),
      ...dots,
    ],
    readoutAnchor: findReadoutAnchor(view, traces, panes, x),
    handle: { x, y: view.isParametric ? y : null },
    lines: traces.length > 1 ? [...lines, `Workspace ${workspaceId}`] : lines,
  };
}
