import { serializeTypedKeys } from '@/tests/support/serializeEditorState';

it.each([
  ['1 →', '1|'],
  ['1 ← ←', '|1'],
  ['1 ↑', '1|'],
  ['1 ↓', '1|'],
])('an arrow stops at the edge of the expression: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 a/b 2 ↑', '[1|/2]'],
  ['a/b 1 ↓', '[1/|]'],
  ['1 2 a/b 3 4 5 6 ← ← ↑', '[1|2/3456]'],
  ['1 a/b √ 2 ↑', '[|1/sqrt[2]]'],
  ['1 a/b 2 a/b 3 ↑ ↑', '[|1/[2/3]]'],
  ['∫ ↑', 'integral[,|,,x]'],
  ['∫ → → ↓', 'integral[|,,,x]'],
  ['ⁿ√ 3 → 8 ↑', 'root[3|,8]'],
])('up and down move between stacked slots: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 xʸ 3 ↓', '2^[3]|'],
  ['ⁿ√ 3 ↓', 'root[3,|]'],
  ['log_b 2 ↑', 'logBase[2,|]'],
])('a move toward the baseline leaves a raised or lowered slot: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 a/b 2 → ↑', '[1|/2]'],
  ['1 a/b 2 ← ← ← ← ↓', '[1/|2]'],
  ['s x² ↑', 's^[2|]'],
])('up and down enter an adjacent structure: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});
