import { parseText } from '@/tests/support/parseText';
import { createFormulas } from '@/tests/support/resolveText';
import { typeKeys } from '@/tests/support/typeKeys';

import { listFreeSymbols } from './freeSymbols';
import { NO_FORMULAS } from './nodes';

it.each([
  ['once each, by first appearance', 'b*a+b', {}, ['b', 'a']],
  ['with their subscripts', 'R_1+R_2+ω_n', {}, ['R_1', 'R_2', 'ω_n']],
  ['without a bound variable', 'integral(a*x,x,0,1)', {}, ['a']],
  ['with a bound letter that is free in a limit', 'integral(x,x,0,x)', {}, ['x']],
  ['through formulas', 'F', { F: 'G+a', G: 'b' }, ['F', 'G', 'b', 'a']],
  [
    'without a letter of a formula that a template binds',
    'integral(F,x,0,1)',
    { F: 'a*x' },
    ['F', 'a'],
  ],
  ['through a cycle', 'F', { F: 'G', G: 'F+a' }, ['F', 'G', 'a']],
])('lists symbols %s', (_title, text, formulas, expected) => {
  expect(listFreeSymbols(parseText(text), createFormulas(formulas))).toEqual(expected);
});

it('lists every symbol of a cycle from each of its formulas', () => {
  const formulas = createFormulas({ F: 'a+G', G: 'F' });
  listFreeSymbols(parseText('F'), formulas);
  expect(listFreeSymbols(parseText('G'), formulas)).toEqual(['G', 'F', 'a']);
});

it('lists the symbols of an unfinished row', () => {
  expect(listFreeSymbols(typeKeys('a + b a/b').row, NO_FORMULAS)).toEqual(['a', 'b']);
});
