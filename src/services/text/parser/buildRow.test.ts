import { getPasteError, serializePastedText } from '@/tests/support/pasteText';

describe('fractions', () => {
  it.each([
    ['1/(s+1)', '[1/s+1]'],
    ['((s+2))/((s+1))', '[s+2/s+1]'],
    ['(s+1)*(s+2)/s', '[(s+1)(s+2)/s]'],
    ['-1/3', '−[1/3]'],
    ['1/-3', '[1/−3]'],
    ['100/5/4', '[[100/5]/4]'],
    ['1/s*2/(s+1)', '[1/s]×[2/s+1]'],
    ['1/2*x', '[1/2]x'],
    ['1/2x', '[1/2x]'],
    ['1 / 2 π f', '[1/2πf]'],
    ['sqrt(3)/2 j', '[sqrt[3]/2]j'],
    ['1/s e^(-s)', '[1/s]e^[−s]'],
    ['V/R sin(t)/2', '[V/R]×[sin(t)/2]'],
    ['1/2 m v^2', '[1/2]mv^[2]'],
    ['4/3 pi r^3', '[4/3]πr^[3]'],
    ['(1/2)x', '[1/2]x'],
    ['2*(1/3)', '2×[1/3]'],
    ['2(1/3)', '2([1/3])'],
    ['(1/3)^2', '([1/3])^[2]'],
    ['1+2/3||4', '1+[2/3]∥4'],
    ['6÷2*x', '6÷2×x'],
    ['1/2 ÷ 3/4', '[1/2]÷[3/4]'],
    ['6÷2*3/4', '6÷2×[3/4]'],
  ])('typesets %s as %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('products', () => {
  it.each([
    ['2*pi*f', '2πf'],
    ['s*(s+1)', 's(s+1)'],
    ['2*sqrt(2)*sin(t)', '2sqrt[2]sin(t)'],
    ['4*const(k_B)', '4{k_B}'],
  ])('drops the * of %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['2*3', '2×3'],
    ['s*2', 's×2'],
    ['R*1', 'R×1'],
    ['2*-x', '2×−x'],
    ['2*k', '2×k'],
    ['4.7k*C', '4.7{k}×C'],
    ['u*(t)', 'u×(t)'],
    ['C*(s)', 'C×(s)'],
    ['2*3*x', '2×3×x'],
    ['2∠30*x', '2∠30×x'],
    ['2*root(8,3)', '2×root[3,8]'],
    ['2×x', '2×x'],
  ])('keeps the operator of %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it('keeps the digits of a typeset call apart from the number before it', () => {
    expect(serializePastedText('2factorial(3)')).toBe('2(3!)');
  });
});

describe('powers, roots and templates', () => {
  it.each([
    ['2^3^2', '2^[3^[2]]'],
    ['2^-3*4', '2^[−3]×4'],
    ['2^(1/3)', '2^[[1/3]]'],
    ['s^2LC', 's^[2]LC'],
    ['s^2(s+1)', 's^[2](s+1)'],
    ['e^-t sin(t)', 'e^[−t]sin(t)'],
    ['exp(-t)', 'e^[−t]'],
    ['exp(t)^2', '(e^[t])^[2]'],
    ['pow(-2,2)', '(−2)^[2]'],
    ['factorial(5)', '5!'],
    ['factorial(2*x)', '(2x)!'],
    ['√3/2', '[sqrt[3]/2]'],
    ['√(LC)', 'sqrt[LC]'],
    ['√-4', 'sqrt[−4]'],
    ['∛8+³√8+cbrt(8)', 'root[3,8]+root[3,8]+root[3,8]'],
    ['log(8,2)', 'logBase[2,8]'],
    ['atan2(1,-1)', 'atan2[1,−1]'],
    ['integral(x^2,x,0,1)', 'integral[0,1,x^[2],x]'],
    ['derivative(x^2,x,3)^2', '(derivative[x,x^[2],3])^[2]'],
  ])('typesets %s as %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('phasors', () => {
  it.each([
    ['10∠30°/5∠-10°', '[10∠30°/5∠−10°]'],
    ['10∠30°/2', '[10∠30°/2]'],
    ['2∠3π/4', '2∠[3π/4]'],
    ['2∠3*pi/4', '2∠[3π/4]'],
    ['2∠-pi/4*3', '2∠−[π/4]×3'],
    ['2∠π/4∠π', '[2∠π/4∠π]'],
  ])('typesets %s as %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('a star', () => {
  it.each([
    ['VI*', 'Vconj(I)'],
    ['V I*', 'Vconj(I)'],
    ['V·I_1*/2', '[Vconj(I_[1])/2]'],
    ['(3+4j)*', 'conj(3+4j)'],
    ['a^* b', 'conj(a)b'],
  ])('marks a conjugate in %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['(1+j)*-5', '(1+j)×−5'],
    ['Z * -5', 'Z×−5'],
    ['2*', '2×'],
  ])('multiplies in %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('textbook function notation', () => {
  it.each([
    ['sin 30°', 'sin(30°)'],
    ['cos2πt + 1', 'cos(2πt)+1'],
    ['2sinxcosx', '2sin(x)cos(x)'],
    ['sin x / cos x', '[sin(x)/cos(x)]'],
    ['ln2', 'ln(2)'],
    ['sin²(x)', 'sin(x)^[2]'],
    ['cos^2 x', 'cos(x)^[2]'],
    ['tan⁻¹(2)', 'atan(2)'],
    ['20 log₁₀ 2', '20log10(2)'],
    ['20 log10|x|', '20log10(abs(x))'],
    ['log_3(9)', 'logBase[3,9]'],
    ['log_e(9)', 'ln(9)'],
    ['log2 256', 'log2(256)'],
    ['log3 81', 'logBase[3,81]'],
    ['20 lg 5', '20log10(5)'],
    ['Re{3+4j}', 're(3+4j)'],
    ['Re z', 're(z)'],
    ['Im cos(wt)', 'I_[m]cos(wt)'],
    ['ℑ[z]', 'im(z)'],
    ['2|x - 1| + |y|', '2abs(x−1)+abs(y)'],
  ])('typesets %s as %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('unfinished text', () => {
  it.each([
    ['1+', '1+'],
    ['1/()', '[1/]'],
    ['2^', '2^[]'],
    ['integral(,x,,)', 'integral[,,,x]'],
  ])('leaves %s unfinished', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('refusals', () => {
  it.each([
    ['1+*2', 'A value is missing before “*”'],
    ['1/(s+1', '“(” is never closed'],
    ['s+1)', '“)” has no opening bracket'],
    ['(1+2]', '“]” has no opening bracket'],
    ['sin-1(x)', 'argument in “sin-1”'],
    ['sqrt(0,25)', '“sqrt” takes 1 argument, not 2'],
    ['atan2(1)', '“atan2” takes 2 arguments, not 1'],
    ['integral(x,2,0,1)', 'The variable must be one letter'],
    ['sec⁻¹(2)', 'sec⁻¹'],
    ['1, 2', 'list'],
  ])('refuses %s', (text, expected) => {
    expect(getPasteError(text)).toContain(expected);
  });
});
