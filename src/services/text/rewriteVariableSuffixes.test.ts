import { serializePastedText } from '@/tests/support/pasteText';

it.each([
  ['Ls+R', 'Ls+R'],
  ['K*s/(Ts+1)', '[Ks/Ts+1]'],
  ['M*s^2+Bs+K', 'Ms^[2]+Bs+K'],
  ['K/(s(Ts+1))', '[K/s(Ts+1)]'],
  ['At+B*t^2', 'At+Bt^[2]'],
])('reads the s or t after a capital in %s as a factor', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it.each([
  ['exp(-s*Ts)', 'e^[−sT_[s]]'],
  ['Ts/(Ts*s+1)', '[T_[s]/T_[s]s+1]'],
  ['Ls*C*s^2', 'L_[s]Cs^[2]'],
  ['L*s+Rs', 'Ls+R_[s]'],
  ['Kt/(J*s+b)', '[K_[t]/Js+b]'],
])('reads the s or t after a capital in %s as a subscript', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});
