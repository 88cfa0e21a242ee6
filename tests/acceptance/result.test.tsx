import { pressKeys } from '@/tests/support/pressKeys';
import { renderApp } from '@/tests/support/renderApp';
import { getResultText, swipeResult } from '@/tests/support/resultActions';

it('check 9: a 40 pt swipe to the right turns 1.2345e6 into 123.45e4', async () => {
  await renderApp();
  await pressKeys('1 . 2 3 4 5 EXP 6');

  await swipeResult(40);

  expect(getResultText()).toBe('123.45e4');
});
