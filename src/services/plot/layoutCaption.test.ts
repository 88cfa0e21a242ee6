import { parseText } from '@/tests/support/parseText';
import { createLongSum } from '@/tests/support/reportFixtures';

import { layoutCaption, layoutFormulaCaption } from './layoutCaption';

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

it.each([
  ['sets a short formula smaller than the expression', 2, [22, 17, false]],
  ['scrolls to a long formula', 40, [11, 11, true]],
])('%s', (_title, termCount, expected) => {
  const formula = { kind: 'formula', symbolId: 'G', row: parseText(createLongSum(termCount)) };

  const layout = layoutFormulaCaption(parseText('G'), [formula], SIZE);

  expect([layout.fontSize, layout.formulaFontSize, layout.isOverflowing]).toEqual(expected);
});
