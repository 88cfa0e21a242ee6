import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';

import { createRecord } from '@/src/services/editor/createRecord';
import { formatValue } from '@/src/services/formatting/formatValue';
import { createExactValue } from '@/src/services/math/decimal/decimalValue';
import { setStoredValue } from '@/src/services/memory/memory';
import { DEFAULT_SETTINGS } from '@/src/services/settings/settings';
import { updateStore } from '@/src/services/storage/updateStore';
import { createWorkspaceActions } from '@/src/services/stores/workspaceActions';
import { getValueAtFraction } from '@/src/services/variables/sliders/slider';
import { createSliderVariable, getVariable, listSliders } from '@/src/services/variables/variable';
import { createCalculator } from '@/src/services/workspace/calculator';
import { EMPTY_WORKSPACE } from '@/src/services/workspace/workspace';
import { WORKSPACE_IDS } from '@/src/services/workspace/workspaceId';

import { parseKeypadKeys } from './keypadControls';

const symbolIdArbitrary = fc.constantFrom('A', 'B', 'C');

/** Names of `createWorkspaceHarness`'s functions, each with its arguments. */
export const workspaceCommandsArbitrary = fc.array(
  fc.oneof(
    {
      weight: 8,
      arbitrary: fc.tuple(
        fc.constant('pressKeys'),
        fc.constantFrom(...'A B C s j π 2 5 + × ∠ ( ) a/b x² prefix:k ⌫ ← → AC Ans ='.split(' ')),
      ),
    },
    fc.tuple(fc.constant('setValue'), symbolIdArbitrary, fc.integer({ min: -9, max: 9000 })),
    fc.tuple(fc.constant('setValue'), symbolIdArbitrary, fc.nat(9), fc.nat(9)),
    fc.tuple(fc.constant('releaseSlider'), symbolIdArbitrary, fc.constantFrom(0, 0.3, 0.8, 1)),
    fc.tuple(fc.constant('storeValue'), symbolIdArbitrary, fc.nat(9)),
    fc.tuple(fc.constant('nameExpression'), symbolIdArbitrary),
    fc.tuple(fc.constantFrom('editFormula', 'deleteVariable'), symbolIdArbitrary),
  ),
  { maxLength: 40, size: 'max' },
);

/** The workspace actions and the calculator, on stores of their own and without React. */
export function createWorkspaceHarness() {
  const stores = {
    activeWorkspaceId: createStore(() => 1),
    workspaces: createRecord(WORKSPACE_IDS, () => createStore(() => EMPTY_WORKSPACE)),
    memory: createStore(() => []),
    settings: createStore(() => DEFAULT_SETTINGS),
    draggedValues: createStore(() => null),
  };
  const refusals: string[] = [];
  const submittedEvaluations = [];
  const actions = createWorkspaceActions(stores, (message) => refusals.push(message));
  const calculator = createCalculator(stores, (_, evaluation) =>
    submittedEvaluations.push(evaluation),
  );
  calculator.subscribeToSources();

  const harness = {
    ...actions,
    stores,
    refusals,
    submittedEvaluations,
    calculator,
    getWorkspace: () => stores.workspaces[stores.activeWorkspaceId.getState()].getState(),

    /** Returns the formatted value, the error message or else the status of the expression. */
    getResultText() {
      const { evaluation } = calculator.store.getState();
      if (evaluation.status === 'value') return formatValue(evaluation.value, 10);
      return evaluation.status === 'error' ? evaluation.error.message : evaluation.status;
    },

    pressKeys(keys: string) {
      for (const keyId of parseKeypadKeys(keys)) {
        if (keyId !== '=') actions.pressKey(keyId);
        else if (harness.getWorkspace().openFormula) actions.closeFormula();
        else calculator.submitExpression();
      }
    },

    /** Does what a tap on a solution does. */
    setValue(symbolId: string, re: number, im = 0) {
      actions.setNumber(symbolId, createExactValue(re, im));
    },

    releaseSlider(symbolId: string, fraction: number) {
      const sliders = listSliders([getVariable(harness.getWorkspace().variables, symbolId)]);
      actions.setVariables(
        sliders.map((slider) =>
          createSliderVariable({ ...slider, value: getValueAtFraction(slider, fraction) }),
        ),
      );
    },

    /** Does what Memory's Store does. */
    storeValue(name: string, re: number, im = 0) {
      const storedValue = { name, value: createExactValue(re, im), createdAt: '' };
      updateStore(stores.memory, (memory) => setStoredValue(memory, storedValue));
      actions.supersedeNumbers(name);
    },

    runCommand([name, ...args]) {
      harness[name](...args);
    },
  };
  return harness;
}
