import { parseText } from '@/tests/support/parseText';
import { getPasteError, serializePastedText } from '@/tests/support/pasteText';

import { TEMPLATE_NAMES, TEMPLATES } from '../../editor/templates';
import { formatExpressionText } from '../formatExpressionText';

it.each(TEMPLATE_NAMES)('copies the example of the %s template as it was pasted', (name) => {
  const { exampleText } = TEMPLATES[name];

  expect(formatExpressionText(parseText(exampleText))).toBe(exampleText);
});

it.each(['inf', 'Inf', '∞', 'Infinity', 'oo', 'np.inf', 'sp.oo', '\\infty'])(
  'reads %s as infinity',
  (text) => {
    expect(parseText(text)).toEqual([{ type: 'infinity' }]);
  },
);

it.each([
  '\\int_0^\\infty e^{-x}\\,\\mathrm{d}x',
  '∫₀^∞ e^(−x) dx',
  'integral(@(x) exp(-x), 0, Inf)',
  'int(exp(-x), x, 0, inf)',
])('reads %s as an integral', (text) => {
  expect(parseText(text)).toEqual(parseText('integral(e^(-x),x,0,inf)'));
});

it.each([
  ['\\int_0^1 \\frac{dx}{1+x}', 'integral[0,1,[1/1+x],x]'],
  ['\\int_0^1\\int_0^{2\\pi} xy\\,dy\\,dx', 'integral[0,1,integral[0,2π,xy,y],x]'],
  ['\\sum_{n=1}^{N} \\frac{1}{2n-1}', 'sum[n,1,N,[1/2n−1]]'],
  ['\\sum_{i=1}^{10} i^2 + 1', 'sum[i,1,10,i^[2]]+1'],
  ['Σ_(k=0)^5 2^-k', 'sum[k,0,5,2^[−k]]'],
  ['symsum(k^2, k, 1, 10)', 'sum[k,1,10,k^[2]]'],
  ['\\sum_{i=1}^{5} 2i', 'sum[i,1,5,2i]'],
  ['sum(n,n,1,3)^2', '(sum[n,1,3,n])^[2]'],
])('reads %s as %s', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it('refuses an integral without limits', () => {
  expect(getPasteError('\\int x\\,dx')).toContain('without its limits');
});
