import { parseText } from '@/tests/support/parseText';
import { typeKeys } from '@/tests/support/typeKeys';

import { listParameters } from './listParameters';

it.each([
  ['once each, by first appearance', 'b*a+b', ['b', 'a']],
  ['without reserved letters and constants', 'j*e*pi*s*const(c)*k', ['k']],
  ['with their subscripts', 'R_1+R_2+ω_n', ['R_1', 'R_2', 'ω_n']],
  ['without a bound variable', 'integral(a*x,x,0,1)', ['a']],
  ['with a bound letter that is free in a limit', 'integral(x,x,0,x)', ['x']],
])('lists parameters %s', (_title, text, expected) => {
  expect(listParameters(parseText(text))).toEqual(expected);
});

it('lists the parameters of an unfinished row', () => {
  expect(listParameters(typeKeys('a + b a/b').row)).toEqual(['a', 'b']);
});
