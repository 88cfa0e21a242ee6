import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { createTestPlot, SQUARE_PANE } from '@/tests/support/plotFixtures';

import { getPointerMotion, getLayerTransform, moveViewport } from './viewportMotion';
import { getCenter, getSpan } from '../../math/interval';
import { createPanes, projectPoint, layoutLayers } from '../pane';

function createPointers(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

describe('getPointerMotion', () => {
  it.each([
    ['does not scale with one pointer', [[0, 0]], [[90, 90]], [1, 1]],
    [
      'scales x alone in a level pinch',
      [
        [0, 0],
        [100, 2],
      ],
      [
        [0, 0],
        [200, 20],
      ],
      [2, 1],
    ],
    [
      'scales y alone in an upright pinch',
      [
        [0, 0],
        [5, 200],
      ],
      [
        [0, 0],
        [0, 100],
      ],
      [1, 0.5],
    ],
    [
      'scales each axis by its own spread',
      [
        [0, 0],
        [50, 50],
      ],
      [
        [0, 0],
        [100, 150],
      ],
      [2, 3],
    ],
  ])('%s', (_title, start, end, [xScale, yScale]) => {
    expect(getPointerMotion(createPointers(...start), createPointers(...end), false)).toMatchObject(
      {
        xScale,
        yScale,
      },
    );
  });

  it('scales both axes alike on equal scales', () => {
    const motion = getPointerMotion(
      createPointers([0, 0], [100, 0]),
      createPointers([0, 0], [200, 0]),
      true,
    );

    expect(motion).toMatchObject({ xScale: 2, yScale: 2 });
  });
});

describe('moveViewport', () => {
  const { geometry } = createTestPlot(['1/(s+1)']);
  const point = { x: 150, y: 100 };

  function applyMotion(motion, target = geometry) {
    return moveViewport(
      target.viewport,
      { from: point, to: point, xScale: 1, yScale: 1, ...motion },
      0,
      target,
    );
  }

  it('keeps the plot point under the pointers', () => {
    const plotPoint = { x: 1, y: -20 };
    const from = projectPoint(geometry.panes[0], plotPoint);

    const [pane] = createPanes(geometry.panes, applyMotion({ from, xScale: 3, yScale: 2 }));

    expectCloseTo(projectPoint(pane, plotPoint).x, point.x, { absolute: 1e-9 });
    expectCloseTo(projectPoint(pane, plotPoint).y, point.y, { absolute: 1e-9 });
  });

  it('leaves the y range of the other pane', () => {
    expect(applyMotion({ yScale: 2 }).yRanges[1]).toBe(geometry.viewport.yRanges[1]);
  });

  it('stops a vertical pan while the trace is still in view', () => {
    expect(applyMotion({ to: { x: 150, y: 1e6 } }).yRanges[0].min).toBeLessThan(-20);
  });

  it('stops a horizontal pan at the end of the frequency axis', () => {
    expectCloseTo(getCenter(applyMotion({ to: { x: 1e6, y: 100 } }).xRange), -12, {
      absolute: 1e-9,
    });
  });

  it.each([
    [1e20, 1e-6],
    [1e-20, 30],
  ])('limits a zoom of %d to a span of %d decades', (xScale, expected) => {
    expectCloseTo(getSpan(applyMotion({ xScale }).xRange), expected, { relative: 1e-6 });
  });

  it('keeps equal scales at the zoom limit', () => {
    const nyquist = createTestPlot(['10/(s+1)^3'], { frequencyViewId: 'nyquist' }).geometry;

    const { xRange, yRanges } = applyMotion({ xScale: 1e-9, yScale: 1e-9 }, nyquist);

    const { width, height } = nyquist.panes[0];
    expectCloseTo(getSpan(xRange) / getSpan(yRanges[0]), width / height, { relative: 1e-9 });
  });
});

describe('getLayerTransform', () => {
  const layers = layoutLayers(SQUARE_PANE);

  it('is the identity without a viewport', () => {
    expect(getLayerTransform(layers.curves, SQUARE_PANE, null)).toEqual([
      { translateX: 0 },
      { translateY: 0 },
      { scaleX: 1 },
      { scaleY: 1 },
    ]);
  });

  it('stretches the top right quarter over the pane', () => {
    const upperHalf = { min: 5, max: 10 };

    expect(
      getLayerTransform(layers.curves, SQUARE_PANE, { xRange: upperHalf, yRanges: [upperHalf] }),
    ).toEqual([{ translateX: -50 }, { translateY: 50 }, { scaleX: 2 }, { scaleY: 2 }]);
  });

  it('moves the x labels along x alone', () => {
    const shiftedRange = { min: 2, max: 12 };

    const transform = getLayerTransform(layers.xLabels, SQUARE_PANE, {
      xRange: shiftedRange,
      yRanges: [shiftedRange],
    });

    expect(transform).toEqual([
      { translateX: -20 },
      { translateY: 0 },
      { scaleX: 1 },
      { scaleY: 1 },
    ]);
  });
});
