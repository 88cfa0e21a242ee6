import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, runAccessibilityAction } from '@/tests/support/screen/controls';
import { expectResult } from '@/tests/support/screen/expectDisplay';
import { getElementName } from '@/tests/support/screen/listRenderedNames';
import { pressAndroidBack } from '@/tests/support/screen/pressAndroidBack';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp, renderPlot, restartApp } from '@/tests/support/screen/renderApp';
import {
  enterSliderField,
  expectSliderFields,
  startSliderDrag,
} from '@/tests/support/screen/sliderActions';
import { waitForWrites } from '@/tests/support/screen/timers';

describe('the slider row', () => {
  it('appears with the value 1 as soon as a parameter is typed', async () => {
    await renderApp();
    await pressKeys('2 a +');
    expect(screen.getByRole('adjustable', { name: 'a' })).toHaveAccessibilityValue({ text: '1' });
  });

  it('is removed with its symbol', async () => {
    await renderApp({ expressions: ['2a'] });
    await pressKeys('⌫');
    expect(screen.queryByRole('adjustable', { name: 'a' })).toBeNull();
  });

  it('returns with its value on undo', async () => {
    await renderApp({ expressions: ['2a'] });
    await enterSliderField('Value of a', '7');
    await pressKeys('⌫');
    await pressButton('Undo');
    expectResult('14');
  });

  it('shows the parameter whose chip is tapped', async () => {
    await renderApp({ expressions: ['R*C'] });
    await pressButton('C = 1');
    expect(screen.getByRole('adjustable', { name: 'C' })).toBeOnTheScreen();
  });

  it('moves by a screen reader adjustment', async () => {
    await renderApp({ expressions: ['2a'] });
    await runAccessibilityAction(screen.getByRole('adjustable', { name: 'a' }), 'increment');
    expectResult('3');
  });

  it('tells the value from the limits of a narrow range', async () => {
    const sliders = { a: { value: 1e7, min: 9_999_980, max: 10_000_200 } };
    await renderApp({ expressions: ['a'], sliders });
    expectSliderFields('a', { Value: '10M', Range: '9.99998M to 10.0002M' });
  });
});

describe('a slider that is a limit of Σ', () => {
  beforeEach(() => renderApp({ expressions: ['sum(n,n,1,N)'] }));

  it('is dragged in whole numbers', async () => {
    await (await startSliderDrag('N')).moveTo(0.37);
    expectResult('10');
  });

  it('moves by 1 for a screen reader', async () => {
    await runAccessibilityAction(screen.getByRole('adjustable', { name: 'N' }), 'increment');
    expectResult('3');
  });
});

describe('two fingers on two sliders', () => {
  async function dragBothSliders() {
    await renderPlot(['a*b/s']);
    const drags = { a: await startSliderDrag('a'), b: await startSliderDrag('b') };
    await drags.a.moveTo(0.2);
    await drags.b.moveTo(0.3);
    return drags;
  }

  it('both reach the readouts', async () => {
    await dragBothSliders();
    expect(screen.getByRole('button', { name: /^Phase margin.* 6.00 rad/ })).toBeOnTheScreen();
  });

  it('leave one drag running when the other ends', async () => {
    await (await dragBothSliders()).a.endDrag();
    expect(screen.getByRole('button', { name: /^Phase margin.* 6.00 rad/ })).toBeOnTheScreen();
  });

  it('both keep their values on release', async () => {
    const drags = await dragBothSliders();
    await drags.a.endDrag();
    await drags.b.endDrag();
    expectSliderFields('a', { Value: '2' });
    expectSliderFields('b', { Value: '3' });
  });
});

describe('a drag', () => {
  it('updates the result before it ends', async () => {
    await renderApp({ expressions: ['2a'] });
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.5);
    expectResult('10');
  });

  it('gives three digits on a logarithmic slider', async () => {
    await renderApp({ expressions: ['a'] });
    await enterSliderField('Value of a', '10k');
    await (await startSliderDrag('a')).moveTo(0.625);
    expectResult('31600');
  });

  it('writes nothing before it ends', async () => {
    const { storage } = await renderApp({ expressions: ['2a'] });
    const setItem = jest.spyOn(storage, 'setItem');
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.5);
    await waitForWrites();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('is stored on release', async () => {
    const services = await renderApp({ expressions: ['2a'] });
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.5);
    await drag.endDrag();
    await restartApp(services);
    expectResult('10');
  });

  it('moves a tenth as far while the finger is far from the track', async () => {
    await renderApp({ expressions: ['a'] });
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.5);
    await drag.moveTo(0.8, -150);
    expectResult('5.3');
  });

  it('restores the value when the system cancels it', async () => {
    await renderApp({ expressions: ['a'] });
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.5);
    await drag.cancelDrag();
    expectResult('1');
  });

  it('ends when its slider is removed', async () => {
    await renderApp({ expressions: ['a'] });
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.5);
    await pressKeys('AC a');
    expectResult('1');
  });

  it('does not continue in another workspace', async () => {
    await renderApp({ expressions: ['a', '3a'] });
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.5);
    await pressTab('Workspace 2');
    expectResult('3');
  });
});

describe('the drawer', () => {
  it('lists twelve parameters', async () => {
    await renderApp({ expressions: ['a+b+c+d+g+h+k+m+n+p+q+r'] });
    await pressButton('All sliders');
    const names = screen.getAllByRole('adjustable').map(getElementName);
    expect(names).toEqual(expect.arrayContaining([...'abcdghkmnpqr']));
  });

  it("is closed by Android's back button", async () => {
    await renderApp({ expressions: ['a+b'] });
    await pressButton('All sliders');
    await pressAndroidBack();
    expect(screen.queryByRole('heading', { name: 'Sliders' })).toBeNull();
  });
});
