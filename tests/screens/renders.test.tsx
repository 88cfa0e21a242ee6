import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/screen/controls';
import { listRenderedNames } from '@/tests/support/screen/listRenderedNames';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp } from '@/tests/support/screen/renderApp';
import { startSliderDrag } from '@/tests/support/screen/sliderActions';
import { openVarPage } from '@/tests/support/screen/variableActions';

/** Returns the labels of the buttons that `action` re-renders, on covered screens too. */
function listRenderedButtons(action: () => Promise<void>) {
  return listRenderedNames(screen.getAllByRole('button', { hidden: true }), action);
}

it('a digit re-renders no button but the result', async () => {
  await renderApp({ expressions: ['a+b+1'] });
  expect(await listRenderedButtons(() => pressKeys('2'))).toEqual(['Result']);
});

it('a slider frame re-renders only the buttons whose number changes', async () => {
  await renderApp({ expressions: ['a+b'] });
  const drag = await startSliderDrag('a');
  await drag.moveTo(0.2);
  expect(await listRenderedButtons(() => drag.moveTo(0.5))).toEqual(['Result', 'a = 5']);
});

it('a slider frame on the plot re-renders no button, there or on the calculator under it', async () => {
  await renderApp({ expressions: ['a*t+b'] });
  await pressButton('Plot');
  const drag = await startSliderDrag('b');
  await drag.moveTo(0.2);
  expect(await listRenderedButtons(() => drag.moveTo(0.5))).toEqual([]);
});

it('a digit re-renders no formula chip and no key of the Var page', async () => {
  await renderApp({ expressions: ['Z+1'], formulas: { Z: 'R+4j' }, sliders: { R: { value: 3 } } });
  await openVarPage();
  expect(await listRenderedButtons(() => pressKeys('2'))).toEqual(['Result']);
});

it('a cursor move re-renders no button', async () => {
  await renderApp({ expressions: ['a+b+1'] });
  expect(await listRenderedButtons(() => pressKeys('←'))).toEqual([]);
});

it('a digit in a formula re-renders no slider or slider chip', async () => {
  await renderApp({ expressions: ['K*G'], formulas: { G: 'a*s+1' } });
  await pressButton('G = formula');
  const sliderButtons = screen.getAllByRole('button', { name: /^[Ka] = | of K$/ });
  expect(await listRenderedNames(sliderButtons, () => pressKeys('2'))).toEqual([]);
});
