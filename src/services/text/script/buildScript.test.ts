import times from 'lodash/times';

import { getPasteError, serializePastedText } from '@/tests/support/pasteText';

describe('the editor receives', () => {
  it.each([
    ['the last expression', 'a = 2; b = 3\na*b', 'ab; a = 2; b = 3'],
    ['the last assignment', 'K = 5; G = K/s', '[K/s]; K = 5; G = [K/s]'],
    ['a single formula, without a variable', 'G = 1/s', '[1/s]'],
    ['a single number, which also sets its slider', 'R = 4.7 kΩ', '4.7{k}; R = 4.7{k}'],
    ['the value of a function, without a variable', 'V(0) = 5', '5'],
    ['what is printed after a number', 'a = 2\nprint("twice", 2*a)', '2a; a = 2'],
    ['what is formatted after a number', 'a = 2\nprint("%f" % a)', 'a; a = 2'],
    ['what is plotted after a number', 'a = 2; plot(t, a*t)', 'at; a = 2'],
    ['an expression above its values', 'K/(s+a_1)\nK = 4, a₁ = 2', '[K/s+a_[1]]; K = 4; a_1 = 2'],
    [
      'the formula before "where"',
      'H = R*C, where R = 4.7 kΩ and C = 1 nF.',
      'RC; H = RC; R = 4.7{k}; C = 1{n}',
    ],
    [
      'the model that is only plotted',
      'num = [2]; den = [1 1]; step(num,den); bode(num,den)',
      '[2/s+1]',
    ],
    ['an assignment rather than what is plotted', 'G = 1/s; bode(tf(1,[1 1]))', '[1/s]'],
  ])('%s', (_title, text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('when the editor uses R and G', () => {
  const destination = { usedIds: ['R', 'G'] };

  it.each([
    ['R = 4.7k', '; R = 4.7{k}'],
    ['R = 2, C = 3', '; R = 2; C = 3'],
    ['G(s) = 1/s', '; G = [1/s]'],
    ['K = 2; G = K/s', '; K = 2; G = [K/s]'],
  ])('%s assigns its variables and inserts nothing', (text, expected) => {
    expect(serializePastedText(text, destination)).toBe(expected);
  });

  it.each([
    ['R = 2*R', '2R'],
    ['R = 2; V = 3*R', '3R; R = 2; V = 3R'],
  ])('%s inserts its expression', (text, expected) => {
    expect(serializePastedText(text, destination)).toBe(expected);
  });
});

describe('a reassignment writes the old definition into earlier uses', () => {
  it.each([
    ['x = 2; y = x^2; x = 3; x+y', 'x+y; y = 2^[2]; x = 3'],
    ['x = a+1; x = 2*x', '2(a+1)'],
    ['x = 2; y = 3; z = x*y; x = 0; y = z', 'z; z = 2×3; x = 0; y = z'],
    ['G = 1/s; G = feedback(G,1)', '[[1/s]/1+[1/s]]'],
    ['a = 1; den = [1 a]; a = 2; tf(a,den)', '[a/s+1]; a = 2'],
    ['G = tf(2,[5 1]); G.InputDelay = 3', '[2/5s+1]e^[−3s]'],
  ])('in %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('an assigned name', () => {
  it('is not renamed to a variable that the editor uses', () => {
    expect(serializePastedText('f = 50; 2*f', { usedIds: ['f_0'] })).toBe('2f_[1]; f_1 = 50');
  });

  it.each([
    ['f = 50; 2*f', '2f_[0]; f_0 = 50'],
    ['t = 2; exp(-t)', 'e^[−t_[0]]; t_0 = 2'],
    ['e = 2; e*np.e', 'e_[0]e; e_0 = 2'],
    ['omega = 2; j*omega', 'jω_[0]; ω_0 = 2'],
    ['j = 2; j*3j', 'j_[0]×3j; j_0 = 2'],
    ['f = 2; f/f0', '[f_[1]/f_[0]]; f_1 = 2'],
    ['Kp = 1; K_p = 2; Kp+K_p', 'K_[p]+K_[p0]; K_p = 1; K_p0 = 2'],
  ])('gets an unused subscript in %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['i = 2; 3+4*i', '3+4×i; i = 2'],
    ['w = 2; j*w', 'jw; w = 2'],
    ['S = 2; 1/S', '[1/S]; S = 2'],
    ['angle = 2; angle*angle(z)', 'a_[ngle]arg(z); a_ngle = 2'],
  ])('loses its other meaning in %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['R1 = R2 = 10k; R1+R2', 'R_[1]+R_[2]; R_1 = 10{k}; R_2 = 10{k}'],
    ['R, C = 1e3, 2\nR*C', 'RC; R = 1E3; C = 2'],
    ['const R = 2; // ohms\nR*3', 'R×3; R = 2'],
    ['V = 12 V\nR = 4.7K\nL = 0.5 H\nV/R', '[V/R]; V = 12; R = 4.7{k}; L = 0.5'],
  ])('gets its value in %j', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('a name with its variable in brackets', () => {
  it.each([
    ['C(s) = 1/s\n2C(s)', '2C; C = [1/s]'],
    ['C = 1/s\n2*C(s)', '2C; C = [1/s]'],
    ['g = @(x) x^2; 2*g(x)', '2g; g = x^[2]'],
  ])('is the formula that %j defines', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it('is a formula of the workspace', () => {
    expect(serializePastedText('C(s)G(s)', { formulaIds: ['C', 'G'] })).toBe('CG');
  });
});

it.each([
  'clc; clear all; close all',
  "s = tf('s');",
  's = ct.TransferFunction.s',
  "s, K = sp.symbols('s K')",
  'j = sqrt(-1);',
  'figure(1), bode(G), grid on',
  "title('Step (50% load); it''s slow')",
  'print(f"G = {G:.2f}")',
  "plt.plot(t, y,\n    label='y')",
  '[Gm,Pm] = margin(G)',
  'mag, phase, omega = ct.bode(G, dB=True)',
  't = 0:0.01:2;',
  '%{\nsome notes\n%}',
  '"""Some notes."""',
  "'''Some\nnotes.'''",
  'print("%.2f" % (2*G))',
])('drops the line %j', (line) => {
  expect(serializePastedText(`K = 2\n${line}\nG = K/s\n${line}`)).toBe('[K/s]; K = 2; G = [K/s]');
});

it.each([
  ['t = linspace(0,1); y = exp(-t)', 'e^[−t]'],
  ['w = np.logspace(0, 3)\nH = 1/(1+w**2)', '[1/1+ω^[2]]'],
])('reads the samples of an axis as its plot variable in %j', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it.each([
  ['>> a = 1/3\n\na =\n\n    0.3333\n\n>> 3*a\n\nans =\n\n     1\n', '3a; a = [1/3]'],
  ['>>> a = 1/3\n>>> 3*a\n1.0', '3a; a = [1/3]'],
])('ignores what the console printed in %j', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

describe('a refusal', () => {
  it.each([
    ['b = 3 +* 4', 'A value is missing before “*”'],
    ['b = 3 +', 'A value is missing after “+”'],
    ['b = (3', '“(” is never closed'],
    ['b = 3 $ 4', '“$”'],
    ['b = besselj(0,1)', '“besselj”'],
    ['b =', 'no expression after “b =”'],
    ['b = a(2)', 'Can’t evaluate “a(2)”'],
    ['a == 2', 'equation'],
    ['for k = 1:10', '“for”'],
    ['this is a note', 'Unknown word “this”'],
    ['oops', 'without “=”'],
    ['x = 0:9; b = 2*x', '“x” holds a list'],
    ['b = 1 (5 to 2)', 'minimum must be less'],
    ['b = 1 (0 to 2, log)', 'must start above 0'],
    ['b = 1 (0 to many)', '“many” is not a number'],
  ])('names the line and the cause for %s', (line, cause) => {
    const message = getPasteError(`% values\n\na = 2\n${line}\nc = a*b`);

    expect(message).toMatch(/^Line 4: /);
    expect(message).toContain(cause);
  });

  it('says how to finish a script that ends in a list', () => {
    expect(getPasteError('K = 2; den = [1 K]')).toContain('Pass it to tf');
  });

  it.each([
    ['10,000 lines', 'a = 1\n'.repeat(1e4)],
    ['10,000 long lines', times(1e4, (index) => `x${index} = ${index}*2;`).join('\n')],
    ['3,000 statements on a line', 'a=1;'.repeat(3e3)],
    ['100 doublings by reassignment', `x = a+1\n${'x = x*x\n'.repeat(100)}`],
    ['100 doublings of a list', `p = [1 1]\n${'p = conv(p,p)\n'.repeat(100)}tf(1,p)`],
    ['50 nested feedback loops', `${'feedback('.repeat(50)}G${')'.repeat(50)}`],
  ])('says that a script with %s is too long', (_title, text) => {
    expect(getPasteError(text)).toContain('too long');
  });
});
