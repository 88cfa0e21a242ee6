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
  ['tf(1,[1 a + b])', '[1/s+a+b]'],
  ['tf(1,[1 200 -3])', '[1/s^[2]+200s−3]'],
  ['tf(1,[-a+b 1])', '[1/(−a+b)s+1]'],
  ['tf(1,[J*L (J*R)+(L*b) 1])', '[1/JLs^[2]+((JR)+(Lb))s+1]'],
  ['tf([1 0],1)', 's'],
  ['1/tf([1 1],1)', '[1/s+1]'],
  ['tf(1,[1 1])^2', '([1/s+1])^[2]'],
  ['tf(K*[1 2],[1 3]*4)', '[K(s+2)/(s+3)×4]'],
  ['tf(-[1 2],2*conv([1 1],[1 3]))', '[−(s+2)/2(s+1)(s+3)]'],
  ['z = [-1]; p = [0 -2]; zpk(z,p,3)', '[3(s+1)/s(s+2)]'],
  ["tf(5,'InputDelay',2)^2", '(5e^[−2s])^[2]'],
  ['tf(1,conv([1 1],conv([1 0],[1 2])))', '[1/(s+1)s(s+2)]'],
  ['tf(1,poly([0 -1 2]))', '[1/s(s+1)(s−2)]'],
  ['ct.tf(np.array([1., 2.]), np.polymul([1, 1], [1, 3]))', '[s+2/(s+1)(s+3)]'],
  ["tf(3,[8 1],'InputDelay',1.5)", '[3/8s+1]e^[−1.5s]'],
  ['tf(3,[8 1],InputDelay=a+b)', '[3/8s+1]e^[−(a+b)s]'],
  ["zpk([],-1,2,'ioDelay',T)", '[2/s+1]e^[−Ts]'],
  ['G = tf(1,[1 0]); feedback(G,[1])', '[G/1+G]; G = [1/s]'],
  ['feedback(G)', '[G/1+G]'],
  ['feedback(C*G,H+1)', '[CG/1+CG(H+1)]'],
  ['feedback(a+b,1,+1)', '[a+b/1−(a+b)]'],
  ['ct.feedback(G, H, sign=-1)', '[G/1+GH]'],
  ['1/series(a+1,b)', '[1/(a+1)b]'],
  ['pid(2,3,4,0.1)*G', '(2+[3/s]+[4s/0.1s+1])G'],
  ['pid(2,0,4)', '(2+4s)'],
])('reads %s as %s', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it.each([
  ['tf(num,den)', 'coefficients “num”'],
  ['tf(b,a)', 'coefficients “a”'],
  ['zpk(z,p,k)', 'coefficients “p”'],
  ['tf(1,[1 2, 3])', 'coefficients “[1 2, 3]”'],
  ['tf(1,[1 2],0.1)', 'discrete-time'],
  ['tf()', 'no numerator'],
  ['feedback(G,H,2)', 'must be 1 or -1'],
])('refuses %s', (text, expected) => {
  expect(getPasteError(text)).toContain(expected);
});

it.each([
  'tf(1,[1 2]+1)',
  'tf(1,[1 2].*[3 4])',
  'tf(1./[1 2],1)',
  'tf([1 2].^2,1)',
  'tf(abs([1 2]),1)',
  'tf(1,[])',
  'tf(1,[1,,2])',
  'zpk(2*[1 2],1,1)',
  'tf(1,[1 1])*[1 2]',
])('refuses the use of a list in %s', (text) => {
  expect(getPasteError(text)).toContain('use of a list');
});
