import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { createExactValue } from '@/src/services/math/decimal/decimalValue';
import { pressButton, pressTab } from '@/tests/support/screen/controls';
import { expectAlert, expectExpression, expectResult } from '@/tests/support/screen/expectDisplay';
import { deleteRow } from '@/tests/support/screen/listActions';
import { pressAndroidBack } from '@/tests/support/screen/pressAndroidBack';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp, restartApp } from '@/tests/support/screen/renderApp';
import { startSliderDrag } from '@/tests/support/screen/sliderActions';
import {
  insertVariable,
  nameExpression,
  openVarPage,
  storeResult,
} from '@/tests/support/screen/variableActions';
import { typeKeys } from '@/tests/support/typeKeys';

function listButtonLabels(name: RegExp) {
  return screen
    .getAllByRole('button', { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

describe('a value stays', () => {
  it('when Undo takes back the last of three drags on a plot', async () => {
    await renderApp({ expressions: ['a*t+b+c'] });
    await pressButton('Plot');
    for (const symbolId of ['a', 'b', 'c']) {
      const drag = await startSliderDrag(symbolId);
      await drag.moveTo(0.5);
      await drag.endDrag();
    }
    await pressButton('Back');
    await pressButton('Undo');
    expect(listButtonLabels(/^[abc] = /)).toEqual(['a = 5', 'b = 5', 'c = 1']);
  });

  it.each(['= R × C', 'AC R × C ⌫ C'])('through "%s"', async (keys) => {
    await renderApp({
      expressions: ['1/(2*pi*R*C)'],
      sliders: { R: { value: 4700, max: 1e4 }, C: { value: 100e-9 } },
    });
    await pressKeys(keys);
    expectResult('0.00047');
  });

  it('in a version 1 workspace whose letter Memory also holds', async () => {
    const createItem = (data) => JSON.stringify({ version: 1, data });
    const sliders = [{ symbolId: 'A', value: 5, min: 0, max: 10 }];
    const services = createFakeServices({
      'workspace:1': createItem({
        ...typeKeys('2 A'),
        sliders,
        undoStack: [],
        redoStack: [],
        ans: null,
        isFinal: false,
        plot: {
          frequencyViewId: 'bode',
          isClosedLoop: false,
          isOverlayEnabled: false,
          viewports: {},
        },
      }),
      memory: createItem([{ name: 'A', re: 7, im: 0, createdAt: '2027-01-05T09:30:00.000Z' }]),
    });
    await renderApp({ services });
    expectResult('10');
    await pressKeys('⌫ A');
    expectResult('10');
  });

  it.each([1, 5])(
    'in a version 1 history entry with A = %d when Memory holds another A',
    async (value) => {
      const createItem = (data) =>
        JSON.stringify({ version: 1, data: [{ ...data, createdAt: '2027-01-05T09:30:00.000Z' }] });
      const services = createFakeServices({
        history: createItem({
          id: 'entry',
          workspaceId: 1,
          row: typeKeys('2 A').row,
          sliders: [{ symbolId: 'A', value, min: 0, max: 10 }],
          resultText: String(2 * value),
          plotMode: null,
          angleUnit: null,
        }),
        memory: createItem({ name: 'A', re: 7, im: 0 }),
      });
      await renderApp({ services });
      await pressButton('History');
      await pressButton(/^2 A /);
      await pressKeys('+ A');
      expectResult(String(3 * value));
    },
  );
});

describe('a stored value', () => {
  it('is what its typed letter stands for', async () => {
    await renderApp({
      settings: { sigDigits: 5 },
      expressions: ['10+18.85j', '20-26.53j', '15+30j'],
    });
    for (const [index, name] of ['A', 'B', 'C'].entries()) {
      await pressTab(`Workspace ${index + 1}`);
      await storeResult(name);
    }
    await pressKeys('AC A + B ∥ C');
    expectResult('41.573 + 21.493j');
  });

  it('keeps every digit of √2 through a restart, and has a key on the Var page', async () => {
    const services = await renderApp();
    await pressKeys('√ 2 =');
    await storeResult('A');
    await restartApp(services);
    await insertVariable('A');
    await pressKeys('x² − 2');
    expectResult('0');
  });
});

describe('the Var page', () => {
  it('says how to make a first variable', async () => {
    await renderApp();
    await openVarPage();
    expect(screen.getByText(/No variables yet/)).toBeOnTheScreen();
  });

  it('keeps its keys in position until it is opened again', async () => {
    await renderApp({ expressions: ['G'], formulas: { G: '1/s' } });
    await pressKeys('AC 1 2 0');
    await nameExpression('Capital E');
    expect(listButtonLabels(/^Insert/)).toEqual(['Insert G, formula', 'Insert E, 120']);
    await pressTab('Main');
    await openVarPage();
    expect(listButtonLabels(/^Insert/)).toEqual(['Insert E, 120', 'Insert G, formula']);
  });
});

describe('Name', () => {
  it('says that an empty expression has nothing to name', async () => {
    await renderApp();
    await openVarPage();
    await pressButton('Name');
    expectAlert(/Type a number or a formula first/);
  });

  it('does not take a reserved letter', async () => {
    await renderApp({ expressions: ['5'] });
    await nameExpression('Shift', 's');
    expect(screen.getByText('s is reserved. Add a subscript.')).toBeOnTheScreen();
  });

  it('asks before it replaces a formula', async () => {
    await renderApp({ expressions: ['G'], formulas: { G: '1/s' } });
    await pressKeys('AC 5');
    await nameExpression('Capital G');
    expectExpression('5');
    await pressButton('Replace');
    expectExpression('G');
    expectResult('5');
  });
});

describe('an open formula', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ expressions: ['2*Z'], formulas: { Z: '3+4j' } });
    await pressButton('Z = 3 + 4j');
  });

  it.each([
    ['Done', () => pressButton('Done')],
    ['"="', () => pressKeys('=')],
    ['Back', pressAndroidBack],
  ])('returns to the expression on %s', async (_title, closeFormula) => {
    await pressKeys('+ 1');
    await closeFormula();
    expectExpression('2 Z');
    expectResult('8 + 8j');
  });

  it('shows the value of the expression that uses it', async () => {
    await pressKeys('+ 1');
    expect(screen.getByLabelText('Used in 2 Z = 8 + 8j')).toBeOnTheScreen();
  });

  it('names the letter of a cycle', async () => {
    await pressKeys('+ Z');
    expect(screen.getByText('Z depends on itself')).toBeOnTheScreen();
  });

  it('is still open after a restart', async () => {
    await restartApp(services);
    expect(screen.getByRole('heading', { name: 'Formula of Z' })).toBeOnTheScreen();
    expectExpression('3 plus 4 j');
  });
});

