import { parseText } from '@/tests/support/parseText';
import { getPasteError, getPasteQuestion, serializePastedText } from '@/tests/support/pasteText';

import { parseExpressionText } from './parseExpressionText';

describe.each([
  ['20*LOG(2)', '“log”', ['20log10(2)', '20ln(2)']],
  ['3×10⁸ / 5×10¹⁴', 'one number', ['[3×10^[8]/5×10^[14]]', '[3×10^[8]/5]×10^[14]']],
  ['6 ÷ 2·10^3', 'one number', ['6÷(2×10^[3])', '6÷2×10^[3]']],
  ['(10∠−30°)* − 5', 'conjugate', ['conj(10∠−30°)−5', '(10∠−30°)×−5']],
  ['(10∠30°)*+5', 'conjugate', ['conj(10∠30°)+5', '(10∠30°)×+5']],
  ['4R7', '“4R7”', ['4.7', '4R_[7]']],
  ['1.5D+03', 'Fortran', ['1.5E3', '1.5D+03']],
  ['10/(S^2+2S)', 'Laplace', ['[10/s^[2]+2s]', '[10/S^[2]+2S]']],
  ['12,500*2', '“12,500” could mean 12500 or 12.5', ['12500×2', '12.5×2']],
  ['1.0f/3.0f', 'C float', ['[1.0/3.0]', '[1.0f/3.0f]']],
  ['4.7K', 'prefix', ['4.7{k}', '4.7K']],
  ['10 k + 4.7 k', '“10 k”', ['10{k}+4.7{k}', '10k+4.7k']],
  ['s*10K*100n', '“10K”', ['s×10{k}×100{n}', 's×10K×100{n}']],
  ['n(2n+1)', 'prefix or the variable n', ['n(2n+1)', 'n(2{n}+1)']],
  ['k1+2k2', 'prefix or the variable k', ['k_[1]+2k_[2]', 'k_[1]+2.2{k}']],
  ['k = 2; 3k*x', 'prefix or the variable k', ['3kx; k = 2', '3{k}×x; k = 2']],
  ['1/5ms', '“5ms” could be a time', ['[1/5{m}]', '[1/5×m×s]']],
  ['2*5 mm', 'unit', ['2×5{m}', '2×5m_[m]']],
  ['12 V / 4 kΩ', 'unit', ['[12/4{k}]', '[12×V/4{k}]']],
  ['3.3V/2', 'unit', ['[3.3/2]', '[3.3×V/2]']],
  ['120∠−30° V', 'unit', ['120∠−30°', '120∠−30°×V']],
  ['I = 2A', 'unit', ['2; I = 2', '2×A']],
  ['T = 2 s; 1/T', 'unit', ['[1/T]; T = 2', '[1/T]; T = 2×s']],
  ['3+4J', 'imaginary', ['3+4j', '3+4J']],
  ['3 + i4', 'complex', ['3+j4', '3+i_[4]']],
  ['2j**2', '“2j”', ['(2j)^[2]', '2j^[2]']],
  ['3 + 4*I', 'imaginary', ['3+4j', '3+4I']],
  ['1/2 + sqrt(3)*I/2', 'imaginary', ['[1/2]+[sqrt[3]j/2]', '[1/2]+[sqrt[3]I/2]']],
  ['cos(x) + I*sin(x)', 'imaginary', ['cos(x)+jsin(x)', 'cos(x)+Isin(x)']],
  ['A*exp(I*x)', 'imaginary', ['Ae^[jx]', 'Ae^[Ix]']],
  ['I*C*R*omega + 1', 'imaginary', ['jCRω+1', 'ICRω+1']],
  ['Re Z', '“Re”', ['re(Z)', 'R_[e]Z']],
  ['12/Rs', '“Rs”', ['[12/Rs]', '[12/R_[s]]']],
  ['12/Rt', '“Rt”', ['[12/Rt]', '[12/R_[t]]']],
  ['Rs+jXs', '“Rs”', ['Rs+jXs', 'R_[s]+jX_[s]']],
  ['2π/Ts', '“Ts”', ['[2π/Ts]', '[2π/T_[s]]']],
  ['K*s/(Ts+1)', '“Ts”', ['[Ks/Ts+1]', '[Ks/T_[s]+1]']],
  ['M*s^2+Bs', '“Bs”', ['Ms^[2]+Bs', 'Ms^[2]+B_[s]']],
  ['5*e^(-at)', '“at”', ['5e^[−at]', '5e^[−a_[t]]']],
  ['Vs·R2', '“Vs”', ['VsR_[2]', 'V_[s]R_[2]']],
  ['Vs/R', '“Vs”', ['[Vs/R]', '[V_[s]/R]']],
  ['vbe/2', '“vbe”', ['[vbe/2]', '[v_[be]/2]']],
  ['a = 2; b = 3; ab', '“ab”', ['ab; a = 2; b = 3', 'a_[b]; a = 2; b = 3']],
  ['2πRCf', '“Cf”', ['2πRCf', '2πRC_[f]']],
  ['K_ds', '“K_ds”', ['K_[d]s', 'K_[ds]']],
  ['1+Tds', '“Tds”', ['1+T_[d]s', '1+T_[ds]']],
  ['s3+2s2', 's³ or s₃', ['s^[3]+2s^[2]', 's_[3]+2s_[2]']],
  ['ω2', 'ω² or ω₂', ['ω^[2]', 'ω_[2]']],
  ['1.6 × 10−19', 'superscript', ['1.6×10^[−19]', '1.6×10−19']],
  ['1.6 x 10-19', 'superscript', ['1.6×10^[−19]', '1.6×10−19']],
  ['6.022 × 1023', 'superscript', ['6.022×10^[23]', '6.022×1023']],
  ['3 × 108 m/s', 'superscript', ['3×10^[8]', '3×108']],
  ['5e-2t', 'superscript', ['5e^[−2t]', '5E−2t']],
  ['1 − 𝑒−𝑡/𝜏', 'superscript', ['1−e^[−[t/τ]]', '1−e−[t/τ]']],
  ['ejωt', 'superscript', ['e^[jωt]', 'ejωt']],
  ['1/(s+1)2', '“)2”', ['[1/(s+1)^[2]]', '[1/(s+1)(2)]']],
  ['s 2 + 1', '“s 2”', ['s^[2]+1', 's(2)+1']],
  ['3 x 2 + 2 x', 'a product or a power', ['3×2+2x', '3x^[2]+2x']],
  ['3x2', 'a product, a power or a subscript', ['3×2', '3x^[2]', '3x_[2]']],
  ['2\\frac{1}{2}', 'mixed number', ['(2+[1/2])', '2×[1/2]']],
  ['G = 1/(s + 1) (3.12)', 'equation number', ['[1/s+1]', '[1/(s+1)(3.12)]']],
  ['e^-2t', 'exponent of “e^-2t”', ['e^[−2t]', 'e^[−2]t']],
  ['e^j2πf', 'exponent of “e^j2”', ['e^[j2πf]', 'e^[j](2)πf']],
  ['2**3j', 'exponent of “2^3j”', ['2^[3j]', '2^[3]j']],
  ['1/R C', 'denominator of “/R C”', ['[1/RC]', '[1/R]C']],
  ['1/2 πf', 'denominator of “/2 π”', ['[1/2πf]', '[1/2]πf']],
  ['1/√LC', 'root “√LC”', ['[1/sqrt[LC]]', '[1/sqrt[L]C]']],
  ['sin x/2', 'argument in “sin x/2”', ['sin([x/2])', '[sin(x)/2]']],
  ['2*7//2', '“//”', ['2×7∥2', 'floor([2×7/2])']],
  ['>> 2^3^2', 'left power first', ['(2^[3])^[2]', '2^[3^[2]]']],
  ['2.^3.^2', 'left power first', ['(2^[3])^[2]', '2^[3^[2]]']],
  ['=2^3^2', 'left power first', ['(2^[3])^[2]', '2^[3^[2]]']],
  ['=-2^2', 'negates before the power', ['(−2)^[2]', '−2^[2]']],
  ['=EXP(-(A1-1)^2)', 'negates', ['e^[(−(A_[1]−1))^[2]]', 'e^[−(A_[1]−1)^[2]]']],
  ['=ATAN2(1,2)', 'takes x first', ['atan2[2,1]', 'atan2[1,2]']],
])('%j', (text, cause, readings) => {
  it('has these readings, and a message that names the cause', () => {
    expect(getPasteQuestion(text)).toEqual({ message: expect.stringContaining(cause), readings });
  });
});

it('asks whether a name in code is a product of the workspace’s formulas', () => {
  const { readings } = parseExpressionText('2*CG', { formulaIds: ['C', 'G'] });

  expect(readings.map(({ value }) => value.row)).toEqual(['2*C*G', '2*C_G'].map(parseText));
});

it('asks once about every ambiguity of one kind', () => {
  expect(getPasteQuestion('log(2)+log(3)').readings).toEqual(['log10(2)+log10(3)', 'ln(2)+ln(3)']);
});

it('asks about ambiguities of different kinds in turn', () => {
  const text = 'log(2)+1,000';
  const first = parseExpressionText(text);
  const second = parseExpressionText(text, { choices: first.readings[0].choices });

  const result = parseExpressionText(text, { choices: second.readings[1].choices });

  expect(result).toMatchObject({ status: 'parsed', row: parseText('ln(2)+1000') });
});

it('does not ask when the readings are equal', () => {
  expect(serializePastedText('2*x % about 1.6 × 10−19')).toBe('2x');
});

it('does not ask about text that is refused in every reading', () => {
  expect(getPasteError('log(2)+*3')).toContain('missing');
});
