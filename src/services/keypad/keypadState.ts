import {
  type KeypadKeyId,
  type KeypadPage,
  type KeypadTab,
  type ModifierKeyId,
  PAGE_ROWS,
} from './keypadLayout';
import { capitalizeLetter, isLowercaseLetter } from '../editor/keys';

export interface KeypadState {
  readonly page: KeypadPage;
  /** The next letter is a capital. */
  readonly isShifted: boolean;
}

export function openPage(page: KeypadPage): KeypadState {
  return { page, isShifted: false };
}

export function getPageTab(page: KeypadPage): KeypadTab {
  return page === 'Greek' ? 'abc' : page;
}

export function isModifierKey(keyId: KeypadKeyId): keyId is ModifierKeyId {
  return keyId === 'shift' || keyId === 'greek' || keyId === 'latin';
}

export function applyShift(keyId: KeypadKeyId, isShifted: boolean): KeypadKeyId {
  return isShifted && isLowercaseLetter(keyId) ? capitalizeLetter(keyId) : keyId;
}

/** Trig and More close after one of their own keys, so that digits can be typed before a prefix. */
function isClosedByKey(page: KeypadPage, keyId: KeypadKeyId): boolean {
  return (page === 'Trig' || page === 'More') && PAGE_ROWS[page].flat().includes(keyId);
}

/** Returns `state` itself when the unshifted `keyId` leaves the keypad as it is. */
export function getNextKeypadState(state: KeypadState, keyId: KeypadKeyId): KeypadState {
  switch (keyId) {
    case 'shift':
      return { ...state, isShifted: !state.isShifted };
    case 'greek':
      return openPage('Greek');
    case 'latin':
      return openPage('abc');
    default:
      if (isClosedByKey(state.page, keyId)) {
        return openPage('Main');
      }
      return state.isShifted && isLowercaseLetter(keyId) ? openPage(state.page) : state;
  }
}
