import { drawBackground, drawForeground } from './drawLayers';
import { hasFiniteSample, NOTHING_TO_PLOT_TEXT } from './emptyPlot';
import { resolveViewport } from './framing/resolveViewport';
import { layoutPanes } from './pane';
import { drawLabel } from './paneShapes';
import { analyzeSources, sampleSources, type Plot } from './plot';
import type { PlotSource } from './plotSource';
import type { PlotAnalysis, PlotView, Readout, WorkspaceTrace } from './plotView';
import { createPlotGeometry } from './viewport';
import type { Drawing, Size } from '../drawing/shapes';
import type { Task } from '../scheduling/task';
import type { Viewport } from '../workspace/plotState';

/** An expression with its results. */
export interface FigureEntry extends Pick<
  PlotSource,
  'workspaceId' | 'row' | 'variables' | 'sliders'
> {
  readonly readouts: readonly Readout[];
  /** One sentence under the readouts, such as the stability verdict. */
  readonly statement: string | null;
}

export interface PlotFigure {
  readonly title: string;
  readonly note?: string;
  /** Null when the view cannot show the active expression. */
  readonly drawing: Drawing | null;
  /** The active workspace first. */
  readonly entries: readonly FigureEntry[];
}

function drawFigure(
  view: PlotView,
  viewport: Viewport | null,
  traces: readonly WorkspaceTrace[],
  analysis: PlotAnalysis,
  size: Size,
): Drawing {
  const rectangles = layoutPanes(size, view.yAxes.length);
  const { panes } = createPlotGeometry(view, traces, viewport, rectangles);
  const [activeTrace, ...overlayTraces] = traces;
  const background = drawBackground(view, panes, activeTrace, overlayTraces);
  const noticePosition = { x: size.width / 2, y: size.height / 3 };
  const notices = hasFiniteSample(traces)
    ? []
    : [drawLabel(NOTHING_TO_PLOT_TEXT, noticePosition, { fill: 'text' })];
  const shapes = [
    background.frames,
    background.xLabels,
    ...background.yLabels,
    ...background.grids,
    ...drawForeground(view, panes, activeTrace, analysis),
    notices,
  ];
  return { ...size, shapes: shapes.flat() };
}

/** Draws `plot` as the screen does, as one drawing of `size`. */
export function* createPlotFigure(plot: Plot, size: Size, sampleCount: number): Task<PlotFigure> {
  const { view, sources } = plot;
  const viewport = yield* resolveViewport(plot);
  const columnCount = layoutPanes(size, view.yAxes.length)[0].width;
  const traces = yield* sampleSources(view, sources, { viewport, sampleCount, columnCount });
  const analyses = yield* analyzeSources(view, sources);
  const isAvailable = traces[0].curves.length > 0;
  return {
    title: view.title,
    note: isAvailable ? (analyses[0].note ?? view.note) : undefined,
    drawing: isAvailable ? drawFigure(view, viewport, traces, analyses[0], size) : null,
    entries: analyses.map(({ readouts, verdict }, index) => ({
      ...sources[index],
      readouts,
      statement: verdict?.text ?? null,
    })),
  };
}
