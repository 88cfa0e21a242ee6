/** A narrow peak lies at a zero of a nonlinear term, such as x² - 2 in e^(-10⁸(x² - 2)²). */
import { listNonlinearNodes } from '../breakpoints';
import { FUNCTION_TABLE } from '../functionTable';
import { createBinaryNode, createNumberNode, type SyntaxNode } from '../syntaxTree';
import { isCircularFunction, listChildren } from '../treeQueries';

/** A power up to this one is about as wide as its base. A higher one peaks where |base| is 1. */
const MAX_LOW_EXPONENT = 16;

function isSum(node: SyntaxNode): boolean {
  return node.type === 'binary' && (node.operator === 'add' || node.operator === 'subtract');
}

/** An exponent that is no literal may be high, or negative. */
function isHighPower(node: SyntaxNode): boolean {
  if (node.type !== 'binary' || node.operator !== 'power') return false;
  return node.right.type !== 'number' || node.right.value.re > MAX_LOW_EXPONENT;
}

/** Tells whether `parent` can turn a simple zero of `child` into a peak, a step or a corner. */
function canSharpen(parent: SyntaxNode, child: SyntaxNode): boolean {
  if (parent.type !== 'binary') return parent.type === 'call';
  if (parent.operator === 'divide') return child === parent.right;
  return parent.operator === 'parallel' || isHighPower(parent);
}

/** Lists the terms whose zeros matter to an integral of `tree` and must be found numerically. */
export function listNonlinearTerms(
  tree: SyntaxNode,
  isVariable: (node: SyntaxNode) => boolean,
): SyntaxNode[] {
  const nonlinearNodes = new Set(listNonlinearNodes(tree, isVariable));

  function hasOwnZeros(node: SyntaxNode, parent: SyntaxNode): boolean {
    if (node.type !== 'call') return isSum(node) && !isSum(parent);
    // Probes cover a circular function of a linear argument.
    if (isCircularFunction(node)) return nonlinearNodes.has(node.args[0]);
    return FUNCTION_TABLE[node.name].hasOwnZeros === true;
  }

  /** Returns the term that is 0 at the resonance of a∥b or at the peak of a high power. */
  function createImplicitTerm(node: SyntaxNode): SyntaxNode | null {
    if (node.type !== 'binary') return null;
    if (node.operator === 'parallel') return createBinaryNode('add', node.left, node.right);
    if (!isHighPower(node) || !nonlinearNodes.has(node.left)) return null;
    const square = createBinaryNode('multiply', node.left, node.left);
    return createBinaryNode('subtract', square, createNumberNode(1));
  }

  const terms: SyntaxNode[] = [];
  const queue = [{ node: tree, parent: tree, isSharpened: false }];
  for (const { node, parent, isSharpened } of queue) {
    if (!nonlinearNodes.has(node)) continue;
    const term = isSharpened && hasOwnZeros(node, parent) ? node : createImplicitTerm(node);
    if (term) terms.push(term);
    for (const child of listChildren(node)) {
      const isChildSharpened = isSharpened || canSharpen(node, child);
      queue.push({ node: child, parent: node, isSharpened: isChildSharpened });
    }
  }
  return terms;
}
