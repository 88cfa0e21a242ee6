import { expect, type Page, test } from '@playwright/test';

import { createLongSum } from '@/tests/support/reportFixtures';

import { locateSlider } from './support/locators';
import { checkEveryDevice, openApp, type OpenOptions } from './support/openApp';
import { getCenter, startTouch, swipeBy } from './support/touch';

async function openPlot(page: Page, expression: string, options: OpenOptions = {}) {
  await openApp(page, { path: '/plot', expressions: [expression], ...options });
  await page.getByTestId('pane-0').waitFor();
}

/** Returns the page point at which the grid lines of two tick labels cross in the top pane. */
async function getGridPoint(page: Page, xLabel: string, yLabel: string) {
  const { x } = await getCenter(page.getByTestId(`x-tick-${xLabel}`));
  const { y } = await getCenter(page.getByTestId(`y0-tick-${yLabel}`));
  return { x, y };
}

function locateTicks(page: Page, axis: 'x' | 'y0') {
  return page.getByTestId(new RegExp(`^${axis}-tick-`));
}

async function getShapeBox(page: Page, shapeId: string) {
  return (await page.getByTestId(shapeId).boundingBox())!;
}

test('a pan keeps the plot under the finger', async ({ page }) => {
  await openPlot(page, '10/s');
  const start = await getCenter(page.getByTestId('gain-crossover'));

  await swipeBy(page, start, { x: 60, y: 30 });

  await expect(page.getByRole('button', { name: 'Reset view' })).toBeEnabled();
  await expect
    .poll(() => getCenter(page.getByTestId('gain-crossover')))
    .toEqual({ x: expect.closeTo(start.x + 60, 0), y: expect.closeTo(start.y + 30, 0) });
});

test('a level pinch zooms x alone, about its focal point', async ({ page }) => {
  await openPlot(page, 't');
  const yLabels = await locateTicks(page, 'y0').allTextContents();
  const [left, innerLeft, innerRight, right] = await Promise.all(
    ['0', '4', '6', '10'].map((x) => getGridPoint(page, x, '4')),
  );

  const touch = await startTouch(page, innerLeft, innerRight);
  await touch.moveTo(left, right);
  await touch.endTouch();

  await expect(locateTicks(page, 'x')).toContainText(['4.5', '5', '5.5']);
  await expect(locateTicks(page, 'y0')).toHaveText(yLabels);
});

test('a level pinch on the Nyquist view zooms both axes before the fingers lift', async ({
  page,
}) => {
  await openPlot(page, '1/(s+1)');
  await page.getByRole('tab', { name: 'Nyquist' }).tap();
  const { x, y } = await getCenter(page.getByTestId('unit-circle'));
  const startBox = await getShapeBox(page, 'unit-circle');

  const touch = await startTouch(page, { x: x - 100, y }, { x: x + 100, y });
  await touch.moveTo({ x: x - 50, y }, { x: x + 50, y });

  await expect
    .poll(() => getShapeBox(page, 'unit-circle'))
    .toMatchObject({
      width: expect.closeTo(startBox.width / 2, -1),
      height: expect.closeTo(startBox.height / 2, -1),
    });
});

test('the crosshair appears at a tap and follows a drag', async ({ page }) => {
  await openPlot(page, '1/(s+1)');
  const start = await getGridPoint(page, '1', '0');
  await page.touchscreen.tap(start.x, start.y);
  await page.getByText('−3.010 dB, −45.00°').waitFor();

  const touch = await startTouch(page, start);
  await touch.moveTo(await getGridPoint(page, '100', '0'));

  await expect(page.getByText('−40.00 dB, −89.43°')).toBeVisible();
});

