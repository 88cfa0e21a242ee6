import type { Statement } from './splitStatements';
import type { SymbolToken } from '../../editor/nodes';
import { getSymbolId, isVariableId } from '../../editor/symbols';
import { createSymbol } from '../../editor/tokens';
import type { Lexeme } from '../lexer/lexeme';
import { parseName } from '../lexer/readName';

const AXIS_LETTERS = new Map(
  Object.entries({ t: 't', time: 't', f: 'f', freq: 'f', w: 'ω', omega: 'ω', ω: 'ω' }),
);

/** Returns the plot variable that an array of samples called `name` stands for, or null. */
export function findAxisSymbol(name: string): SymbolToken | null {
  const letter = AXIS_LETTERS.get(name);
  return letter ? createSymbol(letter) : null;
}

/** Appends to the subscript the first number that gives an unused symbol: f becomes f₀. */
function renameSymbol({ name, subscript = '' }: SymbolToken, usedIds: Set<string>): SymbolToken {
  for (let index = 0; ; index++) {
    const symbol = createSymbol(name, subscript + index);
    if (!usedIds.has(getSymbolId(symbol))) return symbol;
  }
}

/** Gives each assigned name a symbol of its own that is neither a constant nor a plot variable. */
export function allocateSymbols(
  statements: readonly Statement[],
  lexemes: readonly Lexeme[],
): Map<string, SymbolToken> {
  const names = statements.flatMap(({ kind, name }) => (kind === 'value' && name ? [name] : []));
  const usedNames = lexemes.filter(({ kind }) => kind === 'symbol').map(({ text }) => text);
  const usedIds = new Set([...names, ...usedNames].map((name) => getSymbolId(parseName(name))));
  const allocatedIds = new Set<string>();
  const symbols = new Map<string, SymbolToken>();
  for (const name of new Set(names)) {
    const symbolId = getSymbolId(parseName(name));
    const isAvailable = isVariableId(symbolId) && !allocatedIds.has(symbolId);
    const symbol = isAvailable ? parseName(name) : renameSymbol(parseName(name), usedIds);
    symbols.set(name, symbol);
    usedIds.add(getSymbolId(symbol));
    allocatedIds.add(getSymbolId(symbol));
  }
  return symbols;
}
