import fc from 'fast-check';
import uniq from 'lodash/uniq';

import { createTestPlot } from '@/tests/support/plotFixtures';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { drawAxes } from './drawAxes';
import { createCenteredInterval, widenInterval } from '../../math/interval';
import { createPanes, layoutPanes } from '../pane';
import { estimateLabelWidth, LABEL_FONT_SIZE } from '../paneShapes';

/** Ranges centred within ±`maxCenter`, with spans from 1e−6 to 10^`maxSpanExponent`. */
function createRangeArbitrary(maxCenter, maxSpanExponent) {
  return fc
    .tuple(
      fc.integer({ min: -1e6, max: 1e6 }),
      fc.integer({ min: -600, max: 100 * maxSpanExponent }),
    )
    .map(([center, exponent]) =>
      widenInterval(createCenteredInterval((maxCenter * center) / 1e6, 10 ** (exponent / 100))),
    );
}

const sizeArbitrary = fc.record({
  width: fc.integer({ min: 300, max: 800 }),
  height: fc.integer({ min: 252, max: 900 }),
});

describe.each([
  ['Bode', '1/(s+1)', createRangeArbitrary(14, 1.5)],
  ['time', 't', createRangeArbitrary(1e4, 7)],
])('the labels of the %s view, at any zoom', (_title, text, xRangeArbitrary) => {
  const { view } = createTestPlot([text]);

  /** Calls `expectLabels` with the tick labels of each axis. */
  function checkEveryAxis(expectLabels) {
    fc.assert(
      fc.property(
        sizeArbitrary,
        xRangeArbitrary,
        createRangeArbitrary(1e3, 6),
        (size, xRange, yRange) => {
          const panes = createPanes(layoutPanes(size, view.yAxes.length), {
            xRange,
            yRanges: [yRange, yRange],
          });
          const { xLabels, yLabels } = drawAxes(view, panes);
          expectLabels(xLabels, 'x');
          for (const labels of yLabels) expectLabels(labels, 'y');
        },
      ),
      PROPERTY_OPTIONS,
    );
  }

  it('number at least two', () => {
    checkEveryAxis((labels) => expect(labels.length).toBeGreaterThanOrEqual(2));
  });

  it('are distinct', () => {
    checkEveryAxis((labels) => {
      const texts = labels.map((label) => label.text);
      expect(texts).toEqual(uniq(texts));
    });
  });

  it('start within the canvas', () => {
    checkEveryAxis((labels, axis) => {
      for (const { x, text } of labels) {
        expect(x).toBeGreaterThanOrEqual(estimateLabelWidth(text) / (axis === 'x' ? 2 : 1));
      }
    });
  });

  it('do not overlap', () => {
    checkEveryAxis((labels, axis) => {
      labels.slice(1).forEach((label, index) => {
        const previous = labels[index];
        const minDistance =
          axis === 'x' ? estimateLabelWidth(label.text + previous.text) / 2 : LABEL_FONT_SIZE;
        expect(Math.hypot(label.x - previous.x, label.y - previous.y)).toBeGreaterThan(minDistance);
      });
    });
  });
});

it('labels every second tick when even the sparsest ticks would overlap', () => {
  const viewport = { xRange: { min: -0.01005, max: -0.00995 }, yRanges: [{ min: 0, max: 1 }] };
  const panes = createPanes(layoutPanes({ width: 300, height: 230 }, 1), viewport);

  const { xLabels } = drawAxes(createTestPlot(['t']).view, panes);

  expect(xLabels.map(({ text }) => text)).toEqual(['−0.01004', '−0.01', '−0.00996']);
});
