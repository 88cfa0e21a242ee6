import type { ZodType } from 'zod';

/** Describes the value under one storage key. */
export interface StorageDefinition<Value> {
  readonly key: string;
  readonly schema: ZodType<Value>;
  readonly defaultValue: Value;
  /** Returns the valid parts of `data`, which `schema` rejected. Absent: `defaultValue` is used. */
  readonly recoverValue?: (data: unknown) => Value;
  /** Returns the part of `value` that fits the key's size limit. Absent: all of it is written. */
  readonly limitSize?: (value: Value) => Value;
}
