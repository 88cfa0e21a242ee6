import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches the Chromium named by CHROMIUM_PATH, or else the `chromium` on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
