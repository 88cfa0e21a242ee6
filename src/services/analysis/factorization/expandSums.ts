import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import {
  createBinaryNode,
  createNumberNode,
  type SyntaxNode,
  type TemplateNode,
} from '../../expression/syntaxTree';
import { listChildren, listNodes, listVariables } from '../../expression/treeQueries';

/** The nodes that writing out the sums of one expression may add. */
const MAX_ADDED_NODE_COUNT = 5000;

/** Each term nests the written-out sum one level deeper. */
const MAX_TERM_COUNT = 256;

/** A loop keeps the native frame of `Array.map` out of the recursion; Hermes allows few of those. */
function mapChildren(node: SyntaxNode, mapChild: (child: SyntaxNode) => SyntaxNode): SyntaxNode {
  const children: SyntaxNode[] = [];
  for (const child of listChildren(node)) children.push(mapChild(child));
  switch (node.type) {
    case 'negate':
      return { ...node, operand: children[0] };
    case 'binary':
      return { ...node, left: children[0], right: children[1] };
    case 'call':
      return { ...node, args: children };
    case 'template':
      return { ...node, operands: children.slice(0, -1), body: children[children.length - 1] };
    default:
      return node;
  }
}

function substituteIndex(node: SyntaxNode, symbolId: string, index: number): SyntaxNode {
  if (node.type === 'boundVariable' && node.symbolId === symbolId) return createNumberNode(index);
  const shadowedBody = node.type === 'template' && node.symbolId === symbolId ? node.body : null;
  return mapChildren(node, (child) =>
    child === shadowedBody ? child : substituteIndex(child, symbolId, index),
  );
}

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
      const term = expandNode(substituteIndex(sum.body, sum.symbolId, index));
      expansion = createBinaryNode('add', expansion, term);
    }
    return expansion;
  }

  function expandNode(node: SyntaxNode): SyntaxNode {
    if (node.type !== 'template') return mapChildren(node, expandNode);
    return node.name === 'sum' && listVariables(node.body).size > 0 ? expandSum(node) : node;
  }

  return expandNode(tree);
}
