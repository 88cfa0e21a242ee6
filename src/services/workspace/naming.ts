import { listShownVariables } from './shownVariables';
import { assignVariables, setExpression } from './snapshotEdits';
import type { Workspace } from './workspace';
import { commitEdit, markResultFinal } from './workspaceEdits';
import { checkLimits, findShownValue, type InputResult } from './workspaceInput';
import { formatSymbolId } from '../editor/formatSymbol';
import { isVariableId, parseSymbolId } from '../editor/symbols';
import type { AngleUnit } from '../expression/evaluation';
import { resolveExpression } from '../expression/resolve/resolveExpression';
import { findFreeName } from '../variables/findFreeName';
import { assignRow } from '../variables/numberRows';
import { assignNumber, findVariable, getVariable, type StoredNumber } from '../variables/variable';

function usesLetter(workspace: Workspace, symbolId: string): boolean {
  return findVariable(listShownVariables(workspace), symbolId) !== undefined;
}

/** Returns the user's message if there is no finished expression to name, or null. */
export function findExpressionError(workspace: Workspace): string | null {
  if (workspace.openFormula)
    return 'This formula has a name. Tap Done to return to the expression.';
  const { status } = resolveExpression(workspace.row, listShownVariables(workspace), 'rad');
  if (status === 'empty') return 'Type a number or a formula first, then name it.';
  return status === 'incomplete' ? 'Finish the expression to name it.' : null;
}

/** Returns a symbol id that the workspace, its expression and Memory all leave free. */
export function suggestName(workspace: Workspace, storedNumbers: readonly StoredNumber[]): string {
  return findFreeName(workspace.variables, [
    ...listShownVariables(workspace).map(({ symbolId }) => symbolId),
    ...storedNumbers.map(({ name }) => name),
  ]);
}

/** Returns the user's message if the expression cannot take the name `symbolId`, or null. */
export function findNameError(
  workspace: Workspace,
  symbolId: string,
  angleUnit: AngleUnit,
): string | null {
  const name = formatSymbolId(symbolId);
  if (!isVariableId(symbolId)) return `${name} is reserved. Add a subscript.`;
  if (usesLetter(workspace, symbolId) && !findShownValue(workspace, angleUnit)) {
    return `${name} would depend on itself. Choose another name.`;
  }
  return null;
}

/**
 * Gives the expression to `symbolId` and leaves that letter in the editor, as after "=". An
 * expression that uses the letter itself gives it only its value.
 */
export function nameExpression(
  workspace: Workspace,
  symbolId: string,
  angleUnit: AngleUnit,
): InputResult {
  const message = findNameError(workspace, symbolId, angleUnit);
  if (message !== null) return { status: 'refused', message };
  const value = findShownValue(workspace, angleUnit);
  const previous = getVariable(workspace.variables, symbolId);
  const variable =
    value && usesLetter(workspace, symbolId)
      ? assignNumber(previous, value)
      : assignRow(previous, workspace.row);
  const edit = assignVariables(setExpression(workspace, [parseSymbolId(symbolId)]), [variable]);
  const named = markResultFinal(commitEdit(workspace, edit), value, angleUnit);
  return checkLimits(workspace, named);
}
