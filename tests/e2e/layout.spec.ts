import { expect, type Page, test } from '@playwright/test';

import { locateEditor } from './support/locators';
import { DEVICES, openApp } from './support/openApp';
import { locateKey } from './support/tapKeys';

const MIN_EDITOR_HEIGHT = 80;

/** In points. A touch target's invisible edge may reach into its neighbour or a safe area inset. */
const OVERLAP_TOLERANCE = 4;

const TRANSFER_FUNCTION = 'K*(s+a)/(s*(s+2)*(s+b))';

const SCREENS = [
  { title: 'an empty calculator', expressions: [] },
  { title: 'a complex result with sliders', expressions: ['(R∠30°)/(3+7j*L)'] },
  { title: 'a transfer function with sliders', expressions: [TRANSFER_FUNCTION] },
  { title: 'formulas with sliders', expressions: ['C*G'], formulas: { G: TRANSFER_FUNCTION } },
  { title: 'a Bode plot with sliders', expressions: [TRANSFER_FUNCTION], path: '/plot' },
];

/** Leaves out the controls of a list that scrolls, since they have no fixed position. */
function listControlBounds(page: Page) {
  return page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .evaluateAll((elements) =>
      elements.flatMap((element) => {
        const { left, top, right, bottom } = element.getBoundingClientRect();
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          const overflows =
            parent.scrollWidth > parent.clientWidth || parent.scrollHeight > parent.clientHeight;
          if (overflows && getComputedStyle(parent).overflow.includes('auto')) return [];
        }
        return [{ name: element.ariaLabel, left, top, right, bottom }];
      }),
    );
}

async function listOverlaps(page: Page) {
  const controls = await listControlBounds(page);
  return controls.flatMap((first, index) =>
    controls
      .slice(index + 1)
      .filter((second) => {
        const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
        const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
        return Math.min(width, height) > OVERLAP_TOLERANCE;
      })
      .map((second) => `${first.name} and ${second.name}`),
  );
}

async function listControlsOutsideSafeArea(page: Page, device: keyof typeof DEVICES) {
  const { width, height } = DEVICES[device];
  const insets = { left: 0, top: 0, right: 0, bottom: 0, ...DEVICES[device].insets };
  return (await listControlBounds(page)).filter(
    ({ left, top, right, bottom }) =>
      left < insets.left - OVERLAP_TOLERANCE ||
      top < insets.top - OVERLAP_TOLERANCE ||
      right > width - insets.right + OVERLAP_TOLERANCE ||
      bottom > height - insets.bottom + OVERLAP_TOLERANCE,
  );
}

for (const device of Object.keys(DEVICES) as (keyof typeof DEVICES)[]) {
  test.describe(device, () => {
    for (const { title, ...options } of SCREENS) {
      test(`${title} fits the safe area without overlap`, async ({ page }) => {
        await openApp(page, { device, ...options });
        await expect.poll(() => listControlsOutsideSafeArea(page, device)).toEqual([]);
        await expect.poll(() => listOverlaps(page)).toEqual([]);
      });
    }

    test('the Var page and Name fit the screen', async ({ page }) => {
      await openApp(page, { device, expressions: ['2*Z'], formulas: { Z: '41.57+21.49j' } });
      await locateKey(page, 'Var').tap();
      await expect.poll(() => listOverlaps(page)).toEqual([]);
      await locateKey(page, 'Name').tap();
      await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
    });

    test('a complex result with sliders shows its polar form', async ({ page }) => {
      await openApp(page, { device, expressions: ['3*a+4j*b'] });
      await expect(page.getByLabel('Other form')).toBeInViewport({ ratio: 1 });
    });

    test('the editor keeps 80 pt beside a plot preview and sliders', async ({ page }) => {
      await openApp(page, { device, expressions: [TRANSFER_FUNCTION] });
      const bounds = await locateEditor(page).boundingBox();
      expect(bounds?.height).toBeGreaterThanOrEqual(MIN_EDITOR_HEIGHT);
    });
  });
}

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
