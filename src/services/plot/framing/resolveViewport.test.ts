import fc from 'fast-check';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { createTestPlot, PLOT_PROPERTY_OPTIONS } from '@/tests/support/plotFixtures';

import { DEFAULT_PLOT_STATE, setFraming } from '../../workspace/plotState';
import { getAxisValue } from '../axes/axes';
import { drawTrace } from '../drawTrace';
import { applyViewportCommand, VIEWPORT_COMMANDS } from '../gestures/viewportCommands';

const HERTZ = { settings: { sDefinition: 'j2pif' } };
const FITTED_BODE = { viewports: { bode: 'fit', closedLoopBode: 'fit' } };
const NYQUIST = { frequencyViewId: 'nyquist' };
const FITTED_NYQUIST = { ...NYQUIST, viewports: { nyquist: 'fit' } };

function expectFrequencyRange(texts, options, min, max) {
  const { view, panes } = createTestPlot(texts, options);
  expectCloseTo(getAxisValue(view.xAxis, panes[0].xRange.min), min, { relative: 1e-3 });
  expectCloseTo(getAxisValue(view.xAxis, panes[0].xRange.max), max, { relative: 1e-3 });
}

function listHiddenCurveIds({ view, traces, panes }) {
  return traces
    .flatMap((trace) => panes.flatMap((pane) => drawTrace(view, trace, pane, 'active')))
    .filter(({ id, d }) => id.includes('-trace-') && d === '')
    .map(({ id }) => id);
}

describe('a Bode plot', () => {
  it.each([
    ['the default range around its corner', '1/(s+1)', {}, 0.01, 1e5],
    ['a corner beyond the default range', '1/(1+s*1e-6)', {}, 1e5, 1e7],
    ['whole decades of Hz', '1/(1+s*1e-6)', HERTZ, 1e4, 1e7],
    ['a corner within half a decade of the upper edge', '1/(s+4e4)', {}, 1e3, 1e6],
    ['a corner within half a decade of the lower edge', '1/(50*s+1)', {}, 1e-3, 1],
    ['the default range with a corner just clear of its edge', '1/(s+3e4)', {}, 0.01, 1e5],
    ['a crossover beyond the default range', '1e8/s', {}, 1e7, 1e9],
    ['a sampled system up to π/T', '0.5/(exp(0.1*s)-1)', {}, 0.1, 10 * Math.PI],
    ['a default range that the user has changed', '1e8/s', { settings: { freqMin: 1 } }, 1, 1e5],
    ['the default range after Reset', '1e8/s', { viewports: { bode: 'default' } }, 0.01, 1e5],
  ])('opens on %s', (_title, text, options, min, max) => {
    expectFrequencyRange([text], options, min, max);
  });

  it('opens fitted when the default range hides an overlaid corner', () => {
    expectFrequencyRange(['1/(s+10)', '1/(s+1e6)'], {}, 1, 1e7);
  });
});

describe('Fit on a Bode plot', () => {
  it.each([
    ['a corner', ['1/(s+10)'], 1, 100],
    ['the corners of overlaid workspaces', ['1/(s+10)', '1/(s+1000)'], 1, 1e4],
    ['the default range when there is no feature', ['2+0*s'], 0.01, 1e5],
    ['a corner, whatever constant is overlaid', ['2+0*s', '1/(s+10)'], 1, 100],
  ])('frames %s', (_title, texts, min, max) => {
    expectFrequencyRange(texts, FITTED_BODE, min, max);
  });

  it.each([
    ['response', 0.1, 10],
    ['loop', 0.1, 1e5],
    ['closedLoop', 1e3, 1e5],
  ])('frames the features of 1e4/(s+1) as a %s', (bodeMode, min, max) => {
    expectFrequencyRange(['1e4/(s+1)'], { ...FITTED_BODE, bodeMode }, min, max);
  });

  it('separates the two resonances of a crystal', () => {
    const crystal = '1/(1/(10+0.01*s+1/(1e-14*s))+5e-12*s)';

    expectFrequencyRange([crystal], { ...FITTED_BODE, bodeMode: 'response' }, 0.9985e8, 1.0025e8);
  });
});

describe('a Nyquist plot', () => {
  const fitPlot = (text) => createTestPlot([text], FITTED_NYQUIST).viewport;

  it.each(['2+1/s', '5+2/s+0.3*s', '100+1/(j*2*pi*f*1e-6)', '50+s*1e-3', '-7+1/s'])(
    'shows the unbounded %s on opening and after Fit',
    (text) => {
      expect(listHiddenCurveIds(createTestPlot([text], NYQUIST))).toEqual([]);
      expect(listHiddenCurveIds(createTestPlot([text], FITTED_NYQUIST))).toEqual([]);
    },
  );

  it('fits a distant crossover', () => {
    expect(fitPlot('60/(s*(s+1)*(s+2))').xRange.min).toBeLessThan(-10);
  });

  it.each([
    ['0.001/(s+1)', 0.001],
    ['100/(s+1)', 100],
  ])('fits all of %s', (text, expected) => {
    expectCloseTo(fitPlot(text).xRange.max, 1.06 * expected, { relative: 0.01 });
  });

  it('fits the crossover of an op-amp, and not its whole circle', () => {
    expect(fitPlot('1e5/((1+s/10)*(1+s/1e6))').xRange.max).toBeLessThan(2);
  });
});

const scaleArbitrary = fc
  .integer({ min: -30, max: 20 })
  .map((step) => (10 ** (step / 4)).toExponential(2));

const timeArbitrary = fc
  .tuple(
    scaleArbitrary,
    scaleArbitrary,
    fc.constantFrom('1-exp(-x)', 'sin(x)', 'u(x-1)', 'x^2', 'exp((-0.2+j)*x)'),
  )
  .map(([gain, scale, shape]) => `${gain}*(${shape.replace(/\bx\b/, `(t/${scale})`)})`);

it.each([
  ['time', timeArbitrary, {}],
  ['Bode', loopArbitrary, {}],
  ['closed-loop Bode', loopArbitrary, { bodeMode: 'closedLoop' }],
  ['Nyquist', loopArbitrary, NYQUIST],
  ['Step', loopArbitrary, { frequencyViewId: 'step' }],
])(
  'after any gestures on %s, Fit gives one viewport that shows every curve',
  (_title, textArbitrary, options) => {
    const textsArbitrary = fc.array(textArbitrary, { minLength: 1, maxLength: 3 });
    const commandsArbitrary = fc.array(fc.constantFrom(...VIEWPORT_COMMANDS), { minLength: 1 });

    function checkFit(texts, commands) {
      const openingState = { ...DEFAULT_PLOT_STATE, isOverlayEnabled: true, ...options };
      const { view, geometry, traces } = createTestPlot(texts, openingState);
      fc.pre(traces[0].curves.length > 0);
      const movedViewport = commands.reduce(
        (viewport, command) => applyViewportCommand(command, { ...geometry, viewport }),
        geometry.viewport,
      );
      const movedState = setFraming(openingState, view.id, movedViewport);

      const [expected, actual] = [openingState, movedState].map((plotState) =>
        createTestPlot(texts, setFraming(plotState, view.id, 'fit')),
      );

      expect(actual.viewport).toEqual(expected.viewport);
      expect(listHiddenCurveIds(actual)).toEqual([]);
    }

    fc.assert(fc.property(textsArbitrary, commandsArbitrary, checkFit), PLOT_PROPERTY_OPTIONS);
  },
);
