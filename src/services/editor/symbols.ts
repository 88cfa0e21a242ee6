import type { SymbolToken } from './nodes';
import { createSymbol } from './tokens';

export const PLOT_VARIABLES = ['s', 't', 'f', 'ω'] as const;
export type PlotVariable = (typeof PLOT_VARIABLES)[number];

export const CONSTANT_LETTERS: readonly string[] = ['j', 'e', 'π'];

const RESERVED_NAMES: ReadonlySet<string> = new Set([...CONSTANT_LETTERS, ...PLOT_VARIABLES]);

export function isPlotVariable(symbolId: string): symbolId is PlotVariable {
  return (PLOT_VARIABLES as readonly string[]).includes(symbolId);
}

/** Tells whether a workspace can give `symbolId` a number or a formula. */
export function isVariableId(symbolId: string): boolean {
  return !RESERVED_NAMES.has(symbolId);
}

export function isParameterSymbol(symbol: SymbolToken): boolean {
  return symbol.subscript !== undefined || !RESERVED_NAMES.has(symbol.name);
}

/** Returns the key of a symbol in sliders and syntax trees: "R", "R_1" or "ω_n". */
export function getSymbolId({ name, subscript }: SymbolToken): string {
  return subscript ? `${name}_${subscript}` : name;
}

/** The inverse of `getSymbolId`. */
export function parseSymbolId(symbolId: string): SymbolToken {
  const [name, subscript] = symbolId.split('_');
  return createSymbol(name, subscript);
}
