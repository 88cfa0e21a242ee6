import type { Row } from '@/src/services/editor/nodes';
import { parseExpressionText } from '@/src/services/text/parseExpressionText';

/** Converts `text` to an editor row, with a bare `log` as base 10. Throws if it is refused. */
export function parseText(text: string): Row {
  const result = parseExpressionText(text, { bareLog: 'log10' });
  if (result.status !== 'parsed') {
    throw new Error(`parseExpressionText("${text}") returned ${JSON.stringify(result)}`);
  }
  return result.row;
}
