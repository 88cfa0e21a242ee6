import { addReals, snapToInteger } from './roundoff';

it('cancels a sum that leaves a few ulps', () => {
  expect(addReals(0.1 + 0.2, -0.3)).toBe(0);
});

it.each([
  [9007199254740991, -9007199254740990, 1],
  [1 + 2 ** -40, -1, 2 ** -40],
  [0, 1e-20, 1e-20],
])('keeps the small true sum of %p and %p', (a, b, expected) => {
  expect(addReals(a, b)).toBe(expected);
});

it('snaps a value within a few ulps of an integer', () => {
  expect(snapToInteger(0.3 / 0.1)).toBe(3);
});

it.each([1e-20, 3 + 1e-13, 1e15 + 0.25])('does not snap %p', (x) => {
  expect(snapToInteger(x)).toBe(x);
});
