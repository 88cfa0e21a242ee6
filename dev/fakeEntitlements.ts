import type { Entitlements, StoreResult } from '@/src/services/purchase/entitlements';

interface FakeStoreState {
  /** The answer to `purchase` and `restore`; 'unreachable' makes every method reject. */
  result: StoreResult | 'unreachable';
  /** Whether the account has a purchase for `restore` to find. */
  hasPastPurchase: boolean;
  latencyMs: number;
}

export type FakeEntitlements = Entitlements & FakeStoreState;

/** Starts locked. Assign to the returned object's fields to change later answers. */
export function createFakeEntitlements(state: Partial<FakeStoreState> = {}): FakeEntitlements {
  let isUnlocked = false;

  async function requestResult(): Promise<StoreResult> {
    if (fake.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, fake.latencyMs));
    if (fake.result === 'unreachable') throw new Error('The fake store is set to "unreachable"');
    return fake.result;
  }

  const fake: FakeEntitlements = {
    result: 'ok',
    hasPastPurchase: false,
    latencyMs: 0,
    ...state,
    async isUnlocked() {
      await requestResult();
      return isUnlocked;
    },
    async purchase() {
      const result = await requestResult();
      if (result === 'ok') isUnlocked = true;
      return result;
    },
    async restore() {
      const result = await requestResult();
      if (result === 'ok' && fake.hasPastPurchase) isUnlocked = true;
      return result;
    },
  };
  return fake;
}
