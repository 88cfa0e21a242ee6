import findLast from 'lodash/findLast';

import {
  DROPPED_NAME,
  findOutputExpression,
  isArray,
  isCommand,
  isDeclaration,
} from './droppedStatements';
import type { Line } from './splitLines';
import { parseNumberInput } from '../../formatting/parseNumberInput';
import { quoteText } from '../../formatting/quoteText';
import { hasModelCall, isListText } from '../notation/rewriteLists';
import { createRewriter, createSplitter, IDENTIFIER, splitAtCommas } from '../patterns';
import { readAtLine, TextError } from '../textError';
import { checkLimit } from '../textLimits';

/** A slider's range, written after its value: "(47 to 470k, log)". */
export interface WrittenRange {
  readonly min: number;
  readonly max: number;
  readonly scale: 'linear' | 'logarithmic';
}

interface Clause {
  /**
   * A value is an assignment, or an expression if `name` is absent. An array assigns samples or
   * what a plotting call returns. An output is the expression that a call plots or prints.
   */
  readonly kind: 'value' | 'array' | 'declaration' | 'output';
  /** Empty for an array or a declaration. */
  readonly text: string;
  readonly name?: string;
  /** The "(s)" of H(s) = … */
  readonly parameterList?: string;
  readonly range?: WrittenRange;
}

export type Statement = Clause & { readonly lineNumber: number };

export const SEVERAL_VALUES_MESSAGE =
  'The text has several lines or cells without “=”. Paste one expression at a time.';

const DECLARATION: Clause = { kind: 'declaration', text: '' };

/** G, V_out, H(s) or |H(jω)|. */
const LABEL = `\\|?${IDENTIFIER}(?:\\.\\w+)*(?: ?\\([^()=]*\\))?\\|?`;

/** A label, or a ratio of two, which LaTeX puts in brackets. */
const LEFT_HAND_SIDE = `[({]{0,3}${LABEL}(?:\\}? ?/ ?\\{?${LABEL})?[)}]{0,3}`;

/** "H(s) = Y(s)/U(s) =", or the = of a spreadsheet formula. */
const LEFT_HAND_SIDES = new RegExp(`^(?:(?:${LEFT_HAND_SIDE}\\s*:?=(?!=)\\s*)+|=)`);
const CONTROL_KEYWORD = /^(?:for|while|if|elif|else|elseif|end|switch|def|function|class|try)\b/;
const TARGET = new RegExp(`^(${IDENTIFIER}) ?(\\([^()]*\\))?$`);
const RANGE = /\s\((\S+) to (\S+?)(, log)?\)$/;
const TUPLE_ASSIGNMENT = /^[[(]?\s*([\w~]+(?:\s*,\s*[\w~]+)+)\s*[\])]?\s*=\s*(.*)$/;

const normalizeClause = createRewriter([
  [/^(?:(?:return|const|let|var|double|float|where|with) )+|^ans\s*=(?=.)\s*/, ''],
  // An equation number.
  [/(?:[.,]\s+|(?<=[\w)}])(?: {2}|\t))\(\d+(?:\.\d+)?[a-z]?\)$/, ''],
  // The dots after a long decimal. A short one, such as 0.33..., is too imprecise to truncate.
  [/(\.\d{10,})\.\.\./g, '$1'],
  // The end of a sentence or an exercise.
  [/\s*(?:[,.=]|= ?\?)$/, ''],
  // An anonymous function.
  [/^(\w+)\s*=\s*(?:@\(([\w, ]*)\)|lambda ([\w, ]+):)/, '$1($2$3) ='],
  [/^(\w+)\.(?:Input|Output|IO|io)Delay\s*=(.*)/, "$1 = $1*tf(1,1,'InputDelay',$2)"],
]);

const splitAtSemicolons = createSplitter(';');
const splitCells = createSplitter('\\t(?<=[\\w.)]\\t)(?=-?[\\w.(])');

/** "a = 1, b = 2 and c = 3", "a=1k b=2k" or "figure, bode(G)". */
const splitClauses = createSplitter(
  `(?:,|,? (?:and|where|with) | (?<=\\w=[\\d.]+\\w? ))(?=\\s*${IDENTIFIER}\\s*=)|,(?=\\s*(?:${DROPPED_NAME})\\b)`,
);

function parseLimit(text: string): number {
  const input = parseNumberInput(text);
  if (input.status === 'error') throw new TextError(input.message);
  return input.value;
}

