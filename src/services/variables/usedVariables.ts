import { getVariable, type Variable } from './variable';
import { listFreeSymbols } from '../editor/freeSymbols';
import type { Row, SymbolToken } from '../editor/nodes';
import { getSymbolId, isVariableId, parseSymbolId } from '../editor/symbols';
import { getFormulas } from '../expression/resolve/definitions';

function getNumericSubscript({ subscript }: SymbolToken): number {
  return Number(subscript) || 0;
}

/** Groups ids by letter and orders numeric subscripts, as a parts list does: R₁ R₂ R₁₀ C₁ C₂. */
function sortSymbolIds(symbolIds: readonly string[]): string[] {
  const symbols = symbolIds.map(parseSymbolId);
  const names = symbols.map(({ name }) => name);
  return symbols
    .sort(
      (first, second) =>
        names.indexOf(first.name) - names.indexOf(second.name) ||
        getNumericSubscript(first) - getNumericSubscript(second),
    )
    .map(getSymbolId);
}

/** Lists the variables that `row` uses, directly or through a formula. A letter never set is 1. */
export function listUsedVariables(row: Row, variables: readonly Variable[]): Variable[] {
  const symbolIds = listFreeSymbols(row, getFormulas(variables)).filter(isVariableId);
  return sortSymbolIds(symbolIds).map((symbolId) => getVariable(variables, symbolId));
}
