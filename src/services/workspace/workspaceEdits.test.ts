import fc from 'fast-check';
import pick from 'lodash/pick';

import { keyArbitrary, keySequenceArbitrary } from '@/tests/support/arbitraries';
import { pressWorkspaceKeys } from '@/tests/support/pressWorkspaceKeys';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { createVariables } from '@/tests/support/resolveText';
import { serializeEditorState } from '@/tests/support/serializeEditorState';
import { typeKeys } from '@/tests/support/typeKeys';

import { listShownVariables } from './shownVariables';
import { setNumber, setVariables } from './variableEdits';
import { EMPTY_WORKSPACE, MAX_UNDO_DEPTH } from './workspace';
import { loadExpression, markResultFinal, redoEdit, setCursor, undoEdit } from './workspaceEdits';
import { createExactValue } from '../math/decimal/decimalValue';

const [RESISTOR] = createVariables({ parameterValues: { R: 4700 } });

function getSnapshot(workspace) {
  return pick(workspace, 'row', 'cursor', 'variables');
}

function repeatTransition(transition, count, workspace) {
  return Array.from({ length: count }).reduce((current) => transition(current), workspace);
}

describe('undo and redo', () => {
  it('restores the cursor from before the edit', () => {
    expect(serializeEditorState(undoEdit(pressWorkspaceKeys('1 3 ← 2 →')))).toBe('1|3');
  });

  it('undoes AC in one step', () => {
    expect(serializeEditorState(undoEdit(pressWorkspaceKeys('1 a/b s AC')))).toBe('[1/s|]');
  });

  it.each([
    ['1 2', '← → ↑ ↓'],
    ['', 'AC'],
    ['', '⌫'],
    ['', 'Ans'],
    ['2', 'xₙ'],
    ['s x²', '⌫'],
    ['( 1 ) ←', ')'],
    ['∫ → → →', 'x'],
  ])('after "%s" records no step for "%s"', (firstKeys, nextKeys) => {
    const workspace = pressWorkspaceKeys(firstKeys);
    expect(pressWorkspaceKeys(nextKeys, workspace).undoStack).toBe(workspace.undoStack);
  });

  it('clears the redo stack on an edit', () => {
    expect(pressWorkspaceKeys('3', undoEdit(pressWorkspaceKeys('1 2'))).redoStack).toEqual([]);
  });

  it('keeps the redo stack on a cursor move', () => {
    const workspace = pressWorkspaceKeys('←', undoEdit(pressWorkspaceKeys('1 2')));
    expect(serializeEditorState(redoEdit(workspace))).toBe('12|');
  });

  it.each([undoEdit, redoEdit])('%p changes nothing when its stack is empty', (transition) => {
    expect(transition(EMPTY_WORKSPACE)).toBe(EMPTY_WORKSPACE);
  });

  it('drops the oldest steps past MAX_UNDO_DEPTH', () => {
    const workspace = pressWorkspaceKeys(`1 2 ${'3 '.repeat(MAX_UNDO_DEPTH)}`);
    const undone = repeatTransition(undoEdit, MAX_UNDO_DEPTH + 2, workspace);
    expect(serializeEditorState(undone)).toBe('12|');
  });

  it('restores the start after undoing up to 100 edits', () => {
    const editsArbitrary = fc.array(keyArbitrary, { maxLength: MAX_UNDO_DEPTH, size: 'max' });
    fc.assert(
      fc.property(keySequenceArbitrary, editsArbitrary, (startKeyIds, editKeyIds) => {
        const start = { ...pressWorkspaceKeys(startKeyIds.join(' ')), undoStack: [] };
        const edited = pressWorkspaceKeys(editKeyIds.join(' '), start);
        const undone = repeatTransition(undoEdit, editKeyIds.length, edited);
        expect(pick(undone, 'row', 'variables')).toEqual(pick(start, 'row', 'variables'));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns to the same workspace after redoing every undone edit', () => {
    fc.assert(
      fc.property(keySequenceArbitrary, (keyIds) => {
        const edited = pressWorkspaceKeys(keyIds.join(' '));
        const undone = repeatTransition(undoEdit, keyIds.length, edited);
        expect(repeatTransition(redoEdit, keyIds.length, undone)).toEqual(edited);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a number', () => {
  const workspace = setVariables(pressWorkspaceKeys('2 R'), [RESISTOR]);

  it.each(['+ a/b', '⌫ R', 'AC R'])('stays through "%s"', (keys) => {
    expect(listShownVariables(pressWorkspaceKeys(keys, workspace))).toEqual([RESISTOR]);
  });

  it('is not shown without its letter', () => {
    expect(listShownVariables(pressWorkspaceKeys('⌫', workspace))).toEqual([]);
  });

  it('is 1, from 0 to 10, until it is set', () => {
    expect(listShownVariables(pressWorkspaceKeys('C'))).toMatchObject([
      { symbolId: 'C', value: { re: '1' }, min: 0, max: 10 },
    ]);
  });
});

describe('loadExpression', () => {
  const { row } = typeKeys('R C');
  const [unsetResistor] = listShownVariables(pressWorkspaceKeys('R'));

  it('keeps the variables that the expression does not give', () => {
    const [gain] = createVariables({ parameterValues: { K: 7 } });
    const workspace = setVariables(EMPTY_WORKSPACE, [gain]);
    expect(loadExpression(workspace, row, [RESISTOR]).variables).toEqual([RESISTOR, gain]);
  });

  it('does not set a letter that is unset on both sides', () => {
    expect(loadExpression(EMPTY_WORKSPACE, row, [unsetResistor]).variables).toEqual([]);
  });

  it('unsets a letter that the expression had unset', () => {
    const workspace = setVariables(EMPTY_WORKSPACE, [RESISTOR]);
    expect(loadExpression(workspace, row, [unsetResistor]).variables).toEqual([]);
  });

  it.each(['1 a/b K', 'R C'])('is one undo step after "%s"', (keys) => {
    const workspace = pressWorkspaceKeys(keys);
    const undone = undoEdit(loadExpression(workspace, row, [RESISTOR]));
    expect(getSnapshot(undone)).toEqual(getSnapshot(workspace));
  });
});

describe('the plot state', () => {
  const plot = {
    ...EMPTY_WORKSPACE.plot,
    isOverlayEnabled: true,
    viewports: { time: { xRange: { min: 1, max: 2 }, yRanges: [{ min: 0, max: 1 }] } },
  };
  const workspace = { ...pressWorkspaceKeys('2 t'), plot };

  it('loses only its viewports on an edit', () => {
    expect(pressWorkspaceKeys('x²', workspace).plot).toEqual({ ...plot, viewports: {} });
  });

  it('loses its viewports on undo', () => {
    expect(undoEdit(workspace).plot.viewports).toEqual({});
  });

  it('is kept when a number changes, and on the undo of that', () => {
    const changed = setNumber(workspace, 'a', createExactValue(2));
    expect([changed.plot, undoEdit(changed).plot]).toEqual([plot, plot]);
  });

  it('loses its viewports when a formula changes', () => {
    const formulas = createVariables({ formulas: { a: 't^2' } });
    expect(setVariables(workspace, formulas).plot.viewports).toEqual({});
  });

  it.each([
    ['AC', (current) => pressWorkspaceKeys('AC', current)],
    ['a loaded expression', (current) => loadExpression(current, typeKeys('s').row, [])],
  ])('loses its switches on %s', (_title, transition) => {
    const chosen = { ...workspace, plot: { ...plot, bodeMode: 'loop' } };
    expect(transition(chosen).plot.bodeMode).toBeNull();
  });

  it('is kept on a cursor move', () => {
    expect(pressWorkspaceKeys('←', workspace).plot).toBe(plot);
  });
});

describe('a final result', () => {
  const value = createExactValue(2);
  const workspace = markResultFinal(pressWorkspaceKeys('2 R'), value, 'rad');

  it('becomes Ans', () => {
    expect(workspace).toMatchObject({ isFinal: true, ans: value });
  });

  it.each([Infinity, NaN])('of %d keeps the previous Ans', (re) => {
    expect(markResultFinal(workspace, createExactValue(re), 'rad').ans).toBe(value);
  });

  it.each([
    ['a tap at the cursor', (current) => setCursor(current, current.cursor)],
    ['a slider change', (current) => setVariables(current, [RESISTOR])],
    ['undo', undoEdit],
  ])('ends with %s', (_title, transition) => {
    expect(transition(workspace).isFinal).toBe(false);
  });
});

it('setCursor ignores a path that is not in the row', () => {
  const workspace = pressWorkspaceKeys('1');
  expect(setCursor(workspace, [0, 1, 0])).toBe(workspace);
});
