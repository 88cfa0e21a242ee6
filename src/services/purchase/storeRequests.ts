import type { Entitlements } from './entitlements';

export type StoreOutcome =
  'unlocked' | 'cancelled' | 'purchaseFailed' | 'restoreFailed' | 'notPurchased';

export async function requestPurchase(entitlements: Entitlements): Promise<StoreOutcome> {
  try {
    const result = await entitlements.purchase();
    if (result === 'cancelled') return 'cancelled';
    return result === 'ok' ? 'unlocked' : 'purchaseFailed';
  } catch {
    return 'purchaseFailed';
  }
}

export async function requestRestore(entitlements: Entitlements): Promise<StoreOutcome> {
  try {
    const result = await entitlements.restore();
    if (result === 'cancelled') return 'cancelled';
    if (result === 'failed') return 'restoreFailed';
    return (await entitlements.isUnlocked()) ? 'unlocked' : 'notPurchased';
  } catch {
    return 'restoreFailed';
  }
}
