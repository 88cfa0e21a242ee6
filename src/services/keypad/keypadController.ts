import { createStore, type StoreApi } from 'zustand/vanilla';

import { type InputKeyId, isModifierKey, type KeypadKeyId } from './keypadLayout';
import {
  applyShift,
  getActiveShiftMode,
  getNextKeypadState,
  INITIAL_KEYPAD_STATE,
  type KeypadState,
} from './keypadState';
import { createTouchTracker, type TouchTracker } from './touchTracker';
import { updateStore } from '../storage/updateStore';

/** What a key reports to: `touchTracker` for touches, and `pressKey` for assistive technology. */
export interface KeyController {
  readonly touchTracker: TouchTracker;
  readonly pressKey: (keyId: KeypadKeyId) => void;
}

export interface KeypadController extends KeyController {
  /** Not React state, because fast typing can press a letter before shift has rendered. */
  readonly store: StoreApi<KeypadState>;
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
  const store = createStore(() => INITIAL_KEYPAD_STATE);

  function pressKey(unshiftedKeyId: KeypadKeyId): void {
    const keyId = applyShift(unshiftedKeyId, getActiveShiftMode(store.getState()));
    updateStore(store, (state) => getNextKeypadState(state, unshiftedKeyId));
    if (!isModifierKey(keyId)) {
      onInput(keyId);
    }
  }

  return {
    store,
    touchTracker: createTouchTracker({ pressKey, ...touchOptions }),
    pressKey,
  };
}
