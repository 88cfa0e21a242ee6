import type { Locator, Page } from '@playwright/test';

import { getCenter } from './touch';

/** Puts each finger down before the previous one lifts, without waiting for a frame. */
export async function tapOverlapping(page: Page, targets: readonly Locator[]) {
  await targets[0].tap({ trial: true });
  const touches = await Promise.all(
    targets.map(async (target, index) => ({ ...(await getCenter(target)), id: index % 2 })),
  );
  const session = await page.context().newCDPSession(page);
  for (const [index, touch] of touches.entries()) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [touch] });
    if (index > 0) {
      const touchPoints = [touches[index - 1]];
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
    }
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
