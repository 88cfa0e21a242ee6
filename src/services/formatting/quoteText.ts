import truncate from 'lodash/truncate';

/** In characters. Keeps a message that quotes the user's input within a toast. */
const MAX_QUOTE_LENGTH = 24;

export function quoteText(text: string): string {
  return `“${truncate(text, { length: MAX_QUOTE_LENGTH, omission: '…' })}”`;
}
