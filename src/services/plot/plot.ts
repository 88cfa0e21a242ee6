import compact from 'lodash/compact';

import type { PlotSource } from './plotSource';
import type { PlotAnalysis, PlotModel, PlotView, SampleRequest, WorkspaceTrace } from './plotView';
import type { Framing, FrequencyViewId, PlotState } from '../workspace/plotState';
import { createPlotView } from './views/createPlotView';
import type { ParameterValues } from '../expression/evaluation';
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
  /** 'automatic' until the user frames the view. `resolveViewport` turns it into ranges. */
  readonly framing: Framing | 'automatic';
}

function getFraming(view: PlotView, { viewports }: PlotState): Plot['framing'] {
  const framing = viewports[view.id] ?? 'automatic';
  const isViewport = typeof framing === 'object' && 'yRanges' in framing;
  // The storage schema does not know how many panes a view has.
  return isViewport && framing.yRanges.length !== view.yAxes.length ? 'automatic' : framing;
}

/** Returns null when the active workspace has no plot. */
export function* createPlot(
  workspaceSources: readonly (PlotSource | null)[],
  activeWorkspaceId: WorkspaceId,
  plotState: PlotState,
  settings: Settings,
): Task<Plot | null> {
  const activeSource = workspaceSources.find((source) => source?.workspaceId === activeWorkspaceId);
  if (!activeSource) return null;
  const { frequencyViewId, isOverlayEnabled } = plotState;
  const candidates = compact(workspaceSources).filter(
    (source) => source !== activeSource && source.mode === activeSource.mode,
  );
  const overlaySources = isOverlayEnabled ? candidates : [];
  const sources = [activeSource, ...overlaySources];
  const view = yield* createPlotView(sources, plotState, settings);
  return {
    view,
    frequencyViewId: activeSource.mode === 'time' ? null : frequencyViewId,
    sources,
    activeSource,
    overlaySources,
    isOverlayEnabled,
    hasOverlayCandidates: candidates.length > 0,
    framing: getFraming(view, plotState),
  };
}

/** Uses the stored slider values, and so ignores a drag in progress. */
export function createModels(view: PlotView, sources: readonly PlotSource[]): PlotModel[] {
  return sources.map(({ tree, sliders }) => view.createModel(tree, getParameterValues(sliders)));
}

/** `draggedValues` replace the stored slider values. They are null between drags. */
export function createActiveModel(
  { view, activeSource: { tree, sliders } }: Plot,
  draggedValues: ParameterValues | null,
): PlotModel {
  return view.createModel(tree, { ...getParameterValues(sliders), ...draggedValues });
}

/** Runs one task for each of `models` in turn, with the progress of them all. */
export function* mapModels<Result>(
  models: readonly PlotModel[],
  createTask: (model: PlotModel) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  const getProgress = (progress: number): number => (results.length + progress) / models.length;
  for (const model of models) results.push(yield* mapProgress(createTask(model), getProgress));
  return results;
}

export function* sampleSources(
  view: PlotView,
  sources: readonly PlotSource[],
  request: SampleRequest,
): Task<WorkspaceTrace[]> {
  const models = createModels(view, sources);
  const traces = yield* mapModels(models, (model) => model.sampleTrace(request));
  return traces.map((trace, index) => ({ ...trace, workspaceId: sources[index].workspaceId }));
}

export function analyzeSources(
  view: PlotView,
  sources: readonly PlotSource[],
): Task<PlotAnalysis[]> {
  return mapModels(createModels(view, sources), (model) => model.computeAnalysis());
}
