import { createBodeView } from './bodeView';
import { createNyquistView } from './nyquistView';
import { createRootsView } from './rootsView';
import { createStepView } from './stepView';
import { createTimeView } from './timeView';
import type { Task } from '../../scheduling/task';
import type { Settings } from '../../settings/settings';
import type { PlotState } from '../../workspace/plotState';
import type { PlotSource } from '../plotSource';
import type { PlotView } from '../plotView';

/** Returns the view in which `sources` are plotted. The active workspace comes first. */
export function* createPlotView(
  sources: readonly PlotSource[],
  plotState: PlotState,
  settings: Settings,
): Task<PlotView> {
  const [{ mode, tree }] = sources;
  if (mode === 'time') return createTimeView(settings);
  switch (plotState.frequencyViewId) {
    case 'bode':
      return createBodeView(sources[0], plotState, settings);
    case 'nyquist':
      return createNyquistView(tree, settings);
    case 'step':
      return yield* createStepView(sources, plotState.isClosedLoop);
    case 'roots':
      return yield* createRootsView(sources, plotState, settings);
  }
}
