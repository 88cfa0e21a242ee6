import flatMap from 'lodash/flatMap';
import uniqBy from 'lodash/uniqBy';

import { PHYSICAL_CONSTANTS } from '../constants/catalogue';
import { formatConstantValue } from '../constants/formatConstantValue';
import { isStructure, type Row, type Token } from '../editor/nodes';
import { parseSymbolId } from '../editor/symbols';
import { getFormulas } from '../expression/resolve/definitions';
import { formatValue } from '../formatting/formatValue';
import { formatWithPrefix } from '../formatting/siPrefix';
import { createDecimal, PRECISION } from '../math/decimal/decimal';
import { type DecimalValue, isRealDouble } from '../math/decimal/decimalValue';
import { formatRecalledValue } from '../typesetting/recalledValue';
import type { Variable } from '../variables/variable';

export interface SymbolValue {
  readonly token: Token;
  readonly valueText: string;
}

/** Significant digits of a computed value: the 15 that a result can show, and guard digits. */
const COMPUTED_DIGIT_COUNT = 20;

/** Tells whether `value` is exact, real, and short enough for a double to hold every digit. */
export function isExactDouble(value: DecimalValue): boolean {
  return (
    isRealDouble(value) && value.error === '0' && createDecimal(value.re).equals(Number(value.re))
  );
}

/** Shows a typed value in full, so that a reader can reproduce the result. */
function formatSymbolValue(value: DecimalValue): string {
  return isExactDouble(value)
    ? formatWithPrefix(Number(value.re), createDecimal(value.re).precision())
    : formatValue(value, value.error === '0' ? PRECISION : COMPUTED_DIGIT_COUNT);
}

function listTokens(row: Row): Token[] {
  // Hermes limits nested calls through built-ins, which lodash's `flatMap` is not.
  return flatMap(row, (node) => (isStructure(node) ? listTokens(node.slots.flat()) : node));
}

/** Lists each Ans or stored value among `tokens` that its chip shows rounded. */
function listRoundedValues(tokens: readonly Token[]): SymbolValue[] {
  const values = tokens
    .filter((token) => token.type === 'recalled')
    .filter(({ value }) => formatRecalledValue(value) !== formatValue(value, PRECISION))
    .map((token) => ({ token, valueText: formatSymbolValue(token.value) }));
  return uniqBy(values, 'valueText');
}

/** Lists the numbers among `variables`, then the recalled values and constants in `row` or a formula. */
export function listSymbolValues(row: Row, variables: readonly Variable[]): SymbolValue[] {
  const tokens = [row, ...getFormulas(variables).values()].flatMap(listTokens);
  const constants = PHYSICAL_CONSTANTS.filter(({ id }) =>
    tokens.some((token) => token.type === 'constant' && token.id === id),
  );
  return [
    ...variables
      .filter((variable) => variable.kind === 'number')
      .map(({ symbolId, value }) => ({
        token: parseSymbolId(symbolId),
        valueText: formatSymbolValue(value),
      })),
    ...listRoundedValues(tokens),
    ...constants.map((constant) => ({
      token: { type: 'constant', id: constant.id } as const,
      valueText: formatConstantValue(constant),
    })),
  ];
}
