import { TextError } from './textError';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../editor/limits';

/** In characters. Leaves room for the editor's longest row, written with the longest names. */
const MAX_TEXT_LENGTH = 20 * MAX_NODE_COUNT;

/** Bounds the recursion. Copied text has up to three brackets for each level of the editor. */
const MAX_TEXT_DEPTH = 3 * MAX_DEPTH;

export function checkLength(text: string): void {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new TextError(`The text is too long: the limit is ${MAX_NODE_COUNT} symbols.`);
  }
}

export function checkDepth(depth: number): void {
  if (depth > MAX_TEXT_DEPTH) {
    throw new TextError(`The text is nested too deeply: the limit is ${MAX_DEPTH} levels.`);
  }
}
