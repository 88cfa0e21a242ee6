import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { createTestPlot } from '@/tests/support/plotFixtures';

import { getSpan } from '../math/interval';

/** Asserts that `range` contains `inner` and lies within `outer`. */
function expectBetween(range, inner, outer) {
  expect(range.min).toBeLessThan(inner[0]);
  expect(range.max).toBeGreaterThan(inner[1]);
  expect(range.min).toBeGreaterThan(outer[0]);
  expect(range.max).toBeLessThan(outer[1]);
}

describe('autoscaling of the top pane', () => {
  it.each([
    ['a resonance at its full height', '1/(s^2+0.002*s+1)', [-200, 53.9], [-230, 80]],
    [
      'a resonance beside a zero on the axis',
      '(s^2+1e4)/(s^2+0.002*s+1)',
      [-30, 133.9],
      [-80, 160],
    ],
    ['a pole on the axis', '1/(s^2+1)', [-200, 30], [-230, 80]],
    ['a notch', '(s^2+1)/(s^2+0.1*s+1)', [-30, 0], [-60, 10]],
    ['an all-pass', '(1-s)/(1+s)', [-10, 10], [-30, 30]],
    ['repeated poles', 'tan(t)', [-4, 4], [-15, 15]],
    ['a single pole', '1/(t-5)', [-1, 1], [-10, 10]],
    ['a pole at the edge', '1/t', [0.1, 1], [-1, 10]],
    ['a narrow pulse', 'exp(-1000*(t-5)^2)', [0, 0.99], [-0.2, 1.2]],
    ['exponential growth', 'exp(t)', [1, 22026], [-2000, 25000]],
    ['both parts of a complex value', 'cos(t)+3*j*sin(t)', [-3, 3], [-4, 4]],
    ['a constant', '5+0*t', [1, 9], [-2, 12]],
    ['zero', '0*t', [-0.5, 0.5], [-2, 2]],
    ['a constant with rounding error', 'sin(t)^2+cos(t)^2', [0.5, 1.5], [-1, 3]],
    ['a small signal', '1e-15*sin(t)', [-1e-15, 1e-15], [-2e-15, 2e-15]],
    ['a ripple on a large value', '1e6+sin(t)', [1e6 - 1, 1e6 + 1], [1e6 - 2, 1e6 + 2]],
  ])('frames %s', (_title, text, inner, outer) => {
    expectBetween(createTestPlot([text]).panes[0].yRange, inner, outer);
  });

  it('frames the overlaid traces too', () => {
    expectBetween(createTestPlot(['sin(t)', '5*sin(t)']).panes[0].yRange, [-5, 5], [-6, 6]);
  });
});

describe('autoscaling of the phase', () => {
  it.each([
    ['the first turn of a delay', '2*exp(-s)/(5*s+1)', [-360, 0], [-720, 90]],
    ['all of a high order', '1/(s+1)^12', [-1080, 0], [-1200, 90]],
    ['a constant', '1/s', [-135, -45], [-200, 20]],
  ])('frames %s', (_title, text, inner, outer) => {
    expectBetween(createTestPlot([text]).panes[1].yRange, inner, outer);
  });
});

describe('the Nyquist viewport', () => {
  const getPane = (text) => createTestPlot([text], { frequencyViewId: 'nyquist' }).panes[0];

  it('has equal scales', () => {
    const { xRange, yRange, width, height } = getPane('10/(s+1)^3');

    expectCloseTo(getSpan(xRange) / width, getSpan(yRange) / height, { relative: 1e-12 });
  });

  it('frames a bounded curve and −1', () => {
    expectBetween(getPane('100/(s+1)').xRange, [-1, 100], [-20, 120]);
  });

  it.each(['40/(s*(s+2))', '1/(s^2+1)', 's+1', '1/sqrt(s)', 'exp(-s)/s'])(
    'frames −1 and the origin for the unbounded %s',
    (text) => {
      expectBetween(getPane(text).xRange, [-1, 0], [-3, 2]);
    },
  );
});
