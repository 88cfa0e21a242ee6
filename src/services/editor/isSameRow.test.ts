import { typeKeys } from '@/tests/support/typeKeys';

import { isSameRow } from './isSameRow';

it.each([
  ['1 a/b R 1', '1 a/b R 1', true],
  ['1 a/b R 1', '1 a/b R 2', false],
  ['1 a/b 2', '1 a/b 2 3', false],
  ['1 a/b 2', 'atan2 1 → 2', false],
  ['√', '2', false],
])('compares "%s" with "%s" as %s', (leftKeys, rightKeys, expected) => {
  expect(isSameRow(typeKeys(leftKeys).row, typeKeys(rightKeys).row)).toBe(expected);
});
