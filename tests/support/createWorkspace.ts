import { listParameters } from '@/src/services/expression/listParameters';
import { createSlider, type Slider } from '@/src/services/variables/sliders/slider';
import { EMPTY_WORKSPACE } from '@/src/services/workspace/workspace';
import { loadExpression } from '@/src/services/workspace/workspaceEdits';

import { parseText } from './parseText';

/** Changes to the default slider, by symbol id. */
export type SliderOverrides = Record<string, Partial<Slider>>;

/** Returns a workspace that holds the expression `text`, with a slider for each parameter. */
export function createWorkspace(text: string, overrides: SliderOverrides = {}) {
  const row = parseText(text);
  const sliders = listParameters(row).map((id) => ({ ...createSlider(id), ...overrides[id] }));
  return loadExpression(EMPTY_WORKSPACE, row, sliders);
}
