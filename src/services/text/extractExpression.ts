import { LETTERS } from './lexeme';
import { applyReplacements, type Replacement } from './replacements';
import { TextError } from './textError';

/** G, V_out, H(s) or |H(jω)|. */
const NAME = `\\|?[${LETTERS}][${LETTERS}\\d_{}.]*(?: ?\\([^()=]*\\))?\\|?`;

/** What surrounds an expression in a script, a console or a paper, in the order of removal. */
const SURROUNDINGS: readonly Replacement[] = [
  // Console prompts.
  [/^(?:>>>?|(?:In |Out)\[\d+\]:) */gm, ''],
  // Comments. A % after an operand needs a wide gap or two words, since it may be a modulo.
  [/(?:^|\s)#.*|(?:^|; *)%.*|(?: {2}|\t)%.*| % ?[A-Za-z]+ [A-Za-z].*/gm, ''],
  // Declarations of the Laplace variable.
  [/^(?:s *= *(?:\w+\.)?(?:tf|zpk)\(['"]s['"]\)|syms [a-z ]+)[;,]?/gm, ''],
  // The footer under a transfer function that MATLAB prints.
  [/^(?:Continuous-time .*|Model Properties)$/gm, ''],
  // Line continuations.
  [/(?:\.\.\.|\\)\n/g, ' '],
  [/^\s+/, ''],
  // Left-hand sides, such as "H(s) = Y(s)/U(s) =", or the = of a spreadsheet formula.
  [new RegExp(`^(?:(?:${NAME}(?: ?/ ?${NAME})?\\s*:?=\\s*)+|=)`), ''],
  // The parameters of an anonymous function.
  [/^(?:@\([\w, ]*\)|lambda [\w, ]+:)/, ''],
  // An equation number.
  [/(?:[.,]\s+| {2}|\t)\(\d+(?:\.\d+)?[a-z]?\)$/, ''],
  // The end of a statement, a sentence or an exercise.
  [/[;,.=]\s*$/, ''],
];

/** A transfer function as MATLAB and python-control print it: two lines around a rule of dashes. */
const PRINTED_FRACTION = /^(.+)\n-+\n(.+)$/;

/** A line break or tab next to an infix operator or inside a bracket's edge. "-2" starts a value. */
const WRAPPED_LINE = /([-+*/^×÷∥∠([{])[\n\t]|[\n\t](?=[+*/^×÷∥∠)\]}]|- )/g;

/** Returns the one expression in normalized `text`, on one line. */
export function extractExpression(text: string): string {
  const expression = applyReplacements(text, SURROUNDINGS)
    .trim()
    .replace(PRINTED_FRACTION, '($1)/($2)')
    .replace(WRAPPED_LINE, '$1 ')
    .replace(/,[\n\t]/g, ', ');
  if (expression === '') {
    throw new TextError('The text has no expression in it.');
  }
  if (/[\n\t]/.test(expression)) {
    throw new TextError('The text has several lines or cells. Paste one expression at a time.');
  }
  if (expression.includes(';')) {
    throw new TextError('Can’t read “;”. Paste one expression, with commas between arguments.');
  }
  if (expression.includes('=')) {
    throw new TextError('The text is an equation. Paste only one side of the “=”.');
  }
  return expression;
}
