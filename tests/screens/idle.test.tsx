import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/screen/controls';
import { listRenderedNames } from '@/tests/support/screen/listRenderedNames';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { countCommits, renderApp } from '@/tests/support/screen/renderApp';
import { advanceTime } from '@/tests/support/screen/timers';

function getCursor() {
  return screen.getByTestId('editor-cursor', { includeHiddenElements: true });
}

async function isCursorBlinking() {
  return (await listRenderedNames([getCursor()], () => advanceTime(1000))).length > 0;
}

async function waitUntilIdle() {
  for (let second = 0; second < 20; second++) await advanceTime(1000);
}

beforeEach(() => renderApp());

it('leaves the cursor solid once the app is idle', async () => {
  await waitUntilIdle();

  expect(await isCursorBlinking()).toBe(false);
  expect(getCursor()).toBeVisible();
});

it('commits nothing once the app is idle', async () => {
  await waitUntilIdle();

  expect(await countCommits(() => advanceTime(60_000))).toBe(0);
});

it('blinks again after a key', async () => {
  await waitUntilIdle();

  await pressKeys('1');

  expect(await isCursorBlinking()).toBe(true);
});

it('does not blink under another screen', async () => {
  await pressButton('History');

  expect(await isCursorBlinking()).toBe(false);
});
