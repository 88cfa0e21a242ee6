import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, pressTab } from '@/tests/support/screen/controls';
import { expectAlert, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { pressPadKeys } from '@/tests/support/screen/pressPadKeys';
import { readStoredData, renderApp, renderPlot } from '@/tests/support/screen/renderApp';
import { advanceTime } from '@/tests/support/screen/timers';
import { openVarPage } from '@/tests/support/screen/variableActions';

const CUTOFF_TEXT = '1/(2*pi*10k*C)';

async function openSolve() {
  await openVarPage();
  await pressButton('Solve');
}

async function openSolveFromSlider(name: string) {
  await pressButton(`Value of ${name}`);
  await pressButton('Solve…');
}

async function chooseQuantity(name: string) {
  await pressButton('Quantity');
  await pressControl('radio', name);
}

function listLabels(role: string, name?: RegExp) {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

function listSolutions() {
  return listLabels('button', /^Use /).map((label) => label.replace('Use ', ''));
}

/** Makes every time slice end after one step. */
function slowDownTasks() {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 100));
}

afterEach(() => jest.restoreAllMocks());

describe('a result', () => {
  it('reaches its target from a value decades away', async () => {
    await renderApp();
    await pressKeys('1 a/b 2 π × 1 0 prefix:k × C');
    await openSolve();
    await pressPadKeys('1 0 0 0 Solve');
    await pressButton('Use C = 15.91549431n');
    expectResult('1000');
  });

  it('lists every root of a polynomial', async () => {
    await renderApp();
    await pressKeys('x xʸ 3 → + 6 x x² + 1 1 x + 2 0');
    await openSolve();
    await pressPadKeys('Solve');
    expect(listSolutions()).toEqual([
      'x = −0.725848224 + 1.967330233j',
      'x = −0.725848224 − 1.967330233j',
      'x = −4.548303552',
    ]);
  });

  it("finds a diode's operating point", async () => {
    await renderApp();
    await pressKeys('1 EXP − 1 4 ( eˣ V ÷ 0 . 0 2 5 8 5 → − 1 ) − ( 5 − V ) ÷ 1 prefix:k');
    await openSolve();
    await pressPadKeys('0 Solve');
    expect(listSolutions()).toEqual(['V = 0.6924903752']);
  });

  it('says that there is no solution, and changes nothing', async () => {
    await renderApp();
    await pressKeys('1 ÷ x');
    await openSolve();
    await pressPadKeys('0 Solve');
    expect(screen.getByText('No solution found. x keeps its value.')).toBeOnTheScreen();
    await pressButton('Close');
    expectResult('1');
  });

  it('is solved for the letter and the part that are chosen', async () => {
    await renderApp({ expressions: ['R+j*X'], sliders: { R: { value: 3 } } });
    await openSolve();
    await pressPadKeys('4 5');
    await pressControl('radio', 'Solve for X');
    await chooseQuantity('Angle');
    await pressPadKeys('Solve');
    expect(listSolutions()).toEqual(['X = 3']);
  });

  it('is solved for a letter inside a formula', async () => {
    await renderApp({ expressions: ['2*Z'], formulas: { Z: 'R||100' } });
    await openSolve();
    await pressPadKeys('1 5 0 Solve');
    expect(listSolutions()).toEqual(['R = 300']);
  });
});

describe('an applied solution', () => {
  async function applyCutoffSolution() {
    const services = await renderApp({ expressions: [CUTOFF_TEXT] });
    await openSolveFromSlider('C');
    await pressPadKeys('1 k Solve');
    await pressButton(/^Use C/);
    return services;
  }

  it('is one undo step', async () => {
    await applyCutoffSolution();
    await pressButton('Undo');
    expectResult('1.591549431e−5');
  });

  it('keeps the error of a double', async () => {
    const { variables } = await readStoredData(await applyCutoffSolution(), 'workspace:1');
    const { re, error } = variables[0].value;
    expect(error / re).toBeCloseTo(2 * Number.EPSILON, 16);
  });

  it('can be complex, and the letter can then be solved for again', async () => {
    await renderApp({ expressions: ['x^2+4'] });
    await openSolve();
    await pressPadKeys('Solve');
    await pressButton('Use x = 2j');
    expectResult('0');
    await openSolve();
    await pressPadKeys('1 3 Solve');
    expect(listSolutions()).toEqual(['x = 3', 'x = −3']);
  });
});

describe('a plot', () => {
  it('gets the gain for a phase margin', async () => {
    await renderApp();
    await pressKeys('K a/b s ( s + 1 ) ( s + 4 ) =');
    await openSolveFromSlider('K');
    await pressPadKeys('4 5 Solve');
    await pressButton(/^Use K = 3\.480(3|2[5-9])/);
    expect(screen.getByText('45.0°')).toBeOnTheScreen();
  });

  it('offers the numbers of the tiles that the switch selects', async () => {
    await renderPlot(['K/(s*(s+1)*(s+4))']);
    await pressTab('Closed loop');
    await openSolveFromSlider('K');
    await pressButton('Quantity');
    expect(listLabels('radio')).toEqual(expect.arrayContaining(['Bandwidth', 'Peak']));
  });

  it('takes a frequency in the unit of its tile', async () => {
    await renderPlot(['1/(1+s*10k*C)'], { settings: { sDefinition: 'j2pif' } });
    await openSolveFromSlider('C');
    await pressPadKeys('1 k Solve');
    expect(listSolutions()).toEqual(['C = 15.9155n']);
  });

  it('gets the damping for an overshoot', async () => {
    await renderPlot(['1/(s^2+2*z*s+1)']);
    await pressTab('Step');
    await openSolveFromSlider('z');
    await pressPadKeys('1 0 Solve');
    expect(listSolutions()).toEqual([expect.stringMatching(/^z = 0\.591155/)]);
  });
});

describe('a long search', () => {
  async function startSlowSearch() {
    await renderApp({ expressions: [CUTOFF_TEXT] });
    await openSolve();
    slowDownTasks();
    await pressPadKeys('1 k Solve');
  }

  it('shows its progress', async () => {
    await startSlowSearch();
    expect(screen.getByRole('progressbar', { name: 'Searching' })).toBeOnTheScreen();
  });

  it('returns to its target when it is cancelled', async () => {
    await startSlowSearch();
    await pressButton('Cancel');
    await advanceTime(1000);
    expect(screen.getByLabelText('Target')).toHaveProp('placeholder', '1k');
  });
});

it('rejects an unreadable target', async () => {
  await renderApp({ expressions: [CUTOFF_TEXT] });
  await openSolve();
  await pressPadKeys('1 k k Solve');
  expectAlert(/number/);
});

it.each([
  ['no letter', '2 + 3', /^Type an expression with a letter/],
  ['an unfinished expression', 'x +', /Finish the expression/],
  ['a time plot', 'a t', /^A time plot has no number/],
])('says what to do with %s', async (_title, keys, expected) => {
  await renderApp();
  await pressKeys(keys);
  await openSolve();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
