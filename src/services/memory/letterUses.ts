import compact from 'lodash/compact';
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
  const numberTexts = workspaceUses.flatMap(({ workspaceId, variable }) =>
    variable.kind === 'number'
      ? `${formatVariableNumber(variable)} in workspace ${workspaceId}`
      : [],
  );
  const formulaTexts = workspaceUses.flatMap(({ workspaceId, variable }) =>
    variable.kind === 'formula' ? `workspace ${workspaceId}` : [],
  );
  return compact([
    storedValue &&
      `Its value ${formatValue(storedValue.value, significantDigits)} will be replaced with ${valueText}.`,
    numberTexts.length > 0 &&
      `${name} is ${numberTexts.join(' and ')}. It will be ${valueText} in the next expression that you type it into.`,
    formulaTexts.length > 0 &&
      `${name} stays a formula in ${formulaTexts.join(' and ')} until you delete it there.`,
  ]);
}
