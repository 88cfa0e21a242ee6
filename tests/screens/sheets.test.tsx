import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/src/services/scheduling/touchLock';
import { pressButton } from '@/tests/support/screen/controls';
import { expectExpression } from '@/tests/support/screen/expectDisplay';
import { renderApp } from '@/tests/support/screen/renderApp';
import { advanceTime } from '@/tests/support/screen/timers';

async function tapButton(name) {
  await fireEvent(screen.getAllByTestId('touch-root').at(-1), 'touchEnd');
  await pressButton(name);
}

function isLocked() {
  return screen.queryAllByTestId('touch-lock', { includeHiddenElements: true }).length > 0;
}

beforeEach(() => renderApp({ expressions: ['K'] }));

it.each([
  ['opens a sheet', [], 'Export'],
  ['closes a sheet', ['Export'], 'Close'],
  ['opens a modal', [], 'Value of K'],
  ['closes a modal', ['Value of K'], 'Done'],
  ['opens a screen', [], 'History'],
  ['closes a screen', ['History'], 'Back'],
])('ignores the tap after one that %s', async (_title, earlierNames, name) => {
  for (const earlierName of earlierNames) await pressButton(earlierName);

  await tapButton(name);

  expect(isLocked()).toBe(true);
});

it('accepts touches again after the time of a double tap', async () => {
  await tapButton('Export');

  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  expect(isLocked()).toBe(false);
});

it('inserts a constant once when two taps arrive before the screen closes', async () => {
  await pressButton('Constants');
  const { onClick } = screen.getByRole('button', { name: /^Planck constant,/ }).props;

  await act(async () => [{}, {}].forEach(onClick));

  expectExpression('K Planck constant');
});

it('gives a screen reader no stop in a sheet that does nothing', async () => {
  await pressButton('Export');

  expect(screen.queryAllByLabelText(/bottom sheet/i, { includeHiddenElements: true })).toEqual([]);
});
