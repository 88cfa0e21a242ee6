import type { FunctionName } from '../../editor/functionNames';
import {
  type BinaryNode,
  type BinaryOperator,
  type CallNode,
  createBinaryNode,
  createNumberNode,
  type SyntaxNode,
} from '../../expression/syntaxTree';
import { listChildren } from '../../expression/treeQueries';

function createCall(name: FunctionName, argument: SyntaxNode): SyntaxNode {
  return { type: 'call', name, args: [argument], path: [] };
}

function createMultiple(node: SyntaxNode, re: number, im = 0): SyntaxNode {
  return createBinaryNode('multiply', createNumberNode(re, im), node);
}

function createReciprocal(node: SyntaxNode): SyntaxNode {
  return createBinaryNode('divide', createNumberNode(1), node);
}

/** Flattens a chain of `operators` without recursion, since it can be 1,000 levels deep. */
function listChainOperands(chain: SyntaxNode, operators: readonly BinaryOperator[]): SyntaxNode[] {
  const operands: SyntaxNode[] = [];
  let node = chain;
  while (node.type === 'binary' && operators.includes(node.operator)) {
    const { operator, left, right } = node;
    operands.push(operator === 'subtract' ? { type: 'negate', operand: right } : right);
    node = left;
  }
  return [node, ...operands.reverse()];
}

/** Returns the terms of a chain of + and −, each with its sign. */
export function listTerms(sum: BinaryNode): SyntaxNode[] {
  return listChainOperands(sum, ['add', 'subtract']);
}

export function listFactors(product: BinaryNode): SyntaxNode[] {
  return listChainOperands(product, ['multiply']);
}

/** The principal power aᵇ = exp(b·ln a). */
export function rewritePower(base: SyntaxNode, exponent: SyntaxNode): SyntaxNode {
  return createCall('exp', createBinaryNode('multiply', exponent, createCall('ln', base)));
}

/** Returns the terms of the reciprocal of a∥b∥…, which is 1/a + 1/b + …. */
export function listAdmittances(connection: BinaryNode): SyntaxNode[] {
  return listChainOperands(connection, ['parallel']).map(createReciprocal);
}

/** Returns each chain of + and −, or of ∥, outside the templates, after those that it contains. */
export function listAdditions(tree: SyntaxNode): BinaryNode[] {
  const additions: BinaryNode[] = [];
  const nodes = [tree];
  for (let node = nodes.pop(); node; node = nodes.pop()) {
    if (node.type === 'binary' && ['add', 'subtract', 'parallel'].includes(node.operator)) {
      additions.push(node);
      nodes.push(...(node.operator === 'parallel' ? listAdmittances(node) : listTerms(node)));
    } else if (node.type !== 'template') {
      nodes.push(...listChildren(node));
    }
  }
  return additions.reverse();
}

/** Expresses a call through powers, sines and cosines, or returns null. */
export function rewriteCall({ name, args: [argument] }: CallNode): SyntaxNode | null {
  switch (name) {
    case 'sqrt':
      return createBinaryNode('power', argument, createNumberNode(0.5));
    case 'tan':
      return createBinaryNode('divide', createCall('sin', argument), createCall('cos', argument));
    case 'cot':
      return createBinaryNode('divide', createCall('cos', argument), createCall('sin', argument));
    case 'tanh':
      return createBinaryNode('divide', createCall('sinh', argument), createCall('cosh', argument));
    case 'sec':
      return createReciprocal(createCall('cos', argument));
    case 'csc':
      return createReciprocal(createCall('sin', argument));
    default:
      return null;
  }
}

/** Returns the two exponentials whose sum is a circular or hyperbolic sine or cosine, or none. */
export function listExponentialTerms({ name, args: [argument] }: CallNode): SyntaxNode[] {
  const createExponential = (re: number, im = 0): SyntaxNode =>
    createCall('exp', createMultiple(argument, re, im));
  const signs = [1, -1];
  switch (name) {
    case 'sinh':
      return signs.map((sign) => createMultiple(createExponential(sign), sign / 2));
    case 'cosh':
      return signs.map((sign) => createMultiple(createExponential(sign), 1 / 2));
    case 'sin':
      return signs.map((sign) => createMultiple(createExponential(0, sign), 0, -sign / 2));
    case 'cos':
      return signs.map((sign) => createMultiple(createExponential(0, sign), 1 / 2));
    default:
      return [];
  }
}
