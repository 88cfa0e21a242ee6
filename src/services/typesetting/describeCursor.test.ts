import { typeKeys } from '@/tests/support/typeKeys';

import { describeCursor } from './describeCursor';

it.each([
  ['1 ←', 'Start of the expression'],
  ['1 +', 'After plus'],
  ['1 a/b', 'Start of the denominator'],
  ['1 a/b 2', 'After 2, in the denominator'],
  ['s x²', 'After squared'],
])('describes the cursor after %s as "%s"', (keys, expected) => {
  expect(describeCursor(typeKeys(keys))).toBe(expected);
});
