import type { Page } from '@playwright/test';

import type { KeypadKeyId } from '@/src/services/keypad/keypadLayout';
import {
  getKeyControl,
  type KeypadControl,
  listControlsToShowKey,
  parseKeypadKeys,
} from '@/tests/support/keypadControls';

function locateControl(page: Page, { role, name }: KeypadControl) {
  return page.getByRole(role, { name, exact: true });
}

export function locateKey(page: Page, keyId: KeypadKeyId) {
  return locateControl(page, getKeyControl(keyId));
}

/** Taps space-separated keys, such as '2 + 3 × 4 =', switching pages as a user would. */
export async function tapKeys(page: Page, keys: string) {
  for (const keyId of parseKeypadKeys(keys)) {
    if (!(await locateKey(page, keyId).isVisible())) {
      for (const control of listControlsToShowKey(keyId)) {
        await locateControl(page, control).tap();
      }
    }
    await locateKey(page, keyId).tap();
  }
}
