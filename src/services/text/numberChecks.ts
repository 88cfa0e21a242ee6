import { isSymbol, type Lexeme } from './lexeme';
import { TextError } from './textError';
import { quoteText } from '../formatting/quoteText';

const PREFIX_LETTER = /[pnuμmkMG]/;

/** A prefix after a space, or the capital of 4.7K and 4K7. */
const LOOSE_PREFIX = /^(?:[pnuμmkMG]|K\d*)$/;

function createPrefixError(letter: string, numberText: string): TextError {
  return new TextError(
    `The ${letter} in ${quoteText(numberText)} could be a prefix or the parameter ${letter}. Put * before a parameter, or write the number in full.`,
  );
}

function listTexts(lexemes: readonly Lexeme[], kind: Lexeme['kind']): string[] {
  return lexemes.filter((lexeme) => lexeme.kind === kind).map(({ text }) => text);
}

/** Refuses n(2n+1), where the n of 2n is an SI prefix by the syntax and a parameter by intent. */
function checkAttachedPrefixes(lexemes: readonly Lexeme[]): void {
  const symbolLetters = new Set(
    listTexts(lexemes, 'symbol').map((text) => text.replace(/\d/g, '')),
  );
  for (const numberText of listTexts(lexemes, 'number')) {
    const letter = PREFIX_LETTER.exec(numberText)?.[0];
    if (letter && symbolLetters.has(letter)) {
      throw createPrefixError(letter, numberText);
    }
  }
}

/** Refuses 10 k + 4.7K, where the letters are parameters by the syntax and prefixes by intent. */
function checkLoosePrefixes(lexemes: readonly Lexeme[]): void {
  const isLoosePrefix = ({ kind, text }: Lexeme, index: number): boolean =>
    kind === 'symbol' && LOOSE_PREFIX.test(text) && lexemes[index - 1]?.kind === 'number';
  const prefixIndex = lexemes.findIndex(isLoosePrefix);
  if (prefixIndex < 0) {
    return;
  }
  const isAlgebraic = lexemes.some(
    (lexeme, index) =>
      lexeme.kind === 'symbol' && !isSymbol(lexeme, 'ejπ') && !isLoosePrefix(lexeme, index),
  );
  const hasAttachedPrefix = listTexts(lexemes, 'number').some((text) => PREFIX_LETTER.test(text));
  if (hasAttachedPrefix || !isAlgebraic) {
    const { text, hasSpaceBefore } = lexemes[prefixIndex];
    const separator = hasSpaceBefore ? ' ' : '';
    throw createPrefixError(text[0], lexemes[prefixIndex - 1].text + separator + text);
  }
}

/** Refuses 1,5 + 2.000, since an author who writes decimal commas groups thousands with points. */
function checkDecimalSeparators(lexemes: readonly Lexeme[]): void {
  const numberTexts = listTexts(lexemes, 'number');
  const groupedText = numberTexts.find((text) => /^[1-9]\d{0,2}\.\d{3}$/.test(text));
  const commaText = numberTexts.find((text) => /^[^,]*,[^,.]*$/.test(text));
  if (groupedText && commaText) {
    throw new TextError(
      `${quoteText(groupedText)} could mean ${groupedText.replace('.', '')}, since ${quoteText(commaText)} has a decimal comma. Write both without commas.`,
    );
  }
}

/** Refuses a number whose meaning the rest of the text puts in doubt. */
export function checkNumbers(lexemes: readonly Lexeme[]): void {
  checkAttachedPrefixes(lexemes);
  checkLoosePrefixes(lexemes);
  checkDecimalSeparators(lexemes);
}
