import { drawAxes } from './axes/drawAxes';
import { drawCurveLegend, drawTrace } from './drawTrace';
import type { Pane } from './pane';
import type { PlotAnalysis, PlotView, WorkspaceTrace } from './plotView';
import type { Shape } from '../drawing/shapes';

interface Background {
  /** The frames, titles, tick labels and legend around the panes. */
  readonly labels: readonly Shape[];
  /** For each pane, its grid, guides and overlaid traces. */
  readonly paneShapes: readonly (readonly Shape[])[];
}

/** Draws what holds still during a slider drag. `activeTrace` supplies only the legend. */
export function drawBackground(
  view: PlotView,
  panes: readonly Pane[],
  activeTrace: WorkspaceTrace,
  overlayTraces: readonly WorkspaceTrace[],
): Background {
  const { grids, labels } = drawAxes(view, panes);
  return {
    labels: [...labels, ...drawCurveLegend(activeTrace, panes[0])],
    paneShapes: panes.map((pane) => [
      ...grids[pane.index],
      ...view.drawGuides(pane),
      ...overlayTraces.flatMap((trace) => drawTrace(view, trace, pane, 'overlaid')),
    ]),
  };
}

/** Draws, for each pane, what each frame of a slider drag changes. */
export function drawForeground(
  view: PlotView,
  panes: readonly Pane[],
  activeTrace: WorkspaceTrace,
  analysis: PlotAnalysis | null,
): Shape[][] {
  return panes.map((pane) => [
    ...drawTrace(view, activeTrace, pane, 'active'),
    ...(analysis?.drawMarkers(pane) ?? []),
  ]);
}
