import fc from 'fast-check';

import { CANVAS_SIZE, createTestPlot, PLOT_PROPERTY_OPTIONS } from '@/tests/support/plotFixtures';

import { toggleCrosshair } from './crosshair/crosshair';
import { drawCrosshair } from './crosshair/drawCrosshair';
import { createThumbnailRenderer } from './drawThumbnail';
import { applyViewportCommand, VIEWPORT_COMMANDS } from './gestures/viewportCommands';
import { createPlotFigure } from './plotFigure';
import { runToCompletion } from '../scheduling/task';

const numberArbitrary = fc.oneof(
  fc.constantFrom('0', '1', '-1', '2.5', '1.7e308', '-1.7e308', '5e-324', '1e-300'),
  fc.integer({ min: -308, max: 307 }).map((exponent) => `3e${exponent}`),
  fc.integer({ min: -20, max: 20 }).map((exponent) => `7e${exponent}`),
);

/** Replaces the letters A and B of one of `patterns` with numbers of any size. */
function createTextArbitrary(...patterns) {
  return fc
    .tuple(fc.constantFrom(...patterns), numberArbitrary, numberArbitrary)
    .map(([pattern, first, second]) =>
      pattern.replace('A', `(${first})`).replace('B', `(${second})`),
    );
}

const FREQUENCY_TEXTS = createTextArbitrary(
  'A/(s+B)',
  '(s+A)/(s+B)',
  'A/(s*(s+B))',
  '1/(s^2+A*s+B)',
  'A*s^3+B',
  'A+B/s',
  'A*exp(-s)/(s+B)',
  'A*exp(-B*s)',
  'A*exp(-B*s)/s',
  'A/(exp(B*s)-1)',
  'A/sqrt(s+B)',
);
const TIME_TEXTS = createTextArbitrary(
  'A*t+B',
  'A*exp(B*t)',
  'A*sin(B*t)',
  'A/(t-B)',
  'A*u(t-B)',
  'A*exp(j*B*t)',
);

/** Returns the shapes of the figure, the thumbnail and a crosshair. */
function drawEverything({ plot, view, traces, panes }) {
  const crosshair = toggleCrosshair({ view, traces, pane: panes[0] }, { x: 150, y: 100 }, false);
  const drawings = [
    runToCompletion(createPlotFigure(plot, CANVAS_SIZE, 100)).drawing,
    runToCompletion(createThumbnailRenderer(plot)({}, { width: 100, height: 56 })),
    crosshair && drawCrosshair(view, traces, panes, crosshair),
  ];
  return drawings.flatMap((drawing) => drawing?.shapes ?? []);
}

/** JSON writes a non-finite number as null. */
function isNonFinite(shape) {
  return /NaN|Infinity|null/.test(JSON.stringify(shape));
}

it.each([
  ['time', TIME_TEXTS, {}],
  [
    'response',
    FREQUENCY_TEXTS,
    { bodeMode: 'response', magnitudeScale: 'absolute', hasAsymptotes: true },
  ],
  ['loop', FREQUENCY_TEXTS, { bodeMode: 'loop' }],
  ['closed-loop Bode', FREQUENCY_TEXTS, { bodeMode: 'closedLoop', hasAsymptotes: true }],
  ['Nyquist', FREQUENCY_TEXTS, { frequencyViewId: 'nyquist' }],
  ['Step', FREQUENCY_TEXTS, { frequencyViewId: 'step', isClosedLoop: false }],
  ['closed-loop Step', FREQUENCY_TEXTS, { frequencyViewId: 'step', isClosedLoop: true }],
  ['pole-zero', FREQUENCY_TEXTS, { frequencyViewId: 'roots', isClosedLoop: false }],
  ['locus', FREQUENCY_TEXTS, { frequencyViewId: 'roots', isClosedLoop: true }],
])('no drawing of the %s view has a non-finite number', (_title, textArbitrary, options) => {
  function checkDrawings(text, framing) {
    const { view, geometry } = createTestPlot([text], options);
    const viewports = {
      [view.id]: framing?.name ? applyViewportCommand(framing, geometry) : framing,
    };

    const shapes = drawEverything(createTestPlot([text], { ...options, viewports }));

    expect([viewports, ...shapes].filter(isNonFinite)).toEqual([]);
  }

  const framingArbitrary = fc.constantFrom(
    undefined,
    'default',
    'fit',
    ...VIEWPORT_COMMANDS.slice(0, 3),
  );
  const examples = textArbitrary === FREQUENCY_TEXTS ? [['1/(s+1.7e308)', undefined]] : [];
  fc.assert(fc.property(textArbitrary, framingArbitrary, checkDrawings), {
    ...PLOT_PROPERTY_OPTIONS,
    examples,
  });
});

it.each([
  ['7e20/(exp(3e150*s)-1)', { bodeMode: 'loop' }],
  ['7e20/(exp(3e150*s)-1)', { bodeMode: 'response' }],
  ['3*exp(1.7e308*s)', { bodeMode: 'closedLoop' }],
  ['7e20/(exp(5e-324*s)-1)', { frequencyViewId: 'nyquist' }],
  ['-exp(-5e-324*s)', { frequencyViewId: 'step', isClosedLoop: false }],
  ['7e20*exp(-1.7e308*s)/s', { frequencyViewId: 'step', isClosedLoop: true }],
])('says that the dead time of %s is out of range, with %j', (text, options) => {
  const { view, plot } = createTestPlot([text], options);

  const analysis = runToCompletion(view.createModel(plot.activeSource.tree, {}).computeAnalysis());

  expect(analysis).toMatchObject({
    readouts: [],
    verdict: { text: expect.stringContaining('H has too long or too short a dead time') },
  });
});

it('reads every point of a locus whose gains underflow', () => {
  const options = { frequencyViewId: 'roots', isClosedLoop: true };
  const [{ curves, evaluateAt }] = createTestPlot(['(s-1.7e308)/(s+1)'], options).traces;

  const readPoints = () =>
    curves.flatMap(({ inputs }, index) => inputs.map((input) => evaluateAt(input, index)));

  expect(readPoints).not.toThrow();
});
