import { assignVariables, setExpression } from './snapshotEdits';
import type { Workspace } from './workspace';
import { commitEdit, markResultFinal } from './workspaceEdits';
import { checkVariableLimits, findShownValue, type InputResult } from './workspaceInput';
import { formatSymbolId } from '../editor/formatSymbol';
import { parseSymbolId } from '../editor/symbols';
import type { AngleUnit } from '../expression/evaluation';
import { findPlainNumber } from '../variables/numberRows';
import { listUsedVariables } from '../variables/usedVariables';
import { assignNumber, createFormula, findVariable, getVariable } from '../variables/variable';

/**
 * Gives the expression to `symbolId` and leaves that letter in the editor, as after "=". A plain
 * number is stored as a value, and so is an expression that uses the letter itself.
 */
export function nameExpression(
  workspace: Workspace,
  symbolId: string,
  angleUnit: AngleUnit,
): InputResult {
  const { row, variables } = workspace;
  const value = findShownValue(workspace, angleUnit);
  const usesLetter = findVariable(listUsedVariables(row, variables), symbolId) !== undefined;
  if (usesLetter && !value) {
    const message = `This expression uses ${formatSymbolId(symbolId)} and has no single value. Choose another name.`;
    return { status: 'refused', message };
  }
  const number = usesLetter ? value : findPlainNumber(row);
  const variable = number
    ? assignNumber(getVariable(variables, symbolId), number)
    : createFormula(symbolId, row);
  const edit = assignVariables(setExpression(workspace, [parseSymbolId(symbolId)]), [variable]);
  return checkVariableLimits(
    workspace,
    markResultFinal(commitEdit(workspace, edit), value, angleUnit),
  );
}
