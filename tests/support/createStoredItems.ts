import { listParameters } from '@/src/services/expression/listParameters';
import { DEFAULT_SETTINGS, type Settings } from '@/src/services/settings/settings';
import { createSlider, type Slider } from '@/src/services/sliders/slider';
import { EMPTY_WORKSPACE } from '@/src/services/workspace/workspace';
import { loadExpression } from '@/src/services/workspace/workspaceEdits';

import { parseText } from './parseText';

export interface StoredState {
  /** The text of each workspace's expression, from workspace 1 on. */
  expressions?: string[];
  /** Overrides of the default slider, by symbol id. */
  sliders?: Record<string, Partial<Slider>>;
  settings?: Partial<Settings>;
  /** The data of further storage keys, such as "history". */
  data?: Record<string, unknown>;
}

/** Returns the contents of a key-value store that holds the given state. */
export function createStoredItems({ expressions = [], sliders = {}, settings, data }: StoredState) {
  const workspaces = expressions.map((text, index) => {
    const row = parseText(text);
    const rowSliders = listParameters(row).map((id) => ({ ...createSlider(id), ...sliders[id] }));
    return [`workspace:${index + 1}`, loadExpression(EMPTY_WORKSPACE, row, rowSliders)];
  });
  const dataByKey = {
    ...Object.fromEntries(workspaces),
    ...(settings && { settings: { ...DEFAULT_SETTINGS, ...settings } }),
    ...data,
  };
  return Object.fromEntries(
    Object.entries(dataByKey).map(([key, value]) => [
      key,
      JSON.stringify({ version: 1, data: value }),
    ]),
  );
}
