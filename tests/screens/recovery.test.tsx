import { screen } from '@testing-library/react-native';

import { buildHistoryEntry } from '@/tests/support/historyFixtures';
import { parseText } from '@/tests/support/parseText';
import { pressButton } from '@/tests/support/screen/controls';
import { readStoredData, renderApp } from '@/tests/support/screen/renderApp';

const FAULTY_EXPRESSION = 'sqrt(2)';

jest.mock('@/src/services/typesetting/describeRow', () => ({
  describeRow(row: { type: string }[]) {
    if (row.some(({ type }) => type === 'sqrt')) throw new Error('injected render error');
    return '';
  },
}));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('shows the recovery screen when a stored expression fails to render', async () => {
  await renderApp({ expressions: [FAULTY_EXPRESSION] });
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('returns to the calculator once the expression is cleared', async () => {
  await renderApp({ expressions: [FAULTY_EXPRESSION] });
  await pressButton('Clear the expression');
  expect(screen.getByRole('button', { name: 'Example: Phasor' })).toBeOnTheScreen();
});

it('keeps the cleared expression on the undo stack', async () => {
  const services = await renderApp({ expressions: [FAULTY_EXPRESSION] });
  await pressButton('Clear the expression');
  const { undoStack } = await readStoredData(services, 'workspace:1');
  expect(undoStack).toContainEqual(expect.objectContaining({ row: parseText(FAULTY_EXPRESSION) }));
});

it('returns to the calculator after an error that another screen repeats', async () => {
  const entry = buildHistoryEntry(FAULTY_EXPRESSION);
  await renderApp({ data: { history: [entry] } });
  await pressButton('History');
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Example: Phasor' })).toBeOnTheScreen();
});
