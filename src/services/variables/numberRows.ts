import { findLiveValue } from './liveValue';
import type { Row } from '../editor/nodes';
import { isNumberPart } from '../editor/operands';
import { isSign } from '../editor/tokens';
import { type DecimalValue, isRealDouble } from '../math/decimal/decimalValue';
import { parseExpressionText } from '../text/parseExpressionText';

/** Tells whether `row` is one typed number, with any sign, exponent and SI prefix. */
export function isPlainNumber(row: Row): boolean {
  return row.every((node, index) => isNumberPart(row, index) || (index === 0 && isSign(node)));
}

/** Returns the value of a row that is one typed or recalled number, and otherwise null. */
export function findPlainNumber(row: Row): DecimalValue | null {
  if (row.length === 1 && row[0].type === 'recalled') return row[0].value;
  return isPlainNumber(row) ? findLiveValue(row, [], 'rad') : null;
}

/** Returns the row with which a number opens in the editor. A slider's formula starts empty. */
export function createEditableRow(value: DecimalValue): Row {
  if (isRealDouble(value)) return [];
  const result = parseExpressionText(`${value.re}+${value.im}j`.replace('+-', '-'));
  return result.status === 'parsed' ? result.row : [];
}
