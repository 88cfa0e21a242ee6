import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import {
  createBinaryNode,
  createNumberNode,
  type SyntaxNode,
  type TemplateNode,
} from '../../expression/syntaxTree';
import {
  listNodes,
  listVariables,
  replaceNodes,
  substituteVariable,
} from '../../expression/treeQueries';

/** The nodes that writing out the sums of one expression may add. */
const MAX_ADDED_NODE_COUNT = 5000;

/** Each term nests the written-out sum one level deeper. */
const MAX_TERM_COUNT = 256;

/** Returns the value of a limit, or NaN unless it is one integer at every frequency. */
function evaluateLimit(limit: SyntaxNode, options: EvaluationOptions): number {
  if (listVariables(limit).size > 0) return NaN;
  const { re, im } = compileExpression(limit, options).evaluate(0);
  return Number.isSafeInteger(re) && im === 0 ? re : NaN;
}

/** Writes out each Σ that depends on the frequency. One that is too long stays a template. */
export function expandSums(tree: SyntaxNode, options: EvaluationOptions): SyntaxNode {
  let remainingNodeCount = MAX_ADDED_NODE_COUNT;

  function expandSum(sum: TemplateNode): SyntaxNode {
    const [lower, upper] = sum.operands.map((limit) => evaluateLimit(limit, options));
    const termCount = Math.max(0, upper - lower + 1);
    const nodeCount = termCount * listNodes(sum.body).length;
    if (!(termCount <= MAX_TERM_COUNT && nodeCount <= remainingNodeCount)) return sum;
    remainingNodeCount -= nodeCount;

    let expansion: SyntaxNode = createNumberNode(0);
    for (let index = lower; index <= upper; index++) {
      const term = substituteVariable(sum.body, sum.symbolId, createNumberNode(index));
      expansion = createBinaryNode('add', expansion, replaceNodes(term, expandTemplate));
    }
    return expansion;
  }

  function expandTemplate(node: SyntaxNode): SyntaxNode | null {
    if (node.type !== 'template') return null;
    return node.name === 'sum' && listVariables(node.body).size > 0 ? expandSum(node) : node;
  }

  return replaceNodes(tree, expandTemplate);
}
