import { screen } from '@testing-library/react-native';

import { MAX_NODE_COUNT } from '@/src/services/editor/limits';
import { pressButton } from '@/tests/support/screen/controls';
import { expectAlert, expectExpression, expectResult } from '@/tests/support/screen/expectDisplay';
import { enterSearchQuery, insertConstant } from '@/tests/support/screen/listActions';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp, restartApp } from '@/tests/support/screen/renderApp';
import { enterSliderField } from '@/tests/support/screen/sliderActions';

function getRows() {
  return screen.queryAllByHintText('Inserts the constant');
}

describe('the catalogue', () => {
  beforeEach(() => renderApp({ initialUrl: '/constants' }));

  it('lists a constant with its value and unit under its category', () => {
    expect(screen.getByRole('heading', { name: 'Universal' })).toBeOnTheScreen();
    expect(screen.getByText('Planck constant')).toBeOnTheScreen();
    expect(screen.getByText('6.62607015e−34 J·s')).toBeOnTheScreen();
  });

  it('lists only the matches of a search', async () => {
    await enterSearchQuery('EPSILON');

    expect(getRows()).toHaveLength(1);
    expect(getRows()[0]).toHaveAccessibleName('Vacuum permittivity, 8.8541878188e−12 F/m');
  });

  it('says when nothing matches', async () => {
    await enterSearchQuery('hubble');

    expect(screen.getByText('No matching constants')).toBeOnTheScreen();
  });

  it('shows the categories again after the search is cleared', async () => {
    await enterSearchQuery('hubble');

    await pressButton('Clear search');

    expect(screen.getByRole('heading', { name: 'Universal' })).toBeOnTheScreen();
  });
});

describe('a tapped constant', () => {
  it('is inserted at the cursor', async () => {
    await renderApp();
    await pressKeys('2 + 1 ← ←');

    await insertConstant('Standard gravity');

    expectExpression('2 Standard gravity plus 1');
  });

  it('is distinct from a typed letter with its symbol', async () => {
    await renderApp({ expressions: ['c'], sliders: { c: { value: 2 } } });

    await insertConstant('Speed of light in vacuum');

    expectResult('599584916');
  });

  it('is refused with a toast when the expression is at its size limit', async () => {
    await renderApp({ expressions: ['1'.repeat(MAX_NODE_COUNT)] });

    await insertConstant('Planck constant');

    expectAlert(/too long/);
    expect(screen.getByRole('heading', { name: 'Constants' })).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const services = await renderApp();
    await insertConstant('Standard atmosphere');

    await restartApp(services);

    expectResult('101325');
  });

  it('gives 1.820e−6 for √(4·k_B·T·R·B) with T = 300, R = 10k and B = 20k', async () => {
    await renderApp();

    await pressKeys('√ 4 ×');
    await insertConstant('Boltzmann constant');
    await pressKeys('× T × R × B');
    await enterSliderField('Value of T', '300');
    await pressButton('R = 1');
    await enterSliderField('Value of R', '10k');
    await pressButton('B = 1');
    await enterSliderField('Value of B', '20k');

    expectResult('1.820317994e−6');
  });
});
