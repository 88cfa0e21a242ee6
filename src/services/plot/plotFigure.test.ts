import minBy from 'lodash/minBy';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { CANVAS_SIZE, createTestPlot } from '@/tests/support/plotFixtures';
import { parsePath } from '@/tests/support/plotPaths';

import { projectPoint, projectY } from './pane';
import { getDistance } from './paths/polylines';
import { createPlotFigure } from './plotFigure';
import { runToCompletion } from '../scheduling/task';

const NYQUIST = { frequencyViewId: 'nyquist' };
const STEP = { frequencyViewId: 'step' };

function createFigure(texts, options) {
  const { plot, panes } = createTestPlot(texts, options);
  const figure = runToCompletion(createPlotFigure(plot, CANVAS_SIZE, 1000));
  const { shapes } = figure.drawing;
  return { ...figure, panes, shapes, findShape: (id) => shapes.find((shape) => shape.id === id) };
}

function expectAt(canvasPoint, pane, plotPoint) {
  expectCloseTo(getDistance(canvasPoint, projectPoint(pane, plotPoint)), 0, { absolute: 0.1 });
}

describe('the readouts', () => {
  it.each([
    ['4/(s+1)^3', '27.1° at 1.23 rad/s', '6.02 dB at 1.73 rad/s', 'Closed loop is stable'],
    ['8/(s+1)^3', '0° at 1.73 rad/s', '0 dB at 1.73 rad/s', 'Closed loop is marginally stable'],
    ['0.5/(s-1)', '∞ no crossover', '6.02 dB at 0 rad/s', 'Closed loop is unstable'],
    ['3/(s-1)', '70.5° at 2.83 rad/s', '−9.54 dB at 0 rad/s', 'Closed loop is stable'],
    ['7*exp(-s)/s', '−311° at 7.00 rad/s', '−13.0 dB at 1.57 rad/s', 'Closed loop is unstable'],
    ['48000/(j*f)', '90.0° at 48.0 kHz', '∞ no crossover', 'Closed loop is stable'],
  ])('of %s are %s and %s', (text, phaseMargin, gainMargin, stabilityText) => {
    const [{ readouts, statement }] = createFigure([text]).entries;

    expect(readouts.map(({ value, detail }) => `${value} ${detail}`)).toEqual([
      phaseMargin,
      gainMargin,
    ]);
    expect(statement).toBe(stabilityText);
  });
});

describe('the Bode figure', () => {
  const { findShape, panes } = createFigure(['4/(s+1)^3']);

  it('marks the gain margin from the trace to 0 dB', () => {
    const [[start, end]] = parsePath(findShape('gain-margin').d);

    const x = Math.log10(Math.sqrt(3));
    expectAt(start, panes[0], { x, y: -6.0206 });
    expectAt(end, panes[0], { x, y: 0 });
  });

  it('marks the phase margin from the trace to −180°', () => {
    const [[start, end]] = parsePath(findShape('phase-margin').d);

    const x = Math.log10(1.23282);
    expectAt(start, panes[1], { x, y: -152.858 });
    expectAt(end, panes[1], { x, y: -180 });
  });

  it.each([
    ['top', '1/(s^2+1)', 0],
    ['bottom', '(s^2+1)/(s+1)^4', 1],
  ])('breaks the line at the %s edge for %s', (_title, text, heightFraction) => {
    const figure = createFigure([text]);

    const [left, right] = parsePath(figure.findShape('magnitude-trace-1').d);

    const edgeY = figure.panes[0].y + heightFraction * figure.panes[0].height;
    expect([left.at(-1).y, right[0].y]).toEqual([edgeY, edgeY]);
  });

  it.each([
    ['4/(s+1)^3', [-180]],
    ['3*s^3/(s+1)^3', [180]],
    ['1e4/(s+1)^8', [-540]],
    ['0.5/(s+1)^2', [-180]],
  ])('draws the reference lines of %s at %j degrees', (text, expected) => {
    const figure = createFigure([text], { bodeMode: 'loop' });

    const lines = figure.shapes.filter(({ id }) => id === 'critical-phase');

    expect(lines.map(({ d }) => parsePath(d)[0][0].y)).toEqual(
      expected.map((phaseDeg) => expect.closeTo(projectY(figure.panes[1], phaseDeg), 0)),
    );
  });

  it('draws a sharp resonance at its true height', () => {
    const figure = createFigure(['1/(s^2+0.002*s+1)']);

    const peak = minBy(parsePath(figure.findShape('magnitude-trace-1').d).flat(), 'y');

    expectAt(peak, figure.panes[0], { x: 0, y: 53.979 });
  });
});

