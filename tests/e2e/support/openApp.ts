import { expect, type Page, test } from '@playwright/test';

import { createStoredItems, type StoredState } from '@/tests/support/createStoredItems';

/** The preview learns of new safe area insets at the end of a 50 ms CSS transition. */
const RESIZE_DELAY_MS = 150;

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

export type Device = keyof typeof DEVICES;

export interface OpenOptions extends StoredState {
  path?: string;
  device?: Device;
}

async function emulateDevice(page: Page, device: Device) {
  const { insets, ...viewportSize } = DEVICES[device];
  await page.setViewportSize(viewportSize);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Resizes the open app to each device in turn, which is much faster than loading it again. */
export async function checkEveryDevice(page: Page, checkLayout: (device: Device) => Promise<void>) {
  for (const device of Object.keys(DEVICES) as Device[]) {
    await test.step(device, async () => {
      await emulateDevice(page, device);
      await page.waitForTimeout(RESIZE_DELAY_MS);
      await expect(() => checkLayout(device)).toPass({ timeout: 15_000 });
    });
  }
}

/** Opens the preview on the given stored state, and waits for its first screen. */
export async function openApp(
  page: Page,
  { path = '/', device = '390x844', ...storedState }: OpenOptions = {},
) {
  await emulateDevice(page, device);
  await page.addInitScript((items) => {
    // A reload keeps what the app has saved.
    if (localStorage.length === 0) Object.assign(localStorage, items);
  }, createStoredItems(storedState));
  await page.goto(path);
  await page.getByRole('button').first().waitFor();
}
