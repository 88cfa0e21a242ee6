import { TEMPLATE_NAMES } from '../../editor/templates';
import { BRACKET_GROUP, createRewriter, IDENTIFIER, LETTERS } from '../patterns';

/** One argument of a call. */
const ARGUMENT = `(?:${BRACKET_GROUP}|[^,()[\\]{}])+`;

/** A subscript or superscript of ∫ or Σ. */
const LIMIT = `${BRACKET_GROUP}|-?(?:[\\d.]+|inf|pi|[${LETTERS}∞])`;

/** The body of Σ, which runs to the next + or − outside brackets. */
const TERM = `-?(?:${BRACKET_GROUP}|\\^-|[^-+,()[\\]{}])+`;

const LETTER = `[${LETTERS}]`;
const INTEGRAL = `∫_(${LIMIT})\\^(${LIMIT})([^∫]*?) ?d ?(${LETTER})(?![${LETTERS}}])`;
const SUM = `[Σ∑]_[({](${LETTER}) ?= ?(${ARGUMENT})[)}]\\^(${LIMIT})(${TERM})`;

/** The variable of a template, which follows its body. */
const BOUND_NAME = new RegExp(`, ?(${IDENTIFIER}) ?(?=,)`, 'g');
const TEMPLATE_START = new RegExp(`\\b(?:${TEMPLATE_NAMES.join('|')}|int|symsum) ?\\(|[∫Σ∑]`);

const rewriteOneLevel = createRewriter([
  // The differential as a numerator, from \frac{dx}{x}.
  [new RegExp(`\\(\\{d(?<=∫.{1,80}) ?(${LETTER})\\}/(${BRACKET_GROUP})\\)`, 'g'), '(1/$2) d$1'],
  [new RegExp(INTEGRAL, 'g'), ' integral($3,$4,$1, $2)'],
  [new RegExp(SUM, 'g'), ' sum($4,$1,$2, $3)'],
  // MATLAB's forms.
  [/\bint\(/g, 'integral('],
  [/\bsymsum\(/g, 'sum('],
  [new RegExp(`\\bintegral\\(@\\((\\w+)\\)(${ARGUMENT})`, 'g'), 'integral($2,$1'],
]);

/** Translates ∫_0^1 x dx and Σ_{n=1}^{9} n, nested up to two levels, into the plain syntax. */
export function rewriteTemplates(text: string): string {
  return TEMPLATE_START.test(text) ? rewriteOneLevel(rewriteOneLevel(text)) : text;
}

/** Lists the variables of the templates in `text`. */
export function listBoundNames(text: string): string[] {
  if (!TEMPLATE_START.test(text)) return [];
  return Array.from(rewriteTemplates(text).matchAll(BOUND_NAME), ([, name]) => name);
}
