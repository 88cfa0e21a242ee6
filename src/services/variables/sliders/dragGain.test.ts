import { getDragGain } from './dragGain';

it.each([
  [0, 1],
  [30, 1],
  [60, 0.25],
  [-60, 0.25],
  [400, 0.1],
])('at %d pt from the track the gain is %d', (verticalDistance, expected) => {
  expect(getDragGain(verticalDistance)).toBe(expected);
});
