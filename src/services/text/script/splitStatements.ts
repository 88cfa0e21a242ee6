import difference from 'lodash/difference';

import {
  DROPPED_NAME,
  findPlottedModel,
  isArray,
  isCommand,
  isDeclaration,
} from './droppedStatements';
import type { Line } from './splitLines';
import { parseNumberInput } from '../../formatting/parseNumberInput';
import { quoteText } from '../../formatting/quoteText';
import { isListText } from '../notation/rewriteLists';
import { applyReplacements, createSplitter, IDENTIFIER, type Replacement } from '../patterns';
import { readAtLine, TextError } from '../textError';
import { checkStatementCount } from '../textLimits';

/** A slider's range, written after its value: "(47 to 470k, log)". */
export interface WrittenRange {
  readonly min: number;
  readonly max: number;
  readonly scale: 'linear' | 'logarithmic';
}

type StatementContent =
  /** An assignment, or an expression if `name` is absent. */
  | {
      readonly kind: 'value';
      readonly text: string;
      readonly name?: string;
      /** The "(s)" of H(s) = … */
      readonly parameterList?: string;
      readonly range?: WrittenRange;
      /** True for the argument of bode(tf(…)). */
      readonly isPlotted?: boolean;
    }
  /** Assigns the samples of an axis, or what a plotting call returns. */
  | { readonly kind: 'array'; readonly name: string }
  /** An assignment that only makes a letter symbolic, such as s = tf('s'). */
  | { readonly kind: 'declaration'; readonly name?: undefined };

export type Statement = StatementContent & { readonly lineNumber: number };
export type ValueStatement = Extract<Statement, { kind: 'value' }>;

export const SEVERAL_VALUES_MESSAGE =
  'The text has several lines or cells without “=”. Paste one expression at a time.';

/** G, V_out, H(s) or |H(jω)|. */
const LABEL = `\\|?${IDENTIFIER}(?:\\.\\w+)*(?: ?\\([^()=]*\\))?\\|?`;

/** A label, or a ratio of two, which LaTeX puts in brackets. */
const LEFT_HAND_SIDE = `[({]{0,3}${LABEL}(?:\\}? ?/ ?\\{?${LABEL})?[)}]{0,3}`;

/** "H(s) = Y(s)/U(s) =", or the = of a spreadsheet formula. */
const LEFT_HAND_SIDES = new RegExp(`^(?:(?:${LEFT_HAND_SIDE}\\s*:?=(?!=)\\s*)+|=)`);
const CONTROL_KEYWORD = /^(?:for|while|if|elif|else|elseif|end|switch|def|function|class|try)\b/;
const TARGET = new RegExp(`^(${IDENTIFIER}) ?(\\([^()]*\\))?$`);
const ANONYMOUS_FUNCTION = /^(?:@\(([\w, ]*)\)|lambda ([\w, ]+):)\s*/;
const RANGE = /\s\((\S+) to (\S+?)(, log)?\)$/;
const TUPLE_ASSIGNMENT = /^[[(]?\s*([\w~]+(?:\s*,\s*[\w~]+)+)\s*[\])]?\s*=\s*(.*)$/;

const STATEMENT_FORMS: readonly Replacement[] = [
  [/^(?:(?:return|const|let|var|double|float|where|with) )+/, ''],
  // An equation number.
  [/(?:[.,]\s+|(?<=[\w)}])(?: {2}|\t))\(\d+(?:\.\d+)?[a-z]?\)$/, ''],
  // The dots after a long decimal. A short one, such as 0.33..., is too imprecise to cut off.
  [/(\.\d{10,})\.\.\./g, '$1'],
  // The end of a sentence or an exercise.
  [/\s*(?:[,.=]|= ?\?)$/, ''],
  [/^(\w+)\.(?:Input|Output|IO|io)Delay\s*=(.*)/, "$1 = $1*tf(1,1,'InputDelay',$2)"],
];

const splitAtSemicolons = createSplitter(';');
const splitAtCommas = createSplitter(',');
const splitCells = createSplitter('(?<=[\\w.)])\\t(?=-?[\\w.(])');

/** "a = 1, b = 2 and c = 3", or "figure, bode(G)". Any other comma is a decimal one or an error. */
const splitClauses = createSplitter(
  `(?:,|,? (?:and|where|with) )(?=\\s*${IDENTIFIER}\\s*=)|,(?=\\s*(?:${DROPPED_NAME})\\b)`,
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
function readAssignment(leftHandSide: string, text: string): StatementContent {
  const [, name, header] = TARGET.exec(leftHandSide) ?? [];
  if (name && isArray(text)) return { kind: 'array', name };
  const lambda = ANONYMOUS_FUNCTION.exec(text);
  return {
    kind: 'value',
    text: text.replace(ANONYMOUS_FUNCTION, '').replace(RANGE, '').trim(),
    name,
    parameterList: (lambda ? `(${lambda[1] ?? lambda[2]})` : header)?.replace(/ /g, ''),
    range: findRange(text),
  };
}

function readClause(clause: string): StatementContent[] {
  const text = applyReplacements(clause, STATEMENT_FORMS);
  if (text === '' || isCommand(text)) {
    const model = findPlottedModel(text);
    return model ? [{ kind: 'value', text: model, isPlotted: true }] : [];
  }
  if (isDeclaration(text)) return [{ kind: 'declaration' }];
  const keyword = CONTROL_KEYWORD.exec(text)?.[0];
  if (keyword) {
    throw new TextError(`Can’t read ${quoteText(keyword)}. Paste assignments and expressions.`);
  }
  if (LEFT_HAND_SIDES.exec(clause)?.[0] === clause) {
    throw new TextError(`The text has no expression after ${quoteText(clause)}.`);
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
function readTupleAssignment(text: string): StatementContent[] | null {
  const [, namesText, valuesText] = TUPLE_ASSIGNMENT.exec(text) ?? [];
  if (!namesText) return null;
  const names = splitAtCommas(namesText);
  if (isDeclaration(text)) return [{ kind: 'declaration' }];
  if (isArray(valuesText)) return names.map((name) => ({ kind: 'array', name }));
  const values = splitAtCommas(valuesText);
  const isSequential = !valuesText.split(/\W/).some((word) => names.includes(word));
  return values.length === names.length && isSequential && !valuesText.includes('=')
    ? names.map((name, index) => readAssignment(name, values[index]))
    : null;
}

function readLine({ lineNumber, text }: Line): Statement[] {
  return readAtLine(lineNumber, () =>
    splitAtSemicolons(text)
      .flatMap((part) => readTupleAssignment(part) ?? splitClauses(part).flatMap(readClause))
      .map((content) => ({ ...content, lineNumber })),
  );
}

/** Lists the statements of `lines`. A plotted model counts only at the start or after a list. */
export function splitStatements(lines: readonly Line[]): Statement[] {
  const statements = lines.flatMap(readLine);
  checkStatementCount(statements.length);
  const values = statements.filter((statement) => statement.kind === 'value');
  const redundantModels = values.filter(
    ({ isPlotted }, index) => isPlotted && index > 0 && !isListText(values[index - 1].text),
  );
  return difference(statements, redundantModels);
}
