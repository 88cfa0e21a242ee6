import type { Page } from '@playwright/test';

import { createStoredItems, type StoredState } from '@/tests/support/createStoredItems';

/** The supported screen sizes, each with the safe area insets of a typical device. */
export const DEVICES = {
  '360x640': { width: 360, height: 640, insets: { top: 24 } },
  '360x640 with a button bar': { width: 360, height: 640, insets: { top: 24, bottom: 48 } },
  '360x800': { width: 360, height: 800, insets: { top: 24, bottom: 16 } },
  '375x667': { width: 375, height: 667, insets: { top: 20 } },
  '375x812': { width: 375, height: 812, insets: { top: 50, bottom: 34 } },
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  '430x932': { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  '800x360': { width: 800, height: 360, insets: { top: 24, bottom: 16 } },
  '844x390': { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  '820x1180': { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

export interface OpenOptions extends StoredState {
  path?: string;
  device?: keyof typeof DEVICES;
}

/** Opens the preview on the given stored state, and waits for its first screen. */
export async function openApp(
  page: Page,
  { path = '/', device = '390x844', ...storedState }: OpenOptions = {},
) {
  const { insets, ...viewportSize } = DEVICES[device];
  await page.setViewportSize(viewportSize);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.addInitScript((items) => {
    // A reload keeps what the app has saved.
    if (localStorage.length === 0) Object.assign(localStorage, items);
  }, createStoredItems(storedState));
  await page.goto(path);
  await page.getByRole('button').first().waitFor();
}
