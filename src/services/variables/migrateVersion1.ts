/** Converts the parts of version 1 data. A damaged part stays damaged, for its schema to reject. */
import * as v from 'valibot';

import { convertFromDoubles, createExactValue } from '../math/decimal/decimalValue';
import { getFields, mapItems } from '../storage/recovery';

const complexSchema = v.object({ re: v.number(), im: v.number() });
const sliderSchema = v.object({ value: v.number(), min: v.number(), max: v.number() });

/** Significant digits of a limit that version 1 fitted to a value. */
const FITTED_LIMIT_PRECISION = 12;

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

/**
 * Version 1 did not record whether a range was typed. Its own ranges ran from 0 to 10, or from 0 to
 * ten times a typed value.
 */
function isTypedRange({ value, min, max }: v.InferOutput<typeof sliderSchema>): boolean {
  const automaticLimits = [10, Number((10 * value).toPrecision(FITTED_LIMIT_PRECISION))];
  return !automaticLimits.some((limit) => min === Math.min(0, limit) && max === Math.max(0, limit));
}

function migrateSlider(data: unknown): unknown {
  if (!v.is(sliderSchema, data)) return data;
  return {
    ...data,
    kind: 'number',
    value: createExactValue(data.value),
    scale: 'linear',
    isRangeTyped: isTypedRange(data),
  };
}

/** Converts the `row` and `sliders` of a workspace, a snapshot or a history entry. */
export function migrateExpression(data: unknown): Record<string, unknown> {
  const { row, sliders, ...fields } = getFields(data);
  return { ...fields, row: migrateRow(row), variables: mapItems(sliders, migrateSlider) };
}
