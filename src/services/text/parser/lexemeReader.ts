import { quoteText } from '../../formatting/quoteText';
import { joinLexemes, type Lexeme } from '../lexer/lexeme';
import { checkDepth } from '../textLimits';

/** A position in a list of lexemes. */
export class LexemeReader {
  index = 0;
  private depth = 0;
  private readonly lexemes: readonly Lexeme[];

  constructor(lexemes: readonly Lexeme[]) {
    this.lexemes = lexemes;
  }

  peekLexeme(offset = 0): Lexeme | undefined {
    return this.lexemes[this.index + offset];
  }

  skipLexeme(): void {
    this.index += 1;
  }

  /** Consumes the next lexeme if it is one of `candidates`. */
  acceptPunctuation<Text extends string>(...candidates: Text[]): Text | undefined {
    const text = candidates.find((candidate) => candidate === this.peekLexeme()?.text);
    if (text) {
      this.skipLexeme();
    }
    return text;
  }

  /** Quotes the text from the lexeme at `startIndex` through `extraCount` unread lexemes. */
  quoteFrom(startIndex: number, extraCount: number): string {
    return quoteText(joinLexemes(this.lexemes.slice(startIndex, this.index + extraCount)).trim());
  }

  /** Calls `read` one nesting level deeper. */
  readNested<Result>(read: () => Result): Result {
    this.depth += 1;
    checkDepth(this.depth);
    const result = read();
    this.depth -= 1;
    return result;
  }
}
