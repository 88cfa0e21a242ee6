import map from 'lodash/map';
import mapValues from 'lodash/mapValues';
import * as v from 'valibot';

/** Returns the fields of `data`, or none if it is no object. */
export function getFields(data: unknown): Record<string, unknown> {
  return v.parse(v.fallback(v.record(v.string(), v.unknown()), {}), data);
}

/** Maps the items of `data`. Anything but an array is returned as it is, for a schema to reject. */
export function mapItems(data: unknown, mapItem: (item: unknown) => unknown): unknown {
  return Array.isArray(data) ? map(data, mapItem) : data;
}

/** Returns the items of `data` that `itemSchema` accepts. */
export function recoverItems<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
  data: unknown,
): Item[] {
  if (!Array.isArray(data)) return [];
  return data.flatMap((item) => {
    const result = v.safeParse(itemSchema, item);
    return result.success ? [result.output] : [];
  });
}

/** Returns `defaults`, overridden by each field of `data` that its own schema accepts. */
export function recoverFields<Value extends object>(
  schemas: v.ObjectEntries,
  data: unknown,
  defaults: Value,
): Value {
  const fields = getFields(data);
  return mapValues(defaults, (defaultValue, name) =>
    v.parse(v.fallback(schemas[name], defaultValue), fields[name]),
  ) as Value;
}
