import { drawTrace } from './drawTrace';
import { createPanes } from './pane';
import { drawHorizontalLine } from './paneShapes';
import type { PlotSource } from './plotSource';
import { autoscaleViewport } from './viewport';
import { createPlotView } from './views/createPlotView';
import type { Drawing, Size } from '../drawing/shapes';
import type { ParameterValues } from '../expression/evaluation';
import type { Task } from '../scheduling/task';
import type { Settings } from '../settings/settings';
import { DEFAULT_PLOT_STATE } from '../workspace/plotState';

/** Draws the magnitude or the time curve of `source` over the default range, with only its zero line. */
export function* drawThumbnail(
  source: PlotSource,
  parameterValues: ParameterValues,
  settings: Settings,
  size: Size,
): Task<Drawing> {
  const view = createPlotView([source], DEFAULT_PLOT_STATE, settings);
  const columnCount = Math.ceil(size.width);
  const request = { viewport: null, sampleCount: columnCount + 1, columnCount };
  const trace = yield* view.createModel(source.tree, parameterValues).sampleTrace(request);
  const [pane] = createPanes([{ x: 0, y: 0, ...size }], autoscaleViewport(view, [trace]));
  const curveShapes = drawTrace(
    view,
    { ...trace, workspaceId: source.workspaceId },
    pane,
    'active',
  );
  return {
    ...size,
    shapes: [
      ...drawHorizontalLine(pane, 0, { stroke: 'border', strokeWidth: 1 }),
      // The calculator stays mounted under the plot screen, whose shapes have the plain ids.
      ...curveShapes.map((shape) => ({ ...shape, id: `thumbnail-${shape.id}` })),
    ],
  };
}
