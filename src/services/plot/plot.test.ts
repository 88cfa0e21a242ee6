import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { createPlotFromTexts, createTestPlot } from '@/tests/support/plotFixtures';

import { describeMissingOverlays } from './describeMissingOverlays';
import { createActiveModel, createPlot } from './plot';
import { runToCompletion } from '../scheduling/task';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { DEFAULT_PLOT_STATE } from '../workspace/plotState';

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

    expect(traces[1].evaluateAt(2 * Math.PI, 0).lines.slice(0, 2)).toEqual([
      'f = 1 Hz',
      '−18.97 dB, −45.00°',
    ]);
  });

  it('names a workspace whose closed loop turns out to have no step response', () => {
    const plot = createPlotFromTexts(['1/s', '-s/(s+1)'], { frequencyViewId: 'step' });

    expect(runToCompletion(describeMissingOverlays(plot))).toBe(
      'No closed-loop step response for workspace 2',
    );
  });
});

describe('a sum of 30 resonances', () => {
  const text = 'K*sum(1/(s^2+0.1*s+n^2),n,1,30)';

  it.each(['step', 'roots'])('yields while its %s view opens', (frequencyViewId) => {
    const { sources } = createPlotFromTexts([text]);

    const task = createPlot(
      sources,
      1,
      { ...DEFAULT_PLOT_STATE, frequencyViewId },
      DEFAULT_SETTINGS,
    );

    expect([...task].length).toBeGreaterThan(10);
  });

  it('yields in a frame of a drag on the pole-zero map', () => {
    const plot = createPlotFromTexts([text], { frequencyViewId: 'roots' });

    const task = createActiveModel(plot, { K: 2 }).computeAnalysis();

    expect([...task].length).toBeGreaterThan(10);
  });
});

it('ignores a stored viewport with the wrong number of panes', () => {
  const viewports = { bode: { xRange: { min: 0, max: 1 }, yRanges: [] } };

  expect(createTestPlot(['1/s'], { viewports }).viewport).toBeNull();
});
