import type { Row } from '@/src/services/editor/nodes';
import { parseExpressionText } from '@/src/services/text/parseExpressionText';

/** Converts `text` to an editor row, in its first reading: `log` is base 10. Throws if it is refused. */
export function parseText(text: string): Row {
  const result = parseExpressionText(text);
  if (result.status === 'error') {
    throw new Error(`parseExpressionText("${text}") returned ${JSON.stringify(result)}`);
  }
  return result.status === 'parsed' ? result.row : result.readings[0].value.row;
}
