import range from 'lodash/range';

import { createNumberNode, type SyntaxNode, type TemplateNode } from '../syntaxTree';
import { isTemplateNode, listChildren, substituteVariable } from '../treeQueries';

/** Returns the value of a real constant subtree, and null for any other. */
type ConstantReader = (node: SyntaxNode) => number | null;

/** Compiling more copies of a body than this would delay a key press. */
const MAX_TREE_COUNT = 1024;

/** Lists the nodes of `tree` that lie in no template, parents first. */
export function listOuterNodes(tree: SyntaxNode): SyntaxNode[] {
  const nodes = [tree];
  for (const node of nodes) if (!isTemplateNode(node)) nodes.push(...listChildren(node));
  return nodes;
}

/**
 * Lists the values of a template's variable at which a step or a peak of its body shows in its
 * value: each index of a sum with constant limits, and otherwise the operands.
 */
function listCriticalValues(
  { name, operands }: TemplateNode,
  readConstant: ConstantReader,
): readonly SyntaxNode[] {
  if (name !== 'sum') return operands;
  const [first, last] = operands.map(readConstant);
  if (first === null || last === null) return operands;
  const count = Math.min(Math.max(Math.round(last - first) + 1, 0), MAX_TREE_COUNT);
  return range(count).map((offset) => createNumberNode(Math.round(first) + offset));
}

/**
 * Returns `tree`, and the body of each template in it once for each critical value. The breakpoints
 * of `tree` are those that these trees have outside their templates.
 */
export function expandTemplates(
  tree: SyntaxNode,
  readConstant: ConstantReader,
): { trees: SyntaxNode[]; isComplete: boolean } {
  const trees = [tree];
  for (const outerTree of trees) {
    for (const template of listOuterNodes(outerTree).filter(isTemplateNode)) {
      const values = listCriticalValues(template, readConstant);
      if (trees.length + values.length > MAX_TREE_COUNT) return { trees, isComplete: false };
      for (const value of values) {
        trees.push(substituteVariable(template.body, template.symbolId, value));
      }
    }
  }
  return { trees, isComplete: true };
}
