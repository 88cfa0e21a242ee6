import { createFormulas } from '@/tests/support/resolveText';
import { typeKeys } from '@/tests/support/typeKeys';

import { deriveProductDots } from './formulaCalls';
import { NO_FORMULAS } from './nodes';

const FORMULAS = createFormulas({ C: '1/s', Z: '3+4j' });

it.each([
  ['C ( s + 1 )', true],
  ['C ( 2 )', true],
  ['Z ( s )', true],
  ['C ( s )', undefined],
  ['C ( s', undefined],
  ['K ( s + 1 )', undefined],
])('sets hasProductDot in %s to %s', (keys, expected) => {
  expect(deriveProductDots(typeKeys(keys).row, FORMULAS)[1].hasProductDot).toBe(expected);
});

it('removes the dot when the letter loses its formula', () => {
  const { row } = typeKeys('√ C ( 2 )');
  expect(deriveProductDots(deriveProductDots(row, FORMULAS), NO_FORMULAS)).toEqual(row);
});

it('returns a row that is up to date as it is', () => {
  const row = deriveProductDots(typeKeys('√ C ( 2 )').row, FORMULAS);
  expect(deriveProductDots(row, FORMULAS)).toBe(row);
});
