import { uniteIntervals, type Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import type { TypedRanges, Viewport } from '../../workspace/plotState';
import { createModels, mapModels, type Plot } from '../plot';
import type { PlotModel, PlotView, SampleRequest } from '../plotView';
import { autoscaleViewport, frameBounds, selectFramedBounds } from '../viewport';

/** Framing needs extremes only, which refinement finds at any resolution. */
const FIT_REQUEST: SampleRequest = { viewport: null, sampleCount: 400, columnCount: 200 };

/** Scales the y axes of a graph to its curves over `xRange`, or over the default range for null. */
function* autoscaleRange(
  view: PlotView,
  models: readonly PlotModel[],
  xRange: Interval | null,
): Task<Viewport> {
  const request = { ...FIT_REQUEST, viewport: xRange && { xRange, yRanges: [] } };
  return autoscaleViewport(view, yield* mapModels(models, (model) => model.sampleTrace(request)));
}

/** Frames the features of every model. It depends on no stored viewport. */
function* fitViewport(view: PlotView, models: readonly PlotModel[]): Task<Viewport> {
  const boundsList = yield* mapModels(models, (model) => model.findFitBounds(FIT_REQUEST));
  if (view.isParametric) return frameBounds(view, boundsList);
  const xExtents = selectFramedBounds(boundsList).map(({ xExtent }) => xExtent);
  return yield* autoscaleRange(view, models, uniteIntervals(xExtents));
}

function* findOpeningViewport(view: PlotView, models: readonly PlotModel[]): Task<Viewport | null> {
  for (const { isHiddenByDefault } of models) {
    if (isHiddenByDefault && (yield* isHiddenByDefault())) return yield* fitViewport(view, models);
  }
  return null;
}

function* applyTypedRanges(
  view: PlotView,
  models: readonly PlotModel[],
  { xRange, typedYRanges }: TypedRanges,
): Task<Viewport> {
  const { yRanges } = yield* autoscaleRange(view, models, xRange);
  return { xRange, yRanges: yRanges.map((yRange, paneIndex) => typedYRanges[paneIndex] ?? yRange) };
}

/** Returns the viewport that `plot` shows, or null for the default range, autoscaled. */
export function* resolveViewport({ view, sources, framing }: Plot): Task<Viewport | null> {
  if (framing === 'default') return null;
  if (typeof framing === 'object' && 'yRanges' in framing) return framing;
  const models = createModels(view, sources);
  if (framing === 'automatic') return yield* findOpeningViewport(view, models);
  if (framing === 'fit') return yield* fitViewport(view, models);
  return yield* applyTypedRanges(view, models, framing);
}
