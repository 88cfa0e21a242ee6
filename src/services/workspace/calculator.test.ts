import fc from 'fast-check';

import { parseText } from '@/tests/support/parseText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import {
  createWorkspaceHarness,
  workspaceCommandsArbitrary,
} from '@/tests/support/workspaceHarness';

import { clearResultCache } from '../expression/decimal/resultCache';

jest.useFakeTimers();

/** Past the budget of live evaluation. For K = 1 it is ln(10⁵) + γ + 1/(2·10⁵). */
const SLOW_ROW = parseText('sum(K/n,n,1,100000)');
const SLOW_RESULT = '12.09014613';

let harness;
beforeEach(() => {
  clearResultCache();
  harness = createWorkspaceHarness();
});
afterEach(() => jest.restoreAllMocks());

/** Makes every step of a task use up its time slice. */
function simulateSlowDevice() {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 100));
}

function getProgress() {
  return harness.calculator.store.getState().progress;
}

describe('a slow "="', () => {
  beforeEach(() => {
    harness.loadExpression(SLOW_ROW, []);
    simulateSlowDevice();
    harness.pressKeys('=');
    jest.advanceTimersToNextTimer(2);
    jest.restoreAllMocks();
  });

  it('reports its progress', () => {
    expect(getProgress()).toBeGreaterThan(0);
    expect(getProgress()).toBeLessThan(1);
  });

  it('ends in a final value', () => {
    jest.runAllTimers();
    expect(harness.getResultText()).toBe(SLOW_RESULT);
    expect(harness.calculator.store.getState()).toMatchObject({
      isSubmitted: true,
      progress: null,
    });
  });

  it('is submitted once when "=" is pressed twice', () => {
    harness.pressKeys('=');
    jest.runAllTimers();
    expect(harness.submittedEvaluations).toHaveLength(1);
  });

  it.each([
    ['cancelSubmission', () => harness.calculator.cancelSubmission()],
    ['an edit', () => harness.pressKeys('+ 1')],
    ['a new number', () => harness.setValue('K', 2)],
    ['a change of angle unit', () => harness.stores.settings.setState({ angleUnit: 'deg' })],
  ])('is cancelled by %s', (_title, interrupt) => {
    interrupt();
    jest.runAllTimers();
    expect([harness.submittedEvaluations, harness.getWorkspace().ans]).toEqual([[], null]);
  });

  it('gives its result to its own workspace while another is active', () => {
    harness.selectWorkspace(2);
    harness.pressKeys('5');
    jest.runAllTimers();
    expect(harness.getWorkspace().ans).toBeNull();
    harness.selectWorkspace(1);
    expect(harness.getResultText()).toBe(SLOW_RESULT);
  });

  it('keeps its result in the workspace, for a restart', () => {
    jest.runAllTimers();
    const restarted = createWorkspaceHarness();
    restarted.stores.workspaces[1].setState(harness.getWorkspace());
    expect(restarted.getResultText()).toBe(SLOW_RESULT);
  });

  it('keeps its result when it is named', () => {
    jest.runAllTimers();
    harness.nameExpression('S');
    expect(harness.getResultText()).toBe(SLOW_RESULT);
  });

  it('needs no further "=" where its name is used', () => {
    jest.runAllTimers();
    harness.nameExpression('S');
    harness.pressKeys('+ 1');
    expect(harness.getResultText()).toBe('13.09014613');
  });

  it('shows its result again after AC and Undo', () => {
    jest.runAllTimers();
    harness.pressKeys('AC');
    harness.undoEdit();
    expect(harness.getResultText()).toBe(SLOW_RESULT);
  });

  it('leaves the expression alone when it ends under an open formula', () => {
    harness.editFormula('G');
    jest.runAllTimers();
    harness.pressKeys('7');
    expect(harness.getWorkspace().row).toEqual(SLOW_ROW);
  });
});

it('types a symbol before its slow result is known', () => {
  harness.pressKeys('∫ 0 → 2 → x');
  simulateSlowDevice();
  harness.pressKeys('+ 1');
  expect(getProgress()).not.toBeNull();
  jest.runAllTimers();
  expect(harness.getResultText()).toBe('4');
});

it('follows a drag after "=", and returns to the result when the drag is cancelled', () => {
  harness.pressKeys('2 K =');
  harness.stores.draggedValues.setState({ K: 4 });
  expect(harness.getResultText()).toBe('8');
  harness.stores.draggedValues.setState(null);
  expect(harness.getResultText()).toBe('2');
});

it('edits the expression on an operator during a drag, as after its release', () => {
  harness.pressKeys('2 K =');
  harness.stores.draggedValues.setState({ K: 4 });
  harness.pressKeys('+ 1');
  expect(harness.getResultText()).toBe('9');
});

it('submits the value on screen during a drag', () => {
  harness.pressKeys('2 K');
  harness.stores.draggedValues.setState({ K: 4 });
  harness.pressKeys('=');
  expect(harness.getWorkspace().ans.re).toBe('8');
});

it('continues from a result that was still being computed when "=" was pressed', () => {
  harness.pressKeys('∫ 0 → 2 → x');
  simulateSlowDevice();
  harness.pressKeys('+ 1');
  jest.restoreAllMocks();
  harness.pressKeys('= × 2');
  expect(harness.getResultText()).toBe('8');
});

it('keeps its state on a cursor move', () => {
  harness.pressKeys('1 + 2');
  const state = harness.calculator.store.getState();
  harness.pressKeys('←');
  expect(harness.calculator.store.getState()).toBe(state);
});

it('continues from the value on screen after any edits, "=" and a change of angle unit', () => {
  const angleUnitArbitrary = fc.constantFrom('rad', 'deg');
  fc.assert(
    fc.property(workspaceCommandsArbitrary, angleUnitArbitrary, (commands, angleUnit) => {
      const { runCommand, closeFormula, pressKeys, stores, getResultText } =
        createWorkspaceHarness();
      commands.forEach(runCommand);
      closeFormula();
      pressKeys('AC A + sin 3 0 ) + B =');
      stores.settings.setState({ angleUnit });
      const expected = getResultText();
      pressKeys('+ 0');
      expect(getResultText()).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});
