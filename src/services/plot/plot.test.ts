import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { createTestPlot } from '@/tests/support/plotFixtures';

import { fitViewport } from './plot';
import { runToCompletion } from '../scheduling/task';

describe('the frequency axis', () => {
  it.each([
    ['1/(s+1)', 'jw', 'ω (rad/s)'],
    ['1/(s+1)', 'j2pif', 'f (Hz)'],
    ['1/(j*f+1)', 'jw', 'f (Hz)'],
    ['1/(j*ω+1)', 'j2pif', 'ω (rad/s)'],
    ['f/(s+1)', 'jw', 'f (Hz)'],
  ])('of %s with s defined as %s is %s', (text, sDefinition, expected) => {
    expect(createTestPlot([text], { settings: { sDefinition } }).view.xAxis.title).toBe(expected);
  });

  it('takes the default range in its own unit', () => {
    const { xRange } = createTestPlot(['1/(j*f+1)'], { settings: { freqMin: 20, freqMax: 2e4 } })
      .panes[0];

    expectCloseTo(10 ** xRange.min, 2 * Math.PI * 20, { relative: 1e-12 });
    expectCloseTo(10 ** xRange.max, 2 * Math.PI * 2e4, { relative: 1e-12 });
  });
});

describe('the overlay', () => {
  it('has only the workspaces of the same mode', () => {
    const { plot } = createTestPlot(['1/s', 'sin(t)', '2+3', '1/f']);

    expect(plot.overlaySources.map(({ workspaceId }) => workspaceId)).toEqual([4]);
  });

  it('converts a workspace in rad/s to the active one’s Hz', () => {
    const { traces } = createTestPlot(['1/f', '1/(s+2*pi)']);

    expect(traces[1].evaluateAt(2 * Math.PI).lines.slice(0, 2)).toEqual([
      'f = 1 Hz',
      '−18.97 dB, −45.00°',
    ]);
  });
});

it('ignores a stored viewport with the wrong number of panes', () => {
  const viewports = { bode: { xRange: { min: 0, max: 1 }, yRanges: [] } };

  expect(createTestPlot(['1/s'], { viewports }).plot.viewport).toBeNull();
});

describe('fitViewport', () => {
  const fitPlot = (texts, options) =>
    runToCompletion(fitViewport(createTestPlot(texts, options).plot));

  it.each([
    ['a corner', ['1/(s+10)'], 0, 2],
    ['a crossover beyond the default range', ['1e8/s'], 7, 9],
    ['the corners of overlaid workspaces', ['1/(s+10)', '1/(s+1000)'], 0, 4],
    ['the default range when there is no feature', ['2+0*s'], -2, 5],
  ])('frames %s', (_title, texts, minExponent, maxExponent) => {
    const { xRange } = fitPlot(texts);

    expectCloseTo(xRange.min, minExponent, { absolute: 1e-6 });
    expectCloseTo(xRange.max, maxExponent, { absolute: 1e-6 });
  });

  it('frames a distant Nyquist crossover', () => {
    expect(fitPlot(['60/(s*(s+1)*(s+2))'], { frequencyViewId: 'nyquist' }).xRange.min).toBeLessThan(
      -10,
    );
  });

  it('frames a small Nyquist curve without crossovers', () => {
    expectCloseTo(fitPlot(['0.001/(s+1)'], { frequencyViewId: 'nyquist' }).xRange.max, 0.001, {
      relative: 0.1,
    });
  });

  it.each([
    ['a transient of microseconds', '1-exp(-t/1e-6)', 5e-6, 2e-5],
    ['a damped ringing', 'exp(-50*t)*sin(400*t)', 0.05, 0.3],
    ['a short pulse', 'u(t-0.001)-u(t-0.002)', 0.002, 0.007],
    ['a few cycles of 1 kHz', 'sin(2*pi*1000*t)', 0.003, 0.02],
    ['a few cycles of 100 MHz', 'sin(2*pi*1e8*t)', 3e-8, 2e-7],
    ['all of a slow waveform', 'sin(2*pi*t)', 10, 10],
    ['all of a curve with a pole', '1/t^4', 10, 10],
    ['all of a constant with rounding error', 'sin(t)^2+cos(t)^2', 10, 10],
  ])('frames %s in time', (_title, text, minEndTime, maxEndTime) => {
    const { xRange } = fitPlot([text]);

    expect(xRange.max).toBeGreaterThanOrEqual(minEndTime);
    expect(xRange.max).toBeLessThanOrEqual(maxEndTime);
  });

  it('fits y to the visible times', () => {
    const xRange = { min: 100, max: 101 };

    const viewport = fitPlot(['t'], {
      viewports: { time: { xRange, yRanges: [{ min: 0, max: 1 }] } },
    });

    expect(viewport.xRange).toEqual(xRange);
    expectCloseTo(viewport.yRanges[0].min, 100, { absolute: 0.1 });
  });
});
