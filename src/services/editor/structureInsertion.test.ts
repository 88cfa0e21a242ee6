import { serializeTypedKeys } from '@/tests/support/serializeEditorState';

it.each([
  ['1 2 . 5 a/b', '[12.5/|]'],
  ['1 + 2 s a/b', '1+[2s/|]'],
  ['− 2 a/b', '−[2/|]'],
  ['2 × 3 a/b', '2×[3/|]'],
  ['3 EXP − 2 a/b', '[3E−2/|]'],
  ['4 prefix:k a/b', '[4{k}/|]'],
  ['2 s x² a/b', '[2s^[2]/|]'],
  ['5 n! a/b', '[5!/|]'],
  ['K ( s + 1 ) ( s + 2 ) a/b', '[K(s+1)(s+2)/|]'],
  ['1 + 2 sin t + 1 ) a/b', '1+[2sin(t+1)/|]'],
  ['sin π a/b', 'sin([π/|]'],
  ['1 + 2 ) a/b', '[1+2)/|]'],
  ['√ 2 → a/b', '[sqrt[2]/|]'],
  ['1 a/b 2 → a/b', '[[1/2]/|]'],
  ['1 a/b 2 a/b', '[1/[2/|]]'],
])('a/b takes the operand on its left: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 0 ∠ 3 0 a/b', '[10∠30°/|]'],
  ['1 + 2 ∠ − 3 0 a/b', '1+[2∠−30°/|]'],
  ['2 ∠ ( 1 + 2 ) a/b', '[2∠(1+2)°/|]'],
])('a/b takes a whole phasor: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['a/b', '[|/]'],
  ['1 + a/b', '1+[|/]'],
  ['sin a/b', 'sin([|/]'],
  ['2 ∠ a/b', '2∠[|/]°'],
])('a/b with no operand enters the numerator: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 a/b s + 1', '[1/s+1|]'],
  ['1 a/b 2 × 3', '[1/2×3|]'],
])('operators stay in a denominator: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 2 3 + 4 ← ← ← ← a/b', '[1/|23]+4'],
  ['1 a/b 2 ← ⌫ a/b', '[1/|2]'],
])('a/b inside a number splits it: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['√', 'sqrt[|]'],
  ['ⁿ√', 'root[|,]'],
  ['atan2', 'atan2[|,]'],
  ['log_b', 'logBase[|,]'],
  ['∫', 'integral[|,,,x]'],
  ['d/dx', 'derivative[x,|,]'],
])('a template starts in its first empty slot: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['∫ → → → t', 'integral[,,,t|]'],
  ['∫ → → → → t', 'integral[,,,t|]'],
  ['∫ → → → → ⌫ t', 'integral[,,,t|]'],
  ['d/dx ← R 1', 'derivative[R_[1]|,,]'],
])('a letter replaces the bound variable: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['∫ → → → t + 1', 'integral[,,,t]+1|'],
  ['∫ → → → π', 'integral[,,,x]π|'],
  ['d/dx ← t sin', 'derivative[t,sin(|,]'],
  ['d/dx ← t 2', 'derivative[t,2|,]'],
])('any other key leaves the variable slot first: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});
