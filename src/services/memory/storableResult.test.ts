import { evaluateText } from '@/tests/support/evaluateText';

import { getStorableResult } from './storableResult';

const ERROR = { message: 'A number has two decimal points', path: [0] };

describe('getStorableResult', () => {
  it('returns a finite complex value', () => {
    expect(getStorableResult(evaluateText('3+4j'))).toEqual({
      status: 'available',
      value: { re: '3', im: '4', error: '0' },
    });
  });

  it.each([
    ['Calculate a result first, then store it.', { status: 'empty' }],
    ['Finish the expression to store its result.', { status: 'incomplete', error: ERROR }],
    [`No result to store. ${ERROR.message}`, { status: 'error', error: ERROR }],
    ['Press = to calculate the result first.', { status: 'overBudget' }],
    ['A plot has no single value to store.', evaluateText('1/s')],
  ])('gives the reason "%s"', (reason, evaluation) => {
    expect(getStorableResult(evaluation)).toEqual({ status: 'unavailable', reason });
  });

  it.each(['1/0', '0/0'])('refuses the non-finite value of %s', (text) => {
    expect(getStorableResult(evaluateText(text))).toEqual({
      status: 'unavailable',
      reason: 'An infinite or undefined result can’t be stored.',
    });
  });
});
