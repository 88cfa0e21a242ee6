import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { createTestPlot } from '@/tests/support/plotFixtures';

import { runToCompletion } from '../../scheduling/task';

const createStepPlot = (texts) => createTestPlot(texts, { frequencyViewId: 'step' });
const getViewport = (texts) => createStepPlot(texts).geometry.viewport;

it('extends the time range to a slower overlaid response', () => {
  expect(getViewport(['3/(s+3)', '1/(s+1)']).xRange).toEqual(getViewport(['1/(s+1)']).xRange);
});

it('samples every overlaid response to the end of the range', () => {
  const { traces, panes } = createStepPlot(['3/(s+3)', '1/(s+1)', '9/(s+9)']);

  for (const { curves } of traces) expect(curves[0].xs.at(-1)).toBe(panes[0].xRange.max);
});

it('keeps the active response readable beside a far slower one', () => {
  expectCloseTo(
    getViewport(['1/(s+1)', '1/(1000*s+1)']).xRange.max,
    5 * getViewport(['1/(s+1)']).xRange.max,
    { relative: 1e-9 },
  );
});

it.each([
  ['unstable', '1/(s-100)'],
  ['integrating', '100/s'],
  ['irrational', '1/sqrt(s)'],
])('does not scale the axes to an overlaid response that is %s', (_title, text) => {
  expect(getViewport(['1/(s+1)', text])).toEqual(getViewport(['1/(s+1)']));
});

it('gives Solve the numbers of its tiles', () => {
  const { view, plot } = createStepPlot(['2/(s^2+2*s+2)']);

  const { readouts } = runToCompletion(
    view.createModel(plot.activeSource.tree, {}).computeAnalysis(),
  );

  expect(readouts.flatMap(({ quantities }) => quantities)).toMatchObject([
    { id: 'overshoot', value: expect.closeTo(100 * Math.exp(-Math.PI), 6), unit: '%' },
    { id: 'peakTime', value: expect.closeTo(Math.PI, 5), unit: 's' },
    { id: 'riseTime', value: expect.closeTo(1.519, 3), unit: 's' },
    { id: 'settlingTime', value: expect.closeTo(4.216, 3), unit: 's' },
  ]);
});
