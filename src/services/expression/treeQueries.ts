import type { FunctionDefinition } from './functionDefinition';
import { FUNCTION_TABLE } from './functionTable';
import type { TemplateNode, SyntaxNode } from './syntaxTree';
import { CIRCULAR_FUNCTIONS } from '../editor/functionNames';
import type { PlotVariable } from '../editor/symbols';

export function listChildren(node: SyntaxNode): readonly SyntaxNode[] {
  switch (node.type) {
    case 'number':
    case 'variable':
    case 'parameter':
    case 'boundVariable':
      return [];
    case 'negate':
      return [node.operand];
    case 'binary':
      return [node.left, node.right];
    case 'call':
      return node.args;
    case 'template':
      return [...node.operands, node.body];
  }
}

/** Lists every node breadth first, without recursion, since a tree can be 1,000 levels deep. */
export function listNodes(tree: SyntaxNode): SyntaxNode[] {
  const nodes = [tree];
  for (let index = 0; index < nodes.length; index++) nodes.push(...listChildren(nodes[index]));
  return nodes;
}

/** Returns `tree` with the result of `findReplacement` in place of each subtree that has one. */
export function replaceNodes(
  tree: SyntaxNode,
  findReplacement: (subtree: SyntaxNode) => SyntaxNode | null,
): SyntaxNode {
  const replacement = findReplacement(tree);
  if (replacement) return replacement;
  // Array.map would add a native frame, and Hermes allows fewer of those than a tree has levels.
  const children: SyntaxNode[] = [];
  for (const child of listChildren(tree)) children.push(replaceNodes(child, findReplacement));
  switch (tree.type) {
    case 'negate':
      return { ...tree, operand: children[0] };
    case 'binary':
      return { ...tree, left: children[0], right: children[1] };
    case 'call':
      return { ...tree, args: children };
    case 'template':
      return { ...tree, operands: children.slice(0, -1), body: children[children.length - 1] };
    default:
      return tree;
  }
}

/** Returns `tree` with `value` in place of the bound variable `symbolId`, where that is not shadowed. */
export function substituteVariable(
  tree: SyntaxNode,
  symbolId: string,
  value: SyntaxNode,
): SyntaxNode {
  return replaceNodes(tree, (node) => {
    if (node.type === 'boundVariable') return node.symbolId === symbolId ? value : null;
    if (!isTemplateNode(node) || node.symbolId !== symbolId) return null;
    const operands = node.operands.map((operand) => substituteVariable(operand, symbolId, value));
    return { ...node, operands };
  });
}

export function listVariables(tree: SyntaxNode): ReadonlySet<PlotVariable> {
  const variableNodes = listNodes(tree).filter((node) => node.type === 'variable');
  return new Set(variableNodes.map((node) => node.name));
}

/** True for a + b and a − b. */
export function isAddition(node: SyntaxNode): boolean {
  return node.type === 'binary' && (node.operator === 'add' || node.operator === 'subtract');
}

export function isTemplateNode(node: SyntaxNode): node is TemplateNode {
  return node.type === 'template';
}

export function containsTemplate(tree: SyntaxNode): boolean {
  return listNodes(tree).some(isTemplateNode);
}

/** Returns the definition of the function that `node` calls, or null if it is no call. */
export function findFunction(node: SyntaxNode): FunctionDefinition | null {
  return node.type === 'call' ? FUNCTION_TABLE[node.name] : null;
}

export function isCircularFunction(node: SyntaxNode): boolean {
  return node.type === 'call' && CIRCULAR_FUNCTIONS.includes(node.name);
}

export function isStepFunction(node: SyntaxNode): boolean {
  return findFunction(node)?.steps !== undefined;
}
