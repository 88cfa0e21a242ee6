import { createWorkspace } from '@/tests/support/createWorkspace';
import { createWorkspaceHarness } from '@/tests/support/workspaceHarness';

import { mergeSettings, mergeWorkspaces } from './mergeLateValues';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { EMPTY_WORKSPACE } from '../workspace/workspace';
import { undoEdit } from '../workspace/workspaceEdits';

jest.useFakeTimers();

describe('mergeSettings', () => {
  it('applies only the changed settings to the older ones', () => {
    const older = { ...DEFAULT_SETTINGS, sigDigits: 6, samples: 200 };
    const newer = { ...DEFAULT_SETTINGS, samples: 300 };
    expect(mergeSettings(older, newer)).toEqual({
      ...DEFAULT_SETTINGS,
      sigDigits: 6,
      samples: 300,
    });
  });

  it('keeps the older range if the two would invert it', () => {
    const older = { ...DEFAULT_SETTINGS, tMax: 1 };
    expect(mergeSettings(older, { ...DEFAULT_SETTINGS, tMin: 5 })).toEqual(older);
  });
});

describe('mergeWorkspaces', () => {
  const older = createWorkspace('K*G', { K: { value: 7 } }, { G: '1/s' });
  const newer = createWorkspace('2*K', { K: { value: 3 } });

  it('keeps the expression on screen', () => {
    expect(mergeWorkspaces(older, newer).row).toEqual(newer.row);
  });

  it('has the variables of both, the newer ones first', () => {
    expect(mergeWorkspaces(older, newer).variables).toMatchObject([
      { symbolId: 'K', value: { re: '3' } },
      { symbolId: 'G', kind: 'formula' },
    ]);
  });

  it('returns to the older expression and variables on Undo', () => {
    const { row, variables } = older;
    expect(undoEdit(mergeWorkspaces(older, newer))).toMatchObject({ row, variables });
  });

  it('shows the older expression in place of an empty one', () => {
    expect(mergeWorkspaces(older, EMPTY_WORKSPACE).row).toEqual(older.row);
  });
});

describe('a late read of the workspace "2 A =" with A = 5', () => {
  let harness;
  beforeEach(() => {
    harness = createWorkspaceHarness();
  });

  function mergeOlderWorkspace() {
    const older = createWorkspaceHarness();
    older.setValue('A', 5);
    older.pressKeys('2 A =');
    harness.stores.workspaces[1].setState((newer) => mergeWorkspaces(older.getWorkspace(), newer));
  }

  it.each([
    ['7 = AC', '', '10'],
    ['2 + 3 =', '× 2', '10'],
    ['A + 3 =', '× 2', '16'],
  ])('between "%s" and "%s" gives %s', (firstKeys, nextKeys, expected) => {
    harness.pressKeys(firstKeys);
    mergeOlderWorkspace();
    harness.pressKeys(nextKeys);
    expect(harness.getResultText()).toBe(expected);
  });

  it('leaves a formula open', () => {
    harness.editFormula('G');
    mergeOlderWorkspace();
    expect(harness.getWorkspace().openFormula.symbolId).toBe('G');
  });

  it('keeps a Store made meanwhile the most recent number', () => {
    harness.storeValue('A', 7);
    mergeOlderWorkspace();
    harness.pressKeys('A');
    expect(harness.getResultText()).toBe('7');
  });
});
