import fc from 'fast-check';
import times from 'lodash/times';

import { pressWorkspaceKeys } from '@/tests/support/pressWorkspaceKeys';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { createVariables } from '@/tests/support/resolveText';
import {
  createWorkspaceHarness,
  workspaceCommandsArbitrary,
} from '@/tests/support/workspaceHarness';

import { setNumber, setVariables } from './variableEdits';
import { EMPTY_WORKSPACE } from './workspace';
import { markResultFinal, undoEdit } from './workspaceEdits';
import { createWorkspaceStorage } from './workspaceStorage';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../editor/limits';
import { createExactValue } from '../math/decimal/decimalValue';
import { decodeValue, encodeValue } from '../storage/storageDefinition';
import { MAX_VARIABLE_COUNT } from '../variables/variableLimits';

const STORAGE = createWorkspaceStorage(1);

function reloadWorkspace(workspace) {
  return decodeValue(STORAGE, encodeValue(STORAGE, workspace));
}

function decodeData(data, version = 2) {
  return decodeValue(STORAGE, JSON.stringify({ version, data })).value;
}

it('reloads any workspace equal', () => {
  fc.assert(
    fc.property(workspaceCommandsArbitrary, (commands) => {
      const harness = createWorkspaceHarness();
      commands.forEach(harness.runCommand);
      const workspace = undoEdit(harness.getWorkspace());
      expect(reloadWorkspace(workspace)).toStrictEqual({ status: 'loaded', value: workspace });
    }),
    PROPERTY_OPTIONS,
  );
});

it('reloads an expression of MAX_DEPTH levels', () => {
  const workspace = pressWorkspaceKeys('1 a/b '.repeat(MAX_DEPTH));
  expect(reloadWorkspace(workspace).value.row).toEqual(workspace.row);
});

describe('a damaged field', () => {
  const value = createExactValue(5);
  const edited = setNumber(pressWorkspaceKeys('R a/b C'), 'R', value);
  const workspace = { ...markResultFinal(edited, value, 'rad'), ansAngleUnit: null };

  it.each([
    ['cursor', [7, 1, 0], [1]],
    ['cursor', 'end', [1]],
    ['plot', { viewports: 3 }, EMPTY_WORKSPACE.plot],
    ['ans', { re: null }, null],
    ['variables', [...workspace.variables, { symbolId: 'C' }], workspace.variables],
    ['openFormula', { symbolId: 'C', row: [], cursor: [2], previousNumber: null }, null],
    ['undoStack', [{ row: 'R' }, ...workspace.undoStack], workspace.undoStack],
    ['redoStack', [{ ...EMPTY_WORKSPACE, cursor: [3] }], []],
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

  it('is stored in under 0.45 MB', () => {
    expect(Buffer.byteLength(encodeValue(STORAGE, workspace))).toBeLessThan(450_000);
  });

  it('keeps its expression', () => {
    expect(reloadWorkspace(workspace).value.row).toEqual(workspace.row);
  });

  it.each(['undoStack', 'redoStack'])('keeps the top of its %s', (name) => {
    expect(reloadWorkspace(workspace).value[name].slice(0, 4)).toEqual(workspace[name].slice(0, 4));
  });
});

it('reloads 100 long formulas with every undo step of a slider', () => {
  const formulas = Object.fromEntries(
    times(MAX_VARIABLE_COUNT - 1, (index) => [`G_${index}`, `${'12*s+'.repeat(38)}K`]),
  );
  const workspace = times(100).reduce(
    (current, index) => setNumber(current, 'K', createExactValue(index)),
    setVariables(EMPTY_WORKSPACE, createVariables({ formulas })),
  );
  const { variables, undoStack } = reloadWorkspace(workspace).value;
  expect(variables).toEqual(workspace.variables);
  expect(undoStack).toHaveLength(100);
  expect(undoStack.at(-1)).toEqual(workspace.undoStack.at(-1));
});

describe('a version 1 workspace', () => {
  const unsetSlider = { symbolId: 'R', value: 1, min: 0, max: 10 };
  const { row, cursor } = pressWorkspaceKeys('R C');
  const workspace = decodeData(
    {
      row,
      cursor,
      sliders: [
        { ...unsetSlider, value: 5 },
        { ...unsetSlider, symbolId: 'C' },
      ],
      undoStack: [{ row: row.slice(0, 1), cursor: [1], sliders: [unsetSlider] }],
    },
    1,
  );

  it('keeps a tuned slider through Undo', () => {
    expect(undoEdit(workspace).variables[0]).toMatchObject({ symbolId: 'R', value: { re: '5' } });
  });

  it('has no variable for a slider that was never set', () => {
    expect(workspace.variables).toMatchObject([{ symbolId: 'R' }]);
  });
});

it.each([
  [470, 100, 1e6, true],
  [3, 0, 30, false],
  [3, 0, 50, true],
  [7, 0, 10, false],
  [1e-7, 0, 1e-6, false],
  [-2, -20, 0, false],
])('migrates %d on a range of %d to %d with isRangeTyped %s', (value, min, max, expected) => {
  const { variables } = decodeData({ sliders: [{ symbolId: 'R', value, min, max }] }, 1);
  expect(variables[0].isRangeTyped).toBe(expected);
});

it('saves every undo step of a version 1 workspace of 0.35 MB', () => {
  const sliders = times(24, (index) => ({ symbolId: `R_${index}`, value: 5, min: 2, max: 9 }));
  const { row, cursor } = pressWorkspaceKeys('1 '.repeat(78));
  const snapshot = { row, cursor, sliders };
  const workspace = decodeData({ ...snapshot, undoStack: Array(100).fill(snapshot) }, 1);
  expect(reloadWorkspace(workspace).value.undoStack).toHaveLength(100);
});

it('stores the most variables and the deepest stack together in 0.8 MB', () => {
  const formulas = Object.fromEntries(times(23, (index) => [`G_${index}`, '1'.repeat(1000)]));
  const variables = createVariables({ formulas });
  const workspace = pressWorkspaceKeys('1 '.repeat(300), setVariables(EMPTY_WORKSPACE, variables));
  expect(Buffer.byteLength(encodeValue(STORAGE, workspace))).toBeLessThan(800_100);
});
