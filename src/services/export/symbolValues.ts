import flatMap from 'lodash/flatMap';

import { PHYSICAL_CONSTANTS } from '../constants/catalogue';
import { formatConstantValue } from '../constants/formatConstantValue';
import { isStructure, type Row, type Token } from '../editor/nodes';
import { parseSymbolId } from '../editor/symbols';
import { formatWithPrefix } from '../formatting/siPrefix';
import type { Slider } from '../variables/sliders/slider';

export interface SymbolValue {
  readonly token: Token;
  readonly valueText: string;
}

/** Shows a typed value in full, so that a reader can reproduce the result. */
const SIGNIFICANT_DIGITS = 14;

export function formatParameterValue(value: number): string {
  return formatWithPrefix(value, SIGNIFICANT_DIGITS);
}

function listConstantIds(row: Row): string[] {
  // Hermes limits nested calls through built-ins, which lodash's `flatMap` is not.
  return flatMap(row, (node) => {
    if (isStructure(node)) return listConstantIds(node.slots.flat());
    return node.type === 'constant' ? [node.id] : [];
  });
}

/** Lists the parameters in `sliders`, then the physical constants in `row`. */
export function listSymbolValues(row: Row, sliders: readonly Slider[]): SymbolValue[] {
  const constantIds = listConstantIds(row);
  const constants = PHYSICAL_CONSTANTS.filter(({ id }) => constantIds.includes(id));
  return [
    ...sliders.map(({ symbolId, value }) => ({
      token: parseSymbolId(symbolId),
      valueText: formatParameterValue(value),
    })),
    ...constants.map((constant) => ({
      token: { type: 'constant', id: constant.id } as const,
      valueText: formatConstantValue(constant),
    })),
  ];
}
