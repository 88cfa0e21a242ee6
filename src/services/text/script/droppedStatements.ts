/** The statements of a script that give the calculator no value. */
import { BRACKET_GROUP } from '../patterns';

const COMMAND_NAME = [
  'import|from|pkg|using|syms|clear|clearvars|clc|clf|close|format|tic|toc',
  'figure|hold|[sz]?grid|axis|legend',
].join('|');

const OUTPUT_FUNCTION_NAME = [
  '(?:bode|nyquist|nichols|step|impulse|pz|rlocus|root_locus)(?:_?plot|_?info|_response|mag|map)?',
  '(?:all|stability_)?margins?|poles?|zeros?|damp|bandwidth|dcgain|lsim|sisotool|rltool',
  '(?:sub|f|ez)?plot|semilog[xy]|loglog|stem|title|[xy]label|[xy]lim|show|disp|display|f?printf?',
  'println|pprint|pretty|init_printing|console\\.log|(?:plt|pyplot|fig|ax[\\w[\\]]*)\\.[\\w.]+',
].join('|');

/** The alternatives of a regular expression. */
export const DROPPED_NAME = `${COMMAND_NAME}|${OUTPUT_FUNCTION_NAME}`;

const COMMAND = new RegExp(`^(?:${COMMAND_NAME})(?:$|\\s+[-\\w]|\\s*\\()`);
const OUTPUT_CALL = new RegExp(`^(?:\\w+\\.)*(?:${OUTPUT_FUNCTION_NAME})\\s*${BRACKET_GROUP}$`);
const SAMPLES = /\b(?:linspace|logspace|geomspace|arange)\s*\(|^[([]?[-\w.*/]+\s*:\s*[-\w.(]/;

const DECLARATIONS = [
  /^s\s*=\s*(?:[\w.]+\s*\(\s*'s'\s*\)|[\w.]+\.s)$/,
  /^[\w,\s]+=\s*(?:\w+\.)?(?:symbols|Symbol|sym)\s*\(\s*'/,
  /^[ij]\s*=\s*(?:1[ij]|sqrt\(-1\))$/,
];

/** The arguments of bode(tf(…)) and bode(num, den). */
const PLOTTED_MODEL = new RegExp(
  `^[\\w.]+\\s*\\(\\s*(?:((?:\\w+\\.)?(?:tf|zpk)${BRACKET_GROUP})|(num\\w*\\s*,\\s*den\\w*))\\s*[,)]`,
);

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
  return OUTPUT_CALL.test(text) || SAMPLES.test(text);
}

/** Returns the transfer function that `command` builds in order to plot it, or null. */
export function findPlottedModel(command: string): string | null {
  const match = PLOTTED_MODEL.exec(command);
  return match && (match[1] ?? `tf(${match[2]})`);
}
