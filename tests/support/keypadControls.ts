import { KEY_IDS } from '@/src/services/editor/keys';
import { describeKey } from '@/src/services/keypad/describeKey';
import {
  type InputKeyId,
  KEYPAD_TABS,
  type KeypadKeyId,
  type KeypadPage,
  PAGE_ROWS,
} from '@/src/services/keypad/keypadLayout';
import { applyShift } from '@/src/services/keypad/keypadState';

import { parseKeys } from './typeKeys';

export function parseKeypadKeys(keys: string) {
  return parseKeys<InputKeyId>(keys, [...KEY_IDS, 'Ans', '=']);
}

export function getKeyControl(keyId: KeypadKeyId) {
  const isTab = KEYPAD_TABS.some((tab) => tab === keyId);
  return { role: isTab ? 'tab' : 'button', name: describeKey(keyId) } as const;
}

/** Lists the tab and modifier that bring `keyId` on screen from any page. */
export function listKeysToShowKey(keyId: InputKeyId): KeypadKeyId[] {
  const isCapital = PAGE_ROWS.abc
    .flat()
    .some((letter) => letter !== keyId && applyShift(letter, 'once') === keyId);
  if (isCapital) return ['abc', 'shift'];
  const pages = Object.keys(PAGE_ROWS) as KeypadPage[];
  const page = pages.find((candidate) => PAGE_ROWS[candidate].flat().includes(keyId));
  if (!page) return [];
  return page === 'Greek' ? ['abc', 'greek'] : [page];
}
