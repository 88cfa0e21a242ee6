import compact from 'lodash/compact';

import type { PlotSource } from './plotSource';
import type { PlotAnalysis, PlotModel, PlotView, SampleRequest, WorkspaceTrace } from './plotView';
import { frameBounds } from './viewport';
import type { FrequencyViewId, PlotState, Viewport } from '../workspace/plotState';
import { createPlotView } from './views/createPlotView';
import { mapProgress } from '../scheduling/progress';
import type { Task } from '../scheduling/task';
import type { Settings } from '../settings/settings';
import { getParameterValues } from '../variables/sliders/slider';
import type { WorkspaceId } from '../workspace/workspaceId';

/** What the plot screen shows, and what an export draws. */
export interface Plot {
  readonly view: PlotView;
  /** Null for an expression in t. */
  readonly frequencyViewId: FrequencyViewId | null;
  /** The active source, then the overlaid ones. */
  readonly sources: readonly PlotSource[];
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

/** Returns null when the active workspace has no plot. */
export function createPlot(
  workspaceSources: readonly (PlotSource | null)[],
  activeWorkspaceId: WorkspaceId,
  plotState: PlotState,
  settings: Settings,
): Plot | null {
  const activeSource = workspaceSources.find((source) => source?.workspaceId === activeWorkspaceId);
  if (!activeSource) return null;
  const { frequencyViewId, isOverlayEnabled, viewports } = plotState;
  const candidates = compact(workspaceSources).filter(
    (source) => source !== activeSource && source.mode === activeSource.mode,
  );
  const overlaySources = isOverlayEnabled ? candidates : [];
  const sources = [activeSource, ...overlaySources];
  const view = createPlotView(sources, plotState, settings);
  const viewport = viewports[view.id];
  return {
    view,
    frequencyViewId: activeSource.mode === 'time' ? null : frequencyViewId,
    sources,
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
    const result = yield* mapProgress(
      task,
      (progress) => (results.length + progress) / sources.length,
    );
    results.push(result);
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
export function* fitViewport({ view, sources, viewport }: Plot): Task<Viewport> {
  const boundsList = yield* mapModels(view, sources, (model) =>
    model.findFitBounds({ viewport, ...FIT_RESOLUTION }),
  );
  return frameBounds(view, boundsList);
}
