import fc from 'fast-check';
import * as v from 'valibot';

import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { getPasteError, serializePastedText } from '@/tests/support/pasteText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { parseExpressionText } from './parseExpressionText';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../editor/limits';
import { rowSchema } from '../editor/rowSchema';
import { formatComplex } from '../formatting/formatComplex';

describe('MATLAB and Octave', () => {
  it.each([
    ['>> y = 2.^t  % growth', '2^[t]'],
    ["s = tf('s');\nG = 1/s; % plant", '[1/s]'],
    ['H = @(s) 1./(s+1);', '[1/s+1]'],
    ['1 ...\n  -2', '1−2'],
    ['ans =\n\n   3.0000 + 4.0000i\n', '3.0000+4.0000j'],
    [
      'G =\r\n \r\n     s + 2\r\n  --------------\r\n  s^2 + 2 s + 10\r\n \r\nContinuous-time transfer function.\r\n',
      '[s+2/s^[2]+2s+10]',
    ],
    ['G =\n\n                 1\n  exp(-2*s) * -----\n              s + 1', 'e^[−2s]×[1/s+1]'],
    ['ans =\n\n   1.0e+03 *\n\n   1.2000 + 3.4000i', '1.0E3(1.2000+3.4000j)'],
    ['octave:3> 1/s', '[1/s]'],
    [
      "Transfer function 'G' from input 'u1' to output ...\n\n        1\n y1:  -----\n      s + 1\n\nContinuous-time model.",
      '[1/s+1]',
    ],
  ])('reads %j', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ["x'", "“'”"],
    ["z = tf('z',0.1); 1/z", "“'z'”"],
  ])('refuses %j', (text, expected) => {
    expect(getPasteError(text)).toContain(expected);
  });
});

describe('Python', () => {
  it.each([
    ['>>> -2**-2  # a quarter', '−2^[−2]'],
    ['cmath.exp(1j*math.pi)', 'e^[jπ]'],
    ['numpy.log(2)', 'ln(2)'],
    ['math.log(8, 2)', 'logBase[2,8]'],
    ['np.log10(2)', 'log10(2)'],
    ['math.tau', '(2π)'],
    ['(3+4j).real + z.conjugate()', 're(3+4j)+conj(z)'],
    ['complex(3, 4)*2', '(3+4j)×2'],
    ['math.sin(math.radians(30))', 'sin(30°)'],
    ['np.deg2rad(a + 1)', '(a+1)°'],
    ['np.degrees(np.arctan(2))', '[atan(2)/1°]'],
    ['np.rad2deg(x)', '[x/1°]'],
    ['sp.E**sp.I', 'e^[j]'],
    ['np.float64(0.25)', '(0.25)'],
    ['y = (1\n     + 2\n     - 3)', '(1+2−3)'],
    ['np.arctan2(\n  1,\n  2\n)', 'atan2[1,2]'],
    ["import control as ct\ns = ct.tf('s')\nG = 1/s", '[1/s]'],
    ['```python\nreturn 1/s\n```', '[1/s]'],
    [
      "<TransferFunction>: sys[0]\nInputs (1): ['u[0]']\nOutputs (1): ['y[0]']\n\n    1\n  -----\n  s + 1",
      '[1/s+1]',
    ],
  ])('reads %j', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['7 % 3', '“%”'],
    ['x % period', '“%”'],
    ['x == 1', 'equation'],
    ['x += 1', 'equation'],
    ['x[1]', '“x[1]”'],
    ['0x10', '“0x10”'],
  ])('refuses %j', (text, expected) => {
    expect(getPasteError(text)).toContain(expected);
  });
});

