import fc from 'fast-check';

import { completeRowArbitrary } from '@/tests/support/completeRowArbitrary';
import { parseText } from '@/tests/support/parseText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { createLongSum } from '@/tests/support/reportFixtures';
import { typeKeys } from '@/tests/support/typeKeys';

import { breakIntoLines, measureRow } from './lineBreaking';

it.each([
  ['after an operator', ['1 2 +', '3 4 −', '5 6']],
  ['a product between its brackets', ['( s + 1 )', '( s + 2 )']],
  ['after an exponent, not before it', ['( s + 1 ) x²', '( s + 2 )']],
  ['before a sign, not after it', ['1 2 ×', '− 3 4']],
  ['outside a number', ['1 . 5 EXP − 1 2 +', '3 4 5 6']],
  ['outside a phasor', ['1 0 ∠ 3 0 +', '1 2 3 4']],
])('breaks %s', (_, expectedKeys) => {
  const { row } = typeKeys(expectedKeys.join(' '));

  expect(breakIntoLines(row, 1)).toEqual(expectedKeys.map((keys) => typeKeys(keys).row));
});

it('keeps a row that fits on one line', () => {
  const row = parseText('1+2*3');

  expect(breakIntoLines(row, 20)).toEqual([row]);
});

it('makes no line wider than maxWidth', () => {
  const lines = breakIntoLines(parseText(createLongSum(60)), 20);

  expect(Math.max(...lines.map(measureRow))).toBeLessThanOrEqual(20);
});

it('keeps every node, in order', () => {
  fc.assert(
    fc.property(completeRowArbitrary, (row) => {
      expect(breakIntoLines(row, 5).flat()).toEqual(row);
    }),
    PROPERTY_OPTIONS,
  );
});
