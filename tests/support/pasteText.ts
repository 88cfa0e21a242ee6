import { parseExpressionText } from '@/src/services/text/parseExpressionText';

import { parseText } from './parseText';
import { serializeEditorState } from './serializeEditorState';

/** Returns the row that `text` pastes as, with slots in square brackets. */
export function serializePastedText(text: string): string {
  return serializeEditorState({ row: parseText(text), cursor: [0] }).slice(1);
}

/** Returns the message with which `text` is refused, or null if it is accepted. */
export function getPasteError(text: string): string | null {
  const result = parseExpressionText(text);
  return result.status === 'error' ? result.message : null;
}
