/** Multiplies out an expression that is a polynomial in one parameter, in decimal arithmetic. */
import dropRightWhile from 'lodash/dropRightWhile';
import range from 'lodash/range';

import { listOuterNodes } from '../../expression/breakpoints/expandTemplates';
import { applyOperation } from '../../expression/decimal/applyOperation';
import { estimateTree } from '../../expression/decimal/evaluateDecimal';
import {
  type BinaryOperator,
  createNumberNode,
  type SyntaxNode,
} from '../../expression/syntaxTree';
import { isTemplateNode, listChildren, listNodes } from '../../expression/treeQueries';
import { isFiniteComplex, isZeroComplex, ONE, UNDEFINED, ZERO } from '../../math/decimal/complex';
import { createEstimate, type DecimalEstimate } from '../../math/decimal/decimalEstimate';
import type { DecimalValue } from '../../math/decimal/decimalValue';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';

/** Coefficients in ascending powers. */
export type DecimalPolynomial = readonly DecimalEstimate[];

/** The work grows with the square of the degree, and at this one takes some seconds on a phone. */
const MAX_DEGREE = 100;

const ZERO_COEFFICIENT = createEstimate(ZERO);

function applyOperator(
  operator: BinaryOperator,
  a = ZERO_COEFFICIENT,
  b = ZERO_COEFFICIENT,
): DecimalEstimate {
  const operand = createNumberNode(0);
  const node = { type: 'binary', operator, left: operand, right: operand } as const;
  return applyOperation(node, [a, b]) ?? createEstimate(UNDEFINED);
}

function* multiplyPolynomials(a: DecimalPolynomial, b: DecimalPolynomial): Task<DecimalPolynomial> {
  const product: DecimalEstimate[] = [];
  for (const [aPower, aCoefficient] of a.entries()) {
    for (const [bPower, bCoefficient] of b.entries()) {
      const term = applyOperator('multiply', aCoefficient, bCoefficient);
      product[aPower + bPower] = applyOperator('add', product[aPower + bPower], term);
    }
    yield UNKNOWN_PROGRESS;
  }
  return product;
}

/** Returns null unless `node` makes a polynomial of up to `MAX_DEGREE` from its operands. */
function* combinePolynomials(
  node: SyntaxNode,
  [a, b]: readonly DecimalPolynomial[],
): Task<DecimalPolynomial | null> {
  if (node.type === 'negate') return a.map((c) => applyOperator('subtract', ZERO_COEFFICIENT, c));
  if (node.type !== 'binary') return null;
  const { operator } = node;
  switch (operator) {
    case 'add':
    case 'subtract':
      return range(Math.max(a.length, b.length)).map((n) => applyOperator(operator, a[n], b[n]));
    case 'multiply':
      return a.length + b.length - 2 > MAX_DEGREE ? null : yield* multiplyPolynomials(a, b);
    case 'divide':
      return b.length === 1 ? a.map((c) => applyOperator(operator, c, b[0])) : null;
    case 'power': {
      const { re, im } = b[0].value;
      const isNatural = b.length === 1 && im.isZero() && re.isInteger() && re.gte(0);
      if (!isNatural || re.toNumber() * Math.max(a.length - 1, 1) > MAX_DEGREE) return null;
      let power: DecimalPolynomial = [createEstimate(ONE)];
      for (let n = re.toNumber(); n > 0; n--) power = yield* multiplyPolynomials(a, power);
      return power;
    }
    case 'parallel':
      return null;
  }
}

/** Returns null if `tree` is no polynomial in `symbolId`. The zero polynomial has no coefficient. */
export function* expandPolynomial(
  tree: SyntaxNode,
  symbolId: string,
  parameters: Readonly<Record<string, DecimalValue>>,
): Task<DecimalPolynomial | null> {
  const isUnknown = (node: SyntaxNode): boolean =>
    node.type === 'parameter' && node.symbolId === symbolId;
  const nodes = listOuterNodes(tree).reverse();
  if (nodes.filter(isTemplateNode).flatMap(listNodes).some(isUnknown)) return null;

  const polynomials = new Map<SyntaxNode, DecimalPolynomial>();
  function* getPolynomial(node: SyntaxNode): Task<DecimalPolynomial> {
    return (
      polynomials.get(node) ?? [
        (yield* estimateTree(node, parameters)) ?? createEstimate(UNDEFINED),
      ]
    );
  }

  for (const node of nodes) {
    if (isUnknown(node)) {
      polynomials.set(node, [ZERO_COEFFICIENT, createEstimate(ONE)]);
    } else if (listChildren(node).some((child) => polynomials.has(child))) {
      const operands: DecimalPolynomial[] = [];
      for (const child of listChildren(node)) operands.push(yield* getPolynomial(child));
      const polynomial = yield* combinePolynomials(node, operands);
      if (!polynomial) return null;
      polynomials.set(node, polynomial);
    }
  }
  const coefficients = yield* getPolynomial(tree);
  if (!coefficients.every(({ value }) => isFiniteComplex(value))) return null;
  return dropRightWhile(coefficients, ({ value }) => isZeroComplex(value));
}
