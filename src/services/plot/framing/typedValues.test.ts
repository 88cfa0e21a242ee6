import { createTestPlot } from '@/tests/support/plotFixtures';

import { frameAxisRange, framePoint, getLabelledRange, parseAxisRange } from './typedValues';
import { ABSOLUTE_MAGNITUDE_AXIS, PHASE_AXIS } from '../axes/axes';

/** Returns the plot of `text` after each of `entries`, an axis and its range, has been typed. */
function typeRanges(text, entries, options = {}) {
  return entries.reduce(
    ({ plot, geometry }, [axisId, min, max]) => {
      const framing = frameAxisRange(plot, geometry.viewport, axisId, { min, max });
      return createTestPlot([text], { ...options, viewports: { [plot.view.id]: framing } });
    },
    createTestPlot([text], options),
  );
}

it('shows the ends of a frequency axis as the round numbers of its labels', () => {
  const { view, geometry } = createTestPlot(['1/(1+j*f)']);

  expect(getLabelledRange(view, geometry.viewport, 'x')).toEqual({ min: 0.01, max: 1e5 });
});

describe('parseAxisRange', () => {
  it('converts absolute magnitudes to dB', () => {
    expect(parseAxisRange(ABSOLUTE_MAGNITUDE_AXIS, 0.01, 10)).toEqual({
      range: { min: -40, max: 20 },
    });
  });

  it.each([
    ['Min must be less than max.', PHASE_AXIS, 90, 90],
    ['Min and max are too close together.', PHASE_AXIS, 90, 90 + 1e-12],
    ['That is too large to plot.', PHASE_AXIS, -1e308, 0],
    ['That is too small to plot.', ABSOLUTE_MAGNITUDE_AXIS, 1e-300, 1],
    ['A magnitude must be greater than 0.', ABSOLUTE_MAGNITUDE_AXIS, 0, 1],
  ])('rejects a range with "%s"', (error, axis, min, max) => {
    expect(parseAxisRange(axis, min, max)).toEqual({ error });
  });
});

describe('a typed range', () => {
  it('of x scales y to the curve', () => {
    const [{ yRange }] = typeRanges('t', [['x', 100, 101]]).panes;

    expect(yRange).toEqual({ min: expect.closeTo(99.94), max: expect.closeTo(101.06) });
  });

  it('of y stays when x is typed afterwards', () => {
    const [{ yRange }] = typeRanges('t', [
      [0, -5, 5],
      ['x', 0, 2],
    ]).panes;

    expect(yRange).toEqual({ min: -5, max: 5 });
  });

  it('of the complex plane is shown exactly, on equal scales', () => {
    const [{ xRange }] = typeRanges('1/(s+1)', [['x', 0.4, 0.6]], {
      frequencyViewId: 'nyquist',
    }).panes;

    expect(xRange).toEqual({ min: expect.closeTo(0.4, 9), max: expect.closeTo(0.6, 9) });
  });
});

describe('framePoint', () => {
  const { plot, geometry } = createTestPlot(['t']);

  it('leaves the viewport for a point in view', () => {
    expect(framePoint(plot, geometry.viewport, { x: 10, y: 10 })).toBeNull();
  });

  it('widens one end of the viewport past a point beyond it', () => {
    expect(framePoint(plot, geometry.viewport, { x: 50, y: 50 }).xRange).toEqual({
      min: 0,
      max: 55,
    });
  });
});
