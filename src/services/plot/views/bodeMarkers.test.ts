import fc from 'fast-check';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { createTestPlot, PLOT_PROPERTY_OPTIONS } from '@/tests/support/plotFixtures';
import { parsePath } from '@/tests/support/plotPaths';

import { drawForeground } from '../drawLayers';
import { getDistance } from '../paths/polylines';

/** Four decades beyond every corner of `loopArbitrary`. */
const WIDE_RANGES = { xRange: { min: -6, max: 6 }, typedYRanges: [null, null] };

function drawPaths(text) {
  const options = { hasAsymptotes: true, viewports: { bode: WIDE_RANGES } };
  const { view, panes, traces } = createTestPlot([text], options);
  const shapes = drawForeground(view, panes, traces[0], null).flat();
  return Object.fromEntries(shapes.map(({ id, d }) => [id, parsePath(d).flat()]));
}

it.each(['magnitude', 'phase'])(
  'the drawn %s asymptote meets the curve far from every corner',
  (name) => {
    fc.assert(
      fc.property(loopArbitrary, fc.constantFrom(0, -1), (text, endIndex) => {
        const paths = drawPaths(text);

        const ends = [`${name}-asymptote`, `${name}-trace-1`].map((id) => paths[id].at(endIndex));

        expectCloseTo(getDistance(...ends), 0, { absolute: 0.2 });
      }),
      PLOT_PROPERTY_OPTIONS,
    );
  },
);

it('draws no asymptotes for an H that is not rational', () => {
  expect(Object.keys(drawPaths('1/sqrt(s+1)'))).toEqual(['magnitude-trace-1', 'phase-trace-1']);
});
