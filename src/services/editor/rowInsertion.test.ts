import { serializeEditorState } from '@/tests/support/serializeEditorState';
import { typeKeys } from '@/tests/support/typeKeys';

import { insertRow } from './rowInsertion';

function serializeInsertion(existingKeys, insertedKeys) {
  return serializeEditorState(insertRow(typeKeys(existingKeys), typeKeys(insertedKeys).row));
}

it.each([
  ['', '1 + 2', '1+2|'],
  ['3 +', '1 − 2', '3+1−2|'],
  ['sin', '1 + 2', 'sin(1+2|'],
  ['3 a/b', '1 + 2', '[3/1+2|]'],
  ['− 3 ← ←', '1 + 2', '1+2|−3'],
  ['3 ×', '4 5', '3×45|'],
  ['3 ×', '4 EXP − 5', '3×4E−5|'],
  ['1 ÷', '2 π', '1÷2π|'],
  ['3', 'sin 1 + 2 )', '3sin(1+2)|'],
  ['2 ∠', '3 0', '2∠30|°'],
])('after "%s" it inserts "%s" as it is', (existingKeys, insertedKeys, expected) => {
  expect(serializeInsertion(existingKeys, insertedKeys)).toBe(expected);
});

it.each([
  ['3 ×', '1 + 2', '3×(1+2)|'],
  ['3 −', '1 + 2', '3−(1+2)|'],
  ['3 × +', '1 + 2', '3×+(1+2)|'],
  ['1 ÷', '2 × 3', '1÷(2×3)|'],
  ['3', '− 2', '3(−2)|'],
  ['3', '4', '3(4)|'],
  ['3 ←', '4', '(4)|3'],
  ['3', '1 a/b 2', '3([1/2])|'],
  ['s', '2', 's(2)|'],
  ['× 3 ← ←', '1 + 2', '(1+2)|×3'],
  ['x² ← ← ←', '2 s', '(2s)|^[2]'],
  ['2 ∠', '3 0 + 1 5', '2∠(30+15)|°'],
])('after "%s" it brackets "%s" to keep its meaning', (existingKeys, insertedKeys, expected) => {
  expect(serializeInsertion(existingKeys, insertedKeys)).toBe(expected);
});

it('closes the brackets that the inserted row leaves open', () => {
  expect(serializeInsertion('+ 3 ← ←', 'sin 1')).toBe('sin(1)|+3');
});

it('inserts a constant between digits without brackets', () => {
  const state = insertRow(typeKeys('2 3 ←'), [{ type: 'constant', id: 'c' }]);
  expect(serializeEditorState(state)).toBe('2{c}|3');
});
