import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { GRAPHITE_LIGHT } from '@/src/services/theme/palettes';
import { fireGesture, pressButton, runAccessibilityAction } from '@/tests/support/screen/controls';
import { expectAlert, expectResult, expectSecondLine } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { readStoredData, renderApp, restartApp } from '@/tests/support/screen/renderApp';
import { swipeResult } from '@/tests/support/screen/swipeResult';
import { advanceTime } from '@/tests/support/screen/timers';

const SHORT_WINDOW = { width: 360, height: 640 };

/** Exceeds the live budget. */
const LONG_SUM = 'sum(2*n-1,n,1,30000)';

async function runResultAction(label: string) {
  const result = screen.getByLabelText('Result');
  const { name } = result.props.accessibilityActions.find((action) => action.label === label);
  await runAccessibilityAction(result, name);
}

describe('the result line', () => {
  it('shows the number of significant digits in the settings', async () => {
    await renderApp({ expressions: ['pi'], settings: { sigDigits: 5 } });

    expect(screen.getByText('3.1416')).toBeVisible();
  });

  it('shows a complex value in polar form on its second line', async () => {
    await renderApp();

    await pressKeys('1 0 ∠ 3 0 a/b 3 + 4 j');

    expectSecondLine('2 ∠ −23.13010235°');
  });

  it('has no second line for a real value on a short screen', async () => {
    await renderApp({ expressions: ['1/3'], windowSize: SHORT_WINDOW });

    expectResult('0.3333333333');
    expect(screen.queryByLabelText('Other form')).toBeNull();
  });

  it.each([
    [360, 640],
    [375, 667],
    [800, 360],
  ])('shows the polar form at %i × %i', async (width, height) => {
    await renderApp({ expressions: ['3+4j'], windowSize: { width, height } });

    expectSecondLine('5 ∠ 53.13010235°');
  });

  it.each(['2 0 log 0', '− 1 ÷ 0'])('shows the sign of the infinity %s', async (keys) => {
    await renderApp();

    await pressKeys(keys);

    expect(screen.getByText('−∞')).toBeVisible();
  });

  it('is quiet while the expression is unfinished', async () => {
    await renderApp({ expressions: ['1+'] });

    expect(screen.queryByLabelText('Result')).toBeNull();
    expect(screen.queryByText(/Enter a value/)).toBeNull();
  });

  it('says what is missing after "="', async () => {
    await renderApp({ expressions: ['1+'] });

    await pressKeys('=');

    expect(screen.getByText('Enter a value after +')).toBeVisible();
  });

  it('shows invalid input as an error at once', async () => {
    await renderApp();

    await pressKeys('1 . 2 . 3');

    expect(screen.getByText(/only one decimal point/)).toBeVisible();
  });

  it.each([
    ['integral(1/x,x,0,1)', 'Integral did not converge'],
    ['s+t', 'Mix of time and frequency variables'],
  ])('shows no number for %s, and says "%s"', async (expression, expected) => {
    await renderApp({ expressions: [expression] });

    await pressKeys('=');
    await advanceTime(100);

    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.queryByLabelText('Result')).toBeNull();
  });

  it('shows "undefined" for 0/0', async () => {
    await renderApp({ expressions: ['0/0'] });

    expectResult('undefined');
  });

  it('turns to the accent colour when it is final', async () => {
    await renderApp({ expressions: ['6*7'] });
    expect(screen.getByText('42')).toHaveStyle({ color: GRAPHITE_LIGHT.text });

    await pressKeys('=');

    expect(screen.getByText('42')).toHaveStyle({ color: GRAPHITE_LIGHT.accent });
  });

  it('announces a final result to a screen reader', async () => {
    await renderApp({ expressions: ['6*9'] });

    await pressKeys('=');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Equals 54');
  });

  it('asks for "=" when the expression is costly', async () => {
    await renderApp({ expressions: [LONG_SUM] });

    expect(screen.getByText('Press = to calculate')).toBeVisible();
  });

  it('shows that it is working before a costly result', async () => {
    await renderApp({ expressions: [LONG_SUM] });

    await pressKeys('=');
    expect(screen.getByRole('progressbar', { name: 'Calculating' })).toHaveTextContent(
      'Calculating…0%',
    );

    await advanceTime(100);
    expectResult('900000000');
  });
});

