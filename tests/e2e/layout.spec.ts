import { expect, type Page, test } from '@playwright/test';

import { listLayoutFaults } from './support/listLayoutFaults';
import { locateControl, locateEditor } from './support/locators';
import { checkEveryDevice, openApp, type OpenOptions } from './support/openApp';

interface ScreenOptions extends OpenOptions {
  /** The labels of the controls that lead to the screen. */
  tappedLabels?: string[];
}

const MIN_EDITOR_HEIGHT = 80;

const TRANSFER_FUNCTION = 'K*(s+a)/(s*(s+2)*(s+b))';
const LOOP = { expressions: [TRANSFER_FUNCTION] };
const LOOP_PLOT = { ...LOOP, path: '/plot' };
const FORMULAS = { expressions: ['C*G'], formulas: { G: TRANSFER_FUNCTION } };

const SCREENS: Record<string, ScreenOptions> = {
  'an empty calculator': {},
  'a complex result with sliders': { expressions: ['(R∠30°)/(3+7j*L)'] },
  'a transfer function with sliders': LOOP,
  'the Var page under formulas': { ...FORMULAS, tappedLabels: ['Var'] },
  'an open formula': { ...FORMULAS, tappedLabels: ['G = formula'] },
  'a Bode plot of a loop': LOOP_PLOT,
  'a Bode plot of a band-pass': {
    expressions: ['s/(s^2+0.2*s+4)'],
    path: '/plot',
    tappedLabels: ['Response'],
  },
  'a closed loop of formulas': { ...FORMULAS, path: '/plot', tappedLabels: ['Closed loop'] },
  'a step response': { ...LOOP_PLOT, tappedLabels: ['Step'] },
  'a root locus': { ...LOOP_PLOT, tappedLabels: ['Roots'] },
  'a time plot of a small ripple': { expressions: ['-0.0123+0.0001*sin(t)'], path: '/plot' },
};

const PADS: Record<string, ScreenOptions> = {
  'a slider’s value': { ...LOOP, tappedLabels: ['Value of K'] },
  'a slider’s range': { ...LOOP, tappedLabels: ['Minimum of K'] },
  'an axis': { ...LOOP_PLOT, tappedLabels: ['Frequency range'] },
  Name: { ...LOOP, tappedLabels: ['Var', 'Name'] },
  Solve: { ...LOOP, tappedLabels: ['Var', 'Solve'] },
};

async function openScreen(page: Page, { tappedLabels = [], ...options }: ScreenOptions) {
  await openApp(page, options);
  for (const label of tappedLabels) await locateControl(page, label).tap();
  if (options.path === '/plot') await page.getByTestId('pane-0').waitFor();
}

for (const [title, options] of Object.entries(SCREENS)) {
  test(`${title} fits every device`, async ({ page }) => {
    await openScreen(page, options);
    await checkEveryDevice(page, async (device) => {
      expect(await listLayoutFaults(page.locator('body'), device)).toEqual([]);
    });
  });
}

for (const [title, options] of Object.entries(PADS)) {
  test(`the pad of ${title} fits every device without scrolling`, async ({ page }) => {
    await openScreen(page, options);
    const pad = page.getByTestId('modal-card');
    await checkEveryDevice(page, async (device) => {
      await expect(pad.getByLabel(/^(Done|Solve)$/)).toBeInViewport({ ratio: 1 });
      expect(await listLayoutFaults(pad, device)).toEqual([]);
    });
  });
}

test('a complex result with sliders shows its polar form on every device', async ({ page }) => {
  await openApp(page, { expressions: ['3*a+4j*b'] });
  await checkEveryDevice(page, () =>
    expect(page.getByLabel('Other form')).toBeInViewport({ ratio: 1 }),
  );
});

test('the editor keeps 80 pt beside a plot preview and sliders', async ({ page }) => {
  await openApp(page, LOOP);
  await checkEveryDevice(page, async () => {
    const bounds = await locateEditor(page).boundingBox();
    expect(bounds?.height).toBeGreaterThanOrEqual(MIN_EDITOR_HEIGHT);
  });
});

test('a tall expression takes height from the plot preview and the sliders', async ({ page }) => {
  await openApp(page, { expressions: ['(K+1/(1+a/s))/(1+1/(s+b/s))'] });
  const drawing = locateEditor(page).locator('svg').first();
  await expect(drawing).toBeInViewport({ ratio: 1 });
});

test('the count of hidden chips scrolls to them', async ({ page }) => {
  await openApp(page, { device: '360x640', expressions: ['a+b+c+d'] });
  await page.getByRole('button', { name: '2 more variables' }).tap();
  await expect(page.getByRole('button', { name: 'd = 1' })).toBeInViewport({ ratio: 1 });
});

test('the chip of the slider that the pad edits is in view', async ({ page }) => {
  const tappedLabels = ['a = 1', 'Next', '2', 'Next', '3', 'Next'];
  await openScreen(page, { device: '360x640', expressions: ['a+b+c+d'], tappedLabels });
  await expect(locateControl(page, 'd = 1')).toBeInViewport({ ratio: 1 });
});
