/** Evans's form of the characteristic equation: 1 + H = 0 as 1 + k·L = 0, for a parameter k of H. */
import dropRightWhile from 'lodash/dropRightWhile';
import range from 'lodash/range';

import type { EvaluationOptions } from '../../expression/evaluation';
import type { BinaryOperator, SyntaxNode } from '../../expression/syntaxTree';
import { listNodes } from '../../expression/treeQueries';
import { createComplex, ONE, ZERO } from '../../math/complex';
import { runToCompletion } from '../../scheduling/task';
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

interface Context {
  readonly symbolId: string;
  readonly options: EvaluationOptions;
  readonly sumContext: SumContext;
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
function sumProducts(
  products: readonly (readonly [Coefficients, Coefficients])[],
  { sumContext }: Context,
): Coefficients | null {
  const length = Math.max(...products.map(([left, right]) => left.length + right.length - 1), 0);
  const coefficients = range(length).map((power) => {
    const terms = products.flatMap(([left, right]) =>
      left.flatMap((term, index) =>
        right[power - index] ? [multiplyRationals(term, right[power - index])] : [],
      ),
    );
    const nonZeroTerms = terms.filter((term) => !isZeroFunction(term));
    return runToCompletion(addRationals(nonZeroTerms, sumContext));
  });
  return coefficients.every((term) => term !== null)
    ? dropRightWhile(coefficients, isZeroFunction)
    : null;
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

function applyOperator(
  operator: BinaryOperator,
  left: Fraction,
  right: Fraction,
  context: Context,
): Fraction | null {
  switch (operator) {
    case 'add':
      return createBilinear(
        sumProducts(
          [
            [left.numerator, right.denominator],
            [right.numerator, left.denominator],
          ],
          context,
        ),
        sumProducts([[left.denominator, right.denominator]], context),
      );
    case 'multiply':
      return createBilinear(
        sumProducts([[left.numerator, right.numerator]], context),
        sumProducts([[left.denominator, right.denominator]], context),
      );
    case 'subtract':
      return applyOperator('add', left, negateFraction(right), context);
    case 'divide':
      return applyOperator('multiply', left, invertFraction(right), context);
    case 'parallel': {
      const sum = applyOperator('add', invertFraction(left), invertFraction(right), context);
      return sum && invertFraction(sum);
    }
    case 'power':
      return null;
  }
}

function factorizeConstant(node: SyntaxNode, { options }: Context): Fraction | null {
  const { factorization } = runToCompletion(factorizeTree(node, options));
  return isRational(factorization) ? createConstant(factorization.rational) : null;
}

/** Returns 'constant' for a node without k, so that each largest such subtree is factorized once. */
function expandNode(node: SyntaxNode, context: Context): Fraction | 'constant' | null {
  const isParameter = (other: SyntaxNode): boolean =>
    other.type === 'parameter' && other.symbolId === context.symbolId;
  if (isParameter(node)) return PARAMETER;
  if (node.type === 'negate') {
    const operand = expandNode(node.operand, context);
    return operand && operand !== 'constant' ? negateFraction(operand) : operand;
  }
  if (node.type !== 'binary') return listNodes(node).some(isParameter) ? null : 'constant';

  let left = expandNode(node.left, context);
  let right = expandNode(node.right, context);
  if (left === 'constant' && right === 'constant') return 'constant';
  if (left === 'constant') left = factorizeConstant(node.left, context);
  if (right === 'constant') right = factorizeConstant(node.right, context);
  return left && right && applyOperator(node.operator, left, right, context);
}

/**
 * Returns L, whose poles and zeros are the ends of the locus. Returns null unless `tree` is a bilinear
 * function of the parameter `symbolId`, as it is of a gain, a corner frequency or a component value.
 */
export function findEquivalentLoop(
  tree: SyntaxNode,
  symbolId: string,
  options: EvaluationOptions,
): RationalFunction | null {
  const context = { symbolId, options, sumContext: createSumContext() };
  const loop = expandNode(tree, context);
  if (!loop || loop === 'constant') return null;
  const characteristic = applyOperator('add', createConstant(UNITY), loop, context)?.numerator;
  if (characteristic?.length !== 2 || isZeroFunction(characteristic[0])) return null;
  return multiplyRationals(characteristic[1], raiseRational(characteristic[0], -1));
}
