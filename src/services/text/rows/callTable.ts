import isEqual from 'lodash/isEqual';
import zipObject from 'lodash/zipObject';

import { multiplyRows } from './buildProduct';
import { buildFeedback, buildPid, buildProductList, buildTf, buildZpk } from './controlCalls';
import { buildPolynomial, buildRootFactors, createList } from './lists';
import {
  appendPostfix,
  bracketBase,
  createDigits,
  createStructure,
  MINUS_ONE,
  ONE,
} from './rowBuilders';
import { wrapInBrackets } from '../../editor/brackets';
import { createRecord } from '../../editor/createRecord';
import { FUNCTION_NAMES, type FunctionName } from '../../editor/functionNames';
import type { Row } from '../../editor/nodes';
import {
  listArgumentNames,
  TEMPLATE_NAMES,
  type TemplateName,
  TEMPLATES,
} from '../../editor/templates';
import {
  CLOSE_BRACKET,
  createOperator,
  createPower,
  createSymbol,
  DEGREE_SIGN,
  FACTORIAL_SIGN,
} from '../../editor/tokens';
import type { Choose } from '../readings';
import { TextError } from '../textError';

export interface CallDefinition {
  /** Absent if any count is allowed. */
  readonly argumentCounts?: readonly number[];
  /** Returns one factor. */
  readonly buildRow: (args: readonly Row[], choose: Choose) => Row;
}

function defineCall(argumentCount: number, buildRow: (...args: Row[]) => Row): CallDefinition {
  return { argumentCounts: [argumentCount], buildRow: (args) => buildRow(...args) };
}

export function buildFunction(name: FunctionName, argument: Row): Row {
  return [{ type: 'function', name }, ...argument, CLOSE_BRACKET];
}

/** `names` are the readings of the call without a base. */
function defineLogarithm(...names: FunctionName[]): CallDefinition {
  const message =
    '“log” is base 10 in spreadsheets and most textbooks, and ln in MATLAB and Python.';
  return {
    argumentCounts: [1, 2],
    buildRow: ([argument, base], choose) =>
      base
        ? [createStructure('logBase', base, argument)]
        : buildFunction(choose(names.join(), message, names), argument),
  };
}

/** Returns the number of degrees in `angle`, in either angle unit. */
function convertToDegrees(angle: Row): Row {
  return wrapInBrackets([createStructure('fraction', angle, [...ONE, DEGREE_SIGN])]);
}

function buildComplex(re: Row, im: Row): Row {
  return [...re, createOperator('+'), ...multiplyRows([im, [createSymbol('j')]])];
}

function buildSpreadsheetAtan2([first, second]: readonly Row[], choose: Choose): Row {
  return choose('ATAN2', '“ATAN2” takes x first in a spreadsheet, and y first elsewhere.', [
    [createStructure('atan2', second, first)],
    [createStructure('atan2', first, second)],
  ]);
}

/** MATLAB's sind, cosd and tand take degrees in either angle unit. */
function defineDegreeCall(name: FunctionName): CallDefinition {
  return defineCall(1, (angle) => buildFunction(name, [...bracketBase(angle), DEGREE_SIGN]));
}

function checkVariable(variable: Row, usage: string): void {
  if (variable.length > 1 || variable.some((node) => node.type !== 'symbol')) {
    throw new TextError(`The variable must be one letter, as in ${usage}.`);
  }
}

function defineTemplateCall(name: TemplateName): CallDefinition {
  const { slotNames, exampleText } = TEMPLATES[name];
  const argumentNames = listArgumentNames(name);
  return defineCall(argumentNames.length, (...args) => {
    const rowsByName = zipObject(argumentNames, args);
    checkVariable(rowsByName.variable, exampleText);
    return [createStructure(name, ...slotNames.map((slotName) => rowsByName[slotName]))];
  });
}

