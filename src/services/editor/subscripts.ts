import { getPreviousNode, replacePreviousNode } from './cursor';
import type { EditorState, SymbolToken } from './nodes';
import { createSymbol } from './tokens';

function findPreviousSymbol(state: EditorState): SymbolToken | null {
  const node = getPreviousNode(state);
  return node?.type === 'symbol' ? node : null;
}

/** Tells whether the next character joins the subscript of `symbol`. */
export function hasOpenSubscript(symbol: SymbolToken): boolean {
  return symbol.subscript === '' || symbol.isSubscriptOpen === true;
}

export function extendSubscript(symbol: SymbolToken, character: string): SymbolToken {
  return createSymbol(symbol.name, (symbol.subscript ?? '') + character);
}

/** Removes the subscript placeholder before the cursor, if there is one. */
export function closeSubscript(state: EditorState): EditorState {
  const symbol = findPreviousSymbol(state);
  return symbol && hasOpenSubscript(symbol)
    ? replacePreviousNode(state, [createSymbol(symbol.name, symbol.subscript)])
    : state;
}

export function toggleSubscript(state: EditorState): EditorState {
  const symbol = findPreviousSymbol(state);
  if (!symbol || hasOpenSubscript(symbol)) {
    return closeSubscript(state);
  }
  return replacePreviousNode(state, [
    symbol.subscript ? { ...symbol, isSubscriptOpen: true } : { ...symbol, subscript: '' },
  ]);
}
