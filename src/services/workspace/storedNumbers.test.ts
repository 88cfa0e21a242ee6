import { createWorkspace } from '@/tests/support/createWorkspace';
import { createWorkspaceHarness } from '@/tests/support/workspaceHarness';

import { getActiveInput } from '../stores/appStores';

jest.useFakeTimers();

let harness;
beforeEach(() => {
  harness = createWorkspaceHarness();
});

it('gives a typed letter its stored value', () => {
  harness.storeValue('A', 3, 4);
  harness.pressKeys('2 A');
  expect(harness.getResultText()).toBe('6 + 8j');
});

it('takes a stored value in the undo step of the key', () => {
  harness.storeValue('A', 3);
  harness.pressKeys('A');
  harness.undoEdit();
  expect(harness.getWorkspace()).toMatchObject({ row: [], variables: [] });
});

it('leaves an unset letter that is on screen at 1', () => {
  harness.pressKeys('A');
  harness.storeValue('A', 7);
  harness.pressKeys('+ A');
  expect(harness.getResultText()).toBe('2');
});

it('counts on with A + 1, "=" and Store', () => {
  harness.pressKeys('A + 1 =');
  harness.storeValue('A', 2);
  harness.pressKeys('A + 1');
  expect(harness.getResultText()).toBe('3');
});

it('gives a letter its stored value after an expression that had it unset was loaded', () => {
  harness.pressKeys('2 A');
  const { row, variables } = getActiveInput(harness.stores);
  harness.storeValue('A', 7);
  harness.pressKeys('AC A');
  harness.loadExpression(row, variables);
  expect(harness.getResultText()).toBe('2');
  harness.pressKeys('AC A');
  expect(harness.getResultText()).toBe('7');
});

it.each([
  ['its own number', () => {}, '3'],
  ['the number of the workspace', () => harness.setValue('K', 5), '5'],
  ['a stored number', () => harness.storeValue('K', 7), '7'],
])('gives the letter of an example %s', (_title, setLetter, expected) => {
  const { row, variables } = createWorkspace('K', { K: { value: 3 } });
  setLetter();
  harness.loadExample(row, variables);
  expect(harness.getResultText()).toBe(expected);
});

it('leaves a formula its letter', () => {
  harness.pressKeys('2 + 3');
  harness.nameExpression('A');
  harness.storeValue('A', 7);
  harness.pressKeys('AC A');
  expect(harness.getResultText()).toBe('5');
});

describe('after A = 5 in the workspace and then a Store of 7', () => {
  beforeEach(() => {
    harness.pressKeys('2 A');
    harness.setValue('A', 5);
    harness.storeValue('A', 7);
  });

  it.each([
    ['+ A', '15'],
    ['⌫ A', '14'],
    ['AC A', '7'],
    ['= A', '7'],
  ])('"%s" gives %s', (keys, expected) => {
    harness.pressKeys(keys);
    expect(harness.getResultText()).toBe(expected);
  });

  it.each([5, 6])('setting A to %d makes that the most recent number', (value) => {
    harness.setValue('A', value);
    harness.pressKeys('AC A');
    expect(harness.getResultText()).toBe(String(value));
  });

  it('A enters through a formula as 7', () => {
    harness.nameExpression('B');
    expect(harness.getResultText()).toBe('10');
    harness.pressKeys('AC B');
    expect(harness.getResultText()).toBe('14');
  });

  it('the Store stays the most recent after an undo', () => {
    harness.pressKeys('AC A');
    harness.undoEdit();
    harness.pressKeys('A');
    expect(harness.getResultText()).toBe('7');
  });

  it('a loaded expression keeps its own A', () => {
    const { row, variables } = harness.getWorkspace();
    harness.pressKeys('AC');
    harness.loadExpression(row, variables);
    harness.pressKeys('⌫ A');
    expect(harness.getResultText()).toBe('10');
  });
});
