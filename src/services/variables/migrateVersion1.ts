/** Converts the parts of version 1 data. A damaged part stays damaged, for its schema to reject. */
import * as v from 'valibot';

import { convertFromDoubles, createExactValue } from '../math/decimal/decimalValue';
import { getFields, mapItems } from '../storage/recovery';

const complexSchema = v.object({ re: v.number(), im: v.number() });

export function migrateValue(data: unknown): unknown {
  return v.is(complexSchema, data) ? convertFromDoubles(data) : data;
}

function migrateNode(data: unknown): unknown {
  const node = getFields(data);
  if (node.type === 'recalled') return { ...node, value: migrateValue(node.value) };
  return node.slots ? { ...node, slots: mapItems(node.slots, migrateRow) } : data;
}

function migrateRow(data: unknown): unknown {
  return mapItems(data, migrateNode);
}

function migrateSlider(data: unknown): unknown {
  const { value, ...fields } = getFields(data);
  if (typeof value !== 'number') return data;
  return {
    ...fields,
    kind: 'number',
    value: createExactValue(value),
    scale: 'linear',
    isRangeTyped: false,
  };
}

/** Converts the `row` and `sliders` of a workspace, a snapshot or a history entry. */
export function migrateExpression(data: unknown): Record<string, unknown> {
  const { row, sliders, ...fields } = getFields(data);
  return { ...fields, row: migrateRow(row), variables: mapItems(sliders, migrateSlider) };
}
