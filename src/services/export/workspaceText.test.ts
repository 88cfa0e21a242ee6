import fc from 'fast-check';
import pick from 'lodash/pick';
import times from 'lodash/times';

import { editorStateArbitrary } from '@/tests/support/arbitraries';
import { completeRowArbitrary } from '@/tests/support/completeRowArbitrary';
import { createWorkspace } from '@/tests/support/createWorkspace';
import { evaluateText } from '@/tests/support/evaluateText';
import { parseText } from '@/tests/support/parseText';
import { pasteWorkspace } from '@/tests/support/pasteWorkspace';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { resolveRow } from '@/tests/support/resolveText';
import { workspaceArbitrary } from '@/tests/support/workspaceArbitrary';

import { createCalculationReport, createPlotReport } from './report';
import { findDifferentSettings, formatWorkspaceText } from './workspaceText';
import type { Row } from '../editor/nodes';
import { compileExpression } from '../expression/compileExpression';
import { evaluateRow } from '../expression/evaluateRow';
import { resolveExpression } from '../expression/resolve/resolveExpression';
import { formatComplex } from '../formatting/formatComplex';
import { isFiniteComplex } from '../math/complex';
import { createDecimal } from '../math/decimal/decimal';
import { createExactValue } from '../math/decimal/decimalValue';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { parseExpressionText } from '../text/parseExpressionText';
import { getParameterValues } from '../variables/sliders/slider';
import { listUsedVariables } from '../variables/usedVariables';
import { assignNumber, createFormula, getVariable, listSliders } from '../variables/variable';
import { MAX_VARIABLE_COUNT } from '../variables/variableLimits';

const OTHER_SETTINGS = { ...DEFAULT_SETTINGS, angleUnit: 'deg', sDefinition: 'j2pif' } as const;

function copyWorkspace({ row, variables }, settings = DEFAULT_SETTINGS) {
  return formatWorkspaceText(row, variables, settings);
}

function evaluateWorkspace({ row, variables }) {
  return evaluateRow({ row, variables, angleUnit: 'rad' }, 'final').value;
}

describe('Copy', () => {
  it('lists the formulas, values, ranges and scales under the expression', () => {
    const sliders = {
      R: { value: 4700, min: 47, max: 470e3, scale: 'logarithmic' },
      a: { value: -0.5, min: -2, max: 2 },
    };

    const text = copyWorkspace(createWorkspace('2*G', sliders, { G: 'R/(s+a)' }));

    expect(text.split('\n')).toEqual([
      '2*G',
      'G = R/(s+a)',
      'R = 4.7k (47 to 470k, log)',
      'a = -0.5 (-2 to 2)',
      'Frequency: rad/s (s = jω)',
    ]);
  });

  it('writes an expression without variables or settings as one line', () => {
    expect(copyWorkspace(createWorkspace('1/(t+1)'))).toBe('1/(t+1)');
  });

  it('leaves out a variable that the expression does not use', () => {
    expect(copyWorkspace({ ...createWorkspace('a+b'), row: parseText('a') })).toBe(
      'a\na = 1 (0 to 10)',
    );
  });

  it('writes a value without a prefix that is also a variable', () => {
    const workspace = createWorkspace('k', { k: { value: 4700, max: 1e4 } });

    expect(copyWorkspace(workspace)).toBe('k\nk = 4700 (0 to 10000)');
  });

  it.each([
    ['an unfinished formula', parseText('1+')],
    ['an empty formula', []],
    ['a formula that uses itself', parseText('C+1')],
  ])('keeps %s', (_title, row) => {
    const variables = [createFormula('C', row)];

    const pasted = pasteWorkspace(copyWorkspace({ row: parseText('2C+'), variables }));

    expect(pasted).toMatchObject({ row: parseText('2C+'), variables });
  });
});

describe.each([
  ['every digit', 'sqrt(2)', '^2-2'],
  ['every digit of a complex value', 'sqrt(j)', '^2-j'],
  ['the error estimate', 'integral(exp(-x^2),x,-inf,inf)', '-sqrt(pi)'],
])('a pasted copy keeps %s', (_title, source, rest) => {
  const [, ...restNodes] = parseText(`a${rest}`);

  it('of Ans', () => {
    const row = [
      { type: 'recalled', label: 'Ans', value: evaluateText(source).value },
      ...restNodes,
    ];

    const pasted = pasteWorkspace(copyWorkspace({ row, variables: [] }));

    expect(evaluateWorkspace(pasted)).toMatchObject({ re: '0', im: '0' });
  });

  it('of a variable', () => {
    const variables = [assignNumber(getVariable([], 'a'), evaluateText(source).value)];

    const pasted = pasteWorkspace(copyWorkspace({ row: parseText(`a${rest}`), variables }));

    expect(evaluateWorkspace(pasted)).toMatchObject({ re: '0', im: '0' });
  });
});

it('pastes back a workspace with the maximum number of variables', () => {
  const chain = times(MAX_VARIABLE_COUNT - 1, (index) => [`a_${index}`, `a_${index + 1}+1`]);
  const workspace = createWorkspace('a_0', {}, Object.fromEntries(chain));

  const pasted = pasteWorkspace(copyWorkspace(workspace));

  expect(evaluateWorkspace(pasted).re).toBe(String(MAX_VARIABLE_COUNT));
});

