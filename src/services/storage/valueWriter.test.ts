import * as v from 'valibot';

import { createMemoryStore } from '@/dev/memoryStore';

import { createValueWriter } from './valueWriter';

const DEFINITION = { key: 'count', schema: v.number(), defaultValue: 0 };
const ENCODED_SEVEN = '{"version":1,"data":7}';
const LOADED = { status: 'loaded', value: 0 } as const;
const INVALID = { status: 'invalid', value: 0, storedText: '{"ver' } as const;
const READ_FAILED = { status: 'readFailed', value: 0 } as const;

it('writes the value in a versioned envelope, without a backup', async () => {
  const storage = createMemoryStore();
  await createValueWriter(storage, DEFINITION, LOADED)(7);
  expect(storage.items).toEqual({ count: ENCODED_SEVEN });
});

it('applies the size limit of the definition', async () => {
  const storage = createMemoryStore();
  const limitSize = (count: number) => Math.min(count, 7);
  await createValueWriter(storage, { ...DEFINITION, limitSize }, LOADED)(9);
  expect(storage.items.count).toBe(ENCODED_SEVEN);
});

it('backs up invalid text before it overwrites it', async () => {
  const storage = createMemoryStore({ count: INVALID.storedText });
  await createValueWriter(storage, DEFINITION, INVALID)(7);
  expect(storage.items).toEqual({ count: ENCODED_SEVEN, 'count:backup': INVALID.storedText });
});

it('does not overwrite invalid text when its backup fails', async () => {
  const storage = createMemoryStore({ count: INVALID.storedText });
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(createValueWriter(storage, DEFINITION, INVALID)(7)).rejects.toThrow('disk full');
  expect(storage.items).toEqual({ count: INVALID.storedText });
});

it('backs up what a second read returns after a failed read, and only once', async () => {
  const storage = createMemoryStore({ count: 'original' });
  const writeValue = createValueWriter(storage, DEFINITION, READ_FAILED);
  await writeValue(6);
  await writeValue(7);
  expect(storage.items).toEqual({ count: ENCODED_SEVEN, 'count:backup': 'original' });
});

it('overwrites a value that fails to read twice', async () => {
  const storage = createMemoryStore({ count: 'original' });
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('row too big'));
  await createValueWriter(storage, DEFINITION, READ_FAILED)(7);
  expect(storage.items).toEqual({ count: ENCODED_SEVEN });
});
