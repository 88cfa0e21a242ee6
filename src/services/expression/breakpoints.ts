/**
 * A breakpoint is the zero of a linear term, such as 3 in u(x - 3) or e^(-10⁸(x - 3)²). Steps,
 * corners, poles and narrow peaks lie at breakpoints, where sampling alone could miss them.
 */
import type { SyntaxNode } from './syntaxTree';
import { isTemplateNode, listChildren } from './treeQueries';
import {
  type ComplexFunction,
  createComplex,
  divideComplex,
  scaleComplex,
  subtractComplex,
} from '../math/complex';
import { sortDistinct } from '../math/sortDistinct';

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
  if (maxDegree === 0 || node.type === 'negate') return maxDegree;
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

/** Maps each node outside integrals and derivatives to its degree in the variable. */
function mapDegrees(
  tree: SyntaxNode,
  isVariable: (node: SyntaxNode) => boolean,
): Map<SyntaxNode, number> {
  const degrees = new Map<SyntaxNode, number>();

  function visitNode(node: SyntaxNode): number {
    if (isTemplateNode(node)) return Infinity;
    const childDegrees: number[] = [];
    for (const child of listChildren(node)) childDegrees.push(visitNode(child));
    const degree = isVariable(node) ? 1 : combineDegrees(node, childDegrees);
    degrees.set(node, degree);
    return degree;
  }

  visitNode(tree);
  return degrees;
}

/** Lists the nodes of `tree`, outside integrals and derivatives, that are not linear or constant. */
export function listNonlinearNodes(
  tree: SyntaxNode,
  isVariable: (node: SyntaxNode) => boolean,
): SyntaxNode[] {
  return [...mapDegrees(tree, isVariable)].filter(([, degree]) => degree > 1).map(([node]) => node);
}

/** Lists the linear operands of the nonlinear nodes of `tree`, outside integrals and derivatives. */
export function listLinearTerms(
  tree: SyntaxNode,
  isVariable: (node: SyntaxNode) => boolean,
): LinearTerm[] {
  const degrees = mapDegrees(tree, isVariable);
  return [...degrees].flatMap(([parent, degree]) =>
    listChildren(parent)
      .filter((node) => degree > 1 && degrees.get(node) === 1)
      .map((node) => ({ node, parent })),
  );
}

/** Returns a function that gives the real part of the x at which the linear `term` has a value. */
export function invertLinearTerm(term: ComplexFunction): (value: number) => number {
  const intercept = term(0);
  const slope = scaleComplex(subtractComplex(term(SECANT_LENGTH), intercept), 1 / SECANT_LENGTH);
  return (value) => divideComplex(subtractComplex(createComplex(value), intercept), slope).re;
}

/** Returns the distinct zeros of the linear functions `terms`, ascending. */
export function findBreakpoints(terms: readonly ComplexFunction[]): number[] {
  return sortDistinct(terms.map((term) => invertLinearTerm(term)(0)));
}
