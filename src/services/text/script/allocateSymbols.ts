import type { SymbolToken } from '../../editor/nodes';
import { getSymbolId, isVariableId } from '../../editor/symbols';
import { createSymbol } from '../../editor/tokens';
import { parseName } from '../lexer/readName';

/**
 * Gives each of `assignedNames` a symbol of its own. A constant, a plot variable or a repeated
 * symbol gets a number in its subscript, which avoids `usedNames` too: f becomes f₀.
 */
export function allocateSymbols(
  assignedNames: readonly string[],
  usedNames: readonly string[],
): Map<string, SymbolToken> {
  const names = [...new Set([...assignedNames, ...usedNames])];
  const reservedIds = new Set(names.map((name) => getSymbolId(parseName(name))));
  const allocatedIds = new Set<string>();

  function allocateSymbol(preferred: SymbolToken): SymbolToken {
    let symbol = preferred;
    const isAvailable = (id: string): boolean =>
      !allocatedIds.has(id) && (symbol === preferred ? isVariableId(id) : !reservedIds.has(id));
    for (let index = 0; !isAvailable(getSymbolId(symbol)); index++) {
      symbol = createSymbol(preferred.name, (preferred.subscript ?? '') + index);
    }
    allocatedIds.add(getSymbolId(symbol));
    return symbol;
  }

  return new Map(
    Array.from(new Set(assignedNames), (name) => [name, allocateSymbol(parseName(name))]),
  );
}
