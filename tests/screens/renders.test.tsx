import { screen } from '@testing-library/react-native';

import { pressKeys } from '../support/pressKeys';
import { pressButton, renderApp } from '../support/renderApp';
import { startSliderDrag } from '../support/sliderActions';

/** Returns the labels of the buttons that `action` re-renders, on covered screens too. */
async function listRenderedButtons(action: () => Promise<void>) {
  const buttons = screen.getAllByRole('button', { includeHiddenElements: true });
  const previousProps = buttons.map(({ props }) => props);
  await action();
  // A host element gets a new props object each time that it renders.
  return buttons
    .filter(({ props }, index) => props !== previousProps[index])
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

it('a digit re-renders no button but the result', async () => {
  await renderApp({ expressions: ['a+b+1'] });
  expect(await listRenderedButtons(() => pressKeys('2'))).toEqual(['Result']);
});

it('a slider frame re-renders only the buttons whose number changes', async () => {
  await renderApp({ expressions: ['a+b'] });
  const drag = await startSliderDrag('a');
  expect(await listRenderedButtons(() => drag.moveTo(0.5))).toEqual([
    'Result',
    'a = 5',
    'Value of a',
  ]);
});

it('a slider frame on the plot re-renders no button of the calculator under it', async () => {
  await renderApp({ expressions: ['a*t+b'] });
  await pressButton('Plot');
  const drag = await startSliderDrag('b');
  await drag.moveTo(0.2);
  expect(await listRenderedButtons(() => drag.moveTo(0.5))).toEqual(['Value of b']);
});
