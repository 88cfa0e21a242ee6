import fc from 'fast-check';
import pick from 'lodash/pick';
import times from 'lodash/times';

import { parseText } from '@/tests/support/parseText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { createVariables } from '@/tests/support/resolveText';
import { serializeEditorState } from '@/tests/support/serializeEditorState';
import {
  createWorkspaceHarness,
  workspaceCommandsArbitrary,
} from '@/tests/support/workspaceHarness';

import { listShownVariables } from './shownVariables';
import { getEditorState } from './workspace';
import { MAX_NODE_COUNT } from '../editor/limits';
import { MAX_VARIABLE_COUNT } from '../variables/variableLimits';

jest.useFakeTimers();

let harness;
beforeEach(() => {
  harness = createWorkspaceHarness();
});

function serializeEditor() {
  return serializeEditorState(getEditorState(harness.getWorkspace()));
}

function setFormulas(count, getText) {
  const formulas = Object.fromEntries(times(count, (index) => [`G_${index + 1}`, getText(index)]));
  harness.setVariables(createVariables({ formulas }));
}

describe('the formula of C, opened from 10/C with C = 4', () => {
  beforeEach(() => {
    harness.pressKeys('1 0 a/b C');
    harness.setValue('C', 4);
    harness.editFormula('C');
  });

  it('starts empty', () => {
    expect(serializeEditor()).toBe('|');
  });

  it.each([
    ['=', '2.5'],
    ['s ⌫ =', '2.5'],
    ['2 + 3', '2'],
    ['2 + =', expect.stringMatching(/^In C: /)],
    ['2 C =', 'C depends on itself'],
    ['s + 1 =', 'plot'],
  ])('after "%s" gives the expression the result %s', (keys, expected) => {
    harness.pressKeys(keys);
    expect(harness.getResultText()).toEqual(expected);
  });

  it('returns to the cursor of the expression', () => {
    harness.pressKeys('s + 1 =');
    expect(serializeEditor()).toBe('[10/C|]');
  });

  it('becomes a slider again if it is a plain number', () => {
    harness.pressKeys('5 =');
    expect(harness.getWorkspace().variables).toMatchObject([
      { kind: 'number', value: { re: '5' } },
    ]);
  });

  it('becomes a slider also when a loaded expression closes it', () => {
    harness.pressKeys('5');
    harness.loadExpression(parseText('7'), []);
    expect(harness.getWorkspace().variables[0].kind).toBe('number');
  });

  it('opens again when one of its keys is undone', () => {
    harness.pressKeys('s + 1 =');
    harness.undoEdit();
    expect(serializeEditor()).toBe('s+|');
  });

  it('keeps its letter when it is cleared later', () => {
    harness.pressKeys('s =');
    harness.editFormula('C');
    harness.pressKeys('AC =');
    expect(harness.getResultText()).toBe('Enter a formula for C');
  });

  it('lets an insertion that assigns C go into the expression', () => {
    harness.insertNodes(parseText('C'), createVariables({ formulas: { C: '2+3' } }));
    expect([serializeEditor(), harness.getResultText()]).toEqual(['[10/CC|]', '0.4']);
  });

  it.each([
    ['deleted', () => harness.deleteVariable('C'), '10'],
    ['given a number', () => harness.setValue('C', 5), '2'],
  ])('closes when C is %s', (_title, changeVariable, expected) => {
    harness.pressKeys('s');
    changeVariable();
    expect([serializeEditor(), harness.getResultText()]).toEqual(['[10/C|]', expected]);
  });
});

it('opens a complex number with its digits', () => {
  harness.setValue('Z', 20, -26.53);
  harness.editFormula('Z');
  expect(serializeEditor()).toBe('20−26.53j|');
});

it('shows the variables of an open formula that the expression does not use', () => {
  harness.pressKeys('K');
  harness.editFormula('G');
  harness.pressKeys('a s');
  const symbolIds = listShownVariables(harness.getWorkspace()).map(({ symbolId }) => symbolId);
  expect(symbolIds).toEqual(['K', 'G', 'a']);
});

