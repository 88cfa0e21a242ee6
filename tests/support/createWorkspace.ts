import { createSlider, type Slider } from '@/src/services/variables/sliders/slider';
import { listUsedVariables } from '@/src/services/variables/usedVariables';
import { createSliderVariable } from '@/src/services/variables/variable';
import { EMPTY_WORKSPACE } from '@/src/services/workspace/workspace';
import { loadExpression } from '@/src/services/workspace/workspaceEdits';

import { parseText } from './parseText';
import { createVariables } from './resolveText';

/** Changes to the default slider, by symbol id. */
export type SliderOverrides = Record<string, Partial<Slider>>;

/** Returns a workspace that holds the expression `text`, with a slider for each parameter. */
export function createWorkspace(
  text: string,
  overrides: SliderOverrides = {},
  formulas: Record<string, string> = {},
) {
  const row = parseText(text);
  const sliders = Object.keys(overrides).map((id) => ({ ...createSlider(id), ...overrides[id] }));
  return loadExpression(
    EMPTY_WORKSPACE,
    row,
    listUsedVariables(row, [
      ...sliders.map(createSliderVariable),
      ...createVariables({ formulas }),
    ]),
  );
}
