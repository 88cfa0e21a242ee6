import isEqual from 'lodash/isEqual';

import type { Memory, StoredValue } from './memory';
import { formatValue } from '../formatting/formatValue';
import type { DecimalValue } from '../math/decimal/decimalValue';
import { formatVariableNumber } from '../variables/sliders/slider';
import { findVariable, isDefaultVariable, type Variable } from '../variables/variable';
import type { WorkspaceSnapshot } from '../workspace/workspace';
import { WORKSPACE_IDS, type WorkspaceId } from '../workspace/workspaceId';

interface WorkspaceUse {
  readonly workspaceId: WorkspaceId;
  readonly variable: Variable;
}

/** What a letter already stands for, and a Store under it would therefore affect. */
export interface LetterUses {
  readonly name: string;
  readonly storedValue: StoredValue | undefined;
  readonly workspaceUses: readonly WorkspaceUse[];
}

/** Leaves out a workspace's number if the letter would take the stored value there anyway. */
export function findLetterUses(
  name: string,
  memory: Memory,
  getWorkspace: (workspaceId: WorkspaceId) => WorkspaceSnapshot,
): LetterUses {
  const storedValue = memory.find((candidate) => candidate.name === name);
  const workspaceUses = WORKSPACE_IDS.flatMap((workspaceId) => {
    const { variables, supersededIds } = getWorkspace(workspaceId);
    const variable = findVariable(variables, name);
    if (!variable || isDefaultVariable(variable)) return [];
    const followsMemory =
      variable.kind === 'number' &&
      storedValue !== undefined &&
      (supersededIds.includes(name) || isEqual(variable.value, storedValue.value));
    return followsMemory ? [] : [{ workspaceId, variable }];
  });
  return { name, storedValue, workspaceUses };
}

/** Lists, in sentences for the user, what storing `value` under the letter changes. */
export function describeStoreEffects(
  { name, storedValue, workspaceUses }: LetterUses,
  value: DecimalValue,
  significantDigits: number,
): string[] {
  const valueText = formatValue(value, significantDigits);
  const workspaceEffects = workspaceUses.map(({ workspaceId, variable }) =>
    variable.kind === 'formula'
      ? `In workspace ${workspaceId}, ${name} stays a formula until you delete it there.`
      : `In workspace ${workspaceId}, ${name} is ${formatVariableNumber(variable)}. It will be ${valueText} in the next expression that you type it into.`,
  );
  if (!storedValue) return workspaceEffects;
  const storedText = formatValue(storedValue.value, significantDigits);
  return [`Its value ${storedText} will be replaced with ${valueText}.`, ...workspaceEffects];
}