describe('the Bode figure’s switch', () => {
  it.each([
    ['response', ['Cutoff', 'Peak', 'Slope'], /cutoff/],
    ['loop', ['Phase margin', 'Gain margin'], /^Margins/],
    ['closedLoop', ['Bandwidth', 'Peak', 'Max sensitivity'], /dashed/],
  ])('gives an overlaid workspace the %s readouts too', (bodeMode, expected, notePattern) => {
    const { entries, note } = createFigure(['4/(s+1)^3', '2/(s+1)^2'], { bodeMode });

    expect(entries[1].readouts.map(({ label }) => label)).toEqual(expected);
    expect(note).toMatch(notePattern);
  });

  it('marks the cutoff of a response in both panes', () => {
    const { shapes, panes } = createFigure(['1/(s+10)']);

    const [magnitudeMarker, phaseMarker] = shapes.filter(({ id }) => id === 'cutoff');

    expectAt(magnitudeMarker, panes[0], { x: 1, y: -23.0103 });
    expectAt(phaseMarker, panes[1], { x: 1, y: -45 });
  });

  it('leaves out the cutoff markers that would cover a narrow peak', () => {
    const { shapes, panes } = createFigure(['s/(s^2+0.2*s+4)'], { bodeMode: 'response' });

    const markers = shapes.filter(({ kind, y }) => kind === 'circle' && y < panes[1].y);

    expect(markers.map(({ id }) => id)).toEqual(['extremum']);
  });
});

describe('the Nyquist figure', () => {
  it('marks both crossovers', () => {
    const { findShape, panes } = createFigure(['4/(s+1)^3'], NYQUIST);

    expectAt(findShape('phase-crossover'), panes[0], { x: -0.5, y: 0 });
    expectAt(findShape('gain-crossover'), panes[0], { x: -0.88988, y: -0.45619 });
  });

  it('marks the phase margin along the unit circle from −1', () => {
    const { findShape, panes } = createFigure(['4/(s*(s+1))'], NYQUIST);

    const [arc] = parsePath(findShape('phase-margin').d);

    expectAt(arc[0], panes[0], { x: -1, y: 0 });
    expectAt(arc.at(-1), panes[0], { x: -0.88278, y: -0.46978 });
  });

  it('marks the gain margin along the real axis to −1', () => {
    const { findShape, panes } = createFigure(['3/(s*(s+1)*(s+2))'], NYQUIST);

    const [[start, end]] = parsePath(findShape('gain-margin').d);

    expectAt(start, panes[0], { x: -0.5, y: 0 });
    expectAt(end, panes[0], { x: -1, y: 0 });
  });

  it.each(['exp(-s)', '7*exp(-s)/s', '2*exp(-s)/(5*s+1)', '1+0.5*exp(-s)', '(1-exp(-s))/s'])(
    'draws the endless turns of %s with at most two points a column',
    (text) => {
      const { findShape, panes } = createFigure([text], NYQUIST);

      expect(parsePath(findShape('nyquist-trace-1').d).flat().length).toBeLessThan(
        2 * panes[0].width,
      );
    },
  );

  it('keeps the labels apart when both margins are at −1', () => {
    const { shapes } = createFigure(['exp(-s)'], NYQUIST);

    const [gainLabel, phaseLabel] = shapes.filter(({ text }) => /^[GP]M/.test(text));

    expect(phaseLabel.y - gainLabel.y).toBeGreaterThan(phaseLabel.fontSize);
  });

  it('leaves the margins unlabelled when the unit circle is tiny', () => {
    expect(createFigure(['100/(s+1)^3'], NYQUIST).findShape('phase-margin')).toBeUndefined();
  });

  it.each([
    ['nyquist', -1],
    ['conjugate', 1],
  ])('points the arrow of the %s half of 1/(s+1) clockwise', (name, expectedSign) => {
    const [[tip, corner]] = parsePath(
      createFigure(['1/(s+1)'], NYQUIST).findShape(`${name}-arrows-1`).d,
    );

    expect(Math.sign(tip.x - corner.x)).toBe(expectedSign);
  });

  it.each(['3/(s*(s+1)*(s+2))', '1/(s*(s+1))', '2/(s+1)^3'])(
    'keeps the arrows of %s clear of its markers',
    (text) => {
      const { findShape, shapes } = createFigure([text], NYQUIST);
      const vertices = parsePath(findShape('nyquist-arrows-1').d).flat();

      const distances = shapes
        .filter(({ id }) => id?.endsWith('-crossover'))
        .flatMap((marker) => vertices.map((vertex) => getDistance(marker, vertex)));

      expect(minBy(distances)).toBeGreaterThan(6);
    },
  );

  it('draws arrows on an all-pass, which follows the unit circle', () => {
    expect(createFigure(['(1-s)/(1+s)'], NYQUIST).findShape('nyquist-arrows-1').d).not.toBe('');
  });
});

