import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '@/tests/support/screen/controls';
import {
  expectExpression,
  expectResult,
  expectSecondLine,
} from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { pressPadKeys } from '@/tests/support/screen/pressPadKeys';
import { renderApp, restartApp } from '@/tests/support/screen/renderApp';
import { startSliderDrag } from '@/tests/support/screen/sliderActions';
import {
  enterFormula,
  insertVariable,
  nameExpression,
} from '@/tests/support/screen/variableActions';

/** A whole problem takes about 80 taps, each of which queries the rendered screen. */
const SCENARIO_TIMEOUT_MS = 120_000;

function queryDesignMargin() {
  return screen.queryByLabelText(/^Phase margin.*50\.5°.*8\.89 rad\/s/);
}

it(
  'solves a three-impedance circuit with at most five taps a name and two a reuse',
  async () => {
    await renderApp({ settings: { sigDigits: 5 } });
    await pressKeys('1 0 + 1 8 . 8 5 j');
    await nameExpression('Capital Z', '1');
    await pressKeys('2 0 − 2 6 . 5 3 j');
    await nameExpression();
    await pressKeys('1 5 + 3 0 j');
    await nameExpression();

    await insertVariable('Z₁');
    await pressKeys('+');
    await insertVariable('Z₂');
    await pressKeys('∥');
    await insertVariable('Z₃');
    expectResult('41.573 + 21.493j');
    await nameExpression('Capital Z');

    await pressKeys('1 2 0 ÷');
    await insertVariable('Z');
    expectSecondLine('2.5641 ∠ −27.338°');
    await nameExpression('Capital I');

    await pressKeys('1 2 0 conj');
    await insertVariable('I');
    expectResult('273.32 + 141.3j');

    await pressButton('Z₂ = 20 − 26.53j');
    await pressKeys('AC 3 0 − 1 0 j =');
    expectResult('268.78 + 237.34j');
  },
  SCENARIO_TIMEOUT_MS,
);

it(
  'takes CG first and its formulas afterwards, for a phase margin of 50.5° at 8.89 rad/s',
  async () => {
    await renderApp();
    await pressKeys('C G');
    await pressButton('G = 1');
    await enterFormula('G', '4 0 a/b s ( s + 2 )');
    await enterFormula('C', '( 1 + s ÷ a ) a/b 1 + s ÷ b');
    await pressButton('Value of a');
    await pressPadKeys('4 . 4 1 Next 1 8 . 4 Done');

    await pressButton('Plot');

    expect(queryDesignMargin()).toBeOnTheScreen();
  },
  SCENARIO_TIMEOUT_MS,
);

describe('the plot of CG', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({
      expressions: ['C*G', '1/(s+1)'],
      formulas: { G: '40/(s*(s+2))', C: '(1+s/a)/(1+s/b)' },
      sliders: { a: { value: 4.41 }, b: { value: 18.4, max: 100 } },
    });
    await pressButton('Plot');
  });

  it('follows a drag of a', async () => {
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.2);
    expect(screen.getByLabelText(/^Phase margin.*50\.2°.*15\.4 rad\/s/)).toBeOnTheScreen();
  });

  it('is overlaid on another workspace', async () => {
    await pressButton('Back');
    await pressTab('Workspace 2');
    await pressButton('Plot');
    await pressButton(/^Overlay/);
    expect(screen.getByTestId('magnitude-trace-1')).toBeOnTheScreen();
  });

  it('is exported with its formulas and values', async () => {
    await pressButton('Export');
    await pressButton(/text/i);
    const text = await services.clipboard.getText();
    for (const line of [/^C = /m, /^G = 40/m, /^a = 4\.41/m]) expect(text).toMatch(line);
  });

  it('returns whole from History into an empty workspace', async () => {
    await pressButton('Back');
    await pressTab('Workspace 3');
    await pressButton('History');
    await pressButton(/^C G /);
    expectExpression('C G');
    await pressButton('Plot');
    expect(queryDesignMargin()).toBeOnTheScreen();
  });

  it('returns whole after a restart', async () => {
    await restartApp(services, '/plot');
    expect(queryDesignMargin()).toBeOnTheScreen();
  });
});
