import fc from 'fast-check';
import range from 'lodash/range';

import { SQUARE_PANE } from '@/tests/support/plotFixtures';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { containsPoint } from '../pane';
import { formatPath } from './polylines';
import { projectGraph, projectParametricCurve } from './projection';

describe('projectGraph', () => {
  it.each([
    ['puts larger values higher', [0, 5, 10], [0, 10, 5], 'M0 100L50 0L100 50'],
    ['breaks the line at NaN', [0, 1, 2, 3, 4], [1, 1, NaN, 2, 2], 'M0 90L10 90M30 80L40 80'],
    [
      'leaves the pane towards infinity',
      [0, 1, 2, 3, 4],
      [1, 1, Infinity, 2, 2],
      'M0 90L10 90L10 0M30 0L30 80L40 80',
    ],
    ['cuts a peak at the top edge', [0, 4, 8], [0, 20, 0], 'M0 100L20 0M60 0L80 100'],
    ['keeps a segment with both ends outside', [0, 3], [-10, 20], 'M10 100L20 0'],
    ['drops a segment that misses a corner', [-3, 1], [9, 13], ''],
    ['clips a value whose coordinate overflows', [1, 2], [1e308, 5], 'M20 0L20 50'],
  ])('%s', (_title, xs, ys, expected) => {
    expect(formatPath(projectGraph({ xs, ys }, SQUARE_PANE))).toBe(expected);
  });

  it('merges samples on a straight line', () => {
    const xs = [1, 1.1, 1.2, 1.3];

    expect(formatPath(projectGraph({ xs, ys: xs }, SQUARE_PANE))).toBe('M10 90L13 87');
  });

  it('keeps both ends of a vertical step', () => {
    const curve = { xs: [1, 1.2, 1.2, 1.4], ys: [1, 1, 5, 5] };

    expect(formatPath(projectGraph(curve, SQUARE_PANE))).toBe('M10 90L12 90L12 50L14 50');
  });

  it('emits about two points for each column', () => {
    const xs = range(20_000).map((index) => index / 2000);
    const ys = xs.map((x) => 5 + Math.sin(1000 * x));

    expect(projectGraph({ xs, ys }, SQUARE_PANE).flat().length).toBeLessThan(
      2.1 * SQUARE_PANE.width,
    );
  });

  it('keeps a spike of one sample', () => {
    const xs = range(20_000).map((index) => index / 2000);
    const ys = xs.map((_, index) => (index === 7777 ? 9 : 1));

    const points = projectGraph({ xs, ys }, SQUARE_PANE).flat();

    expect(Math.min(...points.map(({ y }) => y))).toBe(10);
  });
});

describe('projectParametricCurve', () => {
  it('follows a curve that turns back', () => {
    const polylines = projectParametricCurve({ xs: [1, 5, 1], ys: [1, 5, 9] }, SQUARE_PANE);

    expect(formatPath(polylines)).toBe('M10 90L50 50L10 10');
  });

  it('merges samples on a straight line, and keeps the last', () => {
    const polylines = projectParametricCurve(
      { xs: [1, 1.01, 1.02, 1.03], ys: [1, 1, 1, 1] },
      SQUARE_PANE,
    );

    expect(formatPath(polylines)).toBe('M10 90L10.3 90');
  });

  it('keeps the tip of a curve that turns back along itself', () => {
    const polylines = projectParametricCurve({ xs: [1, 1.2, 1.1], ys: [1, 1, 1] }, SQUARE_PANE);

    expect(formatPath(polylines)).toBe('M10 90L12 90L11 90');
  });

  it('never leaves the pane, whatever the samples', () => {
    const coordinate = fc.oneof(
      fc.double(),
      fc.double({ min: -20, max: 30 }),
      fc.integer({ min: -5, max: 15 }),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(coordinate, coordinate)), (samples) => {
        const curve = { xs: samples.map(([x]) => x), ys: samples.map(([, y]) => y) };
        return projectParametricCurve(curve, SQUARE_PANE)
          .flat()
          .every((point) => containsPoint(SQUARE_PANE, point));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('breaks a path at a point that is not finite', () => {
  const points = [1, 2, NaN, 4, 5].map((y, x) => ({ x, y }));

  expect(formatPath([points])).toBe('M0 1L1 2M3 4L4 5');
});
