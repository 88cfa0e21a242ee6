/**
 * A breakpoint is the zero of a linear term, such as 3 in u(x - 3) or e^(-10⁸(x - 3)²). Steps,
 * corners, poles and narrow peaks lie at breakpoints, where sampling alone could miss them.
 */
import sortedUniq from 'lodash/sortedUniq';

import type { SyntaxNode } from './syntaxTree';
import { isCalculusNode, listChildren } from './treeQueries';
import { type ComplexFunction, divideComplex, subtractComplex } from '../math/complex';

/** A power of two far beyond any zero, so that the secant to it has exactly the slope of the term. */
const SECANT_LENGTH = 2 ** 300;

/** Returns the polynomial degree of `node`: 0, 1, or more if it is not linear. */
function combineDegrees(node: SyntaxNode, childDegrees: readonly number[]): number {
  const maxDegree = Math.max(0, ...childDegrees);
  if (maxDegree === 0 || node.type === 'negate' || node.type === 'degrees') return maxDegree;
  const [leftDegree, rightDegree] = childDegrees;
  switch (node.type === 'binary' && node.operator) {
    case 'add':
    case 'subtract':
      return maxDegree;
    case 'multiply':
      return leftDegree + rightDegree;
    case 'divide':
      return rightDegree === 0 ? leftDegree : Infinity;
    default:
      return Infinity;
  }
}

/** Lists the linear operands of the nonlinear nodes of `tree`, outside integrals and derivatives. */
export function listLinearTerms(
  tree: SyntaxNode,
  isVariable: (node: SyntaxNode) => boolean,
): SyntaxNode[] {
  const terms: SyntaxNode[] = [];

  function visitNode(node: SyntaxNode): number {
    if (isVariable(node)) return 1;
    if (isCalculusNode(node)) return Infinity;
    const children = listChildren(node);
    const childDegrees: number[] = [];
    for (const child of children) childDegrees.push(visitNode(child));
    const degree = combineDegrees(node, childDegrees);
    if (degree > 1) terms.push(...children.filter((_, index) => childDegrees[index] === 1));
    return degree;
  }

  visitNode(tree);
  return terms;
}

/** Returns the real part of the zero of the linear function `term`. */
function findZero(term: ComplexFunction): number {
  const intercept = term(0);
  const drop = subtractComplex(intercept, term(SECANT_LENGTH));
  return SECANT_LENGTH * divideComplex(intercept, drop).re;
}

/** Returns the distinct zeros of the linear functions `terms`, ascending. */
export function findBreakpoints(terms: readonly ComplexFunction[]): number[] {
  const zeros = terms.map(findZero).filter(Number.isFinite);
  return sortedUniq(zeros.sort((left, right) => left - right));
}