it.each([
  ['the expression', () => {}],
  ['another formula', () => harness.nameExpression('Z')],
])('takes the ° off an angle in %s when its formula gains π', (_title, moveExpression) => {
  harness.pressKeys('2 ∠ θ');
  moveExpression();
  harness.editFormula('θ');
  harness.pressKeys('π ÷ 2 =');
  expect(harness.getResultText()).toBe('2j');
});

it('records no undo step for a number that is unchanged', () => {
  times(2, () => harness.setValue('K', 7));
  expect(harness.getWorkspace().undoStack).toHaveLength(1);
});

describe('limits', () => {
  it('refuses a variable past MAX_VARIABLE_COUNT, and changes nothing', () => {
    setFormulas(MAX_VARIABLE_COUNT, () => 's');
    const workspace = harness.getWorkspace();
    harness.setValue('K', 7);
    expect(harness.refusals).toEqual([expect.stringContaining('up to 100 variables')]);
    expect(harness.getWorkspace()).toBe(workspace);
  });

  it('changes a variable of a full workspace', () => {
    setFormulas(MAX_VARIABLE_COUNT, () => 's');
    harness.setValue('G_1', 7);
    expect(harness.refusals).toEqual([]);
  });

  it('refuses more formulas than storage can hold', () => {
    setFormulas(30, () => `${'1+'.repeat(490)}1`);
    expect(harness.refusals).toEqual([expect.stringContaining('no room')]);
  });

  it('refuses a key that makes a formula too long', () => {
    setFormulas(1, () => '1'.repeat(MAX_NODE_COUNT));
    harness.editFormula('G_1');
    harness.pressKeys('2');
    expect(harness.refusals).toEqual([expect.stringContaining('too long')]);
  });

  it('reports 30 formulas that each use the previous one twice', () => {
    setFormulas(30, (index) => `G_${index}+G_${index}`);
    harness.pressKeys('G 3 0');
    expect(harness.getResultText()).toMatch(/too long/);
  });
});

it('undo and redo restore every state through any mix of keys, drags, names and solves', () => {
  fc.assert(
    fc.property(workspaceCommandsArbitrary, (commands) => {
      const { getWorkspace, runCommand, undoEdit, redoEdit } = createWorkspaceHarness();
      const getState = () => pick(getWorkspace(), 'row', 'variables');
      const states = [getState()];
      for (const command of commands) {
        runCommand(command);
        if (getWorkspace().undoStack.length === states.length) states.push(getState());
        expect(getState()).toEqual(states.at(-1));
      }
      for (const state of states.slice(0, -1).reverse()) {
        undoEdit();
        expect(getState()).toEqual(state);
      }
      for (const state of states.slice(1)) {
        redoEdit();
        expect(getState()).toEqual(state);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('an expression with formulas equals the same one written out', () => {
  function createTextArbitrary(letters) {
    const operandArbitrary = fc.constantFrom(...letters, ...letters, 'a', '3', '0.25', '(2j)');
    const operatorArbitrary = fc.constantFrom('+', '-', '*', '/', '∥');
    return fc
      .tuple(
        fc.constantFrom('', '-', 'sin', 'sqrt', 'conj'),
        operandArbitrary,
        operatorArbitrary,
        operandArbitrary,
        fc.constantFrom('', '^2'),
      )
      .map(([name, left, operator, right, power]) => `${name}(${left})${operator}${right}${power}`);
  }
  const textArbitraries = [['b'], ['A'], ['A', 'B']].map(createTextArbitrary);

  fc.assert(
    fc.property(...textArbitraries, fc.constantFrom('rad', 'deg'), (A, B, text, angleUnit) => {
      const variables = createVariables({ parameterValues: { a: 1.5, b: -2 }, formulas: { A, B } });
      const writtenOut = text.replaceAll('B', `(${B})`).replaceAll('A', `(${A})`);
      const [actual, expected] = [text, writtenOut].map((expression) => {
        const { stores, loadExpression, getResultText } = createWorkspaceHarness();
        stores.settings.setState({ angleUnit });
        loadExpression(parseText(expression), variables);
        return getResultText();
      });
      expect(actual).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});