describe('the time figure', () => {
  it('draws the imaginary part dashed, with a legend', () => {
    const { findShape, shapes } = createFigure(['exp(j*t)']);

    expect(findShape('imaginary-trace-1').strokeDasharray).toBeDefined();
    expect(shapes.map(({ text }) => text)).toEqual(expect.arrayContaining(['Re', 'Im']));
  });

  it('draws no dashes in an envelope', () => {
    expect(
      createFigure(['exp(5000*j*t)'], { viewports: { time: 'default' } }).findShape(
        'imaginary-trace-1',
      ).strokeDasharray,
    ).toBeUndefined();
  });

  it('breaks tan(t) into its four branches', () => {
    expect(parsePath(createFigure(['tan(t)']).findShape('real-trace-1').d)).toHaveLength(4);
  });

  it('draws a pulse that is narrower than the sample spacing', () => {
    const { findShape, panes } = createFigure(['u(t-2.003)-u(t-2.004)']);

    const peak = minBy(parsePath(findShape('real-trace-1').d).flat(), 'y');

    expectAt(peak, panes[0], { x: 2.0035, y: 1 });
  });

  it('says when there is nothing to plot', () => {
    expect(createFigure(['t/0']).shapes.map(({ text }) => text)).toContain(
      'Nothing to plot in this range',
    );
  });
});

it.each([
  ['exp(1000*t)', {}],
  ['-1e308+0*t', {}],
  ['1e-320*t', {}],
  ['t', { settings: { tMin: 1e15 - 0.25, tMax: 1e15 } }],
  ['1/s', { settings: { freqMin: 1e10, freqMax: 1e10 + 1e-5 } }],
  ['0*s', {}],
  ['0*s', NYQUIST],
  ['s/0', {}],
  ['s/0', NYQUIST],
  ['3/(s-1)', {}],
  ['exp(s^2)', {}],
  ['exp(-s^2)', NYQUIST],
  ['s^200', NYQUIST],
  ['0*s', STEP],
  ['2+0*s', STEP],
  ['1e90/(s+1e-5)', STEP],
  ['1e90/(s+1e90)', STEP],
  [
    '1/(s-1)',
    {
      ...STEP,
      viewports: { step: { xRange: { min: 0, max: 1e4 }, yRanges: [{ min: 0, max: 1 }] } },
    },
  ],
])('draws %s with finite coordinates only (%j)', (text, options) => {
  expect(JSON.stringify(createFigure([text], options).shapes)).not.toMatch(
    /NaN|Infinity|null|undefined/,
  );
});
