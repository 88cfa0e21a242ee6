import { serializeTypedKeys } from '@/tests/support/serializeEditorState';

it.each([
  ['K xₙ', 'K_[]|'],
  ['K xₙ p', 'K_[p]|'],
  ['K xₙ p s', 'K_[p]s|'],
  ['ω xₙ 0', 'ω_[0]|'],
  ['s xₙ 2', 's_[2]|'],
])('the subscript key attaches the next character only: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['V xₙ i xₙ', 'V_[i…]|'],
  ['V xₙ i xₙ n', 'V_[in]|'],
  ['R 1 xₙ a', 'R_[1a]|'],
])('the subscript key extends an existing subscript: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['K xₙ xₙ', 'K|'],
  ['K xₙ ⌫', 'K|'],
  ['K xₙ +', 'K+|'],
  ['V xₙ i xₙ x²', 'V_[i]^[2]|'],
])('an unused subscript placeholder is removed: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['xₙ', '|'],
  ['2 xₙ 3', '23|'],
])('the subscript key needs a letter before it: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});
