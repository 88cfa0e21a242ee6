import { formatWithPrefix } from './siPrefix';

it.each([
  [0, '0'],
  [0.5, '0.5'],
  [0.01, '0.01'],
  [0.005, '5m'],
  [999, '999'],
  [999.99, '1k'],
  [4700, '4.7k'],
  [-2.2e-6, '−2.2µ'],
  [1e-7, '100n'],
  [1e-18, '1e−18'],
  [1e15, '1e15'],
  [Infinity, '∞'],
])('writes %p as %s', (value, expected) => {
  expect(formatWithPrefix(value, 4)).toBe(expected);
});
