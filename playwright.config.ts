import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'touch', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'takeScreenshots.ts' },
    { name: 'timings', testDir: 'benchmarks', testMatch: 'timeInterface.ts' },
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --no-dev --port ${PREVIEW_PORT}`,
    env: { EXPO_OFFLINE: '1' },
    port: PREVIEW_PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
