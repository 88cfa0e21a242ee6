import { createComplex, UNDEFINED } from './complex';
import { computeCeil, computeFloor, computeRound, computeUnitStep } from './stepFunctions';

it.each([
  ['floor', computeFloor, 0.3 / 0.1, 3],
  ['ceil', computeCeil, 0.1 * 3 * 10, 3],
  ['round', computeRound, 1.005 * 100, 101],
])('%s ignores roundoff beside a step', (_name, compute, x, expected) => {
  expect(compute(createComplex(x)).re).toBe(expected);
});

it('keeps a typed fraction of a large number', () => {
  expect(computeFloor(createComplex(1e15 + 0.75)).re).toBe(1e15);
});

it.each([
  [2.5, 3],
  [-2.5, -3],
])('rounds %p away from zero', (x, expected) => {
  expect(computeRound(createComplex(x)).re).toBe(expected);
});

it.each([
  [-1e-300, 0],
  [0, 1],
])('u(%p) is %p', (x, expected) => {
  expect(computeUnitStep(createComplex(x)).re).toBe(expected);
});

it('leaves the unit step of an undefined value undefined', () => {
  expect(computeUnitStep(UNDEFINED)).toEqual(UNDEFINED);
});
