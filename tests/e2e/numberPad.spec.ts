import { expect, type Page, test } from '@playwright/test';

import { locateResult } from './support/locators';
import { openApp } from './support/openApp';
import { tapOverlapping } from './support/tapOverlapping';

function locatePadKeys(page: Page, labels: string) {
  const pad = page.getByTestId('modal-card');
  return labels.split(' ').map((name) => pad.getByRole('button', { name, exact: true }));
}

test('overlapping two-thumb taps drop no key', async ({ page }) => {
  await openApp(page, { expressions: ['a'] });
  await page.getByRole('button', { name: 'Value of a' }).tap();

  await tapOverlapping(page, locatePadKeys(page, '1 9 0 . 7 3 k Done'));

  await expect(locateResult(page)).toHaveText('190730');
});

for (const fieldLabel of ['Value of a', 'Minimum of a']) {
  test(`the pad of "${fieldLabel}" fits 800 × 360 with a rejection`, async ({ page }) => {
    await openApp(page, { expressions: ['a'], device: '360x640' });
    await page.setViewportSize({ width: 800, height: 360 });
    await page.getByRole('button', { name: fieldLabel }).tap();

    for (const key of locatePadKeys(page, '1 2 3 4 5 6 k k k Done')) await key.tap();

    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    for (const key of locatePadKeys(page, 'Cancel 0 Done')) {
      await expect(key).toBeInViewport({ ratio: 1 });
    }
  });
}
