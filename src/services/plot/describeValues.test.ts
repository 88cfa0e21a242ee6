import { describeValues } from './describeValues';

it.each([
  [[1, 5, -2, 0], 'y starts at 1 and ends at 0, with a minimum of -2 and a maximum of 5.'],
  [[3, 3], 'y is constant at 3.'],
  [[1, 1e9, NaN, 2], 'y starts at 1 and ends at 2, with breaks where it is not finite.'],
  [[NaN, NaN], 'y has no finite value.'],
])('describes %j', (values, expected) => {
  expect(describeValues('y', values, String)).toBe(expected);
});
