/** What a name is: how far the name that starts at one letter of the text reaches. */
import { listSuffixReadings } from './variableSuffix';
import type { SymbolToken } from '../../editor/nodes';
import { createSymbol } from '../../editor/tokens';
import { quoteText } from '../../formatting/quoteText';
import { GREEK_LETTERS_BY_NAME, GREEK_NAME } from '../greekNames';
import { LETTERS, matchAt } from '../patterns';
import type { TextScope } from '../textScope';

/** The functions that textbooks run together with their neighbours, as in Asinωt. */
const INLINE_FUNCTION = '(?:arc)?(?:sin|cos|tan)h?|exp|sqrt|ln|log';

/** A factor that ends the name before it: sin x, e^(-s), u(t) or jw. */
const NEXT_FACTOR = [
  `(?:${INLINE_FUNCTION})(?:w?t|x|(?![a-z]))`,
  `(?<![a-z]{3})e\\^(?!-?\\d|\\(-?\\d+\\))`,
  '(?<![a-z]{2})u\\(t\\b',
  'jw',
].join('|');

const SMALL_LETTER = `(?:(?!${NEXT_FACTOR})[a-z])`;

/** One factor of a run of letters. */
const TEXTBOOK_NAME = [
  INLINE_FUNCTION,
  GREEK_NAME,
  // Kp or Rth, but not the product in Ktau, Xj or jLw.
  `[A-Z](?!(?:${GREEK_NAME})[st]?(?![a-z])|j|(?<=[${LETTERS}].)w)${SMALL_LETTER}+`,
  // Differences, and the supply and terminal voltages of a transistor.
  `Δ(?!${NEXT_FACTOR})[${LETTERS}]${SMALL_LETTER}*|V(?:CC|DD|EE|SS|BE|CE|GS|DS)`,
  // Frequencies and times. As products, f/fc and t-td would plot the wrong curve.
  `wn|ω(?!${NEXT_FACTOR})[cdnopz]|(?<![${LETTERS}])(?:[fw][cdnopz]|fs|t[dprs])(?![${LETTERS}])`,
  `[${LETTERS}]`,
].join('|');

/** _{any}, _12, _in, _L or 12. A letter before another underscore starts the next name: R_fC_f. */
const SUBSCRIPT = [
  `_(?:\\{[${LETTERS}\\d]+\\}|(?:\\d+|[a-z]${SMALL_LETTER}*\\d*|[A-Z]+\\d*|[${LETTERS}])(?!_))?`,
  '(?<![jπ]|[Pp][Ii])\\d+',
].join('|');

const SUBSCRIPTED_NAME = new RegExp(
  `${INLINE_FUNCTION}|(?:${TEXTBOOK_NAME})(?:${SUBSCRIPT})?`,
  'y',
);

/** The identifiers that are products even in code. */
const PRODUCT = new RegExp(
  [
    // RC, LCs, R_fC_f, G1G2 and kT, but not the loads RL and CL.
    '^(?![RC]L$)(?:[RLC]\\d*(?:_\\w)?)+s?$|^(?:[A-Z]\\d+)+[A-Zst]?$|^(?:kT|n[kR]T)$|^GH$',
    // sRC, jwL, jwt, jb, j4 and jomega.
    `^(?:j?w|j|s)[A-Z]|^jwt$|^j(?:[a-z]$|\\d|${GREEK_NAME})|^[a-z]j$`,
    `^(?:${INLINE_FUNCTION})(?:w?t$|x$|\\d)`,
    '[^\\w]',
  ].join('|'),
);

/** A name of one or two letters and the next factor, as in Ke^(-s) and Vmsin(wt). */
const COEFFICIENT = new RegExp(`(?:[A-Z]_?[a-z]?|[ijt])(?:${NEXT_FACTOR})`, 'y');

/** A run such as vbe, whose e is unlikely to be Euler's number since it has no exponent. */
const RUN_WITH_E = /\b(?!pie|eta|exp|j)(?=\w?\w?e)[a-z]{2,3}\b(?!\^)/y;

/** The characters on each side of a name that are searched for its meaning. Bounds the work. */
const CONTEXT_LENGTH = 200;

/** A Greek letter's name, unless it is only the start of a word such as num or pitch. */
const GREEK_PREFIX = new RegExp(`^(?!(?:[Pp]i|[mn]u|xi)[a-z]|PI[A-Z])(?:${GREEK_NAME})`);

const LETTER = new RegExp(`[${LETTERS}]`);
const LEADING_LETTERS = new RegExp(`^[${LETTERS}]+`);
const WORD_PART = new RegExp(TEXTBOOK_NAME, 'g');
const FUNCTION_NAME = new RegExp(`^(?:${INLINE_FUNCTION})$`);

export function isInlineFunction(name: string): boolean {
  return FUNCTION_NAME.test(name);
}

export function isWordStart(text: string, index: number): boolean {
  return !LETTER.test(text[index - 1] ?? '');
}

/** Splits the letters at the start of `identifier` into the names of a textbook. */
export function splitWord(identifier: string): string[] {
  return LEADING_LETTERS.exec(identifier)?.[0].match(WORD_PART) ?? [];
}

/** Returns the first letter of `name` with the rest as its subscript: gain, R_1, tau2, V_{in}. */
export function parseName(name: string): SymbolToken {
  if (name === 'wn' || name === 'w_n') return createSymbol('ω', 'n');
  const head = GREEK_PREFIX.exec(name)?.[0] ?? name[0];
  const subscript = name.slice(head.length).replace(/[_{}]/g, '');
  return createSymbol(GREEK_LETTERS_BY_NAME.get(head) ?? head, subscript);
}

/** Returns the first name of `identifier`, which starts at `index` of `text`. */
export function readName(
  identifier: string,
  text: string,
  index: number,
  scope: TextScope,
): string {
  const { choose, declaredNames, formulaIds, isCode } = scope;
  if (identifier.length === 1 || declaredNames.has(identifier)) return identifier;
  const isOneName =
    isCode &&
    isWordStart(text, index) &&
    !PRODUCT.test(identifier) &&
    !matchAt(COEFFICIENT, text, index);
  const name = isOneName ? identifier : (matchAt(SUBSCRIPTED_NAME, text, index)?.[0] ?? identifier);
  if (declaredNames.has(name) || GREEK_LETTERS_BY_NAME.has(name)) return name;

  const message = `${quoteText(name.length > 1 ? name : identifier)} could be a product or one name.`;
  if (/^(?:[A-Z][stf]|(?![ft]s)[a-z][st])$/.test(name)) {
    const nearbyText = text.slice(Math.max(0, index - CONTEXT_LENGTH), index + CONTEXT_LENGTH);
    const isWholeWord = isWordStart(text, index) || text[index - 1] === 'j';
    const readings = listSuffixReadings(name, nearbyText, isWholeWord, scope);
    return choose(`suffix ${name[1]}`, message, readings);
  }
  // K_ds, and the Tis and Tds of a PID controller.
  if ((!isCode && /_[a-z][st]$/.test(name)) || /^[KT][di]s$/.test(name)) {
    return choose('subscript end', message, [name.slice(0, -1), name]);
  }
  // Code may write mgh for the product of three letters that have values.
  const isDefined = (id: string): boolean => declaredNames.has(id) || formulaIds.includes(id);
  const hasTwoReadings = isOneName ? [...name].every(isDefined) : matchAt(RUN_WITH_E, text, index);
  return hasTwoReadings ? choose('product', message, [name[0], identifier]) : name;
}
