import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { getGridPoint } from '@/tests/support/screen/readPlot';
import { countCommits, renderApp, renderPlot } from '@/tests/support/screen/renderApp';
import { startSliderDrag } from '@/tests/support/screen/sliderActions';
import { advanceTime } from '@/tests/support/screen/timers';
import { startPlotTouch } from '@/tests/support/screen/touchPlot';

const LOOP = 'K/(s*(s+1)*(s+4))';

async function countSliderFrameCommits() {
  const drag = await startSliderDrag('K');
  await drag.moveTo(0.2);
  return countCommits(() => drag.moveTo(0.5));
}

it('a digit takes one commit', async () => {
  await renderApp({ expressions: ['Z+1'], formulas: { Z: 'K+4' } });
  await pressKeys('2');
  expect(await countCommits(() => pressKeys('3'))).toBe(1);
});

it.each([
  ['a result', { expressions: ['K+1'] }],
  ['a thumbnail', { expressions: [LOOP] }],
  ['a formula chip', { expressions: ['Z+1'], formulas: { Z: 'K+4' } }],
])('a slider frame with %s takes one commit', async (_, storedState) => {
  await renderApp(storedState);
  expect(await countSliderFrameCommits()).toBe(1);
});

it.each(['Bode', 'Nyquist', 'Step', 'Roots'])(
  'a slider frame on %s takes one commit',
  async (name) => {
    await renderPlot([LOOP]);
    await pressTab(name);
    expect(await countSliderFrameCommits()).toBe(1);
  },
);

it('a slider frame that keeps the value takes no commit', async () => {
  await renderPlot([LOOP]);
  const drag = await startSliderDrag('K');
  await drag.moveTo(1);
  expect(await countCommits(() => drag.moveTo(1.1))).toBe(0);
});

it('a frame of a pan between two redraws takes no commit', async () => {
  await renderPlot(['t']);
  const [start, middle, end] = ['6', '4', '2'].map((label) => getGridPoint(label, '4'));
  const touch = await startPlotTouch(start);
  await touch.moveTo(middle);
  expect(await countCommits(() => touch.moveTo(end))).toBe(0);
});

it('an idle plot, with the calculator under it, takes no commit', async () => {
  await renderApp({ expressions: [LOOP] });
  await pressButton('Plot');
  await advanceTime(1000);
  expect(await countCommits(() => advanceTime(60_000))).toBe(0);
});
