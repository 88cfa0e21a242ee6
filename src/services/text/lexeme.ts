import type { CallDefinition } from './callTable';
import type { Row } from '../editor/nodes';

/** A character class body: the Latin and Greek letters that can name a symbol. */
export const LETTERS = 'A-Za-zΑ-ΡΣ-Ωα-ρσ-ω';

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

export function isValue(lexeme: Lexeme | undefined): boolean {
  return lexeme?.kind === 'number' || lexeme?.kind === 'symbol';
}
