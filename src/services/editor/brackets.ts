import type { EditorNode, Row } from './nodes';

/** A null index is a missing partner, which is implied at the row's edge. */
export interface BracketPair {
  readonly openIndex: number | null;
  readonly closeIndex: number | null;
}

/** A function token includes its opening bracket. */
export function isOpeningBracket(node: EditorNode | undefined): boolean {
  return node?.type === 'openBracket' || node?.type === 'function';
}

/** Pairs the brackets of one row, each pair before the pairs that enclose it. */
export function matchBrackets(row: Row): BracketPair[] {
  const pairs: BracketPair[] = [];
  const openIndices: number[] = [];
  row.forEach((node, index) => {
    if (isOpeningBracket(node)) {
      openIndices.push(index);
    } else if (node.type === 'closeBracket') {
      pairs.push({ openIndex: openIndices.pop() ?? null, closeIndex: index });
    }
  });
  for (const openIndex of openIndices.reverse()) {
    pairs.push({ openIndex, closeIndex: null });
  }
  return pairs;
}