describe('SymPy, Mathematica and WolframAlpha', () => {
  it.each([
    ['I*exp(2*I*pi/3)', 'je^[[2jπ/3]]'],
    ['E^(-2 t)', 'e^[−2t]'],
    ['E^(I Pi)', 'e^[jπ]'],
    ['Sqrt[2] Log[10]', 'sqrt[2]ln(10)'],
    ['Log[2, 8]', 'logBase[2,8]'],
    ['1/2 e^(-t) sin(2 t)', '[1/2]e^[−t]sin(2t)'],
    ['1/3 (1 - e^(-3 t))', '[1/3](1−e^[−3t])'],
    ['x ≈ 1.41421356237309...', '1.41421356237309; x = 1.41421356237309'],
  ])('reads %j', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['5*I', '5I'],
    ['12-5*I', '12−5I'],
    ['I/s', '[I/s]'],
    ['exp(I*R/V)', 'e^[[IR/V]]'],
    ['I^2*R+E^2/R', 'I^[2]R+[E^[2]/R]'],
    ['E^(1/2)+E^n', 'E^[[1/2]]+E^[n]'],
  ])('keeps the capitals of %j as parameters', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('PDFs', () => {
  it.each([
    ['𝐻(𝑠) = 𝐾/(𝜏𝑠 + 1)', '[K/τs+1]'],
    ['1.6 × 10⁻¹⁹', '1.6×10^[−19]'],
    ['1.6x10^-19', '1.6×10^[−19]'],
    ['3 x 4', '3×4'],
    ['6.67430(15)×10⁻¹¹', '6.67430×10^[−11]'],
    ['10‖20', '10∥20'],
    ['e⁻²ᵗ', 'e^[−2t]'],
    ['2⁰·⁵', '2^[0.5]'],
    ['R₁₂∥R₂', 'R_[12]∥R_[2]'],
    ['5 – 3 — 1 ‐ 1', '5−3−1−1'],
    ['2·3⋅4∗5', '2×3×4×5'],
    ['\uFEFF1\u200B+\u20032\u202C', '1+2'],
    ['（１＋２）／３', '[1+2/3]'],
    ['5∠30º', '5∠30°'],
    ['2{1+[3(s+1)]}', '2(1+(3(s+1)))'],
    ['G(s) = Y(s)/U(s) = 1/(s + 1).', '[1/s+1]'],
    ['G(s) = 1/(s + 1), (3.12)', '[1/s+1]'],
    ['G(s) = 1/(s + 1)     (7)', '[1/s+1]'],
    ['**H(s) = 1/s**', '[1/s]'],
    ['s + 1 +\n2', 's+1+2'],
    ['        10\nG(s) = ─────\n       s + 1', '[10/s+1]'],
  ])('reads %j', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['s^2 + 1 = 0', 'equation'],
    ['G(s) = 10\ns + 1', 'several lines'],
    ['1 ± 2', '“±”'],
    ['2😀', '“😀”'],
    ['2\uF070', 'unprintable'],
  ])('refuses %j', (text, expected) => {
    expect(getPasteError(text)).toContain(expected);
  });
});

describe('spreadsheets', () => {
  it.each([
    ['=2*PI()*POWER(A1,2)', '2πA_[1]^[2]'],
    ['=EXP(1)+LN(2)+FACT(3)', 'e^[1]+ln(2)+3!'],
    ['=$B$1*A$2', 'B_[1]A_[2]'],
    ['=1-2^2', '1−2^[2]'],
    ['1,5E-03\t\r\n', '1.5E−3'],
  ])('reads %j', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['1\t200', 'several lines or cells'],
    ['1\n-2', 'several lines or cells'],
    ['=SUM(A1,B1,C1,D1)', 'Unknown function “SUM”'],
    ['=POWER(2,5;2)', '“;”'],
  ])('refuses %j', (text, expected) => {
    expect(getPasteError(text)).toContain(expected);
  });
});

describe('size limits', () => {
  it.each([
    ['1 MB of digits', '1'.repeat(1e6), 'too long'],
    ['10,000 open brackets', '('.repeat(1e4), 'nested too deeply'],
    ['5,000 bracket pairs', `${'('.repeat(5e3)}1${')'.repeat(5e3)}`, 'nested too deeply'],
    ['a tower of 450 powers', `${'2^'.repeat(450)}2`, 'nested too deeply'],
    ['900 root signs', `${'√'.repeat(900)}2`, 'nested too deeply'],
    ['450 divisions', `${'1/'.repeat(450)}1`, 'nested too deeply'],
    ['a tower of 5,000 powers', `${'2^'.repeat(5e3)}2`, 'too long'],
    ['10,000 root signs', `${'√'.repeat(1e4)}2`, 'too long'],
    ['9,000 divisions', `${'1/'.repeat(9e3)}1`, 'too long'],
    ['one node too many', '1'.repeat(MAX_NODE_COUNT + 1), 'too long'],
    ['one level too many', `${'√'.repeat(MAX_DEPTH + 1)}2`, 'nested too deeply'],
  ])('refuses %s', (_title, text, expected) => {
    expect(getPasteError(text)).toContain(expected);
  });

  it.each([
    ['node count', '1'.repeat(MAX_NODE_COUNT)],
    ['depth', `${'1/('.repeat(MAX_DEPTH)}2${')'.repeat(MAX_DEPTH)}`],
  ])('accepts the maximum %s', (_title, text) => {
    expect(getPasteError(text)).toBeNull();
  });

  it.each([' \n', '# only a comment', 'y ='])('refuses %j as empty', (text) => {
    expect(getPasteError(text)).toContain('no expression');
  });
});

describe('properties', () => {
  const fragmentArbitrary = fc.constantFrom(
    ...'0129.,+-*/^()()[]{}|_ ijewstkuR=;\n!°∠√²₁½÷×',
    ...['sin', 'log', 'sqrt(', 'pow(', 'integral(', 'const(', 'tf(', 'np.', 'pi', '**', '||'],
    ...['\\frac{', '}{', '\\sqrt', 'zpk(', 'Log[', 'I', 'E', 'K', 'x', 'Hz'],
    ...['feedback(', 'conv(', 'pid(', '[1 2]', 'a = ', '//', '∫_0^1', 'dx', 'inf', 'Ts', 'S', '%'],
  );

  it.each([
    ['Unicode text', fc.string({ unit: 'binary' })],
    ['text made of mathematical fragments', fc.string({ unit: fragmentArbitrary })],
  ])('refuses arbitrary %s or turns it into a valid row', (_title, textArbitrary) => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseExpressionText(text);
        return result.status !== 'parsed' || v.is(rowSchema, result.row);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads a copied result back to its displayed precision', () => {
    const partArbitrary = fc.double({ min: -1e300, max: 1e300, noNaN: true });
    fc.assert(
      fc.property(partArbitrary, partArbitrary, (re, im) => {
        const value = evaluateValue(formatComplex({ re, im }, 10));
        expectCloseTo(value, { re, im }, { relative: 1e-9 });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
