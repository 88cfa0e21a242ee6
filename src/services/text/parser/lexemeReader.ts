import { quoteText } from '../../formatting/quoteText';
import { joinLexemes, type Lexeme } from '../lexer/lexeme';
import { checkLimit } from '../textLimits';
import type { TextScope } from '../textScope';

/** A position in a list of lexemes. */
export class LexemeReader {
  index = 0;
  readonly scope: TextScope;
  private depth = 0;
  private readonly lexemes: readonly Lexeme[];

  constructor(lexemes: readonly Lexeme[], scope: TextScope) {
    this.lexemes = lexemes;
    this.scope = scope;
  }

  peekLexeme(offset = 0): Lexeme | undefined {
    return this.lexemes[this.index + offset];
  }

  skipLexeme(): void {
    this.index += 1;
  }

  /** Consumes the next lexeme if it is one of `candidates`. */
  acceptPunctuation<Text extends string>(...candidates: Text[]): Text | undefined {
    const text = this.lexemes[this.index]?.text as Text;
    if (!candidates.includes(text)) return undefined;
    this.index += 1;
    return text;
  }

  /** Quotes the text from the lexeme at `startIndex` through `extraCount` unread lexemes. */
  quoteFrom(startIndex: number, extraCount: number): string {
    return quoteText(joinLexemes(this.lexemes.slice(startIndex, this.index + extraCount)));
  }

  /** Calls `read` one nesting level deeper. */
  readNested<Result>(read: () => Result): Result {
    this.depth += 1;
    checkLimit('depth', this.depth);
    const result = read();
    this.depth -= 1;
    return result;
  }
}
