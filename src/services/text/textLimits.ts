import { TextError } from './textError';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../editor/limits';

/** In characters. Leaves room for the editor's longest row, written with the longest names. */
const MAX_LINE_LENGTH = 20 * MAX_NODE_COUNT;

/** In characters. Leaves room for the most formulas that a workspace holds. */
const MAX_TEXT_LENGTH = 100_000;

const MAX_LINE_COUNT = 1000;

/** Leaves room to assign each variable of a workspace several times. */
const MAX_STATEMENT_COUNT = 300;

/** Bounds the work. Each node of a row can come with a * and a pair of brackets in the text. */
const MAX_LEXEME_COUNT = 4 * MAX_NODE_COUNT;

/** Bounds the recursion. Copied text has up to three brackets for each level of the editor. */
const MAX_TEXT_DEPTH = 3 * MAX_DEPTH;

function createLimitCheck(max: number, message: string): (count: number) => void {
  return (count) => {
    if (count > max) throw new TextError(message);
  };
}

const TOO_LONG_MESSAGE = `The text is too long: the limit is ${MAX_NODE_COUNT} symbols.`;

export const checkTextLength = createLimitCheck(
  MAX_TEXT_LENGTH,
  `The text is too long: the limit is ${MAX_TEXT_LENGTH} characters.`,
);
export const checkLineCount = createLimitCheck(
  MAX_LINE_COUNT,
  `The text is too long: the limit is ${MAX_LINE_COUNT} lines.`,
);
export const checkStatementCount = createLimitCheck(
  MAX_STATEMENT_COUNT,
  `The text is too long: the limit is ${MAX_STATEMENT_COUNT} statements.`,
);
export const checkLineLength = createLimitCheck(MAX_LINE_LENGTH, TOO_LONG_MESSAGE);
export const checkLexemeCount = createLimitCheck(MAX_LEXEME_COUNT, TOO_LONG_MESSAGE);
export const checkDepth = createLimitCheck(
  MAX_TEXT_DEPTH,
  `The text is nested too deeply: the limit is ${MAX_DEPTH} levels.`,
);
