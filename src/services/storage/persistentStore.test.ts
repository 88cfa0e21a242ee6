import fc from 'fast-check';
import union from 'lodash/union';
import * as v from 'valibot';

import { createMemoryStore } from '@/dev/memoryStore';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { failReads, failWrites } from '@/tests/support/storageFaults';

import { loadPersistentStore } from './persistentStore';
import { encodeValue, type KeyValueStore } from './storageDefinition';
import { updateStore } from './updateStore';
import { createWriteQueue } from './writeQueue';

jest.useFakeTimers();

const DEFINITION = { key: 'numbers', schema: v.array(v.number()), defaultValue: [] as number[] };
const DAMAGED_TEXT = '{"ver';

function encodeNumbers(...numbers: number[]) {
  return encodeValue(DEFINITION, numbers);
}

async function openStore(storage: KeyValueStore) {
  const writeQueue = createWriteQueue(() => {});
  const store = await loadPersistentStore(storage, writeQueue, DEFINITION, (older, newer) =>
    union(older, newer),
  );
  function saveNumber(number: number) {
    updateStore(store, (numbers) => [...numbers, number]);
    return store.saveValue();
  }
  return { ...store, saveNumber };
}

it('starts a missing key from its default value', async () => {
  const store = await openStore(createMemoryStore());
  expect(store.getState()).toBe(DEFINITION.defaultValue);
});

it('writes a change under its key alone', async () => {
  const storage = createMemoryStore({ numbers: encodeNumbers(1) });
  await (await openStore(storage)).saveNumber(2);
  expect(storage.items).toEqual({ numbers: encodeNumbers(1, 2) });
});

it('loads a key whose first read fails', async () => {
  const storage = createMemoryStore({ numbers: encodeNumbers(1) });
  const restoreReads = failReads(storage);
  const storePromise = openStore(storage);
  restoreReads();
  expect((await storePromise).getState()).toEqual([1]);
});

describe('damaged text', () => {
  it('is reported', async () => {
    const store = await openStore(createMemoryStore({ numbers: DAMAGED_TEXT }));
    expect(store.statusStore.getState().loadStatus).toBe('damaged');
  });

  it('is backed up and replaced, so that the next launch does not report it again', async () => {
    const storage = createMemoryStore({ numbers: DAMAGED_TEXT });
    await (await openStore(storage)).saveValue();
    expect(storage.items).toEqual({ numbers: encodeNumbers(), 'numbers:backup': DAMAGED_TEXT });
  });

  it('is not overwritten when its backup fails', async () => {
    const storage = createMemoryStore({ numbers: DAMAGED_TEXT });
    failWrites(storage, 'numbers:backup');
    await (await openStore(storage)).saveNumber(2);
    expect(storage.items).toEqual({ numbers: DAMAGED_TEXT });
  });
});

describe('an unreadable key', () => {
  async function saveWhileUnreadable() {
    const storage = createMemoryStore({ numbers: encodeNumbers(1) });
    const restoreReads = failReads(storage, 'numbers');
    const store = await openStore(storage);
    await store.saveNumber(2);
    return { storage, store, restoreReads };
  }

  it('keeps its text, and changes go to the interim key', async () => {
    const { storage } = await saveWhileUnreadable();
    expect(storage.items).toEqual({
      numbers: encodeNumbers(1),
      'numbers:interim': encodeNumbers(2),
    });
  });

  it('opens with the interim value while it stays unreadable', async () => {
    const { storage } = await saveWhileUnreadable();
    expect((await openStore(storage)).getState()).toEqual([2]);
  });

  it('is merged by a retry', async () => {
    const { store, restoreReads } = await saveWhileUnreadable();
    restoreReads();
    await store.retryRead();
    expect(store.getState()).toEqual([1, 2]);
  });

  it('is merged before the next write, which removes the interim key', async () => {
    const { storage, store, restoreReads } = await saveWhileUnreadable();
    restoreReads();
    await store.saveNumber(3);
    expect(storage.items).toEqual({ numbers: encodeNumbers(1, 2, 3) });
  });

  it('is merged at the next launch', async () => {
    const { storage, restoreReads } = await saveWhileUnreadable();
    restoreReads();
    expect((await openStore(storage)).getState()).toEqual([1, 2]);
  });
});

it('leaves the text of a newer version as it is', async () => {
  const text = '{"version":3,"data":[1]}';
  const storage = createMemoryStore({ numbers: text });
  await (await openStore(storage)).saveNumber(2);
  expect(storage.items.numbers).toBe(text);
});

it('reports a change as unsaved while no key can be read', async () => {
  const storage = createMemoryStore({ numbers: encodeNumbers(1) });
  failReads(storage);
  expect(await (await openStore(storage)).saveNumber(2)).toBe(false);
});

it('reports a change as saved once a failed write has been repeated', async () => {
  const storage = createMemoryStore();
  const store = await openStore(storage);
  const restoreWrites = failWrites(storage);
  expect(await store.saveNumber(1)).toBe(false);
  restoreWrites();
  expect(await store.saveValue()).toBe(true);
});

it('keeps every number that it reported as saved, through any faults and restarts', async () => {
  const stepArbitrary = fc.record({
    isRestart: fc.boolean(),
    unreadableKeys: fc.subarray(['numbers', 'numbers:interim']),
    unwritableKeys: fc.subarray(['numbers', 'numbers:interim']),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 12 }), async (steps) => {
    const storage = createMemoryStore();
    const savedNumbers = [];
    let store = await openStore(storage);
    for (const [index, { isRestart, unreadableKeys, unwritableKeys }] of steps.entries()) {
      const methods = { ...storage };
      unreadableKeys.forEach((key) => failReads(storage, key));
      unwritableKeys.forEach((key) => failWrites(storage, key));
      if (isRestart) store = await openStore(storage);
      else if (await store.saveNumber(index)) savedNumbers.push(index);
      Object.assign(storage, methods);
    }
    jest.clearAllTimers();
    expect((await openStore(storage)).getState()).toEqual(expect.arrayContaining(savedNumbers));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
