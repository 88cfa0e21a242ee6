import range from 'lodash/range';

import { createTestPlot } from '@/tests/support/plotFixtures';

import { dragCrosshair, toggleCrosshair } from './crosshair';
import { drawCrosshair } from './drawCrosshair';
import { projectPoint } from '../pane';

// The search for features has a timeout, which a stopped clock never reaches.
jest.useFakeTimers();

const NYQUIST = { frequencyViewId: 'nyquist' };

function createTarget(texts, options) {
  const { view, traces, panes } = createTestPlot(texts, {
    viewports: { time: 'default' },
    ...options,
  });
  return { view, traces, panes, pane: panes[0] };
}

/** Returns the readout after a tap on `point`, in plot coordinates. */
function readTap(target, point) {
  const crosshair = toggleCrosshair(target, projectPoint(target.pane, point), false);
  return drawCrosshair(target.view, target.traces, target.panes, crosshair).lines;
}

describe('a tap', () => {
  it.each([
    [
      'a round frequency',
      '1/(s+1)',
      { x: 0.005, y: -3 },
      ['ω = 1 rad/s', '−3.010 dB, −45.00°', '0.5 − 0.5j'],
    ],
    [
      'a round frequency in Hz',
      '1000/(j*f)',
      { x: 3.8, y: 0 },
      ['f = 1 kHz', '0 dB, −90.00°', '−j'],
    ],
    ['a pole', '1/(s^2+1)', { x: 0, y: 0 }, ['ω = 1 rad/s', '∞']],
    [
      'a complex value in time',
      'exp(j*t)',
      { x: 2.01, y: 0 },
      ['t = 2 s', 'y = −0.4161 + 0.9093j'],
    ],
    [
      'the expression, not its envelope',
      'sin(2000*pi*t+1)',
      { x: 3, y: 0 },
      ['t = 3 s', 'y = 0.8415'],
    ],
  ])('reads %s', (_title, text, point, expected) => {
    expect(readTap(createTarget([text]), point)).toEqual(expected);
  });

  it.each([
    ['the curve', -0.5, ['ω = 1 rad/s', '−3.010 dB, −45.00°', '0.5 − 0.5j']],
    ['the conjugate', 0.5, ['ω = −1 rad/s', '−3.010 dB, 45.00°', '0.5 + 0.5j']],
  ])('reads %s of a Nyquist plot', (_title, y, expected) => {
    expect(readTap(createTarget(['1/(s+1)'], NYQUIST), { x: 0.5, y })).toEqual(expected);
  });

  it.each([
    [
      'a corner',
      '1/(s+4.41)',
      { x: Math.log10(5), y: -16 },
      ['ω = 4.41 rad/s', '−15.90 dB, −45.00°'],
    ],
    [
      'a crossover',
      '40/(s*(s+2))',
      { x: Math.log10(7), y: 0 },
      ['ω = 6.1685 rad/s', '0 dB, −162.0°'],
    ],
    ['a peak', '0.1/(s^2+0.2*s+2)', { x: 0.2, y: -9 }, ['ω = 1.4071 rad/s', '−9.009 dB, −85.94°']],
    ['a notch', '(s^2+2)/(s^2+0.1*s+2)', { x: 0.2, y: -20 }, ['ω = 1.4142 rad/s', '0']],
    ['a peak in time', 'sin(t)', { x: 1.7, y: 1 }, ['t = 1.5708 s', 'y = 1']],
  ])('snaps to %s', (_title, text, point, expected) => {
    expect(readTap(createTarget([text]), point).slice(0, 2)).toEqual(expected);
  });

  it('reads the sensitivity on its dashed curve', () => {
    const target = createTarget(['1/s'], { bodeMode: 'closedLoop' });

    expect(readTap(target, { x: -1, y: -20 })).toEqual([
      'ω = 0.1 rad/s',
      '−20.04 dB, 84.29°',
      '0.009901 + 0.09901j',
      '1/(1+H)',
    ]);
  });

  it('selects the nearest trace', () => {
    const target = createTarget(['t', '-t']);

    expect(toggleCrosshair(target, projectPoint(target.pane, { x: 5, y: -4 }), false)).toEqual({
      workspaceId: 2,
      curveIndex: 0,
      input: 5,
    });
  });

  it('far from every trace hides the crosshair', () => {
    const target = createTarget(['t']);

    expect(toggleCrosshair(target, projectPoint(target.pane, { x: 9, y: 1 }), true)).toBeNull();
  });
});

