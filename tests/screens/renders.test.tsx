import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { pressButton } from '@/tests/support/screen/controls';
import { listRenderedNames } from '@/tests/support/screen/listRenderedNames';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { getGridPoint } from '@/tests/support/screen/readPlot';
import { renderApp, renderPlot } from '@/tests/support/screen/renderApp';
import { startSliderDrag } from '@/tests/support/screen/sliderActions';
import { advanceTime } from '@/tests/support/screen/timers';
import { startPlotTouch, tapPlot } from '@/tests/support/screen/touchPlot';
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
  await renderApp({ expressions: ['a*t+Z'], formulas: { Z: '2*b' } });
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

it('a digit at the end of a long expression re-renders only its last tile', async () => {
  await renderApp({ expressions: [`${'12+'.repeat(40)}1`] });
  await advanceTime(100);
  const paths = screen.getByLabelText('Expression').queryAll(({ type }) => type === 'RNSVGPath');
  expect(paths.length).toBeGreaterThan(1);
  expect(await listRenderedNames(paths, () => pressKeys('2'))).toHaveLength(1);
});

describe('a formula chip that is out of view', () => {
  // In these tests each chip is as wide as the row, so that only the first is in view.
  beforeEach(() => renderApp({ expressions: ['Y+Z'], formulas: { Y: '2*a', Z: '3*a' } }));

  it('ignores a slider frame', async () => {
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.2);
    expect(await listRenderedButtons(() => drag.moveTo(0.5))).toEqual(['Result', 'Y = 10']);
  });

  it('takes the released value', async () => {
    const drag = await startSliderDrag('a');
    await drag.moveTo(0.5);
    await drag.endDrag();
    expect(screen.getByRole('button', { name: 'Z = 15' })).toBeOnTheScreen();
  });
});

it('a frame of a crosshair drag re-renders no button but its readout', async () => {
  await renderPlot(['t']);
  await tapPlot(getGridPoint('4', '4'));
  const touch = await startPlotTouch(getGridPoint('4', '4'));
  expect(await listRenderedButtons(() => touch.moveTo(getGridPoint('6', '4')))).toEqual([
    'Crosshair: t = 6 s, y = 6',
  ]);
});

it('All mounts only a screenful of 50 variables', async () => {
  const symbolIds = times(50, (index) => `Z_${index + 1}`);
  const formulas = Object.fromEntries(symbolIds.map((symbolId) => [symbolId, '2+3']));
  await renderApp({ expressions: [symbolIds.join('+')], formulas });
  await openVarPage();
  await pressButton('All variables');
  expect(screen.getAllByLabelText(/^Edit Z/).length).toBeLessThan(20);
});
