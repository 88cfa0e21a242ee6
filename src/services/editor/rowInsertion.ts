import { balanceBrackets, isOpeningBracket, wrapInBrackets } from './brackets';
import { insertAtCursor, splitAtCursor, type SplitRow } from './cursor';
import { leaveName } from './implicitMoves';
import type { EditorState, Row } from './nodes';
import {
  findFactorStart,
  findProductStart,
  isNumberPart,
  isOperandEnd,
  isSuffix,
} from './operands';
import { isOperator, isSign, isSuppliedDegreeSign } from './tokens';

/** Tells whether nothing that binds tighter than addition is adjacent to the cursor. */
function isBetweenTerms({ before, after }: SplitRow): boolean {
  const previous = before.at(-1);
  const next = after.at(0);
  const isAfterAddition = isOperator(previous, '+') && isOperandEnd(before.at(-2));
  return (
    (!previous || isOpeningBracket(previous) || isAfterAddition) &&
    (!next || next.type === 'closeBracket' || isSign(next))
  );
}

/** Tells whether the rows would read as one number, a mixed number or a subscripted name. */
function isAmbiguousJoin(left: Row, right: Row): boolean {
  const startsWithNumber = isNumberPart(right, 0);
  return isNumberPart(left, left.length - 1)
    ? startsWithNumber || right.at(0)?.type === 'fraction'
    : startsWithNumber && left.at(-1)?.type === 'symbol';
}

function needsBrackets(row: Row, splitRow: SplitRow): boolean {
  const hasOperator = findProductStart(row, row.length) > 0;
  if (hasOperator) {
    return !isBetweenTerms(splitRow);
  }
  const { before, after } = splitRow;
  const isPrimary = findFactorStart(row, row.length) === 0 && !isSuffix(row.at(-1));
  return (
    isAmbiguousJoin(before, row) ||
    isAmbiguousJoin(row, after) ||
    (isSuffix(after[0]) && !isSuppliedDegreeSign(after[0]) && !isPrimary)
  );
}

/** Inserts `row` as one operand, in brackets where its neighbours would change its meaning. */
export function insertRow(state: EditorState, row: Row): EditorState {
  const targetState = leaveName(state);
  const nodes = balanceBrackets(row);
  return insertAtCursor(
    targetState,
    needsBrackets(nodes, splitAtCursor(targetState)) ? wrapInBrackets(nodes) : nodes,
  );
}
