import { findCall } from './callTable';
import { GREEK_LETTERS_BY_NAME } from './greekNames';
import { TextError } from './textError';
import type { SymbolToken } from '../editor/nodes';
import { createSymbol } from '../editor/tokens';
import { quoteText } from '../formatting/quoteText';

/** Kp, Rf or Vout. A small s, t or j after a capital is a factor, as in Ts. */
const SUBSCRIPTED_CAPITAL = /^[A-Z](?:[a-ik-ru-z]|in|out|ref|min|max|rms|load|cc|dd|ee|pp|ss)$/;

/** Names of frequencies and times. As products, f/fc and t-td would plot the wrong curve. */
const SUBSCRIPTED_SMALL_LETTER = /^(?:[fw][cdnopz]|fs|t[dprs])$/;

/** The functions that textbooks run together with their neighbours, as in Asinωt. */
const INLINE_FUNCTION = '(?:arc)?(?:sin|cos|tan)h?|exp|sqrt|ln|log';
const WORD_PART = new RegExp(
  `${INLINE_FUNCTION}|${[...GREEK_LETTERS_BY_NAME.keys()].join('|')}|wn|ω[cdnopz]|.`,
  'g',
);

/** Words that have a meaning elsewhere, so that the product of their letters is never intended. */
const RESERVED_WORD = /^(?:[Ii]nf|NaN|nan|[Aa]ns|z?oo|eps|dB|deg|rad|mod|min|max|rpm|kWh)$/;

/** Four or more small letters with a vowel inside are a word, such as gain, unlike abcd. */
const MIN_WORD_LENGTH = 4;
const INNER_VOWEL = /[a-z][aeiou][a-z]/;

/** Greek letters that name special functions, so that gamma(5) is not 5γ. */
const SPECIAL_FUNCTION = /^(?:[Gg]amma|[Dd]elta|zeta|psi|Γ|δ)$/;

/** Spellings that are function names rather than products such as sRC: erf, Erf, SUM. */
const FUNCTION_SPELLING = /^(?:[a-z]{2,}|[A-Z]{3,}|.*[a-z]{3}.*|[A-Z][a-z]{2})$/;

/** Without a bracket, a shorter name is a parameter: u, Re, Im. */
export function isBareFunction(name: string): boolean {
  return (name.length > 2 || name === 'ln') && findCall(name) !== undefined;
}

/** Returns the symbol for one of the parts from `splitWord`. */
export function parseSymbolPart(part: string): SymbolToken {
  const name = GREEK_LETTERS_BY_NAME.get(part) ?? part;
  return name.length === 1
    ? createSymbol(name)
    : createSymbol(part === 'wn' ? 'ω' : part[0], part.slice(1));
}

/** Tells whether a function's name is only the end of a longer one, as in cumsin or gammaln. */
function hasAccidentalFunction(parts: readonly string[]): boolean {
  const functionIndex = parts.findIndex(isBareFunction);
  return functionIndex > 0 && /^(?![ijt]$)[a-z]+$/.test(parts.slice(0, functionIndex).join(''));
}

function isUnknownFunction(word: string, parts: readonly string[]): boolean {
  if (parts.some(isBareFunction)) {
    return !isBareFunction(parts[parts.length - 1]) || hasAccidentalFunction(parts);
  }
  const hasLooseLetters = parts.some((part) => part.length === 1 && part !== 'j');
  const isKnownProduct = /^(?:jw|tu)$/.test(word) || !hasLooseLetters;
  return SPECIAL_FUNCTION.test(word) || (!isKnownProduct && FUNCTION_SPELLING.test(word));
}

function isUnknownWord(word: string, parts: readonly string[]): boolean {
  const looseLetters = parts.filter((part) => part.length === 1).join('');
  const isSpelledAsWord =
    /^[A-Za-z][a-z]+$/.test(word) &&
    looseLetters.length >= MIN_WORD_LENGTH &&
    INNER_VOWEL.test(looseLetters.toLowerCase());
  return isSpelledAsWord || RESERVED_WORD.test(word) || hasAccidentalFunction(parts);
}

/**
 * Splits a run of letters into the names of its factors and functions. `calledName` is the
 * identifier that starts with `word` when a bracket follows it, and otherwise undefined.
 */
export function splitWord(word: string, calledName: string | undefined): string[] {
  const isSingleName =
    isBareFunction(word) || SUBSCRIPTED_CAPITAL.test(word) || SUBSCRIPTED_SMALL_LETTER.test(word);
  const parts = isSingleName ? [word] : (word.match(WORD_PART) ?? []);
  if (calledName && (isBareFunction(word) || isUnknownFunction(word, parts))) {
    throw new TextError(
      `Unknown function ${quoteText(calledName)}. To multiply, put * before the bracket.`,
    );
  }
  if (isUnknownWord(word, parts)) {
    throw new TextError(
      `Unknown word ${quoteText(word)}. A parameter is one letter, with a subscript as in K_p.`,
    );
  }
  return parts;
}
