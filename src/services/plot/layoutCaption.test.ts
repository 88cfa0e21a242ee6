import { parseText } from '@/tests/support/parseText';
import { createLongSum } from '@/tests/support/reportFixtures';

import { layoutCaption } from './layoutCaption';

const SIZE = { width: 328, height: 42 };

it.each([
  ['keeps a short expression at full size', 3, 2, [1, 22, false]],
  ['breaks a long expression instead of shrinking it further', 16, 2, [2, 14, false]],
  ['scrolls where there is no room for a second line', 16, 1, [1, 11, true]],
  ['scrolls an expression that two lines cannot hold', 40, 2, [1, 11, true]],
])('%s', (_title, termCount, maxLineCount, expected) => {
  const row = parseText(createLongSum(termCount));

  const { lines, fontSize, isOverflowing } = layoutCaption(row, SIZE, maxLineCount);

  expect([lines.length, fontSize, isOverflowing]).toEqual(expected);
});
