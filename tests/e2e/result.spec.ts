import { expect, type Locator, test } from '@playwright/test';

import { locateEditor, locateResult } from './support/locators';
import { DEVICES, openApp } from './support/openApp';
import { getCenter, startTouch, swipeBy } from './support/touch';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** Holds a finger on `target` until `outcome` is visible. */
async function longPress(target: Locator, outcome: Locator) {
  const touch = await startTouch(target.page(), await getCenter(target));
  await outcome.waitFor();
  await touch.endTouch();
}

/** Returns how far, in points, the content of `locator` reaches past its box on any side. */
function measureOverflow(locator: Locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const content = range.getBoundingClientRect();
    const box = element.getBoundingClientRect();
    return Math.max(
      box.left - content.left,
      content.right - box.right,
      box.top - content.top,
      content.bottom - box.bottom,
    );
  });
}

async function measureGap(upper: Locator, lower: Locator) {
  const upperBox = (await upper.boundingBox())!;
  return (await lower.boundingBox())!.y - (upperBox.y + upperBox.height);
}

test('check 9: a 40 pt swipe to the right turns 1.2345e6 into 123.45e4', async ({ page }) => {
  await openApp(page, { expressions: ['1.2345e6'] });

  await swipeBy(page, await getCenter(locateResult(page)), { x: 40 });

  await expect(locateResult(page)).toHaveText('123.45e4');
});

test('a tap on the result changes its notation', async ({ page }) => {
  await openApp(page, { expressions: ['47000'] });

  await locateResult(page).tap();

  await expect(locateResult(page)).toHaveText('4.7e4');
});

test('a result copied by a long press pastes into another workspace', async ({ page }) => {
  await openApp(page, { expressions: ['(1+j)^3', '5+'] });
  const pasteButton = page.getByRole('button', { name: 'Paste' });

  await longPress(locateResult(page), page.getByText('Result copied'));
  await page.getByRole('tab', { name: /Workspace 2/ }).tap();
  await longPress(locateEditor(page), pasteButton);
  await pasteButton.tap();

  await expect(locateResult(page)).toHaveText('3 + 2j');
});

test('the clipboard menu stays above the expression', async ({ page }) => {
  await openApp(page, { expressions: ['1/(1+1/(1+1/2))'], device: '360x640' });
  const editor = locateEditor(page);
  const pasteButton = page.getByRole('button', { name: 'Paste' });

  await longPress(editor, pasteButton);

  expect(await measureGap(pasteButton, editor)).toBeGreaterThanOrEqual(0);
});

test('the toast for a copied result covers neither the toolbar nor the result', async ({
  page,
}) => {
  await openApp(page, { expressions: ['1'], device: '360x640' });
  const toast = page.getByText('Result copied');

  await longPress(locateResult(page), toast);

  expect(
    await measureGap(page.getByRole('button', { name: 'Undo' }), toast),
  ).toBeGreaterThanOrEqual(0);
  expect(await measureGap(toast, locateResult(page))).toBeGreaterThanOrEqual(0);
});

for (const expression of ['-pi', '-pi*1e-300', '-pi-e*j', '-(pi+e*j)*1e-300']) {
  test(`15 digits of ${expression} fit on a 360 pt screen`, async ({ page }) => {
    await openApp(page, {
      expressions: [expression],
      settings: { sigDigits: 15 },
      device: '360x640',
    });

    expect(await measureOverflow(locateResult(page))).toBeLessThanOrEqual(0);
  });
}

test('the longest second line fits', async ({ page }) => {
  await openApp(page, { expressions: ['(pi-e*1e-9j)*1e-290'], settings: { sigDigits: 15 } });

  expect(await measureOverflow(page.getByLabel('Other form'))).toBeLessThanOrEqual(0);
});

for (const device of Object.keys(DEVICES)) {
  test(`a complex result shows its polar form on a ${device} screen`, async ({ page }) => {
    await openApp(page, { expressions: ['-(pi+e*j)*1e-12'], device });
    const secondLine = page.getByLabel('Other form');

    // A compact second line has six digits.
    await expect(secondLine).toContainText(/−139\.(1318062|132)°/);
    await expect(secondLine).toBeInViewport({ ratio: 1 });
    expect(await measureOverflow(secondLine)).toBeLessThanOrEqual(0);
  });
}