/** Calls that arrive as anything other than a function token and its argument. */
const TYPESET_CALLS: Readonly<Record<string, CallDefinition>> = {
  sqrt: defineCall(1, (radicand) => [createStructure('sqrt', radicand)]),
  cbrt: defineCall(1, (radicand) => [createStructure('root', createDigits('3'), radicand)]),
  root: defineCall(2, (radicand, degree) => [createStructure('root', degree, radicand)]),
  exp: defineCall(1, (exponent) => [createSymbol('e'), createPower(exponent)]),
  pow: defineCall(2, (base, exponent) => [...bracketBase(base), createPower(exponent)]),
  factorial: defineCall(1, (operand) => [...bracketBase(operand), FACTORIAL_SIGN]),
  atan2: defineCall(2, (y, x) => [createStructure('atan2', y, x)]),
  ATAN2: { argumentCounts: [2], buildRow: buildSpreadsheetAtan2 },
  log: defineLogarithm('log10', 'ln'),
  // Python's log, which is natural unless it is given a base.
  loge: defineLogarithm('ln'),
  sind: defineDegreeCall('sin'),
  cosd: defineDegreeCall('cos'),
  tand: defineDegreeCall('tan'),
  asind: defineCall(1, (ratio) => convertToDegrees(buildFunction('asin', ratio))),
  acosd: defineCall(1, (ratio) => convertToDegrees(buildFunction('acos', ratio))),
  atand: defineCall(1, (ratio) => convertToDegrees(buildFunction('atan', ratio))),
  atan2d: defineCall(2, (y, x) => convertToDegrees([createStructure('atan2', y, x)])),
  radians: defineCall(1, (degrees) => [...bracketBase(degrees), DEGREE_SIGN]),
  degrees: defineCall(1, convertToDegrees),
  complex: defineCall(2, (re, im) => wrapInBrackets(buildComplex(re, im))),
  list: { buildRow: createList },
  conv: defineCall(2, (...lists) => buildProductList(lists.map(buildPolynomial))),
  poly: defineCall(1, (roots) => buildProductList(buildRootFactors(roots))),
  tf: { argumentCounts: [1, 2, 3, 4], buildRow: buildTf },
  zpk: { argumentCounts: [3, 4, 5], buildRow: buildZpk },
  feedback: { argumentCounts: [1, 2, 3], buildRow: buildFeedback },
  series: defineCall(2, (...systems) => wrapInBrackets(multiplyRows(systems))),
  pid: { argumentCounts: [1, 2, 3, 4], buildRow: buildPid },
  minreal: defineCall(1, bracketBase),
  ...createRecord(TEMPLATE_NAMES, defineTemplateCall),
};

/** The names that MATLAB, Python, spreadsheets and textbooks use, apart from arcsin for asin. */
const ALIASES = new Map(
  Object.entries({
    absolute: 'abs',
    fabs: 'abs',
    angle: 'arg',
    phase: 'arg',
    ceiling: 'ceil',
    conjugate: 'conj',
    cosec: 'csc',
    deg2rad: 'radians',
    rad2deg: 'degrees',
    lg: 'log10',
    fact: 'factorial',
    heaviside: 'u',
    imag: 'im',
    real: 're',
    nthroot: 'root',
    power: 'pow',
  }),
);

const CALLS = new Map<string, CallDefinition>([
  ...FUNCTION_NAMES.map(
    (name) => [name, defineCall(1, (argument) => buildFunction(name, argument))] as const,
  ),
  ...Object.entries(TYPESET_CALLS),
]);

/** Looks up a function by any of its names, in any letter case. */
export function findCall(name: string): CallDefinition | undefined {
  // A spreadsheet's SUM adds its arguments, unlike the template.
  if (name === 'SUM') return undefined;
  const lowerCaseName = name.toLowerCase().replace(/^arc?(?=sin|cos|tan)/, 'a');
  return CALLS.get(name) ?? CALLS.get(ALIASES.get(lowerCaseName) ?? lowerCaseName);
}

/** An `exponent` on the name selects the inverse in sin⁻¹ x, and raises the result in sin² x. */
export function buildCall(
  name: string,
  call: CallDefinition,
  args: readonly Row[],
  exponent: Row | undefined,
  choose: Choose,
): Row {
  if (call.argumentCounts && !call.argumentCounts.includes(args.length)) {
    const expected = call.argumentCounts.join(' or ');
    const noun = expected === '1' ? 'argument' : 'arguments';
    throw new TextError(
      `“${name}” takes ${expected} ${noun}, not ${args.length}. Commas separate them.`,
    );
  }
  if (isEqual(exponent, MINUS_ONE)) {
    const inverse = findCall(`arc${name}`);
    if (!inverse) throw new TextError(`Unknown function “${name}⁻¹”.`);
    return inverse.buildRow(args, choose);
  }
  const row = call.buildRow(args, choose);
  return exponent ? appendPostfix(row, createPower(exponent)) : row;
}
