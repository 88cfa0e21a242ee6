import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { getUnitPhasor } from './angles';

it.each([
  [Math.PI / 2, 'rad', { re: 0, im: 1 }],
  [-3 * Math.PI, 'rad', { re: -1, im: 0 }],
  [1e6 * Math.PI, 'rad', { re: 1, im: 0 }],
  [270, 'deg', { re: 0, im: -1 }],
  [360e12 + 90, 'deg', { re: 0, im: 1 }],
])('is exact at the quarter turn %p %s', (angle, unit, expected) => {
  expectCloseTo(getUnitPhasor(angle, unit), expected, { absolute: 0 });
});

it.each([1e-20, Math.PI + 1e-13, 1e22])('does not snap the angle %p', (angle) => {
  expect(getUnitPhasor(angle, 'rad').im).toBe(Math.sin(angle));
});

it('reduces a huge angle in degrees exactly', () => {
  expect(getUnitPhasor(1e20, 'deg')).toEqual(getUnitPhasor(280, 'deg'));
});
