import { drawBackground, drawForeground } from './drawLayers';
import { hasFiniteSample, NOTHING_TO_PLOT_TEXT } from './emptyPlot';
import { layoutPanes } from './pane';
import { drawLabel } from './paneShapes';
import { analyzeSources, sampleSources, type Plot } from './plot';
import type { PlotSource } from './plotSource';
import type { Readout } from './plotView';
import { createPlotGeometry } from './viewport';
import type { Drawing, Size } from '../drawing/shapes';
import type { Task } from '../scheduling/task';

/** An expression with its results. */
export interface FigureEntry extends Pick<PlotSource, 'workspaceId' | 'row' | 'sliders'> {
  readonly readouts: readonly Readout[];
  /** One sentence under the readouts, such as the stability verdict. */
  readonly statement: string | null;
}

export interface PlotFigure {
  readonly title: string;
  readonly note?: string;
  readonly drawing: Drawing;
  /** The active workspace first. */
  readonly entries: readonly FigureEntry[];
}

/** Draws `plot` as the screen does, as one drawing of `size`. */
export function* createPlotFigure(plot: Plot, size: Size, sampleCount: number): Task<PlotFigure> {
  const { view, activeSource } = plot;
  const sources = [activeSource, ...plot.overlaySources];
  const rectangles = layoutPanes(size, view.yAxes.length);
  const request = { viewport: plot.viewport, sampleCount, columnCount: rectangles[0].width };
  const traces = yield* sampleSources(view, sources, request);
  const analyses = yield* analyzeSources(view, sources);

  const { panes } = createPlotGeometry(view, traces, plot.viewport, rectangles);
  const [activeTrace, ...overlayTraces] = traces;
  const { labels, paneShapes } = drawBackground(view, panes, activeTrace, overlayTraces);
  const foreground = drawForeground(view, panes, activeTrace, analyses[0]);
  const notices = hasFiniteSample(traces)
    ? []
    : [
        drawLabel(
          NOTHING_TO_PLOT_TEXT,
          { x: size.width / 2, y: size.height / 3 },
          { fill: 'text' },
        ),
      ];
  return {
    title: view.title,
    note: view.note,
    drawing: {
      ...size,
      shapes: [...labels, ...paneShapes.flat(), ...foreground.flat(), ...notices],
    },
    entries: analyses.map(({ readouts, verdict }, index) => ({
      ...sources[index],
      readouts,
      statement: verdict?.text ?? null,
    })),
  };
}
