import { serializeEditorState } from '@/tests/support/serializeEditorState';
import { createWorkspaceHarness } from '@/tests/support/workspaceHarness';

import { findExpressionError, suggestName } from './naming';

jest.useFakeTimers();

let harness;
beforeEach(() => {
  harness = createWorkspaceHarness();
});

function nameKeys(keys, symbolId) {
  harness.pressKeys(keys);
  harness.nameExpression(symbolId);
  return harness.getWorkspace().variables[0];
}

it.each([
  ['1 2 0', { value: { re: '120' }, scale: 'linear' }],
  ['− 2 . 5', { value: { re: '-2.5' }, scale: 'linear' }],
  ['4 . 7 prefix:k', { value: { re: '4700' }, scale: 'logarithmic', min: 47, max: 470_000 }],
  ['2 EXP − 2', { value: { re: '0.02' }, scale: 'logarithmic' }],
  ['1 + 2 = Ans', { value: { re: '3' } }],
])('makes "%s" a slider', (keys, expected) => {
  expect(nameKeys(keys, 'R')).toMatchObject({ kind: 'number', symbolId: 'R', ...expected });
});

it.each(['1 + 2', '3 j', '2 K', '1 a/b s', 'π'])('makes "%s" a formula', (keys) => {
  expect(nameKeys(keys, 'G').kind).toBe('formula');
});

it.each([
  ['+ 1', 'G+1|'],
  ['7', '7|'],
])('leaves the letter as after "=", so that "%s" gives %s', (keys, expected) => {
  nameKeys('1 a/b s', 'G');
  harness.pressKeys(keys);
  expect(serializeEditorState(harness.getWorkspace())).toBe(expected);
});

it('is one undo step', () => {
  nameKeys('1 + 2', 'G');
  harness.undoEdit();
  expect(serializeEditorState(harness.getWorkspace())).toBe('1+2|');
  expect(harness.getWorkspace().variables).toEqual([]);
});

it('stores the value of x + 1 as x', () => {
  nameKeys('x + 1', 'x');
  expect(nameKeys('+ 1', 'x')).toMatchObject({ kind: 'number', value: { re: '3' } });
});

it('stores the value when the letter is used through a formula', () => {
  nameKeys('2 x', 'y');
  expect(nameKeys('+ 1', 'x')).toMatchObject({ kind: 'number', value: { re: '3' } });
});

it.each([
  ['G s', 'G', 'G would depend on itself. Choose another name.'],
  ['2', 's', 's is reserved. Add a subscript.'],
])('refuses to name "%s" %s', (keys, symbolId, expected) => {
  expect(nameKeys(keys, symbolId)).toBeUndefined();
  expect(harness.refusals).toEqual([expected]);
});

it.each([
  ['AC', /Type a number/],
  ['1 +', /Finish the expression/],
])('has nothing to name after "%s"', (keys, expected) => {
  harness.pressKeys(keys);
  expect(findExpressionError(harness.getWorkspace())).toMatch(expected);
});

it.each([
  [[], '5', 'B'],
  [['B'], 'C', 'D'],
  [['Z_1'], '5', 'Z_2'],
  [['R_9', 'Z_2', 'Z_1', 'K'], '5', 'Z_3'],
  [['Z_1'], 'Z 2', 'Z_3'],
])('with A stored and the names %j, suggests for "%s" the name %s', (symbolIds, keys, expected) => {
  harness.storeValue('A', 1);
  symbolIds.forEach((symbolId) => nameKeys('1', symbolId));
  harness.pressKeys(keys);
  expect(suggestName(harness.getWorkspace(), harness.stores.memory.getState())).toBe(expected);
});
