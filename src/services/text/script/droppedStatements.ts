/** The statements of a script that define no variable. */
import { BRACKET_GROUP, splitAtCommas } from '../patterns';

const COMMAND_NAME = [
  'import|from|pkg|syms|clear|clearvars|clc|clf|close|format|tic|toc',
  'figure|hold|[sz]?grid|axis|legend|subplot|title|[xy]label|[xy]lim',
].join('|');

/** The functions that plot, analyse or print their arguments. */
const OUTPUT_FUNCTION_NAME = [
  '(?:bode|nyquist|nichols|step|impulse|pz|rlocus|root_locus)(?:_?plot|_?info|_response|mag|map)?',
  '(?:all|stability_)?margins?|poles?|zeros?|damp|bandwidth|dcgain|lsim|sisotool|rltool',
  'f?plot|semilog[xy]|loglog|stem|disp|display|[fp]?printf?|pretty',
].join('|');

/** The alternatives of a regular expression. */
export const DROPPED_NAME = `${COMMAND_NAME}|${OUTPUT_FUNCTION_NAME}`;

const COMMAND = new RegExp(
  `^(?:(?:${COMMAND_NAME})(?:$|\\s+[-\\w]|\\s*\\()|(?:plt|pyplot|fig|axe?s?[\\d[\\]]*)\\.[a-z])`,
);
const OUTPUT_CALL = new RegExp(`^(?:\\w+\\.)*(?:${OUTPUT_FUNCTION_NAME})\\s*(${BRACKET_GROUP})$`);
const SAMPLES = /\b(?:linspace|logspace|geomspace|arange)\s*\(|^[([]?[-\w.*/]+\s*:\s*[-\w.(]/;

const DECLARATIONS = [
  /^s\s*=\s*(?:[\w.]+\s*\(\s*'s'\s*\)|[\w.]+\.s)$/,
  /^[\w,\s]+=\s*(?:\w+\.)?(?:symbols|Symbol|sym)\s*\(\s*'/,
  /^[ij]\s*=\s*(?:1[ij]|sqrt\(-1\))$/,
];

/** An argument that is a label, a named option or an axis. */
const AUXILIARY_ARGUMENT = /^\[?[rf]?'|^\w+ ?=|^(?:[tfw]|time|freq|omega)?$/;

/** Tells whether `text` only sets up, plots or prints. */
export function isCommand(text: string): boolean {
  return COMMAND.test(text) || OUTPUT_CALL.test(text);
}

/** Tells whether `text` only makes a letter symbolic, as s = tf('s') does. */
export function isDeclaration(text: string): boolean {
  return DECLARATIONS.some((pattern) => pattern.test(text));
}

/** Tells whether the expression `text` gives the samples of an axis, or the data of a plot. */
export function isArray(text: string): boolean {
  return (text.endsWith(')') && isCommand(text)) || SAMPLES.test(text);
}

/** Returns the expression that `command` plots or prints, if any. */
export function findOutputExpression(command: string): string | undefined {
  const args = splitAtCommas(OUTPUT_CALL.exec(command)?.[1].slice(1, -1) ?? '');
  const [first, second] = args.filter((argument) => !AUXILIARY_ARGUMENT.test(argument));
  return second && /^(?:num|\[)/.test(first) ? `tf(${first},${second})` : first;
}
