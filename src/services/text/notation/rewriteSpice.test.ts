import { serializePastedText } from '@/tests/support/pasteText';

it.each([
  ['1M', '1{m}'],
  ['1Meg', '1{M}'],
  ['100N', '100{n}'],
  ['4K7', '4.7{k}'],
  ['10uF', '10{µ}'],
  ['2F', '2E−15'],
  ['1g', '1{G}'],
])('reads the suffix of %s as SPICE does', (text, expected) => {
  expect(serializePastedText(`Laplace=s*${text}`)).toBe(`s×${expected}`);
});

it('reads the parameters and the Laplace source of a netlist', () => {
  const netlist = [
    '* low-pass filter',
    '.param R=10K C=100n ; values',
    'E1 2 0 LAPLACE {V(1)} = {1/(1+S*{R}*C)}',
    '.ac dec 10 1 1meg',
    '.end',
  ].join('\n');

  expect(serializePastedText(netlist)).toBe('[1/1+sRC]; R = 10{k}; C = 100{n}');
});
