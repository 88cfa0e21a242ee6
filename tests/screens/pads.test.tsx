import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/screen/controls';
import { expectExpression, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { pressPadKeys } from '@/tests/support/screen/pressPadKeys';
import { renderApp } from '@/tests/support/screen/renderApp';
import { insertVariable, nameExpression } from '@/tests/support/screen/variableActions';

function listModals() {
  return screen.container.queryAll(({ type }) => type === 'Modal');
}

describe('the confirmation of Name', () => {
  beforeEach(async () => {
    await renderApp({ expressions: ['G'], formulas: { G: '1/s' } });
    await pressKeys('AC 5');
    await nameExpression('Capital G');
  });

  it('presents no second modal', () => {
    expect(screen.getByText('Replace G?')).toBeOnTheScreen();
    expect(listModals()).toHaveLength(1);
  });

  it('returns to the typed name on Android’s back button', async () => {
    await fireEvent(listModals()[0], 'requestClose');

    expect(screen.getByLabelText('New name')).toHaveAccessibilityValue({ text: 'G' });
  });
});

it('opens Solve in the modal of the slider’s pad', async () => {
  await renderApp({ expressions: ['K'] });
  await pressButton('Value of K');
  const [padModal] = listModals();

  await pressButton('Solve…');

  expect(listModals().map((modal) => modal === padModal)).toEqual([true]);
});

it('opens the pad from a chip beside formulas on a short screen', async () => {
  const windowSize = { width: 360, height: 640 };
  await renderApp({ expressions: ['K*Z'], formulas: { Z: '2*R' }, windowSize });

  await pressButton('R = 1');
  await pressPadKeys('5 Done');

  expectResult('10');
});

it('gives a letter in use a key on the Var page before it is set', async () => {
  await renderApp({ expressions: ['x'] });
  await pressKeys('+');

  await insertVariable('x');

  expectExpression('x plus x');
});
