import type { EditorNode, Row } from './nodes';
import { CLOSE_BRACKET, OPEN_BRACKET } from './tokens';

/** A null index is a missing partner, which is implied at the row's edge. */
interface BracketPair {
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
  for (let index = 0; index < row.length; index++) {
    switch (row[index].type) {
      case 'openBracket':
      case 'function':
        openIndices.push(index);
        break;
      case 'closeBracket':
        pairs.push({ openIndex: openIndices.pop() ?? null, closeIndex: index });
        break;
      default:
        break;
    }
  }
  for (let index = openIndices.length - 1; index >= 0; index--) {
    pairs.push({ openIndex: openIndices[index], closeIndex: null });
  }
  return pairs;
}

/** Tells whether an opening bracket before `endIndex` has no partner in `row`. */
export function hasUnclosedBracket(row: Row, endIndex = row.length): boolean {
  return matchBrackets(row).some(
    ({ openIndex, closeIndex }) =>
      closeIndex === null && openIndex !== null && openIndex < endIndex,
  );
}

/** Adds the partners that are implied at the row's edges. */
export function balanceBrackets(row: Row): Row {
  const pairs = matchBrackets(row);
  return [
    ...pairs.filter(({ openIndex }) => openIndex === null).map(() => OPEN_BRACKET),
    ...row,
    ...pairs.filter(({ closeIndex }) => closeIndex === null).map(() => CLOSE_BRACKET),
  ];
}

export function wrapInBrackets(row: Row): Row {
  return [OPEN_BRACKET, ...balanceBrackets(row), CLOSE_BRACKET];
}