it('keeps a part of Ans that is far smaller than the other', () => {
  const row = [{ type: 'recalled', label: 'Ans', value: createExactValue(1e-70, 2) }];

  expect(pasteWorkspace(copyWorkspace({ row, variables: [] })).row).toEqual(row);
});

it('pastes the 64 digits of Ans as one token', () => {
  const row = [{ type: 'recalled', label: 'Ans', value: evaluateText('sqrt(2)').value }];

  expect(pasteWorkspace(copyWorkspace({ row, variables: [] })).row).toHaveLength(1);
});

it.each([
  ['sin(1)', OTHER_SETTINGS, DEFAULT_SETTINGS, { angleUnit: 'deg' }],
  ['sin(1)', DEFAULT_SETTINGS, OTHER_SETTINGS, { angleUnit: 'rad' }],
  ['1/s', OTHER_SETTINGS, DEFAULT_SETTINGS, { sDefinition: 'j2pif' }],
  ['1/s', DEFAULT_SETTINGS, OTHER_SETTINGS, { sDefinition: 'jw' }],
  ['sin(30°)+f', OTHER_SETTINGS, DEFAULT_SETTINGS, {}],
  ['sin(1)/s', OTHER_SETTINGS, OTHER_SETTINGS, {}],
])(
  'finds the settings that matter to a copy of %s and differ',
  (text, source, current, expected) => {
    const pasted = parseExpressionText(copyWorkspace(createWorkspace(text), source));

    expect(findDifferentSettings(pasted, current)).toEqual(expected);
  },
);

it.each([
  ['np.sin(1)', { angleUnit: 'rad' }],
  ['x = 2; y = atan(x);', { angleUnit: 'rad' }],
  ['y = sind(30);', {}],
  ['sin(30)', {}],
])('takes the angles of %s to be radians only if it is a program', (text, expected) => {
  expect(findDifferentSettings(parseExpressionText(text), OTHER_SETTINGS)).toEqual(expected);
});

describe('copy and paste', () => {
  /** Tells apart any two finite results, except for the sign of a zero. */
  function summarizeWorkspace({ row, variables }) {
    const usedVariables = listUsedVariables(row, variables);
    const sliders = listSliders(usedVariables);
    const { tree, mode } = resolveExpression(row, usedVariables, 'rad');
    const options = { profile: 'final', parameterValues: getParameterValues(sliders) };
    const result = compileExpression(tree, options).evaluate(0.37);
    const entries = sliders.map((slider) => {
      const { re, error } = getVariable(variables, slider.symbolId).value;
      const digits = [createDecimal(re).toString(), createDecimal(error).toFixed(30)];
      return [slider.symbolId, { digits, ...pick(slider, 'min', 'max', 'scale') }];
    });
    return {
      mode,
      kinds: usedVariables.map(({ symbolId, kind }) => `${symbolId}: ${kind}`).sort(),
      sliders: Object.fromEntries(entries),
      result: isFiniteComplex(result) ? `${result.re}, ${result.im}` : formatComplex(result, 1),
    };
  }

  function expectSameWorkspaceAfterPaste(workspace, text: string) {
    const actual = summarizeWorkspace(pasteWorkspace(text));
    expect({ text, ...actual }).toEqual({ text, ...summarizeWorkspace(workspace) });
  }

  function expectSameValueAfterPaste(row: Row) {
    const variables = listUsedVariables(row, []).map((variable, index) =>
      assignNumber(variable, createExactValue(Math.sqrt(index + 2.5))),
    );
    expectSameWorkspaceAfterPaste({ row, variables }, copyWorkspace({ row, variables }));
  }

  it('keeps the exact value of any complete expression', () => {
    fc.assert(fc.property(completeRowArbitrary, expectSameValueAfterPaste), PROPERTY_OPTIONS);
  });

  it('keeps the exact value of any key sequence that is complete', () => {
    fc.assert(
      fc.property(editorStateArbitrary, ({ row }) => {
        fc.pre(resolveRow(row).status === 'resolved');
        expectSameValueAfterPaste(row);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the result, values and ranges of any workspace, from Copy and from an export', () => {
    const settingsArbitrary = fc.constantFrom(DEFAULT_SETTINGS, OTHER_SETTINGS);
    fc.assert(
      fc.property(workspaceArbitrary, settingsArbitrary, (workspace, settings) => {
        const input = { ...workspace, workspaceId: 1, angleUnit: settings.angleUnit };
        const readouts = [{ label: 'Phase margin', value: '−27.1°', detail: 'at 1.23 rad/s' }];
        const entries = [{ ...input, readouts, statement: 'Stable for 0 < K < 20' }];
        const texts = [
          copyWorkspace(workspace, settings),
          createCalculationReport(input, createExactValue(3, -4), settings).clipboardText,
          createPlotReport({ title: 'Bode plot', drawing: null, entries }, settings).clipboardText,
        ];
        for (const text of texts) expectSameWorkspaceAfterPaste(workspace, text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is checked on workspaces of which many have formulas, sliders and a finite result', () => {
    const workspaces = fc.sample(workspaceArbitrary, { ...PROPERTY_OPTIONS, numRuns: 100 });

    const fullWorkspaces = workspaces.filter(
      (workspace) =>
        new Set(workspace.variables.map(({ kind }) => kind)).size === 2 &&
        summarizeWorkspace(workspace).result.includes(','),
    );

    expect(fullWorkspaces.length).toBeGreaterThan(30);
  });
});
