import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { renderPlot } from '@/tests/support/screen/renderApp';

async function openSheet(text: string, options = {}) {
  await renderPlot([text], options);
  await pressButton(/Details$/);
}

function queryRow(name: string | RegExp) {
  return screen.queryByRole('listitem', { name });
}

describe('the list of roots', () => {
  const queryPole = () => queryRow(/^1, unstable/);

  it.each(['Bode', 'Nyquist', 'Step', 'Roots'])(
    'opens from a link in the %s view',
    async (label) => {
      await renderPlot(['1/(s+2)']);
      await pressTab(label);

      await pressButton(/Details$/);

      expect(queryRow(/^−2,/)).toBeOnTheScreen();
    },
  );

  it('opens from a link on a short screen', async () => {
    await openSheet('1/(s-1)', { windowSize: { width: 360, height: 640 } });

    expect(queryPole()).toBeOnTheScreen();
  });

  it('shares its sheet with the crossovers', async () => {
    await renderPlot(['3/(s-1)']);

    await pressButton(/^Phase margin/);

    expect(queryPole()).toBeOnTheScreen();
  });

  it('says so when it is empty', async () => {
    await openSheet('2+0*s');

    expect(screen.getByText('There are no poles.')).toBeOnTheScreen();
  });
});

it.each([
  ['1/(s^2+6*s+25)', '−3 ± 4j, natural frequency 5.00 rad/s, damping ratio 0.6'],
  ['1/(s+2)^3', '−2, multiplicity 3, natural frequency 2.00 rad/s, damping ratio 1'],
  ['1/(s-2)', '2, unstable, natural frequency 2.00 rad/s, damping ratio −1'],
  ['s^2+9', '±3j, natural frequency 3.00 rad/s, damping ratio 0'],
  ['1/s', '0, natural frequency 0 rad/s'],
  ['1/(1+j*f/1000)', '−6283 rad/s, natural frequency 1.00 kHz, damping ratio 1'],
])('lists the root of %s as "%s"', async (text, expected) => {
  await openSheet(text);

  expect(queryRow(expected)).toBeOnTheScreen();
});

it.each([
  ['-20/(s+2)', '−10 (20.0 dB)'],
  ['1/s', '∞'],
  ['s/(s+1)', '0'],
])('gives the DC gain of %s as %s', async (text, expected) => {
  await openSheet(text);

  expect(queryRow(/^DC gain/)).toHaveTextContent(`DC gain${expected}`);
});

it('uses the values of the sliders', async () => {
  await openSheet('1/(s+a)', { sliders: { a: { value: 7 } } });

  expect(queryRow(/^−7,/)).toBeOnTheScreen();
});

it('switches to the poles of the closed loop', async () => {
  await openSheet('3/(s+1)');

  await pressTab('Closed loop');

  expect(queryRow(/^−4,/)).toBeOnTheScreen();
});

it('opens on the closed loop from its step response', async () => {
  await renderPlot(['3/(s+1)']);
  await pressTab('Step');
  await pressTab('Closed loop');

  await pressButton(/^Rise time/);

  expect(queryRow(/^−4,/)).toBeOnTheScreen();
});

it('lists an unstable pole that a zero cancels', async () => {
  await openSheet('(s-1)/((s-1)*(s+2))');

  expect(screen.getByText('Poles hidden by a zero')).toBeOnTheScreen();
  expect(queryRow(/^1, unstable/)).toBeOnTheScreen();
});

it('adds digits to tell close roots apart', async () => {
  await openSheet('1/((s+1)*(s+1.000001))');

  expect(queryRow(/^−1.000001,/)).toBeOnTheScreen();
});

it.each([
  ['exp(-s)/s', 'H has dead time'],
  ['1/sqrt(s)', 'H is not a ratio of polynomials in s'],
  ['1/(s+j)', 'H has complex coefficients'],
])('lists no root of %s and says "%s"', async (text, cause) => {
  await openSheet(text);

  expect(screen.getByText(`${cause}, so its poles and zeros can’t be listed.`)).toBeOnTheScreen();
  expect(queryRow(/natural frequency/)).toBeNull();
});
