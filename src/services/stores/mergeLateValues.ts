/** How settings and a workspace that were read late combine with what the user did meanwhile. */
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';

import { DEFAULT_SETTINGS, findSettingsError, type Settings } from '../settings/settings';
import { assignVariables } from '../workspace/snapshotEdits';
import type { Workspace } from '../workspace/workspace';
import { commitEdit } from '../workspace/workspaceEdits';

/** The changed settings apply to the older ones. If that inverts a range, the older ranges hold. */
export function mergeSettings(older: Settings, newer: Settings): Settings {
  const changes = pickBy(
    newer,
    (value, name) => value !== DEFAULT_SETTINGS[name as keyof Settings],
  );
  const merged = { ...older, ...changes };
  const { freqMin, freqMax, tMin, tMax } = older;
  return findSettingsError(merged) === null ? merged : { ...merged, freqMin, freqMax, tMin, tMax };
}

/** The newer state becomes one edit of the older workspace, so Undo returns to that. */
export function mergeWorkspaces(older: Workspace, newer: Workspace): Workspace {
  const assigned = { ...older, ...assignVariables(older, newer.variables) };
  const shown = newer.row.length > 0 || newer.openFormula ? newer : assigned;
  const supersededIds = union(assigned.supersededIds, newer.supersededIds);
  return {
    ...commitEdit(older, { ...shown, variables: assigned.variables, supersededIds }),
    ans: newer.ans ?? older.ans,
    ansAngleUnit: null,
    isFinal: shown.isFinal,
    plot: shown.plot,
  };
}
