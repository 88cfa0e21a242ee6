/** The work that calculus charges to its budget. The unit is one evaluation of a sum. */
import sumBy from 'lodash/sumBy';

import type { EvaluationState } from './compileContext';
import {
  getOperationName,
  isOperationNode,
  type OperationName,
  type SyntaxNode,
} from './syntaxTree';
import { findFunction, listNodes } from './treeQueries';
import { type ComplexFunction, UNDEFINED } from '../math/complex';

/** The work of each numerical method per sample, besides that of the function. */
export const SAMPLE_COSTS = {
  integral: 12,
  probe: 24,
  zeroSearch: 4,
  derivative: 30,
  chainRule: 28,
};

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

/** Returns `f` at a `cost` per call. It gives UNDEFINED once the budget is spent. */
export function limitToBudget(
  f: ComplexFunction,
  cost: number,
  state: EvaluationState,
): ComplexFunction {
  return (x) => {
    state.remainingBudget -= cost;
    return state.remainingBudget < 0 ? UNDEFINED : f(x);
  };
}
