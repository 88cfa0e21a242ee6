import fc from 'fast-check';

import { keySequenceArbitrary } from '@/tests/support/arbitraries';
import { pressWorkspaceKeys } from '@/tests/support/pressWorkspaceKeys';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { EMPTY_WORKSPACE } from './workspace';
import { markResultFinal, setSlider, undoEdit } from './workspaceEdits';
import { createWorkspaceStorage } from './workspaceStorage';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../editor/limits';
import { decodeValue, encodeValue } from '../storage/envelope';
import { getByteLength } from '../storage/sizeLimit';
import { createSlider } from '../variables/sliders/slider';

const STORAGE = createWorkspaceStorage(1);

function reloadWorkspace(workspace) {
  return decodeValue(STORAGE, encodeValue(STORAGE, workspace));
}

function decodeData(data) {
  return decodeValue(STORAGE, JSON.stringify({ version: 1, data })).value;
}

it('reloads any workspace equal', () => {
  fc.assert(
    fc.property(keySequenceArbitrary, fc.integer(), (keyIds, numerator) => {
      const edited = undoEdit(pressWorkspaceKeys(keyIds.join(' ')));
      const workspace = markResultFinal(edited, { re: numerator / 7, im: 0.1 });
      expect(reloadWorkspace(workspace)).toStrictEqual({ value: workspace, isComplete: true });
    }),
    PROPERTY_OPTIONS,
  );
});

it('reloads an expression of MAX_DEPTH levels', () => {
  const workspace = pressWorkspaceKeys('1 a/b '.repeat(MAX_DEPTH));
  expect(reloadWorkspace(workspace).value.row).toEqual(workspace.row);
});

describe('a damaged field', () => {
  const resistorSlider = { symbolId: 'R', value: 5, min: 0, max: 10 };
  const edited = setSlider(undoEdit(pressWorkspaceKeys('R a/b C s')), resistorSlider);
  const workspace = markResultFinal(edited, { re: 5, im: 0 });

  it.each([
    ['cursor', [7, 1, 0], [1]],
    ['cursor', 'end', [1]],
    ['plot', { viewports: 3 }, EMPTY_WORKSPACE.plot],
    ['ans', { re: null }, null],
    ['sliders', [resistorSlider, { symbolId: 'C' }], [resistorSlider, createSlider('C')]],
    ['undoStack', [{ row: 'R' }, ...workspace.undoStack], workspace.undoStack],
    ['redoStack', [{ row: [], cursor: [3], sliders: [] }], []],
  ])('%s costs only itself', (name, storedValue, expected) => {
    expect(decodeData({ ...workspace, [name]: storedValue })).toEqual({
      ...workspace,
      [name]: expected,
    });
  });

  it('row leaves the previous expression one undo away', () => {
    const recovered = decodeData({ ...workspace, row: [{ type: 'matrix' }] });
    expect(undoEdit(recovered).row).toEqual(workspace.undoStack[0].row);
  });
});

it.each([[null], [7], [[]], [{}]])('loads %j as an empty workspace', (data) => {
  expect(decodeData(data)).toEqual(EMPTY_WORKSPACE);
});

describe('the largest workspace', () => {
  const typed = pressWorkspaceKeys('π '.repeat(MAX_NODE_COUNT));
  const workspace = Array.from({ length: 50 }).reduce((current) => undoEdit(current), typed);

  it('is stored in under 0.35 MB', () => {
    expect(getByteLength(encodeValue(STORAGE, workspace))).toBeLessThan(350_000);
  });

  it('keeps its expression', () => {
    expect(reloadWorkspace(workspace).value.row).toEqual(workspace.row);
  });

  it.each(['undoStack', 'redoStack'])('keeps the top of its %s', (name) => {
    expect(reloadWorkspace(workspace).value[name].slice(0, 4)).toEqual(workspace[name].slice(0, 4));
  });
});
