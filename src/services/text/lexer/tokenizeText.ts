import { createValueLexeme, type Lexeme } from './lexeme';
import { checkSeparators, readImaginaryUnit, readNumber } from './readNumber';
import { readWord } from './readWord';
import { resolvePrefixes } from './resolvePrefixes';
import { quoteText } from '../../formatting/quoteText';
import { matchAt } from '../patterns';
import { readRecalledValue } from '../recalledValues';
import { TextError } from '../textError';
import { checkLimit } from '../textLimits';
import type { TextScope } from '../textScope';

const PUNCTUATION = /\/\/|[-+*×/÷^∥∠°!†√∛∜,()[\]{}]/y;
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

const CHARACTER_MESSAGES: Readonly<Partial<Record<string, string>>> = {
  '=': 'The text is an equation. Paste only one side of the “=”.',
  ';': 'Can’t read “;” inside brackets. Put commas between arguments.',
  '∫': 'Can’t read “∫” without its limits and dx. Write integral(x^2,x,0,1).',
};

/** A string or one character. A PDF without a Unicode mapping uses the Private Use Area. */
const PRINTABLE_TEXT = /'\w*'|[ -~\u00A0-\uD7FF\uF900-\u{10FFFF}]/uy;

interface OpenBracket {
  readonly character: string;
  /** Commas separate the arguments of a call and the elements of [1,2]. */
  readonly hasListSyntax: boolean;
}

function refuseCharacter(text: string, index: number): never {
  const match = matchAt(PRINTABLE_TEXT, text, index);
  const description = match ? quoteText(match[0]) : 'an unprintable character in the text';
  throw new TextError(CHARACTER_MESSAGES[text[index]] ?? `Can’t read ${description}.`);
}

/** Splits one expression in the plain syntax into lexemes, whose brackets are balanced. */
export function tokenizeText(text: string, scope: TextScope): Lexeme[] {
  const lexemes: Lexeme[] = [];
  const openBrackets: OpenBracket[] = [];

  /** Every bracket becomes a round one. */
  function readPunctuation(character: string, index: number): Lexeme {
    const isCall = lexemes.at(-1)?.kind === 'function';
    if (OPENING_BRACKETS.includes(character)) {
      const value = !isCall && readRecalledValue(text, index, scope.declaredNames.size > 0);
      if (value) return createValueLexeme(value.source, [value.token]);
      openBrackets.push({ character, hasListSyntax: character === '[' || isCall });
      checkLimit('depth', openBrackets.length);
      return { kind: 'punctuation', text: '(' };
    }
    if (!CLOSING_BRACKETS.includes(character)) return { kind: 'punctuation', text: character };
    if (openBrackets.pop()?.character !== OPENING_BRACKETS[CLOSING_BRACKETS.indexOf(character)]) {
      throw new TextError(`The bracket “${character}” has no opening bracket.`);
    }
    return { kind: 'punctuation', text: ')' };
  }

  function readLexeme(index: number): Lexeme {
    const punctuation = matchAt(PUNCTUATION, text, index);
    if (punctuation) return readPunctuation(punctuation[0], index);
    return (
      readImaginaryUnit(text, index, lexemes.at(-1)) ??
      readNumber(text, index, !openBrackets.at(-1)?.hasListSyntax, scope.choose) ??
      readWord(text, index, scope) ??
      refuseCharacter(text, index)
    );
  }

  for (let index = 0; index < text.length; index++) {
    if (text[index] === ' ') continue;
    const lexeme = readLexeme(index);
    lexemes.push(text[index - 1] === ' ' ? { ...lexeme, hasSpaceBefore: true } : lexeme);
    checkLimit('lexemeCount', lexemes.length);
    index += lexeme.text.length - 1;
  }
  const [unclosed] = openBrackets;
  if (unclosed) throw new TextError(`The bracket “${unclosed.character}” is never closed.`);
  checkSeparators(lexemes);
  return resolvePrefixes(lexemes, scope);
}
