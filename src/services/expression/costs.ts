/** The work that calculus charges to its budget. The unit is one addition. */
import sumBy from 'lodash/sumBy';

import {
  getOperationName,
  isOperationNode,
  type OperationName,
  type SyntaxNode,
} from './syntaxTree';
import { findFunction, listNodes } from './treeQueries';

/** The work of each numerical method per sample, besides that of the function. */
export const SAMPLE_COSTS = {
  integral: 20,
  zeroSearch: 8,
  sum: 6,
  derivative: 40,
  chainRule: 40,
};

/** Evaluating a tree with a bound on its error takes this multiple of its cost. */
export const ERROR_ANALYSIS_FACTOR = 2;

/** Copying a tree and listing its breakpoint terms takes this multiple of its cost. */
export const COMPILATION_FACTOR = 6;

/** Repeating an operation in the extended range takes this multiple of its cost, plus a constant. */
const EXTENDED_RANGE_FACTOR = 4;
const EXTENDED_RANGE_COST = 22;

/** The cost of an operation that states none, such as a power, exp or sin. */
const DEFAULT_OPERATION_COST = 5;

const OPERATOR_COSTS: Partial<Record<OperationName, number>> = {
  add: 1,
  subtract: 1,
  multiply: 1,
  negate: 1,
  divide: 2,
  parallel: 8,
};

export function getNodeCost(node: SyntaxNode): number {
  if (!isOperationNode(node)) return 1;
  return (
    findFunction(node)?.cost ?? OPERATOR_COSTS[getOperationName(node)] ?? DEFAULT_OPERATION_COST
  );
}

export function getExtendedRangeCost(node: SyntaxNode): number {
  return EXTENDED_RANGE_COST + EXTENDED_RANGE_FACTOR * getNodeCost(node);
}

export function getTreeCost(tree: SyntaxNode): number {
  return sumBy(listNodes(tree), getNodeCost);
}
