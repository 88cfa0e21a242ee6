import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { findMaximum } from './extremum';
import { runToCompletion } from '../scheduling/task';

function createSearch(getHeight, points, tolerance) {
  const bracket = points.map((x) => ({ x, height: getHeight(x) }));
  return findMaximum(getHeight, bracket, tolerance);
}

it.each([
  ['a smooth peak', Math.sin, [0, 1, 3], Math.PI / 2],
  ['a corner', (x) => -Math.abs(x - 0.3), [0, 0.5, 2], 0.3],
  ['a pole', (x) => 1 / (x * x - 2), [1, 1.9, 2], Math.SQRT2],
  ['a peak at an end', (x) => x, [0, 1, 1], 1],
  ['a peak beside NaN heights', (x) => -Math.sqrt(x - 1), [0, 1.5, 2], 1],
])('locates %s within the tolerance', (_title, getHeight, points, expected) => {
  const [, best] = runToCompletion(createSearch(getHeight, points, 1e-7));
  expectCloseTo(best.x, expected, { absolute: 1e-7 });
});

it('needs few evaluations for a smooth peak', () => {
  expect([...createSearch(Math.sin, [0, 1, 3], 1e-6)].length).toBeLessThanOrEqual(10);
});

it('ends at the resolution of doubles when the tolerance is 0', () => {
  const [, best] = runToCompletion(createSearch((x) => -Math.abs(x - 1e9), [0, 9e8, 3e9], 0));
  expectCloseTo(best.x, 1e9, { relative: 1e-14 });
});

it('accepts a test of the bracket as its tolerance', () => {
  const isFlat = ([left, best, right]) => best.height - Math.min(left.height, right.height) < 0.01;
  const [, best] = runToCompletion(createSearch(Math.sin, [0, 1, 3], isFlat));
  expect(best.height).toBeGreaterThan(0.99);
});
