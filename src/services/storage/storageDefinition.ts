/** What a storage key holds, and how its value becomes versioned JSON and back. */
import takeWhile from 'lodash/takeWhile';
import * as v from 'valibot';

export const STORAGE_VERSION = 2;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StorageDefinition<Value> {
  readonly key: string;
  readonly schema: v.GenericSchema<unknown, Value>;
  readonly defaultValue: Value;
  /** Converts the data of a version 1 envelope, which may be damaged. Absent: it is unchanged. */
  readonly migrateVersion1?: (data: unknown) => unknown;
  /** Returns the valid parts of `data`, which `schema` rejected. Absent: `defaultValue` is used. */
  readonly recoverValue?: (data: unknown) => Value;
  /** Returns the data to write for `value`, within the key's size limit. Absent: `value` itself. */
  readonly encodeData?: (value: Value) => unknown;
}

/**
 * A 'damaged' value holds only what could be recovered. An 'unreadable' one is the default, and the
 * stored text may well be intact: its read failed, or a newer version of the app wrote it.
 */
export type LoadStatus = 'loaded' | 'damaged' | 'unreadable';

export interface LoadResult<Value> {
  readonly status: LoadStatus;
  readonly value: Value;
}

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.unknown(),
});

export function encodeValue<Value>(definition: StorageDefinition<Value>, value: Value): string {
  const data = definition.encodeData?.(value) ?? value;
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

export function decodeValue<Value>(
  { schema, migrateVersion1, recoverValue, defaultValue }: StorageDefinition<Value>,
  text: string,
): LoadResult<Value> {
  try {
    const envelope = v.parse(envelopeSchema, JSON.parse(text));
    if (envelope.version > STORAGE_VERSION) return { status: 'unreadable', value: defaultValue };
    const data =
      envelope.version === 1 && migrateVersion1 ? migrateVersion1(envelope.data) : envelope.data;
    const result = v.safeParse(schema, data);
    if (result.success) return { status: 'loaded', value: result.output };
    return { status: 'damaged', value: recoverValue?.(data) ?? defaultValue };
  } catch {
    return { status: 'damaged', value: defaultValue };
  }
}

/** Returns the length of the JSON of `data` in UTF-8. */
export function countJsonBytes(data: unknown): number {
  return new TextEncoder().encode(JSON.stringify(data)).length;
}

/** Returns the longest prefix of `items` whose JSON array takes at most `maxBytes`. */
export function takeWithinBytes<Item>(items: readonly Item[], maxBytes: number): Item[] {
  // The opening bracket, then each item with its comma or the closing bracket.
  let byteCount = 1;
  return takeWhile(items, (item) => {
    byteCount += countJsonBytes(item) + 1;
    return byteCount <= maxBytes;
  });
}
