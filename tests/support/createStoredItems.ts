import { DEFAULT_SETTINGS, type Settings } from '@/src/services/settings/settings';
import { STORAGE_VERSION } from '@/src/services/storage/storageDefinition';

import { createWorkspace, type SliderOverrides } from './createWorkspace';

export interface StoredState {
  /** The text of each workspace's expression, from workspace 1 on. */
  expressions?: string[];
  sliders?: SliderOverrides;
  /** The text of each formula, by symbol id. */
  formulas?: Record<string, string>;
  settings?: Partial<Settings>;
  /** The data of further storage keys, such as "history". */
  data?: Record<string, unknown>;
}

/** Returns the contents of a key-value store that holds the given state. */
export function createStoredItems({
  expressions = [],
  sliders,
  formulas,
  settings,
  data,
}: StoredState) {
  const workspaces = expressions.map((text, index) => [
    `workspace:${index + 1}`,
    createWorkspace(text, sliders, formulas),
  ]);
  const dataByKey = {
    ...Object.fromEntries(workspaces),
    ...(settings && { settings: { ...DEFAULT_SETTINGS, ...settings } }),
    ...data,
  };
  return Object.fromEntries(
    Object.entries(dataByKey).map(([key, value]) => [
      key,
      JSON.stringify({ version: STORAGE_VERSION, data: value }),
    ]),
  );
}
