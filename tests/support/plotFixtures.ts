import { resolveViewport } from '@/src/services/plot/framing/resolveViewport';
import { layoutPanes, type Pane } from '@/src/services/plot/pane';
import { createPlot, sampleSources } from '@/src/services/plot/plot';
import { createPlotSource } from '@/src/services/plot/plotSource';
import { createPlotGeometry } from '@/src/services/plot/viewport';
import { runToCompletion } from '@/src/services/scheduling/task';
import { DEFAULT_SETTINGS, type Settings } from '@/src/services/settings/settings';
import { listUsedVariables } from '@/src/services/variables/usedVariables';
import { DEFAULT_PLOT_STATE, type PlotState } from '@/src/services/workspace/plotState';
import { WORKSPACE_IDS } from '@/src/services/workspace/workspaceId';

import { createWorkspace, type SliderOverrides } from './createWorkspace';
import { PROPERTY_OPTIONS } from './propertyOptions';

/** A property that frames and draws whole plots runs one case in twenty. */
export const PLOT_PROPERTY_OPTIONS = {
  ...PROPERTY_OPTIONS,
  numRuns: Math.ceil(PROPERTY_OPTIONS.numRuns / 20),
};

export const CANVAS_SIZE = { width: 364, height: 440 };

/** A pane on which plot coordinates from 0 to 10 span 100 pt. */
export const SQUARE_PANE: Pane = {
  index: 0,
  x: 0,
  y: 0,
  width: 100,
  height: 100,
  xRange: { min: 0, max: 10 },
  yRange: { min: 0, max: 10 },
};

type PlotOptions = Partial<PlotState> & { settings?: Partial<Settings>; sliders?: SliderOverrides };

/** Plots the first of `texts`, overlaid with the others. */
export function createPlotFromTexts(
  texts: string[],
  { settings, sliders, ...plotState }: PlotOptions = {},
) {
  const sources = texts.map((text, index) => {
    const { row, variables } = createWorkspace(text, sliders);
    return createPlotSource({
      row,
      variables: listUsedVariables(row, variables),
      workspaceId: WORKSPACE_IDS[index],
      angleUnit: settings?.angleUnit ?? 'rad',
    });
  });
  const task = createPlot(
    sources,
    1,
    { ...DEFAULT_PLOT_STATE, isOverlayEnabled: true, ...plotState },
    { ...DEFAULT_SETTINGS, ...settings },
  );
  return runToCompletion(task)!;
}

/** Also samples and scales the plot, through the functions that the screen calls. */
export function createTestPlot(texts: string[], options?: PlotOptions) {
  const plot = createPlotFromTexts(texts, options);
  const { view, sources } = plot;
  const viewport = runToCompletion(resolveViewport(plot));
  const rectangles = layoutPanes(CANVAS_SIZE, view.yAxes.length);
  const request = {
    viewport,
    sampleCount: DEFAULT_SETTINGS.samples,
    columnCount: rectangles[0].width,
  };
  const traces = runToCompletion(sampleSources(view, sources, request));
  const geometry = createPlotGeometry(view, traces, viewport, rectangles);
  return { plot, view, viewport, traces, geometry, panes: geometry.panes };
}
