import { expect, test } from '@playwright/test';

import { expectExpression } from './support/expectExpression';
import { locateEditor } from './support/locators';
import { openApp } from './support/openApp';
import { getCenter } from './support/touch';

const TAP_INTERVAL_MS = 120;

function locateButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function tapTwice(page, locator) {
  await locator.tap({ trial: true });
  const { x, y } = await getCenter(locator);
  // With the page's clock paused, a busy machine cannot stretch the interval.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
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
