import { serializePastedText } from '@/tests/support/pasteText';

it.each([
  ['3+4*i', '3+4j'],
  ['exp(i*pi)', 'e^[jπ]'],
  ['A*exp(-i*k*z)', 'Ae^[−jkz]'],
  ['cos x + i sin x', 'cos(x)+jsin(x)'],
  ['a+bi', 'a+bj'],
  ['R+i*X', 'R+jX'],
  ['R+i*w*L', 'R+jωL'],
  ['K/(s+1-2*i)', '[K/s+1−2j]'],
  ['i*K*(3+4i)', 'jK(3+4j)'],
])('reads the i of %s as j', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it.each([
  ['i*R', 'iR'],
  ['L*i^2/2', '[Li^[2]/2]'],
  ['V-5*i', 'V−5×i'],
  ['P*(1+i)^n', 'P(1+i)^[n]'],
  ['i*R*exp(-t)', 'iRe^[−t]'],
  ['i*(R+j)', 'i(R+j)'],
  ['vi/2', '[vi/2]'],
  ['integral(i,i,0,1)', 'integral[0,1,i,i]'],
  ['i_*2', 'i×2'],
])('keeps the i of %s as a letter', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});
