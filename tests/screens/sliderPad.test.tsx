import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { expectAlert, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { pressPadKeys } from '@/tests/support/screen/pressPadKeys';
import { renderApp, renderPlot, restartApp } from '@/tests/support/screen/renderApp';
import { enterSliderField, expectSliderFields } from '@/tests/support/screen/sliderActions';

describe('the number pad', () => {
  it('gives 338.63 for 1/(2πRC) with R = 4.7k and C = 100n', async () => {
    await renderApp();
    await pressKeys('1 a/b 2 π R C');
    await pressButton('Value of R');
    await pressPadKeys('4 . 7 k Next 1 0 0 n Done');
    expectResult('338.6275385');
  });

  it('moves on by one slider for a double tap on Next', async () => {
    await renderApp({ expressions: ['100a+10b+c'] });
    await pressButton('Value of a');
    await pressPadKeys('2 Next Next 3 Next 4 Done');
    expectResult('234');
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
    await renderApp({ expressions: ['a'] });
    await enterSliderField(fieldLabel, text);
    await pressButton('Dismiss');
    expectSliderFields('a', { Value: '1', Minimum: '0', Maximum: '10' });
  });

  it('keeps the typed number through a rotation of the plot', async () => {
    await renderPlot(['K/s']);
    await pressButton('Value of K');
    await pressPadKeys('4 .');
    await act(async () =>
      Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }),
    );
    await pressPadKeys('7 Done');
    expectSliderFields('K', { Value: '4.7' });
  });
});

describe('the pad of a value', () => {
  async function openValuePad(expression = 'R') {
    const services = await renderApp({ expressions: [expression] });
    await pressButton('Value of R');
    return services;
  }

  it('spans two decades each way from a value with a prefix', async () => {
    await openValuePad();
    await pressPadKeys('4 . 7 k Done');
    expectSliderFields('R', { Value: '4.7k', Minimum: '47', Maximum: '470k' });
  });

  it('keeps the prefix of 20m, also after a restart', async () => {
    const services = await openValuePad();
    await pressPadKeys('2 0 m Done');
    await restartApp(services);
    expectSliderFields('R', { Value: '20m' });
  });

  it.each([
    ['R', '4 . 7 k Increase', '5100'],
    ['R', '1 k Decrease Decrease', '820'],
    ['R', 'Increase Increase', '1.2'],
    ['sum(n,n,1,R)', 'Increase Increase', '6'],
  ])('steps %s by the keys %s to %s at once', async (expression, keys, expected) => {
    await openValuePad(expression);
    await pressPadKeys(keys);
    expectResult(expected);
  });

  it('makes each step one undo step', async () => {
    await openValuePad();
    await pressPadKeys('Increase Increase Done');
    await pressButton('Undo');
    expectResult('1.1');
  });

  it('switches the scale', async () => {
    await openValuePad();
    await pressTab('Log');
    await pressPadKeys('Done');
    expectSliderFields('R', { Value: '1', Minimum: '0.01', Maximum: '100' });
  });

  it('says why a negative value has no logarithmic scale', async () => {
    await openValuePad();
    await pressPadKeys('− 2');
    await pressTab('Log');
    expectAlert('A logarithmic slider needs a value above 0');
  });

  it("opens the letter's formula in the editor", async () => {
    await openValuePad('2*R');
    await pressPadKeys('Formula…');
    await pressKeys('3 + 4 =');
    expectResult('14');
  });

  it('returns from the plot to edit a formula', async () => {
    await renderPlot(['K/s']);
    await pressButton('Value of K');
    await pressPadKeys('Formula…');
    expect(screen.getByRole('button', { name: 'Equals' })).toBeOnTheScreen();
  });
});

describe('the pad of a range', () => {
  async function typeRange() {
    await renderApp({ expressions: ['R'] });
    await pressButton('Minimum of R');
    await pressPadKeys('1 0 0 Next 1 M Done');
  }

  it('takes both ends before it judges them', async () => {
    await typeRange();
    expectSliderFields('R', { Minimum: '100', Maximum: '1M' });
  });

  it('takes the maximum first', async () => {
    await renderApp({ expressions: ['R'] });
    await pressButton('Maximum of R');
    await pressPadKeys('− 1 Next − 5 Done');
    expectSliderFields('R', { Minimum: '−5', Maximum: '−1' });
  });

  it('says when the range moves the value', async () => {
    await typeRange();
    expectAlert('R is now 100, to stay in its new range');
  });

  it('gives a range that stays for a value within it', async () => {
    await typeRange();
    await enterSliderField('Value of R', '470');
    expectSliderFields('R', { Value: '470', Minimum: '100', Maximum: '1M' });
  });
});
