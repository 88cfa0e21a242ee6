import { getPasteError, serializePastedText } from '@/tests/support/pasteText';

describe('symbols', () => {
  it.each([
    ['Rf', 'R_[f]'],
    ['Re+Im', 'R_[e]+I_[m]'],
    ['Ts+1', 'Ts+1'],
    ['Vout/Vin', '[V_[out]/V_[in]]'],
    ['Vcc/2', '[V_[cc]/2]'],
    ['kd+2gm', 'kd+2gm'],
    ['2ms^2', '2ms^[2]'],
    ['f/fc+s/wz', '[f/f_[c]]+[s/w_[z]]'],
    ['Ke^(-s)', 'Ke^[−s]'],
    ['K_pe^(-s)', 'K_[p]e^[−s]'],
    ['Re^2', 'R_[e]^[2]'],
    ['sR1C12', 'sR_[1]C_[12]'],
    ['R_fC_f', 'R_[f]C_[f]'],
    ['V_{gs}+V_in', 'V_[gs]+V_[in]'],
    ['2*zeta*wn*s+w_n^2', '2ζω_[n]s+ω_[n]^[2]'],
    ['2ζωns', '2ζω_[n]s'],
    ['2ζωₙs', '2ζω_[n]s'],
    ['2pift', '2πft'],
    ['omega_0+omega2+Omega', 'ω_[0]+ω_[2]+Ω'],
    ['f/f0', '[f/f_[0]]'],
    ['j2πf', 'j2πf'],
    ['abcd', 'abcd'],
    ['const(c)', '{c}'],
  ])('reads %s as %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('w', () => {
  it.each([
    ['1-w^2+1j*w', '1−ω^[2]+jω'],
    ['w*1i', 'ωj'],
    ['1/(1+j*2*w)', '[1/1+j×2×ω]'],
    ['exp(j*w*t)', 'e^[jwt]'],
    ['sin(wt)', 'sin(wt)'],
    ['w+j', 'w+j'],
  ])('reads %s as %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('a word before a bracket', () => {
  it.each([
    ['sRC(s+1)', 'sRC(s+1)'],
    ['Kp(s+1)', 'K_[p](s+1)'],
    ['jw(jw+1)', 'jω(jω+1)'],
    ['tau(s+1)', 'τ(s+1)'],
    ['U(s+1)', 'U(s+1)'],
    ['Vu(t-1)', 'Vu(t−1)'],
    ['tu(t)', 'tu(t)'],
    ['jsin(x)', 'jsin(x)'],
    ['Bcos(t)', 'Bcos(t)'],
    ['Acos(wt)', 'Acos(wt)'],
    ['Math.Asin(t)', 'asin(t)'],
    ['Asin(sqrt(0.5))', 'asin(sqrt[0.5])'],
    ['Asin(0.5)', 'asin(0.5)'],
    ['np.arctan2(1, 2)', 'atan2[1,2]'],
    ['real(x)+imag(x)+angle(x)', 're(x)+im(x)+arg(x)'],
    ['heaviside(t-1)', 'u(t−1)'],
    ['nthroot(-8,3)', 'root[3,−8]'],
    ['sind(30)+cosd(2*x)', 'sin(30°)+cos((2x)°)'],
  ])('reads %s as %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    'sinc',
    'asec',
    'Erf',
    'AVERAGE',
    'BesselJ',
    'gamma',
    'gammaln',
    'δ',
    'log1p',
    'expm1',
    'exp2',
    'mag2db',
    'my_function',
    'constructor',
  ])('refuses the unknown function %s', (name) => {
    expect(getPasteError(`2*${name}(3)`)).toContain(`Unknown function “${name}”`);
  });

  it.each([
    ['nCr(5,2)', 'nCr'],
    ['beta(2,3)', 'beta'],
    ['C(5,2)', 'C'],
    ['2*J_0(1,x)', 'J_0'],
    ['B(1,2,3)', 'B'],
    ['P(n+1, 2)', 'P'],
  ])('refuses %s, since a comma makes it a call', (text, name) => {
    expect(getPasteError(text)).toContain(`Unknown function “${name}”`);
  });

  it.each([
    ['K(0,5s+1)', 'K(0.5s+1)'],
    ['2π(0,5)', '2π(0.5)'],
    ['V(1-0,25)', 'V(1−0.25)'],
  ])('reads the comma of %s as a decimal one', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('refusals', () => {
  it.each(['gain', 'freq', 'distance'])('refuses the word %s outside code', (word) => {
    expect(getPasteError(`2/${word}`)).toContain(`Unknown word “${word}”`);
  });

  it('refuses a word in code that no operator sets apart', () => {
    expect(getPasteError('2*5 volts')).toContain('Unknown word “volts”');
  });

  it.each(['NaN', 'ans', 'undefined', 'dB'])('refuses the reserved word %s in code', (word) => {
    expect(getPasteError(`2*${word}`)).toContain(`Unknown word “${word}”`);
  });

  it.each([
    ['const(zz)', 'Unknown constant “zz”'],
    ['G(s)/(1+G(s))', '“G(s)” is a function'],
    ['2*Gc(s)', '“Gc(s)” is a function'],
    ['V(out)/V(in)', '“V(out)” is a function'],
    ['θ(t - 1)', '“θ(t-1)” is a function'],
    ['Re 3+4j', 'brackets around the argument of “Re”'],
    ['2*x(0)', '“x(0)” is a function'],
    ['L*di/dt', '“di/dt” could be a derivative'],
  ])('refuses %s', (text, expected) => {
    expect(getPasteError(text)).toContain(expected);
  });
});
