import { createStore, type StoreApi } from 'zustand/vanilla';

import type { InputKeyId, KeypadKeyId, KeypadTab } from './keypadLayout';
import {
  applyShift,
  getNextKeypadState,
  isModifierKey,
  type KeypadState,
  openPage,
} from './keypadState';
import { createTouchTracker, type TouchTracker } from './touchTracker';
import { updateStore } from '../storage/updateStore';

export interface KeypadController {
  /** Not React state, because fast typing can press a letter before shift has rendered. */
  readonly store: StoreApi<KeypadState>;
  readonly touchTracker: TouchTracker;
  readonly pressKey: (keyId: KeypadKeyId) => void;
  readonly selectTab: (tab: KeypadTab) => void;
}

interface KeypadOptions {
  readonly onInput: (keyId: InputKeyId) => void;
  readonly playTick: () => void;
  readonly isJoystickEnabled: () => boolean;
}

export function createKeypadController({
  onInput,
  ...touchOptions
}: KeypadOptions): KeypadController {
  const store = createStore(() => openPage('Main'));

  function pressKey(unshiftedKeyId: KeypadKeyId): void {
    const keyId = applyShift(unshiftedKeyId, store.getState().isShifted);
    updateStore(store, (state) => getNextKeypadState(state, unshiftedKeyId));
    if (!isModifierKey(keyId)) {
      onInput(keyId);
    }
  }

  return {
    store,
    touchTracker: createTouchTracker({ pressKey, ...touchOptions }),
    pressKey,
    selectTab: (tab) => updateStore(store, () => openPage(tab)),
  };
}
