import { createWorkspace } from '@/tests/support/createWorkspace';
import { parseText } from '@/tests/support/parseText';
import { pasteWorkspace } from '@/tests/support/pasteWorkspace';

import { findVariable, listSliders } from '../variables/variable';

function pasteSlider(line: string, workspace?) {
  return listSliders(pasteWorkspace(`${line}\n2*a`, workspace).variables)[0];
}

it.each([
  ['a = 2', { value: 2, min: 0, max: 10, scale: 'linear', isRangeTyped: false }],
  ['a = -0.5', { value: -0.5, min: -5, max: 0, scale: 'linear' }],
  ['a = 4.7k', { value: 4700, min: 47, max: 470e3, scale: 'logarithmic' }],
  ['a = 2e-2', { value: 0.02, min: 2e-4, max: 2, scale: 'logarithmic' }],
  ['a = 2 (1 to 3)', { value: 2, min: 1, max: 3, scale: 'linear', isRangeTyped: true }],
  ['a = 2 (1 to 1k, log)', { value: 2, min: 1, max: 1000, scale: 'logarithmic' }],
  ['a = 2 (0 to 10)', { isRangeTyped: false }],
  ['a = 50 (0 to 10)', { value: 50, min: 0, max: 500 }],
])('makes a slider of %s', (line, expected) => {
  expect(pasteSlider(line)).toMatchObject(expected);
});

it('keeps a typed range that holds the pasted value', () => {
  const workspace = createWorkspace('a+', {
    a: { value: 200, min: 100, max: 1e6, isRangeTyped: true },
  });

  expect(pasteSlider('a = 4.7k', workspace)).toMatchObject({ value: 4700, min: 100, max: 1e6 });
});

it.each(['3+4j', '1/3', '2*pi'])('makes a formula of %s', (text) => {
  const { variables } = pasteWorkspace(`a = ${text}\n2*a`);

  expect(variables).toEqual([{ kind: 'formula', symbolId: 'a', row: parseText(text) }]);
});

it('keeps a formula that the text only typesets differently', () => {
  const workspace = createWorkspace('C+', {}, { C: '2×a' });

  const { variables } = pasteWorkspace('C\nC = 2*a', workspace);

  expect(findVariable(variables, 'C').row).toEqual(parseText('2×a'));
});

describe.each([
  [
    'MATLAB',
    '%',
    [
      "s = tf('s');",
      'R = 2.2e3;',
      'gain = 5',
      'den = [1 200 R];',
      'G = tf(gain, den)',
      'T = feedback(G, 1);',
      'bode(T)',
    ],
  ],
  [
    'Python',
    '#',
    [
      'import numpy as np',
      'f = 50',
      'R, L = 10, 0.2',
      'Z = R + 2j * np.pi * f * L',
      'abs(Z)',
      'print(Z)',
    ],
  ],
])('a %s script gives the same workspace', (_language, commentMark, lines) => {
  const script = lines.join('\n');

  it.each([
    ['CRLF line ends', `${lines.join('\r\n')}\r\n`],
    ['blank lines', `\n${lines.join('\n\n \n')}\n`],
    ['tabs', `\t${script.replaceAll(' ', '\t').replaceAll('\n', '\t\n\t')}`],
    ['wide gaps', script.replaceAll(' ', '    ')],
    ['trailing spaces', lines.join('   \n')],
    ['a byte-order mark', `\uFEFF${script}`],
    ['no-break spaces', script.replaceAll(' ', '\u00A0')],
    ['comment lines', lines.map((line) => `${commentMark} Note: x = (1, it's\n${line}`).join('\n')],
    ['one-word comments', lines.map((line) => `${line} ${commentMark} ohms`).join('\n')],
    [
      'comments that name a variable',
      lines.map((line) => `${line}  ${commentMark} gain`).join('\n'),
    ],
    [
      'comments with code',
      lines.map((line) => `${line} ${commentMark} was 3; see \\ref{a} ...`).join('\n'),
    ],
  ])('with %s', (_title, text) => {
    expect(pasteWorkspace(text)).toEqual(pasteWorkspace(script));
  });
});
