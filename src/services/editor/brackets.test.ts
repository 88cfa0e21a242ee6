import { typeKeys } from '@/tests/support/typeKeys';

import { balanceBrackets, matchBrackets } from './brackets';

describe('matchBrackets', () => {
  it('lists an inner pair before the pair around it', () => {
    expect(matchBrackets(typeKeys('( sin 1 ) )').row)).toEqual([
      { openIndex: 1, closeIndex: 3 },
      { openIndex: 0, closeIndex: 4 },
    ]);
  });

  it('reports a missing partner as null', () => {
    expect(matchBrackets(typeKeys('1 ) ( (').row)).toEqual([
      { openIndex: null, closeIndex: 1 },
      { openIndex: 3, closeIndex: null },
      { openIndex: 2, closeIndex: null },
    ]);
  });
});

describe('balanceBrackets', () => {
  it('adds the missing partners at the edges of the row', () => {
    expect(balanceBrackets(typeKeys('1 ) sin 2').row)).toEqual(typeKeys('( 1 ) sin 2 )').row);
  });
});
