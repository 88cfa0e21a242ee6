import { serializeTypedKeys } from '@/tests/support/serializeEditorState';

it.each([
  ['s x² + 1', 's^[2]+1|'],
  ['4 x⁻¹', '4^[−1]|'],
])('x² and x⁻¹ leave the cursor outside: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['3 x² x²', '(3^[2])^[2]|'],
  ['2 s x² xʸ 3', '2(s^[2])^[3|]'],
  ['1 2 x² x⁻¹', '(12^[2])^[−1]|'],
  ['sin t ) x² x²', '(sin(t)^[2])^[2]|'],
  ['1 a/b 2 → x²', '([1/2])^[2]|'],
  ['1 + 2 ∠ 3 0 → x⁻¹', '1+(2∠30°)^[−1]|'],
  ['2 EXP − 3 x²', '(2E−3)^[2]|'],
  ['2 xʸ 3 ← ← x²', '(2^[3])^[2]|'],
])('a base that an exponent would seem to split gets brackets: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 xʸ', '2^[|]'],
  ['2 xʸ 3 ← ← xʸ', '2^[|3]'],
])('xʸ enters an exponent: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['eˣ', 'e^[|]'],
  ['2 eˣ − t', '2e^[−t|]'],
  ['10ˣ 3', '10^[3|]'],
  ['2 + 10ˣ 3', '2+10^[3|]'],
  ['2 10ˣ 3', '2×10^[3|]'],
  ['R 10ˣ 3', 'R×10^[3|]'],
])('eˣ and 10ˣ bring their base: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 ∠ 3 0 x²', '(2∠30°)^[2]|'],
  ['2 ∠ 3 0 x⁻¹', '(2∠30°)^[−1]|'],
  ['2 ∠ 3 0 xʸ 3', '(2∠30°)^[3|]'],
])('a power applies to a whole phasor: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});
