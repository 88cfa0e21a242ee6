import { resolveAmbiguities, TYPOGRAPHIC_AMBIGUITIES } from '../notation/ambiguities';
import { normalizeText } from '../notation/normalizeText';
import type { Choose } from '../readings';
import { readAtLine } from '../textError';
import { checkLimit } from '../textLimits';

export interface Line {
  /** In the pasted text, from 1. */
  readonly lineNumber: number;
  readonly text: string;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Wikipedia puts a flattened copy of a formula, one symbol a line, before its source. */
const FLATTENED_FORMULA = /^[^\\]*(?=\{\\(?:display|text)style)/;

/** MATLAB's block comment and Python's docstring. An unclosed one runs to the end of the text. */
const BLOCK_COMMENT = /%\{(?=\s)[\s\S]*?(?:%\}|$)|(?:"""|^'''|\n''')[\s\S]*?(?:"""|'''|$)/g;

const WORKSPACE_HEADING = /^Workspace \d$/;
const VARIABLE_LINE = /^\S+ =/;
const LABELLED_LINE = /^[^a-z%#/*][^:=%#'"]*: /;

/** Rewrites the text of each line, and drops the lines that become blank. */
export function mapLines(lines: readonly Line[], rewrite: (text: string) => string): Line[] {
  return lines.flatMap(({ lineNumber, text }) => {
    const result = readAtLine(lineNumber, () => rewrite(text)).trim();
    return result === '' ? [] : { lineNumber, text: result };
  });
}

function readLines(source: string, choose: Choose): Line[] {
  checkLimit('textLength', source.length);
  const texts = source
    .replace(FLATTENED_FORMULA, '')
    .replace(BLOCK_COMMENT, (comment) => comment.replace(/.+/g, ''))
    .split(LINE_BREAK);
  checkLimit('lineCount', texts.length);
  const lines = texts.map((text, index) => ({ lineNumber: index + 1, text }));
  return mapLines(lines, (text) => {
    checkLimit('lineLength', text.length);
    return normalizeText(resolveAmbiguities(text, TYPOGRAPHIC_AMBIGUITIES, choose));
  });
}

/** The exported text of an overlay has a heading above each workspace. */
function selectWorkspace(lines: Line[], choose: Choose): Line[] {
  const starts = lines.flatMap(({ text }, index) => (WORKSPACE_HEADING.test(text) ? [index] : []));
  if (starts[0] !== 0) return lines;
  const sections = starts.map((start, index) => lines.slice(start + 1, starts[index + 1]));
  return choose('workspace', 'The text holds several workspaces.', sections);
}

/** The app's own text is an expression, its variables, and a footer from a "Label: …" line on. */
function findFooterIndex(texts: readonly string[]): number {
  const index = 1 + texts.slice(1).findIndex((text) => !VARIABLE_LINE.test(text));
  const hasFooter =
    index > 0 &&
    !/[=:]/.test(texts[0]) &&
    LABELLED_LINE.test(texts[index]) &&
    !texts.slice(index).some((text) => VARIABLE_LINE.test(text));
  return hasFooter ? index : texts.length;
}

/** Splits `text` into lines of plain characters, without the blank ones. */
export function splitLines(text: string, choose: Choose): { lines: Line[]; footerLines: string[] } {
  const lines = selectWorkspace(readLines(text, choose), choose);
  const texts = lines.map((line) => line.text);
  const footerIndex = findFooterIndex(texts);
  return { lines: lines.slice(0, footerIndex), footerLines: texts.slice(footerIndex) };
}
