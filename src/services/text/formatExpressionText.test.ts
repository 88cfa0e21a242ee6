import fc from 'fast-check';

import { editorStateArbitrary } from '@/tests/support/arbitraries';
import { completeRowArbitrary } from '@/tests/support/completeRowArbitrary';
import { evaluateAtSample } from '@/tests/support/evaluateAtSample';
import { parseText } from '@/tests/support/parseText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { typeKeys } from '@/tests/support/typeKeys';

import { formatExpressionText } from './formatExpressionText';
import { parseExpressionText } from './parseExpressionText';
import type { Row } from '../editor/nodes';
import { listParameters } from '../expression/listParameters';
import { parseRow } from '../expression/parser/parseRow';
import { formatComplex } from '../formatting/formatComplex';
import { isFiniteComplex } from '../math/complex';

it.each([
  ['1 a/b s + 1', '1/(s+1)'],
  ['2 s a/b s x² + 1', '2*s/(s^2+1)'],
  ['1 ÷ 2 π f', '1/(2*pi*f)'],
  ['8 ÷ 4 × 3 ÷ 2', '(8/4)*3/2'],
  ['1 a/b 2 → x', '(1/2)*x'],
  ['− 2 x²', '-2^2'],
  ['e xʸ − t', 'e^(-t)'],
  ['3 n! n!', '(3!)!'],
  ['3 EXP − 2', '3e-2'],
  ['4 . 7 prefix:k ∥ R 1', '4.7k||R_1'],
  ['2 k', '2*k'],
  ['K p', 'K*p'],
  ['2 ∠ − 3 0', '2∠-30°'],
  ['2 ∠ 3 0 × 3', '(2∠30°)*3'],
  ['log 2', 'log10(2)'],
  ['√ 2', 'sqrt(2)'],
  ['ⁿ√ 3 → 8', 'root(8,3)'],
  ['log_b 2 → 8', 'log(8,2)'],
  ['i R', 'i_*R'],
  ['j w', 'j*w_'],
  ['2 I', '2*I'],
  ['I R', 'I*R'],
  ['E xʸ x', 'E_^x'],
  ['w t', 'w*t'],
  ['2 prefix:k + k', '2k+k_'],
  ['1 +', '1+'],
  ['1 a/b', '1/()'],
])('writes the keys %s as %s', (keys, expected) => {
  expect(formatExpressionText(typeKeys(keys).row)).toBe(expected);
});

it.each([
  '10/(s*(s^2+2*s+10))',
  'sqrt(4*const(k_B)*300*4.7k)',
  'integral(sin(x)^2,x,0,pi)',
  'derivative(x^3,x,2)',
  'atan2(1,-1)',
  'V_{in}/R_12',
  'C_{1nF}*t_{5ms}',
])('writes %s as it was pasted', (text) => {
  expect(formatExpressionText(parseText(text))).toBe(text);
});

it.each([
  [{ re: 0.1 + 0.2, im: 0 }, '(0.30000000000000004)'],
  [{ re: 0, im: -2 }, '(-2j)'],
  [{ re: -1e-7, im: 1 / 3 }, '(-1e-7+0.3333333333333333j)'],
])('writes the recalled value %j in brackets at full precision', (value, expected) => {
  expect(formatExpressionText([{ type: 'recalled', label: 'Ans', value }])).toBe(expected);
});

describe('copy and paste', () => {
  /** Tells apart any two finite values, except for the sign of a zero. */
  function summarizeRow(row: Row) {
    const value = evaluateAtSample(row);
    return {
      parameters: listParameters(row).sort(),
      value: isFiniteComplex(value) ? `${value.re}, ${value.im}` : formatComplex(value, 1),
    };
  }

  function expectSameValueAfterPaste(row: Row) {
    const text = formatExpressionText(row);
    const pasted = parseExpressionText(text);
    const actual = pasted.status === 'parsed' ? summarizeRow(pasted.row) : pasted;
    expect({ text, ...actual }).toEqual({ text, ...summarizeRow(row) });
  }

  it('keeps the exact value of any complete expression', () => {
    fc.assert(fc.property(completeRowArbitrary, expectSameValueAfterPaste), PROPERTY_OPTIONS);
  });

  it('is checked on expressions of which most have a finite value', () => {
    const rows = fc.sample(completeRowArbitrary, { ...PROPERTY_OPTIONS, numRuns: 200 });
    expect(rows.map(evaluateAtSample).filter(isFiniteComplex).length).toBeGreaterThan(140);
  });

  it('keeps the exact value of any key sequence that is complete', () => {
    fc.assert(
      fc.property(editorStateArbitrary, ({ row }) => {
        fc.pre(parseRow(row).status === 'parsed');
        expectSameValueAfterPaste(row);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('writes text for any key sequence that leaves something to copy', () => {
    fc.assert(
      fc.property(editorStateArbitrary, ({ row }) => {
        expect(formatExpressionText(row).length > 0).toBe(row.length > 0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
