import { KEY_IDS } from '@/src/services/editor/keys';
import { describeKey } from '@/src/services/keypad/describeKey';
import {
  type InputKeyId,
  type KeypadKeyId,
  type KeypadPage,
  PAGE_ROWS,
} from '@/src/services/keypad/keypadLayout';
import { applyShift, getPageTab } from '@/src/services/keypad/keypadState';

import { parseKeys } from './typeKeys';

export interface KeypadControl {
  role: 'button' | 'tab';
  name: string;
}

export function parseKeypadKeys(keys: string) {
  return parseKeys<InputKeyId>(keys, [...KEY_IDS, 'Ans', '=']);
}

export function getKeyControl(keyId: KeypadKeyId): KeypadControl {
  return { role: 'button', name: describeKey(keyId) };
}

/** Lists the controls that bring `keyId` on screen from any page. */
export function listControlsToShowKey(keyId: InputKeyId): KeypadControl[] {
  if (
    PAGE_ROWS.abc.flat().some((letter) => letter !== keyId && applyShift(letter, 'once') === keyId)
  ) {
    return [{ role: 'tab', name: 'abc' }, getKeyControl('shift')];
  }
  const pages = Object.keys(PAGE_ROWS) as KeypadPage[];
  const page = pages.find((candidate) => PAGE_ROWS[candidate].flat().includes(keyId));
  if (!page) {
    return [];
  }
  const tab: KeypadControl = { role: 'tab', name: getPageTab(page) };
  return page === 'Greek' ? [tab, getKeyControl('greek')] : [tab];
}
