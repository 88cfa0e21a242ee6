import { createTestPlot } from '@/tests/support/plotFixtures';

import { dragCrosshair, toggleCrosshair } from './crosshair';
import { drawCrosshair } from './drawCrosshair';
import { projectPoint } from '../pane';

function createTarget(texts, options) {
  const { view, traces, panes } = createTestPlot(texts, options);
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
    expect(
      readTap(createTarget(['1/(s+1)'], { frequencyViewId: 'nyquist' }), { x: 0.5, y }),
    ).toEqual(expected);
  });

  it('selects the nearest trace', () => {
    const target = createTarget(['t', '-t']);

    expect(toggleCrosshair(target, projectPoint(target.pane, { x: 5, y: -4 }), false)).toEqual({
      workspaceId: 2,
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
  const crosshair = { workspaceId: 1, input: 1 };

  it('stays on its trace', () => {
    expect(dragCrosshair(target, projectPoint(target.pane, { x: 7, y: -7 }), crosshair)).toEqual({
      workspaceId: 1,
      input: 7,
    });
  });

  it('stops at the edge of the pane', () => {
    expect(dragCrosshair(target, { x: 1000, y: 0 }, crosshair).input).toBe(10);
  });
});

describe('drawCrosshair', () => {
  const { view, traces, panes } = createTarget(['1/(s+1)']);

  it.each([
    ['is out of view', { workspaceId: 1, input: 1e9 }],
    ['is on a trace that is no longer overlaid', { workspaceId: 2, input: 1 }],
  ])('draws nothing when the crosshair %s', (_title, crosshair) => {
    expect(drawCrosshair(view, traces, panes, crosshair)).toBeNull();
  });
});

describe('the readout', () => {
  it('lies between the panes of a Bode plot', () => {
    const { view, traces, panes } = createTarget(['1/(s+1)']);

    const { y } = drawCrosshair(view, traces, panes, { workspaceId: 1, input: 1 }).readoutAnchor;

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

    const { readoutAnchor } = drawCrosshair(view, traces, panes, { workspaceId: 1, input });

    expect(readoutAnchor).toMatchObject(expected);
  });
});
