import { expect, type Page, test } from '@playwright/test';

import { expectExpression } from './support/expectExpression';
import { locateEditor } from './support/locators';
import { openApp } from './support/openApp';
import { tapKeys } from './support/tapKeys';
import { getCenter, swipeBy } from './support/touch';

const WIDE_EXPRESSION = `${'123+'.repeat(240)}4`;
const TALL_EXPRESSION = `${'1+1/('.repeat(30)}2${')'.repeat(30)}`;

const locateCursor = (page: Page) => page.getByTestId('editor-cursor');

test('a tap into a denominator edits it', async ({ page }) => {
  await openApp(page);
  await tapKeys(page, '1 a/b 2');
  const positionAfterTwo = await getCenter(locateCursor(page));
  await tapKeys(page, '0 → + 3');

  await page.touchscreen.tap(positionAfterTwo.x + 3, positionAfterTwo.y + 3);
  await tapKeys(page, '5');

  await expectExpression(page, 'fraction 1 over 250, end fraction plus 3');
});

test('a typo deep in a nested fraction is corrected on the smallest screen', async ({ page }) => {
  await openApp(page, { device: '360x640' });
  await tapKeys(page, 'K a/b 1 + 1 a/b 7 s + 2 ← ← ←');
  const positionAfterTypo = await getCenter(locateCursor(page));
  await page.touchscreen.tap(320, positionAfterTypo.y);

  await page.touchscreen.tap(positionAfterTypo.x + 2, positionAfterTypo.y + 4);
  await tapKeys(page, '⌫ 3');

  await expectExpression(page, /over 3 s plus 2, end/);
});

test('a drag moves the cursor through an expression that fits', async ({ page }) => {
  await openApp(page, { expressions: ['123456'] });
  const endPosition = await getCenter(locateCursor(page));
  await tapKeys(page, '← ← ← ←');
  const startPosition = await getCenter(locateCursor(page));

  await swipeBy(page, startPosition, { x: (endPosition.x - startPosition.x) / 2 });
  await tapKeys(page, '+');

  await expectExpression(page, '1234 plus 56');
});

test('a long expression keeps its cursor in view', async ({ page }) => {
  await openApp(page, { expressions: [WIDE_EXPRESSION] });
  await tapKeys(page, '+ 5 6 7 8 9');
  await expect(locateCursor(page)).toBeInViewport({ ratio: 1 });
});

test('a tall expression keeps its cursor in view', async ({ page }) => {
  await openApp(page, { expressions: [TALL_EXPRESSION], device: '360x640' });
  await tapKeys(page, '+ 1 a/b 1 a/b 1 a/b 1 a/b 1 a/b 2');
  await expect(locateCursor(page)).toBeInViewport({ ratio: 1 });
});

test('a swipe scrolls without moving the cursor, and the next key scrolls back', async ({
  page,
}) => {
  await openApp(page, { expressions: [WIDE_EXPRESSION] });
  await swipeBy(page, await getCenter(locateEditor(page)), { x: 150 });
  await expect(locateCursor(page)).not.toBeInViewport();

  await tapKeys(page, '5');

  await expect(locateCursor(page)).toBeInViewport({ ratio: 1 });
  await expectExpression(page, /plus 45$/);
});

test('a tap in a scrolled expression puts the cursor under the finger', async ({ page }) => {
  await openApp(page, { expressions: [WIDE_EXPRESSION] });
  await expect(locateCursor(page)).toBeInViewport();
  const { x, y } = await getCenter(locateEditor(page));

  await page.touchscreen.tap(x, y);

  await expect
    .poll(async () => Math.abs((await getCenter(locateCursor(page))).x - x))
    .toBeLessThan(10);
});
