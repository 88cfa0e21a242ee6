import { resolveAmbiguities, TYPOGRAPHIC_AMBIGUITIES } from '../notation/ambiguities';
import { normalizeText } from '../notation/normalizeText';
import type { Choose } from '../readings';
import { readAtLine } from '../textError';
import { checkLineCount, checkLineLength, checkTextLength } from '../textLimits';

export interface Line {
  /** In the pasted text, from 1. */
  readonly lineNumber: number;
  readonly text: string;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Wikipedia puts a flattened copy of a formula, one symbol a line, before its source. */
const FLATTENED_FORMULA = /^[^\\]*(?=\{\\(?:display|text)style)/;

const WORKSPACE_HEADING = /^Workspace \d$/;
const VARIABLE_LINE = /^\S+ =/;
const LABELLED_LINE = /^[^a-z%#/*][^:=%#'"]*: /;

function readLines(text: string, choose: Choose): Line[] {
  checkTextLength(text.length);
  const sourceLines = text.replace(FLATTENED_FORMULA, '').split(LINE_BREAK);
  checkLineCount(sourceLines.length);
  return sourceLines.flatMap((sourceLine, index) => {
    const lineNumber = index + 1;
    readAtLine(lineNumber, () => checkLineLength(sourceLine.length));
    const line = normalizeText(resolveAmbiguities(sourceLine, TYPOGRAPHIC_AMBIGUITIES, choose));
    return line === '' ? [] : [{ lineNumber, text: line }];
  });
}

/** The exported text of an overlay has a heading above each workspace. */
function selectWorkspace(lines: Line[], choose: Choose): Line[] {
  const starts = lines.flatMap(({ text }, index) => (WORKSPACE_HEADING.test(text) ? [index] : []));
  if (starts[0] !== 0) return lines;
  const sections = starts.map((start, index) => lines.slice(start + 1, starts[index + 1]));
  return choose('workspace', 'The text holds several workspaces.', sections);
}

/** The app's own text is an expression, its variables, and remarks from a "Label: …" line on. */
function countLinesBeforeRemarks(texts: readonly string[]): number {
  const index = 1 + texts.slice(1).findIndex((text) => !VARIABLE_LINE.test(text));
  const hasRemarks =
    index > 0 &&
    !/[=:]/.test(texts[0]) &&
    LABELLED_LINE.test(texts[index]) &&
    !texts.slice(index).some((text) => VARIABLE_LINE.test(text));
  return hasRemarks ? index : texts.length;
}

/** Splits `text` into lines of plain characters, without the blank ones. */
export function splitLines(text: string, choose: Choose): { lines: Line[]; remarks: string[] } {
  const lines = selectWorkspace(readLines(text, choose), choose);
  const texts = lines.map((line) => line.text);
  const lineCount = countLinesBeforeRemarks(texts);
  return { lines: lines.slice(0, lineCount), remarks: texts.slice(lineCount) };
}
