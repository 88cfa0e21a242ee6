/**
 * A breakpoint is the zero of a linear term, such as 3 in u(x - 3) or e^(-10⁸(x - 3)²). Steps,
 * corners, poles and narrow peaks lie at breakpoints, where sampling alone could miss them.
 */
import sortedUniq from 'lodash/sortedUniq';

import type { SyntaxNode } from './syntaxTree';
import { isCalculusNode, listChildren } from './treeQueries';
import {
  type ComplexFunction,
  createComplex,
  divideComplex,
  scaleComplex,
  subtractComplex,
} from '../math/complex';

interface LinearTerm {
  readonly node: SyntaxNode;
  /** The nonlinear node of which it is an operand. */
  readonly parent: SyntaxNode;
}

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
): LinearTerm[] {
  const terms: LinearTerm[] = [];

  function visitNode(node: SyntaxNode): number {
    if (isVariable(node)) return 1;
    if (isCalculusNode(node)) return Infinity;
    const children = listChildren(node);
    const childDegrees: number[] = [];
    for (const child of children) childDegrees.push(visitNode(child));
    const degree = combineDegrees(node, childDegrees);
    children.forEach((child, index) => {
      if (degree > 1 && childDegrees[index] === 1) terms.push({ node: child, parent: node });
    });
    return degree;
  }

  visitNode(tree);
  return terms;
}

/** Returns a function that gives the real part of the x at which the linear `term` has a value. */
export function invertLinearTerm(term: ComplexFunction): (value: number) => number {
  const intercept = term(0);
  const slope = scaleComplex(subtractComplex(term(SECANT_LENGTH), intercept), 1 / SECANT_LENGTH);
  return (value) => divideComplex(subtractComplex(createComplex(value), intercept), slope).re;
}

/** Returns the distinct zeros of the linear functions `terms`, ascending. */
export function findBreakpoints(terms: readonly ComplexFunction[]): number[] {
  const zeros = terms.map((term) => invertLinearTerm(term)(0)).filter(Number.isFinite);
  return sortedUniq(zeros.sort((left, right) => left - right));
}
