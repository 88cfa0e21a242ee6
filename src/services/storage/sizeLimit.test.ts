import { getByteLength, takeWithinBytes } from './sizeLimit';

it('counts UTF-8 bytes', () => {
  expect(getByteLength('aω−')).toBe(6);
});

it.each([
  [10, [11, 22, 33]],
  [9, [11, 22]],
  [3, []],
])('takes the items whose JSON array fits %i bytes', (maxBytes, expected) => {
  expect(takeWithinBytes([11, 22, 33], maxBytes)).toEqual(expected);
});
