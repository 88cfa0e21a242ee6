import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { getUnitPhasor, RADIANS_PER_DEGREE } from './angles';

it.each([
  [Math.PI / 2, { re: 0, im: 1 }],
  [-3 * Math.PI, { re: -1, im: 0 }],
  [1e6 * Math.PI, { re: 1, im: 0 }],
  [270 * RADIANS_PER_DEGREE, { re: 0, im: -1 }],
])('is exact at the quarter turn %p', (angle, expected) => {
  expectCloseTo(getUnitPhasor(angle), expected, { absolute: 0 });
});

it.each([1e-20, Math.PI + 1e-13, 1e22])('does not snap the angle %p', (angle) => {
  expect(getUnitPhasor(angle).im).toBe(Math.sin(angle));
});