it('keeps every digit of √2 through Memory and a restart', async () => {
  const services = await renderApp({ initialUrl: '/memory', expressions: ['sqrt(2)'] });
  await pressButton('Store');
  await pressButton('A');
  await restartApp(services);

  await pressKeys('AC');
  await pressButton('Memory');
  await pressButton('A = 1.414213562');
  await pressKeys('x² − 2');

  expectResult('0');
});

describe('a tap', () => {
  it('cycles through scientific, engineering and automatic notation', async () => {
    await renderApp({ expressions: ['47000'] });

    for (const expected of ['4.7e4', '47e3', '47000']) {
      await fireGesture('result-tap');
      expectResult(expected);
    }
  });

  it('includes the polar form in that cycle on a short screen', async () => {
    await renderApp({ expressions: ['30+40j'], windowSize: SHORT_WINDOW });

    for (const expected of ['3e1 + 4e1j', '30e0 + 40e0j', '50 ∠ 53.13010235°', '30 + 40j']) {
      await fireGesture('result-tap');
      expectResult(expected);
    }
  });
});

describe('a long press', () => {
  it('copies the result and confirms it', async () => {
    const { clipboard } = await renderApp({ expressions: ['(1+j)^3'] });

    await fireGesture('result-long-press');

    expect(clipboard.text).toBe('-2 + 2j');
    expectAlert('Result copied');
  });

  it('copies the digits beyond those on screen', async () => {
    const { clipboard } = await renderApp({ expressions: ['1/3'] });

    await fireGesture('result-long-press');

    expect(clipboard.text).toBe(`0.${'3'.repeat(62)}`);
  });

  it('reports a clipboard failure', async () => {
    const { clipboard } = await renderApp({ expressions: ['1+1'] });
    jest.spyOn(clipboard, 'setText').mockRejectedValue(new Error('clipboard unavailable'));

    await fireGesture('result-long-press');

    expectAlert('Couldn’t copy to the clipboard');
  });
});

describe('a swipe', () => {
  it.each([
    [[19], '1234500'],
    [[20], '12.345e5'],
    [[39.7], '123.45e4'],
    [[-40], '0.012345e8'],
    [[60, 20], '12.345e5'],
    [[20, 0], '1.2345e6'],
    [[2000], '1234500000000e−6'],
  ])('through %j pt shows 1.2345e6 as %s', async (distances, expected) => {
    await renderApp({ expressions: ['1.2345e6'] });

    await swipeResult(...distances);

    expectResult(expected);
  });

  it('continues from the previous swipe', async () => {
    await renderApp({ expressions: ['1.2345e6'] });

    await swipeResult(40);
    await swipeResult(20);

    expectResult('1234.5e3');
  });

  it('ticks once for each step', async () => {
    const { haptics } = await renderApp({ expressions: ['1.2345e6'] });

    await swipeResult(18, 22, 30, 41, 45);

    expect(haptics.tickCount).toBe(2);
  });

  it('stops ticking at the limit', async () => {
    const { haptics } = await renderApp({ expressions: ['1.2345e6'] });

    await swipeResult(1000, 2000);

    expect(haptics.tickCount).toBe(1);
  });

  it.each([
    ['1-1', '0'],
    ['1/0', '∞'],
  ])('does nothing to %s', async (expression, expected) => {
    const { haptics } = await renderApp({ expressions: [expression] });

    await swipeResult(40);

    expectResult(expected);
    expect(haptics.tickCount).toBe(0);
  });

  it('is reset by a new value', async () => {
    await renderApp({ expressions: ['1.2345e6'] });
    await swipeResult(40);

    await pressKeys('x²');

    expectResult('1.52399025e12');
  });

  it('leaves the value for Ans unchanged', async () => {
    const services = await renderApp({ expressions: ['1.2345e6'] });
    await swipeResult(40);

    await pressKeys('=');

    expect((await readStoredData(services, 'workspace:1')).ans).toEqual({
      re: '1234500',
      im: '0',
      error: '0',
    });
  });
});

describe('a screen reader', () => {
  it.each([
    ['Change notation', '4.7e4'],
    ['Move decimal point right', '47e3'],
    ['Move decimal point left', '0.47e5'],
  ])('has the action "%s"', async (label, expected) => {
    await renderApp({ expressions: ['47000'] });

    await runResultAction(label);

    expectResult(expected);
  });

  it('has the action "Copy"', async () => {
    const { clipboard } = await renderApp({ expressions: ['47000'] });

    await runResultAction('Copy');

    expect(clipboard.text).toBe('47000');
  });
});
