import { createWorkspace } from '@/tests/support/createWorkspace';

import { describeStoreEffects, findLetterUses } from './letterUses';
import { createExactValue } from '../math/decimal/decimalValue';
import { supersedeNumber } from '../workspace/storedNumbers';
import { EMPTY_WORKSPACE, type Workspace } from '../workspace/workspace';

const NUMBER_WORKSPACE = createWorkspace('R', { R: { value: 4700, max: 1e4 } });
const FORMULA_WORKSPACE = createWorkspace('R', {}, { R: '1/s' });

function findUses(workspace: Workspace, storedNumber?: number) {
  const memory =
    storedNumber === undefined
      ? []
      : [{ name: 'R', value: createExactValue(storedNumber), createdAt: '' }];
  return findLetterUses('R', memory, (id) => (id === 2 ? workspace : EMPTY_WORKSPACE));
}

describe('findLetterUses', () => {
  it.each([
    ['a number', NUMBER_WORKSPACE, undefined],
    ['a number set since the last Store', NUMBER_WORKSPACE, 5],
    ['a formula', FORMULA_WORKSPACE, 5],
  ])('lists a workspace in which the letter is %s', (_description, workspace, storedNumber) => {
    expect(findUses(workspace, storedNumber).workspaceUses).toMatchObject([{ workspaceId: 2 }]);
  });

  it.each([
    ['was never set', createWorkspace('R'), undefined],
    ['has the stored value', NUMBER_WORKSPACE, 4700],
    ['was set before the last Store', supersedeNumber(NUMBER_WORKSPACE, 'R'), 5],
  ])('omits a workspace in which the letter %s', (_description, workspace, storedNumber) => {
    expect(findUses(workspace, storedNumber).workspaceUses).toEqual([]);
  });
});

describe('describeStoreEffects', () => {
  it('names the stored value and the number that a Store replaces', () => {
    expect(describeStoreEffects(findUses(NUMBER_WORKSPACE, 5), createExactValue(14), 10)).toEqual([
      'Its value 5 will be replaced with 14.',
      'R is 4.7k in workspace 2. It will be 14 in the next expression that you type it into.',
    ]);
  });

  it('says that a formula keeps its letter', () => {
    expect(describeStoreEffects(findUses(FORMULA_WORKSPACE), createExactValue(14), 10)).toEqual([
      'R stays a formula in workspace 2 until you delete it there.',
    ]);
  });
});
