import { screen } from '@testing-library/react-native';

import { clearResultCache } from '@/src/services/expression/decimal/resultCache';
import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { expectExpression, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { readStoredData, renderApp, restartApp } from '@/tests/support/screen/renderApp';
import { advanceTime, waitForWrites } from '@/tests/support/screen/timers';

const LONG_SUM = 'sum(1/n,n,1,100000)';
const LONG_SUM_RESULT = '12.09014613';

describe('an empty workspace', () => {
  it('offers a phasor that evaluates', async () => {
    await renderApp();
    await pressButton('Example: Phasor');
    expectResult('1.839230485 − 0.7856406461j');
  });

  it.each(['Transfer function', 'Waveform'])('offers a %s that plots', async (title) => {
    await renderApp();
    await pressButton(`Example: ${title}`);
    expect(screen.getByRole('button', { name: 'Plot' })).toBeOnTheScreen();
  });

  it('keeps a value that the user gave to a letter of an example', async () => {
    await renderApp({ expressions: ['K'], sliders: { K: { value: 7 } } });
    await pressKeys('AC');
    await pressButton('Example: Transfer function');
    expect(screen.getByRole('button', { name: 'Value of K' })).toHaveTextContent('7');
  });
});

it('switches to degrees from the angle chip', async () => {
  await renderApp({ expressions: ['sin(30)'] });
  await pressButton('Angle unit: radians');
  expectResult('0.5');
});

it('switches the s definition from its chip', async () => {
  const services = await renderApp({ expressions: ['1/s'] });
  await pressButton('s = jω');
  expect(await readStoredData(services, 'settings')).toMatchObject({ sDefinition: 'j2pif' });
});

it('disables the plot button for an expression without a variable', async () => {
  await renderApp({ expressions: ['1+2'] });
  expect(screen.getByRole('button', { name: 'Open plot' })).toBeDisabled();
});

it('writes no history for "=" on an unfinished expression', async () => {
  const { storage } = await renderApp();
  await pressKeys('1 + =');
  await waitForWrites();
  expect(storage.items.history).toBeUndefined();
});

describe('"=" past the live budget', () => {
  beforeEach(clearResultCache);

  it('writes the final result to history', async () => {
    const services = await renderApp({ expressions: [LONG_SUM] });
    await pressKeys('=');
    await advanceTime(100);
    expect(await readStoredData(services, 'history')).toMatchObject([
      { resultText: LONG_SUM_RESULT },
    ]);
  });

  it('shows its progress', async () => {
    await renderApp({ expressions: [LONG_SUM] });
    await pressKeys('=');
    expect(screen.getByText(/^Calculating/)).toBeOnTheScreen();
  });

  it.each(['AC 5', '→'])('is cancelled by %s', async (keys) => {
    const { storage } = await renderApp({ expressions: [LONG_SUM] });
    await pressKeys(`= ${keys}`);
    await waitForWrites();
    expect(storage.items.history).toBeUndefined();
  });

  it('goes on in another workspace, and keeps its result', async () => {
    await renderApp({ expressions: [LONG_SUM] });
    await pressKeys('=');
    await pressTab('Workspace 2');
    await advanceTime(100);
    await pressTab('Workspace 1');
    expectResult(LONG_SUM_RESULT);
  });
});

describe('the key after "="', () => {
  it('continues from the value that a change of angle unit put on screen', async () => {
    await renderApp();
    await pressKeys('sin 3 0 =');
    await pressButton('Angle unit: radians');
    await pressKeys('× 2');
    expectResult('1');
  });

  it('edits the expression after ∞', async () => {
    await renderApp();
    await pressKeys('7 = 1 ÷ 0 = × 2');
    expectExpression('1 divided by 0 times 2');
  });

  it.each([
    ['4 . 7 = prefix:k', '4700'],
    ['2 + 3 = prefix:k', '5000'],
    ['2 + 3 = ) × 2', '10'],
    ['√ 2 = x² − 2', '0'],
  ])('"%s" gives %s', async (keys, expected) => {
    await renderApp();
    await pressKeys(keys);
    expectResult(expected);
  });

  it('continues from every digit of √2 after a restart', async () => {
    const services = await renderApp();
    await pressKeys('√ 2 =');
    await restartApp(services);
    await pressKeys('x² − 2');
    expectResult('0');
  });
});
