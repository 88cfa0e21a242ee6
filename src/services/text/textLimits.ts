import { TextError } from './textError';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../editor/limits';

/** In characters. Leaves room for the editor's longest row, written with the longest names. */
const MAX_TEXT_LENGTH = 20 * MAX_NODE_COUNT;

/** Bounds the work. Each node of a row can come with a * and a pair of brackets in the text. */
const MAX_LEXEME_COUNT = 4 * MAX_NODE_COUNT;

/** Bounds the recursion. Copied text has up to three brackets for each level of the editor. */
const MAX_TEXT_DEPTH = 3 * MAX_DEPTH;

const TOO_LONG_MESSAGE = `The text is too long: the limit is ${MAX_NODE_COUNT} symbols.`;

export function checkLength(text: string): void {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new TextError(TOO_LONG_MESSAGE);
  }
}

export function checkLexemeCount(lexemeCount: number): void {
  if (lexemeCount > MAX_LEXEME_COUNT) {
    throw new TextError(TOO_LONG_MESSAGE);
  }
}

export function checkDepth(depth: number): void {
  if (depth > MAX_TEXT_DEPTH) {
    throw new TextError(`The text is nested too deeply: the limit is ${MAX_DEPTH} levels.`);
  }
}
