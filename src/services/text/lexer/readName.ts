/** What a name is: how far the name that starts at one letter of the text reaches. */
import { quoteText } from '../../formatting/quoteText';
import { GREEK_NAME } from '../greekNames';
import { LETTERS, matchAt } from '../patterns';
import type { TextScope } from '../textScope';

/** The functions that textbooks run together with their neighbours, as in Asinωt. */
export const INLINE_FUNCTION = '(?:arc)?(?:sin|cos|tan)h?|exp|sqrt|ln|log';

/** A factor that ends the name before it: sin x, e^(-s), u(t) or jw. */
const NEXT_FACTOR = [
  `(?:${INLINE_FUNCTION})(?:w?t|x|(?![a-z]))`,
  `(?<![a-z]{3})e\\^(?!-?\\d|\\(-?\\d+\\))`,
  '(?<![a-z]{2})u\\(t\\b',
  'jw',
].join('|');

const SMALL_LETTER = `(?:(?!${NEXT_FACTOR})[a-z])`;

/** One factor of a run of letters. */
export const TEXTBOOK_NAME = [
  INLINE_FUNCTION,
  GREEK_NAME,
  // Kp or Rth, but not the product in Ktau, Xj or jLw.
  `[A-Z](?!(?:${GREEK_NAME})[st]?(?![a-z])|j|(?<=[${LETTERS}].)w)${SMALL_LETTER}+`,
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
    // RC, R1C1s, R_fC_f and kT, but not fL or tR.
    '^(?![eft])[a-z]?(?:[A-Z]\\d*(?:_\\w)?)+[st]?$',
    // sRC, jwL, wt, jb, j4 and jomega.
    `^(?:j?w|j|s)[A-Z]|^j?wt$|^j(?:[a-z]$|\\d|${GREEK_NAME})|^[a-z]j$`,
    `^(?:${INLINE_FUNCTION})(?:w?t$|x$|\\d)`,
    '[^\\w]',
  ].join('|'),
);

/** A name of one or two letters and the next factor, as in Ke^(-s) and Vmsin(wt). */
const COEFFICIENT = new RegExp(`(?:[A-Z]_?[a-z]?|[ijt])(?:${NEXT_FACTOR})`, 'y');

const LETTER = new RegExp(`[${LETTERS}]`);

export function isWordStart(text: string, index: number): boolean {
  return !LETTER.test(text[index - 1] ?? '');
}

/** Tells whether `name` and `pattern` occur in one of the parts between the `separator`s. */
function isInSamePart(text: string, separator: RegExp, name: string, pattern: RegExp): boolean {
  return text.split(separator).some((part) => part.includes(name) && pattern.test(part));
}

/** Tells whether reading `name` as a product would mix t with s, or repeat s in a term or a sum. */
function isProductImplausible(name: string, text: string): boolean {
  if (!name.endsWith('s')) return /\bs(?![a-z_\d])/.test(text);
  return (
    isInSamePart(text, /[-+()]/, name, /\bs(?![a-z_\d])/) ||
    isInSamePart(text, /[()]/, name, /\* ?s\b(?!\^)|\bs ?\*/)
  );
}

/** Tells whether code shows a sign that `name` is a product, as in Ts+1, e^(-at) and s^2+Bs. */
function resemblesProduct(name: string, text: string, { declaredNames }: TextScope): boolean {
  const [letter, variable] = name;
  const term = new RegExp(
    `\\b1 ?\\+ ?${name}\\b|\\b${name} ?\\+ ?1\\b|\\(-${name}\\)|\\b${variable}\\b`,
  );
  return term.test(text) || (declaredNames.has(letter) && !text.includes('*'));
}

/** Reads Ts, at or the Cf of 2πRCf as one name, or as a letter before a plot variable. */
function resolveVariableSuffix(
  name: string,
  text: string,
  index: number,
  scope: TextScope,
): string {
  const [letter, variable] = name;
  const isWholeWord = isWordStart(text, index);
  if (isProductImplausible(name, text) || (variable === 'f' && isWholeWord)) return name;
  if (variable !== 'f') {
    const hasOperator = new RegExp(`[*×] ?${name}\\b|\\b${name} ?[*×]`).test(text);
    if (!isWholeWord || (!scope.isCode && !hasOperator)) return letter;
    if (scope.isCode && (hasOperator || !resemblesProduct(name, text, scope))) return name;
  }
  const message = `${quoteText(name)} could be ${letter} times ${variable} or one name.`;
  return scope.choose(`suffix ${variable}`, message, [letter, name]);
}

/** Returns the first name of `identifier`, which starts at `index` of `text`. */
export function readName(
  identifier: string,
  text: string,
  index: number,
  scope: TextScope,
): string {
  const { choose, declaredNames, isCode } = scope;
  if (declaredNames.has(identifier)) return identifier;
  const textbookName = matchAt(SUBSCRIPTED_NAME, text, index)?.[0] ?? identifier;
  const isOneName =
    isCode &&
    isWordStart(text, index) &&
    !PRODUCT.test(identifier) &&
    !matchAt(COEFFICIENT, text, index);
  const name = isOneName ? identifier : textbookName;
  if (declaredNames.has(name)) return name;

  if (/^(?:[A-Z][stf]|(?![ft]s)[a-z][st])$/.test(name)) {
    return resolveVariableSuffix(name, text, index, scope);
  }
  // K_ds, and the Tis and Tds of a PID controller.
  if ((!isCode && /_[a-z][st]$/.test(name)) || /^[KT][di]s$/.test(name)) {
    const product = name.slice(0, -1);
    const message = `${quoteText(name)} could be ${product} times ${name.at(-1)} or one name.`;
    return choose('subscript end', message, [product, name]);
  }
  if (name.length > 1 && [...name].every((letter) => declaredNames.has(letter))) {
    return choose('product', `${quoteText(name)} could be a product or one name.`, [name[0], name]);
  }
  return name;
}
