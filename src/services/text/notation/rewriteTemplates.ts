import { TEMPLATE_NAMES } from '../../editor/templates';
import {
  applyReplacements,
  BRACKET_GROUP,
  IDENTIFIER,
  LETTERS,
  type Replacement,
} from '../patterns';

/** One argument of a call. */
const ARGUMENT = `(?:${BRACKET_GROUP}|[^,()[\\]{}])+`;

/** A subscript or superscript of ∫ or Σ. */
const LIMIT = `${BRACKET_GROUP}|-?(?:[\\d.]+|inf|pi|[${LETTERS}∞])`;

/** The body of Σ, which runs to the next + or − outside brackets. */
const TERM = `-?(?:${BRACKET_GROUP}|\\^-|[^-+,()[\\]{}])+`;

const CALL = '\\b(integral|sum) ?[([]';

/** Each gives the plain form, name(body,variable,lower,upper). */
const TEMPLATE_FORMS: readonly Replacement[] = [
  [/\b(?:N?Integrate|integrate|Integral|int|quad)(?= ?[([])/g, 'integral'],
  [/\b(?:Sum|symsum|summation)(?= ?[([])/g, 'sum'],
  [new RegExp(`([∫Σ∑])\\^(${LIMIT})_(${LIMIT})`, 'g'), '$1_$3^$2'],
  // The differential as a numerator, from \frac{dx}{x}.
  [new RegExp(`\\(\\{d(?<=∫.{1,80}) ?([${LETTERS}])\\}/(${BRACKET_GROUP})\\)`, 'g'), '(1/$2) d$1'],
  // ∫_0^1 x dx and Σ_{n=1}^{10} n.
  [
    new RegExp(`∫_(${LIMIT})\\^(${LIMIT})([^∫]*?) ?d ?([${LETTERS}])(?![${LETTERS}}])`, 'g'),
    ' integral($3,$4,$1, $2)',
  ],
  [
    new RegExp(`[Σ∑]_[({]([${LETTERS}]) ?= ?(${ARGUMENT})[)}]\\^(${LIMIT})(${TERM})`, 'g'),
    ' sum($4,$1,$2, $3)',
  ],
  // SymPy's (x, 0, 1) and Mathematica's {x, 0, 1}.
  [
    new RegExp(`${CALL}(${ARGUMENT}), ?[({](\\w+,${ARGUMENT},${ARGUMENT})[)}][)\\]]`, 'g'),
    '$1($2,$3)',
  ],
  // MATLAB's @(x) and Python's lambda x.
  [new RegExp(`${CALL}(?:@\\((\\w+)\\)|lambda (\\w+):)(${ARGUMENT})`, 'g'), '$1($4,$2$3'],
  // Python's generator, whose range stops before its end.
  [
    new RegExp(`\\bsum\\((${ARGUMENT}) for (\\w+) in range\\((${ARGUMENT}),(${ARGUMENT})\\)`, 'g'),
    'sum($1,$2,$3,$4-1',
  ],
];

/** Enough for a triple integral. Each pass rewrites one level. */
const PASS_COUNT = 3;

/** The variable of a template, which follows its body. */
const BOUND_NAME = new RegExp(`, ?(${IDENTIFIER}) ?(?=,)`, 'g');
const TEMPLATE_CALL = new RegExp(`\\b(?:${TEMPLATE_NAMES.join('|')})\\(`);

/** Translates the integrals and sums of textbooks and other programs into the plain syntax. */
export function rewriteTemplates(text: string): string {
  if (!/int|quad|sum|[∫Σ∑]/i.test(text)) return text;
  let result = text;
  for (let pass = 0; pass < PASS_COUNT; pass++) result = applyReplacements(result, TEMPLATE_FORMS);
  return result;
}

/** Lists the variables of the templates in `text`. */
export function listBoundNames(text: string): string[] {
  const plainText = rewriteTemplates(text);
  const matches = TEMPLATE_CALL.test(plainText) ? [...plainText.matchAll(BOUND_NAME)] : [];
  return matches.map(([, name]) => name);
}
