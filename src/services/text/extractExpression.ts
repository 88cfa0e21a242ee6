import { LETTER_RANGES } from './lexeme';
import { applyReplacements, type Replacement } from './replacements';
import { TextError } from './textError';

/** G, V_out, H(s) or |H(jω)|. */
const NAME = `\\|?[${LETTER_RANGES}][${LETTER_RANGES}\\d_{}.]*(?: ?\\([^()=]*\\))?\\|?`;

/** A name, or a ratio of two, which LaTeX puts in brackets. */
const LEFT_HAND_SIDE = `[({]{0,3}${NAME}(?:\\}? ?/ ?\\{?${NAME})?[)}]{0,3}`;

/** What surrounds an expression in a script, a console or a paper, in the order of removal. */
const SURROUNDINGS: readonly Replacement[] = [
  // The quotation marks of a string, and Markdown's code marks.
  [/^(?:```\w*\n|[`"“])([^`"”]*)(?:```|[`"”])$/, '$1'],
  // Console prompts.
  [/^(?:>>>?|octave:\d+>|(?:In ?|Out)\[\d+\](?::?=|:)) */gm, ''],
  [/^(?:import|from [\w.]+ import|pkg load) .*/gm, ''],
  // Comments. A % after an operand needs a wide gap or two words, since it may be a modulo.
  [/(?:^|\s)#.*|(?:^|; *)%.*|(?: {2}|\t)%.*| % ?[A-Za-z]+ [A-Za-z].*/gm, ''],
  // Declarations of the Laplace variable.
  [/^(?:s *= *[\w.]+(?:\(['"]s['"]\)|\.s$)|syms [a-z ]+)[;,]?/gm, ''],
  // The header and footer of a transfer function that MATLAB, Octave or python-control prints.
  [/^(?:Transfer function\b|<TransferFunction>|(?:In|Out)puts \(1\)).*/gm, ''],
  [/^(?:Continuous-time .*|Model Properties)$/gm, ''],
  // Line continuations.
  [/(?:\.\.\.|\\)\n/g, ' '],
  [/^\s+/, ''],
  // Left-hand sides, such as "H(s) = Y(s)/U(s) =", or the = of a spreadsheet formula.
  [new RegExp(`^(?:(?:${LEFT_HAND_SIDE}\\s*:?=\\s*)+|=)`), ''],
  // What precedes the body of a function.
  [/^(?:@\([\w, ]*\)|lambda [\w, ]+:|return )/, ''],
  // An equation number.
  [/(?:[.,]\s+| {2}|\t)\(\d+(?:\.\d+)?[a-z]?\)$/, ''],
  // The dots after a long decimal. A short one, such as 0.33..., is too imprecise to cut off.
  [/(\.\d{10,})\.\.\./g, '$1'],
  // The end of a statement, a sentence or an exercise.
  [/(?:[;,.=]|= ?\?)\s*$/, ''],
];

/** Expressions that span several lines. */
const LINE_JOINS: readonly Replacement[] = [
  // A printed transfer function. Before the rule come Octave's output name or MATLAB's delay.
  [/^(.+)\n(?:y1: +|(exp\([^()]*\) \* ))?-+\n(.+)$/, '$2(($1)/($3))'],
  // MATLAB's common scale factor, which applies to both parts of a complex value.
  [/^(1\.0e[-+]\d+) \*\n(.+)$/, '$1*($2)'],
  // A break next to an infix operator or inside a bracket's edge. "-2" starts a new value.
  [/([-+*/^×÷∥∠([{])[\n\t]|[\n\t](?=[+*/^×÷∥∠)\]}]|- )/g, '$1 '],
  [/,[\n\t]/g, ', '],
];

/** Returns the one expression in normalized `text`, on one line. */
export function extractExpression(text: string): string {
  const lines = applyReplacements(text, SURROUNDINGS).trim();
  const expression = applyReplacements(lines, LINE_JOINS);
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
