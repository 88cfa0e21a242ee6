import omit from 'lodash/omit';

import { createMemoryStore } from '@/dev/memoryStore';

import { openStores, VERSION_1_DATA, VERSION_1_ITEMS } from './openStores';

jest.useFakeTimers();

describe.each(Object.keys(VERSION_1_ITEMS))('the key %s', (key) => {
  const validText = VERSION_1_ITEMS[key];
  const validData = VERSION_1_DATA[key];

  describe.each([
    ['truncated JSON', validText.slice(0, -2)],
    ['a wrong shape', JSON.stringify({ version: 1, data: [{ row: 7 }] })],
    ['a newer version', JSON.stringify({ version: 2, data: validData })],
  ])('with %s', (_, invalidText) => {
    const items = { ...VERSION_1_ITEMS, [key]: invalidText };

    it('loads its default value', async () => {
      const { values } = await openStores(createMemoryStore(items));
      const { values: defaultValues } = await openStores(createMemoryStore());
      expect(values[key]).toEqual(defaultValues[key]);
    });

    it('does not affect the other keys', async () => {
      const { values } = await openStores(createMemoryStore(items));
      expect(omit(values, key)).toEqual(omit(VERSION_1_DATA, key));
    });

    it('is backed up before it is overwritten', async () => {
      const storage = createMemoryStore(items);
      const { saveValue } = await openStores(storage);
      await saveValue(key, validData);
      expect(storage.items).toEqual({ ...VERSION_1_ITEMS, [`${key}:backup`]: invalidText });
    });
  });

  it('is backed up before it is overwritten after a failed read', async () => {
    const storage = createMemoryStore(VERSION_1_ITEMS);
    const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
    const { saveValue } = await openStores(storage);
    getItem.mockRestore();
    await saveValue(key, validData);
    expect(storage.items[`${key}:backup`]).toBe(validText);
  });

  it('is written with the next change after a failed write', async () => {
    const storage = createMemoryStore();
    const { saveValue } = await openStores(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await saveValue(key, validData);
    const otherKey = key === 'memory' ? 'settings' : 'memory';
    await saveValue(otherKey, VERSION_1_DATA[otherKey]);
    expect(storage.items[key]).toBe(validText);
  });
});