test('a tap on the passband under Fit shows the crosshair', async ({ page }) => {
  await openPlot(page, 's/(s+1)');
  const { x } = await getCenter(page.getByRole('button', { name: 'Fit' }));

  await page.touchscreen.tap(x, (await getShapeBox(page, 'pane-0')).y + 8);

  await expect(page.getByLabel(/^Crosshair/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reset view' })).toBeDisabled();
});

test('a tap on the tick labels types the range', async ({ page }) => {
  await openPlot(page, 't');
  const { x, y } = await getCenter(page.getByTestId('x-tick-4'));

  await page.touchscreen.tap(x, y);
  for (const name of ['8', 'Done']) await page.getByRole('button', { name, exact: true }).tap();

  await expect(locateTicks(page, 'x')).toContainText(['8', '8.5', '9']);
});

test('a drag that starts on the tick labels pans', async ({ page }) => {
  await openPlot(page, 't');

  await swipeBy(page, await getCenter(page.getByTestId('x-tick-8')), { x: -150 });

  await expect(page.getByTestId('x-tick-14')).toBeVisible();
  await expect(page.getByTestId('modal-card')).toBeHidden();
});

test('the long readout of a complex value stays within the card', async ({ page }) => {
  await openPlot(page, 'exp((-1.5+5*j)*t)', { device: '360x640' });
  const pane = await getShapeBox(page, 'pane-0');

  await page.touchscreen.tap(pane.x + 0.49 * pane.width, pane.y + pane.height / 2);

  const readout = (await page.getByLabel(/^Crosshair.*j$/).boundingBox())!;
  const card = (await page.getByRole('img', { name: /^Time plot/ }).boundingBox())!;
  expect(readout.x + readout.width).toBeLessThanOrEqual(card.x + card.width);
});

test('four legend chips leave a long expression the whole width', async ({ page }) => {
  const expressions = ['1/((s+1)*(s+2)*(s+3)*(s+4)*(s+5))', '1/s', '2/s', '3/s'];
  await openPlot(page, expressions[0], { expressions, device: '360x640' });

  await page.getByRole('button', { name: 'Overlay' }).tap();

  await page.getByLabel(/^Trace 4/).waitFor();
  expect((await page.getByLabel(/^Plot of/).boundingBox())!.width).toBeGreaterThan(300);
});

test('a slider drag moves the crossover before the finger lifts', async ({ page }) => {
  await openPlot(page, 'K/s');
  const slider = locateSlider(page, 'K');
  // A trial tap waits until the drawer is at rest.
  await slider.tap({ trial: true });
  const start = await getCenter(slider);
  const expected = await getGridPoint(page, '10', '0');

  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x + 110, y: start.y });

  await expect
    .poll(async () => (await getCenter(page.getByTestId('gain-crossover'))).x)
    .toBeCloseTo(expected.x, 0);
});

test.describe('the closed-loop step response of K/(s(s + 2))', () => {
  test.beforeEach(async ({ page }) => {
    await openPlot(page, 'K/(s*(s+2))', { sliders: { K: { value: 5 } } });
    await page.getByRole('tab', { name: 'Step' }).tap();
    await page.getByRole('tab', { name: 'Closed loop' }).tap();
  });

  test('reads the peak at a tap on its marker', async ({ page }) => {
    const { x, y } = await getCenter(page.getByTestId('peak'));

    await page.touchscreen.tap(x, y);

    await expect(page.getByText('y = 1.208')).toBeVisible();
  });

  test('zooms in time about the focal point of a pinch', async ({ page }) => {
    const { x, y } = await getCenter(page.getByTestId('peak'));

    const touch = await startTouch(page, { x: x - 25, y }, { x: x + 25, y });
    await touch.moveTo({ x: x - 100, y }, { x: x + 100, y });
    await touch.endTouch();

    await expect(locateTicks(page, 'x')).toContainText(['1.4', '1.6']);
    await expect.poll(async () => (await getCenter(page.getByTestId('peak'))).x).toBeCloseTo(x, 0);
  });

  test('holds still while a slider drag replaces the tiles with a statement', async ({ page }) => {
    const paneBox = await getShapeBox(page, 'pane-0');
    const labels = await locateTicks(page, 'x').allTextContents();
    const start = await getCenter(locateSlider(page, 'K'));

    const touch = await startTouch(page, start);
    await touch.moveTo({ x: start.x - 150, y: start.y });

    await expect(page.getByText(/has a final value of 0/)).toBeVisible();
    await expect(locateTicks(page, 'x')).toHaveText(labels);
    expect(await getShapeBox(page, 'pane-0')).toEqual(paneBox);
  });
});

test('a caption that cannot be broken into lines scrolls', async ({ page }) => {
  await openPlot(page, `1/(s+${createLongSum(14)})`, { device: '360x640' });
  const caption = page.getByLabel(/^Plot of/);

  await swipeBy(page, await getCenter(caption), { x: -150 });

  await expect
    .poll(() => caption.locator('svg').evaluate((svg) => svg.getBoundingClientRect().left))
    .toBeLessThan(0);
});

test('six sliders leave room for both panes and the readouts', async ({ page }) => {
  await openPlot(page, 'K*(s+a)*(s+b)/(s*(s+c)*(s+d)*(s+p))');

  await checkEveryDevice(page, async () => {
    await expect(page.getByText('Closed loop is stable')).toBeInViewport({ ratio: 1 });
    expect((await getShapeBox(page, 'pane-0')).height).toBeGreaterThan(80);
  });
});
