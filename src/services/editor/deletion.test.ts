import { serializeTypedKeys } from '@/tests/support/serializeEditorState';

it.each([
  ['1 2 ⌫', '1|'],
  ['2 sin ⌫', '2|'],
  ['2 EXP ⌫', '2|'],
  ['sin 1 ) ← ← ⌫', '|1)'],
])('⌫ removes one token: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['⌫', '|'],
  ['1 ← ⌫', '|1'],
])('⌫ at the start of the expression changes nothing: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 + 2 ← ⌫', '1|2'],
  ['1 + 2 ← ⌫ ×', '1×|2'],
  ['R + 2 ← ⌫ −', 'R−|2'],
])(
  '⌫ between two numbers leaves the cursor there for another operator: %s gives %s',
  (keys, expected) => {
    expect(serializeTypedKeys(keys)).toBe(expected);
  },
);

it.each([
  ['R 1 2 ⌫', 'R_[1]|'],
  ['R 1 ⌫', 'R|'],
  ['R 1 ⌫ ⌫', '|'],
])('⌫ shortens a subscript before it removes the letter: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 ∠ ⌫', '2|'],
  ['2 ∠ ( ⌫', '2∠|°'],
  ['sin ) ← ⌫', '|'],
])('⌫ removes both halves of an empty pair: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 a/b 2 → ⌫', '[1/2|]'],
  ['s x² ⌫', 's^[2|]'],
  ['√ 2 → ⌫', 'sqrt[2|]'],
])('⌫ after a filled structure enters it: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 + a/b ⌫', '1+|'],
  ['2 xʸ ⌫', '2|'],
  ['√ → ⌫', '|'],
  ['atan2 → ⌫', '|'],
  ['2 ∫ ⌫', '2|'],
  ['d/dx ⌫', '|'],
])('⌫ removes an empty structure: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 s a/b ⌫', '2s|'],
  ['1 a/b s ← ⌫', '1|s'],
  ['√ 2 ← ⌫', '|2'],
  ['ⁿ√ 3 → 8 ← ⌫', '|8'],
])('⌫ at the start of a denominator or radicand unwraps: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['a/b → s ← ← ⌫', '|s'],
  ['2 + a/b → s ← ← ⌫', '2+|s'],
])('⌫ in an empty numerator unwraps: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 xʸ 3 ← ⌫', '2|^[3]'],
  ['1 a/b 2 ← ← ← ⌫', '|[1/2]'],
  ['atan2 1 → 2 ← ⌫', 'atan2[1|,2]'],
  ['log_b 2 → 8 ← ⌫', 'logBase[2|,8]'],
])('⌫ at the start of any other slot only moves the cursor: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});
