import { getPasteError, serializePastedText } from '@/tests/support/pasteText';

it.each([
  ['G = tf([1 2],[1 0 -3 1e-3]);', '[s+2/s^[3]−3s+1E−3]'],
  ['tf(wn^2,[1 2*zeta*wn wn^2])', '[ω_[n]^[2]/s^[2]+2ζω_[n]s+ω_[n]^[2]]'],
  ['tf(K,[-1 a+b 0])', '[K/−s^[2]+(a+b)s]'],
  ['ct.tf([1], [1, 2, 10])', '[1/s^[2]+2s+10]'],
  ['signal.lti([1], [1, 1])', '[1/s+1]'],
  ['TransferFunction(array([1, 2]), array([ 1,  2, 10]))', '[s+2/s^[2]+2s+10]'],
  ['zpk([-1],[0 -2 3],5)', '[5(s+1)/s(s+2)(s−3)]'],
  ['zpk([],[-1+2i -1-2i],10)', '[10/(s−(−1+2j))(s−(−1−2j))]'],
])('reads %s as %s', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it.each([
  ['tf(num,den)', 'coefficients “num”'],
  ['tf(b,a)', 'coefficients “a”'],
  ['zpk(z,p,k)', 'coefficients “p”'],
  ['tf(1,[1 a + b])', 'coefficients “[1 a + b]”'],
  ['tf(1,[1 2, 3])', 'coefficients “[1 2, 3]”'],
  ['tf(1,[1 2],0.1)', 'arguments of “tf”'],
  ['tf(1,conv([1 1],[1 2]))', 'arguments of “tf”'],
])('refuses %s', (text, expected) => {
  expect(getPasteError(text)).toContain(expected);
});
