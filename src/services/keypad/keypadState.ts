import { type KeypadKeyId, type KeypadPage, type KeypadTab, PAGE_ROWS } from './keypadLayout';
import { capitalizeLetter, isLowercaseLetter } from '../editor/keys';

/** 'once' capitalizes the next letter, and 'locked' every letter until shift is pressed again. */
export type ShiftMode = 'off' | 'once' | 'locked';

export interface KeypadState {
  readonly page: KeypadPage;
  readonly shiftMode: ShiftMode;
}

export const INITIAL_KEYPAD_STATE: KeypadState = { page: 'Main', shiftMode: 'off' };

const NEXT_SHIFT_MODES: Record<ShiftMode, ShiftMode> = {
  off: 'once',
  once: 'locked',
  locked: 'off',
};

/** A lock outlasts the page, since the R and C of a circuit alternate with the s of Main. */
function openPage({ shiftMode }: KeypadState, page: KeypadPage): KeypadState {
  return { page, shiftMode: shiftMode === 'locked' ? shiftMode : 'off' };
}

export function getPageTab(page: KeypadPage): KeypadTab {
  return page === 'Greek' ? 'abc' : page;
}

/** Shift acts only on the letter page, so that a lock leaves the s, t and f of Main as they are. */
export function getActiveShiftMode({ page, shiftMode }: KeypadState): ShiftMode {
  return page === 'abc' ? shiftMode : 'off';
}

/** Returns the key that takes the position of `keyId` in `shiftMode`. */
export function applyShift(keyId: KeypadKeyId, shiftMode: ShiftMode): KeypadKeyId {
  if (keyId === 'shift' && shiftMode === 'locked') {
    return 'capsLock';
  }
  return shiftMode !== 'off' && isLowercaseLetter(keyId) ? capitalizeLetter(keyId) : keyId;
}

/** Trig and More close after one of their own keys, so that digits can be typed before a prefix. */
function isClosedByKey(page: KeypadPage, keyId: KeypadKeyId): boolean {
  return (page === 'Trig' || page === 'More') && PAGE_ROWS[page].flat().includes(keyId);
}

/** Returns `state` itself when the unshifted `keyId` leaves the keypad as it is. */
export function getNextKeypadState(state: KeypadState, keyId: KeypadKeyId): KeypadState {
  switch (keyId) {
    case 'Main':
    case 'Trig':
    case 'More':
    case 'abc':
    case 'Var':
      return openPage(state, keyId);
    case 'shift':
      return { ...state, shiftMode: NEXT_SHIFT_MODES[state.shiftMode] };
    case 'greek':
      return openPage(state, 'Greek');
    case 'latin':
      return openPage(state, 'abc');
    default:
      if (isClosedByKey(state.page, keyId)) {
        return openPage(state, 'Main');
      }
      return state.shiftMode === 'once' && isLowercaseLetter(keyId)
        ? { ...state, shiftMode: 'off' }
        : state;
  }
}
