import { createBodeView } from './bodeView';
import { createNyquistView } from './nyquistView';
import { createTimeView } from './timeView';
import type { SyntaxNode } from '../../expression/syntaxTree';
import type { Settings } from '../../settings/settings';
import type { PlotSource } from '../plotSource';
import type { FrequencyViewId } from '../plotState';
import type { PlotView } from '../plotView';

interface FrequencyViewEntry {
  /** Shown on the toggle. */
  readonly label: string;
  readonly createView: (activeTree: SyntaxNode, settings: Settings) => PlotView;
}

export const FREQUENCY_VIEWS: Readonly<Record<FrequencyViewId, FrequencyViewEntry>> = {
  bode: { label: 'Bode', createView: createBodeView },
  nyquist: { label: 'Nyquist', createView: createNyquistView },
};

/** Returns the view in which the active workspace is plotted. */
export function createPlotView(
  { mode, tree }: PlotSource,
  frequencyViewId: FrequencyViewId,
  settings: Settings,
): PlotView {
  return mode === 'time'
    ? createTimeView(settings)
    : FREQUENCY_VIEWS[frequencyViewId].createView(tree, settings);
}
