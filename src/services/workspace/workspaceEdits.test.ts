import fc from 'fast-check';
import pick from 'lodash/pick';

import { keyArbitrary, keySequenceArbitrary } from '@/tests/support/arbitraries';
import { pressWorkspaceKeys } from '@/tests/support/pressWorkspaceKeys';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { serializeEditorState } from '@/tests/support/serializeEditorState';
import { typeKeys } from '@/tests/support/typeKeys';

import { EMPTY_WORKSPACE, MAX_UNDO_DEPTH } from './workspace';
import {
  loadExpression,
  markResultFinal,
  redoEdit,
  setCursor,
  setSlider,
  undoEdit,
} from './workspaceEdits';
import { createSlider } from '../variables/sliders/slider';

const RESISTOR_SLIDER = { symbolId: 'R', value: 4700, min: 0, max: 47000 };

function getSnapshot(workspace) {
  return pick(workspace, 'row', 'cursor', 'sliders');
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
        expect(pick(undone, 'row', 'sliders')).toEqual(pick(start, 'row', 'sliders'));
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

describe('sliders', () => {
  const workspace = setSlider(pressWorkspaceKeys('2 R'), RESISTOR_SLIDER);

  it('creates one for each parameter, in order of appearance', () => {
    expect(pressWorkspaceKeys('R 1 C s + R 1').sliders).toEqual(['R_1', 'C'].map(createSlider));
  });

  it('keeps a value while the expression is unfinished', () => {
    expect(pressWorkspaceKeys('+ a/b', workspace).sliders).toEqual([RESISTOR_SLIDER]);
  });

  it('removes a slider with its symbol', () => {
    expect(pressWorkspaceKeys('⌫', workspace).sliders).toEqual([]);
  });

  it('restores a removed slider with its value on undo', () => {
    expect(undoEdit(pressWorkspaceKeys('⌫', workspace)).sliders).toEqual([RESISTOR_SLIDER]);
  });

  it('ignores a change to a slider whose symbol is gone', () => {
    expect(setSlider(EMPTY_WORKSPACE, RESISTOR_SLIDER).sliders).toEqual([]);
  });
});

describe('loadExpression', () => {
  const { row } = typeKeys('R C');

  it('restores the given sliders and creates the missing ones', () => {
    expect(getSnapshot(loadExpression(EMPTY_WORKSPACE, row, [RESISTOR_SLIDER]))).toEqual({
      row,
      cursor: [2],
      sliders: [RESISTOR_SLIDER, createSlider('C')],
    });
  });

  it.each(['1 a/b K', 'R C'])('is one undo step after "%s"', (keys) => {
    const workspace = pressWorkspaceKeys(keys);
    const undone = undoEdit(loadExpression(workspace, row, [RESISTOR_SLIDER]));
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

  it('is kept on a cursor move', () => {
    expect(pressWorkspaceKeys('←', workspace).plot).toBe(plot);
  });
});

describe('a final result', () => {
  const value = { re: 2, im: 0 };
  const workspace = markResultFinal(pressWorkspaceKeys('2 R'), value);

  it('becomes Ans', () => {
    expect(workspace).toMatchObject({ isFinal: true, ans: value });
  });

  it.each([Infinity, NaN])('of %d keeps the previous Ans', (re) => {
    expect(markResultFinal(workspace, { re, im: 0 }).ans).toBe(value);
  });

  it.each([
    ['a tap at the cursor', (current) => setCursor(current, current.cursor)],
    ['a slider change', (current) => setSlider(current, RESISTOR_SLIDER)],
    ['undo', undoEdit],
  ])('ends with %s', (_title, transition) => {
    expect(transition(workspace).isFinal).toBe(false);
  });
});

it('setCursor ignores a path that is not in the row', () => {
  const workspace = pressWorkspaceKeys('1');
  expect(setCursor(workspace, [0, 1, 0])).toBe(workspace);
});
