import { drawAxes, type AxesShapes } from './axes/drawAxes';
import { drawCurveLegend } from './drawCurveLegend';
import { drawTrace } from './drawTrace';
import { drawOutOfViewNotice } from './emptyPlot';
import type { Pane } from './pane';
import type { PlotAnalysis, PlotView, WorkspaceTrace } from './plotView';
import type { Shape } from '../drawing/shapes';

/**
 * Draws what holds still during a slider drag: the axes, the legend of `activeTrace` with the
 * frames, and the guides and overlaid traces with the grids.
 */
export function drawBackground(
  view: PlotView,
  panes: readonly Pane[],
  activeTrace: WorkspaceTrace,
  overlayTraces: readonly WorkspaceTrace[],
): AxesShapes {
  const axes = drawAxes(view, panes);
  const lastIndex = panes.length - 1;
  const legend = drawCurveLegend(activeTrace, panes[lastIndex], view.yAxes[lastIndex].title);
  return {
    ...axes,
    frames: [...axes.frames, ...legend],
    grids: panes.map((pane) => [
      ...axes.grids[pane.index],
      ...view.drawGuides(pane),
      ...overlayTraces.flatMap((trace) => drawTrace(view, trace, pane, 'overlaid')),
    ]),
  };
}

/** Draws what each frame of a slider drag changes in `pane`. */
export function drawPaneForeground(
  view: PlotView,
  pane: Pane,
  activeTrace: WorkspaceTrace,
  analysis: PlotAnalysis | null,
): Shape[] {
  const curveShapes = drawTrace(view, activeTrace, pane, 'active');
  return [
    ...(activeTrace.drawUnderlay?.(pane) ?? []),
    ...curveShapes,
    ...(analysis?.drawMarkers(pane) ?? []),
    ...drawOutOfViewNotice(pane, activeTrace, curveShapes),
  ];
}

export function drawForeground(
  view: PlotView,
  panes: readonly Pane[],
  activeTrace: WorkspaceTrace,
  analysis: PlotAnalysis | null,
): Shape[][] {
  return panes.map((pane) => drawPaneForeground(view, pane, activeTrace, analysis));
}
