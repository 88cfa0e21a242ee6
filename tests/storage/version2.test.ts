import mapValues from 'lodash/mapValues';

import { createMemoryStore } from '@/dev/memoryStore';
import { evaluateRow } from '@/src/services/expression/evaluateRow';
import { formatValue } from '@/src/services/formatting/formatValue';
import { getActiveInput } from '@/src/services/stores/appStores';

import { createFixtureItems, openStores } from './openStores';
import version2 from './version2.json';

jest.useFakeTimers();

function openFixture() {
  return openStores(createMemoryStore(createFixtureItems(version2)));
}

it('has a fixture for every key that the app reads', async () => {
  const storage = createMemoryStore();
  const getItem = jest.spyOn(storage, 'getItem');
  await openStores(storage);
  const keys = getItem.mock.calls.flat().filter((key) => !/:(interim|backup)$/.test(key));
  expect(keys.sort()).toEqual(Object.keys(version2).sort());
});

it.each(Object.keys(version2))('loads %s without damage', async (key) => {
  expect((await openFixture()).loadStatuses[key]).toBe('loaded');
});

it('evaluates the active workspace through its formulas', async () => {
  const { value } = evaluateRow(getActiveInput((await openFixture()).stores), 'final');
  expect(formatValue(value, 5)).toBe('41.573 + 21.493j');
});

it('writes back exactly the data that it loaded', async () => {
  const { values } = await openFixture();
  const storage = createMemoryStore();
  const { saveValue } = await openStores(storage);
  for (const [key, value] of Object.entries(values)) await saveValue(key, value);
  expect(mapValues(storage.items, (text) => JSON.parse(text))).toEqual(version2);
});
