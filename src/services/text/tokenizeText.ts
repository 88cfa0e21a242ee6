import type { Lexeme } from './lexeme';
import { readNumber } from './readNumber';
import { readWord } from './readWord';
import { TextError } from './textError';
import { checkDepth, checkLexemeCount } from './textLimits';
import { quoteText } from '../formatting/quoteText';

const OPERATOR_CHARACTERS = '+-*×/÷^∥∠°!√∛∜,';
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

interface OpenBracket {
  readonly character: string;
  /** Commas separate the arguments of a call and the elements of [1,2]. */
  readonly hasListSyntax: boolean;
}

function describeCharacter(text: string, index: number): string {
  const codePoint = text.codePointAt(index) ?? 0;
  const isControl = codePoint < 0x20 || (codePoint >= 0x7f && codePoint < 0xa0);
  // A PDF without a Unicode mapping puts its symbols in the Private Use Area.
  const isPrivateUse = codePoint >= 0xe000 && codePoint <= 0xf8ff;
  return isControl || isPrivateUse
    ? 'an unprintable character in the text'
    : quoteText(String.fromCodePoint(codePoint));
}

/** Reads an operator or bracket, and updates `openBrackets`. Every bracket becomes a round one. */
function readPunctuation(
  character: string,
  openBrackets: OpenBracket[],
  previous: Lexeme | undefined,
): Lexeme[] | null {
  if (OPENING_BRACKETS.includes(character)) {
    const hasListSyntax = character === '[' || previous?.kind === 'function';
    openBrackets.push({ character, hasListSyntax });
    checkDepth(openBrackets.length);
    return [{ kind: 'punctuation', text: '(' }];
  }
  if (CLOSING_BRACKETS.includes(character)) {
    const partner = OPENING_BRACKETS[CLOSING_BRACKETS.indexOf(character)];
    if (openBrackets.pop()?.character !== partner) {
      throw new TextError(`The bracket ${quoteText(character)} has no opening bracket.`);
    }
    return [{ kind: 'punctuation', text: ')' }];
  }
  return OPERATOR_CHARACTERS.includes(character)
    ? [{ kind: 'punctuation', text: character }]
    : null;
}

/** Splits one line of plain syntax into lexemes, whose brackets are balanced. */
export function tokenizeText(text: string): Lexeme[] {
  const lexemes: Lexeme[] = [];
  const openBrackets: OpenBracket[] = [];
  let index = 0;
  while (index < text.length) {
    if (text[index] === ' ') {
      index += 1;
      continue;
    }
    const nextLexemes =
      readNumber(text, index, !openBrackets.at(-1)?.hasListSyntax) ??
      readWord(text, index) ??
      readPunctuation(text[index], openBrackets, lexemes.at(-1));
    if (!nextLexemes) {
      throw new TextError(`Can’t read ${describeCharacter(text, index)}.`);
    }
    for (const lexeme of nextLexemes) {
      lexemes.push({ ...lexeme, hasSpaceBefore: text[index - 1] === ' ' });
      checkLexemeCount(lexemes.length);
      index += lexeme.text.length;
    }
  }
  if (openBrackets.length > 0) {
    throw new TextError(`The bracket ${quoteText(openBrackets[0].character)} is never closed.`);
  }
  return lexemes;
}
