import type { Page } from '@playwright/test';

import type { KeypadKeyId } from '@/src/services/keypad/keypadLayout';
import { getKeyControl, listKeysToShowKey, parseKeypadKeys } from '@/tests/support/keypadControls';

export function locateKey(page: Page, keyId: KeypadKeyId) {
  const { role, name } = getKeyControl(keyId);
  return page.getByRole(role, { name, exact: true });
}

/** Taps space-separated keys, such as '2 + 3 × 4 =', switching pages as a user would. */
export async function tapKeys(page: Page, keys: string) {
  for (const keyId of parseKeypadKeys(keys)) {
    const isShown = await locateKey(page, keyId).isVisible();
    for (const id of isShown ? [keyId] : [...listKeysToShowKey(keyId), keyId]) {
      await locateKey(page, id).tap();
    }
  }
}
