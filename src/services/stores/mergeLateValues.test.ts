import { createWorkspace } from '@/tests/support/createWorkspace';

import { mergeSettings, mergeWorkspaces } from './mergeLateValues';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { EMPTY_WORKSPACE } from '../workspace/workspace';
import { undoEdit } from '../workspace/workspaceEdits';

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
