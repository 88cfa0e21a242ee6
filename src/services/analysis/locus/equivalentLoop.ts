/** Evans's form of the characteristic equation: 1 + H = 0 as 1 + k·L = 0, for a parameter k of H. */
import dropRightWhile from 'lodash/dropRightWhile';

import type { EvaluationOptions } from '../../expression/evaluation';
import type { BinaryOperator, SyntaxNode } from '../../expression/syntaxTree';
import { listChildren, listNodes } from '../../expression/treeQueries';
import { createComplex, ONE, ZERO } from '../../math/complex';
import type { Task } from '../../scheduling/task';
import { isRational } from '../factorization/factorization';
import { factorizeTree } from '../factorization/factorizeTree';
import {
  createMonomial,
  isZeroFunction,
  multiplyRationals,
  raiseRational,
  type RationalFunction,
} from '../rational/rationalFunction';
import { addRationals, createSumContext, type SumContext } from '../rational/rationalSum';

/** A polynomial in k, in ascending powers, whose coefficients are rational functions of s. */
type Coefficients = readonly RationalFunction[];

interface Fraction {
  readonly numerator: Coefficients;
  readonly denominator: Coefficients;
}

const UNITY = createMonomial(ONE, 0);
const PARAMETER: Fraction = { numerator: [createMonomial(ZERO, 0), UNITY], denominator: [UNITY] };

function createConstant(rational: RationalFunction): Fraction {
  return { numerator: [rational], denominator: [UNITY] };
}

function invertFraction({ numerator, denominator }: Fraction): Fraction {
  return { numerator: denominator, denominator: numerator };
}

function negateFraction({ numerator, denominator }: Fraction): Fraction {
  const sign = createMonomial(createComplex(-1), 0);
  return { numerator: numerator.map((term) => multiplyRationals(term, sign)), denominator };
}

/** Returns Σ left·right over `products`, or null if the zeros of a coefficient cannot be found. */
function* sumProducts(
  context: SumContext,
  ...products: (readonly [Coefficients, Coefficients])[]
): Task<Coefficients | null> {
  const length = Math.max(...products.map(([left, right]) => left.length + right.length - 1));
  const coefficients: RationalFunction[] = [];
  for (let power = 0; power < length; power++) {
    const terms = products.flatMap(([left, right]) =>
      left.flatMap((term, index) =>
        right[power - index] ? [multiplyRationals(term, right[power - index])] : [],
      ),
    );
    const nonZeroTerms = terms.filter((term) => !isZeroFunction(term));
    const coefficient = yield* addRationals(nonZeroTerms, context);
    if (!coefficient) return null;
    coefficients.push(coefficient);
  }
  return dropRightWhile(coefficients, isZeroFunction);
}

/** Cancels a common factor k. Returns null unless both polynomials then have degree 1 at most. */
function createBilinear(
  numerator: Coefficients | null,
  denominator: Coefficients | null,
): Fraction | null {
  if (!numerator?.length || !denominator?.length) return null;
  if (isZeroFunction(numerator[0]) && isZeroFunction(denominator[0])) {
    return createBilinear(numerator.slice(1), denominator.slice(1));
  }
  return numerator.length <= 2 && denominator.length <= 2 ? { numerator, denominator } : null;
}

function* applyOperator(
  operator: BinaryOperator,
  left: Fraction,
  right: Fraction,
  context: SumContext,
): Task<Fraction | null> {
  switch (operator) {
    case 'add':
      return createBilinear(
        yield* sumProducts(
          context,
          [left.numerator, right.denominator],
          [right.numerator, left.denominator],
        ),
        yield* sumProducts(context, [left.denominator, right.denominator]),
      );
    case 'multiply':
      return createBilinear(
        yield* sumProducts(context, [left.numerator, right.numerator]),
        yield* sumProducts(context, [left.denominator, right.denominator]),
      );
    case 'subtract':
      return yield* applyOperator('add', left, negateFraction(right), context);
    case 'divide':
      return yield* applyOperator('multiply', left, invertFraction(right), context);
    case 'parallel': {
      const sum = yield* applyOperator('add', invertFraction(left), invertFraction(right), context);
      return sum && invertFraction(sum);
    }
    case 'power':
      return null;
  }
}

/**
 * Returns L, whose poles and zeros are the ends of the locus. Returns null unless `tree` is a bilinear
 * function of the parameter `symbolId`, as it is of a gain, a corner frequency or a component value.
 */
export function* findEquivalentLoop(
  tree: SyntaxNode,
  symbolId: string,
  options: EvaluationOptions,
): Task<RationalFunction | null> {
  const context = createSumContext();
  // Only the nodes that contain k, so that each largest subtree without it is factorized once.
  const fractions = new Map<SyntaxNode, Fraction>();

  function* expandOperand(node: SyntaxNode): Task<Fraction | null> {
    const fraction = fractions.get(node);
    if (fraction) return fraction;
    const { factorization } = yield* factorizeTree(node, options);
    return isRational(factorization) ? createConstant(factorization.rational) : null;
  }

  function* expandOperation(node: SyntaxNode): Task<Fraction | null> {
    if (node.type === 'negate') {
      const operand = yield* expandOperand(node.operand);
      return operand && negateFraction(operand);
    }
    if (node.type !== 'binary') return null;
    const left = yield* expandOperand(node.left);
    const right = yield* expandOperand(node.right);
    return left && right && (yield* applyOperator(node.operator, left, right, context));
  }

  // In reverse, each node follows its children.
  for (const node of [...listNodes(tree)].reverse()) {
    if (node.type === 'parameter' && node.symbolId === symbolId) fractions.set(node, PARAMETER);
    if (!listChildren(node).some((child) => fractions.has(child))) continue;
    const fraction = yield* expandOperation(node);
    if (!fraction) return null;
    fractions.set(node, fraction);
  }
  const loop = fractions.get(tree);
  const sum = loop && (yield* applyOperator('add', createConstant(UNITY), loop, context));
  if (sum?.numerator.length !== 2 || isZeroFunction(sum.numerator[0])) return null;
  return multiplyRationals(sum.numerator[1], raiseRational(sum.numerator[0], -1));
}
