import takeWhile from 'lodash/takeWhile';

/** Returns the length of `text` in UTF-8. */
export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns the longest prefix of `items` whose JSON array takes at most `maxBytes`. */
export function takeWithinBytes<Item>(items: readonly Item[], maxBytes: number): Item[] {
  // The opening bracket, then each item with its comma or the closing bracket.
  let byteCount = 1;
  return takeWhile(items, (item) => {
    byteCount += getByteLength(JSON.stringify(item)) + 1;
    return byteCount <= maxBytes;
  });
}
