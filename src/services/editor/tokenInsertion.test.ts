import { serializeTypedKeys } from '@/tests/support/serializeEditorState';

it.each([
  ['6 ÷ 2 + 1', '6÷2+1|'],
  ['1 3 ← 2', '12|3'],
  ['4 . 7 prefix:k ∥ 5 n!', '4.7{k}∥5!|'],
])('a token is inserted at the cursor: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['R 1', 'R_[1]|'],
  ['R 1 2', 'R_[12]|'],
  ['R 1 C 2', 'R_[1]C_[2]|'],
  ['ω xₙ 0 1', 'ω_[01]|'],
])('digits after a parameter are its subscript: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['3 + j 4', '3+j4|'],
  ['j 2 π 5 0', 'j2π50|'],
  ['s 2', 's2|'],
  ['e 2', 'e2|'],
])('digits after a reserved letter stay digits: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['R . 5', 'R.5|'],
  ['R xₙ . 5', 'R.5|'],
])('a decimal point never joins a subscript: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['3 + 4 i', '3+4j|'],
  ['4 prefix:k i', '4{k}j|'],
  ['i', 'i|'],
  ['2 + i', '2+i|'],
  ['R 1 i', 'R_[1]i|'],
  ['K xₙ i', 'K_[i]|'],
])('i is j only straight after a number: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['s xʸ 3 + 2 s', 's^[3]+2s|'],
  ['e xʸ − s + 1', 'e^[−s]+1|'],
  ['e xʸ j π − 1', 'e^[jπ]−1|'],
  ['2 xʸ 3 xʸ 2 + 1', '2^[3^[2]]+1|'],
  ['2 xʸ ( 1 + 2 ) + 1', '2^[(1+2)]+1|'],
  ['2 xʸ 1 a/b 2 → + 1', '2^[[1/2]]+1|'],
])('+ and − leave a complete exponent: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 xʸ −', '2^[−|]'],
  ['2 xʸ 3 × − 2', '2^[3×−2|]'],
  ['2 xʸ 3 EXP − 2', '2^[3E−2|]'],
  ['2 xʸ ( 1 + 2', '2^[(1+2|]'],
  ['2 xʸ sin 1 − 2', '2^[sin(1−2|]'],
  ['2 xʸ 1 3 ← +', '2^[1+|3]'],
  ['2 xʸ 1 a/b 2 + 1', '2^[[1/2+1|]]'],
])('any other operator stays in the exponent: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['3 EXP − 2', '3E−2|'],
  ['EXP 3', '1E3|'],
  ['2 + EXP 3', '2+1E3|'],
  ['π EXP 3', 'π×1E3|'],
  ['R EXP 3', 'R×1E3|'],
  ['2 x² EXP 3', '2^[2]×1E3|'],
  ['2 EXP EXP 3', '2E3|'],
])('EXP always follows a mantissa: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});
