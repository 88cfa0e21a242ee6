import { assignVariables, removeVariables } from './snapshotEdits';
import { adoptStoredNumbers, listStoredVariables } from './storedNumbers';
import type { Workspace } from './workspace';
import { commitEdit, loadExpression } from './workspaceEdits';
import type { Row } from '../editor/nodes';
import type { DecimalValue } from '../math/decimal/decimalValue';
import { assignRow, getEditableRow } from '../variables/numberRows';
import { listUsedVariables } from '../variables/usedVariables';
import {
  assignNumber,
  getVariable,
  mergeVariables,
  type StoredNumber,
  type Variable,
} from '../variables/variable';

export function setVariables(workspace: Workspace, changes: readonly Variable[]): Workspace {
  return commitEdit(workspace, assignVariables(workspace, changes));
}

/** Gives `symbolId` a number. Its slider's range follows as it does for a typed value. */
export function setNumber(workspace: Workspace, symbolId: string, value: DecimalValue): Workspace {
  return setVariables(workspace, [assignNumber(getVariable(workspace.variables, symbolId), value)]);
}

/** Where the letter is still in use, it counts as never set. */
export function deleteVariable(workspace: Workspace, symbolId: string): Workspace {
  return commitEdit(workspace, removeVariables(workspace, [symbolId]));
}

/** Loads `row`. Each of `defaults` applies only if neither the workspace nor Memory has its letter. */
export function loadExample(
  workspace: Workspace,
  row: Row,
  defaults: readonly Variable[],
  storedNumbers: readonly StoredNumber[],
): Workspace {
  const given = mergeVariables(workspace.variables, listStoredVariables(workspace, storedNumbers));
  return loadExpression(workspace, row, listUsedVariables(row, mergeVariables(defaults, given)));
}

/** Returns to the expression. A formula that is a plain number becomes a slider. */
export function closeFormula(workspace: Workspace): Workspace {
  if (!workspace.openFormula) return workspace;
  const { symbolId, row, previousNumber } = workspace.openFormula;
  const variable = getVariable(workspace.variables, symbolId);
  return variable.kind === 'formula'
    ? setVariables(workspace, [assignRow(previousNumber ?? variable, row)])
    : { ...workspace, openFormula: null };
}

/** Shows the formula of `symbolId` in the editor. A number stays as it is until the first edit. */
export function editFormula(
  workspace: Workspace,
  symbolId: string,
  storedNumbers: readonly StoredNumber[],
): Workspace {
  if (workspace.openFormula?.symbolId === symbolId) return workspace;
  const closed = closeFormula(workspace);
  const variable = getVariable(closed.variables, symbolId);
  const row = getEditableRow(variable);
  const previousNumber = variable.kind === 'number' ? variable : null;
  const opened = {
    ...closed,
    openFormula: { symbolId, row, cursor: [row.length], previousNumber },
  };
  return commitEdit(closed, adoptStoredNumbers(opened, closed, storedNumbers));
}
