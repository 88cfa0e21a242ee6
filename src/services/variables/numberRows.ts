import { computeLiveValue } from './liveValue';
import { assignNumber, createFormula, type Variable } from './variable';
import type { Row } from '../editor/nodes';
import { formatValue } from '../formatting/formatValue';
import type { InputNotation } from '../formatting/parseNumberInput';
import { isRealDouble } from '../math/decimal/decimalValue';
import { runToCompletion } from '../scheduling/task';
import { parseExpressionText } from '../text/parseExpressionText';
import { isPlainNumber } from '../text/rows/rowBuilders';

/** The most that a result shows. The variable keeps its other digits until the row is edited. */
const EDITABLE_DIGIT_COUNT = 15;

function getNotation(row: Row): InputNotation {
  if (row.some(({ type }) => type === 'prefix')) return 'prefix';
  return row.some(({ type }) => type === 'exponentMarker') ? 'exponent' : 'plain';
}

/** Gives `row` to the letter of `variable`: one typed or recalled number as such, else as a formula. */
export function assignRow(variable: Variable, row: Row): Variable {
  if (row.length === 1 && row[0].type === 'recalled') return assignNumber(variable, row[0].value);
  const value = isPlainNumber(row) && runToCompletion(computeLiveValue(row, [], 'rad'));
  return value
    ? assignNumber(variable, value, getNotation(row))
    : createFormula(variable.symbolId, row);
}

/** Returns the row with which `variable` opens in the editor. A slider's formula starts empty. */
export function getEditableRow(variable: Variable): Row {
  if (variable.kind === 'formula') return variable.row;
  if (isRealDouble(variable.value)) return [];
  const result = parseExpressionText(formatValue(variable.value, EDITABLE_DIGIT_COUNT));
  return result.status === 'parsed' ? result.row : [];
}