describe('All', () => {
  beforeEach(async () => {
    await renderApp({
      expressions: ['K*Z'],
      formulas: { Z: '3+4j' },
      sliders: { K: { value: 2 } },
      data: { memory: [{ name: 'A', value: createExactValue(7), createdAt: new Date() }] },
    });
    await openVarPage();
    await pressButton('All variables');
  });

  it('inserts a letter', async () => {
    await pressButton('K = 2');
    expectExpression('K Z K');
  });

  it('edits a formula in the editor', async () => {
    await pressButton('Edit Z');
    expectExpression('3 plus 4 j');
  });

  it('edits a number on the pad', async () => {
    await pressButton('Edit K');
    expect(screen.getByRole('button', { name: 'Formula…' })).toBeOnTheScreen();
  });

  it('deletes a variable', async () => {
    await deleteRow('Z = 3 plus 4 j');
    await pressButton('Close');
    expectResult('2');
  });

  it('restores a stored value and a variable that were deleted in a row', async () => {
    await deleteRow('A = 7');
    await deleteRow('K = 2');
    await pressButton('Undo');
    expect(screen.getAllByRole('button', { name: /^(A = 7|K = 2)$/ })).toHaveLength(2);
  });

  it('restores a deleted variable from its toast', async () => {
    await deleteRow('Z = 3 plus 4 j');
    await pressButton('Undo');
    await pressButton('Close');
    expectResult('6 + 8j');
  });
});

it('a formula’s chip follows a drag', async () => {
  await renderApp({ expressions: ['Z'], formulas: { Z: 'R+4j' } });
  const drag = await startSliderDrag('R');
  await drag.moveTo(0.5);
  expect(screen.getByRole('button', { name: 'Z = 5 + 4j' })).toBeOnTheScreen();
});
