import mapValues from 'lodash/mapValues';
import { z, type ZodType } from 'zod';

const fieldsSchema = z.record(z.string(), z.unknown()).catch({});

/** Returns the items of `data` that `itemSchema` accepts. */
export function recoverItems<Item>(itemSchema: ZodType<Item>, data: unknown): Item[] {
  if (!Array.isArray(data)) return [];
  return data.flatMap((item) => {
    const result = itemSchema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

/** Returns `defaults`, overridden by each field of `data` that its own schema accepts. */
export function recoverFields<Value extends object>(
  objectSchema: { readonly shape: Readonly<Record<string, ZodType>> },
  data: unknown,
  defaults: Value,
): Value {
  const fields = fieldsSchema.parse(data);
  return mapValues(defaults, (defaultValue, name) =>
    objectSchema.shape[name].catch(defaultValue).parse(fields[name]),
  ) as Value;
}
