import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/screen/controls';
import { expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { readStoredData, renderApp } from '@/tests/support/screen/renderApp';
import { advanceTime, waitForWrites } from '@/tests/support/screen/timers';

const DOUBLE_INTEGRAL = 'integral(integral(x*y,y,0,2),x,0,3)';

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
  it('writes the final result to history', async () => {
    const services = await renderApp({ expressions: [DOUBLE_INTEGRAL] });
    await pressKeys('=');
    await advanceTime(100);
    expect(await readStoredData(services, 'history')).toMatchObject([{ resultText: '9' }]);
  });

  it('is cancelled by an edit before the calculation starts', async () => {
    const { storage } = await renderApp({ expressions: [DOUBLE_INTEGRAL] });
    await pressKeys('= AC 5');
    await waitForWrites();
    expect(storage.items.history).toBeUndefined();
  });
});
