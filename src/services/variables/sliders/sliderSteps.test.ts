import { parseText } from '@/tests/support/parseText';

import { DEFAULT_SLIDER_RANGE } from './sliderRange';
import { getIntegerAtFraction, isSumLimit } from './sliderSteps';

const FORMULAS = new Map([
  ['F', parseText('sum(n,n,1,N)')],
  ['M', parseText('2*N')],
]);

describe('isSumLimit', () => {
  it.each(['sum(n,n,1,N)', 'sum(n,n,-N,0)', '1/sum(n,n,0,N-1)', '2*F', 'sum(n,n,1,M)'])(
    'holds for N in %s',
    (text) => {
      expect(isSumLimit('N', parseText(text), FORMULAS)).toBe(true);
    },
  );

  it.each(['2*N', 'sum(n*N,n,1,9)', 'integral(x,x,0,N)', 'sum(n,n,1,floor(10*N))'])(
    'does not hold for N in %s',
    (text) => {
      expect(isSumLimit('N', parseText(text), FORMULAS)).toBe(false);
    },
  );
});

it.each([
  [0, 10, 0.37, 4],
  [0.2, 9.7, 0, 1],
  [0.2, 9.7, 1, 9],
])('rounds a drag from %d to %d at the fraction %d to %d', (min, max, fraction, expected) => {
  expect(getIntegerAtFraction({ ...DEFAULT_SLIDER_RANGE, min, max }, fraction)).toBe(expected);
});
