import { createLocusView } from './roots/locusView';
import { createPoleZeroView } from './roots/poleZeroView';
import { resolveClosedLoop } from './stepView';
import type { Task } from '../../scheduling/task';
import type { Settings } from '../../settings/settings';
import type { PlotState } from '../../workspace/plotState';
import { selectFrequencyUnit } from '../frequencyUnit';
import type { PlotSource } from '../plotSource';
import type { PlotView } from '../plotView';

/** `sources` are the plotted workspaces, the active one first. */
export function* createRootsView(
  sources: readonly PlotSource[],
  { isClosedLoop, locusSymbolId }: PlotState,
  { sDefinition }: Settings,
): Task<PlotView> {
  const unit = selectFrequencyUnit(sources[0].tree, sDefinition);
  return (yield* resolveClosedLoop(sources[0], isClosedLoop))
    ? createLocusView(sources, locusSymbolId, unit)
    : yield* createPoleZeroView(sources, unit);
}
