import noop from 'lodash/noop';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import {
  requestPurchase,
  requestRestore,
  type StoreOutcome,
} from '@/src/services/purchase/storeRequests';
import { updateStore } from '@/src/services/storage/updateStore';
import type { ThemeId } from '@/src/services/theme/themes';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useStores } from './StoresContext';
import { useShowToast } from './ToastContext';
import { type ExclusiveAction, useExclusiveAction } from './useExclusiveAction';
import { useUpdateSettings } from './useSettings';

interface StoreRequest {
  readonly type: 'purchase' | 'restore';
  /** The locked theme whose tap started a purchase. */
  readonly themeId?: ThemeId;
}

interface Purchase {
  readonly isUnlocked: boolean;
  readonly pendingRequest: StoreRequest | null;
  /** Unlocks every theme, then selects `themeId` if it is given. */
  readonly purchaseThemes: (themeId?: ThemeId) => void;
  readonly restorePurchase: () => void;
}

const OUTCOME_MESSAGES: Record<Exclude<StoreOutcome, 'cancelled'>, string> = {
  unlocked: 'All themes are unlocked',
  purchaseFailed: 'The purchase didn’t go through. Try again later.',
  restoreFailed: 'Couldn’t reach the store. Try again later.',
  notPurchased: 'No earlier purchase was found for this account',
};

const [PurchaseContext, useStoreAction] =
  createRequiredContext<ExclusiveAction<StoreRequest>>('PurchaseContext');

/** Holds the request in progress, which outlives the Settings screen that started it. */
export function PurchaseProvider({ children }: PropsWithChildren): ReactNode {
  return <PurchaseContext value={useExclusiveAction<StoreRequest>()}>{children}</PurchaseContext>;
}

/** Picks up a purchase that completed outside the app, such as one that awaited approval. */
function useEntitlementSync(): void {
  const { entitlements } = useServices();
  const unlockedStore = useStores().isUnlocked;
  useEffect(() => {
    async function syncEntitlement(): Promise<void> {
      if (await entitlements.isUnlocked()) updateStore(unlockedStore, () => true);
    }
    // The user asked for nothing, so an unreachable store is not reported.
    syncEntitlement().catch(noop);
  }, [entitlements, unlockedStore]);
}

export function usePurchase(): Purchase {
  const { entitlements } = useServices();
  const unlockedStore = useStores().isUnlocked;
  const isUnlocked = useStore(unlockedStore);
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const { pendingRequest, runAction } = useStoreAction();
  useEntitlementSync();

  function applyOutcome(outcome: StoreOutcome): void {
    if (outcome === 'unlocked') updateStore(unlockedStore, () => true);
    if (outcome !== 'cancelled') showToast(OUTCOME_MESSAGES[outcome]);
  }

  return {
    isUnlocked,
    pendingRequest,
    purchaseThemes: (themeId) =>
      runAction({ type: 'purchase', themeId }, async () => {
        const outcome = await requestPurchase(entitlements);
        applyOutcome(outcome);
        if (outcome === 'unlocked' && themeId) updateSettings({ theme: themeId });
      }),
    restorePurchase: () =>
      runAction({ type: 'restore' }, async () => applyOutcome(await requestRestore(entitlements))),
  };
}
