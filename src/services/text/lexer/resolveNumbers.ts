import difference from 'lodash/difference';

import { isSymbol, joinLexemes, type Lexeme } from './lexeme';
import { chooseSeparator, ONE_GROUP_NUMBER } from './readNumber';
import { type Row, SI_PREFIXES } from '../../editor/nodes';
import { quoteText } from '../../formatting/quoteText';
import { createDigits } from '../rows/rowBuilders';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

/** An SI prefix or the R of ohms, and the digits after it in a resistor code such as 4k7. */
const SUFFIX = /^([pnuμmkMGKR])(\d*)$/;
const DECIMAL_COMMA = /^[^,]*,(?!\d{3}$)[^,.]*$/;

/** Tells whether the lexeme at `index` follows a number, and is a whole word that could scale it. */
function isSuffixAt(lexemes: readonly Lexeme[], index: number): boolean {
  const next = lexemes.at(index + 1);
  const endsWord = !next || next.kind === 'punctuation' || next.hasSpaceBefore === true;
  const { kind, text } = lexemes[index];
  return (
    kind === 'symbol' && SUFFIX.test(text) && lexemes[index - 1]?.kind === 'number' && endsWord
  );
}

/** In the plain syntax a prefix is attached to its number, and K and R are none. */
function isPlainPrefix({ text, hasSpaceBefore }: Lexeme): boolean {
  return !hasSpaceBefore && !/^[KR]/.test(text);
}

function createPrefix(letter: string): Row {
  if (letter === 'R') return [];
  // The letters that are not prefixes themselves, u and Greek mu, stand for the micro sign.
  const value = SI_PREFIXES.find((prefix) => prefix === letter.replace('K', 'k')) ?? 'µ';
  return [{ type: 'prefix', value }];
}

function appendSuffix(number: Lexeme & { nodes: Row }, suffix: string): Lexeme {
  const text = number.text + suffix;
  const decimals = suffix.slice(1);
  if (decimals && /\D/.test(number.text)) {
    throw new TextError(`${quoteText(text)} is not a number. Put * before a parameter.`);
  }
  const decimalNodes = createDigits(decimals && `.${decimals}`);
  return {
    ...number,
    kind: 'number',
    text,
    nodes: [...number.nodes, ...decimalNodes, ...createPrefix(suffix[0])],
  };
}

/** Returns a function that lists the readings of a suffix: true for a prefix, false for a factor. */
function createSuffixReader(
  lexemes: readonly Lexeme[],
  { declaredNames, isCode }: TextScope,
): (suffix: Lexeme) => boolean[] {
  const suffixes = lexemes.filter((_lexeme, index) => isSuffixAt(lexemes, index));
  const parameters = difference(lexemes, suffixes).filter(
    (lexeme) => lexeme.kind === 'symbol' && !isSymbol(lexeme, 'ejπ'),
  );
  const letters = new Set(parameters.map(({ text }) => text.replace(/\d/g, '')));
  const outline = lexemes.map(({ text }) => text).join('');
  const hasPlainPrefix = suffixes.some(isPlainPrefix);
  const hasFewProducts = isCode || parameters.length === 0;
  return (suffix) => {
    const { text } = suffix;
    // The n of sum(2n,n,1,9) is the index, and that of n(2n+1) is likelier a name than nano.
    if (outline.includes(`,${text},`)) return [false];
    if (letters.has(text[0]) || declaredNames.has(text)) {
      return isPlainPrefix(suffix) ? [false, true] : [false];
    }
    if (isPlainPrefix(suffix)) return [true];
    if (suffix.hasSpaceBefore && /R|\d/.test(text)) return [false];
    // 4R7 has the form of a value, and 4.7K or 10 k may stand among values.
    const resemblesValue = text.length > 1 || hasPlainPrefix || (hasFewProducts && text !== 'R');
    return resemblesValue ? [true, false] : [false];
  };
}

/** Joins each number with the letter after it, where that is a prefix. */
function resolvePrefixes(lexemes: readonly Lexeme[], scope: TextScope): Lexeme[] {
  const listReadings = createSuffixReader(lexemes, scope);

  function isPrefixAt(index: number): boolean {
    if (!isSuffixAt(lexemes, index)) return false;
    const [letter] = lexemes[index].text;
    const quotedText = quoteText(joinLexemes(lexemes.slice(index - 1, index + 1)).trim());
    const message = `The ${letter} in ${quotedText} could be ${letter === 'R' ? 'ohms' : 'a prefix'} or the parameter ${letter}.`;
    const readings = listReadings(lexemes[index]);
    return scope.choose(`prefix ${letter} ${readings}`, message, readings);
  }

  const result: Lexeme[] = [];
  lexemes.forEach((lexeme, index) => {
    const number = result.at(-1);
    if (number?.kind === 'number' && isPrefixAt(index)) {
      result[result.length - 1] = appendSuffix(number, lexeme.text);
    } else {
      result.push(lexeme);
    }
  });
  return result;
}

/** An author who writes decimal commas, as in 1,5 + 2.000, groups thousands with points. */
function resolvePoints(lexemes: readonly Lexeme[], { choose }: TextScope): readonly Lexeme[] {
  if (!lexemes.some(({ kind, text }) => kind === 'number' && DECIMAL_COMMA.test(text))) {
    return lexemes;
  }
  return lexemes.map((lexeme) =>
    lexeme.text.includes('.') && ONE_GROUP_NUMBER.test(lexeme.text)
      ? { ...lexeme, nodes: createDigits(chooseSeparator(lexeme.text, choose)) }
      : lexeme,
  );
}

/** Settles the numbers whose meaning depends on the rest of the expression. */
export function resolveNumbers(lexemes: readonly Lexeme[], scope: TextScope): Lexeme[] {
  return resolvePrefixes(resolvePoints(lexemes, scope), scope);
}
