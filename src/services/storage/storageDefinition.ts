import type { GenericSchema } from 'valibot';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Describes the value under one storage key. */
export interface StorageDefinition<Value> {
  readonly key: string;
  readonly schema: GenericSchema<unknown, Value>;
  readonly defaultValue: Value;
  /** Converts the data of a version 1 envelope, which may be damaged. Absent: it is unchanged. */
  readonly migrateVersion1?: (data: unknown) => unknown;
  /** Returns the valid parts of `data`, which `schema` rejected. Absent: `defaultValue` is used. */
  readonly recoverValue?: (data: unknown) => Value;
  /** Returns the part of `value` that fits the key's size limit. Absent: all of it is written. */
  readonly limitSize?: (value: Value) => Value;
}
