import { expect, type Page, test } from '@playwright/test';

import { expectExpression } from './support/expectExpression';
import { openApp } from './support/openApp';
import { locateKey, tapKeys } from './support/tapKeys';
import { tapOverlapping } from './support/tapOverlapping';
import { getCenter, startTouch, swipeBy } from './support/touch';

async function tapKeysOverlapping(page: Page, keys: string) {
  await tapOverlapping(
    page,
    keys.split(' ').map((keyId) => locateKey(page, keyId)),
  );
}

for (const joystick of [false, true]) {
  test(`overlapping two-thumb taps drop no key with joystick = ${joystick}`, async ({ page }) => {
    await openApp(page, { settings: { joystick } });
    await tapKeysOverlapping(page, '1 9 0 0 + 7 3 × 4 6 − 2 8 5');
    await expectExpression(page, '1900 plus 73 times 46 minus 285');
  });
}

test('a page tab responds while a key is still touched', async ({ page }) => {
  await openApp(page);
  await tapKeysOverlapping(page, '2 abc');
  await expect(page.getByRole('tab', { name: 'abc', selected: true })).toBeVisible();
});

test('a key looks pressed only while it is touched', async ({ page }) => {
  await openApp(page);
  const key = locateKey(page, '7');
  const idleImage = await key.screenshot();

  const touch = await startTouch(page, await getCenter(key));
  expect(await key.screenshot()).not.toEqual(idleImage);
  await touch.endTouch();
  expect(await key.screenshot()).toEqual(idleImage);
});

test('a tap in the gap beside a key types it', async ({ page }) => {
  await openApp(page);
  const seven = await getCenter(locateKey(page, '7'));
  const eight = await getCenter(locateKey(page, '8'));
  await page.touchscreen.tap((seven.x + eight.x) / 2 + 1, seven.y);
  await expectExpression(page, '8');
});

test.describe('in joystick mode', () => {
  test.beforeEach(({ page }) =>
    openApp(page, { expressions: ['12345'], settings: { joystick: true } }),
  );

  test('a 72 pt swipe moves three slots and types nothing', async ({ page }) => {
    await swipeBy(page, await getCenter(locateKey(page, '6')), { x: -72 });
    await tapKeys(page, '+');
    await expectExpression(page, '12 plus 345');
  });

  test('a swipe can start on the page tabs', async ({ page }) => {
    await swipeBy(page, await getCenter(page.getByRole('tab', { name: 'More' })), { x: -72 });
    await expect(page.getByRole('tab', { name: 'Main', selected: true })).toBeVisible();
    await tapKeys(page, '+');
    await expectExpression(page, '12 plus 345');
  });

  test('an upward swipe moves to the numerator', async ({ page }) => {
    await tapKeys(page, 'AC 1 a/b 2');
    await swipeBy(page, await getCenter(locateKey(page, '5')), { y: -24 });
    await tapKeys(page, '0');
    await expectExpression(page, 'fraction 10 over 2, end fraction');
  });
});
