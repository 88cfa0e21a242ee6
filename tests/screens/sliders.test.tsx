import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton, pressTab, runAccessibilityAction } from '@/tests/support/screen/controls';
import { expectAlert, expectResult } from '@/tests/support/screen/expectDisplay';
import { getElementName } from '@/tests/support/screen/listRenderedNames';
import { pressAndroidBack } from '@/tests/support/screen/pressAndroidBack';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { readStoredData, renderApp, restartApp } from '@/tests/support/screen/renderApp';
import { enterSliderField, startSliderDrag } from '@/tests/support/screen/sliderActions';
import { waitForWrites } from '@/tests/support/screen/timers';

async function pressPadKeys(labels: string) {
  for (const name of labels.split(' ')) {
    await fireEvent.press(within(screen.getByTestId('modal-card')).getByRole('button', { name }));
  }
}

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
});

describe('a drag', () => {
  it('updates the result before it ends', async () => {
    await renderApp({ expressions: ['2a'] });
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.5);
    expectResult('10');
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

describe('the number pad', () => {
  it('gives 338.63 for 1/(2πRC) with R = 4.7k and C = 100n', async () => {
    await renderApp();
    await pressKeys('1 a/b 2 π R C');
    await pressButton('Value of R');
    await pressPadKeys('4 . 7 k Next 1 0 0 n Done');
    expectResult('338.6275385');
  });

  it('types a negative number with an exponent', async () => {
    await renderApp({ expressions: ['a'] });
    await pressButton('Value of a');
    await pressPadKeys('− 2 9 Backspace EXP − 2 Done');
    expectResult('−0.02');
  });

  it('keeps the value when nothing is typed', async () => {
    await renderApp({ expressions: ['a'], sliders: { a: { value: 4 } } });
    await pressButton('Value of a');
    await pressPadKeys('Done');
    expectResult('4');
  });

  it('applies the typed number on a tap outside', async () => {
    await renderApp({ expressions: ['a'] });
    await pressButton('Value of a');
    await pressPadKeys('8');
    await pressButton('Dismiss');
    expectResult('8');
  });

  it('discards the typed number on Cancel', async () => {
    await renderApp({ expressions: ['a'] });
    await pressButton('Value of a');
    await pressPadKeys('8 Cancel');
    expectResult('1');
  });

  it('opens from the selected chip on a short screen', async () => {
    await renderApp({ expressions: ['R*C'], windowSize: { width: 360, height: 640 } });
    await pressButton('R = 1');
    await pressPadKeys('8 Done');
    expectResult('8');
  });

  it.each([
    ['Minimum of a', '10', 'The minimum must be less than the maximum'],
    ['Maximum of a', '0', 'The minimum must be less than the maximum'],
    ['Value of a', '1.2.3', /1\.2\.3/],
  ])('gives the reason when %s is rejected as %s', async (fieldLabel, text, expected) => {
    await renderApp({ expressions: ['a'] });
    await enterSliderField(fieldLabel, text);
    expectAlert(expected);
  });

  it.each([
    ['Minimum of a', '10'],
    ['Value of a', '1.2.3'],
  ])('changes nothing when %s is rejected as %s', async (fieldLabel, text) => {
    const services = await renderApp({ expressions: ['a'] });
    await enterSliderField(fieldLabel, text);
    const { sliders } = await readStoredData(services, 'workspace:1');
    expect(sliders).toEqual([{ symbolId: 'a', value: 1, min: 0, max: 10 }]);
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
