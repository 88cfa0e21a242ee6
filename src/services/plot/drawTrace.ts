import sumBy from 'lodash/sumBy';

import type { Pane } from './pane';
import type { LineStyle } from './paneShapes';
import { createArrowheads } from './paths/arrowheads';
import { formatPath, getPolylineLength, type Polyline } from './paths/polylines';
import { dropRetracedArcs } from './paths/retracedArcs';
import type { Curve, PlotView, WorkspaceTrace } from './plotView';
import type { Shape } from '../drawing/shapes';
import { getWorkspaceColorRole } from '../workspace/workspaceId';
import { projectGraph, projectParametricCurve } from './paths/projection';

/** In points. */
export const STROKE_WIDTHS = { active: 2.25, overlaid: 1.5 } as const;

export const DASHED_LINE: LineStyle = { strokeDasharray: '5 5', opacity: 0.75 };

/** A dashed curve that fills its pane is drawn solid and faint: thousands of dashes render slowly. */
const DENSE_DASHED_LINE: LineStyle = { opacity: 0.4 };
/** In points of path length. */
const MAX_DASHED_LENGTH = 20_000;

function getCurveStyle(curve: Curve, polylines: readonly Polyline[]): LineStyle {
  if (!curve.isDashed) return {};
  return sumBy(polylines, getPolylineLength) > MAX_DASHED_LENGTH ? DENSE_DASHED_LINE : DASHED_LINE;
}

export function projectCurve(view: PlotView, curve: Curve, pane: Pane): Polyline[] {
  return view.isParametric
    ? dropRetracedArcs(projectParametricCurve(curve, pane), pane)
    : projectGraph(curve, pane);
}

/** Draws the curves of `trace` that belong to `pane`, with direction arrows in a parametric view. */
export function drawTrace(
  view: PlotView,
  trace: WorkspaceTrace,
  pane: Pane,
  emphasis: keyof typeof STROKE_WIDTHS,
): Shape[] {
  const color = getWorkspaceColorRole(trace.workspaceId);
  return trace.curves
    .filter(({ paneIndex }) => paneIndex === pane.index)
    .flatMap((curve): Shape[] => {
      if (curve.drawPoints) return curve.drawPoints(pane, color);
      const polylines = projectCurve(view, curve, pane);
      const line: Shape = {
        kind: 'path',
        id: `${curve.name}-trace-${trace.workspaceId}`,
        d: formatPath(polylines),
        stroke: color,
        strokeWidth: STROKE_WIDTHS[emphasis],
        ...getCurveStyle(curve, polylines),
      };
      if (!view.isParametric) return [line];
      const id = `${curve.name}-arrows-${trace.workspaceId}`;
      return [
        line,
        { kind: 'path', id, d: formatPath(createArrowheads(polylines, pane)), fill: color },
      ];
    });
}
