import type { WorkspaceSnapshot } from './workspace';
import { parseSymbolId } from '../editor/symbols';
import { listUsedVariables } from '../variables/usedVariables';
import { createFormula, mergeVariables, type Variable } from '../variables/variable';

/** A store's selector must return the same variables for the same state. */
const cache = new WeakMap<WorkspaceSnapshot, readonly Variable[]>();

function collectVariables({ row, variables, openFormula }: WorkspaceSnapshot): readonly Variable[] {
  if (!openFormula) return listUsedVariables(row, variables);
  const formula = createFormula(openFormula.symbolId, openFormula.row);
  return listUsedVariables(
    [...row, parseSymbolId(formula.symbolId)],
    mergeVariables(variables, [formula]),
  );
}

/** Lists the variables on screen: those that the expression or the open formula uses. */
export function listShownVariables(snapshot: WorkspaceSnapshot): readonly Variable[] {
  const variables = cache.get(snapshot) ?? collectVariables(snapshot);
  cache.set(snapshot, variables);
  return variables;
}
