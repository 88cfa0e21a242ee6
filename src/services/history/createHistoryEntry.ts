import uuid from 'react-native-uuid';

import type { Calculation, HistoryEntry } from './history';
import { resolveExpression } from '../expression/resolve/resolveExpression';
import { formatPolar } from '../formatting/formatValue';
import type { Settings } from '../settings/settings';
import { listUsedVariables } from '../variables/usedVariables';
import { PLOT_TITLES } from '../workspace/calculationInput';
import type { WorkspaceSnapshot } from '../workspace/workspace';
import type { WorkspaceId } from '../workspace/workspaceId';

type EntrySettings = Pick<Settings, 'angleUnit' | 'sigDigits'>;

/** Returns an entry for `calculation`, evaluated now under the given settings. */
export function createHistoryEntry(
  { workspaceId, row, variables, resultText, value, plotMode }: Calculation,
  { angleUnit, sigDigits }: EntrySettings,
): HistoryEntry {
  const resolution = resolveExpression(row, variables, angleUnit);
  const usesAngleUnit = resolution.status === 'resolved' && resolution.dependsOnAngleUnit;
  const polarText = value && formatPolar(value, sigDigits);
  return {
    id: uuid.v4(),
    workspaceId,
    row,
    variables,
    resultText,
    ...(polarText && { polarText }),
    plotMode,
    angleUnit: usesAngleUnit ? angleUnit : null,
    createdAt: new Date().toISOString(),
  };
}

/** Returns the entry that opening the plot of `workspace` writes, or null if it has no plot. */
export function createPlotEntry(
  workspaceId: WorkspaceId,
  workspace: WorkspaceSnapshot,
  settings: EntrySettings,
): HistoryEntry | null {
  const { row } = workspace;
  const variables = listUsedVariables(row, workspace.variables);
  const resolution = resolveExpression(row, variables, settings.angleUnit);
  const plotMode = resolution.status === 'resolved' ? resolution.mode : null;
  if (!plotMode) return null;
  const resultText = PLOT_TITLES[plotMode];
  return createHistoryEntry({ workspaceId, row, variables, resultText, plotMode }, settings);
}
