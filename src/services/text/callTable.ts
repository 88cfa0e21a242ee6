import zipObject from 'lodash/zipObject';

import { bracketBase, createDigits, createStructure } from './rowBuilders';
import { TextError } from './textError';
import { createRecord } from '../editor/createRecord';
import { FUNCTION_NAMES, type FunctionName } from '../editor/functionNames';
import type { Row } from '../editor/nodes';
import {
  listArgumentNames,
  TEMPLATE_NAMES,
  type TemplateName,
  TEMPLATES,
} from '../editor/templates';
import {
  CLOSE_BRACKET,
  createPower,
  createSymbol,
  DEGREE_SIGN,
  FACTORIAL_SIGN,
} from '../editor/tokens';

export type BareLog = 'log10' | 'ln';

export interface CallDefinition {
  readonly argumentCounts: readonly number[];
  /** `resolveBareLog` is called only by a `log` whose base the text leaves open. */
  readonly buildRow: (args: readonly Row[], resolveBareLog: () => BareLog) => Row;
}

function defineCall(argumentCount: number, buildRow: (...args: Row[]) => Row): CallDefinition {
  return { argumentCounts: [argumentCount], buildRow: (args) => buildRow(...args) };
}

function buildFunction(name: FunctionName, argument: Row): Row {
  return [{ type: 'function', name }, ...argument, CLOSE_BRACKET];
}

function buildLogarithm(args: readonly Row[], resolveName: () => BareLog): Row {
  const [argument, base] = args;
  return args.length === 2
    ? [createStructure('logBase', base, argument)]
    : buildFunction(resolveName(), argument);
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
  log: { argumentCounts: [1, 2], buildRow: buildLogarithm },
  // Python's log, which is natural unless it is given a base.
  loge: { argumentCounts: [1, 2], buildRow: (args) => buildLogarithm(args, () => 'ln') },
  sind: defineDegreeCall('sin'),
  cosd: defineDegreeCall('cos'),
  tand: defineDegreeCall('tan'),
  ...createRecord(TEMPLATE_NAMES, defineTemplateCall),
};

/** The names that MATLAB, Python, spreadsheets and textbooks use. */
const ALIASES = new Map(
  Object.entries({
    absolute: 'abs',
    fabs: 'abs',
    angle: 'arg',
    phase: 'arg',
    arccos: 'acos',
    arccosh: 'acosh',
    arcosh: 'acosh',
    arcsin: 'asin',
    arcsinh: 'asinh',
    arsinh: 'asinh',
    arctan: 'atan',
    arctan2: 'atan2',
    arctanh: 'atanh',
    artanh: 'atanh',
    ceiling: 'ceil',
    conjugate: 'conj',
    cosec: 'csc',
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
  const lowerCaseName = name.toLowerCase();
  return CALLS.get(ALIASES.get(lowerCaseName) ?? lowerCaseName);
}

/** Returns the call that `name`⁻¹ denotes. */
export function getInverseCall(name: string): CallDefinition {
  const call = findCall(`arc${name}`);
  if (!call) {
    throw new TextError(`Unknown function “${name}⁻¹”.`);
  }
  return call;
}
