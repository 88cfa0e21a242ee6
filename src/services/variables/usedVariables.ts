import { getVariable, type Variable } from './variable';
import { listFreeSymbols } from '../editor/freeSymbols';
import type { Row, SymbolToken } from '../editor/nodes';
import { getSymbolId, isVariableId, parseSymbolId } from '../editor/symbols';
import { getFormulas } from '../expression/resolve/definitions';

type Variables = readonly Variable[];

/** After a key press, the result and each subscriber of the workspace ask about the same row. */
const cache = new WeakMap<Row, { variables: Variables; usedVariables: Variables }>();

function getNumericSubscript({ subscript }: SymbolToken): number {
  return Number(subscript) || 0;
}

/** Groups ids by letter and orders numeric subscripts, as a parts list does: R₁ R₂ R₁₀ C₁ C₂. */
export function sortSymbolIds(symbolIds: readonly string[]): string[] {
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
export function listUsedVariables(row: Row, variables: Variables): Variables {
  const cached = cache.get(row);
  if (cached?.variables === variables) return cached.usedVariables;
  const symbolIds = listFreeSymbols(row, getFormulas(variables)).filter(isVariableId);
  const usedVariables = sortSymbolIds(symbolIds).map((id) => getVariable(variables, id));
  cache.set(row, { variables, usedVariables });
  return usedVariables;
}
