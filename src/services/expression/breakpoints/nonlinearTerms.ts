/** A narrow peak lies at a zero of a nonlinear term, such as x² - 2 in e^(-10⁸(x² - 2)²). */
import { mapDegrees, type VariableTest } from './linearTerms';
import {
  type CallNode,
  createBinaryNode,
  createCallNode,
  createNumberNode,
  type SyntaxNode,
} from '../syntaxTree';
import { findFunction, isAddition, isCircularFunction, listChildren } from '../treeQueries';

/** A power up to this one is about as wide as its base. A higher one peaks where |base| is 1. */
const MAX_LOW_EXPONENT = 16;

/** Returns node² - 1, which is 0 where `node` is ±1. */
function createUnitDistance(node: SyntaxNode): SyntaxNode {
  const square = createBinaryNode('power', node, createNumberNode(2));
  return createBinaryNode('subtract', square, createNumberNode(1));
}

/** Returns the angle that advances by π with each half period or step of `node`, if it is periodic. */
function createPhase(node: SyntaxNode): SyntaxNode | null {
  if (node.type !== 'call') return null;
  const [argument] = node.args;
  if (node.name === 'exp') return createCallNode('im', argument);
  if (isCircularFunction(node)) return argument;
  if (findFunction(node)?.steps !== 'periodic') return null;
  return createBinaryNode('multiply', createNumberNode(Math.PI), argument);
}

/** Returns a term that is 0 at the poles, steps or branch points that a function has away from 0. */
function createSingularTerm(node: CallNode): SyntaxNode | null {
  const phase = createPhase(node);
  switch (node.name) {
    case 'tan':
    case 'sec':
    case 'round':
      return phase && createCallNode('cos', phase);
    case 'cot':
    case 'csc':
    case 'floor':
    case 'ceil':
      return phase && createCallNode('sin', phase);
    case 'asin':
    case 'acos':
    case 'acosh':
    case 'atanh':
      return createUnitDistance(node.args[0]);
    default:
      return null;
  }
}

/** An exponent that is no literal may be high. */
function isHighPower(node: SyntaxNode): boolean {
  if (node.type !== 'binary' || node.operator !== 'power') return false;
  return node.right.type !== 'number' || node.right.value.re > MAX_LOW_EXPONENT;
}

function isLowIntegerPower({ right }: { readonly right: SyntaxNode }): boolean {
  if (right.type !== 'number') return false;
  return (
    Number.isInteger(right.value.re) && right.value.re > 0 && right.value.re <= MAX_LOW_EXPONENT
  );
}

/** Tells whether `parent` can turn a simple zero of `child` into a peak, a step or a corner. */
function canCreateSingularity(parent: SyntaxNode, child: SyntaxNode): boolean {
  if (parent.type !== 'binary') return parent.type === 'call';
  if (parent.operator === 'divide') return child === parent.right;
  return parent.operator === 'power' ? !isLowIntegerPower(parent) : parent.operator === 'parallel';
}

function hasOwnZeros(node: SyntaxNode, parent: SyntaxNode): boolean {
  if (node.type !== 'call') return isAddition(node) && !isAddition(parent);
  return isCircularFunction(node) || findFunction(node)?.hasOwnZeros === true;
}

/** Lists the terms whose zeros are breakpoints and must be found numerically, innermost first. */
export function listNonlinearTerms(tree: SyntaxNode, isVariable: VariableTest): SyntaxNode[] {
  const degrees = mapDegrees(tree, isVariable);
  const isNonlinear = (node: SyntaxNode): boolean => (degrees.get(node) ?? 0) > 1;

  /** Returns a term that is 0 where `node` is singular, resonates or peaks. */
  function createImplicitTerm(node: SyntaxNode): SyntaxNode | null {
    if (node.type !== 'binary') return node.type === 'call' ? createSingularTerm(node) : null;
    if (node.operator === 'parallel') return createBinaryNode('add', node.left, node.right);
    return isHighPower(node) && isNonlinear(node.left) ? createUnitDistance(node.left) : null;
  }

  const terms: SyntaxNode[] = [];
  const queue = [{ node: tree, parent: tree, isCritical: false }];
  for (const { node, parent, isCritical } of queue) {
    if (!isNonlinear(node)) continue;
    if (isCritical && hasOwnZeros(node, parent)) terms.push(node);
    const implicitTerm = createImplicitTerm(node);
    if (implicitTerm) terms.push(implicitTerm);
    for (const child of listChildren(node)) {
      const isChildCritical = isCritical || canCreateSingularity(node, child);
      queue.push({ node: child, parent: node, isCritical: isChildCritical });
    }
  }
  return terms.reverse();
}

/** Lists the angles of the periodic functions of the variable in `tree`, outside templates. */
export function listPhaseTerms(tree: SyntaxNode, isVariable: VariableTest): SyntaxNode[] {
  return [...mapDegrees(tree, isVariable)].flatMap(
    ([node, degree]) => (degree > 0 && createPhase(node)) || [],
  );
}
