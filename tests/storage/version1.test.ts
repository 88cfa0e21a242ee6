import mapValues from 'lodash/mapValues';

import { createMemoryStore } from '@/dev/memoryStore';

import { openStores, VERSION_1_DATA, VERSION_1_ITEMS } from './openStores';

jest.useFakeTimers();

it('has a fixture for every key that the app reads', async () => {
  const storage = createMemoryStore();
  const getItem = jest.spyOn(storage, 'getItem');
  await openStores(storage);
  expect(getItem.mock.calls.flat().sort()).toEqual(Object.keys(VERSION_1_ITEMS).sort());
});

it('loads version 1 data whole', async () => {
  const { values } = await openStores(createMemoryStore(VERSION_1_ITEMS));
  expect(values).toEqual(VERSION_1_DATA);
});

it('saves version 1 data whole', async () => {
  const storage = createMemoryStore();
  const { saveValue } = await openStores(storage);
  for (const [key, value] of Object.entries(VERSION_1_DATA)) await saveValue(key, value);
  expect(mapValues(storage.items, (text) => JSON.parse(text).data)).toEqual(VERSION_1_DATA);
});