function findRange(text: string): WrittenRange | undefined {
  const match = RANGE.exec(text);
  if (!match) return undefined;
  const [min, max] = [match[1], match[2]].map(parseLimit);
  const isLogarithmic = match[3] !== undefined;
  if (min >= max) throw new TextError('The minimum must be less than the maximum.');
  if (isLogarithmic && min <= 0) throw new TextError('A logarithmic range must start above 0.');
  return { min, max, scale: isLogarithmic ? 'logarithmic' : 'linear' };
}

/** A `leftHandSide` that is no name, such as Vout/Vin, only labels the expression. */
function readAssignment(leftHandSide: string, rightHandSide: string): Clause {
  const [, name, parameters] = TARGET.exec(leftHandSide) ?? [];
  if (name && isArray(rightHandSide)) return { kind: 'array', text: '', name };
  const text = rightHandSide.replace(RANGE, '').trim();
  const parameterList = parameters?.replace(/ /g, '');
  return { kind: 'value', text, name, parameterList, range: findRange(rightHandSide) };
}

function readClause(source: string): Clause[] {
  const text = normalizeClause(source);
  if (text === '' || isCommand(text)) {
    const expression = findOutputExpression(text);
    return expression ? [{ kind: 'output', text: expression }] : [];
  }
  if (isDeclaration(text)) return [DECLARATION];
  const keyword = CONTROL_KEYWORD.exec(text)?.[0];
  if (keyword) throw new TextError(`Can’t read “${keyword}”. Paste assignments and expressions.`);
  if (LEFT_HAND_SIDES.exec(source)?.[0] === source) {
    throw new TextError(`The text has no expression after ${quoteText(source)}.`);
  }
  const prefix = LEFT_HAND_SIDES.exec(text)?.[0] ?? '';
  if (prefix === '' && splitCells(text).length > 1) throw new TextError(SEVERAL_VALUES_MESSAGE);
  const leftHandSides = prefix.split(/\s*:?=\s*/).slice(0, -1);
  // R1 = R2 = 10k assigns both names, whereas H(s) = Y(s)/U(s) = … restates one.
  const assignsEach = leftHandSides.length > 1 && !/[(/|]/.test(prefix);
  return (assignsEach ? leftHandSides : [leftHandSides[0] ?? '']).map((leftHandSide) =>
    readAssignment(leftHandSide, text.slice(prefix.length)),
  );
}

/** Reads "R, C = 1e3, 1e-6" and "[y, t] = step(G)". Returns null for any other `text`. */
function readTupleAssignment(text: string): Clause[] | null {
  const [, namesText, valuesText] = TUPLE_ASSIGNMENT.exec(text) ?? [];
  if (!namesText) return null;
  if (isDeclaration(text)) return [DECLARATION];
  const [names, values] = [namesText, valuesText].map(splitAtCommas);
  if (isArray(valuesText)) return names.map((name) => readAssignment(name, valuesText));
  const isSequential = !valuesText.split(/\W/).some((word) => names.includes(word));
  return values.length === names.length && isSequential && !valuesText.includes('=')
    ? names.map((name, index) => readAssignment(name, values[index]))
    : null;
}

function readLine({ lineNumber, text }: Line): Statement[] {
  return readAtLine(lineNumber, () =>
    splitAtSemicolons(text)
      .flatMap((part) => readTupleAssignment(part) ?? splitClauses(part).flatMap(readClause))
      .map((clause) => ({ ...clause, lineNumber })),
  );
}

/** Tells whether a script that ends in `output` has only assigned a number or a list before it. */
function isScriptResult(output: Statement, lastValue: Statement | undefined): boolean {
  return !lastValue || isListText(lastValue.text)
    ? hasModelCall(output.text)
    : parseNumberInput(lastValue.text).status !== 'error';
}

/** Lists the statements of `lines`, without the outputs other than the script's result. */
export function splitStatements(lines: readonly Line[]): Statement[] {
  const allStatements = lines.flatMap(readLine);
  const statements = allStatements.filter(({ kind }) => kind !== 'output');
  checkLimit('statementCount', statements.length);
  const last = allStatements.at(-1);
  const lastValue = findLast(statements, ({ kind }) => kind === 'value');
  const hasResult = last?.kind === 'output' && isScriptResult(last, lastValue);
  return hasResult ? [...statements, last] : statements;
}
