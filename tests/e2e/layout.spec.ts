import { expect, type Page, test } from '@playwright/test';

import { locateEditor } from './support/locators';
import { DEVICES, openApp } from './support/openApp';

const MIN_EDITOR_HEIGHT = 80;

/** In points. A touch target's invisible edge may reach into its neighbour or a safe area inset. */
const OVERLAP_TOLERANCE = 4;

const TRANSFER_FUNCTION = 'K*(s+a)/(s*(s+2)*(s+b))';

const SCREENS = [
  { title: 'an empty calculator', expressions: [] },
  { title: 'a complex result with sliders', expressions: ['(R∠30°)/(3+7j*L)'] },
  { title: 'a transfer function with sliders', expressions: [TRANSFER_FUNCTION] },
  { title: 'a Bode plot with sliders', expressions: [TRANSFER_FUNCTION], path: '/plot' },
];

function listControlBounds(page: Page) {
  return page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .evaluateAll((elements) =>
      elements.map((element) => {
        const { left, top, right, bottom } = element.getBoundingClientRect();
        return { name: element.ariaLabel, left, top, right, bottom };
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

    test('the editor keeps 80 pt beside a plot preview and sliders', async ({ page }) => {
      await openApp(page, { device, expressions: [TRANSFER_FUNCTION] });
      const bounds = await locateEditor(page).boundingBox();
      expect(bounds?.height).toBeGreaterThanOrEqual(MIN_EDITOR_HEIGHT);
    });
  });
}
