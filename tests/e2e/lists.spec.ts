import { expect, test, type Locator, type Page } from '@playwright/test';

import { buildHistory } from '@/tests/support/historyFixtures';

import { locateResult } from './support/locators';
import { DEVICES, openApp } from './support/openApp';
import { getCenter, startTouch, swipeBy } from './support/touch';

const STORED_VALUE = {
  name: 'A',
  value: { re: '5', im: '0', error: '0' },
  createdAt: '2027-03-10T09:00:00.000Z',
};

function locateHistoryRow(page: Page, index: number) {
  return page.getByRole('button', { name: new RegExp(`^${index} gives`) });
}

async function getBottom(locator: Locator) {
  const { y, height } = (await locator.boundingBox())!;
  return y + height;
}

test.describe('a history row', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { expressions: ['6*7'], data: { history: buildHistory(30) } });
    await page.getByRole('button', { name: 'History' }).tap();
  });

  test('is deleted, and not loaded, by a swipe to the left', async ({ page }) => {
    await swipeBy(page, await getCenter(locateHistoryRow(page, 1)), { x: -150 });

    await expect(page.getByRole('alert')).toHaveText('Calculation deleted');
    await expect(locateHistoryRow(page, 1)).toHaveCount(0);
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
    await expect(locateResult(page)).toHaveText('42');
  });

  test('is visible again after Undo', async ({ page }) => {
    const center = await getCenter(locateHistoryRow(page, 1));
    await swipeBy(page, center, { x: -150 });

    await page.getByRole('button', { name: 'Undo' }).tap();

    await expect.poll(() => getCenter(locateHistoryRow(page, 1))).toEqual(center);
  });

  test('springs back after a short swipe', async ({ page }) => {
    const center = await getCenter(locateHistoryRow(page, 1));

    await swipeBy(page, center, { x: -50 });

    await expect.poll(() => getCenter(locateHistoryRow(page, 1))).toEqual(center);
  });

  test('springs back when the system cancels the swipe', async ({ page }) => {
    const center = await getCenter(locateHistoryRow(page, 1));

    const touch = await startTouch(page, center);
    await touch.moveTo({ ...center, x: center.x - 150 });
    await touch.cancelTouch();

    await expect.poll(() => getCenter(locateHistoryRow(page, 1))).toEqual(center);
  });

  test('is loaded by a tap', async ({ page }) => {
    await locateHistoryRow(page, 3).tap();

    await expect(locateResult(page)).toHaveText('3');
  });

  test('scrolls with the list in a vertical swipe', async ({ page }) => {
    await swipeBy(page, await getCenter(locateHistoryRow(page, 5)), { x: -20, y: -300 });

    await expect(locateHistoryRow(page, 0)).not.toBeInViewport();
    await expect(locateHistoryRow(page, 5)).toHaveCount(1);
  });

  test('ignores a vertical drag that curves to the left', async ({ page }) => {
    const start = await getCenter(locateHistoryRow(page, 2));

    // As on Android, and unlike a touch in a browser, scrolling does not cancel a mouse drag.
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x, start.y - 30, { steps: 5 });
    await page.mouse.move(start.x - 120, start.y - 40, { steps: 10 });

    expect(await getCenter(locateHistoryRow(page, 2))).toEqual(start);
  });
});

test('a swipe to the left deletes a stored value', async ({ page }) => {
  await openApp(page, { path: '/memory', data: { memory: [STORED_VALUE] } });

  await swipeBy(page, await getCenter(page.getByRole('button', { name: 'A = 5' })), { x: -150 });

  await expect(page.getByText('No stored values')).toBeVisible();
});

test('a focused setting stays in view when a keyboard reduces the viewport', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  const field = page.getByRole('textbox', { name: 'Samples' });
  await field.tap();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(field).toBeInViewport({ ratio: 1 });
});

for (const device of ['390x844', '844x390'] as const) {
  const safeBottom = DEVICES[device].height - DEVICES[device].insets.bottom;

  test(`the Store button is above the home bar at ${device}`, async ({ page }) => {
    await openApp(page, { device, path: '/memory' });

    expect(await getBottom(page.getByRole('button', { name: 'Store' }))).toBeLessThan(safeBottom);
  });

  test(`the last constant scrolls above the home bar at ${device}`, async ({ page }) => {
    await openApp(page, { device, path: '/constants' });
    const lastRow = page.getByRole('button', { name: /^Electron volt/ });
    await page.getByText('Speed of light in vacuum').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(lastRow).toBeInViewport({ timeout: 200 });
      expect(await getBottom(lastRow)).toBeLessThanOrEqual(safeBottom);
    }).toPass();
  });
}
