import fc from 'fast-check';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { compileExpression } from './compileExpression';
import { evaluateDecimal } from './decimal/evaluateDecimal';
import { FUNCTION_TABLE } from './functionTable';
import { createBinaryNode, createDecimalNode, createNumberNode } from './syntaxTree';
import { FUNCTION_NAMES } from '../editor/functionNames';
import { formatComplex } from '../formatting/formatComplex';
import { getDistance } from '../math/complex';
import { convertToDoubles, createExactValue } from '../math/decimal/decimalValue';
import { runToCompletion } from '../scheduling/task';

const OPERATORS = ['add', 'subtract', 'multiply', 'divide', 'power', 'parallel'];

/** Each of about 40 operations runs each property, and a decimal function takes milliseconds. */
const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: Math.ceil(PROPERTY_OPTIONS.numRuns / 10) };

const TOLERANCE = { relative: 1e-12, absolute: 1e-14 };

/** Exact in both number types, and at least 1/16 from the integers, where the branch points lie. */
const part = fc.integer({ min: -32, max: 31 }).map((eighths) => (eighths + 0.5) / 8);
const offset = fc.constantFrom(2 ** -30, -(2 ** -30), 1e-100, -1e-100);

/** Every branch cut lies on an axis. */
function createNearAxis(distance) {
  return fc.oneof(fc.record({ re: part, im: distance }), fc.record({ re: distance, im: part }));
}

const REGIONS = [
  ['off the axes', fc.record({ re: part, im: part })],
  ['on an axis', createNearAxis(fc.constant(0))],
  ['beside an axis', createNearAxis(offset)],
];

describe.each([...FUNCTION_NAMES, ...OPERATORS])('%s', (name) => {
  const { isRealOnly, arity = 1 } = FUNCTION_TABLE[name] ?? {};
  const restrictToDomain = ({ re, im }) => (isRealOnly ? { re, im: 0 } : { re, im });

  function createTree(operands) {
    return OPERATORS.includes(name)
      ? createBinaryNode(name, ...operands)
      : { type: 'call', name, args: operands.slice(0, arity), path: [] };
  }

  function computeDecimal(operands) {
    return runToCompletion(evaluateDecimal(createTree(operands), {}, 'final')).value;
  }

  function computeColumns(...values) {
    const operands = values.map(restrictToDomain).map(({ re, im }) => createNumberNode(re, im));
    const options = { parameterValues: {}, profile: 'final' };
    return {
      decimal: convertToDoubles(computeDecimal(operands)),
      double: compileExpression(createTree(operands), options).evaluate(0),
    };
  }

  it.each(REGIONS)('is the same in decimals and doubles %s', (_title, region) => {
    fc.assert(
      fc.property(region, region, (a, b) => {
        fc.pre(name !== 'parallel' || Math.hypot(a.re + b.re, a.im + b.im) > 0.1);
        const { decimal, double } = computeColumns(a, b);
        expectCloseTo(decimal, double, TOLERANCE);
      }),
      OPTIONS,
    );
  });

  it('has the same poles, limits and undefined points in decimals and doubles', () => {
    const values = [0, 1, -1, 2, Infinity, -Infinity].map((re) => ({ re, im: 0 }));
    const listTexts = (column) =>
      values.flatMap((a) =>
        values.map((b) => `${a.re}, ${b.re}: ${formatComplex(computeColumns(a, b)[column], 12)}`),
      );

    expect(listTexts('decimal')).toEqual(listTexts('double'));
  });

  it('has an error bound that covers any operands within their errors', () => {
    const error = 1e-6;
    const operand = fc.tuple(REGIONS[0][1], fc.integer({ min: 0, max: 359 }));
    const createEstimateNode = ([z]) => {
      const { re, im } = restrictToDomain(z);
      return createDecimalNode({ ...createExactValue(re, im), error: String(error) });
    };
    const createMovedNode = ([{ re, im }, angle]) => {
      const z = {
        re: re + 0.99 * error * Math.cos(angle),
        im: im + 0.99 * error * Math.sin(angle),
      };
      return createNumberNode(z.re, restrictToDomain(z).im);
    };
    fc.assert(
      fc.property(operand, operand, (a, b) => {
        fc.pre(a[0].re !== -b[0].re);
        const estimate = computeDecimal([a, b].map(createEstimateNode));
        const moved = computeDecimal([a, b].map(createMovedNode));
        const distance = getDistance(convertToDoubles(estimate), convertToDoubles(moved));
        expect(distance).toBeLessThanOrEqual(Number(estimate.error));
      }),
      OPTIONS,
    );
  });
});
