import { typeKeys } from '@/tests/support/typeKeys';

import { describeRow } from './describeRow';
import { createExactValue } from '../math/decimal/decimalValue';

describe('describeRow', () => {
  it.each([
    ['', 'Empty'],
    ['1 +', '1 plus'],
    ['1 2 . 5 × 3', '12.5 times 3'],
    ['3 EXP − 2', '3 times ten to the minus 2'],
    ['4 . 7 prefix:k ∥ R 1', '4.7 kilo in parallel with R sub 1'],
    ['2 ∠ 3 0', '2 at angle 30 degrees'],
    ['1 a/b s + 1', 'fraction 1 over s plus 1, end fraction'],
    ['1 a/b s → + 1', 'fraction 1 over s, end fraction plus 1'],
    ['1 a/b', 'fraction 1 over blank, end fraction'],
    ['s x²', 's squared'],
    ['2 xʸ 1 0', '2 to the power 10, end power'],
    ['√ − 9', 'square root of minus 9, end root'],
    ['ⁿ√ 3 → 8', 'root 3 of 8, end root'],
    ['sin t )', 'sine open bracket t close bracket'],
    ['log_b 2 → 8', 'log base 2 open bracket 8 close bracket'],
    ['∫ 0 → 1 → x', 'integral from 0 to 1 of x d x, end integral'],
    ['d/dx x → 2', 'derivative with respect to x of x at 2, end derivative'],
  ])('reads "%s" as "%s"', (keys, expected) => {
    expect(describeRow(typeKeys(keys).row)).toBe(expected);
  });

  it('names a constant', () => {
    expect(describeRow([{ type: 'constant', id: 'h' }])).toBe('Planck constant');
  });

  it('reads a recalled value with its label, rounded as it is shown', () => {
    const token = { type: 'recalled', label: 'Ans', value: createExactValue(1 / 3) };
    expect(describeRow([token])).toBe('Ans (0.333333)');
  });
});
