import type { Row } from '@/src/services/editor/nodes';
import { type ParsedText, parseExpressionText } from '@/src/services/text/parseExpressionText';
import type { Destination } from '@/src/services/text/textScope';

import { serializeEditorState } from './serializeEditorState';

function serializeRow(row: Row): string {
  return serializeEditorState({ row, cursor: [0] }).slice(1);
}

function serializeParsedText({ row, assignments }: ParsedText): string {
  const definitions = assignments.map((item) => `${item.symbolId} = ${serializeRow(item.row)}`);
  return [serializeRow(row), ...definitions].join('; ');
}

/**
 * Returns the row that `text` pastes as, with slots in square brackets, and then its assignments.
 * Throws if Paste refuses it or asks.
 */
export function serializePastedText(text: string, destination?: Partial<Destination>): string {
  const result = parseExpressionText(text, destination);
  if (result.status !== 'parsed')
    throw new Error(`"${text}" is ${result.status}: ${result.message}`);
  return serializeParsedText(result);
}

/** Returns the question that Paste asks about `text`, with each reading serialized, or null. */
export function getPasteQuestion(text: string) {
  const result = parseExpressionText(text);
  if (result.status !== 'ambiguous') return null;
  const readings = result.readings.map(({ value }) => serializeParsedText(value));
  return { message: result.message, readings };
}

/** Returns the message with which `text` is refused, or null if it is not. */
export function getPasteError(text: string): string | null {
  const result = parseExpressionText(text);
  return result.status === 'error' ? result.message : null;
}
