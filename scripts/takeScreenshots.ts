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
  expressions: ['CG'],
  formulas: { C: '(1+s/a)/(1+s/b)', G: '40/(s(s+2))' },
  sliders: { a: { value: 4.41 }, b: { value: 18.4, max: 50 } },
};

const SCREENSHOTS: Readonly<Record<string, Screenshot>> = {
  calculator: { expressions: ['(10∠30°)/(3+4j)+sqrt(-9)'] },
  variables: {
    expressions: ['Z_1+Z_2∥Z_3'],
    formulas: { Z_1: '10+18.85j', Z_2: '20-26.53j', Z_3: '15+30j' },
    tappedLabels: ['Var'],
  },
  solve: {
    expressions: ['x^3+6x^2+11x+20'],
    colorScheme: 'dark',
    tappedLabels: ['Var', 'Solve', 'Solve'],
  },
  bode: { ...LEAD_COMPENSATOR, colorScheme: 'dark' },
  nyquist: {
    path: '/plot',
    expressions: ['K/(s+1)^3'],
    sliders: { K: { value: 3 } },
    tappedLabels: ['Nyquist'],
  },
  step: {
    path: '/plot',
    expressions: ['K(1+1/(T*s))*2e^(-s)/(5s+1)'],
    sliders: { K: { value: 1.5 }, T: { value: 4 } },
    colorScheme: 'dark',
    tappedLabels: ['Step'],
  },
  roots: {
    path: '/plot',
    expressions: ['K(s+1)/(s(s-1)(s^2+4s+16))'],
    sliders: { K: { value: 30, max: 50 } },
    tappedLabels: ['Roots'],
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
