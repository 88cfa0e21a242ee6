import { test } from '@playwright/test';

import { openApp, type OpenOptions } from '@/tests/e2e/support/openApp';

interface Screenshot extends OpenOptions {
  readonly colorScheme?: 'light' | 'dark';
  /** The labels of the controls to tap first. */
  readonly tappedLabels?: readonly string[];
}

const OUTPUT_DIRECTORY = 'docs/images';

/** Longer than a sheet's opening animation. */
const SETTLING_DELAY_MS = 1200;

const LEAD_COMPENSATOR: OpenOptions = {
  path: '/plot',
  expressions: ['K(s+a)/(s(s+2)(s+b))', '40/(s(s+2))'],
  sliders: {
    K: { value: 166.8, max: 400 },
    a: { value: 4.41 },
    b: { value: 18.4, max: 50 },
  },
};

const SCREENSHOTS: Readonly<Record<string, Screenshot>> = {
  calculator: { expressions: ['(10∠30°)/(3+4j)+sqrt(-9)'] },
  sliders: {
    expressions: ['1/(2*pi*R*C)'],
    sliders: { R: { value: 4700, max: 10_000 }, C: { value: 1e-7, max: 1e-6 } },
    colorScheme: 'dark',
    tappedLabels: ['abc'],
  },
  constants: { path: '/constants' },
  bode: { ...LEAD_COMPENSATOR, colorScheme: 'dark' },
  nyquist: {
    expressions: ['K/(s+1)^3'],
    sliders: { K: { value: 3 } },
    path: '/plot',
    tappedLabels: ['Nyquist'],
  },
  step: { ...LEAD_COMPENSATOR, tappedLabels: ['Step', 'Closed loop', 'Overlay'] },
  poles: {
    ...LEAD_COMPENSATOR,
    colorScheme: 'dark',
    tappedLabels: ['Step', 'Closed loop', 'Poles and zeros'],
  },
  export: { ...LEAD_COMPENSATOR, tappedLabels: ['Export'] },
};

for (const [name, { colorScheme, tappedLabels = [], ...options }] of Object.entries(SCREENSHOTS)) {
  test(name, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page, options);
    for (const label of tappedLabels) await page.getByLabel(label, { exact: true }).last().tap();
    await page.waitForTimeout(SETTLING_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  });
}
