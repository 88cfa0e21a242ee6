import { TextError } from './textError';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../editor/limits';

const TOO_MANY_SYMBOLS = `too long: the limit is ${MAX_NODE_COUNT} symbols`;

/** Each maximum bounds the work or the recursion, and admits any text that Copy writes. */
const LIMITS = {
  textLength: { max: 100_000, cause: 'too long: the limit is 100,000 characters' },
  lineCount: { max: 1000, cause: 'too long: the limit is 1,000 lines' },
  statementCount: { max: 300, cause: 'too long: the limit is 300 statements' },
  lineLength: { max: 20 * MAX_NODE_COUNT, cause: TOO_MANY_SYMBOLS },
  // A node of a row can come with a * and a pair of brackets.
  lexemeCount: { max: 4 * MAX_NODE_COUNT, cause: TOO_MANY_SYMBOLS },
  // A level of the editor can come with three pairs of brackets.
  depth: { max: 3 * MAX_DEPTH, cause: `nested too deeply: the limit is ${MAX_DEPTH} levels` },
};

export function checkLimit(name: keyof typeof LIMITS, value: number): void {
  if (value > LIMITS[name].max) throw new TextError(`The text is ${LIMITS[name].cause}.`);
}