describe('a drag', () => {
  const target = createTarget(['t', '-t']);
  const crosshair = { workspaceId: 1, curveIndex: 0, input: 1 };

  it('stays on its trace', () => {
    expect(dragCrosshair(target, projectPoint(target.pane, { x: 7, y: -7 }), crosshair)).toEqual({
      workspaceId: 1,
      curveIndex: 0,
      input: 7,
    });
  });

  it('stops at the edge of the pane', () => {
    expect(dragCrosshair(target, { x: 1000, y: 0 }, crosshair).input).toBe(10);
  });

  it.each([
    ['Step', '1/(s^2+0.7*s+3)', { frequencyViewId: 'step' }],
    [
      'a zoomed Bode plot',
      '1/s',
      { viewports: { bode: { xRange: { min: 0.001, max: 1.999 }, typedYRanges: [] } } },
    ],
    ['Nyquist', '1/(s^2*(s+1))', NYQUIST],
  ])('past either edge of %s leaves the crosshair in view', (_title, text, options) => {
    const edgeTarget = createTarget([text], options);
    const { view, traces, panes } = edgeTarget;

    const drawings = [-1000, 1000].map((x) =>
      drawCrosshair(view, traces, panes, dragCrosshair(edgeTarget, { x, y: 100 }, crosshair)),
    );

    expect(drawings).not.toContain(null);
  });

  /** Returns the inputs of a drag clockwise around the circle through 0 and 1. */
  function dragAroundCircle(text, startAngle, endAngle) {
    const circleTarget = createTarget([text], NYQUIST);
    const [start, ...touches] = range(startAngle, endAngle, -0.1).map((angle) =>
      projectPoint(circleTarget.pane, { x: (1 + Math.cos(angle)) / 2, y: Math.sin(angle) / 2 }),
    );
    let dragged = toggleCrosshair(circleTarget, start, false);
    return touches.map((touch) => (dragged = dragCrosshair(circleTarget, touch, dragged)).input);
  }

  it('keeps to positive frequencies where the conjugate covers the curve', () => {
    expect(Math.min(...dragAroundCircle('s/(s^2+s+1)', 3, -3))).toBeGreaterThan(0);
  });

  it('passes from the conjugate to the curve where they join', () => {
    const inputs = dragAroundCircle('1/(s+1)', 2, -2);

    expect([inputs[0], inputs.at(-1)].map(Math.sign)).toEqual([-1, 1]);
  });
});

describe('drawCrosshair', () => {
  const { view, traces, panes } = createTarget(['1/(s+1)']);

  it.each([
    ['is out of view', { workspaceId: 1, curveIndex: 0, input: 1e9 }],
    ['is on a trace that is no longer overlaid', { workspaceId: 2, curveIndex: 0, input: 1 }],
  ])('draws nothing when the crosshair %s', (_title, crosshair) => {
    expect(drawCrosshair(view, traces, panes, crosshair)).toBeNull();
  });
});

describe('the readout', () => {
  it('lies between the panes of a Bode plot', () => {
    const { view, traces, panes } = createTarget(['1/(s+1)']);

    const { y } = drawCrosshair(view, traces, panes, {
      workspaceId: 1,
      curveIndex: 0,
      input: 1,
    }).readoutAnchor;

    expect(y).toBeGreaterThan(panes[0].y + panes[0].height);
    expect(y).toBeLessThan(panes[1].y);
  });

  it.each([
    ['under a settled curve', ['1-exp(-t)'], 2, { extendsLeft: false, extendsUp: true }],
    ['over the end of a decay', ['exp(-t)'], 9, { extendsLeft: true, extendsUp: false }],
    [
      'clear of an overlaid curve',
      ['(t-10)^9', '1e9+t'],
      9,
      { extendsLeft: true, extendsUp: true },
    ],
  ])('lies %s', (_title, texts, input, expected) => {
    const { view, traces, panes } = createTarget(texts);

    const { readoutAnchor } = drawCrosshair(view, traces, panes, {
      workspaceId: 1,
      curveIndex: 0,
      input,
    });

    expect(readoutAnchor).toMatchObject(expected);
  });
});
