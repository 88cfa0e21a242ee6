import type { Row } from '../../editor/nodes';
import { isPlainSymbol } from '../../editor/tokens';
import type { CallDefinition } from '../rows/callTable';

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
) & {
  readonly hasSpaceBefore?: boolean;
  /** Present on a symbol that an assignment can bind: G for G(s), and none for the i of 4i. */
  readonly name?: string;
};

export function createValueLexeme(text: string, nodes: Row, name?: string): Lexeme {
  return { kind: 'symbol', text, nodes, name };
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

export function joinLexemes(lexemes: readonly Lexeme[]): string {
  const texts = lexemes.map(({ text, hasSpaceBefore }) => (hasSpaceBefore ? ` ${text}` : text));
  return texts.join('').trim();
}
