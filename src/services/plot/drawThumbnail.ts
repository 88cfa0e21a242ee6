import { drawTrace } from './drawTrace';
import { resolveViewport } from './framing/resolveViewport';
import { drawHorizontalLine, drawSegment, type LineStyle } from './paneShapes';
import { createActiveModel, sampleSources, type Plot } from './plot';
import { createPlotGeometry } from './viewport';
import type { Drawing, Size } from '../drawing/shapes';
import type { ParameterValues } from '../expression/evaluation';
import { containsTemplate } from '../expression/treeQueries';
import { limitDuration } from '../scheduling/limitDuration';
import { shareTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';
import type { Viewport } from '../workspace/plotState';

/** The computing time after which a thumbnail is given up. An ordinary one takes a few percent of it. */
const THUMBNAIL_BUDGET_MS = 300;

/** In points. Each sample of a sum, an integral or a derivative takes many evaluations. */
const TEMPLATE_COLUMN_WIDTH = 3;

const AXIS_LINE: LineStyle = { stroke: 'border', strokeWidth: 1 };

/** Draws the curves of the top pane of `plot` in its resolved `viewport`, without labels. */
function* drawThumbnail(
  plot: Plot,
  viewport: Viewport | null,
  draggedValues: ParameterValues | null,
  size: Size,
): Task<Drawing | null> {
  const { view, activeSource, overlaySources } = plot;
  const { tree, workspaceId } = activeSource;
  const columnCount = Math.ceil(size.width / (containsTemplate(tree) ? TEMPLATE_COLUMN_WIDTH : 1));
  const request = { viewport, sampleCount: columnCount + 1, columnCount };
  const model = createActiveModel(plot, draggedValues);
  const activeTrace = { ...(yield* model.sampleTrace(request)), workspaceId };
  if (activeTrace.curves.length === 0) return null;
  const overlayTraces = yield* sampleSources(view, overlaySources, request);
  const traces = [activeTrace, ...overlayTraces];
  const [pane] = createPlotGeometry(view, traces, viewport, [{ x: 0, y: 0, ...size }]).panes;
  const { min, max } = pane.yRange;
  const shapes = [
    ...drawHorizontalLine(pane, 0, AXIS_LINE),
    ...(view.isParametric ? drawSegment(pane, { x: 0, y: min }, { x: 0, y: max }, AXIS_LINE) : []),
    ...overlayTraces.flatMap((trace) => drawTrace(view, trace, pane, 'overlaid')),
    ...drawTrace(view, activeTrace, pane, 'active'),
  ];
  return {
    ...size,
    // The calculator stays mounted under the plot screen, whose shapes have the plain ids.
    shapes: shapes.map((shape) => ({ ...shape, id: shape.id && `thumbnail-${shape.id}` })),
  };
}

/**
 * Returns a function that draws `plot` for the slider values of each frame, on one viewport. Its
 * result is null when the view is unavailable or the budget is spent.
 */
export function createThumbnailRenderer(
  plot: Plot,
): (draggedValues: ParameterValues | null, size: Size) => Task<Drawing | null> {
  const getViewport = shareTask(() => resolveViewport(plot));
  function* drawFrame(draggedValues: ParameterValues | null, size: Size): Task<Drawing | null> {
    return yield* drawThumbnail(plot, yield* getViewport(), draggedValues, size);
  }
  return (draggedValues, size) =>
    limitDuration(drawFrame(draggedValues, size), THUMBNAIL_BUDGET_MS);
}
