/** A linear term, such as x - 3 in u(x - 3) or e^(-10⁸(x - 3)²), has its breakpoint at its zero. */
import {
  type ComplexFunction,
  divideComplex,
  negateComplex,
  scaleComplex,
  subtractComplex,
} from '../../math/complex';
import type { SyntaxNode } from '../syntaxTree';
import { isTemplateNode, listChildren } from '../treeQueries';

export type VariableTest = (node: SyntaxNode) => boolean;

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

/** Maps each node outside templates to its degree in the variable, children first. */
export function mapDegrees(tree: SyntaxNode, isVariable: VariableTest): Map<SyntaxNode, number> {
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

/** Lists the linear operands of the nonlinear nodes of `tree`, outside templates. */
export function listLinearTerms(tree: SyntaxNode, isVariable: VariableTest): SyntaxNode[] {
  const degrees = mapDegrees(tree, isVariable);
  return [...degrees].flatMap(([parent, degree]) =>
    listChildren(parent).filter((node) => degree > 1 && degrees.get(node) === 1),
  );
}

/** Returns the real part of the zero of the linear function `term`. */
export function findLinearZero(term: ComplexFunction): number {
  const intercept = term(0);
  const slope = scaleComplex(subtractComplex(term(SECANT_LENGTH), intercept), 1 / SECANT_LENGTH);
  return divideComplex(negateComplex(intercept), slope).re;
}
