import { createStore, type StoreApi } from 'zustand/vanilla';

/** The longest gap between the two taps of a double tap, as Android defines it. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** A change this soon after a touch counts as its effect, even on a slow phone. */
const MAX_RESPONSE_TIME_MS = 1000;

/** Keeps the second tap of a double tap off whatever the first one revealed. */
export interface TouchLock {
  readonly isLockedStore: StoreApi<boolean>;
  readonly recordTouch: () => void;
  /** Called when the controls on screen change. It does nothing unless a touch caused that. */
  readonly lockTouches: () => void;
}

export function createTouchLock(): TouchLock {
  const isLockedStore = createStore(() => false);
  let lastTouchTime = -Infinity;

  function recordTouch(): void {
    lastTouchTime = performance.now();
  }

  function lockTouches(): void {
    const isAfterTouch = performance.now() - lastTouchTime < MAX_RESPONSE_TIME_MS;
    if (!isAfterTouch || isLockedStore.getState()) return;
    isLockedStore.setState(true);
    setTimeout(() => isLockedStore.setState(false), DOUBLE_TAP_TIMEOUT_MS);
  }

  return { isLockedStore, recordTouch, lockTouches };
}
