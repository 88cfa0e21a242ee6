import compact from 'lodash/compact';

import type { WorkspaceTrace } from './drawTrace';
import type { PlotSource } from './plotSource';
import type { FrequencyViewId, PlotState, Viewport } from './plotState';
import type { PlotAnalysis, PlotModel, PlotView, SampleRequest } from './plotView';
import { frameBounds } from './viewport';
import { createPlotView } from './views/createPlotView';
import type { Task } from '../scheduling/task';
import type { Settings } from '../settings/settings';
import { getParameterValues } from '../sliders/slider';
import type { WorkspaceId } from '../workspace/workspaceId';

/** What the plot screen shows, and what an export draws. */
export interface Plot {
  readonly view: PlotView;
  /** Null for an expression in t. */
  readonly frequencyViewId: FrequencyViewId | null;
  readonly activeSource: PlotSource;
  /** Empty while the overlay is off. */
  readonly overlaySources: readonly PlotSource[];
  readonly isOverlayEnabled: boolean;
  readonly hasOverlayCandidates: boolean;
  /** Null for the default range, autoscaled. */
  readonly viewport: Viewport | null;
}

/** Fit needs extremes only, which refinement finds at any resolution. */
const FIT_RESOLUTION = { sampleCount: 600, columnCount: 300 };

/** `sources` has an entry for each workspace. Returns null when the active one has no plot. */
export function createPlot(
  sources: readonly (PlotSource | null)[],
  activeWorkspaceId: WorkspaceId,
  plotState: PlotState,
  settings: Settings,
): Plot | null {
  const activeSource = sources.find((source) => source?.workspaceId === activeWorkspaceId);
  if (!activeSource) return null;
  const { frequencyViewId, isOverlayEnabled, viewports } = plotState;
  const candidates = compact(sources).filter(
    (source) => source !== activeSource && source.mode === activeSource.mode,
  );
  const overlaySources = isOverlayEnabled ? candidates : [];
  const view = createPlotView([activeSource, ...overlaySources], plotState, settings);
  const viewport = viewports[view.id];
  return {
    view,
    frequencyViewId: activeSource.mode === 'time' ? null : frequencyViewId,
    activeSource,
    overlaySources,
    isOverlayEnabled,
    hasOverlayCandidates: candidates.length > 0,
    // The storage schema does not know how many panes a view has.
    viewport: viewport?.yRanges.length === view.yAxes.length ? viewport : null,
  };
}

/** Runs one task for each of `sources` in turn, with the progress of them all. */
function* mapModels<Result>(
  view: PlotView,
  sources: readonly PlotSource[],
  createTask: (model: PlotModel) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  for (const { tree, sliders } of sources) {
    const task = createTask(view.createModel(tree, getParameterValues(sliders)));
    let step = task.next();
    for (; !step.done; step = task.next()) yield (results.length + step.value) / sources.length;
    results.push(step.value);
  }
  return results;
}

export function* sampleSources(
  view: PlotView,
  sources: readonly PlotSource[],
  request: SampleRequest,
): Task<WorkspaceTrace[]> {
  const traces = yield* mapModels(view, sources, (model) => model.sampleTrace(request));
  return traces.map((trace, index) => ({ ...trace, workspaceId: sources[index].workspaceId }));
}

export function analyzeSources(
  view: PlotView,
  sources: readonly PlotSource[],
): Task<PlotAnalysis[]> {
  return mapModels(view, sources, (model) => model.computeAnalysis());
}

/** Returns the viewport that frames the features of the active and overlaid expressions. */
export function* fitViewport({
  view,
  activeSource,
  overlaySources,
  viewport,
}: Plot): Task<Viewport> {
  const boundsList = yield* mapModels(view, [activeSource, ...overlaySources], (model) =>
    model.findFitBounds({ viewport, ...FIT_RESOLUTION }),
  );
  return frameBounds(view, boundsList);
}
