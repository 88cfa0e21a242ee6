import type { FunctionDefinition } from './functionDefinition';
import { FUNCTION_TABLE } from './functionTable';
import type { CalculusNode, SyntaxNode } from './syntaxTree';
import type { PlotVariable } from '../editor/symbols';

export function listChildren(node: SyntaxNode): readonly SyntaxNode[] {
  switch (node.type) {
    case 'number':
    case 'variable':
    case 'parameter':
    case 'boundVariable':
      return [];
    case 'negate':
    case 'degrees':
      return [node.operand];
    case 'binary':
      return [node.left, node.right];
    case 'call':
      return node.args;
    case 'integral':
      return [node.lower, node.upper, node.body];
    case 'derivative':
      return [node.body, node.point];
  }
}

/** Lists every node breadth first, without recursion, since a tree can be 1,000 levels deep. */
export function listNodes(tree: SyntaxNode): SyntaxNode[] {
  const nodes = [tree];
  for (let index = 0; index < nodes.length; index++) nodes.push(...listChildren(nodes[index]));
  return nodes;
}

export function listVariables(tree: SyntaxNode): ReadonlySet<PlotVariable> {
  const variableNodes = listNodes(tree).filter((node) => node.type === 'variable');
  return new Set(variableNodes.map((node) => node.name));
}

export function isCalculusNode(node: SyntaxNode): node is CalculusNode {
  return node.type === 'integral' || node.type === 'derivative';
}

export function containsCalculus(tree: SyntaxNode): boolean {
  return listNodes(tree).some(isCalculusNode);
}

/** Returns the definition of the function that `node` calls, or null if it is no call. */
export function findFunction(node: SyntaxNode): FunctionDefinition | null {
  return node.type === 'call' ? FUNCTION_TABLE[node.name] : null;
}

export function isCircularFunction(node: SyntaxNode): boolean {
  return findFunction(node)?.angleRole === 'argument';
}

export function isStepFunction(node: SyntaxNode): boolean {
  return findFunction(node)?.steps !== undefined;
}

/** Returns the child that `node` reads as an angle in the current unit. */
function findAngleChild(node: SyntaxNode): SyntaxNode | null {
  if (node.type === 'binary') return node.operator === 'phasor' ? node.right : null;
  return isCircularFunction(node) ? listChildren(node)[0] : null;
}

/**
 * Tells whether a ° in `child` is π/180 in either angle unit. The innermost exponent or angle
 * decides, so e^(j30°) and 2^sin(30°) are both independent of the unit.
 */
export function isChildInExponent(
  parent: SyntaxNode,
  child: SyntaxNode,
  isParentInExponent: boolean,
): boolean {
  if (parent.type === 'call' && parent.name === 'exp') return true;
  if (parent.type === 'binary' && parent.operator === 'power' && child === parent.right)
    return true;
  return isParentInExponent && child !== findAngleChild(parent);
}

/** Returns x for an angle written as x° or −x°. */
function findDegreeOperand(angle: SyntaxNode): SyntaxNode | null {
  const unsigned = angle.type === 'negate' ? angle.operand : angle;
  return unsigned.type === 'degrees' ? unsigned.operand : null;
}

/** Tells whether switching between radians and degrees can change the value of `tree`. */
export function dependsOnAngleUnit(tree: SyntaxNode): boolean {
  const queue = [{ node: tree, isInExponent: false }];
  for (const { node, isInExponent } of queue) {
    if (node.type === 'degrees' && !isInExponent) return true;
    if (findFunction(node)?.angleRole === 'result') return true;
    for (const child of listChildren(node)) {
      const next = child === findAngleChild(node) ? findDegreeOperand(child) : child;
      if (!next) return true;
      queue.push({ node: next, isInExponent: isChildInExponent(node, child, isInExponent) });
    }
  }
  return false;
}
