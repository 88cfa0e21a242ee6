import { expect, test } from '@playwright/test';

import { expectExpression } from './support/expectExpression';
import { locateEditor } from './support/locators';
import { openApp } from './support/openApp';
import { getCenter, startTouch } from './support/touch';

const TAP_INTERVAL_MS = 120;

function locateButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function tapPointTwice(page, { x, y }) {
  // With the page's clock paused, a busy machine cannot stretch the interval.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

async function tapTwice(page, locator) {
  await locator.tap({ trial: true });
  await tapPointTwice(page, await getCenter(locator));
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Store only opens the sheet', async ({ page }) => {
  await openApp(page, { path: '/memory', expressions: ['6*7'] });

  await tapTwice(page, locateButton(page, 'Store'));

  await locateButton(page, 'Close').tap();
  await expect(page.getByText('No stored values')).toBeVisible();
});

for (const name of ['Done', 'Cancel']) {
  test(`a double tap on the number pad’s ${name} presses no key under it`, async ({ page }) => {
    await openApp(page, { expressions: ['K'] });
    await locateButton(page, 'Value of K').tap();

    await tapTwice(page, locateButton(page, name));

    await locateButton(page, 'Plus').tap();
    await expectExpression(page, 'K plus');
  });
}

test('a double tap on a constant inserts it once', async ({ page }) => {
  await openApp(page, { path: '/constants' });

  await tapTwice(page, page.getByRole('button', { name: /^Vacuum permeability,/ }));

  await locateEditor(page).tap({ trial: true });
  await expectExpression(page, 'Vacuum permeability');
});

test('a double tap on a formula’s Done does not open Export', async ({ page }) => {
  await openApp(page, { expressions: ['2*Z'], formulas: { Z: '3+4j' } });
  await locateButton(page, 'Z = 3 + 4j').tap();

  await tapTwice(page, locateButton(page, 'Done'));

  await locateButton(page, 'Plus').tap();
  await expectExpression(page, '2 Z plus');
});

test('a double tap on Copy keeps the angle unit', async ({ page }) => {
  await openApp(page, { expressions: ['2'] });
  const angleUnitCenter = await getCenter(page.getByText('RAD'));
  const touch = await startTouch(page, await getCenter(locateEditor(page)));
  await locateButton(page, 'Copy').waitFor();
  await touch.endTouch();
  await locateButton(page, 'Copy').tap({ trial: true });

  await tapPointTwice(page, angleUnitCenter);

  await locateButton(page, 'Plus').tap();
  await expect(page.getByText('RAD')).toBeVisible();
});

test.describe('the Apply button of a root locus', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { path: '/plot', device: '360x640', expressions: ['K/(s*(s+1)*(s+4))'] });
    await page.getByRole('tab', { name: 'Roots' }).tap();
    await page.getByText('Stable for 0 < K < 20').waitFor();
    await expect(page.getByRole('progressbar')).toBeHidden();
    const { x } = await getCenter(page.getByTestId('x-tick-0'));
    const { y } = await getCenter(page.getByTestId('y0-tick-2'));
    // The readout extends to the left of the locus, so Apply appears at this point.
    await tapPointTwice(page, { x: x - 20, y });
  });

  test('takes neither of the taps that reveal it', async ({ page }) => {
    await locateButton(page, 'Apply').tap({ trial: true });

    await expect(locateButton(page, 'Value of K')).toHaveText('1');
  });

  test('leaves no crosshair after a double tap', async ({ page }) => {
    await tapTwice(page, locateButton(page, 'Apply'));

    await expect(locateButton(page, 'Value of K')).not.toHaveText('1');
    await expect(page.getByLabel(/^Crosshair/)).toBeHidden();
  });
});
