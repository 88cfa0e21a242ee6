import { expect, type Page, test } from '@playwright/test';

import { openApp } from './support/openApp';
import { getCenter, startTouch } from './support/touch';

const CENTERED_SLIDER = { expressions: ['2a'], sliders: { a: { value: 5 } } };

function locateTrack(page: Page) {
  return page.getByRole('slider', { name: 'a', exact: true }).last();
}

/** Drags the thumb from the centre past the right end, and keeps the finger down. */
async function dragToMaximum(page: Page) {
  await locateTrack(page).tap({ trial: true });
  const center = await getCenter(locateTrack(page));
  const touch = await startTouch(page, center);
  await touch.moveTo({ ...center, x: center.x + 100 });
}

test('the result follows the thumb before the finger lifts', async ({ page }) => {
  await openApp(page, CENTERED_SLIDER);
  await dragToMaximum(page);
  await expect(page.getByLabel('Result', { exact: true })).toHaveText('20');
});

test('a slider in the drawer takes a horizontal drag', async ({ page }) => {
  await openApp(page, CENTERED_SLIDER);
  await page.getByRole('button', { name: 'All sliders' }).tap();
  await expect(page.getByRole('heading', { name: 'Sliders' })).toBeInViewport();
  await dragToMaximum(page);
  await expect(page.getByLabel('Result', { exact: true })).toHaveText('20');
});

test('a tap on the start of the track sets the minimum', async ({ page }) => {
  await openApp(page, CENTERED_SLIDER);
  await locateTrack(page).tap({ trial: true });
  await locateTrack(page).tap({ position: { x: 10, y: 22 } });
  await expect(page.getByLabel('Result', { exact: true })).toHaveText('0');
});
