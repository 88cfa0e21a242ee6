import { parseText } from '@/tests/support/parseText';
import { createLongSum } from '@/tests/support/reportFixtures';

import { abbreviateRow, generateUnusedSymbols } from './abbreviateRow';
import { formatExpressionText } from '../text/formatExpressionText';

const MAX_WIDTH = 20;
const SUM = createLongSum(12);

function abbreviateText(text) {
  const row = parseText(text);
  const { mainRow, abbreviations } = abbreviateRow(row, MAX_WIDTH, generateUnusedSymbols([row]));
  return [
    formatExpressionText(mainRow),
    ...abbreviations.map(
      ({ symbol, definition }) =>
        `${formatExpressionText([symbol])} = ${formatExpressionText(definition)}`,
    ),
  ];
}

it.each([
  ['a fraction that fits', '1/(s+1)'],
  ['a sum that can be broken into lines', SUM],
])('keeps %s', (_, text) => {
  expect(abbreviateText(text)).toEqual([text]);
});

it('names both parts of a wide fraction', () => {
  expect(abbreviateText(`(${SUM})/(s+${SUM})`)).toEqual([
    'A_1/A_2',
    `A_1 = ${SUM}`,
    `A_2 = s+${SUM}`,
  ]);
});

it('keeps the narrow part of a wide fraction', () => {
  expect(abbreviateText(`K/(${SUM})`)).toEqual(['K/A_1', `A_1 = ${SUM}`]);
});

it('names the argument of a wide function call', () => {
  expect(abbreviateText(`ln(${SUM})`)).toEqual(['ln(A_1)', `A_1 = ${SUM}`]);
});

it('abbreviates inside a definition', () => {
  expect(abbreviateText(`1/(1+sqrt(${SUM}))`)).toEqual([
    '1/A_1',
    'A_1 = 1+sqrt(A_2)',
    `A_2 = ${SUM}`,
  ]);
});

it('skips the name of a parameter', () => {
  expect(abbreviateText(`A_1/(${SUM})`)).toEqual(['A_1/A_2', `A_2 = ${SUM}`]);
});
