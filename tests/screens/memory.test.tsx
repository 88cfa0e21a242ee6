import { screen } from '@testing-library/react-native';

import { createExactValue } from '@/src/services/math/decimal/decimalValue';
import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { expectAlert, expectResult } from '@/tests/support/screen/expectDisplay';
import { deleteRow } from '@/tests/support/screen/listActions';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp, restartApp } from '@/tests/support/screen/renderApp';

const VALUE_A = { name: 'A', value: createExactValue(5), createdAt: '2027-03-10T09:00:00.000Z' };
const VALUE_B = { ...VALUE_A, name: 'B', value: createExactValue(7) };

function renderMemoryScreen(expression: string, memory: unknown[] = []) {
  return renderApp({ initialUrl: '/memory', expressions: [expression], data: { memory } });
}

async function storeResult(letterLabel: string) {
  await pressButton('Store');
  await pressButton(letterLabel);
}

function listRowLabels() {
  return screen.queryAllByHintText('Inserts the value').map((row) => row.props.accessibilityLabel);
}

it('shows the empty state when nothing is stored', async () => {
  await renderMemoryScreen('14');

  expect(screen.getByText('No stored values')).toBeOnTheScreen();
});

describe('Store', () => {
  it.each([
    ['2+3*4', 'Z = 14'],
    ['3+sqrt(-16)', 'Z = 3 + 4j, 5 ∠ 53.13010235°'],
  ])('stores the result of %s under the chosen letter', async (expression, expectedLabel) => {
    await renderMemoryScreen(expression);

    await storeResult('Z');

    expect(listRowLabels()).toEqual([expectedLabel]);
  });

  it('hides the screen behind its sheet from a screen reader', async () => {
    await renderMemoryScreen('14', [VALUE_B]);

    await pressButton('Store');

    expect(listRowLabels()).toEqual([]);
  });

  it('marks the letters in use', async () => {
    await renderMemoryScreen('14', [VALUE_B]);

    await pressButton('Store');

    expect(screen.getByRole('button', { name: /in use/ })).toHaveAccessibleName('B, in use');
    expect(screen.getAllByRole('button', { name: /^[A-Z](, in use)?$/ })).toHaveLength(26);
  });

  it('replaces a value after confirmation', async () => {
    await renderMemoryScreen('14', [VALUE_A]);

    await storeResult('A, in use');
    await pressButton('Replace');

    expect(listRowLabels()).toEqual(['A = 14']);
  });

  it('keeps a value whose replacement is cancelled', async () => {
    await renderMemoryScreen('14', [VALUE_A]);

    await storeResult('A, in use');
    await pressButton('Cancel');
    await pressButton('Close');

    expect(listRowLabels()).toEqual(['A = 5']);
  });

  it.each([
    ['AC', 'Calculate a result first, then store it.'],
    ['1 +', 'Finish the expression to store its result.'],
    ['1 ÷ s', 'A plot has no single value to store.'],
    ['1 ÷ 0', 'An infinite or undefined result can’t be stored.'],
  ])('says why there is no result after the keys %s', async (keys, expectedReason) => {
    await renderApp();
    await pressKeys(keys);
    await pressButton('Memory');

    await pressButton('Store');

    expectAlert(expectedReason);
  });
});

describe('a letter that a workspace has set', () => {
  beforeEach(async () => {
    await renderApp({
      initialUrl: '/memory',
      expressions: ['14', 'R'],
      sliders: { R: { value: 3 } },
    });
    await storeResult('R, set in workspace 2');
  });

  it('is named in a question', () => {
    expect(screen.getByText(/R is 3 in workspace 2/)).toBeOnTheScreen();
  });

  it('is taken after confirmation', async () => {
    await pressButton('Store as R');
    await pressButton('Back');
    await pressTab(/^Workspace 2/);

    await pressKeys('AC R');

    expectResult('14');
  });

  it('is not taken when the question is cancelled', async () => {
    await pressButton('Cancel');
    await pressButton('Close');

    expect(listRowLabels()).toEqual([]);
  });
});

describe('a stored value', () => {
  it('shows only the digits that its error supports', async () => {
    const value = { re: '3.14159265358979', im: '0', error: '2e-6' };

    await renderMemoryScreen('14', [{ ...VALUE_A, value }]);

    expect(listRowLabels()).toEqual(['A = 3.14159']);
  });

  it('keeps all the digits of √2 through a restart', async () => {
    const services = await renderMemoryScreen('sqrt(2)');
    await storeResult('A');
    await restartApp(services);
    await pressKeys('AC');
    await pressButton('Memory');
    await pressButton(/^A = /);

    await pressKeys('x² − 2');

    expectResult('0');
  });

  it('is inserted at full precision, whatever the significant digits', async () => {
    await renderApp({
      initialUrl: '/memory',
      expressions: ['(1+2j)/3'],
      settings: { sigDigits: 4 },
    });
    await storeResult('A');
    await pressButton('Back');
    await pressKeys('AC 1 + 2 j − 3 ×');

    await pressButton('Memory');
    await pressButton('A = 0.3333 + 0.6667j, 0.7454 ∠ 63.43°');

    expectResult('0');
  });

  it('stays in the expression after it is deleted', async () => {
    await renderMemoryScreen('2', [VALUE_A]);
    await pressButton('A = 5');

    await pressButton('Memory');
    await deleteRow('A = 5');
    await pressButton('Back');

    expectResult('10');
  });

  it('is removed by the Delete action', async () => {
    await renderMemoryScreen('14', [VALUE_A, VALUE_B]);

    await deleteRow('A = 5');

    expect(listRowLabels()).toEqual(['B = 7']);
  });

  it('is restored by Undo in the toast', async () => {
    await renderMemoryScreen('14', [VALUE_A, VALUE_B]);
    await deleteRow('A = 5');

    await pressButton('Undo');

    expect(listRowLabels()).toEqual(['A = 5', 'B = 7']);
  });

  it('is restored by the Undo of the next deletion', async () => {
    await renderMemoryScreen('14', [VALUE_A, VALUE_B]);
    await deleteRow('A = 5');
    await deleteRow('B = 7');

    await pressButton('Undo');

    expect(listRowLabels()).toEqual(['A = 5', 'B = 7']);
  });

  it('survives a restart', async () => {
    const services = await renderMemoryScreen('3+4j');
    await storeResult('M');

    await restartApp(services, '/memory');

    expect(listRowLabels()).toEqual(['M = 3 + 4j, 5 ∠ 53.13010235°']);
  });

  it('loads although another value is damaged', async () => {
    await renderMemoryScreen('14', [{ ...VALUE_A, value: 'five' }, VALUE_B]);

    expect(listRowLabels()).toEqual(['B = 7']);
  });
});
