import { serializeTypedKeys } from '@/tests/support/serializeEditorState';

it.each([
  ['2 ∠', '2∠|°'],
  ['2 ∠ 3 0', '2∠30|°'],
  ['2 ∠ − 3 0', '2∠−30|°'],
  ['2 ∠ 3 EXP − 1', '2∠3E−1|°'],
])('∠ keeps the angle before its degree sign: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 ∠ 3 0 × 3', '2∠30°×3|'],
  ['2 ∠ − 3 0 − 1', '2∠−30°−1|'],
  ['2 ∠ 3 0 ∥ 1 ∠ 5', '2∠30°∥1∠5|°'],
  ['2 ∠ 10ˣ 2 + 1', '2∠10^[2]°+1|'],
  ['2 xʸ 1 ∠ 9 0 + 1', '2^[1∠90°]+1|'],
])('an operator steps past the degree sign of a complete angle: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['3 0 ° ← + 1', '30+1|°'],
  ['2 ∠ 5 + 3 ° ← × 2', '2∠5°+3×2|°'],
])('an operator stays before any other degree sign: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 0 3 0 ← ← ∠', '10∠|30°'],
  ['1 0 ∠ 3 0 ← ← ⌫ ∠', '10∠|30°'],
  ['2 + 3 ← ← ∠', '2∠|°+3'],
])('∠ takes the number after it as its angle: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 ∠ 3 0 + ⌫ ⌫ ⌫ 5', '2∠35|°'],
  ['2 ∠ → ⌫ 1', '2∠1|'],
  ['2 ∠ √ 3 ° ← ← ⌫ → → ⌫', '2∠3|°'],
  ['2 ∠ ( 9 ) ⌫ + 5', '2∠(9+5|)°'],
  ['3 0 ° ⌫', '30|'],
])('⌫ keeps only the degree sign of a filled angle: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});
