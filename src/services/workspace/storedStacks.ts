/**
 * The stored form of an undo or redo stack. A step changes few variables, so a snapshot repeats only
 * those that differ from the snapshot before it in the stack, or for the first from the workspace.
 */
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';

import type { WorkspaceSnapshot } from './workspace';
import { findVariable, isSameVariable, type Variable } from '../variables/variable';

export interface StoredSnapshot extends Omit<WorkspaceSnapshot, 'variables'> {
  /** A symbol id stands for an unchanged variable. Absent when the whole list is unchanged. */
  readonly variables?: readonly (Variable | string)[];
}

export function encodeStack(
  stack: readonly WorkspaceSnapshot[],
  workspaceVariables: readonly Variable[],
): StoredSnapshot[] {
  return stack.map(({ variables, ...snapshot }, index) => {
    const previous = index === 0 ? workspaceVariables : stack[index - 1].variables;
    if (variables === previous) return snapshot;
    const previousById = keyBy(previous, 'symbolId');
    return {
      ...snapshot,
      variables: variables.map((variable) =>
        isSameVariable(variable, previousById[variable.symbolId]) ? variable.symbolId : variable,
      ),
    };
  });
}

function decodeVariables(
  items: StoredSnapshot['variables'],
  previous: readonly Variable[],
): readonly Variable[] {
  if (!items) return previous;
  return compact(
    items.map((item) => (typeof item === 'string' ? findVariable(previous, item) : item)),
  );
}

export function decodeStack(
  stack: readonly StoredSnapshot[],
  workspaceVariables: readonly Variable[],
): WorkspaceSnapshot[] {
  let variables = workspaceVariables;
  return stack.map((snapshot) => {
    variables = decodeVariables(snapshot.variables, variables);
    return { ...snapshot, variables };
  });
}
