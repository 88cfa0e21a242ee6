import difference from 'lodash/difference';

import { isSymbol, joinLexemes, type Lexeme } from './lexeme';
import { type Row, SI_PREFIXES } from '../../editor/nodes';
import { quoteText } from '../../formatting/quoteText';
import { createDigits } from '../rows/rowBuilders';
import { TextError } from '../textError';
import type { TextScope } from '../textScope';

/** An SI prefix or the R of ohms, and the digits after it in a resistor code such as 4k7. */
const SUFFIX = /^[pnuμmkMGKR]\d*$/;

/** Tells whether `lexeme` follows a number, and is a whole word that could scale it. */
function isSuffix(lexeme: Lexeme, index: number, lexemes: readonly Lexeme[]): boolean {
  if (lexeme.kind !== 'symbol' || lexemes[index - 1]?.kind !== 'number') return false;
  const next = lexemes.at(index + 1);
  const endsWord = !next || next.kind === 'punctuation' || next.hasSpaceBefore === true;
  return endsWord && SUFFIX.test(lexeme.text);
}

/** In the plain syntax a prefix is attached to its number, and K and R are none. */
function isPlainPrefix({ text, hasSpaceBefore }: Lexeme): boolean {
  return !hasSpaceBefore && !/^[KR]/.test(text);
}

function appendSuffix(number: Lexeme & { nodes: Row }, suffix: string): Lexeme {
  const text = number.text + suffix;
  const decimals = suffix.slice(1);
  if (decimals && /\D/.test(number.text)) {
    throw new TextError(`${quoteText(text)} is not a number. Put * before a variable.`);
  }
  const nodes = [...number.nodes, ...createDigits(decimals && `.${decimals}`)];
  // The letters that are not prefixes themselves, u and Greek mu, stand for the micro sign.
  const value = SI_PREFIXES.find((prefix) => prefix === suffix[0].replace('K', 'k')) ?? 'µ';
  if (suffix[0] !== 'R') nodes.push({ type: 'prefix', value });
  return { ...number, kind: 'number', text, nodes };
}

/** Joins each number with the letter after it, where that is a prefix. */
export function resolvePrefixes(lexemes: Lexeme[], scope: TextScope): Lexeme[] {
  const suffixes = lexemes.filter(isSuffix);
  if (suffixes.length === 0) return lexemes;
  const variables = difference(lexemes, suffixes).filter(
    (lexeme) => lexeme.kind === 'symbol' && !isSymbol(lexeme, 'ejπ'),
  );
  const letters = new Set(variables.map(({ text }) => text.replace(/\d/g, '')));
  const source = lexemes.map(({ text }) => text).join('');
  const hasPlainPrefix = suffixes.some(isPlainPrefix);
  const hasFewProducts = scope.isCode || variables.length === 0;

  /** Lists true for a prefix, and false for a factor. */
  function listReadings(suffix: Lexeme): boolean[] {
    const { text } = suffix;
    // The n of sum(2n,n,1,9) is the index, and that of n(2n+1) is likelier a name than nano.
    if (source.includes(`,${text},`)) return [false];
    const isName = letters.has(text[0]) || scope.declaredNames.has(text);
    if (isPlainPrefix(suffix)) return isName ? [false, true] : [true];
    if (isName || (suffix.hasSpaceBefore && /R|\d/.test(text))) return [false];
    // 4R7 has the form of a value, and 4.7K or 10 k may stand among values.
    const resemblesValue = text.length > 1 || hasPlainPrefix || (hasFewProducts && text !== 'R');
    return resemblesValue ? [true, false] : [false];
  }

  function isPrefix(number: Lexeme, suffix: Lexeme): boolean {
    const [letter] = suffix.text;
    const meanings = `${letter === 'R' ? 'ohms' : 'a prefix'} or the variable ${letter}`;
    const message = `The ${letter} in ${quoteText(joinLexemes([number, suffix]))} could be ${meanings}.`;
    const readings = listReadings(suffix);
    return scope.choose(`prefix ${letter} ${readings}`, message, readings);
  }

  const result: Lexeme[] = [];
  lexemes.forEach((lexeme, index) => {
    const number = result.at(-1);
    if (number?.kind === 'number' && isSuffix(lexeme, index, lexemes) && isPrefix(number, lexeme)) {
      result[result.length - 1] = appendSuffix(number, lexeme.text);
    } else {
      result.push(lexeme);
    }
  });
  return result;
}
