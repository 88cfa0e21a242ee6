import { pressWorkspaceKeys } from '@/tests/support/pressWorkspaceKeys';
import { createVariables } from '@/tests/support/resolveText';
import { serializeEditorState } from '@/tests/support/serializeEditorState';
import { typeKeys } from '@/tests/support/typeKeys';

import { undoEdit } from './workspaceEdits';
import { insertNodes, pressKey, refreshAns } from './workspaceInput';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../editor/limits';

const CONSTANT_ROW = [{ type: 'constant', id: 'c' }];

function submitWorkspace(workspace) {
  return refreshAns({ ...workspace, isFinal: true }, 'rad');
}

describe('after "="', () => {
  const submitted = submitWorkspace(pressWorkspaceKeys('2 + 3'));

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
    ['prefix:k', '{Ans=5}×1{k}|'],
  ])('%s continues from Ans', (keys, expected) => {
    expect(serializeAfterKeys(keys)).toBe(expected);
  });

  it.each([
    ['⌫ 4', '2+4|'],
    ['← 4', '2+4|3'],
    ['→ 4', '2+34|'],
    ['xₙ', '2+3|'],
    [') × 4', '2+3)×4|'],
  ])('%s edits the old expression', (keys, expected) => {
    expect(serializeAfterKeys(keys)).toBe(expected);
  });

  it.each([
    ['7', '7|'],
    ['sin Ans', 'sin({Ans=5}|'],
    ['√', 'sqrt[|]'],
    ['EXP', '1E|'],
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
    const resubmitted = submitWorkspace(pressWorkspaceKeys('+ 1', submitted));
    expect(serializeEditorState(pressWorkspaceKeys('→ + Ans', resubmitted))).toBe(
      '{Ans=5}+1+{Ans=6}|',
    );
  });

  it('a prefix joins a typed number', () => {
    const workspace = submitWorkspace(pressWorkspaceKeys('4 . 7'));
    expect(pressWorkspaceKeys('prefix:k', workspace).row).toEqual(typeKeys('4 . 7 prefix:k').row);
  });

  it('an operator continues from a lone letter, which stays live', () => {
    const workspace = submitWorkspace(pressWorkspaceKeys('R'));
    expect(serializeEditorState(pressWorkspaceKeys('×', workspace))).toBe('R×|');
  });

  it.each([
    ['1 ÷ 0', '1÷0×2|'],
    ['0 a/b 0', '[0/0]×2|'],
  ])('an operator edits "%s", which has no finite value', (keys, expected) => {
    const workspace = submitWorkspace(pressWorkspaceKeys(keys, submitted));
    expect(serializeEditorState(pressWorkspaceKeys('× 2', workspace))).toBe(expected);
  });

  it('Ans follows a change of angle unit', () => {
    const workspace = submitWorkspace(pressWorkspaceKeys('cos 1 8 0'));
    expect(refreshAns(workspace, 'deg').ans.re).toBe('-1');
  });
});

describe('insertNodes', () => {
  it('is one undo step', () => {
    const { workspace } = insertNodes(pressWorkspaceKeys('3 ×'), typeKeys('1 + 2').row);
    expect(serializeEditorState(undoEdit(workspace))).toBe('3×|');
  });

  it('assigns its variables in the same step', () => {
    const variables = createVariables({ parameterValues: { K: 7 }, formulas: { G: 'K/s' } });
    const { workspace } = insertNodes(pressWorkspaceKeys('2'), typeKeys('G').row, variables);
    expect(workspace.variables).toEqual(variables);
    expect(undoEdit(workspace)).toMatchObject({ row: typeKeys('2').row, variables: [] });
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
