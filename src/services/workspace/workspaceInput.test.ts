import { pressWorkspaceKeys } from '@/tests/support/pressWorkspaceKeys';
import { serializeEditorState } from '@/tests/support/serializeEditorState';
import { typeKeys } from '@/tests/support/typeKeys';

import { markResultFinal, undoEdit } from './workspaceEdits';
import { insertNodes, pressKey } from './workspaceInput';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../editor/limits';

const CONSTANT_ROW = [{ type: 'constant', id: 'c' }];

describe('after "="', () => {
  const submitted = markResultFinal(pressWorkspaceKeys('2 + 3'), { re: 5, im: 0 });

  function serializeAfterKeys(keys) {
    return serializeEditorState(pressWorkspaceKeys(keys, submitted));
  }

  it.each([
    ['+ 1', '{Ans=5}+1|'],
    ['− 1', '{Ans=5}−1|'],
    ['∥', '{Ans=5}∥|'],
    ['a/b', '[{Ans=5}/|]'],
    ['x²', '{Ans=5}^[2]|'],
    ['xʸ', '{Ans=5}^[|]'],
    ['n!', '{Ans=5}!|'],
    ['∠', '{Ans=5}∠|°'],
  ])('%s continues from Ans', (keys, expected) => {
    expect(serializeAfterKeys(keys)).toBe(expected);
  });

  it.each([
    ['⌫ 4', '2+4|'],
    ['← 4', '2+4|3'],
    ['→ 4', '2+34|'],
  ])('%s edits the old expression', (keys, expected) => {
    expect(serializeAfterKeys(keys)).toBe(expected);
  });

  it.each([
    ['7', '7|'],
    ['sin Ans', 'sin({Ans=5}|'],
    ['√', 'sqrt[|]'],
    ['EXP', '1E|'],
    ['xₙ', '|'],
    ['Ans', '{Ans=5}|'],
    ['AC Ans', '{Ans=5}|'],
  ])('%s starts a new expression', (keys, expected) => {
    expect(serializeAfterKeys(keys)).toBe(expected);
  });

  it('an insertion starts a new expression', () => {
    expect(serializeEditorState(insertNodes(submitted, CONSTANT_ROW).workspace)).toBe('{c}|');
  });

  it('one undo returns from Ans to the old expression', () => {
    expect(serializeEditorState(undoEdit(pressWorkspaceKeys('+', submitted)))).toBe('2+3|');
  });

  it('an inserted Ans keeps its value when Ans changes', () => {
    const resubmitted = markResultFinal(pressWorkspaceKeys('+ 1', submitted), { re: 6, im: 0 });
    expect(serializeEditorState(pressWorkspaceKeys('→ + Ans', resubmitted))).toBe(
      '{Ans=5}+1+{Ans=6}|',
    );
  });

  it('an operator edits the old expression while there is no Ans', () => {
    const workspace = markResultFinal(pressWorkspaceKeys('1 ÷ 0'), { re: Infinity, im: 0 });
    expect(serializeEditorState(pressWorkspaceKeys('+', workspace))).toBe('1÷0+|');
  });
});

describe('insertNodes', () => {
  it('is one undo step', () => {
    const { workspace } = insertNodes(pressWorkspaceKeys('3 ×'), typeKeys('1 + 2').row);
    expect(serializeEditorState(undoEdit(workspace))).toBe('3×|');
  });

  it('creates the sliders of the inserted row', () => {
    const { workspace } = insertNodes(pressWorkspaceKeys('R'), typeKeys('C s').row);
    expect(workspace.sliders.map(({ symbolId }) => symbolId)).toEqual(['R', 'C']);
  });
});

describe('at the size limits', () => {
  const longest = pressWorkspaceKeys('1 '.repeat(MAX_NODE_COUNT));
  const deepest = pressWorkspaceKeys('√ '.repeat(MAX_DEPTH));

  it.each([
    ['another digit', () => pressKey(longest, '1'), 'too long'],
    ['an insertion', () => insertNodes(longest, CONSTANT_ROW), 'too long'],
    ['another level', () => pressKey(deepest, 'a/b'), 'nested too deeply'],
  ])('%s is refused', (_title, applyInput, cause) => {
    expect(applyInput()).toEqual({ status: 'refused', message: expect.stringContaining(cause) });
  });

  it('⌫ is accepted', () => {
    expect(pressWorkspaceKeys('⌫', longest).row).toHaveLength(MAX_NODE_COUNT - 1);
  });
});
