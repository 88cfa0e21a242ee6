import { expect, type Page, test } from '@playwright/test';

import { locateResult, locateSlider } from './support/locators';
import { openApp } from './support/openApp';
import { getCenter, startTouch, swipeBy } from './support/touch';

const CENTERED_SLIDER = { expressions: ['2a'], sliders: { a: { value: 5 } } };

const TWELVE_PARAMETERS = 'a+b+c+d+g+h+k+m+n+p+q+r';

/** Drags the thumb from the centre past the right end, and keeps the finger down. */
async function dragToMaximum(page: Page) {
  await locateSlider(page, 'a').tap({ trial: true });
  const center = await getCenter(locateSlider(page, 'a'));
  const touch = await startTouch(page, center);
  await touch.moveTo({ ...center, x: center.x + 100 });
}

test('the result follows the thumb before the finger lifts', async ({ page }) => {
  await openApp(page, CENTERED_SLIDER);
  await dragToMaximum(page);
  await expect(locateResult(page)).toHaveText('20');
});

test('a slider in the drawer takes a horizontal drag', async ({ page }) => {
  await openApp(page, CENTERED_SLIDER);
  await page.getByRole('button', { name: 'All sliders' }).tap();
  await expect(page.getByRole('heading', { name: 'Sliders' })).toBeInViewport();
  await dragToMaximum(page);
  await expect(locateResult(page)).toHaveText('20');
});

test('two fingers drag two sliders, and the readouts follow both', async ({ page }) => {
  const sliders = { a: { value: 5 }, b: { value: 5 } };
  await openApp(page, { expressions: ['a*b/s'], sliders, path: '/plot' });
  await locateSlider(page, 'b').tap({ trial: true });
  const centers = await Promise.all(['a', 'b'].map((name) => getCenter(locateSlider(page, name))));

  const touch = await startTouch(page, ...centers);
  await touch.moveTo(...centers.map(({ x, y }) => ({ x: x + 100, y })));

  await expect(page.getByRole('button', { name: /^Phase margin.* 100 rad/ })).toBeVisible();
});

test('a tap on the start of the track sets the minimum', async ({ page }) => {
  await openApp(page, CENTERED_SLIDER);
  await locateSlider(page, 'a').tap({ trial: true });
  await locateSlider(page, 'a').tap({ position: { x: 10, y: 22 } });
  await expect(locateResult(page)).toHaveText('0');
});

test('a slanted swipe over a track scrolls the drawer and changes no value', async ({ page }) => {
  await openApp(page, { expressions: [TWELVE_PARAMETERS] });
  await page.getByRole('button', { name: 'All sliders' }).tap();
  const track = locateSlider(page, 'h');
  await expect(locateSlider(page, 'k')).toBeInViewport();
  await track.tap({ trial: true });

  await swipeBy(page, await getCenter(track), { x: 60, y: -230 });

  await expect(locateSlider(page, 'r')).toBeInViewport();
  await expect(locateResult(page)).toHaveText('12');
});

test('a drag continues in fine steps above the drawer', async ({ page }) => {
  await openApp(page, { expressions: [TWELVE_PARAMETERS], sliders: { a: { value: 5 } } });
  await page.getByRole('button', { name: 'All sliders' }).tap();
  await expect(locateSlider(page, 'k')).toBeInViewport();
  await locateSlider(page, 'a').tap({ trial: true });
  const { x, y } = await getCenter(locateSlider(page, 'a'));

  const touch = await startTouch(page, { x, y });
  await touch.moveTo({ x: x + 30, y });
  await touch.moveTo({ x, y });
  await touch.moveTo({ x, y: y - 120 });
  await touch.moveTo({ x: x + 30, y: y - 120 });

  // A tenth of 30 pt, on a track where 158 pt span the range of 10.
  await expect(page.getByRole('button', { name: /^a = / })).toHaveText('5.19');
});

test('a drag brings the selected chip back into view', async ({ page }) => {
  await openApp(page, { expressions: [TWELVE_PARAMETERS], device: '360x640' });
  const selectedChip = page.getByRole('button', { name: /^a = / });
  await page.getByRole('button', { name: 'r = 1' }).scrollIntoViewIfNeeded();
  await expect(selectedChip).not.toBeInViewport();

  await dragToMaximum(page);

  await expect(selectedChip).toBeInViewport({ ratio: 1 });
});

test('a tap on a partly hidden chip brings it into view', async ({ page }) => {
  await openApp(page, {
    expressions: [TWELVE_PARAMETERS],
    sliders: { b: { value: 4712.3, max: 10_000 } },
    device: '360x640',
  });
  const chip = page.getByRole('button', { name: 'b = 4.7123k' });
  async function getHiddenWidth() {
    const { x, width } = (await chip.boundingBox())!;
    const countBox = (await page.getByRole('button', { name: /more variables/ }).boundingBox())!;
    return x + width - countBox.x;
  }
  await expect.poll(getHiddenWidth).toBeGreaterThan(0);

  await chip.tap();

  await expect.poll(getHiddenWidth).toBeLessThanOrEqual(0);
});

test.describe("a tap on the handle of the plot's drawer", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { expressions: ['1/(s+a)'], path: '/plot' });
    await expect(locateSlider(page, 'a')).toBeInViewport();
    await page.getByRole('button', { name: 'Show or hide the sliders' }).tap();
  });

  test('hides the sliders', async ({ page }) => {
    await expect(locateSlider(page, 'a')).toHaveCount(0);
  });

  test('shows hidden sliders again', async ({ page }) => {
    await locateSlider(page, 'a').waitFor({ state: 'detached' });

    await page.getByRole('button', { name: 'Show or hide the sliders' }).tap();

    await expect(locateSlider(page, 'a')).toBeInViewport({ ratio: 1 });
  });
});

test('the drawer opens when the system reduces motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, CENTERED_SLIDER);
  await page.getByRole('button', { name: 'All sliders' }).tap();
  await expect(page.getByRole('heading', { name: 'Sliders' })).toBeInViewport();
});
