import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { createInput } from '@/tests/support/resolveText';
import { typeKeys } from '@/tests/support/typeKeys';

import { evaluateRow } from '../expression/evaluateRow';
import { convertToDoubles } from '../math/decimal/decimalValue';

const PARAMETER_VALUES = { x: 2, R_1: 3, R_2: 6, K_p: 5, ω_n: 7, ω_0: 10 };
const TOLERANCE = { relative: 1e-9 };

function evaluateKeys(keys, angleUnit = 'rad') {
  const options = { angleUnit, parameterValues: PARAMETER_VALUES };
  return evaluateRow(createInput(typeKeys(keys).row, options), 'live');
}

function createPhasor(magnitude, angleDeg) {
  const angle = (angleDeg * Math.PI) / 180;
  return { re: magnitude * Math.cos(angle), im: magnitude * Math.sin(angle) };
}

it.each([
  ['6 ÷ 2 + 1', 4],
  ['1 0 0 ÷ 5 ÷ 4', 5],
  ['1 ÷ 2 π x', 1 / (4 * Math.PI)],
  ['1 + 2 x a/b 3 + 5', 1.5],
  ['a/b 1 → 4', 0.25],
  ['1 a/b 2 → a/b 4', 0.125],
  ['cos 0 ) a/b 4', 0.25],
  ['x xʸ 3 + 2 x', 12],
  ['e xʸ − x + 1', Math.exp(-2) + 1],
  ['2 xʸ 3 EXP − 2', 2 ** 0.03],
  ['2 xʸ 3 xʸ 2', 512],
  ['3 x² + 1', 10],
  ['3 x² x²', 81],
  ['2 x² xʸ 3', 64],
  ['4 x⁻¹ × 2', 0.5],
  ['− 2 x²', -4],
  ['3 EXP − 2', 0.03],
  ['EXP 3', 1000],
  ['π EXP 3', 1000 * Math.PI],
  ['2 10ˣ 3', 2000],
  ['2 eˣ 1', 2 * Math.E],
  ['2 ∠ 3 0 × 3', createPhasor(6, 30)],
  ['2 ∠ 3 0 °', createPhasor(2, 30)],
  ['2 ∠ − 3 0 a/b 4', createPhasor(0.5, -30)],
  ['( 2 ∠ 3 0 ) x²', createPhasor(4, 60)],
  ['2 ∠ 3 0 → x⁻¹', createPhasor(0.5, -30)],
  ['2 ∠ ( 3 0 + 1 5', createPhasor(2, 45)],
  ['Re 2 ∠ ( 3 0 + 3 0 ) )', 1],
  ['2 ∠ π a/b 6', createPhasor(2, 30)],
  ['2 ( 3 + 4', 14],
  ['3 + 4 ) × 2', 14],
  ['sin 1 a/b 2 )', Math.sin(0.5)],
  ['sin 1 a/b 2 ) + 1', Math.sin(0.5) + 1],
  ['√ 9 ) + 7', 10],
  ['2 xʸ 3 ← ⌫', 8],
  ['√ 9 ← ⌫', 9],
  ['3 + j 4', { re: 3, im: 4 }],
  ['3 + 4 i', { re: 3, im: 4 }],
  ['4 . 7 prefix:k', 4700],
  ['6 ∥ 3 + 1', 3],
  ['5 n!', 120],
  ['ⁿ√ 3 → − 8', -2],
  ['log 1 0 0 0', 3],
  ['log_b 2 → 8 ) + 1', 4],
  ['atan2 1 → − 1', 0.75 * Math.PI],
  ['u(x) 0', 1],
  ['∫ 0 → 3 → x x²', 9],
  ['∫ 0 → π → sin t ) x² → t', Math.PI / 2],
  ['d/dx x xʸ 3 ) 4', 48],
  ['x ( x + 1 )', 6],
  ['j 2 π x', { re: 0, im: 4 * Math.PI }],
  ['R 1 ∥ R 2', 2],
  ['2 × 3 ∥ 3', 2],
  ['K xₙ p ω xₙ n + ω xₙ 0', 45],
  ['1 prefix:p × 1 prefix:G', 1e-3],
  ['1 0 0 prefix:n × 2 prefix:M', 0.2],
  ['1 prefix:m ÷ 4 prefix:µ', 250],
  ['2 0 log abs 1 a/b 1 + j ) )', -10 * Math.log10(2)],
  ['2 xʸ 3 ) × 2', 16],
  ['8 xʸ 1 a/b 3 ) + 1', 3],
  ['∫ 0 → π → sin x ) ) + 1', 3],
  ['2 ∠ a/b π → 6', createPhasor(2, 30)],
  ['1 0 ∠ ( 9 0 − ( 1 0 + 5', createPhasor(10, 75)],
  ['1 0 ∠ ( 2 a/b 3 → π )', createPhasor(10, 120)],
  ['1 0 ∠ ( . 5 + π )', createPhasor(10, 180 + 90 / Math.PI)],
  ['1 0 ∠ ( π + . 5 )', createPhasor(10, 180 + 90 / Math.PI)],
  ['Σ 1 → 4 → n x² ) + 1', 31],
  ['∫ 0 → ∞ → eˣ − x', 1],
])('%s gives %j', (keys, expected) => {
  expectCloseTo(convertToDoubles(evaluateKeys(keys).value), expected, TOLERANCE);
});

describe.each(['rad', 'deg'])('with the angle unit %s', (angleUnit) => {
  it.each([
    ['sin 3 0 °', 0.5],
    ['eˣ j 3 0 °', createPhasor(1, 30)],
    ['sinh 1', Math.sinh(1)],
    ['2 ∠ 3 0', createPhasor(2, 30)],
    ['2 ∠ 3 0 x²', createPhasor(4, 60)],
    ['2 ∠ 3 0 + ⌫ ⌫ ⌫ 5', createPhasor(2, 35)],
    ['1 0 ∠ − cos⁻¹ . 8', { re: 8, im: -6 }],
    ['2 ∠ ( 3 0 ° + 1 5 ° )', createPhasor(2, 45)],
  ])('%s gives %j', (keys, expected) => {
    expectCloseTo(convertToDoubles(evaluateKeys(keys, angleUnit).value), expected, TOLERANCE);
  });
});

it.each([
  ['sin 3 0', 0.5],
  ['tan⁻¹ 1', 45],
  ['arg j', 90],
])('%s gives %j in degrees', (keys, expected) => {
  expectCloseTo(convertToDoubles(evaluateKeys(keys, 'deg').value), expected, TOLERANCE);
});

it.each([
  ['1 +', 'incomplete'],
  ['1 a/b', 'incomplete'],
  ['2 ∠', 'incomplete'],
  ['2 EXP −', 'incomplete'],
  ['K xₙ', 'incomplete'],
  ['1 . 2 . 3', 'error'],
  ['s 2', 'error'],
  ['1 ÷ 2 π f', 'plot'],
  ['1 AC', 'empty'],
])('%s has the status %s', (keys, expected) => {
  expect(evaluateKeys(keys).status).toBe(expected);
});

it.each([
  ['R c k g h', ['R', 'c', 'k', 'g', 'h']],
  ['j e π s t f ω', []],
  ['R 1 + R 2', ['R_1', 'R_2']],
  ['ζ ω xₙ n', ['ζ', 'ω_n']],
  ['∫ 0 → a → x', ['a']],
])('%s has the parameters %j', (keys, expected) => {
  expect(createInput(typeKeys(keys).row).variables.map(({ symbolId }) => symbolId)).toEqual(
    expected,
  );
});
