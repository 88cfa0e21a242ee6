import type { ZodType } from 'zod';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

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
