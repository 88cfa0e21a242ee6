import { createMemoryStore } from '@/dev/memoryStore';
import { createStoredItems } from '@/tests/support/createStoredItems';

import { createEntitlements } from './entitlements';

it('starts locked', async () => {
  expect(await createEntitlements(createMemoryStore()).isUnlocked()).toBe(false);
});

it('reads the stored flag', async () => {
  const storage = createMemoryStore(createStoredItems({ data: { unlocked: true } }));

  expect(await createEntitlements(storage).isUnlocked()).toBe(true);
});

it.each(['purchase', 'restore'])('fails to %s, since no store is connected', async (methodName) => {
  expect(await createEntitlements(createMemoryStore())[methodName]()).toBe('failed');
});
