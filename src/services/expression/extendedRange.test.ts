import { evaluateInDoubles } from '@/tests/support/evaluateInDoubles';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { resolveText } from '@/tests/support/resolveText';

import { compileExpression } from './compileExpression';
import { RANGE_FAILURE } from './failures';
import { createBinaryNode, createDecimalNode } from './syntaxTree';
import { createExactValue } from '../math/decimal/decimalValue';

const OPTIONS = { parameterValues: {}, profile: 'plot' };

/** The expected values that are no closed form come from mpmath. */
const TOLERANCE = { relative: 1e-13 };

it.each([
  ['171!/170!', 171],
  ['170!/171!', 1 / 171],
  ['200!/(198!*2!)', 19900],
  ['1-365!/342!/365^23', 0.5072972343239854],
  ['(-200.5)!*200.5!', 200.5 * Math.PI],
  ['e^800/e^799', Math.E],
  ['(e^800-e^801)/e^800', 1 - Math.E],
  ['sinh(800)/cosh(799)', Math.E],
  ['cos(800*j)/e^800', 0.5],
  ['(-2)^2001/2^2000', -2],
  ['1e400/1e399', 10],
  ['(e^800||e^800)/e^800', 0.5],
  ['ln(1+e^1000)', 1000],
  ['log10(1000!)', 2567.604644222133],
  ['sqrt(3e200^2+4e200^2)', 5e200],
  ['root(-(2^3003),3)', -(2 ** 1001)],
  ['abs(e^(800+j))/e^800', 1],
  ['arg(e^800∠1)', 1],
  ['atan2(e^800,e^801)', Math.atan(1 / Math.E)],
])('evaluates %s despite an intermediate overflow', (text, expected) => {
  expectCloseTo(evaluateInDoubles(text), expected, TOLERANCE);
});

it.each([
  ['1e-200*1e-200*1e300', 1e-100],
  ['e^-800/e^-799', 1 / Math.E],
  ['sin(e^-800)*e^800', 1],
  ['u(-e^-800)', 0],
])('evaluates %s despite an intermediate underflow', (text, expected) => {
  expectCloseTo(evaluateInDoubles(text), expected, TOLERANCE);
});

it.each([
  ['200!/3!', Infinity],
  ['1e999', Infinity],
  ['1-e^800', -Infinity],
  ['e^(e^800)', Infinity],
  ['1/200!', 0],
  ['0*200!', 0],
])('rounds the result of %s to %p', (text, expected) => {
  expect(evaluateInDoubles(text)).toEqual({ re: expected, im: 0 });
});

it.each(['sin(171!)', '(-1)^(171!)', 'e^(1e15)/e^(1e15-1)', 'ln(ln(e^(e^800)))'])(
  'reports that %s is beyond the extended range',
  (text) => {
    expect(compileExpression(resolveText(text), OPTIONS).getFailure()).toBe(RANGE_FAILURE);
  },
);

it('reads a recalled value beyond the range of doubles', () => {
  const recalledNode = createDecimalNode(createExactValue('3e400'));
  const tree = createBinaryNode('divide', recalledNode, resolveText('10^t'));

  expectCloseTo(compileExpression(tree, OPTIONS).evaluate(399), 30, TOLERANCE);
});
