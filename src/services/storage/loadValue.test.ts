import * as v from 'valibot';

import { createMemoryStore } from '@/dev/memoryStore';

import { loadValue } from './loadValue';
import { recoverItems } from './recovery';

const DEFINITION = {
  key: 'numbers',
  schema: v.array(v.number()),
  defaultValue: [0],
  recoverValue: (data: unknown) => recoverItems(v.number(), data),
};

it('loads the default value of a missing key', async () => {
  expect(await loadValue(createMemoryStore(), DEFINITION)).toEqual({
    status: 'loaded',
    value: [0],
  });
});

it('loads valid data', async () => {
  const storage = createMemoryStore({ numbers: '{"version":1,"data":[1,2]}' });
  expect(await loadValue(storage, DEFINITION)).toEqual({ status: 'loaded', value: [1, 2] });
});

it('keeps the valid items of partly invalid data', async () => {
  const storage = createMemoryStore({ numbers: '{"version":1,"data":[1,"x",2]}' });
  expect(await loadValue(storage, DEFINITION)).toMatchObject({ status: 'invalid', value: [1, 2] });
});

it.each([
  ['truncated JSON', '{"version":1,"da'],
  ['empty text', ''],
  ['a value without an envelope', '[1,2]'],
  ['a newer version', '{"version":2,"data":[1]}'],
])('falls back to the default value for %s', async (_, storedText) => {
  const storage = createMemoryStore({ numbers: storedText });
  expect(await loadValue(storage, DEFINITION)).toEqual({
    status: 'invalid',
    value: [0],
    storedText,
  });
});

it('falls back to the default value when the read fails', async () => {
  const storage = createMemoryStore();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  expect(await loadValue(storage, DEFINITION)).toEqual({ status: 'readFailed', value: [0] });
});
