import { evaluateValue } from '@/tests/support/evaluateValue';
import { createInput, resolveRow } from '@/tests/support/resolveText';
import { typeKeys } from '@/tests/support/typeKeys';

import { convertToDoubles } from '../../math/decimal/decimalValue';
import { evaluateRow } from '../evaluateRow';

function parseKeys(keys) {
  return resolveRow(typeKeys(keys).row);
}

function evaluateKeys(keys) {
  return convertToDoubles(evaluateRow(createInput(typeKeys(keys).row), 'live').value);
}

describe('precedence', () => {
  it.each([
    ['6 ÷ 2 + 1', '4'],
    ['1 0 0 ÷ 5 ÷ 4', '5'],
    ['1 ÷ 2 π', '1/(2*pi)'],
    ['1 ÷ 2 × π', 'pi/2'],
    ['− 2 x²', '-4'],
    ['− 3 n!', '-6'],
    ['3 n! x²', '36'],
    ['2 × − 3', '-6'],
    ['1 + 2 ∥ 2', '2'],
    ['2 × 3 ∥ 6', '3'],
    ['3 + j 4', '3+4*j'],
    ['2 ∠ 9 0 × 3', '6*j'],
    ['8 ÷ 2 ∠ 9 0', '-4*j'],
    ['2 ∠ − 9 0', '-2*j'],
  ])('reads %s as %s', (keys, text) => {
    expect(evaluateKeys(keys)).toEqual(evaluateValue(text));
  });

  it.each(['2 ( 3 + 4', '3 + 4 ) 2'])('closes the unmatched bracket of %s at the edge', (keys) => {
    expect(evaluateKeys(keys).re).toBe(14);
  });
});

describe('numbers', () => {
  it.each([
    ['. 5', 0.5],
    ['5 .', 5],
    ['3 EXP − 2', 0.03],
    ['4 . 7 prefix:n', 4.7e-9],
    ['4 prefix:k 7', 4700],
    ['1 EXP 3 prefix:m', 1],
  ])('reads %s as %p', (keys, expected) => {
    expect(parseKeys(keys).tree).toMatchObject({ type: 'number', value: { re: expected, im: 0 } });
  });
});

it('reports an empty row', () => {
  expect(resolveRow([])).toEqual({ status: 'empty' });
});

it.each([
  ['1 +', 'Enter a value after +', [1]],
  ['2 ∠', 'Enter an angle after ∠', [1]],
  ['(', 'Enter a value inside the brackets', [0]],
  ['1 + sin', 'Enter a value for sin', [2]],
  ['.', 'Enter a digit after the decimal point', [0]],
  ['3 EXP −', 'Enter the power of ten after E', [1]],
  ['K xₙ', 'Enter the subscript of K', [0]],
  ['1 a/b', 'Enter the denominator', [0, 1, 0]],
  ['2 xʸ', 'Enter the exponent', [1, 0, 0]],
  ['∫', 'Enter the lower limit', [0, 0, 0]],
  ['√ 2 ×', 'Enter a value after ×', [0, 0, 1]],
])('reports %s as incomplete', (keys, message, path) => {
  expect(parseKeys(keys)).toEqual({ status: 'incomplete', error: { message, path } });
});

it.each([
  ['1 . 2 . 3', 'A number can have only one decimal point', [3]],
  ['1 EXP 2 . 5', 'The power of ten after E must be a whole number', [1]],
  ['s 2', 'Did you mean s² or s₂?', [1]],
  ['1 . 2 e 1 6', 'For a power of ten, use the EXP key instead of e', [4]],
  ['t . 5', 'Put × between t and the number', [1]],
  ['π prefix:k', 'The prefix k must follow a number', [1]],
  ['4 . 7 prefix:k 2', 'Put an operator between k and the next number', [4]],
  ['( × 2', 'Enter a value before ×', [1]],
  ['1 a/b 1 . . 2', 'A number can have only one decimal point', [0, 1, 2]],
])('reports %s as invalid', (keys, message, path) => {
  expect(parseKeys(keys)).toEqual({ status: 'error', error: { message, path } });
});

it('requires a letter as the variable of an integral', () => {
  const one = typeKeys('1').row;
  expect(resolveRow([{ type: 'integral', slots: [one, one, one, one] }]).error).toEqual({
    message: 'The variable must be a single letter',
    path: [0, 3, 0],
  });
});
