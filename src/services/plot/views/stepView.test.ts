import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { createTestPlot } from '@/tests/support/plotFixtures';

import { solveQuantity } from '../../analysis/solve/solveQuantity';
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

// Expected: the closed forms of a second-order loop, and the series Σ (−1)ⁿ⁺¹·(K(t − n))ⁿ/n!.
it.each([
  ['overshoot', 10, 'K/(s*(s+2))', 1 + (Math.PI / Math.LN10) ** 2],
  ['peakTime', 1, 'K/(s*(s+2))', 1 + Math.PI ** 2],
  ['overshoot', 20, 'K*exp(-s)/s', 0.6935586147],
])('lets Solve find the gain for the %s %d of %s', (quantityId, target, text, expected) => {
  const { view, plot } = createStepPlot([text]);
  function* computeQuantity(K) {
    const { readouts } = yield* view.createModel(plot.activeSource.tree, { K }).computeAnalysis();
    const quantities = readouts.flatMap((readout) => readout.quantities);
    return quantities.find(({ id }) => id === quantityId)?.value ?? NaN;
  }
  const unknown = { symbolId: 'K', start: 1, min: 0, max: 10, isInteger: false };

  const { solutions } = runToCompletion(solveQuantity(computeQuantity, unknown, target));

  expect(solutions.map(({ value }) => Number(value.re))).toEqual([expect.closeTo(expected, 4)]);
});

it('draws an expression that is long enough to be factorized in slices', () => {
  const text = Array(40).fill('1/(s+1)').join('+');

  const [{ getSummary }] = createStepPlot([text]).traces;

  expect(getSummary()).toContain('final value of 40');
});
