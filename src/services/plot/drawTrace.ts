import sumBy from 'lodash/sumBy';

import { PANE_TITLE_OFFSET } from './axes/drawAxes';
import type { Pane } from './pane';
import { drawLabel, LABEL_BASELINE_OFFSET, type LineStyle } from './paneShapes';
import { createArrowheads } from './paths/arrowheads';
import { formatPath, getPolylineLength, type Polyline } from './paths/polylines';
import { dropRetracedArcs } from './paths/retracedArcs';
import type { Curve, PlotView, WorkspaceTrace } from './plotView';
import type { Shape } from '../drawing/shapes';
import { getWorkspaceColorRole } from '../workspace/workspaceId';
import { projectGraph, projectParametricCurve } from './paths/projection';

/** In points. */
const STROKE_WIDTHS = { active: 2.25, overlaid: 1.5 } as const;
const LEGEND_SWATCH_WIDTH = 18;
const LEGEND_ENTRY_WIDTH = 48;
const LEGEND_INDENT = 36;

const DASHED_LINE: LineStyle = { strokeDasharray: '5 5', opacity: 0.75 };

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

/** Draws the key to the labelled curves of `trace`, after the title of `pane`. */
export function drawCurveLegend(trace: WorkspaceTrace, pane: Pane): Shape[] {
  const stroke = getWorkspaceColorRole(trace.workspaceId);
  const baseline = pane.y - PANE_TITLE_OFFSET;
  const y = baseline - LABEL_BASELINE_OFFSET;
  const entries = trace.curves.flatMap((curve) =>
    curve.legendLabel ? [{ curve, label: curve.legendLabel }] : [],
  );
  return entries.flatMap(({ curve, label }, index): Shape[] => {
    const x = pane.x + LEGEND_INDENT + index * LEGEND_ENTRY_WIDTH;
    const swatch = [
      [
        { x, y },
        { x: x + LEGEND_SWATCH_WIDTH, y },
      ],
    ];
    return [
      {
        kind: 'path',
        d: formatPath(swatch),
        stroke,
        strokeWidth: STROKE_WIDTHS.active,
        ...getCurveStyle(curve, swatch),
      },
      drawLabel(label, { x: x + LEGEND_SWATCH_WIDTH + 5, y: baseline }, { textAnchor: 'start' }),
    ];
  });
}
