import omit from 'lodash/omit';

import { createMemoryStore } from '@/dev/memoryStore';
import { failReads } from '@/tests/support/storageFaults';

import { createFixtureItems, openStores } from './openStores';
import version2 from './version2.json';

jest.useFakeTimers();

const ITEMS = createFixtureItems(version2);

async function loadValues(items: Record<string, string>) {
  return (await openStores(createMemoryStore(items))).values;
}

describe.each(Object.keys(ITEMS))('the key %s', (key) => {
  describe.each([
    ['truncated JSON', ITEMS[key].slice(0, -2)],
    ['a wrong shape', JSON.stringify({ version: 2, data: [{ row: 7 }] })],
    ['a wrong version 1 shape', JSON.stringify({ version: 1, data: [{ row: 7 }] })],
  ])('with %s', (_description, damagedText) => {
    const items = { ...ITEMS, [key]: damagedText };

    it('loads its default value', async () => {
      expect((await loadValues(items))[key]).toEqual((await loadValues({}))[key]);
    });

    it('does not affect the other keys', async () => {
      expect(omit(await loadValues(items), key)).toEqual(omit(await loadValues(ITEMS), key));
    });

    it('is backed up before it is overwritten', async () => {
      const storage = createMemoryStore(items);
      const { saveValue } = await openStores(storage);
      await saveValue(key, (await loadValues(ITEMS))[key]);
      expect(storage.items).toEqual({ ...ITEMS, [`${key}:backup`]: damagedText });
    });
  });

  it('is not written while it is unreadable', async () => {
    const storage = createMemoryStore({ [key]: 'unread text' });
    failReads(storage, key);
    const { saveValue } = await openStores(storage);
    await saveValue(key, (await loadValues(ITEMS))[key]);
    expect(storage.items).toEqual({ [key]: 'unread text', [`${key}:interim`]: ITEMS[key] });
  });

  it('is written with the next change after a failed write', async () => {
    const values = await loadValues(ITEMS);
    const storage = createMemoryStore();
    const { saveValue } = await openStores(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await saveValue(key, values[key]);
    const otherKey = key === 'memory' ? 'settings' : 'memory';
    await saveValue(otherKey, values[otherKey]);
    expect(storage.items[key]).toBe(ITEMS[key]);
  });
});
