import type { Locator, Page } from '@playwright/test';

import type { Point } from '@/src/services/drawing/shapes';

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

export const MOVE_STEP_COUNT = 10;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger on each of `startPoints`, as real touch input. */
export async function startTouch(page: Page, ...startPoints: Point[]) {
  await page.getByTestId('touch-lock').first().waitFor({ state: 'detached' });
  const session = await page.context().newCDPSession(page);
  let currentPoints = startPoints;

  async function sendTouchEvent(type: TouchEventType, points: Point[]) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  await sendTouchEvent('touchStart', startPoints);
  return {
    async moveTo(...endPoints: Point[]) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const points = currentPoints.map(({ x, y }, index) => ({
          x: x + ((endPoints[index].x - x) * step) / MOVE_STEP_COUNT,
          y: y + ((endPoints[index].y - y) * step) / MOVE_STEP_COUNT,
        }));
        await sendTouchEvent('touchMove', points);
      }
      currentPoints = endPoints;
    },
    endTouch: () => sendTouchEvent('touchEnd', []),
    /** Android's back gesture ends a touch in this way. */
    cancelTouch: () => sendTouchEvent('touchCancel', []),
  };
}

export async function swipeBy(page: Page, start: Point, { x = 0, y = 0 }: Partial<Point>) {
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x + x, y: start.y + y });
  await touch.endTouch();
}
