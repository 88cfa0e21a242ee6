import type { CallDefinition } from './callTable';
import type { Row } from '../editor/nodes';
import { createSymbol, isPlainSymbol } from '../editor/tokens';

/** A character class body: the Latin and Greek letters that can name a symbol. */
export const LETTER_RANGES = 'A-Za-zΑ-ΡΣ-Ωα-ρσ-ω';

/** A lookahead for the end of a name, since \b takes a Greek letter for a boundary. */
export const WORD_END = `(?![${LETTER_RANGES}\\d_])`;

/** A lookbehind that fails inside a braced subscript, so that C_{1nF} keeps its name. */
export const OUTSIDE_SUBSCRIPT = `(?<!_\\{[${LETTER_RANGES}\\d]*)`;

export interface FunctionLexeme {
  readonly kind: 'function';
  readonly text: string;
  readonly call: CallDefinition;
  /** The subscript of log₃, which is the call's last argument. */
  readonly base?: Row;
}

/** `text` is the source text of the lexeme. */
export type Lexeme = (
  | { readonly kind: 'number' | 'symbol'; readonly text: string; readonly nodes: Row }
  | { readonly kind: 'punctuation'; readonly text: string }
  | FunctionLexeme
) & { readonly hasSpaceBefore?: boolean };

/** Matches the sticky `pattern` at `index` of `text`. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

export function isFactorStart(lexeme: Lexeme | undefined): boolean {
  return lexeme !== undefined && (lexeme.kind !== 'punctuation' || '(√∛∜'.includes(lexeme.text));
}

export function isValue(lexeme: Lexeme | undefined): boolean {
  return lexeme?.kind === 'number' || lexeme?.kind === 'symbol';
}

/** Tells whether `lexeme` is a symbol without a subscript whose letter occurs in `letters`. */
export function isSymbol(lexeme: Lexeme | undefined, letters: string): boolean {
  return lexeme?.kind === 'symbol' && isPlainSymbol(lexeme.nodes[0], letters);
}

export function replaceSymbol(lexeme: Lexeme, name: string, subscript?: string): Lexeme {
  return { ...lexeme, kind: 'symbol', nodes: [createSymbol(name, subscript)] };
}
