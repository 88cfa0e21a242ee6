import { screen } from '@testing-library/react-native';

import { pressTab } from '@/tests/support/screen/controls';
import { renderPlot } from '@/tests/support/screen/renderApp';

it.each([
  ['0.5/(exp(0.1*s)-1)', 'stable', 'Phase margin 75.5° at 5.05 rad/s'],
  [
    '(0.368*exp(s)+0.264)/(exp(2*s)-1.368*exp(s)+0.368)',
    'stable',
    'Phase margin 30.4° at 0.772 rad/s',
  ],
  [
    '(0.368*exp(s)+0.264)/((exp(s)-1)*(exp(s)-0.368))',
    'stable',
    'Phase margin 30.4° at 0.772 rad/s',
  ],
  ['0.05/(exp(0.1*s)-1.1)', 'unstable', 'Gain margin 6.02 dB at 0 rad/s'],
  ['4*exp(-s)/(s+4*(1-exp(-s)))', 'stable', 'Phase margin 61.4° at 0.830 rad/s'],
  ['0.1*exp(-4*s)/(s^2+0.02*s+1)', 'stable', 'Phase margin 48.6° of lead at 0.950 rad/s'],
  ['7*exp(-s)/s', 'unstable', 'Phase margin −311° at 7.00 rad/s'],
])('shows %s as %s, with "%s"', async (text, stability, tileName) => {
  await renderPlot([text]);

  expect(screen.getByText(`Closed loop is ${stability}`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: tileName })).toBeOnTheScreen();
});

it('gives a real formula in ω no line, also as a Loop', async () => {
  await renderPlot(['1/(1+ω^2)']);

  await pressTab('Loop');

  expect(screen.getByRole('button', { name: 'Phase margin ∞ no crossover' })).toBeOnTheScreen();
  expect(screen.queryByText(/stable|Stability/)).toBeNull();
});

it('says when the stability cannot be decided', async () => {
  await renderPlot(['1/((1-exp(-s))*(s+1))']);

  expect(screen.getByText('Stability cannot be decided')).toBeOnTheScreen();
});
